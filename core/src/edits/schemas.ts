import { z } from 'zod';
import { IN_KOREA } from '../spots/inKorea';
import { idSchema, pageQuerySchema } from '../paging';
import { spotFactsSchema, spotReplySchema } from '../spots/schemas';
import { optionalText, text } from '../text';
import { FACT_NAMES, type FactChanges, type FactName } from './changes';

export const EDIT_LIMITS = { reasonMin: 10, reasonMax: 300, noteMax: 300 } as const;

export const EDIT_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type EditStatus = (typeof EDIT_STATUSES)[number];

const reason = text(EDIT_LIMITS.reasonMin, EDIT_LIMITS.reasonMax);

/** The Request Edit form: all of a spot's facts, and why they should change. */
export const editFormSchema = spotFactsSchema.extend({ reason }).check(IN_KOREA);

export const editRequestInputSchema = z.object({
  // `partial` alone would fill a left-out field with its default, and so ask for it to be erased.
  changes: spotFactsSchema.required().partial().strict(),
  reason,
});

export const myEditsQuerySchema = pageQuerySchema.extend({ spotId: idSchema.optional() });

export type MyEditsQuery = z.output<typeof myEditsQuerySchema>;

export const editDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved'), note: optionalText(EDIT_LIMITS.noteMax) }),
  z.object({ status: z.literal('rejected'), note: text(1, EDIT_LIMITS.noteMax) }),
]);

export type EditDecision = z.output<typeof editDecisionSchema>;

const factMask = Object.fromEntries(FACT_NAMES.map((name) => [name, true])) as Record<FactName, true>;
const someFacts: z.ZodType<FactChanges, FactChanges> = spotReplySchema.pick(factMask).partial();

export const editRequestSchema = z.object({
  id: z.string(),
  spotId: z.string(),
  spotName: z.string(),
  changes: someFacts,
  /** What the changed fields held when the request was made. */
  before: someFacts,
  reason: z.string(),
  status: z.enum(EDIT_STATUSES),
  reviewNote: z.string().nullable(),
  createdAt: z.string(),
  reviewedAt: z.string().nullable(),
});

export type EditRequest = z.infer<typeof editRequestSchema>;

/** A request as an operator sees it. */
export const pendingEditSchema = editRequestSchema.extend({
  /** The requester's; null once they have deleted their account. */
  nickname: z.string().nullable(),
  /** The present value of each requested field that no longer holds what the requester saw. */
  changedSince: someFacts,
});

export type PendingEdit = z.infer<typeof pendingEditSchema>;
