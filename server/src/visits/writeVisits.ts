import type { Context } from '../context';
import type { Db } from '../db/tables';
import { crowdMirrorOf } from './crowdMirror';

/**
 * Tells every server that a spot's crowd may change. It locks the revision's row until the commit, so writers take
 * turns from here on, and revisions commit in order.
 */
export async function markVisitsChanged(trx: Db, spotId: string): Promise<void> {
  const { revision } = await trx
    .updateTable('visitsHead')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .returning('revision')
    .executeTakeFirstOrThrow();
  await trx
    .insertInto('visitChanges')
    .values({ spotId, revision })
    .onConflict((conflict) => conflict.column('spotId').doUpdateSet({ revision }))
    .execute();
}

/** One change to a spot's reports or reservations. No other runs beside it, on any server. */
export async function writeVisits<T>(context: Context, spotId: string, work: (trx: Db) => Promise<T>): Promise<T> {
  const result = await context.db.transaction().execute(async (trx) => {
    await markVisitsChanged(trx, spotId);
    return work(trx);
  });
  crowdMirrorOf(context).invalidate();
  return result;
}
