import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { CORNER, PIN_FILL, SPACE } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/hooks/ui/usePalette';
import type { MarkerLook } from '@/utils/map/canvasProps';
import { BALLOON, PIN, RIM } from '@/utils/map/frames';
import { LIFTED } from './inks';

/** A filled disc with its type's glyph: hollow where it only may match, and an accent balloon when it is highlighted. */
export function PinFace({ type, standing, highlighted, headcount }: MarkerLook): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.face}>
      {highlighted ? (
        <View style={styles.balloon}>
          <View style={[styles.tip, styles.tipRim]} />
          <View style={[styles.disc, styles.head]} />
          <View style={styles.tip} />
          <View style={styles.glyph}>
            <Icon name={type} size="md" tone="onFill" />
          </View>
        </View>
      ) : standing === 'mayMatch' ? (
        <View style={[styles.disc, styles.hollow, { borderColor: palette[type] }]}>
          <Icon name={type} size="sm" tone={type} />
        </View>
      ) : (
        <View style={[styles.disc, { backgroundColor: PIN_FILL[type] }]}>
          <Icon name={type} size="sm" tone="onFill" />
        </View>
      )}
      {headcount !== null && (
        <View style={styles.badge}>
          <Icon name="person" size="tiny" tone="onFill" />
          <Txt variant="micro" tone="onFill" allowFontScaling={false}>
            {headcount}
          </Txt>
        </View>
      )}
    </View>
  );
}

/** A square on its corner. */
const TIP = 16;
const TIP_OVERHANG = ((Math.SQRT2 - 1) * TIP) / 2;

const useStyles = themedStyles((palette) => ({
  face: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  disc: {
    ...LIFTED,
    width: PIN,
    height: PIN,
    marginBottom: RIM,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: palette.onFill,
  },
  hollow: { opacity: 0.7, borderWidth: 1, backgroundColor: palette.surface, boxShadow: 'none' },
  balloon: { height: BALLOON.height, alignItems: 'center' },
  head: { width: BALLOON.head, height: BALLOON.head, backgroundColor: palette.accentFill },
  tip: {
    position: 'absolute',
    bottom: TIP_OVERHANG + 2 * Math.SQRT2,
    width: TIP,
    height: TIP,
    backgroundColor: palette.accentFill,
    transform: [{ rotate: '45deg' }],
  },
  tipRim: { bottom: TIP_OVERHANG, backgroundColor: palette.onFill },
  glyph: { position: 'absolute', height: BALLOON.head, justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.hair,
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.onFill,
    backgroundColor: palette.accentFill,
  },
}));
