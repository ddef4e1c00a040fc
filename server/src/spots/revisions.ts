import { randomInt } from 'node:crypto';
import type { Db } from '../db/tables';

/**
 * Revisions go up by random steps, and the recent ones are kept. So a database that was put back to an earlier state,
 * by whatever means, does not issue the same numbers again, and knows a revision of the lost history for a stranger.
 */
const MAX_STEP = 2 ** 24;
/** About 50,000 writes. A phone that is further behind downloads everything. */
const KEPT_SPAN = 25_000 * MAX_STEP;

/** Locks the head's row until the commit. */
export async function takeRevision(trx: Db): Promise<number> {
  const { revision } = await trx
    .updateTable('catalogueHead')
    .set((eb) => ({ revision: eb('revision', '+', randomInt(1, MAX_STEP)) }))
    .returning('revision')
    .executeTakeFirstOrThrow();
  await trx.insertInto('catalogueRevisions').values({ revision }).execute();
  await trx
    .deleteFrom('catalogueRevisions')
    .where('revision', '<', revision - KEPT_SPAN)
    .execute();
  return revision;
}

/** Whether the database's present state follows from this revision. */
export async function isInHistory(db: Db, revision: number): Promise<boolean> {
  const row = await db.selectFrom('catalogueRevisions').selectAll().where('revision', '=', revision).executeTakeFirst();
  return row !== undefined;
}
