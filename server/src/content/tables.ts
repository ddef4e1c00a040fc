import type { CreateTableBuilder, Generated } from 'kysely';
import { primaryKey, required, userColumn, zeroAtFirst, type Flag } from '../db/columns';
import type { Db } from '../db/tables';

/** The columns that reviews, posts, comments and chat messages share, and that the visibility rule reads. */
export interface ContentColumns {
  /** From `orderedId`. */
  id: string;
  authorId: string;
  /** By reports, until an operator decides. */
  hidden: Generated<Flag>;
  /** By its author or an operator. */
  removed: Generated<Flag>;
  createdAt: number;
}

export function contentTable(db: Db, name: string): CreateTableBuilder<string, string> {
  return db.schema
    .createTable(name)
    .addColumn('id', 'text', primaryKey)
    .addColumn('authorId', 'text', userColumn)
    .addColumn('hidden', 'integer', zeroAtFirst)
    .addColumn('removed', 'integer', zeroAtFirst)
    .addColumn('createdAt', 'bigint', required);
}

export interface ContentTables {
  blocks: { blockerId: string; blockedId: string; createdAt: number };
  /** Which record a write made, by the hash of its member, key and content. */
  receipts: { id: string; recordId: string; createdAt: number };
}

export async function createContentTables(db: Db): Promise<void> {
  await db.schema
    .createTable('blocks')
    .addColumn('blockerId', 'text', userColumn)
    .addColumn('blockedId', 'text', userColumn)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('blocksKey', ['blockerId', 'blockedId'])
    .execute();
  await db.schema.createIndex('blocksByBlocked').on('blocks').column('blockedId').execute();

  await db.schema
    .createTable('receipts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('recordId', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('receiptsByAge').on('receipts').column('createdAt').execute();
}
