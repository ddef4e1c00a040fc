import { pageQuerySchema } from '@waterspot/core/paging';
import { newSpotSchema, ownSpotsSchema } from '@waterspot/core/spots/newSpot';
import { spotReplySchema } from '@waterspot/core/spots/schemas';
import { memberOf, MEMBERS } from '../accounts/access';
import { writeKeyOf, writeOnce } from '../content/receipts';
import type { Context } from '../context';
import { notFound } from '../errors';
import type { Api } from '../http/api';
import { attachMedia } from '../media/attach';
import { findSpot } from './lookup';
import { spotPresenter } from './replies';
import { toStoredSpot } from './storedSpot';
import { writeSpots } from './writeSpots';

const tags = ['spots'];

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
      const ownerId = memberOf(request).id;
      const written = await writeSpots(context, ({ trx, add }) =>
        writeOnce(trx, writeKeyOf(request), context.now(), async () => {
          const id = (await add([{ ...request.body, createdBy: ownerId }]))[0]!;
          await attachMedia(trx, { ownerId, item: { type: 'spot', id }, ids: request.body.mediaIds });
          return id;
        }),
      );
      const spot = await findSpot(context, written.id);
      if (spot === undefined) throw notFound('spot');
      const present = await spotPresenter(context);
      return reply.code(201).send(present(spot));
    },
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
