import { z } from 'zod';
import { TARGET_TYPES } from '../content/authored';
import { idSchema } from '../paging';
import { REASONS } from './reports';

const messageSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  text: z.string(),
  mediaId: z.string().nullable(),
  createdAt: z.string(),
});

/** What an item said at one time. */
const versionSchema = z.object({
  /** A post's title, a spot's name, or the name of a review's spot. */
  title: z.string().nullable(),
  text: z.string().nullable(),
  stars: z.number().nullable(),
  mediaIds: z.array(z.string()),
  /** Of a member: their latest chat messages, newest first. */
  messages: z.array(messageSchema),
});

/** An item, a spot or a member as an operator sees it now. */
export const inspectedSchema = versionSchema.extend({
  targetType: z.enum(TARGET_TYPES),
  targetId: z.string(),
  /** False for a spot that no member added. */
  hasAuthor: z.boolean(),
  /** The author's, or the member's own. Null also for a deleted member. */
  nickname: z.string().nullable(),
  /** Whether the author is. */
  suspended: z.boolean(),
  /** For a member, muted. */
  hidden: z.boolean(),
  /** A comment's post, a review's spot or a message's room, which has no name but its id. */
  place: z.object({ type: z.enum(['post', 'spot', 'room']), id: z.string(), name: z.string().nullable() }).nullable(),
  createdAt: z.string(),
});

/** Something reported, hidden or muted. It never says who reported. */
export const queueEntrySchema = inspectedSchema.extend({
  /** Its place in the queue. */
  id: z.string(),
  /** The open reports, commonest reason first. */
  reasons: z.array(z.object({ reason: z.enum(REASONS), count: z.number() })),
  /** What it said when it was reported, where that has changed since. Oldest first. */
  reportedAs: z.array(versionSchema),
});

export const targetParamsSchema = z.object({ type: z.enum(TARGET_TYPES), id: idSchema });

export const decisionSchema = z.object({
  /** `restore` also dismisses the reports. For a member, it unmutes them, and `remove` mutes them or keeps them so. */
  verdict: z.enum(['restore', 'remove']),
  /** Refuses a removal if the target is no longer in the queue, as after another operator's answer. */
  ifWaiting: z.boolean().optional(),
});

/** How much waits for an operator. */
export const backlogSchema = z.object({ reported: z.number(), edits: z.number() });

export const badgeInputSchema = z.object({ verified: z.boolean() });

export type Version = z.infer<typeof versionSchema>;
export type Inspected = z.infer<typeof inspectedSchema>;
export type QueueEntry = z.infer<typeof queueEntrySchema>;
export type Decision = z.infer<typeof decisionSchema>;
export type Verdict = Decision['verdict'];
export type Backlog = z.infer<typeof backlogSchema>;
