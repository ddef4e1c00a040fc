import type { RoomId } from '@waterspot/core/chat/rooms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Input } from '@/components/forms/Input';
import { AttachButton } from '@/components/media/AttachButton';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useChatDraft } from '@/hooks/chat/useChatDraft';
import type { ChatRoom } from '@/hooks/chat/useChatRoom';
import { failureText } from '@/utils/words/failureText';

export function Composer({ roomId, room }: { roomId: RoomId; room: ChatRoom }): ReactElement {
  const { t } = useTranslation('chat');
  const { text, type, attachments, problem, submit, busy, failure } = useChatDraft(roomId, room.send);
  const refusal = failure && t('notSent', { reason: failureText(failure) });
  const warning = problem ?? refusal ?? (room.muted ? t('errors.muted') : undefined);
  const hint = attachments.items.length > 0 && text.trim() === '' ? t('photoNeedsText') : undefined;
  return (
    <>
      {(warning ?? hint) !== undefined && (
        <Txt variant="caption" tone={warning === undefined ? 'muted' : 'danger'} aria-live="polite">
          {warning ?? hint}
        </Txt>
      )}
      <View style={styles.row}>
        <AttachButton attachments={attachments} />
        <Input
          label={t('message')}
          placeholder={t('placeholder')}
          value={text}
          onChangeText={type}
          invalid={problem !== undefined}
          enterKeyHint="send"
          // A browser ignores `submitBehavior`, and a phone prefers it.
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={submit}
          style={styles.input}
        />
        <IconButton label={t('send')} icon="send" tone="accent" disabled={!submit || busy} onPress={() => submit?.()} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginHorizontal: -SPACE.sm },
  input: { flex: 1 },
});
