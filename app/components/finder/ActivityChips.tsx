import { ACTIVITIES, type Activity } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { SPACE, TIGHT_TEXT_SCALE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { choose, useFinder } from '@/stores/finder';
import { toggled } from '@/utils/toggled';
import { ACTIVITY_ICONS } from '@/utils/words/spotWords';
import { Pill } from './Pill';

/** How wide the four names are together, at 12 points. */
const NAMES_WIDTH = { ko: 180, en: 228 };
/** The row's margins and gaps, and each chip's glyph and padding. */
const REST_WIDTH = 156;

interface Props {
  /** What each would give, for screen readers. Null until there are spots to count. */
  counts: Record<Activity, number> | null;
}

/** All four always show on one row. Where a glyph does not fit beside its name, it stands above it. */
export function ActivityChips({ counts }: Props): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const activities = useFinder((state) => state.choices.activities);
  const { width, fontScale } = useWindowDimensions();
  const stacked = NAMES_WIDTH[useLanguage()] * Math.min(fontScale, TIGHT_TEXT_SCALE) + REST_WIDTH > width;

  return (
    <View role="group" aria-label={t('filter.activities')} style={[styles.row, stacked && styles.stackedRow]}>
      {ACTIVITIES.map((activity) => {
        const name = t(`common:activity.${activity}`);
        const on = activities.includes(activity);
        return (
          <Pill
            key={activity}
            role="checkbox"
            aria-checked={on}
            label={counts ? t('filter.chip', { name, total: counts[activity] }) : name}
            look={on ? 'on' : 'outlined'}
            onPress={() => choose({ activities: toggled(activities, activity) })}
            style={styles.chip}
            faceStyle={[styles.face, stacked && styles.stacked]}
          >
            <Icon name={ACTIVITY_ICONS[activity]} size="sm" tone={activity} />
            <Txt variant="tag" tone={on ? 'accent' : 'ink'} numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
              {name}
            </Txt>
          </Pill>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs, pointerEvents: 'box-none' },
  stackedRow: { paddingTop: SPACE.hair },
  chip: { flexGrow: 1, flexShrink: 1 },
  face: { paddingHorizontal: SPACE.hair },
  stacked: { flexDirection: 'column', gap: 0, paddingVertical: SPACE.hair },
});
