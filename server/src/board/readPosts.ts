import type { PostQuery } from '@waterspot/core/board/inputs';
import type { Post } from '@waterspot/core/board/replies';
import type { Paged } from '@waterspot/core/paging';
import { sql, type InferResult } from 'kysely';
import type { Viewer } from '../accounts/sessions';
import { authored, countsFor, visibleTo } from '../content/visibility';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';
import { notFound } from '../errors';
import { likedBy } from './likes';

function postsFor(db: Db, viewer: Viewer | null) {
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .leftJoin('spots', (join) =>
      join.onRef('spots.id', '=', 'posts.spotId').on('spots.hidden', '=', 0).on('spots.removed', '=', 0),
    )
    .selectAll('posts')
    .select((eb) => [
      'users.nickname',
      'spots.name as spotName',
      likedBy(viewer, 'post', sql.ref('posts.id')).as('liked'),
      eb
        .selectFrom('comments')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('comments.postId', '=', 'posts.id')
        .where(countsFor(viewer, 'comments'))
        .as('commentCount'),
    ])
    .where(visibleTo(viewer, 'posts'));
}

function present(row: InferResult<ReturnType<typeof postsFor>>[number]): Post {
  return {
    ...authored(row),
    category: row.category,
    title: row.title,
    body: row.body,
    spotId: row.spotName === null ? null : row.spotId,
    spotName: row.spotName,
    mediaIds: JSON.parse(row.mediaIds) as string[],
    likeCount: row.likeCount,
    liked: Boolean(row.liked),
    commentCount: row.commentCount ?? 0,
    editedAt: row.editedAt === null ? null : new Date(row.editedAt).toISOString(),
  };
}

export async function readPost(db: Db, viewer: Viewer | null, id: string): Promise<Post> {
  const row = await postsFor(db, viewer).where('posts.id', '=', id).executeTakeFirst();
  if (row === undefined) throw notFound('post');
  return present(row);
}

export function listPosts(
  db: Db,
  viewer: Viewer | null,
  { category, spotId, authorId, ...page }: Omit<PostQuery, 'mine'> & { authorId?: string },
): Promise<Paged<Post>> {
  let posts = postsFor(db, viewer);
  if (category !== undefined) posts = posts.where('posts.category', '=', category);
  if (authorId !== undefined) posts = posts.where('posts.authorId', '=', authorId);
  if (spotId !== undefined) {
    posts = posts
      .where('posts.spotId', '=', spotId)
      .where('spots.id', 'is not', null)
      .where(countsFor(viewer, 'posts'));
  }
  return readPage(posts, 'posts.id', page, present);
}
