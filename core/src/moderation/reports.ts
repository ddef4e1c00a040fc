import { z } from 'zod';
import { TARGET_TYPES } from '../content/authored';
import { idSchema } from '../paging';

/** Open reports by this many people hide an item, or mute a member. */
export const REPORTS_TO_HIDE = 5;

export const REASONS = ['spam', 'abuse', 'danger', 'false_info', 'other'] as const;
export type Reason = (typeof REASONS)[number];

export const reportInputSchema = z.object({
  targetType: z.enum(TARGET_TYPES),
  targetId: idSchema,
  reason: z.enum(REASONS),
});

export type ReportInput = z.infer<typeof reportInputSchema>;

/** Only its reporter is ever given a report. */
export const reportSchema = reportInputSchema.extend({
  id: z.string(),
  status: z.enum(['open', 'closed']),
  createdAt: z.string(),
});

export type Report = z.infer<typeof reportSchema>;
