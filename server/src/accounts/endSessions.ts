import type { Context } from '../context';
import type { Db } from '../db/tables';
import { IDLE_MS } from './sessions';

async function announce({ events }: Context, ended: { id: string }[]): Promise<void> {
  for (const { id } of ended) await events.tell('sessionEnded', { sessionId: id });
}

/**
 * Ends one of a member's sessions, or all of them. The device token goes too, so that a phone that was signed out of
 * is sent nothing of the member's.
 */
export async function closeSessions(context: Context, which: { userId: string; id?: string }): Promise<void> {
  const ended = await context.db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ pushToken: null }).where('id', '=', which.userId).execute();
    return trx
      .deleteFrom('sessions')
      .where((eb) => eb.and(which))
      .returning('id')
      .execute();
  });
  await announce(context, ended);
}

/** For an account that is being deleted. */
export async function orphanSessions(trx: Db, userId: string, now: number): Promise<void> {
  await trx
    .insertInto('orphanedSessions')
    .columns(['id', 'endedAt'])
    .expression((eb) =>
      eb
        .selectFrom('sessions')
        .select(['id', eb.lit(now).as('endedAt')])
        .where('userId', '=', userId),
    )
    .execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
}

/** Requests already refuse an idle session. This closes its sockets and erases it. */
export async function closeIdleSessions(context: Context): Promise<void> {
  const { db } = context;
  const now = context.now();
  // Release 0.1.0 noted no use, so its sessions start their idle time at the upgrade.
  await db.updateTable('sessions').set({ usedAt: now }).where('usedAt', 'is', null).execute();
  await db
    .deleteFrom('orphanedSessions')
    .where('endedAt', '<=', now - IDLE_MS.member)
    .execute();

  const idleFor = (ms: number) =>
    db
      .deleteFrom('sessions')
      .where('usedAt', '<=', now - ms)
      .returning(['id', 'userId']);
  const operators = db.selectFrom('users').select('id').where('role', '=', 'operator');
  const ended = [
    ...(await idleFor(IDLE_MS.member).execute()),
    ...(await idleFor(IDLE_MS.operator).where('userId', 'in', operators).execute()),
  ];
  await announce(context, ended);
  for (const { userId } of ended) {
    await db
      .updateTable('users')
      .set({ pushToken: null })
      .where('id', '=', userId)
      .where((eb) => eb.not(eb.exists(eb.selectFrom('sessions').select('id').where('userId', '=', userId))))
      .execute();
  }
}
