import table from './countyOutlines.json';
import { indexOutlines, type Outlines } from './outlines';
import type { Position } from './position';

/** The table's name for the part of North Korea that lies within reach. */
export const ABROAD = 'abroad';

/** The reef 왕돌초 lies 23 km out, and Tsushima 47 km from the nearest Korean islet. */
const SEA_REACH_M = 30_000;

let index: Outlines | undefined;
const outlines = (): Outlines => (index ??= indexOutlines(table));

/** `경기도 가평군`: the county that holds the position or, at sea, the nearest. Null abroad and on the open sea. */
export function countyAt(position: Position): string | null {
  const county = outlines().holding(position) ?? outlines().nearest(position, SEA_REACH_M);
  return county === ABROAD ? null : county;
}

/** Right to a few hundred metres. Small islands count as sea. */
export function isOnLand(position: Position): boolean {
  return outlines().holding(position) !== null;
}
