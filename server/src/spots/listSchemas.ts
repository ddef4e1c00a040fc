import { spotReplySchema } from '@waterspot/core/spots/schemas';
import { z } from 'zod';

// These describe the long replies in the OpenAPI document. No request pays for checking them.

export const spotListSchema = z.object({ spots: z.array(spotReplySchema) });
