import { MEDIA_RULES } from '@waterspot/core/media/rules';
import { reviewWordsSchema, type Review, type ReviewInput } from '@waterspot/core/reviews/review';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ApiFailure } from '@/api/http';
import { fetchOwnReview, saveReview } from '@/api/reviews';
import { useAttachments, type Attachments } from '@/hooks/forms/useAttachments';
import { useDraftForm, type DraftForm } from '@/hooks/forms/useDraftForm';
import { notify } from '@/utils/notify';
import { noteOwnReview } from './useReviews';

interface ReviewDraft {
  draft: DraftForm<z.input<typeof reviewWordsSchema>, z.output<typeof reviewWordsSchema>>;
  attachments: Attachments;
}

const contentOf = (review: ReviewInput | null | undefined): string =>
  JSON.stringify([review?.stars, review?.text, review?.mediaIds]);

/** Saving replaces a review whole, so it never goes over one that the form has not shown. */
async function saveOver(shown: Review | null | undefined, spotId: string, review: ReviewInput): Promise<Review> {
  const stored = await fetchOwnReview(spotId);
  if (stored !== null && ![shown, review].map(contentOf).includes(contentOf(stored))) {
    noteOwnReview(spotId, stored);
    throw new ApiFailure('review_unseen');
  }
  return saveReview(spotId, review);
}

/** `earlier` is the member's review so far: null if there is none, and undefined if it could not be read. */
export function useReviewForm(spotId: string, earlier: Review | null | undefined, onLeave: () => void): ReviewDraft {
  const { t } = useTranslation('reviews');
  const name = `review/${spotId}` as const;
  const attachments = useAttachments(name, MEDIA_RULES.review, earlier?.mediaIds);
  const draft = useDraftForm({
    name,
    schema: reviewWordsSchema,
    defaults: { stars: earlier?.stars, text: earlier?.text ?? '' },
    attachments,
    replaces: true,
    send: (words, { mediaIds }) => saveOver(earlier, spotId, { ...words, mediaIds }),
    onDone: (review) => {
      noteOwnReview(spotId, review);
      notify(t('saved'));
    },
    onLeave,
  });
  return { draft, attachments };
}
