import type { Target } from '@waterspot/core/content/authored';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';
import type { MediaHolder } from './tables';

async function dropUses(trx: Db, item: MediaHolder, kept: readonly string[]): Promise<void> {
  const dropped = await trx
    .deleteFrom('mediaUses')
    .where('itemType', '=', item.type)
    .where('itemId', '=', item.id)
    .$if(kept.length > 0, (query) => query.where('mediaId', 'not in', kept))
    .returning('mediaId')
    .execute();
  if (dropped.length === 0) return;
  const ids = dropped.map(({ mediaId }) => mediaId);
  const files = trx.updateTable('media').where('id', 'in', ids);
  // The first update waits for the rows' locks, so the second sees any use that was being added meanwhile.
  await files.set({ status: 'released' }).execute();
  await files
    .set({ status: 'attached' })
    .where('id', 'in', trx.selectFrom('mediaUses').select('mediaId').where('mediaId', 'in', ids))
    .execute();
}

/** Makes exactly these uploads the item's files. Call it in the item's transaction. */
export async function attachMedia(
  trx: Db,
  { ownerId, item, ids }: { ownerId: string; item: Target; ids: readonly string[] },
): Promise<void> {
  if (ids.length > 0) {
    const { numUpdatedRows } = await trx
      .updateTable('media')
      .set({ status: 'attached' })
      .where('id', 'in', ids)
      .where('ownerId', '=', ownerId)
      .where('status', '!=', 'released')
      .executeTakeFirstOrThrow();
    if (Number(numUpdatedRows) !== ids.length) {
      throw new Refusal(400, 'media_unavailable', 'A file is not your upload, or has expired. Upload it again.');
    }
    await trx
      .insertInto('mediaUses')
      .values(ids.map((mediaId) => ({ itemType: item.type, itemId: item.id, mediaId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await dropUses(trx, item, ids);
}

/** For an item that is deleted or removed: its files' addresses stop working. */
export function releaseMedia(trx: Db, item: MediaHolder): Promise<void> {
  return dropUses(trx, item, []);
}
