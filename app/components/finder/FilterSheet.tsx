import { FACT_OF_NEED, NEEDS, type FilterOutcome } from '@waterspot/core/spots/filter';
import { SPOT_TYPES, type Spot } from '@waterspot/core/spots/spot';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomModal } from '@/components/ui/BottomModal';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, SPACE } from '@/constants/tokens';
import { useAsMember } from '@/hooks/accounts/useAsMember';
import { ANY_DEPTH, useDepthText, useIsNarrowed, type DepthRange } from '@/hooks/finder/useChosenConditions';
import { useObstacle } from '@/hooks/finder/useObstacle';
import { choose, clearChoices, useFinder } from '@/stores/finder';
import { DEPTH_BANDS } from '@/stores/savedFinder';
import { useMember } from '@/stores/session';
import { toggled } from '@/utils/toggled';
import { ANSWER_ICONS, needText } from '@/utils/words/spotWords';

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Txt variant="chip" tone="muted">
        {title}
      </Txt>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

interface Props {
  outcome: FilterOutcome<Spot>;
  onShow: () => void;
  onClose: () => void;
}

/** Every tap changes the real filter at once, so the count on the button is what the map already shows. */
export function FilterSheet({ outcome, onShow, onClose }: Props): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const choices = useFinder((state) => state.choices);
  const isNarrowed = useIsNarrowed();
  const obstacle = useObstacle();
  const depthText = useDepthText();
  const isGuest = useMember() === null;
  const asMember = useAsMember();

  const { types, minDepth, maxDepth, favorites } = choices;
  const isChosen = (range: DepthRange): boolean => range.minDepth === minDepth && range.maxDepth === maxDepth;
  const bands: DepthRange[] = Object.values(DEPTH_BANDS);
  // A query may have asked for depths of its own.
  const ranges = [ANY_DEPTH, ...bands].some(isChosen) ? bands : [...bands, { minDepth, maxDepth }];

  const toggleFavorites = (): void => {
    if (favorites) return choose({ favorites: false });
    // Sign In would open under this sheet.
    if (isGuest) onClose();
    asMember(() => choose({ favorites: true }));
  };

  const footer = (
    <View style={styles.footer}>
      {obstacle?.kind === 'failed' && (
        <Notice
          icon="cloud-offline-outline"
          text={obstacle.title}
          action={{ label: t('common:retry'), onPress: obstacle.retry }}
        />
      )}
      {!obstacle && outcome.mayMatch.length > 0 && (
        <Txt variant="caption" tone="muted" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
          {t('mayMatch.more', { total: outcome.mayMatch.length })}
        </Txt>
      )}
      <View aria-live="polite" style={styles.actions}>
        <Button kind="secondary" label={t('filter.reset')} disabled={!isNarrowed} onPress={clearChoices} />
        <Button
          label={obstacle ? t('filter.done') : t('filter.show', { total: outcome.matches.length })}
          onPress={onShow}
          style={styles.show}
        />
      </View>
    </View>
  );

  return (
    <BottomModal title={t('filter.title')} onClose={onClose} footer={footer}>
      <Group title={t('filter.type')}>
        {SPOT_TYPES.map((type) => (
          <Chip
            key={type}
            text={t(`common:type.${type}`)}
            icon={type}
            iconTone={type}
            on={types.includes(type)}
            onPress={() => choose({ types: toggled(types, type) })}
          />
        ))}
      </Group>
      <Group title={t('filter.greatestDepth')}>
        {ranges.map((range) => (
          <Chip
            key={depthText(range)}
            text={depthText(range)}
            on={isChosen(range)}
            onPress={() => choose(isChosen(range) ? ANY_DEPTH : range)}
          />
        ))}
      </Group>
      <Group title={t('filter.onlyWith')}>
        {NEEDS.map((need) => (
          <Chip
            key={need}
            text={needText(need)}
            icon={ANSWER_ICONS[FACT_OF_NEED[need]]}
            on={choices[need]}
            onPress={() => choose({ [need]: !choices[need] })}
          />
        ))}
        <Chip
          text={t('filter.favorites')}
          icon={favorites ? 'heart' : 'heart-outline'}
          on={favorites}
          onPress={toggleFavorites}
        />
      </Group>
      {choices.managed && (
        <Txt variant="caption" tone="muted">
          {t('filter.managedMeans')}
        </Txt>
      )}
    </BottomModal>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs + SPACE.hair },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  show: { flex: 1 },
});
