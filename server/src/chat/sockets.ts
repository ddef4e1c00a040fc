import { joinSchema, newMessageSchema, type ChatMessage } from '@waterspot/core/chat/messages';
import type { RoomId } from '@waterspot/core/chat/rooms';
import type { Context } from '../context';
import { memberChannel, roomChannel, type LiveSocket } from '../realtime/channels';
import type { Realtime } from '../realtime/realtime';
import { answerRequests, checked } from '../realtime/requests';
import type { Presence } from './presence';
import { storeMessage } from './writeMessages';

interface ChatParts {
  context: Context;
  realtime: Realtime;
  presence: Presence;
}

/** A socket is in one room at most: the one on its screen. */
export function serveChat(socket: LiveSocket, { context, realtime, presence }: ChatParts): void {
  const { viewer } = socket.data;
  let openRoom: RoomId | undefined;

  async function listenTo(roomId: RoomId | undefined): Promise<void> {
    if (openRoom) await socket.leave(roomChannel(openRoom));
    if (roomId) await socket.join(roomChannel(roomId));
    openRoom = roomId;
  }

  async function broadcast(message: ChatMessage): Promise<void> {
    const blocks = await context.db
      .selectFrom('blocks')
      .select('blockerId')
      .where('blockedId', '=', viewer.id)
      .execute();
    realtime.io
      .to(roomChannel(message.roomId))
      .except(blocks.map(({ blockerId }) => memberChannel(blockerId)))
      .emit('message', message);
  }

  const answered = answerRequests(socket, context, {
    async join(payload) {
      const { roomId } = checked(joinSchema, payload);
      const { muted } = await presence.enter(socket.id, viewer.id, roomId);
      await listenTo(roomId);
      return { roomId, muted };
    },
    async leave() {
      await listenTo(undefined);
      await presence.exit(socket.id);
      return {};
    },
    async message(payload) {
      const { message, repeated } = await storeMessage(context, viewer, checked(newMessageSchema, payload));
      if (!repeated) {
        await broadcast(message);
        realtime.inBackground(context.events.tell('messageSent', { message }));
      }
      return message;
    },
  });

  socket.once('disconnect', () => realtime.inBackground(answered().then(() => presence.exit(socket.id))));
}
