import { z } from 'zod';

export const HEADCOUNT_LIMITS = { least: 0, most: 500, everyMin: 15, spotsAtOnce: 10 } as const;

export const headcountSchema = z.object({
  count: z.number().int().min(HEADCOUNT_LIMITS.least).max(HEADCOUNT_LIMITS.most),
});

/** Only its reporter is ever given a report, and it names neither them nor a time. */
export const headcountReportSchema = z.object({ id: z.string(), spotId: z.string(), count: z.number() });

export type HeadcountReport = z.infer<typeof headcountReportSchema>;

/** A half is rounded up. Null without any count. */
export function medianOf(counts: readonly number[]): number | null {
  if (counts.length === 0) return null;
  const sorted = [...counts].sort((a, b) => a - b);
  return Math.ceil((sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2);
}
