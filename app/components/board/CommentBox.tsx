import { commentFormSchema } from '@waterspot/core/board/inputs';
import type { PostComment } from '@waterspot/core/board/replies';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sendComment, sendCommentChange } from '@/api/board';
import { DraftNote } from '@/components/forms/DraftNotes';
import { FormNote } from '@/components/forms/FormNote';
import { Input } from '@/components/forms/Input';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { SIZE, SPACE } from '@/constants/tokens';
import { refreshPost } from '@/hooks/board/useBoard';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { notify } from '@/utils/notify';

interface Props {
  postId: string;
  /** The comment being edited. Give the box another `key` when it changes, since each has its own draft. */
  editing: PostComment | undefined;
  onEditEnd: () => void;
}

export function CommentBox({ postId, editing, onEditEnd }: Props): ReactElement {
  const { t } = useTranslation(['board', 'common', 'sending']);
  const draft = useDraftForm({
    name: editing ? `comment/edit/${editing.id}` : `comment/new/${postId}`,
    schema: commentFormSchema,
    defaults: { body: editing?.body ?? '' },
    replaces: editing !== undefined,
    send: ({ body }, { writeKey }) =>
      editing ? sendCommentChange(editing.id, body) : sendComment({ postId, body }, writeKey),
    onDone: () => {
      void refreshPost(postId);
      // A new comment goes to the end of the list, which may be far out of view.
      if (!editing) notify(t('comments.sent'));
    },
    onLeave: onEditEnd,
    amend: { label: t('comments.amend'), send: (id, { body }) => sendCommentChange(id, body) },
  });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: draft.form.control, name: 'body' });

  const busy = draft.running !== undefined;
  const label = t(editing ? 'comments.editing' : 'comments.field');
  const cancel = (): void => {
    draft.discard();
    onEditEnd();
  };
  const { arrived } = draft;
  const note = (): ReactElement => {
    if (error?.message !== undefined) return <FormNote tone="danger" text={error.message} />;
    if (!arrived || busy || draft.failure) return <DraftNote draft={draft} />;
    // The box may by now hold another comment altogether.
    const separate = { label: t('comments.separate'), onPress: arrived.separate };
    return <FormNote tone="ink" text={t('sending:changesWaiting')} action={separate} />;
  };
  const action = arrived?.amendLabel ?? t(editing ? 'composer.save' : 'comments.send');
  return (
    <>
      {editing && (
        <View style={styles.editing}>
          <Txt variant="label">{label}</Txt>
          <Button kind="plain" label={t('common:cancel')} disabled={busy} onPress={cancel} />
        </View>
      )}
      {note()}
      <View style={styles.box}>
        <Input
          label={label}
          placeholder={label}
          multiline
          autoFocus={editing !== undefined}
          readOnly={busy}
          value={value}
          onChangeText={onChange}
          invalid={error !== undefined}
          style={styles.input}
        />
        <Button label={action} busy={busy} onPress={draft.submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  editing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  box: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  input: { flex: 1, minHeight: SIZE.field, maxHeight: 2.5 * SIZE.field },
});
