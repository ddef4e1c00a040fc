import { countsFor } from '../content/visibility';
import type { SpotWriter } from '../spots/writeSpots';

/** Call it after any change to a spot's reviews, in the same transaction. */
export async function refreshRating({ trx, update }: SpotWriter, spotId: string): Promise<void> {
  const spot = await trx
    .selectFrom('spots')
    .select('id')
    .where('id', '=', spotId)
    .where('removed', '=', 0)
    .executeTakeFirst();
  if (spot === undefined) return;
  // A member's spare review counts only once their other one has gone.
  const otherVoters = trx
    .selectFrom('reviews')
    .select('authorId')
    .where((eb) => eb.and({ spotId, spare: 0, removed: 0 }));
  const { count, sum } = await trx
    .selectFrom('reviews')
    .select((eb) => [eb.fn.countAll<number>().as('count'), eb.fn.sum<number | null>('stars').as('sum')])
    .where('spotId', '=', spotId)
    .where(countsFor(null, 'reviews'))
    .where((eb) => eb('spare', '=', 0).or('authorId', 'not in', otherVoters))
    .executeTakeFirstOrThrow();
  await update(spotId, { ratingCount: count, ratingAvg: sum ? Math.round((sum / count) * 100) / 100 : 0 });
}
