import type { FilterOutcome } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, CORNER, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { clearChoices, useFinder } from '@/stores/finder';

/** Names every choice that is on, since a remembered chip may be scrolled out of sight, and clears them in one tap. */
export function FilterSummary({ outcome }: { outcome: FilterOutcome<Spot> }): ReactElement | null {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const { activities, types, minDepth, maxDepth, parking, favorites } = useFinder((state) => state.choices);
  const words = useFinder((state) => state.query?.words ?? null);
  const depth = minDepth !== null || maxDepth !== null;
  const choices = [
    ...(words === null ? [] : [`“${words}”`]),
    ...activities.map((activity) => t(`common:activity.${activity}`)),
    ...types.map((type) => t(`common:type.${type}`)),
    ...(depth ? [`${t('filter.depth')} ${minDepth ?? 0}–${maxDepth ?? ''} m`] : []),
    ...(parking ? [t('filter.parking')] : []),
    ...(favorites ? [t('filter.favorites')] : []),
  ];
  if (choices.length === 0) return null;

  const unknown = depth && parking ? 'unknownEither' : depth ? 'unknownDepth' : 'unknownParking';
  return (
    <View style={styles.summary}>
      <View aria-live="polite" style={styles.words}>
        <Txt variant="tag" numberOfLines={2} maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
          {t('filter.summary', { total: outcome.matches.length, choices: choices.join(', ') })}
        </Txt>
        {outcome.mayMatch.length > 0 && (
          <Txt variant="caption" tone="muted" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
            {t(`filter.${unknown}`, { total: outcome.mayMatch.length })}
          </Txt>
        )}
      </View>
      <Tap label={t('filter.clearAll')} onPress={clearChoices} style={styles.clear}>
        <Txt variant="label" tone="accent" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
          {t('filter.clear')}
        </Txt>
      </Tap>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingLeft: SPACE.md,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  words: { flexShrink: 1, paddingVertical: SPACE.xs },
  clear: { paddingHorizontal: SPACE.md },
}));
