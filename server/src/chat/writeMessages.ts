import { CHAT_LIMITS, type ChatMessage, type NewMessage } from '@waterspot/core/chat/messages';
import type { RoomId } from '@waterspot/core/chat/rooms';
import { holdAuthor } from '../accounts/holdMember';
import type { Viewer } from '../accounts/sessions';
import { eraseContent } from '../content/erase';
import { writeKey, writeOnce } from '../content/receipts';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../errors';
import { orderedId } from '../ids';
import { attachMedia } from '../media/attach';
import { readMessage } from './history';

async function checkMaySend(trx: Db, authorId: string, now: number): Promise<void> {
  const { muted } = await holdAuthor(trx, authorId);
  if (muted) throw new Refusal(403, 'muted', 'You are muted in chat');
  const recent = await trx
    .selectFrom('chatMessages')
    .select('id')
    .where('authorId', '=', authorId)
    .where('createdAt', '>', now - CHAT_LIMITS.burstMs)
    .limit(CHAT_LIMITS.burst)
    .execute();
  if (recent.length === CHAT_LIMITS.burst) throw new Refusal(429, 'too_many_requests', 'Too many messages');
}

/** The room's row stays locked until the commit, so messages are stored in the order of their numbers. */
async function nextSeq(trx: Db, roomId: RoomId): Promise<number> {
  const { lastSeq } = await trx
    .insertInto('chatRooms')
    .values({ id: roomId, lastSeq: 1 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet((eb) => ({ lastSeq: eb('chatRooms.lastSeq', '+', 1) })))
    .returning('lastSeq')
    .executeTakeFirstOrThrow();
  return lastSeq;
}

export function storeMessage(
  { db, now }: Context,
  author: Viewer,
  { roomId, text, mediaId = null, key, draftKey }: NewMessage,
): Promise<{ message: ChatMessage; repeated: boolean }> {
  const createdAt = now();
  return db.transaction().execute(async (trx) => {
    const { id, repeated } = await writeOnce(
      trx,
      writeKey(author.id, { key, draftKey }, ['chat', roomId, text, mediaId]),
      createdAt,
      async () => {
        await checkMaySend(trx, author.id, createdAt);
        const id = orderedId();
        if (mediaId !== null)
          await attachMedia(trx, { ownerId: author.id, item: { type: 'chat', id }, ids: [mediaId] });
        const seq = await nextSeq(trx, roomId);
        await trx
          .insertInto('chatMessages')
          .values({ id, roomId, seq, authorId: author.id, text, mediaId, createdAt })
          .execute();
        return id;
      },
    );
    return { message: await readMessage(trx, author, id), repeated };
  });
}

export async function removeOwnMessage({ db, events }: Context, author: Viewer, id: string): Promise<void> {
  const target = { type: 'chat', id } as const;
  await db.transaction().execute(async (trx) => {
    const own = await trx
      .selectFrom('chatMessages')
      .select('id')
      .where('id', '=', id)
      .where('authorId', '=', author.id)
      .executeTakeFirst();
    if (own === undefined) throw notFound('message of yours');
    await eraseContent(trx, target);
  });
  await events.tell('standingChanged', { target });
}
