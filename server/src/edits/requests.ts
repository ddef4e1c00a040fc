import { differingNames, namesIn, pickFacts, type FactChanges } from '@waterspot/core/edits/changes';
import type { EditDecision, EditRequest } from '@waterspot/core/edits/schemas';
import { isInKorea, type Position } from '@waterspot/core/geo/position';
import { OUTSIDE_KOREA } from '@waterspot/core/spots/inKorea';
import { spendAllowance } from '../accounts/allowances';
import { holdAuthor } from '../accounts/holdMember';
import type { Viewer } from '../accounts/sessions';
import { writeOnce, type WriteKey } from '../content/receipts';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { alreadyDecided, Refusal } from '../errors';
import { orderedId } from '../ids';
import { requireVisibleSpot } from '../spots/lookup';
import { writeSpots } from '../spots/writeSpots';
import { correctedWith } from './corrected';
import { readEdit } from './queries';

interface NewEdit {
  spotId: string;
  changes: FactChanges;
  reason: string;
}

/** A request may hold half a position. A spot that already lies abroad can still have its other facts changed. */
function refuseMoveAbroad(spot: Position, { lat = spot.lat, lng = spot.lng }: FactChanges): void {
  const moves = lat !== spot.lat || lng !== spot.lng;
  if (moves && !isInKorea({ lat, lng })) throw new Refusal(400, 'outside_korea', OUTSIDE_KOREA);
}

export async function requestEdit(
  context: Context,
  requester: Viewer,
  { spotId, changes, reason }: NewEdit,
  key: WriteKey,
): Promise<EditRequest> {
  const spot = await requireVisibleSpot(context, requester, spotId);
  refuseMoveAbroad(spot, changes);
  const createdAt = context.now();
  const { id } = await context.db.transaction().execute((trx) =>
    writeOnce(trx, key, createdAt, async () => {
      const names = differingNames(spot, changes);
      if (names.length === 0) throw new Refusal(400, 'nothing_changed', 'The spot already has these details');
      await holdAuthor(trx, requester.id);
      await spendAllowance(trx, requester.id, 'edit', createdAt);
      const row = {
        id: orderedId(),
        spotId,
        requesterId: requester.id,
        changes: JSON.stringify(pickFacts(changes, names)),
        before: JSON.stringify(pickFacts(spot, names)),
        reason,
        createdAt,
      };
      await trx
        .insertInto('editRequests')
        .values({ ...row, status: 'pending' })
        .execute();
      return row.id;
    }),
  );
  return readEdit(context.db, id);
}

/** Of simultaneous decisions, only the first finds the request pending. */
export async function decideEdit(
  context: Context,
  reviewerId: string,
  id: string,
  { status, note }: EditDecision,
): Promise<EditRequest> {
  const decided = await writeSpots(context, async (writer) => {
    const { trx } = writer;
    const request = await readEdit(trx, id);
    if (request.status !== 'pending') throw alreadyDecided();
    const reviewedAt = context.now();
    await trx
      .updateTable('editRequests')
      .set({ status, reviewNote: note, reviewerId, reviewedAt })
      .where('id', '=', id)
      .execute();
    if (status === 'approved') {
      const { spotId, changes } = request;
      const spot = trx.selectFrom('spots').select(['lat', 'lng']).where('id', '=', spotId);
      refuseMoveAbroad(await spot.executeTakeFirstOrThrow(), changes);
      const corrected = await correctedWith(trx, spotId, namesIn(changes));
      await writer.update(spotId, { ...changes, corrected, updatedAt: reviewedAt });
      if (changes.type) await context.events.require('spotRetyped', { writer, spotId, type: changes.type });
    }
    return readEdit(trx, id);
  });
  await context.events.tell('editDecided', { editRequestId: id });
  return decided;
}

/** Nothing can be applied to a removed spot, so its requests do not wait for an operator. */
export async function rejectPending(trx: Db, spotId: string, reviewedAt: number): Promise<void> {
  await trx
    .updateTable('editRequests')
    .set({ status: 'rejected', reviewedAt })
    .where((eb) => eb.and({ spotId, status: 'pending' }))
    .execute();
}

export async function handOverRequests(trx: Db, spotId: string, twinId: string): Promise<void> {
  await trx
    .updateTable('editRequests')
    .set({ spotId: twinId })
    .where((eb) => eb.and({ spotId, status: 'pending' }))
    .execute();
}
