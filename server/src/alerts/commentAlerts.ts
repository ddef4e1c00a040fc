import { excerptOf, type Alert } from '@waterspot/core/alerts/alert';
import { countsFor, visibleTo } from '../content/visibility';
import type { Db } from '../db/tables';
import type { PushGateway } from './gateway';

/** Undefined if the member is not to hear of the comment, or no longer. */
export async function commentAlert(db: Db, userId: string, commentId: string): Promise<Alert | undefined> {
  const reader = await db
    .selectFrom('users')
    .select(['id', 'role'])
    .where((eb) => eb.and({ id: userId, notifyComments: 1, deleted: 0 }))
    .executeTakeFirst();
  if (!reader) return undefined;

  const comment = await db
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select(['comments.postId', 'comments.body', 'users.nickname'])
    .where('comments.id', '=', commentId)
    .where('comments.authorId', '!=', reader.id)
    .where(countsFor(reader, 'comments'))
    .where(visibleTo(reader, 'posts'))
    .executeTakeFirst();
  if (!comment?.nickname) return undefined;
  return { kind: 'comment', postId: comment.postId, nickname: comment.nickname, excerpt: excerptOf(comment.body) };
}

/** Alerts the post's author. */
export async function alertOfComment(db: Db, gateway: PushGateway, postId: string, commentId: string): Promise<void> {
  const { authorId } = await db
    .selectFrom('posts')
    .select('authorId')
    .where('id', '=', postId)
    .executeTakeFirstOrThrow();
  const alert = await commentAlert(db, authorId, commentId);
  if (alert) await gateway.deliver(authorId, alert, commentId);
}
