import { blockInputSchema, blockSchema } from '@waterspot/core/moderation/blocks';
import { reportInputSchema, reportSchema } from '@waterspot/core/moderation/reports';
import { idSchema, pageOf, pageQuerySchema } from '@waterspot/core/paging';
import { z } from 'zod';
import { memberOf, MEMBERS } from '../accounts/access';
import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { addBlock, blocksBy, liftBlock } from './blocks';
import { closeReportsOfGone } from './evidence';
import { operatorRoutes } from './operatorRoutes';
import { fileReport, reportsBy, withdrawReports } from './reports';

const tags = ['reports and blocks'];

export function moderationRoutes(api: Api, context: Context): void {
  context.events.on('memberLeaving', ({ writer, userId }) => withdrawReports(writer.trx, userId));
  context.chores.add('reports of what is gone', () => closeReportsOfGone(context.db));
  operatorRoutes(api, context);

  api.get(
    '/reports',
    {
      config: MEMBERS,
      schema: {
        summary: 'List my reports, newest first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: pageOf(reportSchema) },
      },
    },
    (request) => reportsBy(context.db, memberOf(request).id, request.query),
  );

  api.post(
    '/reports',
    {
      config: MEMBERS,
      schema: {
        summary: 'Report an item, a spot or a member',
        tags,
        body: reportInputSchema,
        response: { 201: reportSchema },
      },
    },
    async (request, reply) => reply.code(201).send(await fileReport(context, memberOf(request), request.body)),
  );

  api.get(
    '/blocks',
    {
      config: MEMBERS,
      schema: {
        summary: 'List the members whom I have blocked',
        tags,
        querystring: pageQuerySchema,
        response: { 200: pageOf(blockSchema) },
      },
    },
    (request) => blocksBy(context.db, memberOf(request).id, request.query),
  );

  api.post(
    '/blocks',
    {
      config: MEMBERS,
      schema: { summary: 'Block a member', tags, body: blockInputSchema, response: { 201: blockSchema } },
    },
    async (request, reply) =>
      reply.code(201).send(await addBlock(context, memberOf(request).id, request.body.blockedId)),
  );

  api.delete(
    '/blocks/:id',
    {
      config: MEMBERS,
      schema: {
        summary: 'Unblock the member with this id',
        tags,
        params: z.object({ id: idSchema }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await liftBlock(context, memberOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );
}
