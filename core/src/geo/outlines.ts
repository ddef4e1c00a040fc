import { LONGITUDE_SCALE, METRES_PER_DEGREE, squaredToSegment } from './flat';
import type { Box, Position } from './position';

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

/** A few edges of a ring, from the point `x`, `y`. Their box lets a question pass over them all at once. */
interface Run extends Box {
  area: string;
  ring: readonly number[];
  from: number;
  to: number;
  x: number;
  y: number;
}

const EDGES_PER_RUN = 8;
/** About 2 km. A question looks only at the runs in its own east-west band, or those beside it. */
const BAND_DEGREES = 0.02;
const NO_RUNS: readonly Run[] = [];

function runsOf(area: string, ring: readonly number[]): Run[] {
  const runs: Run[] = [];
  let x = ring[0]!;
  let y = ring[1]!;
  for (let from = 2; from < ring.length; from += 2 * EDGES_PER_RUN) {
    const to = Math.min(ring.length, from + 2 * EDGES_PER_RUN);
    const run = { area, ring, from, to, x, y, west: x, east: x, south: y, north: y };
    for (let i = from; i < to; i += 2) {
      x += ring[i]!;
      y += ring[i + 1]!;
      if (x < run.west) run.west = x;
      else if (x > run.east) run.east = x;
      if (y < run.south) run.south = y;
      else if (y > run.north) run.north = y;
    }
    runs.push(run);
  }
  return runs;
}

/** How many of its edges a ray to the east crosses. */
function crossings(run: Run, x: number, y: number): number {
  const { ring, to } = run;
  let count = 0;
  for (let i = run.from, x1 = run.x, y1 = run.y; i < to; x1 += ring[i]!, y1 += ring[i + 1]!, i += 2) {
    const dy = ring[i + 1]!;
    if (y1 > y !== y1 + dy > y && x1 + ((y - y1) / dy) * ring[i]! >= x) count++;
  }
  return count;
}

function squaredToRun(run: Run, x: number, y: number): number {
  const { ring, to } = run;
  let least = Infinity;
  for (let i = run.from, x1 = run.x, y1 = run.y; i < to; i += 2) {
    const x2 = x1 + ring[i]!;
    const y2 = y1 + ring[i + 1]!;
    const squared = squaredToSegment((x1 - x) * LONGITUDE_SCALE, y1 - y, (x2 - x) * LONGITUDE_SCALE, y2 - y);
    if (squared < least) least = squared;
    x1 = x2;
    y1 = y2;
  }
  return least;
}

export function indexOutlines({ step, areas }: OutlineTable): Outlines {
  const bandHeight = BAND_DEGREES / step;
  // A band lists its runs area by area.
  const bands: Run[][] = [];
  for (const [area, rings] of Object.entries(areas)) {
    for (const ring of rings) {
      for (const run of runsOf(area, ring)) {
        const last = (run.north / bandHeight) | 0;
        for (let band = (run.south / bandHeight) | 0; band <= last; band++) (bands[band] ??= []).push(run);
      }
    }
  }

  function holding({ lat, lng }: Position): string | null {
    const x = lng / step;
    const y = lat / step;
    const runs = bands[(y / bandHeight) | 0] ?? NO_RUNS;
    // A ray to the east leaves the area that it starts in an odd number of times.
    let odd: string | null = null;
    for (let i = 0; i < runs.length; i++) {
      const run = runs[i]!;
      if (odd !== null && odd !== run.area) break;
      if (run.east < x || run.south > y || run.north < y) continue;
      if (crossings(run, x, y) % 2 === 1) odd = odd === null ? run.area : null;
    }
    return odd;
  }

  function nearest({ lat, lng }: Position, reachM: number): string | null {
    const x = lng / step;
    const y = lat / step;
    const home = (y / bandHeight) | 0;
    let least = (reachM / METRES_PER_DEGREE / step) ** 2;
    let found: string | null = null;
    // Bands are taken in turn, north and south of home, until they lie farther off than the best edge so far.
    for (let turn = 1; ((turn >> 1) - 1) * bandHeight < Math.sqrt(least); turn++) {
      const runs = bands[home + (turn % 2 ? -(turn >> 1) : turn >> 1)] ?? NO_RUNS;
      for (let i = 0; i < runs.length; i++) {
        const run = runs[i]!;
        const dx = (x < run.west ? run.west - x : x > run.east ? x - run.east : 0) * LONGITUDE_SCALE;
        const dy = y < run.south ? run.south - y : y > run.north ? y - run.north : 0;
        if (dx * dx + dy * dy >= least) continue;
        const squared = squaredToRun(run, x, y);
        if (squared >= least) continue;
        least = squared;
        found = run.area;
      }
    }
    return found;
  }

  return { holding, nearest };
}
