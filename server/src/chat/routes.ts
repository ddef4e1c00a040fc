import { historyQuerySchema, historySchema } from '@waterspot/core/chat/messages';
import { roomIdSchema } from '@waterspot/core/chat/rooms';
import { idSchema } from '@waterspot/core/paging';
import { z } from 'zod';
import { memberOf, MEMBERS } from '../accounts/access';
import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { realtimeOf } from '../realtime/realtime';
import { announceChanges } from './changes';
import { readHistory } from './history';
import { trackPresence } from './presence';
import { serveChat } from './sockets';
import { removeOwnMessage } from './writeMessages';

const tags = ['chat'];

export async function chatRoutes(api: Api, context: Context): Promise<void> {
  // First, so that its closing hooks run before the sockets are dropped and after their last work.
  const presence = trackPresence(api, context);
  const realtime = await realtimeOf(api, context);
  realtime.io.on('connection', (socket) => serveChat(socket, { context, realtime, presence }));
  announceChanges(realtime.io, context);

  api.get(
    '/rooms/:id/messages',
    {
      config: MEMBERS,
      schema: {
        summary: "A room's newest messages, or those after or before a number",
        tags,
        params: z.object({ id: roomIdSchema }),
        querystring: historyQuerySchema,
        response: { 200: historySchema },
      },
    },
    (request) => readHistory(context.db, memberOf(request), request.params.id, request.query),
  );

  api.delete(
    '/messages/:id',
    {
      config: MEMBERS,
      schema: {
        summary: 'Delete a chat message of your own',
        tags,
        params: z.object({ id: idSchema }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await removeOwnMessage(context, memberOf(request), request.params.id);
      return reply.code(204).send();
    },
  );
}
