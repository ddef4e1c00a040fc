import { isInBox, KOREA, type Position } from '@waterspot/core/geo/position';
import { cameraFitting, clampZoom, visibleBox, type Camera, type Size } from '@waterspot/core/map/camera';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CanvasHandle } from '@/utils/map/canvasProps';
import { MapCanvas } from '@/components/map/MapCanvas';
import { IconButton } from '@/components/ui/IconButton';
import { CORNER, FLOATING, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { useFinder } from '@/stores/finder';

const PIN_ZOOM = 15;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface Props {
  size: Size;
  pin: Position | null;
  /** Whether the pin came from somewhere other than this map, which must then go to it. */
  follow: boolean;
  onPlace: (position: Position) => void;
}

/** Opens on the pin, or without one where the main map is. */
export function PinMap({ size, pin, follow, onPlace }: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const canvas = useRef<CanvasHandle>(null);
  const [camera, setCamera] = useState((): Camera => {
    if (pin) return { ...pin, zoom: PIN_ZOOM };
    return useFinder.getState().camera ?? cameraFitting(KOREA, size, NO_INSETS);
  });

  const showPin = useEffectEvent(() => {
    if (pin && follow) canvas.current?.moveTo({ ...pin, zoom: Math.max(PIN_ZOOM, camera.zoom) });
  });
  useEffect(() => showPin(), [pin?.lat, pin?.lng]);

  const zoomBy = (steps: number): void => {
    const centre = pin && isInBox(visibleBox(camera, size), pin) ? pin : camera;
    canvas.current?.moveTo({ ...centre, zoom: clampZoom(camera.zoom + steps) });
  };

  return (
    <>
      <MapCanvas
        ref={canvas}
        size={size}
        firstCamera={camera}
        flag={pin}
        onCameraChange={setCamera}
        onMapPress={onPlace}
        onFlagMove={onPlace}
      />
      <View style={styles.zoom}>
        <IconButton label={t('zoomIn')} icon="add" tone="muted" onPress={() => zoomBy(1)} style={styles.button} />
        <IconButton label={t('zoomOut')} icon="remove" tone="muted" onPress={() => zoomBy(-1)} style={styles.button} />
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  zoom: { position: 'absolute', top: SPACE.sm, right: SPACE.sm, gap: SPACE.sm },
  button: { ...FLOATING, borderRadius: CORNER.md, backgroundColor: palette.surface },
}));
