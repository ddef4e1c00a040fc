import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { PostList } from './PostList';

export function TaggedPosts({ spot }: { spot: Spot }): ReactElement {
  return <PostList filter={{ spotId: spot.id }} inline />;
}
