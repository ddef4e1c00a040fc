import { z } from 'zod';
import type { RoomId } from '../chat/rooms';
import { text } from '../text';

/** Holds facts rather than sentences, since the app words it in the phone's language. */
export type Alert =
  | { kind: 'comment'; postId: string; nickname: string; excerpt: string }
  | { kind: 'chat'; roomId: RoomId; nickname: string; excerpt: string }
  | { kind: 'edit'; editRequestId: string; spotId: string; status: 'approved' | 'rejected' };

const EXCERPT_LENGTH = 80;

export function excerptOf(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  return characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '');
}

/** The post, room or edit request that an alert is about. */
export function subjectOf(alert: Alert): string {
  if (alert.kind === 'comment') return alert.postId;
  return alert.kind === 'chat' ? alert.roomId : alert.editRequestId;
}

export const deviceTokenSchema = z.object({ token: text(1, 4096) });
