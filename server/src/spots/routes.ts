import { isInBox } from '@waterspot/core/geo/position';
import { spotTest } from '@waterspot/core/spots/filter';
import { filterFromQuery, spotQuerySchema, type SpotQuery } from '@waterspot/core/spots/query';
import type { Spot } from '@waterspot/core/spots/spot';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { requireListedSpot } from './lookup';
import { spotPresenter } from './replies';

function queryTest(query: SpotQuery): (spot: Spot) => boolean {
  const passes = spotTest(filterFromQuery(query));
  const { bbox } = query;
  return bbox ? (spot) => isInBox(bbox, spot) && passes(spot) : passes;
}

export function spotRoutes(api: Api, context: Context): void {
  api.get('/spots', { schema: { querystring: spotQuerySchema } }, async ({ query }) => {
    const { listed } = await context.catalogue.read();
    const present = await spotPresenter(context);
    return { spots: listed.filter(queryTest(query)).map(present) };
  });

  api.get('/spots/:id', { schema: { params: z.object({ id: z.string() }) } }, async ({ params }) => {
    const spot = await requireListedSpot(context, params.id);
    const present = await spotPresenter(context);
    return present(spot);
  });
}
