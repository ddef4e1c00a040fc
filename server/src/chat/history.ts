import type { ChatMessage, History, HistoryQuery } from '@waterspot/core/chat/messages';
import type { RoomId } from '@waterspot/core/chat/rooms';
import type { Selectable } from 'kysely';
import type { Viewer } from '../accounts/sessions';
import { authored, visibleTo } from '../content/visibility';
import type { Db, Tables } from '../db/tables';
import { notFound } from '../errors';

function present(row: Selectable<Tables['chatMessages']> & { nickname: string | null }): ChatMessage {
  return { ...authored(row), roomId: row.roomId, seq: row.seq, text: row.text, mediaId: row.mediaId };
}

const messagesFor = (db: Db, reader: Viewer) =>
  db
    .selectFrom('chatMessages')
    .innerJoin('users', 'users.id', 'chatMessages.authorId')
    .selectAll('chatMessages')
    .select('users.nickname')
    .where(visibleTo(reader, 'chatMessages'));

export async function readMessage(db: Db, reader: Viewer, id: string): Promise<ChatMessage> {
  const row = await messagesFor(db, reader).where('chatMessages.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('message');
  return present(row);
}

export async function readHistory(db: Db, reader: Viewer, roomId: RoomId, query: HistoryQuery): Promise<History> {
  const { after, before = Infinity, limit } = query;
  // Read first: every message up to this number is stored, whatever is being sent meanwhile.
  const room = await db.selectFrom('chatRooms').select('lastSeq').where('id', '=', roomId).executeTakeFirst();
  const through = Math.max(0, Math.min(room?.lastSeq ?? 0, before - 1));
  const rows = await messagesFor(db, reader)
    .where('roomId', '=', roomId)
    .where('seq', '>', after ?? 0)
    .where('seq', '<=', through)
    .orderBy('seq', after === undefined ? 'desc' : 'asc')
    .limit(limit + 1)
    .execute();

  const more = rows.length > limit;
  const messages = rows.slice(0, limit).map(present);
  const cutAt = more ? messages.at(-1)!.seq : undefined;
  return after === undefined
    ? { messages: messages.reverse(), from: cutAt ?? 1, through, more }
    : { messages, from: after + 1, through: cutAt ?? through, more };
}
