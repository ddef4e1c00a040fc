import type { Alert } from '@waterspot/core/alerts/alert';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { recordAlerts, type PushGateway } from './gateway';

export async function reservationAlert(db: Db, reservationId: string): Promise<Alert | undefined> {
  const visit = await db
    .selectFrom('reservations')
    .innerJoin('spots', 'spots.id', 'reservations.spotId')
    .select(['spotId', 'spots.name as spotName', 'date', 'hour'])
    .where('reservations.id', '=', reservationId)
    .executeTakeFirst();
  return visit && { kind: 'reservation', reservationId, ...visit };
}

/** They are recorded with the cancellation, so that one made by a command, which has no sockets, is heard of too. */
export function recordCancellations({ events, now }: Pick<Context, 'events' | 'now'>): void {
  events.on('reservationsCancelled', ({ trx, reservations }) =>
    recordAlerts(
      trx,
      reservations.map(({ id, userId }) => ({
        userId,
        kind: 'reservation',
        subjectId: id,
        unseenId: id,
        createdAt: now(),
      })),
    ),
  );
}

/** Delivers those that were recorded when this request was decided. */
export async function alertOfCancellations(db: Db, gateway: PushGateway, editRequestId: string): Promise<void> {
  const due = await db
    .selectFrom('editRequests')
    .innerJoin('reservations', 'reservations.spotId', 'editRequests.spotId')
    .innerJoin('alerts', (join) =>
      join.onRef('alerts.userId', '=', 'reservations.userId').onRef('alerts.unseenId', '=', 'reservations.id'),
    )
    .select(['reservations.id', 'reservations.userId'])
    .where('editRequests.id', '=', editRequestId)
    .whereRef('alerts.createdAt', '>=', 'editRequests.reviewedAt')
    .execute();
  for (const { id, userId } of due) {
    const alert = await reservationAlert(db, id);
    if (alert) await gateway.deliver(userId, alert, id);
  }
}
