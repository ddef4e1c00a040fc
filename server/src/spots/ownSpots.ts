import type { Withdrawal } from '@waterspot/core/spots/withdrawal';
import { spendAllowance } from '../accounts/allowances';
import { holdAuthor } from '../accounts/holdMember';
import type { Viewer } from '../accounts/sessions';
import { spotVisibleTo } from '../content/visibility';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../errors';
import { attachMedia, releaseMedia } from '../media/attach';
import { removeSpot } from './removeSpot';
import { writeSpots, type NewSpot, type SpotWriter } from './writeSpots';

/** Gives the spot's id. */
export async function addOwnSpot(
  { trx, add }: SpotWriter,
  ownerId: string,
  spot: NewSpot & { mediaIds: readonly string[] },
  now: number,
): Promise<string> {
  await holdAuthor(trx, ownerId);
  await spendAllowance(trx, ownerId, 'spot', now);
  const id = (await add([{ ...spot, createdBy: ownerId }]))[0]!;
  await attachMedia(trx, { ownerId, item: { type: 'spot', id }, ids: spot.mediaIds });
  const otherUse = await trx
    .selectFrom('mediaUses')
    .select('itemId')
    .where('mediaId', 'in', spot.mediaIds)
    .where('itemType', '=', 'spot')
    .where('itemId', '!=', id)
    .executeTakeFirst();
  if (otherUse) throw new Refusal(409, 'media_in_use', 'That upload already shows another spot');
  return id;
}

/** Whether anyone else has reviewed it, tagged it, asked to correct it or reserved a visit. */
async function othersContributed(trx: Db, spotId: string, authorId: string): Promise<boolean> {
  const writings = (['reviews', 'posts'] as const).map((table) =>
    trx.selectFrom(table).select('id').where('authorId', '!=', authorId).where('removed', '=', 0),
  );
  const contributions = [
    ...writings.map((query) => query.where('spotId', '=', spotId)),
    trx
      .selectFrom('editRequests')
      .select('id')
      .where((eb) => eb.and([eb('spotId', '=', spotId), eb('requesterId', '!=', authorId)]))
      .where('status', '!=', 'rejected'),
    trx
      .selectFrom('reservations')
      .select('id')
      .where((eb) => eb.and({ spotId, status: 'active' }))
      .where('userId', '!=', authorId),
  ];
  const { any } = await trx
    .selectNoFrom((eb) => eb.or(contributions.map((query) => eb.exists(query))).as('any'))
    .executeTakeFirstOrThrow();
  return Boolean(any);
}

/** Takes the spot off the map, or only its file once others have contributed. Twice is no error, so a retry succeeds. */
export function withdrawSpot(context: Context, author: Viewer, id: string): Promise<Withdrawal> {
  return writeSpots(context, async (writer) => {
    const { trx, update } = writer;
    const spot = await trx
      .selectFrom('spots')
      .select(['createdBy', 'hidden', 'removed'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (spot?.createdBy !== author.id) {
      if (spot === undefined || !spotVisibleTo(author, spot)) throw notFound('spot');
      throw new Refusal(403, 'forbidden', 'Only its author can withdraw a spot');
    }
    if (spot.removed) return { removed: true };
    if (await othersContributed(trx, id, author.id)) {
      await update(id, { mediaIds: [] });
      await releaseMedia(trx, { type: 'spot', id });
      return { removed: false };
    }
    await removeSpot(context.events, writer, id);
    return { removed: true };
  });
}
