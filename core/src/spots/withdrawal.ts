import { z } from 'zod';

/** Whether the member who asks added the spot. Nobody but an operator is told who else did. */
export const authorshipSchema = z.object({ mine: z.boolean() });

/** False when others had contributed, so that the spot stays and only its author's file is gone. */
export const withdrawalSchema = z.object({ removed: z.boolean() });

export type Authorship = z.infer<typeof authorshipSchema>;
export type Withdrawal = z.infer<typeof withdrawalSchema>;
