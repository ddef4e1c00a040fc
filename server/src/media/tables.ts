import type { Target } from '@waterspot/core/content/authored';
import type { MediaKind } from '@waterspot/core/media/rules';
import { primaryKey, required, userColumn } from '../db/columns';
import type { Db } from '../db/tables';

/** What holds a file: an item, or a report that keeps it for operators. */
export type MediaHolder = Target | { type: 'report'; id: string };

export interface MediaTables {
  media: {
    id: string;
    ownerId: string;
    kind: MediaKind;
    /** The file's name in the media folder. */
    storageKey: string;
    width: number;
    height: number;
    durationS: number | null;
    bytes: number;
    /** A released file is no longer served, and its row stays only until the file is erased. */
    status: 'waiting' | 'attached' | 'released';
    createdAt: number;
  };
  /** A file can have two uses: a draft that was changed after a lost reply makes a second item with the same uploads. */
  mediaUses: { itemType: MediaHolder['type']; itemId: string; mediaId: string };
  /** What each member has stored on a Korean date. It outlasts the files, and the account. */
  uploadTotals: { ownerId: string; date: string; bytes: number };
}

export async function createMediaTables(db: Db): Promise<void> {
  await db.schema
    .createTable('media')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', userColumn)
    .addColumn('kind', 'text', required)
    .addColumn('storageKey', 'text', required)
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('durationS', 'double precision')
    .addColumn('bytes', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('mediaByStatus').on('media').columns(['status', 'createdAt']).execute();
  await db.schema.createIndex('mediaByOwner').on('media').columns(['ownerId', 'status']).execute();

  await db.schema
    .createTable('mediaUses')
    .addColumn('itemType', 'text', required)
    .addColumn('itemId', 'text', required)
    .addColumn('mediaId', 'text', (column) => column.notNull().references('media.id'))
    .addPrimaryKeyConstraint('mediaUsesKey', ['itemType', 'itemId', 'mediaId'])
    .execute();
  await db.schema.createIndex('mediaUsesByFile').on('mediaUses').column('mediaId').execute();
}

export async function createUploadTotals(db: Db): Promise<void> {
  await db.schema
    .createTable('uploadTotals')
    .addColumn('ownerId', 'text', userColumn)
    .addColumn('date', 'text', required)
    .addColumn('bytes', 'bigint', required)
    .addPrimaryKeyConstraint('uploadTotalsKey', ['ownerId', 'date'])
    .execute();
}
