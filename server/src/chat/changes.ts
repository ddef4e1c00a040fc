import type { Context } from '../context';
import { memberChannel, roomChannel, type LiveServer } from '../realtime/channels';

/** Where the outcome depends on the reader, clients read history again, so that the one visibility rule decides. */
export function announceChanges(io: LiveServer, { db, events }: Context): void {
  events.on('muteChanged', ({ userId, muted }) => io.to(memberChannel(userId)).emit('muted', { muted }));

  events.on('blocksChanged', ({ blockerId }) => io.to(memberChannel(blockerId)).emit('stale', {}));

  events.on('standingChanged', async ({ target: { type, id } }) => {
    if (type !== 'chat') return;
    const { roomId, removed } = await db
      .selectFrom('chatMessages')
      .select(['roomId', 'removed'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (removed) io.to(roomChannel(roomId)).emit('withdrawn', { roomId, id });
    else io.to(roomChannel(roomId)).emit('stale', { roomId });
  });

  const refreshRoomsOf = async ({ userId }: { userId: string }): Promise<void> => {
    const rooms = await db
      .selectFrom('chatMessages')
      .select('roomId')
      .distinct()
      .where('authorId', '=', userId)
      .execute();
    for (const { roomId } of rooms) io.to(roomChannel(roomId)).emit('stale', { roomId });
  };
  events.on('memberLeft', refreshRoomsOf);
  events.on('suspensionChanged', refreshRoomsOf);
}
