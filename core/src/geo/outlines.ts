import { LONGITUDE_SCALE, METRES_PER_DEGREE, squaredToSegment } from './flat';
import type { Position } from './position';

/** Named areas. A ring is east and north moves of `step` degrees, the first from 0° 0°, and ends where it began. */
export interface OutlineTable {
  step: number;
  areas: Record<string, number[][]>;
}

export interface Outlines {
  /** The area that holds the position. Where two overlap, the earlier. */
  holding(position: Position): string | null;
  /** The area whose edge is nearest, if one is within reach. */
  nearest(position: Position, reachM: number): string | null;
}

/** About 450 m. A question looks only at the edges that run through its own east-west band, or those beside it. */
const BAND_DEGREES = 0.004;
const NO_EDGES: readonly number[] = [];

export function indexOutlines({ step, areas }: OutlineTable): Outlines {
  const bandHeight = BAND_DEGREES / step;
  // Edge i runs from point i - 1 to point i. A band lists its edges area by area.
  const xs: number[] = [];
  const ys: number[] = [];
  const owners: string[] = [];
  const bands = new Map<number, number[]>();

  for (const [name, rings] of Object.entries(areas)) {
    for (const moves of rings) {
      for (let i = 0, x = 0, y = 0; i < moves.length; i += 2) {
        const from = (y / bandHeight) | 0;
        xs.push((x += moves[i]!));
        ys.push((y += moves[i + 1]!));
        const edge = owners.push(name) - 1;
        if (i === 0) continue;
        const to = (y / bandHeight) | 0;
        for (let band = from < to ? from : to, last = from < to ? to : from; band <= last; band++) {
          const edges = bands.get(band);
          if (edges) edges.push(edge);
          else bands.set(band, [edge]);
        }
      }
    }
  }

  function holding({ lat, lng }: Position): string | null {
    const x = lng / step;
    const y = lat / step;
    const edges = bands.get((y / bandHeight) | 0) ?? NO_EDGES;
    // A ray to the east leaves the area that it starts in an odd number of times.
    let odd: string | null = null;
    for (let i = 0; i < edges.length; i++) {
      const edge = edges[i]!;
      const y1 = ys[edge - 1]!;
      const y2 = ys[edge]!;
      if (y1 > y === y2 > y) continue;
      const x1 = xs[edge - 1]!;
      if (x1 + ((y - y1) / (y2 - y1)) * (xs[edge]! - x1) < x) continue;
      if (odd === null) odd = owners[edge]!;
      else if (odd === owners[edge]) odd = null;
      else break;
    }
    return odd;
  }

  function nearest({ lat, lng }: Position, reachM: number): string | null {
    const x = lng / step;
    const y = lat / step;
    const home = (y / bandHeight) | 0;
    let reach = reachM / METRES_PER_DEGREE / step;
    let found: string | null = null;
    // Bands are taken in turn, north and south of home, until they lie farther off than the best edge so far.
    for (let turn = 1; ((turn >> 1) - 1) * bandHeight < reach; turn++) {
      const edges = bands.get(home + (turn % 2 ? -(turn >> 1) : turn >> 1)) ?? NO_EDGES;
      for (let i = 0; i < edges.length; i++) {
        const edge = edges[i]!;
        const x1 = (xs[edge - 1]! - x) * LONGITUDE_SCALE;
        const x2 = (xs[edge]! - x) * LONGITUDE_SCALE;
        if (x1 > reach ? x2 > reach : x1 < -reach && x2 < -reach) continue;
        const squared = squaredToSegment(x1, ys[edge - 1]! - y, x2, ys[edge]! - y);
        if (squared >= reach * reach) continue;
        reach = Math.sqrt(squared);
        found = owners[edge]!;
      }
    }
    return found;
  }

  return { holding, nearest };
}
