import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, CORNER, SPACE } from '@/constants/tokens';
import { Pill } from './Pill';

/** Names something that narrows the spots. A tap takes it off. */
export function RemovableChip({ text, onPress }: { text: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Pill
      label={t('filter.remove', { name: text })}
      look="on"
      onPress={onPress}
      style={styles.chip}
      faceStyle={styles.face}
    >
      <Txt variant="tag" tone="accent" maxFontSizeMultiplier={CHROME_TEXT_SCALE} style={styles.text}>
        {text}
      </Txt>
      <Icon name="close" size="tiny" tone="accent" />
    </Pill>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
  face: { minHeight: SPACE.xl + SPACE.xs, paddingLeft: SPACE.md, borderRadius: CORNER.round },
  text: { flexShrink: 1 },
});
