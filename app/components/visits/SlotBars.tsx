import { PARTY_LIMITS, type DaySlots } from '@waterspot/core/visits/reservation';
import { slotFault } from '@waterspot/core/visits/slots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { hourText } from './slotWords';

interface Props {
  day: DaySlots;
  now: number;
  chosen: number | undefined;
  onChoose: (hour: number) => void;
}

/** A day's hours, each with a bar of its reserved total. Hours that have passed are left out. */
export function SlotBars({ day: { date, slots, mine }, now, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation('visits');
  const styles = useStyles();
  const open = slots.filter(({ hour }) => slotFault({ date, hour }, now) === null);
  if (open.length === 0) return <Txt tone="muted">{t('reserve.dayOver')}</Txt>;

  // Against the busiest hour alone, one small party would look like a full valley.
  const full = Math.max(PARTY_LIMITS.most, ...open.map(({ total }) => total));
  return (
    <View role="radiogroup" aria-label={t('reserve.time')}>
      {open.map(({ hour, total }) => {
        const on = hour === (mine?.hour ?? chosen);
        const totalText = t('reserve.total', { total });
        return (
          <Tap
            key={hour}
            role="radio"
            aria-checked={on}
            label={`${hourText(hour)}, ${totalText}`}
            onPress={() => onChoose(hour)}
            style={[styles.slot, on && styles.on]}
          >
            <Icon name={on ? 'radio-button-on' : 'radio-button-off'} tone={on ? 'accent' : 'outline'} />
            <Txt variant="label" style={styles.figures}>
              {hourText(hour)}
            </Txt>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * total) / full}%` }]} />
            </View>
            <Txt variant="caption" tone={total > 0 ? 'ink' : 'muted'} style={[styles.figures, styles.total]}>
              {totalText}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.md,
  },
  on: { backgroundColor: palette.accentTint },
  figures: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: SPACE.md, overflow: 'hidden', borderRadius: CORNER.sm, backgroundColor: palette.line },
  bar: { height: '100%', backgroundColor: palette.accent },
  total: { flexShrink: 1, minWidth: SIZE.picture, textAlign: 'right' },
}));
