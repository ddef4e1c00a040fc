import { POST_CATEGORIES, postFormSchema } from '@waterspot/core/board/inputs';
import type { Post } from '@waterspot/core/board/replies';
import { MEDIA_RULES } from '@waterspot/core/media/rules';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendPost, sendPostChanges } from '@/api/board';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Field } from '@/components/forms/Field';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { MediaField } from '@/components/media/MediaField';
import { Page } from '@/components/ui/Page';
import { useAttachments } from '@/hooks/forms/useAttachments';
import { keepPost } from '@/hooks/board/useBoard';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { SpotSlot } from './SpotSlot';

interface Props {
  /** The post to edit. */
  post?: Post;
  /** The tag that a new post starts with. */
  spotId?: string;
  onSaved: (post: Post) => void;
}

export function PostForm({ post, spotId, onSaved }: Props): ReactElement {
  const { t } = useTranslation('board');
  // Sharing a spot has a draft of its own, so it neither retags an unfinished post nor loses its tag to one.
  const name = post ? `post/edit/${post.id}` : `post/new/${spotId ?? 'untagged'}`;
  const attachments = useAttachments(name, MEDIA_RULES.post, post?.mediaIds);
  const draft = useDraftForm({
    name,
    schema: postFormSchema,
    defaults: {
      category: post?.category ?? 'free',
      title: post?.title ?? '',
      body: post?.body ?? '',
      // Undefined is not sent, so an edit keeps a tag whose spot is hidden for now.
      spotId: post?.spotId ?? spotId,
    },
    send: async (values, writeKey) => {
      const whole = { ...values, mediaIds: await attachments.upload() };
      return post ? sendPostChanges(post.id, whole) : sendPost(whole, writeKey);
    },
    onDone: (saved) => {
      attachments.clear();
      keepPost(saved);
      onSaved(saved);
    },
  });
  const { control } = draft.form;
  const { field: tag } = useController({ control, name: 'spotId' });

  return (
    <Page footer={<SubmitButton label={t(post ? 'composer.save' : 'composer.publish')} draft={draft} />}>
      <ChoiceField
        control={control}
        name="category"
        label={t('composer.category')}
        options={POST_CATEGORIES.map((value) => ({ value, text: t(`category.${value}`) }))}
      />
      <TextField control={control} name="title" label={t('composer.title')} />
      <TextField control={control} name="body" label={t('composer.body')} multiline />
      <Field label={t('composer.spot')}>
        <SpotSlot
          spotId={tag.value ?? null}
          onChange={tag.onChange}
          chooseLabel={t('composer.tagSpot')}
          clearLabel={t('composer.untag')}
        />
      </Field>
      <MediaField attachments={attachments} />
    </Page>
  );
}
