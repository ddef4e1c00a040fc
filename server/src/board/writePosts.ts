import type { NewPost, PostChanges } from '@waterspot/core/board/inputs';
import { holdAuthor } from '../accounts/holdMember';
import type { Viewer } from '../accounts/sessions';
import { eraseContent } from '../content/erase';
import { writeOnce, type WriteKey } from '../content/receipts';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../errors';
import { orderedId } from '../ids';
import { attachMedia } from '../media/attach';
import { findSpot } from '../spots/lookup';
import { isListed } from '../spots/storedSpot';
import { requireOwn } from './entries';

async function requireTaggable(context: Context, spotId: string | null | undefined): Promise<void> {
  if (!spotId) return;
  const spot = await findSpot(context, spotId);
  if (spot === undefined || !isListed(spot)) throw new Refusal(404, 'tagged_spot_gone', 'No such spot to tag');
}

/** Gives the post's id. */
export async function publishPost(context: Context, author: Viewer, post: NewPost, key: WriteKey): Promise<string> {
  const { mediaIds, ...fields } = post;
  await requireTaggable(context, fields.spotId);
  const createdAt = context.now();
  const written = await context.db.transaction().execute((trx) =>
    writeOnce(trx, key, createdAt, async () => {
      await holdAuthor(trx, author.id);
      const id = orderedId();
      await trx
        .insertInto('posts')
        .values({ ...fields, id, authorId: author.id, mediaIds: JSON.stringify(mediaIds), createdAt })
        .execute();
      await attachMedia(trx, { ownerId: author.id, item: { type: 'post', id }, ids: mediaIds });
      return id;
    }),
  );
  return written.id;
}

export async function revisePost(context: Context, author: Viewer, id: string, changes: PostChanges): Promise<void> {
  const { mediaIds, ...fields } = changes;
  await requireOwn(context.db, author, 'post', id);
  await requireTaggable(context, fields.spotId);
  await context.db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('posts')
      .set({ ...fields, mediaIds: mediaIds && JSON.stringify(mediaIds), editedAt: context.now() })
      .where('id', '=', id)
      // A post that was removed a moment ago must not gain files that nothing would release.
      .where('removed', '=', 0)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw notFound('post');
    if (mediaIds) await attachMedia(trx, { ownerId: author.id, item: { type: 'post', id }, ids: mediaIds });
  });
}

export async function removePost({ db }: Context, author: Viewer, id: string): Promise<void> {
  await requireOwn(db, author, 'post', id);
  await db.transaction().execute((trx) => eraseContent(trx, { type: 'post', id }));
}

export async function retagPosts(trx: Db, spotId: string, twinId: string): Promise<void> {
  await trx.updateTable('posts').set({ spotId: twinId }).where('spotId', '=', spotId).execute();
}
