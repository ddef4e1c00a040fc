import { writingSchema, type Writing, type WritingType } from '@waterspot/core/content/writings';
import { pageOf, pageQuerySchema, type Paged, type PageQuery } from '@waterspot/core/paging';
import { memberOf, MEMBERS } from '../accounts/access';
import type { Viewer } from '../accounts/sessions';
import type { Context } from '../context';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';
import type { Api } from '../http/api';
import { authored, spotVisibleTo, visibleTo } from './visibility';

type Lister = (db: Db, author: Viewer, page: PageQuery) => Promise<Paged<Writing>>;

const reviewsBy: Lister = (db, author, page) =>
  readPage(
    db
      .selectFrom('reviews')
      .innerJoin('users', 'users.id', 'reviews.authorId')
      .innerJoin('spots', 'spots.id', 'reviews.spotId')
      .selectAll('reviews')
      .select(['nickname', 'name', 'createdBy', 'spots.hidden as spotHidden', 'spots.removed as spotRemoved'])
      .where('reviews.authorId', '=', author.id)
      .where('reviews.removed', '=', 0),
    'reviews.id',
    page,
    ({ text, stars, spotId, name, createdBy, spotHidden, spotRemoved, ...row }) => {
      const seen = spotVisibleTo(author, { createdBy, hidden: spotHidden, removed: spotRemoved });
      const mediaIds = JSON.parse(row.mediaIds) as string[];
      return { ...authored(row), text, stars, mediaIds, place: seen ? { id: spotId, name } : null };
    },
  );

const commentsBy: Lister = (db, author, page) =>
  readPage(
    db
      .selectFrom('comments')
      .innerJoin('users', 'users.id', 'comments.authorId')
      .leftJoin('posts', (join) => join.onRef('posts.id', '=', 'comments.postId').on(visibleTo(author, 'posts')))
      .selectAll('comments')
      .select(['nickname', 'title'])
      .where('comments.authorId', '=', author.id)
      .where('comments.removed', '=', 0),
    'comments.id',
    page,
    ({ body, postId, title, ...row }) => {
      const place = title === null ? null : { id: postId, name: title };
      return { ...authored(row), text: body, stars: null, mediaIds: [], place };
    },
  );

const LISTERS: Record<WritingType, Lister> = { review: reviewsBy, comment: commentsBy };

/** `GET /me/reviews` and `GET /me/comments`. */
export function writingRoutes(api: Api, { db }: Context): void {
  for (const [type, list] of Object.entries(LISTERS)) {
    api.get(
      `/me/${type}s`,
      {
        config: MEMBERS,
        schema: {
          summary: `Your ${type}s, newest first, hidden ones included`,
          tags: ['accounts'],
          querystring: pageQuerySchema,
          response: { 200: pageOf(writingSchema) },
        },
      },
      (request) => list(db, memberOf(request), request.query),
    );
  }
}
