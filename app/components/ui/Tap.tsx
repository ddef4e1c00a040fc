import { use, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { SIZE } from '@/constants/tokens';
import { feelTap } from '@/utils/device/haptics';
import { Locked } from './Locked';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Required, so that an unlabelled control does not compile. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything tappable: a label, a thumb-sized target, a pressed look and a light haptic. */
export function Tap({ label, onPress, style, role = 'button', ...rest }: Props): ReactElement {
  const disabled = use(Locked) || rest.disabled;
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        feelTap();
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.target, minHeight: SIZE.target, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
