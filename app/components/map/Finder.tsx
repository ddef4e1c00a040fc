import { useNavigation } from '@react-navigation/native';
import type { Size } from '@waterspot/core/map/camera';
import { openCluster } from '@waterspot/core/map/clusters';
import type { Spot } from '@waterspot/core/spots/spot';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PickedPlace } from '@/components/search/SpotSearch';
import { FirstLaunchNotice } from '@/components/trip/FirstLaunchNotice';
import { Notice } from '@/components/ui/Notice';
import { SIZE, SPACE } from '@/constants/tokens';
import type { ListScope } from '@/hooks/useListedSpots';
import { SPOT_ZOOM, TOWN_ZOOM, useMapCamera } from '@/hooks/useMapCamera';
import { isPin, useMarkers } from '@/hooks/useMarkers';
import { useMatches } from '@/hooks/useMatches';
import { themedStyles } from '@/hooks/usePalette';
import { useSteady } from '@/hooks/useSteady';
import { rememberCamera } from '@/stores/finder';
import { usePosition } from '@/stores/position';
import { feelTap } from '@/utils/haptics';
import { canDrawMap } from './canDrawMap';
import type { CanvasHandle } from './canvasProps';
import { FinderBar, type Dropdown } from './FinderBar';
import { finderLayout } from './finderLayout';
import { ListSheet, type SheetStop } from './ListSheet';
import { ListTabs } from './ListTabs';
import { MapButtons } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import { MapHint } from './MapHint';
import { ScopedList } from './ScopedList';

/** Joins the map, the filter, search and the list, and lays them out for the screen's size. */
export function Finder({ screen }: { screen: Size }): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const navigation = useNavigation();
  const safeTop = useSafeAreaInsets().top;
  const hasMap = canDrawMap();
  const { panel, mapSize, insets, sheet } = useMemo(
    () => finderLayout(screen, safeTop, hasMap),
    [screen, safeTop, hasMap],
  );

  const canvas = useRef<CanvasHandle>(null);
  const [dropdown, setDropdown] = useState<Dropdown>(null);
  const [scope, setScope] = useState<ListScope>('near');
  const [stop, setStop] = useState<SheetStop>(0);
  const [place, setPlace] = useState<PickedPlace | null>(null);
  const fix = usePosition((state) => state.fix);
  const { filter, outcome } = useMatches();
  const { matches } = outcome;
  const { camera, box, goTo, zoomBy, locate } = useMapCamera(canvas, mapSize, insets);
  const { clusters, markers } = useMarkers(matches, box, camera.zoom, mapSize);

  const closeDropdown = (): void => {
    Keyboard.dismiss();
    setDropdown(null);
  };
  /** Clears the way for a move of the map. */
  const showMap = (): void => {
    closeDropdown();
    setStop(0);
  };
  const showList = (next: ListScope): void => {
    closeDropdown();
    setScope(next);
    if (stop === 0) setStop(1);
  };
  const goToSpot = (spot: Spot): void => {
    showMap();
    goTo(spot, SPOT_ZOOM);
  };
  const pickSpot = (spot: Spot): void => {
    goToSpot(spot);
    navigation.navigate('Spot', { id: spot.id });
  };
  const pickPlace = (picked: PickedPlace): void => {
    showMap();
    setPlace(picked);
    setScope('area');
    goTo(picked, picked.kind === 'town' ? TOWN_ZOOM : SPOT_ZOOM, matches);
  };
  const pressMarker = useSteady((id: string) => {
    // A native map can deliver a tap on a marker that a filter has just taken away.
    const cluster = clusters.find(({ anchor }) => anchor.id === id);
    if (cluster === undefined) return;
    feelTap();
    closeDropdown();
    if (isPin(cluster)) return navigation.navigate('Spot', { id });
    const opened = openCluster(cluster, camera.zoom, mapSize, insets);
    if ('stack' in opened) return showList(opened.stack);
    showMap();
    setScope('area');
    canvas.current?.moveTo(opened.camera);
  });

  const hint = hasMap && markers.length === 0 && <MapHint matches={matches} centre={camera} onGo={goToSpot} />;
  const bar = (
    <FinderBar
      filter={filter}
      outcome={outcome}
      origin={fix}
      inPanel={panel}
      dropdown={dropdown}
      onDropdown={setDropdown}
      onPickSpot={pickSpot}
      onPickPlace={pickPlace}
    >
      {!hasMap && <Notice text={t('noMapKey')} />}
      {!panel && stop !== 2 && hint}
      {(panel || stop === 0) && <FirstLaunchNotice />}
    </FinderBar>
  );
  const inView = markers.reduce((sum, marker) => sum + marker.total, 0);
  const tabs = <ListTabs scope={scope} everywhere={matches.length} inView={inView} onScope={showList} />;
  const list = (
    <ScopedList
      matches={matches}
      scope={scope}
      box={box}
      place={place}
      sunk={panel ? null : sheet[2] - sheet[stop]}
      onScope={setScope}
    />
  );
  const cameraButtons =
    hasMap && (panel || (stop === 0 && dropdown === null)) ? { onZoom: zoomBy, onLocate: () => locate(matches) } : null;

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
            onMarkerPress={pressMarker}
            onMapPress={closeDropdown}
          />
          {panel && <View style={[styles.over, styles.panelHint]}>{hint}</View>}
        </View>
      )}
      <View
        style={[
          styles.buttons,
          panel && hasMap && styles.besidePanel,
          { bottom: (panel ? 0 : sheet[stop]) + (stop === 0 ? SIZE.target : SPACE.sm) },
        ]}
      >
        <MapButtons camera={cameraButtons} />
      </View>
      {!panel && (
        <ListSheet heights={sheet} stop={stop} onStop={setStop} head={tabs}>
          {list}
        </ListSheet>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  finder: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  panel: { width: SIZE.panel, borderRightWidth: 1, borderColor: palette.line, backgroundColor: palette.surface },
  whole: { width: '100%' },
  over: { position: 'absolute', left: 0, right: 0, zIndex: 2, pointerEvents: 'box-none' },
  panelHint: { top: SPACE.lg },
  buttons: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, pointerEvents: 'box-none' },
  besidePanel: { left: SIZE.panel + SPACE.lg },
}));
