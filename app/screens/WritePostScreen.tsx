import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostForm } from '@/components/board/PostForm';
import { Loaded } from '@/components/ui/Loaded';
import { usePost } from '@/hooks/board/useBoard';
import type { ScreenProps } from '@/constants/routes';

function EditForm({ postId, onLeave }: { postId: string; onLeave: () => void }): ReactElement {
  return <Loaded read={usePost(postId)}>{(post) => <PostForm post={post} onLeave={onLeave} />}</Loaded>;
}

export function WritePostScreen({ route, navigation }: ScreenProps<'WritePost'>): ReactElement {
  const { t } = useTranslation('board');
  const { postId, spotId } = route.params ?? {};

  useLayoutEffect(() => {
    if (postId) navigation.setOptions({ title: t('composer.editTitle') });
  }, [navigation, postId, t]);

  return postId ? (
    <EditForm key={postId} postId={postId} onLeave={navigation.goBack} />
  ) : (
    <PostForm key={spotId} spotId={spotId} onLeave={(id) => navigation.replace('Post', { id })} />
  );
}
