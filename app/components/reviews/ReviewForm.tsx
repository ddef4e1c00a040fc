import { REVIEW_LIMITS, type Review } from '@waterspot/core/reviews/review';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { FormPage } from '@/components/forms/FormPage';
import { TextField } from '@/components/forms/TextField';
import { MediaField } from '@/components/media/MediaField';
import { Notice } from '@/components/ui/Notice';
import { SpotTitle } from '@/components/visits/SpotTitle';
import { useReviewForm } from '@/hooks/spots/useReviewForm';
import { StarPicker } from './Stars';

interface Props {
  spotId: string;
  /** The member's review so far: null if there is none, and undefined if it could not be read. */
  earlier: Review | null | undefined;
  onReload: () => void;
  onLeave: () => void;
}

export function ReviewForm({ spotId, earlier, onReload, onLeave }: Props): ReactElement {
  const { t } = useTranslation('reviews');
  const { draft, attachments } = useReviewForm(spotId, earlier, onLeave);
  const { control } = draft.form;
  const { field: stars, fieldState } = useController({ control, name: 'stars' });
  const text = useWatch({ control, name: 'text' });
  // Saved words that the field did not open with are shown over it, since saving would replace them unread.
  const [openedWith] = useState(text);
  const unread = earlier?.text && earlier.text !== openedWith && earlier.text !== text ? earlier.text : undefined;
  return (
    <FormPage draft={draft} label={t('save')}>
      <SpotTitle spotId={spotId} />
      {earlier === undefined && (
        <Notice icon="cloud-offline-outline" text={t('notLoaded')} action={{ label: t('reload'), onPress: onReload }} />
      )}
      {unread !== undefined && <Notice icon="chatbox-outline" title={t('savedText')} text={unread} />}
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
    </FormPage>
  );
}
