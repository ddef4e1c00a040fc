import type { Review, ReviewInput } from '@waterspot/core/reviews/review';
import { holdAuthor } from '../accounts/holdMember';
import { accountsOf } from '../accounts/returning';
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

/** Writes the person's one review of a spot, or replaces it, also one left by a deleted account. A retry therefore needs no receipt. */
export async function saveReview(
  context: Context,
  author: Viewer,
  spotId: string,
  { stars, text, mediaIds }: ReviewInput,
): Promise<{ review: Review; created: boolean }> {
  await requireListedSpot(context, spotId);
  return writeSpots(context, async (writer) => {
    const { trx } = writer;
    await holdAuthor(trx, author.id);
    // Read under the lock, so that no review lands on a spot that has just been withdrawn.
    const spot = await trx.selectFrom('spots').select('removed').where('id', '=', spotId).executeTakeFirstOrThrow();
    if (spot.removed) throw notFound('spot');
    // A hidden review is taken up again even after its deletion, so that rewriting it escapes no operator.
    const earlier = await trx
      .selectFrom('reviews')
      .select(['id', 'authorId', 'removed'])
      .where('spotId', '=', spotId)
      .where('authorId', 'in', await accountsOf(trx, author.id))
      .where('superseded', '=', 0)
      .where((eb) => eb.or({ removed: 0, hidden: 1 }))
      .orderBy('removed')
      .orderBy((eb) => eb('authorId', '=', author.id), 'desc')
      .orderBy('spare')
      .executeTakeFirst();
    const id = earlier?.id ?? orderedId();
    const content = { authorId: author.id, stars, text, mediaIds: JSON.stringify(mediaIds), removed: 0 as const };
    await trx
      .insertInto('reviews')
      .values({ ...content, id, spotId, createdAt: context.now() })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(content))
      .execute();
    await attachMedia(trx, { ownerId: author.id, item: { type: 'review', id }, ids: mediaIds });
    await refreshRating(writer, spotId);
    const created = earlier?.removed !== 0 || earlier.authorId !== author.id;
    return { review: (await ownReview(trx, author, spotId))!, created };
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
