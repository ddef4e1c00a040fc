import { z } from 'zod';
import { authoredSchema } from '../content/authored';
import { writeKeySchema } from '../content/receipt';
import { mediaIdSchema, mediaKind } from '../media/rules';
import { PAGE_LIMITS } from '../paging';
import { text } from '../text';
import { roomIdSchema } from './rooms';

export const CHAT_LIMITS = {
  textLength: 500,
  /** A member sends at most `burst` messages in `burstMs`, over all rooms and servers. */
  burst: 10,
  burstMs: 10_000,
  usualPage: 50,
} as const;

export const joinSchema = z.object({ roomId: roomIdSchema });

export const typedMessageSchema = z.object({ text: text(1, CHAT_LIMITS.textLength) });

export const newMessageSchema = typedMessageSchema.extend({
  roomId: roomIdSchema,
  mediaId: mediaIdSchema.refine((id) => mediaKind(id) === 'photo', 'Must be a photo').nullish(),
  /** Sent again unchanged after a lost acknowledgement, it gives the first message back. */
  key: writeKeySchema.optional(),
  /** As `key`, but it makes one message whatever is changed, and `GET /receipts/:key` says whether it arrived. */
  draftKey: writeKeySchema.optional(),
});

export const chatMessageSchema = authoredSchema.extend({
  roomId: roomIdSchema,
  /** The message's place in its room, from 1. A reader is not given every number. */
  seq: z.number(),
  text: z.string(),
  mediaId: z.string().nullable(),
});

const seqSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

export const historyQuerySchema = z
  .object({
    after: seqSchema.optional(),
    before: seqSchema.optional(),
    limit: z.coerce.number().int().min(1).max(PAGE_LIMITS.most).default(CHAT_LIMITS.usualPage),
  })
  .refine(({ after, before }) => after === undefined || before === undefined, 'Give after or before, not both');

/** Every message that the reader may see numbered `from` to `through`, oldest first. */
export const historySchema = z.object({
  messages: z.array(chatMessageSchema),
  from: z.number(),
  through: z.number(),
  /** Whether there is another page in the direction that was asked for. */
  more: z.boolean(),
});

export type NewMessage = z.output<typeof newMessageSchema>;
export type ChatMessage = z.output<typeof chatMessageSchema>;
export type HistoryQuery = z.output<typeof historyQuerySchema>;
export type History = z.output<typeof historySchema>;
