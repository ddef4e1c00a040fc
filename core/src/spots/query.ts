import { z } from 'zod';
import type { Box } from '../geo/position';
import { text } from '../text';
import { forEachNeed, type SpotFilter } from './filter';
import { SPOT_LIMITS } from './fields';
import { ACTIVITIES, SPOT_TYPES } from './spot';

export const SEARCH_LIMITS = { queryMax: 100, defaultResults: 50 } as const;

/** Clients often send a parameter that they have no value for as `name=`. */
export function queryParam<T extends z.ZodType>(schema: T): z.ZodType<z.output<T> | undefined> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

/** Takes `a,b` as well as the parameter repeated. */
function commaList<T extends z.ZodType>(list: T) {
  return queryParam(
    z.preprocess(
      (value) =>
        String(value)
          .split(',')
          .map((part) => part.trim()),
      list,
    ),
  );
}

// Number() alone would read a blank as 0 and take hexadecimal.
const decimal = z
  .string()
  .regex(/^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i, 'Expected a number')
  .transform(Number)
  .pipe(z.number());

export const wholeNumberParam = decimal.pipe(z.int().min(0));

const depth = queryParam(decimal.pipe(z.number().min(0)));

const box = z
  .tuple([decimal, decimal, decimal, decimal], 'Expected west,south,east,north')
  .transform(([west, south, east, north]): Box => ({ west, south, east, north }))
  .refine(({ west, east }) => west <= east, 'West must not be greater than east')
  .refine(({ south, north }) => south <= north, 'South must not be greater than north')
  .refine(({ south, north }) => south >= -90 && north <= 90, 'Expected west,south,east,north, longitudes first');

/** The parameters of `GET /spots`. */
export const spotQuerySchema = z
  .object({
    bbox: commaList(box),
    activity: commaList(z.array(z.enum(ACTIVITIES))),
    type: commaList(z.array(z.enum(SPOT_TYPES))),
    minDepth: depth,
    maxDepth: depth,
    ...forEachNeed(() => queryParam(z.literal('yes'))),
  })
  .refine(({ minDepth = 0, maxDepth = Infinity }) => minDepth <= maxDepth, {
    path: ['minDepth'],
    message: 'Must not be greater than maxDepth',
  });

export type SpotQuery = z.output<typeof spotQuerySchema>;

/** The parameters of `GET /spots/search`. */
export const searchQuerySchema = spotQuerySchema.safeExtend({
  q: text(0, SEARCH_LIMITS.queryMax),
  limit: queryParam(wholeNumberParam.pipe(z.number().min(1).max(SPOT_LIMITS.catalogueMax))),
});

export function filterFromQuery(query: SpotQuery): SpotFilter {
  return {
    activities: query.activity ?? [],
    types: query.type ?? [],
    minDepth: query.minDepth ?? null,
    maxDepth: query.maxDepth ?? null,
    ...forEachNeed((need) => query[need] === 'yes'),
    only: null,
  };
}
