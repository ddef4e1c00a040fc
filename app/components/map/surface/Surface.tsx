import type { Position } from '@waterspot/core/geo/position';
import { MAX_ZOOM } from '@waterspot/core/map/camera';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapViewProps } from 'react-native-maps';
import { SIZE, SPACE } from '@/constants/tokens';
import { useScheme } from '@/hooks/ui/usePalette';
import { useSteady } from '@/hooks/ui/useSteady';
import { OfflineLand } from '../base/OfflineLand';
import { MarkerTaps, toPosition } from './nativeMap';
import type { HostProps } from './shapes';
import { useNativeCamera } from './useNativeCamera';

/** Apple's map hears of a tap only once it cannot become a double tap, and may then repeat one that a marker took. */
const ECHO_MS = 600;

/** Lifts the map's logo and legal link above what covers it, without moving the camera. */
function creditsAbove({ covered, size }: HostProps): MapViewProps {
  const bottom = Math.min(covered?.bottom ?? 0, size.height / 2 - SIZE.target / 2);
  // Google's map centres its camera within the padding, so the top gets as much as the bottom.
  if (Platform.OS === 'android') return { mapPadding: { top: bottom, right: 0, bottom, left: 0 } };
  // Apple's takes a zero to mean "stay where you are".
  const insets = { top: 0, right: 0, bottom: (covered?.bottom ?? 0) + SPACE.sm, left: 0 };
  return { legalLabelInsets: insets, appleLogoInsets: insets };
}

export function Surface(props: HostProps): ReactElement {
  const { still = false, onMapPress, onLongPress, children } = props;
  const android = Platform.OS === 'android';
  const scheme = useScheme();
  const map = useRef<MapView>(null);
  const cameraProps = useNativeCamera(map, props);

  const markerTappedAt = useRef(-Infinity);
  const markerTapped = useSteady((passedOn: Position | null) => {
    if (!android) markerTappedAt.current = Date.now();
    if (passedOn) onMapPress?.(passedOn);
  });

  return (
    <MapView
      // Google's map reads its colours only when it is made.
      key={android ? scheme : undefined}
      ref={map}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      {...cameraProps}
      {...creditsAbove(props)}
      // Apple Maps enforces this limit by jumping back after the gesture, so there the user may zoom further.
      maxZoomLevel={android ? MAX_ZOOM : undefined}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Otherwise Google's own icons, such as a beach's, swallow the tap.
      poiClickEnabled={false}
      onPress={({ nativeEvent }) => {
        const onMarker = nativeEvent.action === 'marker-press' || Date.now() - markerTappedAt.current < ECHO_MS;
        if (!onMarker) onMapPress?.(toPosition(nativeEvent.coordinate));
      }}
      onLongPress={({ nativeEvent }) => onLongPress?.(toPosition(nativeEvent.coordinate))}
    >
      <MarkerTaps value={markerTapped}>
        <OfflineLand camera={props.camera} size={props.size} taken={props.taken} />
        {children}
      </MarkerTaps>
    </MapView>
  );
}
