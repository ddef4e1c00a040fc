import { idSchema } from '@waterspot/core/paging';
import { headcountReportSchema, headcountSchema } from '@waterspot/core/visits/headcount';
import {
  daySchema,
  daySlotsSchema,
  newReservationSchema,
  reservationPageSchema,
  reservationQuerySchema,
  reservationSchema,
} from '@waterspot/core/visits/reservation';
import { z } from 'zod';
import { ANYONE, memberOf, MEMBERS } from '../accounts/access';
import { writeKeyOf } from '../content/receipts';
import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { crowdMirrorOf } from './crowdMirror';
import { eraseSpentReports, reportHeadcount } from './headcounts';
import {
  cancelReservation,
  daySlots,
  eraseReservationsOf,
  reservationsByVisit,
  reservationsOf,
  reserve,
} from './reservations';
import { followSpotChanges } from './spotChanges';

const tags = ['visits'];
const params = z.object({ id: idSchema });

export function visitRoutes(api: Api, context: Context): void {
  context.chores.add('spent headcount reports', () => eraseSpentReports(context));
  context.events.on('memberLeaving', ({ writer, userId }) => eraseReservationsOf(writer.trx, userId));
  followSpotChanges(context);
  for (const name of ['memberLeft', 'editDecided'] as const)
    context.events.on(name, () => crowdMirrorOf(context).invalidate());

  api.post(
    '/spots/:id/headcount',
    {
      config: MEMBERS,
      schema: {
        summary: 'Report how many people are at a spot, once in 15 minutes',
        tags,
        params,
        body: headcountSchema,
        response: { 201: headcountReportSchema },
      },
    },
    async (request, reply) => {
      const report = { spotId: request.params.id, count: request.body.count };
      return reply.code(201).send(await reportHeadcount(context, memberOf(request).id, report, writeKeyOf(request)));
    },
  );

  api.get(
    '/spots/:id/slots',
    {
      config: ANYONE,
      schema: {
        summary: "A valley's reserved totals for each hour of a day",
        tags,
        params,
        querystring: daySchema,
        response: { 200: daySlotsSchema },
      },
    },
    (request) => daySlots(context, request.params.id, request.query.date, request.viewer?.id),
  );

  api.get(
    '/reservations',
    {
      config: MEMBERS,
      schema: {
        summary: 'Your reservations, newest first or by the date of the visit',
        tags,
        querystring: reservationQuerySchema,
        response: { 200: reservationPageSchema },
      },
    },
    (request) =>
      request.query.order === 'visit'
        ? reservationsByVisit(context, memberOf(request).id, request.query)
        : reservationsOf(context.db, memberOf(request).id, request.query),
  );

  api.post(
    '/reservations',
    {
      config: MEMBERS,
      schema: {
        summary: 'Reserve a visit to a valley',
        tags,
        body: newReservationSchema,
        response: { 201: reservationSchema },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await reserve(context, memberOf(request).id, request.body, writeKeyOf(request))),
  );

  api.delete(
    '/reservations/:id',
    { config: MEMBERS, schema: { summary: 'Cancel your reservation', tags, params, response: NO_CONTENT } },
    async (request, reply) => {
      await cancelReservation(context, memberOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );
}
