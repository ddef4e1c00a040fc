import type { RoomId } from '@waterspot/core/chat/rooms';
import { contentTable, type ContentColumns } from '../content/tables';
import { primaryKey, required, userColumn } from '../db/columns';
import type { Db } from '../db/tables';

export interface ChatTables {
  /** `seq` numbers a room's messages from 1, without gaps. */
  chatMessages: ContentColumns & { roomId: RoomId; seq: number; text: string; mediaId: string | null };
  /** A room has a row from its first message on. */
  chatRooms: { id: RoomId; lastSeq: number };
  /** The room that each member opened last. They get no chat alert before `quietUntil`. */
  lastRooms: { userId: string; roomId: RoomId; quietUntil: number };
  /** Who has which room on screen. A server renews its own rows, so those of one that died lapse. */
  openRooms: { socketId: string; serverId: string; userId: string; roomId: RoomId; renewedAt: number };
}

export async function createChatTables(db: Db): Promise<void> {
  await contentTable(db, 'chatMessages')
    .addColumn('roomId', 'text', required)
    .addColumn('seq', 'integer', required)
    .addColumn('text', 'text', required)
    .addColumn('mediaId', 'text')
    .addUniqueConstraint('chatMessagesInOrder', ['roomId', 'seq'])
    .execute();
  await db.schema.createIndex('chatMessagesByAuthor').on('chatMessages').columns(['authorId', 'createdAt']).execute();

  await db.schema
    .createTable('chatRooms')
    .addColumn('id', 'text', primaryKey)
    .addColumn('lastSeq', 'integer', required)
    .execute();

  await db.schema
    .createTable('lastRooms')
    .addColumn('userId', 'text', (column) => userColumn(column).primaryKey())
    .addColumn('roomId', 'text', required)
    .addColumn('quietUntil', 'bigint', required)
    .execute();
  await db.schema.createIndex('lastRoomsDue').on('lastRooms').columns(['roomId', 'quietUntil']).execute();

  await db.schema
    .createTable('openRooms')
    .addColumn('socketId', 'text', primaryKey)
    .addColumn('serverId', 'text', required)
    .addColumn('userId', 'text', userColumn)
    .addColumn('roomId', 'text', required)
    .addColumn('renewedAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('openRoomsByUser').on('openRooms').columns(['userId', 'roomId']).execute();
}
