import type { Size } from '@waterspot/core/map/camera';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { canDrawMap } from '@/components/map/canDrawMap';
import { MapCanvas } from '@/components/map/MapCanvas';
import { Notice } from '@/components/ui/Notice';
import { SIZE, SPACE } from '@/constants/tokens';
import { useFinderScene } from '@/hooks/finder/useFinderScene';
import { themedStyles } from '@/hooks/ui/usePalette';
import { rememberCamera, useFinder } from '@/stores/finder';
import { usePosition } from '@/stores/position';
import { CREDITS_HEIGHT, roomUnderChips } from '@/utils/finder/layout';
import type { CanvasHandle } from '@/utils/map/canvasProps';
import { AnswerList } from './AnswerList';
import { FinderBar } from './FinderBar';
import { ListHead } from './ListHead';
import { ListSheet } from './ListSheet';
import { MapButtons } from './MapButtons';
import { MapHint } from './MapHint';
import { MapNotes } from './MapNotes';

/** Lays out the map, the filter, search and the list for the screen's size. */
export function Finder({ screen }: { screen: Size }): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const hasMap = canDrawMap();
  const canvas = useRef<CanvasHandle>(null);
  const scene = useFinderScene(canvas, screen, hasMap);
  const { layout, sheet, view, origin, outcome, markers, moves } = scene;
  const { panel, short, mapSize, safeTop } = layout;
  const fix = usePosition((state) => state.fix);
  const place = useFinder((state) => state.origin);

  const stop = sheet.searching ? 'folded' : sheet.stop;
  const isMapRoomy = panel || stop === 'folded' || (stop === 'half' && !short);
  const showMayMatch = (): void => {
    scene.setMayMatchOpen(true);
    moves.showLeaders(outcome.mayMatch);
  };
  const hint = hasMap && markers.length === 0 && (
    <MapHint outcome={outcome} centre={view.camera} onMayMatch={showMayMatch} />
  );
  const bar = (
    <FinderBar outcome={outcome} origin={origin} sheet={sheet} moves={moves}>
      {!hasMap && <Notice text={t('noMapKey')} />}
      {!sheet.searching && (panel || stop !== 'full') && (
        <MapNotes noticeRoom={isMapRoomy ? roomUnderChips(layout, stop) : null} onHeight={scene.setNotesHeight} />
      )}
      {!panel && isMapRoomy && hint}
    </FinderBar>
  );
  const inView = markers.reduce((sum, { standing, total }) => sum + (standing === 'match' ? total : 0), 0);
  const head = (
    <ListHead scope={sheet.scope} everywhere={outcome.matches.length} inView={inView} onScope={sheet.showList} />
  );
  const list = (
    <AnswerList
      outcome={outcome}
      scope={sheet.scope}
      box={view.box}
      origin={origin}
      mayMatchOpen={scene.mayMatchOpen}
      roomy={!short || stop === 'full'}
      heightBelowScreen={panel ? null : layout.sheet.full - layout.sheet[stop]}
      onMayMatchOpen={scene.setMayMatchOpen}
      onScope={sheet.showList}
      moves={moves}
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
            covered={scene.window.covered}
            controls={scene.window.controls}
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

// A browser scrolls what is merely hidden to reach a focused card, which would slide the sheet over SOS.
const CLIPPED = (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden';

const useStyles = themedStyles((palette) => ({
  finder: { flex: 1, flexDirection: 'row', overflow: CLIPPED },
  panel: { width: SIZE.panel, borderRightWidth: 1, borderColor: palette.line, backgroundColor: palette.surface },
  panelHead: { paddingHorizontal: SPACE.md },
  whole: { width: '100%' },
  over: { position: 'absolute', left: 0, right: 0, zIndex: 2, pointerEvents: 'box-none' },
  panelHint: { top: SPACE.lg },
  buttons: { position: 'absolute', left: SPACE.md, right: SPACE.md, pointerEvents: 'box-none' },
  besidePanel: { left: SIZE.panel + SPACE.md },
}));
