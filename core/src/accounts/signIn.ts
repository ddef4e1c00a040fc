import { z } from 'zod';
import { text } from '../text';
import { PROVIDERS } from './member';
import { nicknameSchema } from './nickname';

/** The trial subject whose account is an operator's. */
export const TRIAL_OPERATOR = 'operator';

export const loginSchema = z.object({
  provider: z.enum(PROVIDERS),
  identityToken: z.string().min(1).max(8192),
  /** Apple's, so that the server can revoke the sign-in when the account is deleted. */
  authorizationCode: z.string().max(1024).nullish(),
});

/** With `needsProfile`, the token is good only for `POST /auth/profile`. */
export const loginReplySchema = z.object({ token: z.string(), needsProfile: z.boolean() });

export const profileSchema = z.object({
  birthYear: z.number().int().min(1900).max(9999),
  nickname: nicknameSchema,
  birthdayPassed: z.boolean().optional(),
});

export const profileReplySchema = z.object({ token: z.string() });

export const trialRequestSchema = z.object({ provider: z.enum(PROVIDERS), subject: text(1, 64) });

export const trialReplySchema = z.object({ identityToken: z.string() });

export type Login = z.infer<typeof loginSchema>;
export type LoginReply = z.infer<typeof loginReplySchema>;
export type Profile = z.infer<typeof profileSchema>;
export type TrialRequest = z.infer<typeof trialRequestSchema>;
