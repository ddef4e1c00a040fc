import type { NewComment } from '@waterspot/core/board/inputs';
import type { Viewer } from '../accounts/sessions';
import { writeOnce, type WriteKey } from '../content/receipts';
import type { Context } from '../context';
import { orderedId } from '../ids';
import { requireOwn, requireVisible } from './entries';

/** Gives the comment's id. */
export async function publishComment(
  { db, now, events }: Context,
  author: Viewer,
  { postId, body }: NewComment,
  key: WriteKey,
): Promise<string> {
  await requireVisible(db, author, 'post', postId);
  const createdAt = now();
  const written = await db.transaction().execute((trx) =>
    writeOnce(trx, key, createdAt, async () => {
      const id = orderedId();
      await trx.insertInto('comments').values({ id, postId, body, authorId: author.id, createdAt }).execute();
      return id;
    }),
  );
  if (!written.repeated) await events.tell('commentAdded', { postId, commentId: written.id });
  return written.id;
}

export async function changeComment(
  { db }: Context,
  author: Viewer,
  id: string,
  change: { body: string } | { removed: 1 },
): Promise<void> {
  await requireOwn(db, author, 'comment', id);
  await db.updateTable('comments').set(change).where('id', '=', id).execute();
}
