import type { Member, MemberChanges } from '@waterspot/core/accounts/member';
import { nicknameKey } from '@waterspot/core/accounts/nickname';
import type { Db } from '../db/tables';
import { notFound } from '../errors';
import type { Identity } from './identity';
import type { Viewer } from './sessions';

export function userWith(db: Db, { provider, subject }: Identity): Promise<Pick<Viewer, 'id' | 'role'> | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
}

export async function readMember(db: Db, id: string): Promise<Member> {
  const { nickname, notifyComments, notifyChat, suspensionId, ...rest } = await db
    .selectFrom('users')
    .select(['id', 'provider', 'nickname', 'role', 'notifyComments', 'notifyChat', 'suspensionId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (nickname === null) throw notFound('member');
  const alerts = { notifyComments: notifyComments === 1, notifyChat: notifyChat === 1 };
  return { ...rest, ...alerts, nickname, ...(suspensionId !== null && { suspended: true }) };
}

export async function changeAlerts(db: Db, id: string, { notifyComments, notifyChat }: MemberChanges): Promise<void> {
  await db
    .updateTable('users')
    .$if(notifyComments !== undefined, (query) => query.set({ notifyComments: notifyComments ? 1 : 0 }))
    .$if(notifyChat !== undefined, (query) => query.set({ notifyChat: notifyChat ? 1 : 0 }))
    .where('id', '=', id)
    .execute();
}

/** False when nobody has that nickname. */
export async function grantOperator(db: Db, nickname: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ role: 'operator' })
    .where('nicknameKey', '=', nicknameKey(nickname))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
