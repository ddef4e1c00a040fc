import { isInBox } from '@waterspot/core/geo/position';
import { spotTest } from '@waterspot/core/spots/filter';
import { filterFromQuery, spotQuerySchema, type SpotQuery } from '@waterspot/core/spots/query';
import { spotDetailSchema } from '@waterspot/core/spots/schemas';
import type { Spot } from '@waterspot/core/spots/spot';
import { zonesNear } from '@waterspot/core/zones/zones';
import { z } from 'zod';
import { ANYONE } from '../accounts/access';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { sendList } from '../http/streamedList';
import { currentZones } from '../zones/lists';
import { spotListSchema } from './listSchemas';
import { requireVisibleSpot } from './lookup';
import { spotPresenter } from './replies';

const tags = ['spots'];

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
