import type { Db } from '../db/tables';
import type { PushGateway } from './gateway';

/** Alerts the requester, unless they decided it themselves. */
export async function alertOfDecision(db: Db, gateway: PushGateway, editRequestId: string): Promise<void> {
  const request = await db
    .selectFrom('editRequests')
    .innerJoin('users', 'users.id', 'editRequests.requesterId')
    .select(['requesterId', 'reviewerId', 'spotId', 'status'])
    .where('editRequests.id', '=', editRequestId)
    .where('users.deleted', '=', 0)
    .executeTakeFirst();
  if (!request) return;
  const { requesterId, reviewerId, spotId, status } = request;
  if (status === 'pending' || reviewerId === requesterId) return;
  await gateway.deliver(requesterId, { kind: 'edit', editRequestId, spotId, status });
}
