import { fromRow } from '@waterspot/core/spots/rows';
import type { Crowd } from '@waterspot/core/spots/crowd';
import type { Spot } from '@waterspot/core/spots/spot';

// Written by hand because it runs for every crowd at start-up, where a schema library costs too much without a JIT.
function isCrowd(crowd: unknown): crowd is Crowd {
  return (
    Array.isArray(crowd) &&
    typeof crowd[0] === 'string' &&
    (crowd[1] === null || typeof crowd[1] === 'number') &&
    (crowd[2] === null || typeof crowd[2] === 'number') &&
    typeof crowd[3] === 'number' &&
    typeof crowd[4] === 'number'
  );
}

export function isCrowdList(value: unknown): value is Crowd[] {
  return Array.isArray(value) && value.every(isCrowd);
}

export interface ReadRows {
  spots: Spot[];
  /** The ids of spots of a kind that only a newer release knows. */
  unknown: string[];
}

/** Null unless `rows` is a list of catalogue rows. */
export function readRows(rows: unknown): ReadRows | null {
  if (!Array.isArray(rows) || !rows.every(Array.isArray)) return null;
  const read: ReadRows = { spots: [], unknown: [] };
  try {
    for (const row of rows) {
      const spot = fromRow(row);
      if (spot === null) read.unknown.push(row[0]);
      else read.spots.push(spot);
    }
  } catch {
    return null;
  }
  return read;
}
