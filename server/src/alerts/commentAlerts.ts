import { excerptOf } from '@waterspot/core/alerts/alert';
import { countsFor, visibleTo } from '../content/visibility';
import type { Db } from '../db/tables';
import type { PushGateway } from './gateway';

/** Alerts the post's author. */
export async function alertOfComment(db: Db, gateway: PushGateway, postId: string, commentId: string): Promise<void> {
  const reader = await db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .select(['users.id', 'users.role'])
    .where('posts.id', '=', postId)
    .where('users.notifyComments', '=', 1)
    .where('users.deleted', '=', 0)
    .executeTakeFirst();
  if (!reader) return;

  const comment = await db
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select(['comments.body', 'users.nickname'])
    .where('comments.id', '=', commentId)
    .where('comments.authorId', '!=', reader.id)
    .where(countsFor(reader, 'comments'))
    .where(visibleTo(reader, 'posts'))
    .executeTakeFirst();
  if (!comment?.nickname) return;
  const { nickname, body } = comment;
  await gateway.deliver(reader.id, { kind: 'comment', postId, nickname, excerpt: excerptOf(body) });
}
