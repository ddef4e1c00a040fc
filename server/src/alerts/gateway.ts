import { subjectOf, type Alert } from '@waterspot/core/alerts/alert';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { orderedId } from '../ids';
import { memberChannel, type LiveServer } from '../realtime/channels';
import type { AlertTables } from './tables';

/** How alerts reach a member. Whoever calls `deliver` has checked their settings and blocks. */
export interface PushGateway {
  register: (token: string, userId: string) => Promise<void>;
  /** Takes one member, or a batch who all get the same alert. `id` is that of what caused it, such as the comment. */
  deliver: (userId: string | readonly string[], payload: Alert, id: string) => Promise<void>;
}

/** Keeps one statement under both databases' limits on parameters. */
const BATCH = 500;

export async function recordAlerts(db: Db, alerts: readonly Omit<AlertTables['alerts'], 'id'>[]): Promise<void> {
  for (let start = 0; start < alerts.length; start += BATCH) {
    const rows = alerts.slice(start, start + BATCH).map((alert) => ({ id: orderedId(), ...alert }));
    await db
      .insertInto('alerts')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Records each alert and sends it to the member's open sockets. It keeps device tokens, but sends nothing to them. */
export function localGateway(io: LiveServer, { db, now }: Context): PushGateway {
  return {
    register: (pushToken, userId) =>
      db.transaction().execute(async (trx) => {
        // A phone belongs to whoever signed in on it last.
        await trx.updateTable('users').set({ pushToken: null }).where('pushToken', '=', pushToken).execute();
        await trx.updateTable('users').set({ pushToken }).where('id', '=', userId).where('deleted', '=', 0).execute();
      }),

    async deliver(to, payload, id) {
      const userIds = [to].flat();
      // To Socket.IO, no channel means everybody.
      if (userIds.length === 0) return;
      const about = { kind: payload.kind, subjectId: subjectOf(payload), unseenId: id, createdAt: now() };
      await recordAlerts(
        db,
        userIds.map((userId) => ({ userId, ...about })),
      );
      io.to(userIds.map(memberChannel)).emit('alert', payload, id);
    },
  };
}
