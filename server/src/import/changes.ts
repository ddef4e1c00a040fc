import { isDeepStrictEqual } from 'node:util';
import type { ImportedFacts, Spot } from '@waterspot/core/spots/spot';
import type { FileSpot } from './rows';
import type { Field } from './spotSheet';

export interface Difference {
  /** What may be written. */
  changes: Partial<ImportedFacts>;
  /** The fields that differ but stay, because someone has changed them. */
  kept: Field[];
}

/**
 * The one rule for bringing a spot up to date from a file. A field stays as it is if an approved edit changed it, or
 * if it no longer has the value that was `shipped` with an earlier list.
 */
export function differenceOf(spot: Spot, { facts, stated }: FileSpot, shipped: ImportedFacts = spot): Difference {
  const difference: Difference = { changes: {}, kept: [] };
  for (const field of stated) {
    if (isDeepStrictEqual(spot[field], facts[field])) continue;
    if (spot.corrected.includes(field) || !isDeepStrictEqual(spot[field], shipped[field])) difference.kept.push(field);
    else Object.assign(difference.changes, { [field]: facts[field] });
  }
  return difference;
}
