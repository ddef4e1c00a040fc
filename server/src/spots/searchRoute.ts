import { replyOf, type SearchReply } from '@waterspot/core/search/reply';
import { createSpotSearches } from '@waterspot/core/search/spotSearch';
import { conditionsSchema } from '@waterspot/core/spots/filter';
import { filterFromQuery, SEARCH_LIMITS, searchQuerySchema } from '@waterspot/core/spots/query';
import { spotReplySchema } from '@waterspot/core/spots/schemas';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { spotPresenter } from './replies';
import type { StoredSpot } from './storedSpot';

const position = z.object({ lat: z.number(), lng: z.number() });
const conditions = z.object(
  Object.fromEntries(Object.entries(conditionsSchema.shape).map(([name, rule]) => [name, rule.unwrap().optional()])),
);

/** For the OpenAPI document. No request pays for checking it. */
export const searchReplySchema = z.object({
  spots: z.array(
    spotReplySchema.extend({
      rank: z.number().describe('Lower is a better match'),
      distanceM: z.number().optional().describe('From `point` or `understood.near`, in a straight line'),
    }),
  ),
  total: z.number().describe('How many match, whatever the limit'),
  hiddenCount: z.number().describe('How many more would match without the filters'),
  point: position.optional().describe('When the query is a pair of coordinates'),
  understood: z.object({
    conditions: conditions.describe('Only those that the query names'),
    near: position.extend({ name: z.string() }).optional().describe('The place that distances are from'),
    nearMe: z.boolean().describe('The query asks for what is near the user, so sort the spots yourself'),
    within: z.array(z.string()).describe('The places that the spots were kept within'),
    coasts: z.array(z.enum(['east', 'west', 'south', 'jeju'])),
  }),
  leftOut: z.array(z.string()).describe('Words that played no part'),
  guessed: z.array(z.object({ typed: z.string(), meant: z.string() })).describe('Words that were taken for slips'),
}) satisfies z.ZodType<SearchReply>;

export function searchRoute(api: Api, context: Context): void {
  const searchOf = createSpotSearches<StoredSpot>();
  api.get(
    '/spots/search',
    {
      schema: {
        summary: 'Search spots by name, place and conditions, best first',
        tags: ['spots'],
        querystring: searchQuerySchema,
        uncheckedResponse: { 200: searchReplySchema },
      },
    },
    async ({ query }): Promise<SearchReply> => {
      const { listed } = await context.catalogue.read();
      const found = searchOf(listed).find(query.q, {
        filter: filterFromQuery(query),
        box: query.bbox,
        limit: query.limit ?? SEARCH_LIMITS.defaultResults,
      });
      return replyOf(found, await spotPresenter(context));
    },
  );
}
