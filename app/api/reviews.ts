import type { Paged } from '@waterspot/core/paging';
import type { OwnReview, Review, ReviewInput } from '@waterspot/core/reviews/review';
import { http } from './http';

export async function fetchReviews(spotId: string, cursor: string | undefined): Promise<Paged<Review>> {
  return (await http.get<Paged<Review>>(`/spots/${spotId}/reviews`, { params: { cursor } })).data;
}

export async function fetchOwnReview(spotId: string): Promise<Review | null> {
  return (await http.get<OwnReview>(`/spots/${spotId}/reviews/mine`)).data.review;
}

export async function saveReview(spotId: string, review: ReviewInput): Promise<Review> {
  return (await http.put<Review>(`/spots/${spotId}/reviews/mine`, review)).data;
}

export async function deleteReview(id: string): Promise<void> {
  await http.delete(`/reviews/${id}`);
}
