import { fromRow, type SpotRow } from '@waterspot/core/spots/catalogue';
import type { Crowd } from '@waterspot/core/spots/crowd';
import type { Spot } from '@waterspot/core/spots/spot';

// Written by hand because these run for every spot at start-up, where a schema library costs too much without a JIT.

/** Checks the columns that `fromRow` passes on as they are. */
function isRow(row: unknown): row is SpotRow {
  return (
    Array.isArray(row) &&
    typeof row[2] === 'number' &&
    typeof row[3] === 'number' &&
    typeof row[4] === 'string' &&
    typeof row[7] === 'string' &&
    (row[8] === null || typeof row[8] === 'number') &&
    typeof row[10] === 'string' &&
    typeof row[11] === 'string' &&
    typeof row[12] === 'string' &&
    typeof row[15] === 'number' &&
    typeof row[16] === 'number' &&
    Array.isArray(row[17])
  );
}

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

/** Null unless `rows` is a list of catalogue rows. */
export function spotsOfRows(rows: unknown): Spot[] | null {
  if (!Array.isArray(rows) || !rows.every(isRow)) return null;
  try {
    return rows.map(fromRow);
  } catch {
    return null;
  }
}
