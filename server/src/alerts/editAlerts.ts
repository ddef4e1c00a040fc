import type { Alert } from '@waterspot/core/alerts/alert';
import type { Db } from '../db/tables';
import type { PushGateway } from './gateway';

/** Undefined while the request is pending, and when the requester has left or decided it themselves. */
export async function decisionAlert(
  db: Db,
  editRequestId: string,
): Promise<{ userId: string; alert: Alert } | undefined> {
  const request = await db
    .selectFrom('editRequests')
    .innerJoin('users', 'users.id', 'editRequests.requesterId')
    .select(['requesterId', 'reviewerId', 'spotId', 'status'])
    .where('editRequests.id', '=', editRequestId)
    .where('users.deleted', '=', 0)
    .executeTakeFirst();
  if (!request) return undefined;
  const { requesterId, reviewerId, spotId, status } = request;
  if (status === 'pending' || reviewerId === requesterId) return undefined;
  return { userId: requesterId, alert: { kind: 'edit', editRequestId, spotId, status } };
}

export async function alertOfDecision(db: Db, gateway: PushGateway, editRequestId: string): Promise<void> {
  const due = await decisionAlert(db, editRequestId);
  if (due) await gateway.deliver(due.userId, due.alert, editRequestId);
}
