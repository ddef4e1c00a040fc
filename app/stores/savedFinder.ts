import { conditionsSchema, type Conditions } from '@waterspot/core/spots/filter';
import { z } from 'zod';
import { PLACE_KINDS } from '@/utils/finder/pickedPlace';

/** The depths that the filter's sheet offers. A query can ask for any others. */
export const DEPTH_BANDS = {
  shallow: { minDepth: null, maxDepth: 1.5 },
  deep: { minDepth: 5, maxDepth: null },
  veryDeep: { minDepth: 20, maxDepth: null },
} as const;

const choicesSchema = conditionsSchema.extend({ favorites: z.boolean().default(false) });

/** What the user has switched on. One set of choices serves the map, the list and search. */
export type Choices = z.output<typeof choicesSchema>;

export const NO_CHOICES: Choices = choicesSchema.parse({});

const position = { lat: z.number(), lng: z.number() };
const placeSchema = z.object({ ...position, label: z.string(), kind: z.enum(PLACE_KINDS) });

const sortSchema = z.enum(['distance', 'depth']);

const querySchema = z.object({
  text: z.string(),
  words: z.string().nullable(),
  /** The groups of the filter that it set, and that the user has not changed since. */
  groups: z.array(conditionsSchema.keyof()),
  /**
   * What undoing it puts back. `origin` is there only while the list measures from the query's place,
   * and `sort` while it is in the query's order.
   */
  before: z.object({
    conditions: conditionsSchema,
    origin: placeSchema.nullable().optional(),
    sort: sortSchema.optional(),
  }),
});

/** A submitted search that still narrows the map. */
export type StandingQuery = z.output<typeof querySchema>;

/** A damaged part reads as its default, and costs none of the others. */
export const savedFinderSchema = z.object({
  choices: choicesSchema.catch(NO_CHOICES),
  /** Null until the map has first moved. */
  camera: z
    .object({ ...position, zoom: z.number() })
    .nullable()
    .catch(null),
  /** Where the list measures from. Null is the user's own position. */
  origin: placeSchema.nullable().catch(null),
  sort: sortSchema.catch('distance'),
  query: querySchema.nullable().catch(null),
});

export type FinderState = z.output<typeof savedFinderSchema>;

const bandSchema = z.object({ choices: z.looseObject({ depth: z.enum(['shallow', 'deep', 'veryDeep']) }) });

/** Version 1 named one of the depth bands. */
export function migrateFinder(saved: unknown): unknown {
  const choices = bandSchema.safeParse(saved).data?.choices;
  if (choices === undefined) return saved;
  const depths: Partial<Conditions> = DEPTH_BANDS[choices.depth];
  return { ...(saved as object), choices: { ...choices, ...depths } };
}
