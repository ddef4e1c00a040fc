import { ACTIVITIES, type Activity } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useAsMember } from '@/hooks/accounts/useAsMember';
import { themedStyles } from '@/hooks/ui/usePalette';
import { choose, useFinder } from '@/stores/finder';
import { DEPTH_BANDS } from '@/stores/savedFinder';
import { ACTIVITY_ICONS } from '@/utils/words/spotWords';
import { toggled } from '@/utils/toggled';
import { FilterChip } from './FilterChip';

const DEPTHS = Object.keys(DEPTH_BANDS) as (keyof typeof DEPTH_BANDS)[];

interface Props {
  /** Null until there are spots to count. */
  counts: Record<Activity, number> | null;
  /** Wraps onto several lines instead of scrolling, for the side panel. */
  wrap: boolean;
}

export function FilterRow({ counts, wrap }: Props): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const { activities, minDepth, maxDepth, parking, favorites } = useFinder((state) => state.choices);
  const depth = DEPTHS.find(
    (band) => DEPTH_BANDS[band].minDepth === minDepth && DEPTH_BANDS[band].maxDepth === maxDepth,
  );
  const asMember = useAsMember();

  const chips = (
    <View role="group" aria-label={t('filter.group')} style={[styles.chips, wrap && styles.wrapped]}>
      {ACTIVITIES.map((activity) => {
        const name = t(`common:activity.${activity}`);
        return (
          <FilterChip
            key={activity}
            text={name}
            label={counts ? t('filter.chip', { name, total: counts[activity] }) : name}
            icon={ACTIVITY_ICONS[activity]}
            note={counts?.[activity]}
            on={activities.includes(activity)}
            onPress={() => choose({ activities: toggled(activities, activity) })}
          />
        );
      })}
      <View style={styles.divider} />
      {DEPTHS.map((band) => (
        <FilterChip
          key={band}
          text={t(`filter.${band}`)}
          icon="depth"
          note={t('filter.depth')}
          label={`${t('filter.depth')} ${t(`filter.${band}`)}`}
          on={depth === band}
          onPress={() => choose(depth === band ? { minDepth: null, maxDepth: null } : DEPTH_BANDS[band])}
        />
      ))}
      <View style={styles.divider} />
      <FilterChip
        text={t('filter.parking')}
        icon="car-outline"
        on={parking}
        onPress={() => choose({ parking: !parking })}
      />
      <FilterChip
        text={t('filter.favorites')}
        icon={favorites ? 'heart' : 'heart-outline'}
        on={favorites}
        onPress={() => (favorites ? choose({ favorites: false }) : asMember(() => choose({ favorites: true })))}
      />
    </View>
  );

  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  scroller: { flexGrow: 0 },
  chips: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.lg },
  wrapped: { flexWrap: 'wrap' },
  divider: { width: 1, height: 20, marginHorizontal: SPACE.hair, backgroundColor: palette.outline },
}));
