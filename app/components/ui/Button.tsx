import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, SIZE, SPACE, type Tone } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/hooks/ui/usePalette';
import { Icon } from './Icon';
import type { IconName } from '@/constants/icons';
import { Tap } from './Tap';
import { Txt } from './Txt';

type Kind = 'primary' | 'secondary' | 'danger' | 'plain';

interface Props {
  label: string;
  onPress: () => void;
  kind?: Kind;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TEXT_TONE: Record<Kind, Tone> = { primary: 'onFill', secondary: 'ink', danger: 'onFill', plain: 'accent' };

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  disabled = false,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TEXT_TONE[kind];
  return (
    <Tap
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <Txt variant="strong" tone={tone} style={styles.text}>
        {label}
      </Txt>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
  },
  primary: { backgroundColor: palette.accentFill },
  secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.line },
  danger: { backgroundColor: palette.dangerFill },
  plain: { minHeight: SIZE.target, paddingHorizontal: SPACE.sm },
  text: { flexShrink: 1, textAlign: 'center' },
}));
