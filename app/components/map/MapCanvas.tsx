import { cameraOf, MAX_ZOOM, regionOf } from '@waterspot/core/map/camera';
import type { Position } from '@waterspot/core/geo/position';
import { memo, useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type MapMarkerProps } from 'react-native-maps';
import { useScheme } from '@/hooks/ui/usePalette';
import type { CanvasProps, MarkerLook } from '@/utils/map/canvasProps';
import { FlagFace, MarkerFace } from './MarkerFace';

const CENTRE = { x: 0.5, y: 0.5 };
const MOVE_MS = 300;
/** Long enough for a face, with its icon font, to be laid out and copied. */
const DRAW_MS = 500;

const toLatLng = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });
const toPosition = ({ latitude, longitude }: LatLng): Position => ({ lat: latitude, lng: longitude });

/** Android copies a marker into a bitmap on every frame while it tracks changes, so it tracks only just after one. */
function BitmapMarker({ look, ...marker }: MapMarkerProps & { look: string }): ReactElement {
  const [drawn, setDrawn] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(look), DRAW_MS);
    return () => clearTimeout(timer);
  }, [look]);
  return <Marker {...marker} anchor={CENTRE} tracksViewChanges={drawn !== look} />;
}

const SpotMarker = memo(function SpotMarker({ onPress, ...look }: MarkerLook & { onPress: (id: string) => void }) {
  const scheme = useScheme();
  return (
    <BitmapMarker
      look={JSON.stringify([scheme, look])}
      identifier={look.id}
      coordinate={toLatLng(look)}
      accessibilityLabel={look.label}
      accessibilityRole="button"
      zIndex={look.headcount === null ? 1 : 2}
      stopPropagation
      onPress={() => onPress(look.id)}
    >
      <MarkerFace {...look} />
    </BitmapMarker>
  );
});

export function MapCanvas(props: CanvasProps): ReactElement {
  const { ref, size, firstCamera, markers, here, flag, onCameraChange, onMarkerPress, onMapPress, onFlagMove } = props;
  const { t } = useTranslation('map');
  const map = useRef<MapView>(null);
  const [firstRegion] = useState(() => regionOf(firstCamera, size));
  useImperativeHandle(
    ref,
    () => ({ moveTo: (camera) => map.current?.animateToRegion(regionOf(camera, size), MOVE_MS) }),
    [size],
  );

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={t('map')}
      initialRegion={firstRegion}
      userInterfaceStyle={useScheme()}
      // Apple Maps enforces this limit by jumping back after the gesture, so there the user may zoom further.
      maxZoomLevel={Platform.OS === 'android' ? MAX_ZOOM : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsUserLocation={here !== null}
      showsMyLocationButton={false}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && onMapPress?.(toPosition(nativeEvent.coordinate))
      }
      onRegionChangeComplete={(region) => {
        const camera = cameraOf(region, size);
        if (camera) onCameraChange(camera);
      }}
    >
      {markers.map((look) => (
        <SpotMarker key={look.id} {...look} onPress={onMarkerPress} />
      ))}
      {flag && (
        <BitmapMarker
          look="flag"
          identifier="flag"
          coordinate={toLatLng(flag)}
          zIndex={onFlagMove ? 3 : 0}
          draggable={onFlagMove !== undefined}
          onDragEnd={({ nativeEvent }) => onFlagMove?.(toPosition(nativeEvent.coordinate))}
        >
          <FlagFace />
        </BitmapMarker>
      )}
    </MapView>
  );
}
