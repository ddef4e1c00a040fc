import type { Size } from '@waterspot/core/map/camera';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FirstLaunchNotice } from '@/components/trip/FirstLaunchNotice';
import { Notice } from '@/components/ui/Notice';
import { SIZE, SPACE } from '@/constants/tokens';
import { useFinderMoves } from '@/hooks/finder/useFinderMoves';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMarkers } from '@/hooks/map/useMarkers';
import { useMatches } from '@/hooks/finder/useMatches';
import { themedStyles } from '@/hooks/ui/usePalette';
import { rememberCamera } from '@/stores/finder';
import { usePosition } from '@/stores/position';
import { canDrawMap } from '@/components/map/canDrawMap';
import type { CanvasHandle } from '@/utils/map/canvasProps';
import { FinderBar } from './FinderBar';
import { finderLayout } from '@/utils/finder/layout';
import { ListSheet } from './ListSheet';
import { ListTabs } from './ListTabs';
import { MapButtons } from './MapButtons';
import { MapCanvas } from '@/components/map/MapCanvas';
import { MapHint } from './MapHint';
import { ScopedList } from './ScopedList';

/** Joins the map, the filter, search and the list, and lays them out for the screen's size. */
export function Finder({ screen }: { screen: Size }): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const safeTop = useSafeAreaInsets().top;
  const hasMap = canDrawMap();
  const layout = useMemo(() => finderLayout(screen, safeTop, hasMap), [screen, safeTop, hasMap]);
  const { panel, mapSize, insets, sheet } = layout;

  const canvas = useRef<CanvasHandle>(null);
  const fix = usePosition((state) => state.fix);
  const { filter, outcome } = useMatches();
  const { matches } = outcome;
  const view = useMapCamera(canvas, mapSize, insets);
  const { camera, box, zoomBy, locate } = view;
  const { clusters, markers } = useMarkers({ matches, box, zoom: camera.zoom, size: mapSize });
  const moves = useFinderMoves({ layout, view, filter, clusters });
  const { dropdown, scope, stop, place } = moves;

  const hint = hasMap && markers.length === 0 && <MapHint matches={matches} centre={camera} onGo={moves.goToSpot} />;
  const bar = (
    <FinderBar
      outcome={outcome}
      origin={place ?? fix}
      inPanel={panel}
      dropdown={dropdown}
      onDropdown={moves.setDropdown}
      onPickSpot={moves.pickSpot}
      onPickPlace={moves.pickPlace}
      onAsk={moves.ask}
    >
      {!hasMap && <Notice text={t('noMapKey')} />}
      {!panel && stop !== 'full' && hint}
      {(panel || stop === 'folded') && (
        <ScrollView style={[styles.notice, { maxHeight: layout.noticeRoom }]}>
          <FirstLaunchNotice />
        </ScrollView>
      )}
    </FinderBar>
  );
  const inView = markers.reduce((sum, marker) => sum + marker.total, 0);
  const tabs = <ListTabs scope={scope} everywhere={matches.length} inView={inView} onScope={moves.showList} />;
  const list = (
    <ScopedList
      matches={matches}
      scope={scope}
      box={box}
      place={place}
      heightBelowScreen={panel ? null : sheet.full - sheet[stop]}
      onScope={moves.showList}
    />
  );
  const cameraButtons =
    hasMap && (panel || (stop === 'folded' && dropdown === null))
      ? { onZoom: zoomBy, onLocate: () => locate(matches) }
      : null;

  return (
    <View style={styles.finder}>
      {panel ? (
        <View style={[styles.panel, !hasMap && styles.whole, { paddingTop: safeTop + SPACE.lg }]}>
          {bar}
          {tabs}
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
            firstCamera={camera}
            markers={markers}
            here={fix}
            flag={place}
            onCameraChange={rememberCamera}
            onMarkerPress={moves.pressMarker}
            onMapPress={moves.closeDropdown}
          />
          {panel && <View style={[styles.over, styles.panelHint]}>{hint}</View>}
        </View>
      )}
      <View
        style={[
          styles.buttons,
          panel && hasMap && styles.besidePanel,
          { bottom: (panel ? 0 : sheet[stop]) + (stop === 'folded' ? SIZE.target : SPACE.sm) },
        ]}
      >
        <MapButtons camera={cameraButtons} inRow={layout.low} />
      </View>
      {!panel && (
        <ListSheet heights={sheet} stop={stop} onStop={moves.setStop} head={tabs}>
          {list}
        </ListSheet>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  finder: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  panel: { width: SIZE.panel, borderRightWidth: 1, borderColor: palette.line, backgroundColor: palette.surface },
  notice: { flexGrow: 0 },
  whole: { width: '100%' },
  over: { position: 'absolute', left: 0, right: 0, zIndex: 2, pointerEvents: 'box-none' },
  panelHint: { top: SPACE.lg },
  buttons: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, pointerEvents: 'box-none' },
  besidePanel: { left: SIZE.panel + SPACE.lg },
}));
