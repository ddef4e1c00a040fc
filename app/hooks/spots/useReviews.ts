import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Review } from '@waterspot/core/reviews/review';
import { queryClient } from '@/api/queryClient';
import { fetchOwnReview, fetchReviews } from '@/api/reviews';
import { syncCatalogue } from '@/catalogue/store';
import { useMember } from '@/stores/session';
import { usePaged, type PagedRead } from '@/hooks/ui/usePaged';

const listKey = (spotId: string) => ['me', 'reviews', spotId];
const ownKey = (spotId: string) => ['me', 'ownReview', spotId];

export function useReviews(spotId: string): PagedRead<Review> {
  return usePaged(listKey(spotId), (cursor) => fetchReviews(spotId, cursor));
}

/** Null when the member has not reviewed the spot. */
export function useOwnReview(spotId: string): UseQueryResult<Review | null> {
  const enabled = useMember() !== null;
  return useQuery({ queryKey: ownKey(spotId), queryFn: () => fetchOwnReview(spotId), enabled, staleTime: 0 });
}

/** After a save, or with null after a deletion: the list, and the rating on the spot's card and page. */
export function noteOwnReview(spotId: string, review: Review | null): void {
  queryClient.setQueryData(ownKey(spotId), review);
  void queryClient.invalidateQueries({ queryKey: listKey(spotId) });
  void syncCatalogue();
}
