import type { CommentQuery } from '@waterspot/core/board/inputs';
import type { PostComment } from '@waterspot/core/board/replies';
import type { Paged } from '@waterspot/core/paging';
import { sql, type InferResult } from 'kysely';
import type { Viewer } from '../accounts/sessions';
import { authored, countsFor, visibleTo } from '../content/visibility';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';
import { notFound } from '../errors';
import { requireVisible } from './entries';
import { likedBy } from './likes';

function commentsFor(db: Db, viewer: Viewer | null) {
  return db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .selectAll('comments')
    .select(['users.nickname', likedBy(viewer, 'comment', sql.ref('comments.id')).as('liked')])
    .where(visibleTo(viewer, 'comments'));
}

type CommentRow = InferResult<ReturnType<typeof commentsFor>>[number];

function present(row: CommentRow, best: boolean): PostComment {
  const { postId, body, likeCount } = row;
  return { ...authored(row), postId, body, likeCount, liked: Boolean(row.liked), best };
}

/** The most liked, with at least one like. A tie goes to the earliest. */
function findBest(db: Db, viewer: Viewer | null, postId: string): Promise<CommentRow | undefined> {
  return commentsFor(db, viewer)
    .where('comments.postId', '=', postId)
    .where('comments.likeCount', '>=', 1)
    .where(countsFor(viewer, 'comments'))
    .orderBy('comments.likeCount', 'desc')
    .orderBy('comments.id')
    .limit(1)
    .executeTakeFirst();
}

export async function readComment(db: Db, viewer: Viewer, id: string): Promise<PostComment> {
  const row = await commentsFor(db, viewer).where('comments.id', '=', id).executeTakeFirst();
  if (row === undefined) throw notFound('comment');
  return present(row, (await findBest(db, viewer, row.postId))?.id === id);
}

/**
 * Oldest first, with BEST ahead of the first page. The cursor remembers which comment that was, so a like that comes
 * between two pages neither repeats a comment nor drops one.
 */
export async function listComments(
  db: Db,
  viewer: Viewer | null,
  { postId, cursor, limit }: CommentQuery,
): Promise<Paged<PostComment>> {
  await requireVisible(db, viewer, 'post', postId);
  const best = cursor === undefined ? await findBest(db, viewer, postId) : undefined;
  const [lastId, pinnedId = best?.id] = cursor?.split('-') ?? [];

  let rest = commentsFor(db, viewer).where('comments.postId', '=', postId);
  if (pinnedId !== undefined) rest = rest.where('comments.id', '!=', pinnedId);
  const page = await readPage(rest, 'comments.id', { cursor: lastId, limit }, (row) => present(row, false), 'asc');
  return {
    items: best ? [present(best, true), ...page.items] : page.items,
    nextCursor: page.nextCursor && pinnedId ? `${page.nextCursor}-${pinnedId}` : page.nextCursor,
  };
}
