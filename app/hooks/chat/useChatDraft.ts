import { typedMessageSchema } from '@waterspot/core/chat/messages';
import type { RoomId } from '@waterspot/core/chat/rooms';
import { MEDIA_RULES } from '@waterspot/core/media/rules';
import { dropDraft, keepDraft, readDraft, useDrafts } from '@/stores/drafts';
import { issueText } from '@/utils/words/issueText';
import { newWriteKey } from '@/utils/writeKey';
import { useAttachments } from '@/hooks/forms/useAttachments';
import type { ChatRoom } from './useChatRoom';
import { useWrite } from '@/hooks/forms/useWrite';

interface Draft {
  text: string;
  key: string;
}

export interface ChatDraft {
  text: string;
  type: (text: string) => void;
  attachments: ReturnType<typeof useAttachments>;
  /** What is wrong with the text, once there is some. */
  problem: string | undefined;
  /** Undefined while there is nothing that could be sent. */
  submit: (() => void) | undefined;
  busy: boolean;
  failure: Error | null;
}

/** Unlike a form, a chat input is typed in again while the last message is still on its way. */
export function useChatDraft(roomId: RoomId, send: ChatRoom['send']): ChatDraft {
  const name = `chat/${roomId}`;
  const draft = useDrafts(() => readDraft<Draft>(name));
  const attachments = useAttachments(name, MEDIA_RULES.chat);

  const { run, busy, failure } = useWrite(
    async (sent: Draft) => {
      const [mediaId] = await attachments.upload();
      await send({ ...sent, mediaId });
      if (mediaId !== undefined) attachments.clear();
    },
    (_, sent) => {
      const typed = readDraft<Draft>(name)?.text ?? '';
      const text = typed.startsWith(sent.text) ? typed.slice(sent.text.length) : typed;
      if (text === '') dropDraft(name);
      else keepDraft(name, { text, key: newWriteKey() });
    },
  );

  const text = draft?.text ?? '';
  const { error } = typedMessageSchema.safeParse({ text }, { error: issueText });
  return {
    text,
    type: (typed) => keepDraft(name, { text: typed, key: readDraft<Draft>(name)?.key ?? newWriteKey() }),
    attachments,
    problem: text.trim() === '' ? undefined : error?.issues[0]?.message,
    submit: draft && !error ? () => run(draft) : undefined,
    busy,
    failure,
  };
}
