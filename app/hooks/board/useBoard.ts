import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { PostFilter } from '@waterspot/core/board/inputs';
import type { Post, PostComment } from '@waterspot/core/board/replies';
import { useCallback } from 'react';
import { askForComments, askForPost, askForPosts } from '@/api/board';
import { queryClient } from '@/api/queryClient';
import { usePaged, type PagedRead } from '@/hooks/ui/usePaged';

const listKey = (filter: PostFilter): QueryKey => ['me', 'posts', filter];
const postKey = (id: string): QueryKey => ['me', 'post', id];

/** Read again whenever its screen comes back into view, which is how it learns of writes made on other screens. */
export function usePosts({ category, spotId, mine }: PostFilter): PagedRead<Post> {
  useFocusEffect(
    useCallback(() => {
      const queryKey = listKey({ category, spotId, mine });
      void queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false });
    }, [category, spotId, mine]),
  );
  const filter = { category, spotId, mine };
  return usePaged(listKey(filter), (cursor) => askForPosts(filter, cursor));
}

export function usePost(id: string): UseQueryResult<Post> {
  return useQuery({ queryKey: postKey(id), queryFn: () => askForPost(id), staleTime: 0 });
}

export function useComments(postId: string): PagedRead<PostComment> {
  return usePaged([...postKey(postId), 'comments'], (cursor) => askForComments(postId, cursor));
}

/** Lets the post's page paint at once, and without a signal, from a copy that is already here. */
export function keepPost(post: Post): void {
  queryClient.setQueryData(postKey(post.id), post);
}

/** A send can end while a list is on screen. */
export function notePostSaved(post: Post): void {
  keepPost(post);
  void queryClient.invalidateQueries({ queryKey: ['me', 'posts'] });
}

/** Reads the post and its comments again. Never rejects. */
export function refreshPost(id: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: postKey(id) });
}
