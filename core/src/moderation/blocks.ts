import { z } from 'zod';
import { idSchema } from '../paging';

export const blockInputSchema = z.object({ blockedId: idSchema });

export const blockSchema = z.object({
  /** The blocked member's id. */
  id: z.string(),
  nickname: z.string().nullable(),
  createdAt: z.string(),
});

export type Block = z.infer<typeof blockSchema>;
