import { z } from 'zod';
import { reportInputSchema } from './reports';

/** The person to suspend is named by anything of theirs, so that a deleted author can be suspended too. */
export const suspensionInputSchema = reportInputSchema.omit({ reason: true });

export const suspensionSchema = z.object({
  id: z.string(),
  /** Of the account that the person has now. Null while they have none. */
  nickname: z.string().nullable(),
  /** How many of their items it hides. */
  takenDown: z.number(),
  createdAt: z.string(),
});

export type Suspension = z.infer<typeof suspensionSchema>;
