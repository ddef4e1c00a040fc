import type { Alert } from '@waterspot/core/alerts/alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CORNER, FLOATING, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { alertWords } from '@/utils/words/alertWords';

const GLYPHS = { comment: 'chatbox-ellipses', chat: 'chatbubbles', edit: 'create', reservation: 'calendar' } as const;

interface Props {
  alert: Alert;
  onOpen: () => void;
  onDismiss: () => void;
}

export function Banner({ alert, onOpen, onDismiss }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const { title, body } = alertWords(alert);
  return (
    <View style={[styles.layer, { top: useSafeAreaInsets().top + SPACE.sm }]}>
      <View role="alert" style={styles.banner}>
        <Tap label={`${title}, ${body}`} onPress={onOpen} style={styles.message}>
          <Icon name={GLYPHS[alert.kind]} size="lg" tone="accent" />
          <View style={styles.words}>
            <Txt variant="label">{title}</Txt>
            <Txt variant="caption" tone="muted" numberOfLines={3}>
              {body}
            </Txt>
          </View>
        </Tap>
        <IconButton label={t('dismiss')} icon="close" tone="muted" onPress={onDismiss} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, alignItems: 'center', pointerEvents: 'box-none' },
  banner: {
    ...FLOATING,
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: SIZE.panel,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  words: { flex: 1 },
}));
