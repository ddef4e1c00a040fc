import type { Context } from '../context';
import type { Db } from '../db/tables';
import { cancelComingAt } from './reservations';
import { markVisitsChanged } from './writeVisits';

/** A member has one reservation a day at a spot. Of two, the twin's stands, and the other is listed as cancelled. */
async function handOverVisits(trx: Db, spotId: string, twinId: string): Promise<void> {
  await markVisitsChanged(trx, spotId);
  await markVisitsChanged(trx, twinId);
  const reservations = trx.updateTable('reservations').where('spotId', '=', spotId);
  await reservations
    .set({ status: 'cancelled' })
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('reservations as held')
          .select('held.id')
          .where('held.spotId', '=', twinId)
          .where('held.status', '=', 'active')
          .whereRef('held.userId', '=', 'reservations.userId')
          .whereRef('held.date', '=', 'reservations.date'),
      ),
    )
    .execute();
  await reservations.set({ spotId: twinId }).execute();
  await trx.updateTable('headcountReports').set({ spotId: twinId }).where('spotId', '=', spotId).execute();
}

/** Only a valley on the map takes reservations, and a retired spot's visits go to its twin. */
export function followSpotChanges({ events, now }: Pick<Context, 'events' | 'now'>): void {
  const cancelAt = async (trx: Db, spotId: string): Promise<void> =>
    events.require('reservationsCancelled', { trx, reservations: await cancelComingAt(trx, spotId, now()) });
  events.on('spotRetyped', ({ writer, spotId, type }) => type !== 'valley' && cancelAt(writer.trx, spotId));
  events.on('spotRemoved', ({ writer, spotId }) => cancelAt(writer.trx, spotId));
  events.on('spotRetired', async ({ writer: { trx }, spotId, twin }) => {
    await handOverVisits(trx, spotId, twin.id);
    if (twin.type !== 'valley') await cancelAt(trx, twin.id);
  });
}
