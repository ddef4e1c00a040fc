import type { Crowd } from './crowd';
import type { SpotRow } from './rows';
import type { Spot } from './spot';

/** The reply to `GET /catalogue?epoch=&since=&crowdTag=`. */
export interface CatalogueReply {
  /** Names one history of revisions. It changes when a database is replaced or restored. */
  epoch: string;
  revision: number;
  /** True when `rows` is the whole catalogue rather than the changes after `since`. */
  full: boolean;
  rows: SpotRow[];
  removed: string[];
  crowdTag: string;
  /** Every spot with a recent report or a reservation this hour. Left out while `crowdTag` is the one asked with. */
  crowds?: Crowd[];
}

/**
 * Changed spots keep their place and new ones go last, which keeps the map's clusters still. Without a change the same
 * array comes back, so nothing computed from it is redone.
 */
export function mergeChanges<T extends Spot>(
  spots: readonly T[],
  changed: readonly T[],
  removed: readonly string[],
): readonly T[] {
  if (changed.length === 0 && removed.length === 0) return spots;
  const byId = new Map(spots.map((spot) => [spot.id, spot]));
  for (const spot of changed) byId.set(spot.id, spot);
  for (const id of removed) byId.delete(id);
  return [...byId.values()];
}
