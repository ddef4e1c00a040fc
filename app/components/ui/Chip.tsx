import type { ReactElement } from 'react';
import { CORNER, SPACE, type Tone } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { Icon } from './Icon';
import type { IconName } from '@/constants/icons';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  text: string;
  on: boolean;
  onPress: () => void;
  icon?: IconName;
  /** For a glyph whose colour means something, such as a pin's. */
  iconTone?: Tone;
  role?: 'checkbox' | 'radio';
}

/** One choice in a form. */
export function Chip({ text, on, onPress, icon, iconTone, role = 'checkbox' }: Props): ReactElement {
  const styles = useChipStyles();
  return (
    <Tap
      label={text}
      role={role}
      aria-checked={on}
      onPress={onPress}
      style={[styles.chip, styles.inLine, on && styles.on]}
    >
      {icon && <Icon name={icon} size="sm" tone={iconTone ?? (on ? 'accent' : 'muted')} />}
      <Txt variant="label" tone={on ? 'accent' : 'ink'}>
        {text}
      </Txt>
    </Tap>
  );
}

export const useChipStyles = themedStyles((palette) => ({
  chip: {
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  inLine: { flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.md },
  on: { borderColor: palette.accent, backgroundColor: palette.accentTint },
}));
