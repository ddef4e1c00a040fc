import { POST_CATEGORIES, postFormSchema } from '@waterspot/core/board/inputs';
import type { Post } from '@waterspot/core/board/replies';
import { MEDIA_RULES } from '@waterspot/core/media/rules';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendPost, sendPostChanges } from '@/api/board';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Field } from '@/components/forms/Field';
import { FormPage } from '@/components/forms/FormPage';
import { TextField } from '@/components/forms/TextField';
import { MediaField } from '@/components/media/MediaField';
import { useAttachments } from '@/hooks/forms/useAttachments';
import { notePostSaved } from '@/hooks/board/useBoard';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import type { DraftName } from '@/stores/formDrafts';
import { notify } from '@/utils/notify';
import { SpotSlot } from './SpotSlot';

interface Props {
  /** The post to edit. */
  post?: Post;
  /** The tag that a new post starts with. */
  spotId?: string;
  onLeave: (postId: string) => void;
}

export function PostForm({ post, spotId, onLeave }: Props): ReactElement {
  const { t } = useTranslation('board');
  // Sharing a spot has a draft of its own, so it neither retags an unfinished post nor loses its tag to one.
  const name: DraftName = post ? `post/edit/${post.id}` : `post/new/${spotId ?? 'untagged'}`;
  const attachments = useAttachments(name, MEDIA_RULES.post, post?.mediaIds);
  const draft = useDraftForm({
    name,
    schema: postFormSchema,
    defaults: {
      category: post?.category ?? 'free',
      title: post?.title ?? '',
      body: post?.body ?? '',
      spotId: post?.spotId ?? spotId,
    },
    attachments,
    replaces: post !== undefined,
    // The post on show may be a saved copy, so an edit sends only what it changes.
    send: (values, { changes, mediaIds, writeKey }) =>
      post
        ? sendPostChanges(post.id, {
            ...changes,
            mediaIds: mediaIds.join() === post.mediaIds.join() ? undefined : mediaIds,
          })
        : sendPost({ ...values, mediaIds }, writeKey),
    onDone: (saved) => {
      notePostSaved(saved);
      notify(t('composer.saved'));
    },
    onLeave,
    amend: {
      label: t('composer.amend'),
      send: (id, values, { mediaIds }) => sendPostChanges(id, { ...values, mediaIds }),
    },
  });
  const { control } = draft.form;
  const { field: tag } = useController({ control, name: 'spotId' });

  return (
    <FormPage draft={draft} label={t(post ? 'composer.save' : 'composer.publish')}>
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
    </FormPage>
  );
}
