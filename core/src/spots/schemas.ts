import { z } from 'zod';
import { zoneSchema } from '../zones/zones';
import { FIELD_NAMES, partsOfFields, SPOT_FIELDS, type FieldName } from './fields';
import type { Spot } from './spot';

/** The rules for a spot's facts, shared by the forms and the API. */
export const spotFactsSchema = z.object(partsOfFields('member'));

/** The rules for an imported row. */
export const importedFactsSchema = spotFactsSchema.extend(partsOfFields('imported'));

/** What a member's spot has in place of the facts that only files hold. */
export const NOTHING_IMPORTED = z.object(partsOfFields('imported')).parse({});

const values = Object.fromEntries(FIELD_NAMES.map((name) => [name, SPOT_FIELDS[name].cell.value]));

/** A spot as `GET /spots` gives it. */
export const spotReplySchema = z.object({
  ...(values as { [Name in FieldName]: z.ZodType<Spot[Name], Spot[Name]> }),
  hidden: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
  headcount: z.number().nullable(),
  headcountAgeMin: z.number().nullable(),
  planned: z.number(),
});

export type SpotReply = z.infer<typeof spotReplySchema>;

/** A spot as `GET /spots/:id` gives it. */
export const spotDetailSchema = spotReplySchema.extend({
  zonesNear: z.array(zoneSchema.pick({ name: true, kind: true }).extend({ distanceM: z.number() })),
});

/** A copy with a spot's declared fields and nothing else, whatever more `spot` carries. */
export function fieldsOf(spot: Spot): Spot {
  const copy: Record<string, unknown> = {};
  for (const name of FIELD_NAMES) copy[name] = spot[name];
  return copy as Spot;
}
