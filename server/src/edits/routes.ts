import {
  editDecisionSchema,
  editRequestInputSchema,
  editRequestSchema,
  myEditsQuerySchema,
  pendingEditSchema,
} from '@waterspot/core/edits/schemas';
import { idSchema, pageOf, pageQuerySchema } from '@waterspot/core/paging';
import { z } from 'zod';
import { memberOf, MEMBERS, OPERATORS } from '../accounts/access';
import { writeKeyOf } from '../content/receipts';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { inReceiptOrder } from '../spots/receiptFacts';
import { editsBy, pendingEdits } from './queries';
import { eraseReasonsOf } from './reasons';
import { decideEdit, handOverRequests, rejectPending, requestEdit } from './requests';

const params = z.object({ id: idSchema });

export function editRoutes(api: Api, context: Context): void {
  context.events.on('memberLeaving', ({ writer, userId }) => eraseReasonsOf(writer.trx, userId));
  context.events.on('spotRemoved', ({ writer, spotId }) => rejectPending(writer.trx, spotId, context.now()));
  context.events.on('spotRetired', ({ writer, spotId, twin }) => handOverRequests(writer.trx, spotId, twin.id));

  api.post(
    '/spots/:id/edit-requests',
    {
      config: MEMBERS,
      schema: {
        summary: 'Ask for a spot to be changed; a field that is left out stays as it is',
        tags: ['edit requests'],
        params,
        body: editRequestInputSchema,
        response: { 201: editRequestSchema },
      },
    },
    async (request, reply) => {
      const edit = { ...request.body, spotId: request.params.id };
      const key = writeKeyOf(request, { ...request.body, changes: inReceiptOrder(edit.changes) });
      return reply.code(201).send(await requestEdit(context, memberOf(request), edit, key));
    },
  );

  api.get(
    '/edit-requests',
    {
      config: MEMBERS,
      schema: {
        summary: 'List my edit requests, newest first',
        tags: ['edit requests'],
        querystring: myEditsQuerySchema,
        response: { 200: pageOf(editRequestSchema) },
      },
    },
    (request) => editsBy(context.db, memberOf(request).id, request.query),
  );

  api.get(
    '/operator/edit-requests',
    {
      config: OPERATORS,
      schema: {
        summary: 'List pending edit requests, oldest first',
        tags: ['operator'],
        querystring: pageQuerySchema,
        response: { 200: pageOf(pendingEditSchema) },
      },
    },
    ({ query }) => pendingEdits(context, query),
  );

  api.post(
    '/operator/edit-requests/:id',
    {
      config: OPERATORS,
      schema: {
        summary: 'Approve or reject an edit request',
        tags: ['operator'],
        params,
        body: editDecisionSchema,
        response: { 200: editRequestSchema },
      },
    },
    (request) => decideEdit(context, memberOf(request).id, request.params.id, request.body),
  );
}
