import type { Size } from '@waterspot/core/map/camera';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSpot } from '@/catalogue/store';
import { canDrawMap } from '@/components/map/canDrawMap';
import { MapCanvas } from '@/components/map/MapCanvas';
import { FirstLaunchNotice } from '@/components/trip/FirstLaunchNotice';
import { Notice } from '@/components/ui/Notice';
import { SIZE, SPACE } from '@/constants/tokens';
import { useFinderMoves } from '@/hooks/finder/useFinderMoves';
import { useFinderSheet } from '@/hooks/finder/useFinderSheet';
import { useMatches } from '@/hooks/finder/useMatches';
import { useOpeningAnswer } from '@/hooks/finder/useOpeningAnswer';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMarkers } from '@/hooks/map/useMarkers';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { themedStyles } from '@/hooks/ui/usePalette';
import { rememberCamera, useFinder } from '@/stores/finder';
import { useMapFocus } from '@/stores/mapFocus';
import { usePosition } from '@/stores/position';
import { useSafetyNotice } from '@/stores/safetyNotice';
import { CREDITS_HEIGHT, finderLayout, mapWindow, roomUnderChips } from '@/utils/finder/layout';
import type { CanvasHandle } from '@/utils/map/canvasProps';
import { AnswerList } from './AnswerList';
import { FinderBar } from './FinderBar';
import { IncompleteLine } from './IncompleteLine';
import { ListHead } from './ListHead';
import { ListSheet } from './ListSheet';
import { MapButtons } from './MapButtons';
import { MapHint } from './MapHint';
import { SavedLine } from './SavedLine';

/** Joins the map, the filter, search and the list, and lays them out for the screen's size. */
export function Finder({ screen }: { screen: Size }): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const safeTop = useSafeAreaInsets().top;
  const language = useLanguage();
  const hasMap = canDrawMap();
  const fix = usePosition((state) => state.fix);
  const place = useFinder((state) => state.origin);
  const origin = place ?? fix;
  const hasOrigin = origin !== null;
  const layout = useMemo(
    () => finderLayout(screen, { safeTop, hasMap, hasOrigin, language }),
    [screen, safeTop, hasMap, hasOrigin, language],
  );
  const { panel, short, mapSize } = layout;
  const sheet = useFinderSheet();
  const [linesHeight, setLinesHeight] = useState(0);
  const window = useMemo(() => mapWindow(layout, sheet.stop, linesHeight), [layout, sheet.stop, linesHeight]);

  const canvas = useRef<CanvasHandle>(null);
  const view = useMapCamera(canvas, mapSize, window);
  const { filter, outcome } = useMatches();
  const [mayMatchOpenFor, setMayMatchOpenFor] = useState<unknown>(null);
  const mayMatchOpen = mayMatchOpenFor === filter;
  const { clusters, markers } = useMarkers({
    matches: outcome.matches,
    mayMatch: mayMatchOpen ? outcome.mayMatch : undefined,
    highlighted: useSpot(useMapFocus((state) => state.highlightedId)),
    box: view.box,
    zoom: view.camera.zoom,
    size: mapSize,
  });
  const inView = markers.reduce((sum, { standing, total }) => sum + (standing === 'match' ? total : 0), 0);
  const moves = useFinderMoves({ layout, window, view, sheet, clusters });

  // A short screen has room for the safety notice or the open list, and the notice comes first.
  const noticeFirst = useSafetyNotice(({ status }) => short && status !== 'dismissed');
  useOpeningAnswer(view.isUnmoved && !sheet.searching && !noticeFirst, moves.measureFromMe);

  const stop = sheet.searching ? 'folded' : sheet.stop;
  const isMapRoomy = panel || stop === 'folded' || (stop === 'half' && !short);
  const hint = hasMap && markers.length === 0 && (
    <MapHint outcome={outcome} centre={view.camera} onMayMatch={() => sheet.showList('near')} />
  );
  const bar = (
    <FinderBar outcome={outcome} origin={origin} sheet={sheet} moves={moves}>
      <View
        style={styles.lines}
        onLayout={({ nativeEvent }) => !sheet.searching && setLinesHeight(Math.round(nativeEvent.layout.height))}
      >
        {!hasMap && <Notice text={t('noMapKey')} />}
        {(panel || stop !== 'full') && (
          <>
            <SavedLine />
            <IncompleteLine />
          </>
        )}
        {isMapRoomy && (
          <ScrollView style={[styles.notice, { maxHeight: roomUnderChips(layout, stop) }]}>
            <FirstLaunchNotice />
          </ScrollView>
        )}
      </View>
      {!panel && isMapRoomy && hint}
    </FinderBar>
  );
  const head = (
    <ListHead scope={sheet.scope} everywhere={outcome.matches.length} inView={inView} onScope={sheet.showList} />
  );
  const list = (
    <AnswerList
      outcome={outcome}
      scope={sheet.scope}
      box={view.box}
      origin={origin}
      mayMatchOpen={mayMatchOpen}
      roomy={!short || stop === 'full'}
      heightBelowScreen={panel ? null : layout.sheet.full - layout.sheet[stop]}
      onMayMatchOpen={(open) => setMayMatchOpenFor(open ? filter : null)}
      onScope={sheet.showList}
      onFromMe={moves.measureFromMe}
    />
  );
  const buttonsBottom = panel ? CREDITS_HEIGHT : layout.sheet[stop] + (stop === 'full' ? SPACE.xs : CREDITS_HEIGHT);
  const canMove = hasMap && isMapRoomy && !sheet.searching;

  return (
    <View style={styles.finder}>
      {panel ? (
        <View style={[styles.panel, !hasMap && styles.whole, { paddingTop: safeTop + SPACE.md }]}>
          {bar}
          <View style={styles.panelHead}>{head}</View>
          {list}
        </View>
      ) : (
        <View style={[styles.over, { top: safeTop + SPACE.sm }]}>{bar}</View>
      )}
      {hasMap && (
        <View style={mapSize}>
          <MapCanvas
            ref={canvas}
            size={mapSize}
            covered={window.covered}
            firstCamera={view.camera}
            markers={markers}
            here={fix}
            flag={place}
            onCameraChange={rememberCamera}
            onMarkerPress={moves.pressMarker}
            onMapPress={moves.pressMap}
            onLongPress={moves.holdMap}
          />
          {panel && <View style={[styles.over, styles.panelHint]}>{hint}</View>}
        </View>
      )}
      <View style={[styles.buttons, panel && hasMap && styles.besidePanel, { bottom: buttonsBottom }]}>
        <MapButtons camera={canMove ? { onZoom: view.zoomBy, onLocate: moves.locate } : null} inRow={short} />
      </View>
      {!panel && (
        <ListSheet heights={layout.sheet} stop={stop} onStop={sheet.setStop} head={head}>
          {list}
        </ListSheet>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  finder: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  panel: { width: SIZE.panel, borderRightWidth: 1, borderColor: palette.line, backgroundColor: palette.surface },
  panelHead: { paddingHorizontal: SPACE.md },
  whole: { width: '100%' },
  over: { position: 'absolute', left: 0, right: 0, zIndex: 2, pointerEvents: 'box-none' },
  lines: { pointerEvents: 'box-none' },
  notice: { flexGrow: 0 },
  panelHint: { top: SPACE.lg },
  buttons: { position: 'absolute', left: SPACE.md, right: SPACE.md, pointerEvents: 'box-none' },
  besidePanel: { left: SIZE.panel + SPACE.md },
}));
