import type { Spot } from '@waterspot/core/spots/spot';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CORNER } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { pinLook } from '@/utils/map/looks';
import { canDrawMap } from './canDrawMap';
import { MapCanvas } from './MapCanvas';

const HEIGHT = 160;
/** Wide enough for the zones that count as near, and for the shape of the coast. */
const ZOOM = 13;

/** A picture of where a spot lies, with the danger zones around it. The page says the same in words. */
export function SpotMap({ spot }: { spot: Pick<Spot, 'id' | 'lat' | 'lng' | 'type'> }): ReactElement | null {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  if (!canDrawMap()) return null;
  const { lat, lng } = spot;
  return (
    <View
      aria-hidden
      style={styles.picture}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <MapCanvas
          key={`${lat} ${lng}`}
          still
          size={{ width, height: HEIGHT }}
          firstCamera={{ lat, lng, zoom: ZOOM }}
          markers={[{ ...pinLook(spot), highlighted: true }]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  picture: {
    height: HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: CORNER.lg,
    backgroundColor: palette.sunken,
  },
}));
