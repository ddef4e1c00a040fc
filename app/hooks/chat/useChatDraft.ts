import { typedMessageSchema } from '@waterspot/core/chat/messages';
import type { RoomId } from '@waterspot/core/chat/rooms';
import { MEDIA_RULES } from '@waterspot/core/media/rules';
import { useState } from 'react';
import { useAttachments, type Attachments } from '@/hooks/forms/useAttachments';
import { amendChanges, readChanges } from '@/stores/attachments';
import { keepDraft, readDraft, useDrafts } from '@/stores/drafts';
import { amendFormDraft, dropFormDraft, type DraftName } from '@/stores/formDrafts';
import { issueText } from '@/utils/words/issueText';
import { newWriteKey } from '@/utils/writeKey';
import { outgoingName } from './useChatOutbox';

interface Typed {
  text: string;
  key: string;
}

export interface ChatDraft {
  text: string;
  type: (text: string) => void;
  attachments: Attachments;
  /** What is wrong with the text, once there is some. */
  problem: string | undefined;
  /** Whether the input still shows a draft that it was opened with. */
  restored: boolean;
  discard: () => void;
  /** Undefined while there is nothing that could be sent. */
  submit: (() => void) | undefined;
}

/** What is in a room's input. Sending moves it to the outbox at once, so that the next message can be typed. */
export function useChatDraft(roomId: RoomId, enqueue: (name: DraftName) => void): ChatDraft {
  const name = `chat/${roomId}` as const;
  const text = useDrafts(() => readDraft<Typed>(name)?.text ?? '');
  const attachments = useAttachments(name, MEDIA_RULES.chat);
  const [restored, setRestored] = useState(text !== '' || attachments.changed);

  const discard = (): void => {
    dropFormDraft(name);
    setRestored(false);
  };
  const submit = (): void => {
    // Enter can come twice before the render that empties the input.
    const typed = readDraft<Typed>(name);
    if (typed === undefined) return;
    const outgoing = outgoingName(roomId, typed.key);
    amendFormDraft(outgoing, { changed: { text: typed.text }, writeKey: typed.key, savedAt: Date.now() });
    amendChanges(outgoing, () => readChanges(name));
    discard();
    enqueue(outgoing);
  };

  const { error } = typedMessageSchema.safeParse({ text }, { error: issueText });
  return {
    text,
    type: (typed) => {
      keepDraft(name, { text: typed, key: readDraft<Typed>(name)?.key ?? newWriteKey() });
      setRestored(false);
    },
    attachments,
    problem: text.trim() === '' ? undefined : error?.issues[0]?.message,
    restored,
    discard,
    submit: error || attachments.preparing ? undefined : submit,
  };
}
