import { setImmediate as nextTurn } from 'node:timers/promises';
import { excerptOf, type Alert } from '@waterspot/core/alerts/alert';
import type { ChatMessage } from '@waterspot/core/chat/messages';
import { sql } from 'kysely';
import { countsFor, hasBlocked } from '../content/visibility';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import type { PushGateway } from './gateway';

/** After a chat alert, a member gets no other for this long unless they open a room. */
export const CHAT_QUIET_MS = 5 * 60_000;
const BATCH = 200;

function alertFrom({ roomId, text }: Pick<ChatMessage, 'roomId' | 'text'>, nickname: string): Alert {
  return { kind: 'chat', roomId, nickname, excerpt: excerptOf(text) };
}

/** Undefined if the member is no longer to hear of the message, as when they have opened a room since. */
export async function chatAlert(db: Db, userId: string, messageId: string): Promise<Alert | undefined> {
  const message = await db
    .selectFrom('chatMessages')
    .innerJoin('users as author', 'author.id', 'chatMessages.authorId')
    .innerJoin('lastRooms', 'lastRooms.roomId', 'chatMessages.roomId')
    .innerJoin('users as reader', 'reader.id', 'lastRooms.userId')
    .select(['chatMessages.roomId', 'chatMessages.text', 'author.nickname'])
    .where('chatMessages.id', '=', messageId)
    .where('lastRooms.userId', '=', userId)
    .where('reader.notifyChat', '=', 1)
    .whereRef('lastRooms.quietUntil', '>', 'chatMessages.createdAt')
    .where(countsFor({ id: userId, role: 'member' }, 'chatMessages'))
    .executeTakeFirst();
  return message?.nickname ? alertFrom(message, message.nickname) : undefined;
}

/** Alerts those whose last room this is, unless they have it open. */
export async function alertOfMessage({ db, now }: Context, gateway: PushGateway, message: ChatMessage): Promise<void> {
  const { roomId, authorId, nickname, text } = message;
  if (authorId === null || nickname === null) return;
  const sentAt = now();
  const due = db
    .selectFrom('lastRooms')
    .innerJoin('users', 'users.id', 'lastRooms.userId')
    .select('lastRooms.userId')
    .where('lastRooms.roomId', '=', roomId)
    .where('lastRooms.quietUntil', '<=', sentAt)
    .where('lastRooms.userId', '!=', authorId)
    .where('users.notifyChat', '=', 1)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('openRooms')
            .select('openRooms.userId')
            .whereRef('openRooms.userId', '=', 'lastRooms.userId')
            .where('openRooms.roomId', '=', roomId),
        ),
      ),
    )
    .where(({ not }) => not(hasBlocked(sql.ref('lastRooms.userId'), authorId)))
    .limit(BATCH);

  for (;;) {
    // SQLite blocks the process, so the message itself and other requests go first.
    await nextTurn();
    const userIds = (await due.execute()).map(({ userId }) => userId);
    if (userIds.length === 0) return;
    // Of two messages at the same moment, on any servers, only one claims a member.
    const claimed = await db
      .updateTable('lastRooms')
      .set({ quietUntil: sentAt + CHAT_QUIET_MS })
      .where('userId', 'in', userIds)
      .where('quietUntil', '<=', sentAt)
      .returning('userId')
      .execute();
    await gateway.deliver(
      claimed.map(({ userId }) => userId),
      alertFrom({ roomId, text }, nickname),
      message.id,
    );
    if (userIds.length < BATCH) return;
  }
}
