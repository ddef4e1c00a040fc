import { use, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Locked } from '@/components/ui/Locked';
import { CORNER, SIZE, SPACE, TEXT_STYLES } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/hooks/ui/usePalette';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare text box. `label` is for screen readers; `Field` shows one. */
export function Input({ label, invalid = false, readOnly, style, ...rest }: InputProps): ReactElement {
  const styles = useStyles();
  const locked = use(Locked) || readOnly;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={usePalette().muted}
      readOnly={locked}
      {...rest}
      style={[styles.input, rest.multiline && styles.tall, invalid && styles.invalid, locked && styles.locked, style]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    ...TEXT_STYLES.input,
    minWidth: 0,
    minHeight: SIZE.field,
    padding: SPACE.md,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.outline,
    color: palette.ink,
    backgroundColor: palette.surface,
  },
  tall: { minHeight: 2.5 * SIZE.field, textAlignVertical: 'top' },
  locked: { color: palette.muted, backgroundColor: palette.sunken },
  invalid: { borderColor: palette.danger },
}));
