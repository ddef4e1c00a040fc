import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CHROME_TEXT_SCALE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface Segment<T extends string> {
  value: T;
  label: string;
}

interface Props<T extends string> {
  segments: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
  /** How far the labels may grow with the phone's text size. */
  textScale?: number;
}

/** Underlined tabs inside a screen. */
export function Segments<T extends string>({
  segments,
  value,
  onChange,
  textScale = CHROME_TEXT_SCALE,
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.segments}>
      {segments.map((segment) => {
        const on = segment.value === value;
        return (
          <Tap
            key={segment.value}
            role="tab"
            label={segment.label}
            aria-selected={on}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, on && styles.on]}
          >
            <Txt variant="label" tone={on ? 'accent' : 'muted'} maxFontSizeMultiplier={textScale} style={styles.text}>
              {segment.label}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  segments: { flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 2,
    borderColor: palette.sunken,
  },
  on: { borderColor: palette.accent },
  text: { textAlign: 'center' },
}));
