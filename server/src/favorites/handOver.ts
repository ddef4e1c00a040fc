import type { Db } from '../db/tables';

export async function handOverFavorites(trx: Db, spotId: string, twinId: string): Promise<void> {
  const twinFans = trx.selectFrom('favorites').select('userId').where('spotId', '=', twinId);
  await trx.deleteFrom('favorites').where('spotId', '=', spotId).where('userId', 'in', twinFans).execute();
  await trx.updateTable('favorites').set({ spotId: twinId }).where('spotId', '=', spotId).execute();
}
