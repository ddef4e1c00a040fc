import { LONGITUDE_SCALE, METRES_PER_DEGREE } from '@waterspot/core/geo/flat';
import { indexOutlines } from '@waterspot/core/geo/outlines';
import { metresToSegment, movesOf, type Point } from './shapes';

const FINE_STEP = 0.00005;
/** How far to look across an edge for the neighbour, whose own outline may run a little apart. */
const LOOKS_M = [120, 300, 500];
const JOIN_M = 700;

/** The point `metres` to the left of the middle of an edge. */
function beside([x1, y1]: Point, [x2, y2]: Point, metres: number): { lat: number; lng: number } {
  const [east, north] = [(x2 - x1) * LONGITUDE_SCALE, y2 - y1];
  const share = metres / METRES_PER_DEGREE / Math.hypot(east, north);
  return { lng: (x1 + x2) / 2 - (north * share) / LONGITUDE_SCALE, lat: (y1 + y2) / 2 + east * share };
}

/** Joins lines whose ends lie within `metres`. A phone draws each line as one native shape. */
export function chain(lines: Point[][], metres: number): Point[][] {
  const left = [...lines];
  const chains: Point[][] = [];
  for (let line = left.pop(); line; line = left.pop()) {
    for (let turns = 0; turns < 2;) {
      const end = line.at(-1)!;
      const gaps = left.flatMap((other) => [other[0]!, other.at(-1)!].map((at) => metresToSegment(end, at, at)));
      const best = gaps.indexOf(Math.min(metres, ...gaps));
      if (best < 0) {
        line.reverse();
        turns++;
        continue;
      }
      const [next] = left.splice(best >> 1, 1) as [Point[]];
      line.push(...(best % 2 ? next.reverse() : next));
    }
    chains.push(line);
  }
  return chains;
}

/** The borders that `wanted` picks, each once. Shores have no neighbour, and are left out. */
export function bordersOf<Area extends { rings: Point[][] }>(
  areas: Area[],
  wanted: (one: Area, other: Area) => boolean,
): Point[][] {
  const table = areas.map(({ rings }, i): [number, number[][]] => [i, rings.map((ring) => movesOf(ring, FINE_STEP))]);
  const outlines = indexOutlines({ step: FINE_STEP, areas: Object.fromEntries(table) });
  const lines: Point[][] = [];
  areas.forEach((area, own) => {
    for (const ring of area.rings) {
      let line: Point[] | null = null;
      for (let i = 1; i < ring.length; i++) {
        const across = LOOKS_M.flatMap((metres) => [metres, -metres])
          .map((metres) => Number(outlines.holding(beside(ring[i - 1]!, ring[i]!, metres)) ?? own))
          .find((other) => other !== own);
        if (across === undefined || across < own || !wanted(area, areas[across]!)) line = null;
        else if (line) line.push(ring[i]!);
        else lines.push((line = [ring[i - 1]!, ring[i]!]));
      }
    }
  });
  return chain(lines, JOIN_M);
}
