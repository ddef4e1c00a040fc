import { z } from 'zod';

export const configReplySchema = z.object({
  /** Where shared links point, without a trailing slash. */
  publicUrl: z.string().nullable(),
  /** A template with `{z}`, `{x}` and `{y}` for the web map's base layer. */
  tileUrl: z.string().nullable(),
  tileAttribution: z.string().nullable(),
  supportUrl: z.string().nullable(),
  /** True under `try`, which has a trial sign-in. */
  trial: z.boolean(),
});

/** The reply to `GET /config`: what the operator has set that the app needs. Null means not set. */
export type ConfigReply = z.infer<typeof configReplySchema>;
