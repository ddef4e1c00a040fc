import type { Paged, PageQuery } from '@waterspot/core/paging';
import { seoulClock } from '@waterspot/core/seoulTime';
import type { DaySlots, NewReservation, Reservation } from '@waterspot/core/visits/reservation';
import { SLOT_HOURS, SLOT_LIMITS, slotFault } from '@waterspot/core/visits/slots';
import { spendAllowance } from '../accounts/allowances';
import { writeOnce, type WriteKey } from '../content/receipts';
import { unsuspended } from '../content/visibility';
import type { Context } from '../context';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../errors';
import { orderedId } from '../ids';
import { requireListedSpot } from '../spots/lookup';
import type { ReservationsTable } from './tables';
import { markVisitsChanged, writeVisits } from './writeVisits';

const SLOT_FAULTS = {
  slot_past: 'That hour has passed in Korea',
  slot_too_far: `A visit can be reserved up to ${SLOT_LIMITS.daysAhead} days ahead`,
};

function present({ userId: _userId, createdAt, ...reservation }: ReservationsTable): Reservation {
  return { ...reservation, createdAt: new Date(createdAt).toISOString() };
}

const heldBy = (db: Db, userId: string) => db.selectFrom('reservations').selectAll().where('userId', '=', userId);

function requireValley({ type }: { type: string }): void {
  if (type !== 'valley') throw new Refusal(400, 'not_a_valley', 'Only valleys take reservations');
}

async function addReservation(trx: Db, userId: string, wanted: NewReservation, time: number): Promise<string> {
  // Read under the lock, so that no reservation slips in behind a change of type.
  requireValley(await trx.selectFrom('spots').select('type').where('id', '=', wanted.spotId).executeTakeFirstOrThrow());
  const fault = slotFault(wanted, time);
  if (fault) throw new Refusal(400, fault, SLOT_FAULTS[fault]);
  const added = await trx
    .insertInto('reservations')
    .values({ ...wanted, id: orderedId(), userId, status: 'active', createdAt: time })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw new Refusal(409, 'already_reserved', 'You already have a reservation at this spot on that day');
  await spendAllowance(trx, userId, 'reservation', time);
  return added.id;
}

export async function reserve(
  context: Context,
  userId: string,
  wanted: NewReservation,
  key: WriteKey,
): Promise<Reservation> {
  await requireListedSpot(context, wanted.spotId);
  return writeVisits(context, wanted.spotId, async (trx) => {
    const time = context.now();
    const { id } = await writeOnce(trx, key, time, () => addReservation(trx, userId, wanted, time));
    return present(await heldBy(trx, userId).where('id', '=', id).executeTakeFirstOrThrow());
  });
}

/** Cancelling twice is no error, so that a retry succeeds. */
export async function cancelReservation(context: Context, userId: string, id: string): Promise<void> {
  const held = await heldBy(context.db, userId).where('id', '=', id).executeTakeFirst();
  if (held === undefined) throw notFound('reservation');
  await writeVisits(context, held.spotId, (trx) =>
    trx.updateTable('reservations').set({ status: 'cancelled' }).where('id', '=', id).execute(),
  );
}

/** From the current hour on. Visits that are over stay as they were. */
export async function cancelComingAt(trx: Db, spotId: string, time: number): Promise<{ id: string; userId: string }[]> {
  const { date, hour } = seoulClock(time);
  await markVisitsChanged(trx, spotId);
  return trx
    .updateTable('reservations')
    .set({ status: 'cancelled' })
    .where('spotId', '=', spotId)
    .where('status', '=', 'active')
    .where((eb) => eb('date', '>', date).or(eb('date', '=', date).and('hour', '>=', hour)))
    .returning(['id', 'userId'])
    .execute();
}

export function reservationsOf(db: Db, userId: string, page: PageQuery): Promise<Paged<Reservation>> {
  return readPage(heldBy(db, userId), 'id', page, present);
}

/** From today on, soonest first, and then the past ones, latest first. */
export async function reservationsByVisit(
  { db, now }: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Paged<Reservation>> {
  const today = seoulClock(now()).date;
  const last = cursor === undefined ? undefined : await heldBy(db, userId).where('id', '=', cursor).executeTakeFirst();
  const part = (past: boolean) => {
    const direction = past ? 'desc' : 'asc';
    return heldBy(db, userId)
      .where('date', past ? '<' : '>=', today)
      .$if(last !== undefined, (query) =>
        query.where(({ eb, refTuple, tuple }) =>
          eb(refTuple('date', 'hour', 'id'), past ? '<' : '>', tuple(last!.date, last!.hour, last!.id)),
        ),
      )
      .orderBy('date', direction)
      .orderBy('hour', direction)
      .orderBy('id', direction)
      .limit(limit + 1)
      .execute();
  };
  const rows = [...(last && last.date < today ? [] : await part(false)), ...(await part(true))];
  const items = rows.slice(0, limit).map(present);
  return { items, nextCursor: rows.length > limit ? items.at(-1)!.id : null };
}

export async function daySlots(context: Context, spotId: string, date: string, userId?: string): Promise<DaySlots> {
  requireValley(await requireListedSpot(context, spotId));
  const thatDay = context.db.selectFrom('reservations').where((eb) => eb.and({ spotId, date, status: 'active' }));
  const sums = await thatDay
    .select((eb) => ['hour', eb.fn.sum<number>('partySize').as('total')])
    .where(unsuspended('userId'))
    .groupBy('hour')
    .execute();
  const mine = userId && (await thatDay.selectAll().where('userId', '=', userId).executeTakeFirst());
  return {
    date,
    slots: SLOT_HOURS.map((hour) => sums.find((sum) => sum.hour === hour) ?? { hour, total: 0 }),
    mine: mine ? present(mine) : null,
  };
}

export async function eraseReservationsOf(trx: Db, userId: string): Promise<void> {
  const spots = await trx.selectFrom('reservations').select('spotId').distinct().where('userId', '=', userId).execute();
  for (const { spotId } of spots) await markVisitsChanged(trx, spotId);
  await trx.deleteFrom('reservations').where('userId', '=', userId).execute();
}
