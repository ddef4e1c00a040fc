import { subjectOf, type Alert } from '@waterspot/core/alerts/alert';
import type { Context } from '../context';
import { orderedId } from '../ids';
import { memberChannel, type LiveServer } from '../realtime/channels';

/** How alerts reach a member. Whoever calls `deliver` has checked their settings and blocks. */
export interface PushGateway {
  register: (token: string, userId: string) => Promise<void>;
  /** Takes one member, or a batch who all get the same alert. */
  deliver: (userId: string | readonly string[], payload: Alert) => Promise<void>;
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

    async deliver(to, payload) {
      const userIds = [to].flat();
      // To Socket.IO, no channel means everybody.
      if (userIds.length === 0) return;
      const about = { kind: payload.kind, subjectId: subjectOf(payload), createdAt: now() };
      await db
        .insertInto('alerts')
        .values(userIds.map((userId) => ({ id: orderedId(), userId, ...about })))
        .execute();
      io.to(userIds.map(memberChannel)).emit('alert', payload);
    },
  };
}
