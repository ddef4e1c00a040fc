import type { NewComment } from '@waterspot/core/board/inputs';
import { holdAuthor } from '../accounts/holdMember';
import type { Viewer } from '../accounts/sessions';
import { eraseContent } from '../content/erase';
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
      await holdAuthor(trx, author.id);
      const id = orderedId();
      await trx.insertInto('comments').values({ id, postId, body, authorId: author.id, createdAt }).execute();
      return id;
    }),
  );
  if (!written.repeated) await events.tell('commentAdded', { postId, commentId: written.id });
  return written.id;
}

export async function reviseComment({ db }: Context, author: Viewer, id: string, body: string): Promise<void> {
  await requireOwn(db, author, 'comment', id);
  // A comment that was removed a moment ago must not get words again.
  await db.updateTable('comments').set({ body }).where('id', '=', id).where('removed', '=', 0).execute();
}

export async function removeComment({ db }: Context, author: Viewer, id: string): Promise<void> {
  // One's own words can be taken back also from under a post that one can no longer see.
  const own = db.selectFrom('comments').where((eb) => eb.and({ id, authorId: author.id, removed: 0 }));
  if (!(await own.select('id').executeTakeFirst())) await requireOwn(db, author, 'comment', id);
  await db.transaction().execute((trx) => eraseContent(trx, { type: 'comment', id }));
}
