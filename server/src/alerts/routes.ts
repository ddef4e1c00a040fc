import { deviceTokenSchema } from '@waterspot/core/alerts/alert';
import { DAY_MS } from '@waterspot/core/seoulTime';
import { memberOf, MEMBERS } from '../accounts/access';
import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { realtimeOf } from '../realtime/realtime';
import { alertOfComment } from './commentAlerts';
import { alertOfDecision } from './editAlerts';
import { localGateway } from './gateway';

const KEPT_MS = 7 * DAY_MS;

export async function alertRoutes(api: Api, context: Context): Promise<void> {
  const { db, now, events, chores } = context;
  const gateway = localGateway((await realtimeOf(api, context)).io, context);

  events.on('commentAdded', ({ postId, commentId }) => alertOfComment(db, gateway, postId, commentId));
  events.on('editDecided', ({ editRequestId }) => alertOfDecision(db, gateway, editRequestId));
  events.on('memberLeaving', ({ writer: { trx }, userId }) =>
    trx.deleteFrom('alerts').where('userId', '=', userId).execute(),
  );
  chores.add('old alerts', () =>
    db
      .deleteFrom('alerts')
      .where('createdAt', '<', now() - KEPT_MS)
      .execute(),
  );

  api.put(
    '/me/push-token',
    {
      config: MEMBERS,
      schema: {
        summary: "Register this phone's device token",
        tags: ['alerts'],
        body: deviceTokenSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await gateway.register(request.body.token, memberOf(request).id);
      return reply.code(204).send();
    },
  );
}
