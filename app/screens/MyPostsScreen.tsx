import type { ReactElement } from 'react';

export function MyPostsScreen(): ReactElement | null {
  return null;
}
