import type { EditStatus } from '@waterspot/core/edits/schemas';
import { primaryKey, required, spotColumn, userColumn } from '../db/columns';
import type { Db } from '../db/tables';

export interface EditRequestsTable {
  /** From `orderedId`. */
  id: string;
  spotId: string;
  requesterId: string;
  /** A JSON object of the new values. */
  changes: string;
  /** A JSON object of what the same fields held when the request was made. */
  before: string;
  reason: string;
  status: EditStatus;
  reviewerId: string | null;
  reviewNote: string | null;
  createdAt: number;
  reviewedAt: number | null;
}

export interface EditTables {
  editRequests: EditRequestsTable;
}

export async function createEditTables(db: Db): Promise<void> {
  await db.schema
    .createTable('editRequests')
    .addColumn('id', 'text', primaryKey)
    .addColumn('spotId', 'text', spotColumn)
    .addColumn('requesterId', 'text', userColumn)
    .addColumn('changes', 'text', required)
    .addColumn('before', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('reviewerId', 'text', (column) => column.references('users.id'))
    .addColumn('reviewNote', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('reviewedAt', 'bigint')
    .execute();
  await db.schema.createIndex('editRequestsByRequester').on('editRequests').columns(['requesterId', 'id']).execute();
  await db.schema.createIndex('editRequestsByStatus').on('editRequests').columns(['status', 'id']).execute();
}
