import { MEDIA_RULES } from '@waterspot/core/media/rules';
import { REVIEW_LIMITS, reviewWordsSchema, type Review } from '@waterspot/core/reviews/review';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveReview } from '@/api/reviews';
import { Field } from '@/components/forms/Field';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { MediaField } from '@/components/media/MediaField';
import { Page } from '@/components/ui/Page';
import { SpotTitle } from '@/components/visits/SpotTitle';
import { useAttachments } from '@/hooks/forms/useAttachments';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { noteOwnReview } from '@/hooks/spots/useReviews';
import { notify } from '@/utils/notify';
import { StarPicker } from './Stars';

interface Props {
  spotId: string;
  /** The member's review so far, which the form starts from. */
  earlier: Review | null;
  onSaved: () => void;
}

export function ReviewForm({ spotId, earlier, onSaved }: Props): ReactElement {
  const { t } = useTranslation('reviews');
  const name = `review/${spotId}`;
  const attachments = useAttachments(name, MEDIA_RULES.review, earlier?.mediaIds);
  const draft = useDraftForm({
    name,
    schema: reviewWordsSchema,
    defaults: { stars: earlier?.stars, text: earlier?.text ?? '' },
    send: async (words) => saveReview(spotId, { ...words, mediaIds: await attachments.upload() }),
    onDone: (review) => {
      attachments.clear();
      noteOwnReview(spotId, review);
      notify(t('saved'));
      onSaved();
    },
  });
  const { control } = draft.form;
  const { field: stars, fieldState } = useController({ control, name: 'stars' });
  return (
    <Page footer={<SubmitButton label={t('save')} draft={draft} />}>
      <SpotTitle spotId={spotId} />
      <Field label={t('rating')} error={fieldState.error && t('chooseStars')}>
        <StarPicker value={stars.value} onChange={stars.onChange} />
      </Field>
      <MediaField attachments={attachments} />
      <TextField
        control={control}
        name="text"
        label={t('text')}
        placeholder={t('textPrompt')}
        hint={t('textHint', { limit: REVIEW_LIMITS.text })}
        multiline
      />
    </Page>
  );
}
