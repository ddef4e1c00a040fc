import { z } from 'zod';

/** What every review, post, comment and chat message says about who wrote it. */
export const authoredSchema = z.object({
  id: z.string(),
  /** Null, like `nickname`, once the author has deleted their account. */
  authorId: z.string().nullable(),
  nickname: z.string().nullable(),
  /** Only its author and operators are ever given a hidden item. */
  hidden: z.boolean(),
  createdAt: z.string(),
});

export type Authored = z.infer<typeof authoredSchema>;

export const TARGET_TYPES = ['post', 'comment', 'review', 'chat', 'user', 'spot'] as const;

/** Anything that can be reported. */
export interface Target {
  type: (typeof TARGET_TYPES)[number];
  id: string;
}
