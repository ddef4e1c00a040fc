import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { Paged } from '@waterspot/core/paging';

export interface PagedRead<T> {
  /** Undefined until the first page is here. */
  items: T[] | undefined;
  failure: Error | null;
  hasMore: boolean;
  fetchingMore: boolean;
  more: () => void;
  refetch: () => Promise<unknown>;
}

/** A list that the server pages by cursor. Start the key with `'me'` when it depends on who is asking. */
export function usePaged<T>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Paged<T>>,
): PagedRead<T> {
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
  return {
    items: data?.pages.flatMap((page) => page.items),
    failure: error,
    hasMore: hasNextPage,
    fetchingMore: isFetchingNextPage,
    more: () => void (hasNextPage && !isFetching && fetchNextPage()),
    refetch,
  };
}
