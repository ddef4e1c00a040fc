import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { CORNER, FLOATING, PIN_FILL, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import type { MarkerLook } from '@/utils/map/canvasProps';

const PIN = 32;
const NAME_WIDTH = 112;
const NAME_HEIGHT = 18;
/** Holds a four-digit badge above the pin. */
const BADGE_WIDTH = 56;
const BADGE_RISE = 8;

/**
 * The box that a marker is drawn in, centred on its place. Android turns it into a bitmap, clips whatever sticks out
 * and takes taps on all of it, so it is as tight as the look allows.
 */
export function faceSize({ name, headcount }: Pick<MarkerLook, 'name' | 'headcount'>): {
  width: number;
  height: number;
} {
  if (name !== null) return { width: NAME_WIDTH, height: PIN + 2 * NAME_HEIGHT };
  return headcount === null
    ? { width: SIZE.target, height: SIZE.target }
    : { width: BADGE_WIDTH, height: SIZE.target + 2 * BADGE_RISE };
}

/** A pin is a filled disc with a glyph. A cluster is a pale tile that says "spots". A headcount is an accent badge. */
export function MarkerFace({ kind, total, type, name, headcount }: MarkerLook): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <View style={[styles.face, faceSize({ name, headcount })]}>
      {kind === 'pin' && type !== null ? (
        <View style={[styles.pin, { backgroundColor: PIN_FILL[type] }]}>
          <Icon name={type} size="sm" tone="onFill" />
        </View>
      ) : (
        <View style={[styles.cluster, type !== null && styles[type]]}>
          <Txt variant="label" tone={type ?? 'ink'} allowFontScaling={false} numberOfLines={1} style={styles.total}>
            {total}
          </Txt>
          <Txt variant="micro" tone="muted" allowFontScaling={false} style={styles.unit}>
            {t('clusterUnit')}
          </Txt>
        </View>
      )}
      {name !== null && (
        <Txt variant="micro" allowFontScaling={false} numberOfLines={1} style={styles.name}>
          {name}
        </Txt>
      )}
      {headcount !== null && (
        <View style={[styles.badge, { top: name === null ? 0 : SPACE.xs }]}>
          <Icon name="person" size="tiny" tone="onFill" />
          <Txt variant="micro" tone="onFill" allowFontScaling={false}>
            {headcount}
          </Txt>
        </View>
      )}
    </View>
  );
}

export function HereFace(): ReactElement {
  return <View style={useStyles().here} />;
}

/** Its tip is at the middle of its box, like every marker's place. */
export const FLAG_SIZE = { width: 48, height: 92 };

export function FlagFace(): ReactElement {
  return (
    <View style={FLAG_SIZE}>
      <Icon name="location" size="hero" tone="accentFill" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  face: { alignItems: 'center', justifyContent: 'center' },
  pin: {
    width: PIN,
    height: PIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: palette.onFill,
  },
  cluster: {
    minWidth: 38,
    height: 36,
    paddingHorizontal: SPACE.hair,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.lg,
    borderWidth: 1.5,
    borderColor: palette.muted,
    backgroundColor: palette.surface,
  },
  valley: { borderColor: palette.valley },
  sea: { borderColor: palette.sea },
  pool: { borderColor: palette.pool },
  total: { lineHeight: 16 },
  unit: { lineHeight: 12, fontWeight: '400' },
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.hair,
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.onFill,
    backgroundColor: palette.accentFill,
  },
  name: {
    position: 'absolute',
    bottom: SPACE.hair,
    maxWidth: NAME_WIDTH,
    paddingHorizontal: SPACE.xs,
    overflow: 'hidden',
    borderRadius: SPACE.xs,
    backgroundColor: palette.surface,
  },
  here: {
    ...FLOATING,
    width: SPACE.lg,
    height: SPACE.lg,
    borderRadius: CORNER.round,
    borderWidth: 3,
    borderColor: palette.onFill,
    backgroundColor: palette.accentFill,
  },
}));
