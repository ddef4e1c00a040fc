import type { ReactElement } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { TEXT_STYLES, type Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/ui/usePalette';
import { textCap } from './textCap';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: Tone;
}

// Browsers break Korean in the middle of a word unless told otherwise.
const WHOLE_WORDS = Platform.OS === 'web' ? ({ wordBreak: 'keep-all', overflowWrap: 'anywhere' } as TextStyle) : null;

export function Txt({ variant = 'body', tone = 'ink', style, ...rest }: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      {...textCap(rest)}
      style={[TEXT_STYLES[variant], WHOLE_WORDS, { color }, style]}
    />
  );
}
