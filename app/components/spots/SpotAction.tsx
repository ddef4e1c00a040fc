import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, SPACE } from '@/constants/tokens';

interface Props {
  label: string;
  icon: IconName;
  /** Given for a toggle. */
  on?: boolean;
  onPress: () => void;
}

/** One of the row of actions under a spot's heading. */
export function SpotAction({ label, icon, on, onPress }: Props): ReactElement {
  return (
    <Tap
      label={label}
      role={on === undefined ? 'button' : 'checkbox'}
      aria-checked={on}
      onPress={onPress}
      style={styles.action}
    >
      <Icon name={icon} size="lg" tone={on ? 'accent' : 'ink'} />
      <Txt variant="tag" tone={on ? 'accent' : 'muted'} maxFontSizeMultiplier={CHROME_TEXT_SCALE} style={styles.text}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: SPACE.xs, paddingVertical: SPACE.sm },
  text: { textAlign: 'center' },
});
