import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CHROME_TEXT_SCALE, CORNER, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  text: string;
  /** What a screen reader says, when that is more than the text. */
  label?: string;
  on: boolean;
  onPress: () => void;
  icon?: IconName;
  count?: number;
  role?: 'checkbox' | 'radio';
}

export function Chip({ text, label = text, on, onPress, icon, count, role = 'checkbox' }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tap label={label} role={role} aria-checked={on} onPress={onPress}>
      <View style={[styles.chip, on && styles.on]}>
        {icon && <Icon name={icon} size="sm" tone={on ? 'accent' : 'muted'} />}
        <Txt variant="label" tone={on ? 'accent' : 'ink'} maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
          {text}
        </Txt>
        {count !== undefined && (
          <Txt variant="tag" tone={on ? 'accent' : 'muted'} maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
            {count}
          </Txt>
        )}
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 36,
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  on: { borderColor: palette.accent, backgroundColor: palette.accentTint },
}));
