import {
  backlogSchema,
  badgeInputSchema,
  decisionSchema,
  inspectedSchema,
  queueEntrySchema,
  targetParamsSchema,
} from '@waterspot/core/moderation/queue';
import { suspensionInputSchema, suspensionSchema } from '@waterspot/core/moderation/suspensions';
import { idSchema, pageOf, pageQuerySchema } from '@waterspot/core/paging';
import { z } from 'zod';
import { OPERATORS } from '../accounts/access';
import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { writeSpots } from '../spots/writeSpots';
import { inspect } from './items';
import { readBacklog, readQueue } from './queue';
import { liftSuspension, listSuspensions, suspendAuthorOf } from './suspensions';
import { passVerdict } from './verdicts';

const tags = ['operator'];
const params = z.object({ id: idSchema });

export function operatorRoutes(api: Api, context: Context): void {
  api.get(
    '/operator/queue',
    {
      config: OPERATORS,
      schema: {
        summary: 'List what is reported, hidden or muted; hidden and dangerous first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: pageOf(queueEntrySchema) },
      },
    },
    ({ query }) => readQueue(context.db, query),
  );

  api.get(
    '/operator/backlog',
    {
      config: OPERATORS,
      schema: { summary: 'Count what waits for a decision', tags, response: { 200: backlogSchema } },
    },
    () => readBacklog(context.db),
  );

  api.get(
    '/operator/items/:type/:id',
    {
      config: OPERATORS,
      schema: {
        summary: 'Read any item with its author',
        tags,
        params: targetParamsSchema,
        response: { 200: inspectedSchema },
      },
    },
    ({ params }) => inspect(context.db, params),
  );

  api.post(
    '/operator/queue/:type/:id',
    {
      config: OPERATORS,
      schema: {
        summary: 'Remove any item, or restore one and dismiss its reports; for a member, mute or unmute',
        tags,
        params: targetParamsSchema,
        body: decisionSchema,
        response: NO_CONTENT,
      },
    },
    async ({ params, body }, reply) => {
      await passVerdict(context, params, body);
      return reply.code(204).send();
    },
  );

  api.get(
    '/operator/suspensions',
    {
      config: OPERATORS,
      schema: {
        summary: 'List suspensions, newest first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: pageOf(suspensionSchema) },
      },
    },
    ({ query }) => listSuspensions(context.db, query),
  );

  api.post(
    '/operator/suspensions',
    {
      config: OPERATORS,
      schema: {
        summary: "Suspend a member or an item's author, and hide all their items",
        tags,
        body: suspensionInputSchema,
        response: { 201: suspensionSchema },
      },
    },
    async ({ body }, reply) =>
      reply.code(201).send(await suspendAuthorOf(context, { type: body.targetType, id: body.targetId })),
  );

  api.delete(
    '/operator/suspensions/:id',
    {
      config: OPERATORS,
      schema: { summary: 'Lift a suspension and show its items again', tags, params, response: NO_CONTENT },
    },
    async ({ params }, reply) => {
      await liftSuspension(context, params.id);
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
        params,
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
