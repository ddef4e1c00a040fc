import type { SpotWriter } from '../spots/writeSpots';
import { refreshRating } from './rating';

/** A member who reviewed both spots keeps both reviews, and still has one vote. */
export async function handOverReviews(writer: SpotWriter, spotId: string, twinId: string): Promise<void> {
  const { trx } = writer;
  const reviews = trx.updateTable('reviews').where('spotId', '=', spotId);
  const twinReviewers = trx
    .selectFrom('reviews')
    .select('authorId')
    .where((eb) => eb.and({ spotId: twinId, removed: 0 }));
  await reviews.set({ spare: 1 }).where('authorId', 'in', twinReviewers).execute();
  await reviews.set({ spotId: twinId }).execute();
  await refreshRating(writer, twinId);
}
