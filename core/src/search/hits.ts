import { metresBetween, type Position } from '../geo/position';

interface Named extends Position {
  id: string;
  name: string;
}

export interface Hit<T> {
  spot: T;
  /** 0 is the exact name; then come prefixes, then the rest. */
  rank: number;
}

interface Measured<T> extends Hit<T> {
  metres: number;
}

/** A little under the length of a degree of latitude, so that the product never exceeds a true distance. */
const METRES_PER_DEGREE = 111_000;

function comesBefore(spot: Named, rank: number, metres: number, other: Measured<Named>): boolean {
  if (rank !== other.rank) return rank < other.rank;
  if (metres !== other.metres) return metres < other.metres;
  return spot.name === other.spot.name ? spot.id < other.spot.id : spot.name < other.spot.name;
}

/** Keeps the best hits offered: by rank, then distance, then name. Most are turned away without being measured. */
export function shortlist<T extends Named>(
  limit: number,
  near: Position | null,
): { offer(spot: T, rank: number): void; hits(): Hit<T>[] } {
  const best: Measured<T>[] = [];
  let worst: Measured<T> | undefined;
  return {
    offer(spot, rank) {
      if (worst !== undefined && rank >= worst.rank) {
        if (rank > worst.rank) return;
        if (near === null) {
          if (spot.name > worst.spot.name) return;
        } else {
          const northward = (spot.lat - near.lat) * METRES_PER_DEGREE;
          if (northward > worst.metres || -northward > worst.metres) return;
        }
      }
      const metres = near === null ? 0 : metresBetween(near, spot);
      let at = best.length;
      while (at > 0 && comesBefore(spot, rank, metres, best[at - 1]!)) at--;
      if (at >= limit) return;
      best.splice(at, 0, { spot, rank, metres });
      if (best.length > limit) best.pop();
      if (best.length === limit) worst = best[limit - 1];
    },
    hits: () => best.map(({ spot, rank }) => ({ spot, rank })),
  };
}

/** The order in which `find` would have given them. The server never learns where the user is, so the phone sorts. */
export function orderHits<T extends Named>(hits: readonly Hit<T>[], near: Position | null, limit = Infinity): Hit<T>[] {
  const list = shortlist<T>(limit, near);
  for (const { spot, rank } of hits) list.offer(spot, rank);
  return list.hits();
}
