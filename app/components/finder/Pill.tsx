import type { ComponentProps, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { CORNER, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';

interface Props extends ComponentProps<typeof Tap> {
  look: 'outlined' | 'on' | 'dark' | 'bare';
  faceStyle?: StyleProp<ViewStyle>;
}

/** A control that is drawn slimmer than the thumb-sized target around it. */
export function Pill({ look, faceStyle, children, ...tap }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tap {...tap}>
      <View style={[styles.face, styles[look], faceStyle]}>{children}</View>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: SPACE.xxl,
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
  },
  outlined: { borderColor: palette.line, backgroundColor: palette.surface },
  on: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  dark: { borderColor: palette.ink, backgroundColor: palette.ink },
  bare: { borderColor: 'transparent' },
}));
