import type { Post } from '@waterspot/core/board/replies';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { useAsMember } from '@/hooks/accounts/useAsMember';
import { refreshPost, useComments } from '@/hooks/board/useBoard';
import { useMember } from '@/stores/session';
import { CommentBox } from './CommentBox';
import { CommentRow } from './CommentRow';
import { PostBody } from './PostBody';

/** A post with its comments, and the comment box, which the page keeps above the keyboard. */
export function PostThread({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation('board');
  const member = useMember();
  const asMember = useAsMember();
  const comments = useComments(post.id);
  const [editingId, setEditingId] = useState<string>();
  const editing = comments.items?.find(({ id }) => id === editingId);
  const writeAnew = (): void => setEditingId(undefined);

  const footer = member ? (
    <CommentBox key={`${member.id}/${editing?.id}`} postId={post.id} editing={editing} onEditEnd={writeAnew} />
  ) : (
    <Button kind="secondary" label={t('comments.signIn')} onPress={() => asMember(writeAnew)} />
  );
  return (
    <Page scroll={false} footer={footer}>
      <PagedList
        read={{ ...comments, refetch: () => refreshPost(post.id) }}
        header={<PostBody post={post} />}
        row={(comment) => <CommentRow comment={comment} onEdit={() => setEditingId(comment.id)} />}
        empty={<Blank icon="chatbubble-outline" title={t('comments.empty')} hint={t('comments.emptyHint')} />}
      />
    </Page>
  );
}
