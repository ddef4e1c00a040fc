import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { withdrawPost } from '@/api/board';
import { ApiFailure } from '@/api/http';
import { PostThread } from '@/components/board/PostThread';
import { ItemMenu } from '@/components/moderation/ItemMenu';
import { Blank } from '@/components/ui/Blank';
import { Loaded } from '@/components/ui/Loaded';
import { Page } from '@/components/ui/Page';
import { usePost } from '@/hooks/board/useBoard';
import type { ScreenProps } from '@/constants/routes';
import { dropFormDraft } from '@/stores/formDrafts';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>): ReactElement {
  const { t } = useTranslation('board');
  const read = usePost(route.params.id);
  // A link whose id is not an id gets a 400.
  const gone = read.error instanceof ApiFailure && ['not_found', 'invalid'].includes(read.error.code);
  const post = gone ? undefined : read.data;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        post && (
          <ItemMenu
            target={{ type: 'post', id: post.id }}
            authorId={post.authorId}
            nickname={post.nickname}
            onEdit={() => navigation.navigate('WritePost', { postId: post.id })}
            onDelete={async () => {
              await withdrawPost(post.id);
              dropFormDraft(`post/edit/${post.id}`);
              if (navigation.isFocused()) navigation.goBack();
            }}
          />
        ),
    });
  }, [navigation, post]);

  if (post) return <PostThread post={post} />;
  const toBoard = { label: t('toBoard'), onPress: () => navigation.popTo('Tabs', { screen: 'Board' }) };
  return (
    <Page>
      {gone ? (
        <Blank icon="reader-outline" title={t('gone')} hint={t('goneHint')} action={toBoard} />
      ) : (
        <Loaded read={read}>{() => null}</Loaded>
      )}
    </Page>
  );
}
