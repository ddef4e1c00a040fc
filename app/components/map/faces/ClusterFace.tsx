import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import { CORNER } from '@/constants/tokens';
import { usePalette } from '@/hooks/ui/usePalette';
import type { MarkerLook } from '@/utils/map/canvasProps';
import { RIM } from '@/utils/map/frames';

/** A count on the tint of its commonest type, in a ring that gives a quarter to each other type that it holds. */
export function ClusterFace({ total, type, secondType, thirdType, standing }: MarkerLook): ReactElement {
  const palette = usePalette();
  const ring = {
    borderColor: palette[type],
    borderTopColor: palette[secondType ?? type],
    borderRightColor: palette[thirdType ?? type],
    backgroundColor: palette[`${type}Tint`],
  };
  return (
    <View style={[styles.face, standing === 'mayMatch' && styles.faint]}>
      <View style={[styles.ring, ring, standing === 'mayMatch' && styles.thin]} />
      <Txt variant={total < 1000 ? 'chip' : 'micro'} tone={type} allowFontScaling={false} style={styles.total}>
        {total}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  faint: { opacity: 0.7 },
  ring: {
    position: 'absolute',
    inset: RIM,
    borderRadius: CORNER.round,
    borderWidth: 3,
    transform: [{ rotate: '45deg' }],
  },
  thin: { borderWidth: 1 },
  total: { fontWeight: '700' },
});
