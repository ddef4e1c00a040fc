import type { SearchReply } from '@waterspot/core/spots/query';
import { spotReplySchema } from '@waterspot/core/spots/schemas';
import { z } from 'zod';

// These describe the long replies in the OpenAPI document. No request pays for checking them.

const number = (name: string) => z.number().describe(name);

export const spotListSchema = z.object({ spots: z.array(spotReplySchema) });

export const searchReplySchema = z.object({
  spots: z.array(spotReplySchema.extend({ rank: number('Lower is a better match') })),
  total: number('How many match, whatever the limit'),
  hiddenCount: number('How many more would match without the filters'),
  point: z.object({ lat: z.number(), lng: z.number() }).optional().describe('When the query is a pair of coordinates'),
}) satisfies z.ZodType<SearchReply>;
