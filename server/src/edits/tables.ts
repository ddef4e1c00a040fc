import type { EditStatus } from '@waterspot/core/edits/schemas';
import { primaryKey, required, spotColumn, userColumn } from '../db/columns';
import type { Db } from '../db/tables';
import { takeRevision } from '../spots/revisions';
import { correctedWith } from './corrected';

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

/** Release 0.1.0 did not note on a spot which facts its approved edits had changed. */
export async function markEarlierCorrections(db: Db): Promise<void> {
  const edits = await db
    .selectFrom('editRequests')
    .innerJoin('spots', 'spots.id', 'editRequests.spotId')
    .select(['spotId', 'changes', 'source'])
    .where('status', '=', 'approved')
    .orderBy('editRequests.id')
    .execute();
  // Phones use the names only beside a source, so only such a spot is sent again.
  const revision = edits.some(({ source }) => source !== null) ? await takeRevision(db) : undefined;
  for (const { spotId, changes, source } of edits) {
    const corrected = JSON.stringify(await correctedWith(db, spotId, Object.keys(JSON.parse(changes) as object)));
    await db
      .updateTable('spots')
      .set({ corrected, revision: source === null ? undefined : revision })
      .where('id', '=', spotId)
      .execute();
  }
}
