import { TARGET_TYPES } from '@waterspot/core/content/authored';
import { badgeInputSchema, queueEntrySchema, verdictSchema } from '@waterspot/core/moderation/queue';
import { idSchema, pageOf, pageQuerySchema } from '@waterspot/core/paging';
import { z } from 'zod';
import { OPERATORS } from '../accounts/access';
import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { writeSpots } from '../spots/writeSpots';
import { readQueue } from './queue';
import { passVerdict } from './verdicts';

const tags = ['operator'];

export function operatorRoutes(api: Api, context: Context): void {
  api.get(
    '/operator/queue',
    {
      config: OPERATORS,
      schema: {
        summary: 'List hidden items and muted members',
        tags,
        querystring: pageQuerySchema,
        response: { 200: pageOf(queueEntrySchema) },
      },
    },
    ({ query }) => readQueue(context.db, query),
  );

  api.post(
    '/operator/queue/:type/:id',
    {
      config: OPERATORS,
      schema: {
        summary: 'Restore or remove a hidden item; for a member, unmute or keep muted',
        tags,
        params: z.object({ type: z.enum(TARGET_TYPES), id: idSchema }),
        body: z.object({ verdict: verdictSchema }),
        response: NO_CONTENT,
      },
    },
    async ({ params, body }, reply) => {
      await passVerdict(context, params, body.verdict);
      return reply.code(204).send();
    },
  );

  api.put(
    '/operator/spots/:id/verified',
    {
      config: OPERATORS,
      schema: {
        summary: 'Give or take away the verified badge',
        tags,
        params: z.object({ id: idSchema }),
        body: badgeInputSchema,
        response: NO_CONTENT,
      },
    },
    async ({ params, body }, reply) => {
      await writeSpots(context, ({ update }) => update(params.id, { verified: body.verified }));
      return reply.code(204).send();
    },
  );
}
