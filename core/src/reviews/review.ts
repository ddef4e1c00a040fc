import { z } from 'zod';
import { authoredSchema } from '../content/authored';
import { MEDIA_RULES, mediaIdsSchema } from '../media/rules';
import { pageOf } from '../paging';
import { text } from '../text';

export const REVIEW_LIMITS = { stars: 5, text: 1000 } as const;

/** What the member types. The files are chosen beside it, and have ids only once they are uploaded. */
export const reviewWordsSchema = z.object({
  stars: z.number().int().min(1).max(REVIEW_LIMITS.stars),
  text: text(0, REVIEW_LIMITS.text).default(''),
});

export const reviewInputSchema = reviewWordsSchema.extend({ mediaIds: mediaIdsSchema(MEDIA_RULES.review) });

export const reviewSchema = authoredSchema.extend({
  spotId: z.string(),
  stars: z.number(),
  text: z.string(),
  mediaIds: z.array(z.string()),
});

export const reviewPageSchema = pageOf(reviewSchema);
export const ownReviewSchema = z.object({ review: reviewSchema.nullable() });

export type ReviewInput = z.output<typeof reviewInputSchema>;
export type Review = z.infer<typeof reviewSchema>;
export type OwnReview = z.infer<typeof ownReviewSchema>;
