import { idSchema, pageQuerySchema } from '@waterspot/core/paging';
import { newSpotSchema, ownSpotsSchema } from '@waterspot/core/spots/newSpot';
import { spotReplySchema } from '@waterspot/core/spots/schemas';
import { authorshipSchema, withdrawalSchema } from '@waterspot/core/spots/withdrawal';
import { z } from 'zod';
import { memberOf, MEMBERS } from '../accounts/access';
import { writeKeyOf, writeOnce } from '../content/receipts';
import type { Context } from '../context';
import { notFound } from '../errors';
import type { Api } from '../http/api';
import { findSpot, requireVisibleSpot } from './lookup';
import { addOwnSpot, withdrawSpot } from './ownSpots';
import { newSpotForReceipt } from './receiptFacts';
import { spotPresenter } from './replies';
import { toStoredSpot } from './storedSpot';
import { writeSpots } from './writeSpots';

const tags = ['spots'];
const params = z.object({ id: idSchema });

export function memberSpotRoutes(api: Api, context: Context): void {
  api.post(
    '/spots',
    {
      config: MEMBERS,
      schema: {
        summary: 'Publish a spot, with one photo or video',
        tags,
        body: newSpotSchema,
        response: { 201: spotReplySchema },
      },
    },
    async (request, reply) => {
      const now = context.now();
      const written = await writeSpots(context, (writer) =>
        writeOnce(writer.trx, writeKeyOf(request, newSpotForReceipt(request.body)), now, () =>
          addOwnSpot(writer, memberOf(request).id, request.body, now),
        ),
      );
      const spot = await findSpot(context, written.id);
      if (spot === undefined) throw notFound('spot');
      const present = await spotPresenter(context);
      return reply.code(201).send(present(spot));
    },
  );

  api.get(
    '/spots/:id/mine',
    {
      config: MEMBERS,
      schema: { summary: 'Whether you added a spot', tags, params, response: { 200: authorshipSchema } },
    },
    async (request) => {
      const spot = await requireVisibleSpot(context, request.viewer, request.params.id);
      return { mine: spot.createdBy === memberOf(request).id };
    },
  );

  api.delete(
    '/spots/:id',
    {
      config: MEMBERS,
      schema: {
        summary: 'Withdraw your spot; once others have contributed to it, only your file goes',
        tags,
        params,
        response: { 200: withdrawalSchema },
      },
    },
    (request) => withdrawSpot(context, memberOf(request), request.params.id),
  );

  api.get(
    '/me/spots',
    {
      config: MEMBERS,
      schema: {
        summary: 'The spots that the member added, newest first, hidden ones included',
        tags,
        querystring: pageQuerySchema,
        response: { 200: ownSpotsSchema },
      },
    },
    async (request) => {
      const { cursor, limit } = request.query;
      // A spot's id is random, so the order comes from `seq`.
      const rows = await context.db
        .selectFrom('spots')
        .selectAll()
        .where('createdBy', '=', memberOf(request).id)
        .where('removed', '=', 0)
        .$if(cursor !== undefined, (query) =>
          query.where('seq', '<', context.db.selectFrom('spots').select('seq').where('id', '=', cursor!)),
        )
        .orderBy('seq', 'desc')
        .limit(limit + 1)
        .execute();
      const items = rows
        .slice(0, limit)
        .map(toStoredSpot)
        .map(await spotPresenter(context));
      return { items, nextCursor: rows.length > limit ? items.at(-1)!.id : null };
    },
  );
}
