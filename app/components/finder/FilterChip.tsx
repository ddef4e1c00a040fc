import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChipStyles } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, SPACE } from '@/constants/tokens';

interface Props {
  text: string;
  icon: IconName;
  /** Beside the icon: a count, or what the text measures. */
  note?: string | number;
  label?: string;
  on: boolean;
  onPress: () => void;
}

/** Two lines, so that all four activities show on a phone without scrolling. */
export function FilterChip({ text, icon, note, label = text, on, onPress }: Props): ReactElement {
  const look = useChipStyles();
  return (
    <Tap label={label} role="checkbox" aria-checked={on} onPress={onPress} style={[look.chip, on && look.on]}>
      <View style={styles.top}>
        <Icon name={icon} size="sm" tone={on ? 'accent' : 'muted'} />
        {note !== undefined && (
          <Txt variant="tag" tone={on ? 'accent' : 'muted'} maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
            {note}
          </Txt>
        )}
      </View>
      <Txt variant="chip" tone={on ? 'accent' : 'ink'} maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
        {text}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginTop: SPACE.hair },
});
