import type { Review, ReviewInput } from '@waterspot/core/reviews/review';
import type { Viewer } from '../accounts/sessions';
import { eraseContent } from '../content/erase';
import type { Context } from '../context';
import { notFound } from '../errors';
import { orderedId } from '../ids';
import { attachMedia } from '../media/attach';
import { requireListedSpot } from '../spots/lookup';
import { writeSpots } from '../spots/writeSpots';
import { refreshRating } from './rating';
import { ownReview } from './readReviews';

/** Writes the member's one review of a spot, or replaces it. A retry therefore needs no receipt. */
export async function saveReview(
  context: Context,
  author: Viewer,
  spotId: string,
  { stars, text, mediaIds }: ReviewInput,
): Promise<{ review: Review; created: boolean }> {
  await requireListedSpot(context, spotId);
  return writeSpots(context, async (writer) => {
    const { trx } = writer;
    // A hidden review is taken up again even after its deletion, so that rewriting it escapes no operator.
    const earlier = await trx
      .selectFrom('reviews')
      .select(['id', 'removed'])
      .where((eb) => eb.and({ authorId: author.id, spotId }).and(eb.or({ removed: 0, hidden: 1 })))
      .orderBy('removed')
      .orderBy('spare')
      .executeTakeFirst();
    const id = earlier?.id ?? orderedId();
    const content = { stars, text, mediaIds: JSON.stringify(mediaIds), removed: 0 as const };
    await trx
      .insertInto('reviews')
      .values({ ...content, id, spotId, authorId: author.id, createdAt: context.now() })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(content))
      .execute();
    await attachMedia(trx, { ownerId: author.id, item: { type: 'review', id }, ids: mediaIds });
    await refreshRating(writer, spotId);
    return { review: (await ownReview(trx, author, spotId))!, created: earlier?.removed !== 0 };
  });
}

/** Deleting twice is no error, so that a retry succeeds. */
export function deleteReview(context: Context, authorId: string, id: string): Promise<void> {
  return writeSpots(context, async (writer) => {
    const review = await writer.trx
      .selectFrom('reviews')
      .select('spotId')
      .where((eb) => eb.and({ id, authorId }))
      .executeTakeFirst();
    if (review === undefined) throw notFound('review');
    await eraseContent(writer.trx, { type: 'review', id });
    await refreshRating(writer, review.spotId);
  });
}
