import type { Db } from '../db/tables';

/** The names of a spot's facts that approved edits have changed, with `names` among them. */
export async function correctedWith(trx: Db, spotId: string, names: readonly string[]): Promise<string[]> {
  const spot = await trx.selectFrom('spots').select('corrected').where('id', '=', spotId).executeTakeFirstOrThrow();
  return [...new Set([...(JSON.parse(spot.corrected) as string[]), ...names])];
}
