import type { Paged, PageQuery } from '@waterspot/core/paging';
import type { Review } from '@waterspot/core/reviews/review';
import type { InferResult } from 'kysely';
import type { Viewer } from '../accounts/sessions';
import { authored, visibleTo } from '../content/visibility';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';

const visibleReviews = (db: Db, viewer: Viewer | null, spotId: string) =>
  db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .selectAll('reviews')
    .select('users.nickname')
    .where('spotId', '=', spotId)
    .where(visibleTo(viewer, 'reviews'));

function present(row: InferResult<ReturnType<typeof visibleReviews>>[number]): Review {
  const { spotId, stars, text } = row;
  return { ...authored(row), spotId, stars, text, mediaIds: JSON.parse(row.mediaIds) as string[] };
}

export function reviewsOf(db: Db, viewer: Viewer | null, spotId: string, page: PageQuery): Promise<Paged<Review>> {
  return readPage(visibleReviews(db, viewer, spotId), 'reviews.id', page, present);
}

export async function ownReview(db: Db, author: Viewer, spotId: string): Promise<Review | null> {
  const row = await visibleReviews(db, author, spotId)
    .where('authorId', '=', author.id)
    .orderBy('spare')
    .executeTakeFirst();
  return row ? present(row) : null;
}
