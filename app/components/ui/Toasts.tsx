import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { CORNER, FLOATING, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { useToastReach, useToastState, type ShownToast } from '@/stores/toast';
import { Icon } from './Icon';
import { Txt } from './Txt';

const ICONS = { success: 'checkmark-circle', info: 'information-circle', error: 'alert-circle' } as const;

function ToastCard({ kind, text }: ShownToast): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.toast}>
      <Icon name={ICONS[kind]} tone="surface" />
      <Txt tone="surface" style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

function PageToast({ kind, text }: ShownToast): ReactElement | null {
  const covered = useToastState((state) => state.openModals > 0);
  useEffect(() => {
    useToastState.setState({ shown: { kind, text } });
    return () => useToastState.setState({ shown: null });
  }, [kind, text]);
  return covered ? null : <ToastCard kind={kind} text={text} />;
}

const CARDS: ToastConfig = Object.fromEntries(
  (['success', 'info', 'error'] as const).map((kind): [string, ToastConfig[string]] => [
    kind,
    ({ text1, isVisible }) => isVisible && text1 !== undefined && <PageToast kind={kind} text={text1} />,
  ]),
);

/** Where `notify` shows its messages: above the tab bar, the folded list and any page's footer. */
export function Toasts(): ReactElement {
  const styles = useStyles();
  const reach = useToastReach();
  // The library reads its own offset only when a toast starts, and the screen under a toast often changes.
  return (
    <View style={[styles.layer, { bottom: useSafeAreaInsets().bottom + reach }]}>
      <Toast config={CARDS} position="bottom" bottomOffset={SPACE.md} />
    </View>
  );
}

/** A modal covers the page's toast, so it shows that toast itself. One that outlasts the modal goes on underneath. */
export function ModalToast(): ReactElement | null {
  const styles = useStyles();
  const shown = useToastState((state) => state.shown);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const count = (change: number): void =>
      useToastState.setState(({ openModals }) => ({ openModals: openModals + change }));
    count(1);
    return () => count(-1);
  }, []);
  return (
    shown && (
      <View style={[styles.overModal, { top: top + SPACE.lg }]}>
        <ToastCard {...shown} />
      </View>
    )
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  overModal: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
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
