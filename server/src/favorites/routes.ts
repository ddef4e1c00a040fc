import { idSchema } from '@waterspot/core/paging';
import { favoritesSchema } from '@waterspot/core/visits/favorites';
import { z } from 'zod';
import { memberOf, MEMBERS } from '../accounts/access';
import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { requireListedSpot } from '../spots/lookup';
import { handOverFavorites } from './handOver';

const tags = ['favorites'];
const params = z.object({ id: idSchema });

export function favoriteRoutes(api: Api, context: Context): void {
  const { db, now, events } = context;
  events.on('memberLeaving', ({ writer, userId }) =>
    writer.trx.deleteFrom('favorites').where('userId', '=', userId).execute(),
  );
  events.on('spotRetired', ({ writer, spotId, twin }) => handOverFavorites(writer.trx, spotId, twin.id));

  api.get(
    '/favorites',
    { config: MEMBERS, schema: { summary: 'Your favorite spots', tags, response: { 200: favoritesSchema } } },
    async (request) => {
      const rows = await db
        .selectFrom('favorites')
        .innerJoin('spots', 'spots.id', 'favorites.spotId')
        .select('spotId')
        .where((eb) => eb.and({ userId: memberOf(request).id, hidden: 0, removed: 0 }))
        .orderBy('favorites.createdAt', 'desc')
        .orderBy('spotId')
        .execute();
      return { spotIds: rows.map(({ spotId }) => spotId) };
    },
  );

  api.put(
    '/favorites/:id',
    { config: MEMBERS, schema: { summary: 'Make a spot a favorite', tags, params, response: NO_CONTENT } },
    async (request, reply) => {
      const spot = await requireListedSpot(context, request.params.id);
      await db
        .insertInto('favorites')
        .values({ userId: memberOf(request).id, spotId: spot.id, createdAt: now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return reply.code(204).send();
    },
  );

  api.delete(
    '/favorites/:id',
    { config: MEMBERS, schema: { summary: 'Take a spot out of your favorites', tags, params, response: NO_CONTENT } },
    async (request, reply) => {
      await db
        .deleteFrom('favorites')
        .where((eb) => eb.and({ userId: memberOf(request).id, spotId: request.params.id }))
        .execute();
      return reply.code(204).send();
    },
  );
}
