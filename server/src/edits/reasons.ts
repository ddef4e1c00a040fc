import type { Db } from '../db/tables';

/** A reason is the member's own words, so it goes with their account. What they asked for can still be decided. */
export async function eraseReasonsOf(trx: Db, requesterId: string): Promise<void> {
  await trx.updateTable('editRequests').set({ reason: '' }).where('requesterId', '=', requesterId).execute();
}

/** A migration, for accounts that were deleted under release 0.1.0. */
export async function eraseLeftReasons(db: Db): Promise<void> {
  const deleted = db.selectFrom('users').select('id').where('deleted', '=', 1);
  await db.updateTable('editRequests').set({ reason: '' }).where('requesterId', 'in', deleted).execute();
}
