import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Txt } from '@/components/ui/Txt';
import { CORNER, FLOATING, SPACE } from '@/constants/tokens';
import { useLostReplies } from '@/hooks/forms/useLostReplies';
import { useTwinDrafts } from '@/hooks/forms/useTwinDrafts';
import { themedStyles, usePalette } from '@/hooks/ui/usePalette';
import { kindOfDraft } from '@/stores/formDrafts';
import { useSends } from '@/stores/sends';
import { useToastReach } from '@/stores/toast';
import { progressText } from './sendWords';

/** Shows the progress of a send whose form the member has left, and looks after waiting drafts. Mount it once. */
export function BackgroundSends(): ReactElement | null {
  useLostReplies();
  useTwinDrafts();
  const { t } = useTranslation('sending');
  const styles = useStyles();
  const { accent } = usePalette();
  const bottom = useSafeAreaInsets().bottom + useToastReach() + SPACE.md;
  const send = useSends(({ running, watched }) => Object.entries(running).find(([key]) => !watched[key])?.[1]);
  if (send === undefined) return null;
  return (
    <View style={[styles.layer, { bottom }]}>
      <View role="status" style={styles.pill}>
        <ActivityIndicator aria-hidden color={accent} />
        <Txt variant="caption" style={styles.text}>
          {t(`kind.${kindOfDraft(send.name)}`)} · {progressText(send)}
        </Txt>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
  pill: {
    ...FLOATING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '92%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  text: { flexShrink: 1 },
}));
