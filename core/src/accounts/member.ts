import { z } from 'zod';

export const PROVIDERS = ['apple', 'google', 'kakao'] as const;

export type Provider = (typeof PROVIDERS)[number];
export type Role = Member['role'];

export const memberSchema = z.object({
  id: z.string(),
  provider: z.enum(PROVIDERS),
  nickname: z.string(),
  role: z.enum(['member', 'operator']),
  notifyComments: z.boolean(),
  notifyChat: z.boolean(),
  /** There only while an operator has suspended them. */
  suspended: z.boolean().optional(),
});

/** The signed-in person, as only they see it. The reply to `GET /me` and `PATCH /me`. */
export type Member = z.infer<typeof memberSchema>;

export const memberChangesSchema = z
  .strictObject({ notifyComments: z.boolean().optional(), notifyChat: z.boolean().optional() })
  .refine((changes) => Object.keys(changes).length > 0, 'Give notifyComments, notifyChat or both');

export type MemberChanges = z.infer<typeof memberChangesSchema>;
