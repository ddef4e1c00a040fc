import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, CORNER, SPACE } from '@/constants/tokens';
import { useChosenConditions } from '@/hooks/finder/useChosenConditions';
import { choose } from '@/stores/finder';
import { Pill } from './Pill';

/** Names each condition that is behind the Filter button, whether tapped or read from a query. A tap takes it off. */
export function ConditionChips(): ReactElement | null {
  const { t } = useTranslation('map');
  const chosen = useChosenConditions();
  if (chosen.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {chosen.map(({ text, off }) => (
        <Pill
          key={text}
          label={t('filter.remove', { name: text })}
          look="on"
          onPress={() => choose(off)}
          faceStyle={styles.face}
        >
          <Txt variant="tag" tone="accent" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
            {text}
          </Txt>
          <Icon name="close" size="tiny" tone="accent" />
        </Pill>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  chips: { gap: SPACE.xs },
  face: { minHeight: SPACE.xl + SPACE.xs, paddingLeft: SPACE.md, borderRadius: CORNER.round },
});
