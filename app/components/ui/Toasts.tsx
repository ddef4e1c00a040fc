import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { CORNER, FLOATING, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

function ToastCard({ icon, text }: { icon: IconName; text: string | undefined }): ReactElement | null {
  const styles = useStyles();
  if (text === undefined) return null;
  return (
    <View role="alert" style={styles.toast}>
      <Icon name={icon} tone="surface" />
      <Txt tone="surface" style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

const CARDS: ToastConfig = {
  success: ({ text1, isVisible }) => <ToastCard icon="checkmark-circle" text={isVisible ? text1 : undefined} />,
  info: ({ text1, isVisible }) => <ToastCard icon="information-circle" text={isVisible ? text1 : undefined} />,
  error: ({ text1, isVisible }) => <ToastCard icon="alert-circle" text={isVisible ? text1 : undefined} />,
};

/** Where `notify` shows its messages: above the tab bar or a page's main action. */
export function Toasts(): ReactElement {
  return <Toast config={CARDS} position="bottom" bottomOffset={useSafeAreaInsets().bottom + SIZE.picture} />;
}

const useStyles = themedStyles((palette) => ({
  toast: {
    ...FLOATING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '92%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.lg,
    backgroundColor: palette.ink,
  },
  text: { flexShrink: 1 },
}));
