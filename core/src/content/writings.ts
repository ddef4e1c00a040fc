import { z } from 'zod';
import { authoredSchema } from './authored';

export const WRITING_TYPES = ['review', 'comment'] as const;
export type WritingType = (typeof WRITING_TYPES)[number];

/** A member's own review or comment, as their list of them shows it. */
export const writingSchema = authoredSchema.extend({
  text: z.string(),
  stars: z.number().nullable(),
  mediaIds: z.array(z.string()),
  /** Its spot or post. Null while the member cannot see that. */
  place: z.object({ id: z.string(), name: z.string() }).nullable(),
});

export type Writing = z.infer<typeof writingSchema>;
