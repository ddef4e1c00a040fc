import type { Spot } from '@waterspot/core/spots/spot';
import { countsFor } from '../content/visibility';
import type { Db } from '../db/tables';
import type { SpotWriter } from '../spots/writeSpots';

export async function ratingOf(db: Db, spotId: string): Promise<Pick<Spot, 'ratingAvg' | 'ratingCount'>> {
  // A member's spare review counts only once their other one has gone.
  const otherVoters = db
    .selectFrom('reviews')
    .select('authorId')
    .where((eb) => eb.and({ spotId, spare: 0, removed: 0 }));
  const { count, sum } = await db
    .selectFrom('reviews')
    .select((eb) => [eb.fn.countAll<number>().as('count'), eb.fn.sum<number | null>('stars').as('sum')])
    .where((eb) => eb.and({ spotId, superseded: 0 }))
    .where(countsFor(null, 'reviews'))
    .where((eb) => eb('spare', '=', 0).or('authorId', 'not in', otherVoters))
    .executeTakeFirstOrThrow();
  return { ratingCount: count, ratingAvg: sum ? Math.round((sum / count) * 100) / 100 : 0 };
}

/** Call it after any change to a spot's reviews, in the same transaction. */
export async function refreshRating({ trx, update }: SpotWriter, spotId: string): Promise<void> {
  const spot = await trx
    .selectFrom('spots')
    .select('id')
    .where('id', '=', spotId)
    .where('removed', '=', 0)
    .executeTakeFirst();
  if (spot !== undefined) await update(spotId, await ratingOf(trx, spotId));
}
