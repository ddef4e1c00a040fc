import { deviceTokenSchema, seenAlertsSchema, unseenAlertsSchema } from '@waterspot/core/alerts/alert';
import { DAY_MS } from '@waterspot/core/seoulTime';
import { memberOf, MEMBERS } from '../accounts/access';
import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { realtimeOf } from '../realtime/realtime';
import { alertOfMessage } from './chatAlerts';
import { alertOfComment } from './commentAlerts';
import { alertOfDecision } from './editAlerts';
import { localGateway } from './gateway';
import { alertOfCancellations, recordCancellations } from './reservationAlerts';
import { markSeen, unseenAlerts } from './unseen';

const KEPT_MS = 7 * DAY_MS;
const tags = ['alerts'];

export async function alertRoutes(api: Api, context: Context): Promise<void> {
  const { db, now, events, chores } = context;
  const gateway = localGateway((await realtimeOf(api, context)).io, context);

  events.on('commentAdded', ({ postId, commentId }) => alertOfComment(db, gateway, postId, commentId));
  events.on('editDecided', ({ editRequestId }) => alertOfDecision(db, gateway, editRequestId));
  events.on('editDecided', ({ editRequestId }) => alertOfCancellations(db, gateway, editRequestId));
  events.on('messageSent', ({ message }) => alertOfMessage(context, gateway, message));
  recordCancellations(context);
  events.on('memberLeaving', ({ writer: { trx }, userId }) =>
    trx.deleteFrom('alerts').where('userId', '=', userId).execute(),
  );
  chores.add('old alerts', () =>
    db
      .deleteFrom('alerts')
      .where('createdAt', '<', now() - KEPT_MS)
      .execute(),
  );

  api.get(
    '/me/alerts',
    {
      config: MEMBERS,
      schema: { summary: 'The alerts that no app of yours has shown', tags, response: { 200: unseenAlertsSchema } },
    },
    async (request) => ({ items: await unseenAlerts(context, memberOf(request).id) }),
  );

  api.post(
    '/me/alerts/seen',
    {
      config: MEMBERS,
      schema: { summary: 'Say that these alerts were shown', tags, body: seenAlertsSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      await markSeen(db, memberOf(request).id, request.body.ids);
      return reply.code(204).send();
    },
  );

  api.put(
    '/me/push-token',
    {
      config: MEMBERS,
      schema: {
        summary: "Register this phone's device token",
        tags,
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
