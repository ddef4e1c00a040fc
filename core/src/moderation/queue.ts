import { z } from 'zod';
import { TARGET_TYPES } from '../content/authored';
import { REASONS } from './reports';

/** A hidden item or a muted member, as an operator sees it. It never says who reported. */
export const queueEntrySchema = z.object({
  /** Its place in the queue. */
  id: z.string(),
  targetType: z.enum(TARGET_TYPES),
  targetId: z.string(),
  /** The author's, or the muted member's own. Null for a deleted member and for a spot. */
  nickname: z.string().nullable(),
  /** A post's title, a spot's name, or the name of a review's spot. */
  title: z.string().nullable(),
  text: z.string().nullable(),
  stars: z.number().nullable(),
  mediaIds: z.array(z.string()),
  createdAt: z.string(),
  /** The open reports, commonest reason first. */
  reasons: z.array(z.object({ reason: z.enum(REASONS), count: z.number() })),
});

export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** For a member, `restore` unmutes them and `remove` keeps them muted. */
export const verdictSchema = z.enum(['restore', 'remove']);
export type Verdict = z.infer<typeof verdictSchema>;

export const badgeInputSchema = z.object({ verified: z.boolean() });
