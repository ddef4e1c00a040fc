import { z } from 'zod';
import { roomIdSchema } from '../chat/rooms';
import { idSchema } from '../paging';
import { text } from '../text';

const words = { nickname: z.string(), excerpt: z.string() };

/** Holds facts rather than sentences, since the app words it in the phone's language. */
const alertSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('comment'), postId: z.string(), ...words }),
  z.object({ kind: z.literal('chat'), roomId: roomIdSchema, ...words }),
  z.object({
    kind: z.literal('edit'),
    editRequestId: z.string(),
    spotId: z.string(),
    status: z.enum(['approved', 'rejected']),
  }),
  z.object({
    kind: z.literal('reservation'),
    reservationId: z.string(),
    spotId: z.string(),
    spotName: z.string(),
    date: z.string(),
    hour: z.number(),
  }),
]);

export type Alert = z.infer<typeof alertSchema>;

/** In one reply. The rest come once these are seen. */
export const MOST_UNSEEN = 20;

const namedAlertSchema = z.object({ id: z.string(), alert: alertSchema });
export const unseenAlertsSchema = z.object({ items: z.array(namedAlertSchema) });
export const seenAlertsSchema = z.object({ ids: z.array(idSchema).min(1).max(MOST_UNSEEN) });

export type NamedAlert = z.infer<typeof namedAlertSchema>;

const EXCERPT_LENGTH = 80;

export function excerptOf(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  return characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '');
}

/** The post, room, edit request or reservation that an alert is about. */
export function subjectOf(alert: Alert): string {
  if (alert.kind === 'comment') return alert.postId;
  if (alert.kind === 'reservation') return alert.reservationId;
  return alert.kind === 'chat' ? alert.roomId : alert.editRequestId;
}

export const deviceTokenSchema = z.object({ token: text(1, 4096) });
