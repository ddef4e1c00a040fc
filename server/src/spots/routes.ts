import { isInBox } from '@waterspot/core/geo/position';
import { createSpotSearch } from '@waterspot/core/search/spotSearch';
import { spotTest } from '@waterspot/core/spots/filter';
import {
  filterFromQuery,
  SEARCH_LIMITS,
  searchQuerySchema,
  spotQuerySchema,
  type SearchReply,
  type SpotQuery,
} from '@waterspot/core/spots/query';
import { spotDetailSchema } from '@waterspot/core/spots/schemas';
import type { Spot } from '@waterspot/core/spots/spot';
import { zonesNear } from '@waterspot/core/zones/zones';
import { z } from 'zod';
import { ANYONE } from '../accounts/access';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { sendList } from '../http/streamedList';
import { currentZones } from '../zones/lists';
import { oncePer, type Snapshot } from './catalogue';
import { searchReplySchema, spotListSchema } from './listSchemas';
import { requireVisibleSpot } from './lookup';
import { spotPresenter } from './replies';

const tags = ['spots'];

const searchOf = oncePer(({ listed }: Snapshot) => createSpotSearch(listed));

function queryTest(query: SpotQuery): (spot: Spot) => boolean {
  const passes = spotTest(filterFromQuery(query));
  const { bbox } = query;
  return bbox ? (spot) => isInBox(bbox, spot) && passes(spot) : passes;
}

export function spotRoutes(api: Api, context: Context): void {
  api.get(
    '/spots',
    {
      schema: {
        summary: 'List the spots that pass a filter',
        tags,
        querystring: spotQuerySchema,
        uncheckedResponse: { 200: spotListSchema },
      },
    },
    async ({ query }, reply) => {
      const { listed } = await context.catalogue.read();
      const present = await spotPresenter(context);
      return sendList(reply, 'spots', listed.filter(queryTest(query)), present);
    },
  );

  api.get(
    '/spots/search',
    {
      schema: {
        summary: 'Search spots, best first',
        tags,
        querystring: searchQuerySchema,
        uncheckedResponse: { 200: searchReplySchema },
      },
    },
    async ({ query }): Promise<SearchReply> => {
      const { hits, total, hiddenCount, point } = searchOf(await context.catalogue.read()).find(query.q, {
        accepts: queryTest(query),
        limit: query.limit ?? SEARCH_LIMITS.defaultResults,
      });
      const present = await spotPresenter(context);
      const spots = hits.map(({ spot, rank }) => ({ ...present(spot), rank }));
      return { spots, total, hiddenCount, point: point ?? undefined };
    },
  );

  api.get(
    '/spots/:id',
    {
      config: ANYONE,
      schema: {
        summary: 'Read a spot; a hidden one only as its author or an operator',
        tags,
        params: z.object({ id: z.string() }),
        response: { 200: spotDetailSchema },
      },
    },
    async ({ params, viewer }) => {
      const spot = await requireVisibleSpot(context, viewer, params.id);
      const present = await spotPresenter(context);
      const { zones } = await currentZones(context);
      return { ...present(spot), zonesNear: zonesNear(spot, zones) };
    },
  );
}
