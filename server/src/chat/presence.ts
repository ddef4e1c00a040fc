import type { RoomId } from '@waterspot/core/chat/rooms';
import { holdMember } from '../accounts/holdMember';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { randomId } from '../ids';

/** Three rounds of chores. */
const LAPSES_AFTER_MS = 180_000;

export interface Presence {
  enter: (socketId: string, userId: string, roomId: RoomId) => Promise<{ muted: boolean }>;
  exit: (socketId: string) => Promise<unknown>;
}

/** Keeps who has which room open in the database, where the server that is sending an alert can see it. */
export function trackPresence(api: Api, { db, now, chores, events, log }: Context): Presence {
  const serverId = randomId();
  const present = new Set<string>();

  chores.add('open rooms', async () => {
    const rows = await db
      .updateTable('openRooms')
      .set({ renewedAt: now() })
      .where('serverId', '=', serverId)
      .returning('socketId')
      .execute();
    // An exit that failed while the database was away.
    for (const { socketId } of rows) if (!present.has(socketId)) await erase(socketId);
    await db
      .deleteFrom('openRooms')
      .where('renewedAt', '<', now() - LAPSES_AFTER_MS)
      .execute();
  });

  events.on('memberLeaving', async ({ writer: { trx }, userId }) => {
    await trx.deleteFrom('lastRooms').where('userId', '=', userId).execute();
    await trx.deleteFrom('openRooms').where('userId', '=', userId).execute();
  });

  // One write for all, rather than one for each socket as it is dropped.
  api.addHook('preClose', async () => present.clear());
  api.addHook('onClose', async () => {
    await db
      .deleteFrom('openRooms')
      .where('serverId', '=', serverId)
      .execute()
      .catch((err: unknown) => log.warn({ err }, 'Open rooms were left to lapse'));
  });

  const erase = (socketId: string) => db.deleteFrom('openRooms').where('socketId', '=', socketId).execute();

  return {
    enter(socketId, userId, roomId) {
      present.add(socketId);
      return db.transaction().execute(async (trx) => {
        const standing = await holdMember(trx, userId);
        await trx
          .insertInto('lastRooms')
          .values({ userId, roomId, quietUntil: 0 })
          .onConflict((conflict) => conflict.column('userId').doUpdateSet({ roomId, quietUntil: 0 }))
          .execute();
        await trx
          .insertInto('openRooms')
          .values({ socketId, serverId, userId, roomId, renewedAt: now() })
          .onConflict((conflict) => conflict.column('socketId').doUpdateSet({ roomId }))
          .execute();
        return standing;
      });
    },
    exit: async (socketId) => present.delete(socketId) && erase(socketId),
  };
}
