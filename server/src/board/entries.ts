import type { LikeTarget } from '@waterspot/core/board/inputs';
import type { Viewer } from '../accounts/sessions';
import { visibleTo } from '../content/visibility';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../errors';

/** An entry is a post or a comment. */
export type EntryType = LikeTarget['targetType'];

export const ENTRY_TABLES = { post: 'posts', comment: 'comments' } as const;

/** Refuses with 404 unless the viewer can see the entry and, for a comment, its post. */
export async function requireVisible(
  db: Db,
  viewer: Viewer | null,
  type: EntryType,
  id: string,
): Promise<{ authorId: string; likeCount: number }> {
  const posts = db.selectFrom('posts').where(visibleTo(viewer, 'posts'));
  const entry = await (type === 'post'
    ? posts.select(['authorId', 'likeCount']).where('id', '=', id).executeTakeFirst()
    : posts
        .innerJoin('comments', 'comments.postId', 'posts.id')
        .select(['comments.authorId', 'comments.likeCount'])
        .where('comments.id', '=', id)
        .where(visibleTo(viewer, 'comments'))
        .executeTakeFirst());
  if (entry === undefined) throw notFound(type);
  return entry;
}

export async function requireOwn(db: Db, member: Viewer, type: EntryType, id: string): Promise<void> {
  const { authorId } = await requireVisible(db, member, type, id);
  if (authorId !== member.id) throw new Refusal(403, 'forbidden', `Only its author can change a ${type}`);
}
