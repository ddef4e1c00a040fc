import type { CatalogueReply } from '@waterspot/core/spots/catalogue';
import type { SearchReply } from '@waterspot/core/spots/query';
import { spotReplySchema } from '@waterspot/core/spots/schemas';
import { rowSchema } from '@waterspot/core/spots/rows';
import { z } from 'zod';

// These describe the long replies in the OpenAPI document. No request pays for checking them.

const text = (name: string) => z.string().describe(name);
const number = (name: string) => z.number().describe(name);

export const spotListSchema = z.object({ spots: z.array(spotReplySchema) });

export const searchReplySchema = z.object({
  spots: z.array(spotReplySchema.extend({ rank: number('Lower is a better match') })),
  total: number('How many match, whatever the limit'),
  hiddenCount: number('How many more would match without the filters'),
  point: z.object({ lat: z.number(), lng: z.number() }).optional().describe('When the query is a pair of coordinates'),
}) satisfies z.ZodType<SearchReply>;

const crowdSchema = z.tuple([
  text('The spot'),
  number('The median of recent reports').nullable(),
  number('The latest report, in minutes since 1970').nullable(),
  number('People with a reservation'),
  number('The hour of those reservations, in hours since 1970'),
]);

export const catalogueReplySchema = z.object({
  epoch: text('Changes when the database is replaced or restored'),
  revision: number('Pass it as `since` next time'),
  full: z.boolean().describe('Whether `rows` is every spot, not the changes'),
  rows: z.array(rowSchema).describe('Later releases may append columns and codes'),
  removed: z.array(z.string()),
  crowdTag: z.string(),
  crowds: z.array(crowdSchema).optional().describe('Left out while `crowdTag` is the one asked with'),
}) satisfies z.ZodType<CatalogueReply>;
