import type { RoomId } from '@waterspot/core/chat/rooms';
import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { isRefusal, sendDraft } from '@/hooks/forms/sendDraft';
import { uploadFiles } from '@/hooks/forms/uploadFiles';
import { readChanges } from '@/stores/attachments';
import { draftKey, draftNames, useDrafts } from '@/stores/drafts';
import { readFormDraft, type DraftName } from '@/stores/formDrafts';
import { failureOf, isSending } from '@/stores/sends';
import type { ChatRoom } from './useChatRoom';

/** Live news goes stale, so an older message is sent again only when the member says so. */
const RESEND_WITHIN_MS = 120_000;

/** The last send of each member's room, for the next one to wait for. */
const lastSends = new Map<string, Promise<boolean>>();

export interface ChatOutbox {
  /** The drafts of the messages that the server does not have yet, oldest first. */
  names: DraftName[];
  /** Sends these in order, after any that are on their way. */
  send: (names: readonly DraftName[]) => void;
}

export const outgoingName = (roomId: RoomId, key: string): DraftName => `chat/${roomId}/${key}`;
export const outgoingText = (name: DraftName): string => String(readFormDraft(name)?.changed.text ?? '');

/** A room's queue. Each message in it is a draft of its own, so it outlives the screen and a restart. */
export function useChatOutbox(roomId: RoomId, { send, connected }: Pick<ChatRoom, 'send' | 'connected'>): ChatOutbox {
  const prefix = outgoingName(roomId, '');
  const names = useDrafts(
    useShallow(() => draftNames().filter((name) => name.startsWith(prefix) && !name.includes('#')) as DraftName[]),
  );

  const enqueue = (name: DraftName): void => {
    if (isSending(name)) return;
    const queue = draftKey(prefix);
    const sent = sendDraft({
      name,
      after: lastSends.get(queue),
      upload: (watch) => uploadFiles(name, readChanges(name).added, watch),
      deliver: ({ writeKey }, [mediaId]) => send({ text: outgoingText(name), mediaId, draftKey: writeKey }),
    });
    lastSends.set(queue, sent);
    void sent.then(() => lastSends.get(queue) === sent && lastSends.delete(queue));
  };

  const resume = useEffectEvent(() => {
    const isFresh = (name: DraftName): boolean => Date.now() - (readFormDraft(name)?.savedAt ?? 0) < RESEND_WITHIN_MS;
    const fresh = names.filter(isFresh);
    if (!fresh.some((name) => isRefusal(failureOf(name)))) fresh.forEach(enqueue);
  });
  useEffect(() => {
    if (connected) resume();
  }, [connected]);

  return { names, send: (chosen) => chosen.forEach(enqueue) };
}
