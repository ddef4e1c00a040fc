import { differingNames, pickFacts, type FactChanges } from '@waterspot/core/edits/changes';
import type { EditRequest, MyEditsQuery, PendingEdit } from '@waterspot/core/edits/schemas';
import type { Paged, PageQuery } from '@waterspot/core/paging';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { unsuspended } from '../content/visibility';
import type { Context } from '../context';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';
import { notFound } from '../errors';
import type { EditRequestsTable } from './tables';

/** A condition on `editRequests`. */
export const awaitsOperator: RawBuilder<SqlBool> = sql`"status" = 'pending' and ${unsuspended('requesterId')}`;

const requests = (db: Db) =>
  db
    .selectFrom('editRequests')
    .innerJoin('spots', 'spots.id', 'editRequests.spotId')
    .selectAll('editRequests')
    .select('spots.name as spotName');

function present(row: EditRequestsTable & { spotName: string }): EditRequest {
  return {
    id: row.id,
    spotId: row.spotId,
    spotName: row.spotName,
    changes: JSON.parse(row.changes) as FactChanges,
    before: JSON.parse(row.before) as FactChanges,
    reason: row.reason,
    status: row.status,
    reviewNote: row.reviewNote,
    createdAt: new Date(row.createdAt).toISOString(),
    reviewedAt: row.reviewedAt === null ? null : new Date(row.reviewedAt).toISOString(),
  };
}

export async function readEdit(db: Db, id: string): Promise<EditRequest> {
  const row = await requests(db).where('editRequests.id', '=', id).executeTakeFirst();
  if (row === undefined) throw notFound('edit request');
  return present(row);
}

export function editsBy(db: Db, requesterId: string, { spotId, ...page }: MyEditsQuery): Promise<Paged<EditRequest>> {
  const own = requests(db).where('requesterId', '=', requesterId);
  return readPage(spotId === undefined ? own : own.where('spotId', '=', spotId), 'editRequests.id', page, present);
}

/** Oldest first. */
export async function pendingEdits({ db, catalogue }: Context, page: PageQuery): Promise<Paged<PendingEdit>> {
  const { byId } = await catalogue.read();
  const query = requests(db)
    .innerJoin('users', 'users.id', 'editRequests.requesterId')
    .select('users.nickname')
    .where(awaitsOperator);
  return readPage(
    query,
    'editRequests.id',
    page,
    (row) => {
      const request = present(row);
      const spot = byId.get(row.spotId);
      const changedSince = spot ? pickFacts(spot, differingNames(spot, request.before)) : {};
      return { ...request, nickname: row.nickname, changedSince };
    },
    'asc',
  );
}
