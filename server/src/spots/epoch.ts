import type { Db } from '../db/tables';
import { randomId } from '../ids';

/** A backup's epoch. Each restore of it starts a history of its own, which phones must not take for the old one. */
export const AWAITING_EPOCH = '';

export async function beginEpochIfRestored(db: Db): Promise<void> {
  await db
    .updateTable('catalogueHead')
    .set({ epoch: randomId(10) })
    .where('epoch', '=', AWAITING_EPOCH)
    .execute();
}
