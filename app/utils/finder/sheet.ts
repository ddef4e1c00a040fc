import { SIZE, SPACE } from '@/constants/tokens';

/** Where the list sheet can rest, lowest first. */
export const SHEET_STOPS = ['folded', 'half', 'full'] as const;
export type SheetStop = (typeof SHEET_STOPS)[number];
export type SheetHeights = Record<SheetStop, number>;

export const FOLDED_HEIGHT = SIZE.target + SPACE.lg;

export function sheetHeights(screenHeight: number, topRoom: number): SheetHeights {
  const full = Math.max(3 * FOLDED_HEIGHT, screenHeight - topRoom);
  const half = Math.max(2 * FOLDED_HEIGHT, Math.min(Math.round(screenHeight / 2), full - FOLDED_HEIGHT));
  return { folded: FOLDED_HEIGHT, half, full };
}
