import { z } from 'zod';
import type { Language } from '../places/locality';
import { PROVINCES, type ProvinceCode } from '../places/provinces';

export const NATIONWIDE = 'nationwide';

/** A province's room is named by the province's code. */
export type RoomId = typeof NATIONWIDE | ProvinceCode;

export const ROOM_IDS: readonly RoomId[] = [NATIONWIDE, ...PROVINCES.map(({ code }) => code)];

export const roomIdSchema = z.enum(ROOM_IDS);

export function roomName(roomId: RoomId, language: Language): string {
  const province = PROVINCES.find(({ code }) => code === roomId) ?? { short: '전국', english: 'Nationwide' };
  return language === 'ko' ? province.short : province.english;
}
