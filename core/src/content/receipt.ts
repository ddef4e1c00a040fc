import { z } from 'zod';

/** A client's own name for one write. */
export const writeKeySchema = z.string().max(100);

/** `recordId` is null unless the write has arrived. */
export const receiptSchema = z.object({ recordId: z.string().nullable() });

export type Receipt = z.infer<typeof receiptSchema>;
