import { contentTable, type ContentColumns } from '../content/tables';
import { required } from '../db/columns';
import type { Db } from '../db/tables';

export interface ChatTables {
  /** `seq` numbers a room's messages from 1, without gaps. */
  chatMessages: ContentColumns & { roomId: string; seq: number; text: string; mediaId: string | null };
}

export async function createChatTables(db: Db): Promise<void> {
  await contentTable(db, 'chatMessages')
    .addColumn('roomId', 'text', required)
    .addColumn('seq', 'integer', required)
    .addColumn('text', 'text', required)
    .addColumn('mediaId', 'text')
    .addUniqueConstraint('chatMessagesInOrder', ['roomId', 'seq'])
    .execute();
}
