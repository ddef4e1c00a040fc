import type { ReactElement } from 'react';
import { PostList } from '@/components/board/PostList';
import { Page } from '@/components/ui/Page';

export function MyPostsScreen(): ReactElement {
  return (
    <Page scroll={false}>
      <PostList filter={{ mine: true }} />
    </Page>
  );
}
