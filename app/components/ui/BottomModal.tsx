import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { IconButton } from './IconButton';
import { ModalToast } from './Toasts';
import { Txt } from './Txt';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Turn off when the children are `Row`s, which bring their own margins. */
  padded?: boolean;
  /** Stays in sight while the children scroll. */
  footer?: ReactNode;
}

/** A short task over the current screen. Mount it to show it. */
export function BottomModal({ title, onClose, children, padded = true, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView style={styles.scrim} behavior={Platform.OS === 'web' ? undefined : 'padding'}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, { paddingBottom: bottom + SPACE.lg }]}>
          <View style={styles.head}>
            <Txt variant="heading" role="heading" style={styles.title}>
              {title}
            </Txt>
            <IconButton label={t('close')} icon="close" tone="muted" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padded && styles.padded}>
            {children}
          </ScrollView>
          {footer}
        </View>
        <ModalToast />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    width: '100%',
    maxWidth: SIZE.column,
    maxHeight: '88%',
    alignSelf: 'center',
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: palette.surface,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: SPACE.lg },
  title: { flex: 1 },
  padded: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
}));
