import type { Post } from '@waterspot/core/board/replies';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostForm } from '@/components/board/PostForm';
import { Loaded } from '@/components/ui/Loaded';
import { usePost } from '@/hooks/board/useBoard';
import type { ScreenProps } from '@/constants/routes';

function EditForm({ postId, onSaved }: { postId: string; onSaved: (post: Post) => void }): ReactElement {
  return <Loaded read={usePost(postId)}>{(post) => <PostForm post={post} onSaved={onSaved} />}</Loaded>;
}

export function WritePostScreen({ route, navigation }: ScreenProps<'WritePost'>): ReactElement {
  const { t } = useTranslation('board');
  const { postId, spotId } = route.params ?? {};

  useLayoutEffect(() => {
    if (postId) navigation.setOptions({ title: t('composer.editTitle') });
  }, [navigation, postId, t]);

  const leave = ({ id }: Post): void => {
    // A long upload can end after the member has gone elsewhere.
    if (!navigation.isFocused()) return;
    if (postId) navigation.goBack();
    else navigation.replace('Post', { id });
  };
  return postId ? (
    <EditForm key={postId} postId={postId} onSaved={leave} />
  ) : (
    <PostForm key={spotId} spotId={spotId} onSaved={leave} />
  );
}
