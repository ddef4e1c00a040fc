import type { RoomId } from '@waterspot/core/chat/rooms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RestoredNote } from '@/components/forms/DraftNotes';
import { Input } from '@/components/forms/Input';
import { AttachButton } from '@/components/media/AttachButton';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useChatDraft } from '@/hooks/chat/useChatDraft';
import type { ChatOutbox } from '@/hooks/chat/useChatOutbox';
import type { ChatRoom } from '@/hooks/chat/useChatRoom';
import { useOnline } from '@/hooks/device/useOnline';
import { notify } from '@/utils/notify';

interface Props {
  roomId: RoomId;
  room: ChatRoom;
  outbox: ChatOutbox;
}

export function Composer({ roomId, room, outbox }: Props): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const online = useOnline();
  const draft = useChatDraft(roomId, (name) => outbox.send([name]));
  const { text, type, attachments, problem } = draft;
  const warning = problem ?? (room.muted ? t('errors.muted') : undefined);
  // Nothing is queued while the room is cut off, so nothing goes out long after it was typed.
  const submit = (): void => {
    if (room.connected) draft.submit?.();
    else notify(t('notSent', { reason: t(online ? 'errors.reconnecting' : 'common:errors.offline') }), 'error');
  };
  const hint = attachments.items.length > 0 && text.trim() === '' ? t('photoNeedsText') : undefined;
  return (
    <>
      {draft.restored && <RestoredNote discard={draft.discard} />}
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
        <IconButton label={t('send')} icon="send" tone="accent" disabled={!draft.submit} onPress={submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginHorizontal: -SPACE.sm },
  input: { flex: 1 },
});
