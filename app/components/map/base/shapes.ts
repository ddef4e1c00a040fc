import type { Box, Position } from '@waterspot/core/geo/position';

/** Lines as the cut-* scripts store them: east and north moves of `step` degrees, the first from 0° 0°. */
export interface Cut {
  step: number;
  rings: number[][];
}

interface Shape extends Box {
  moves: number[];
}

const shapesByCut = new WeakMap<Cut, Shape[]>();

function measure(moves: number[], step: number): Shape {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let i = 0, x = 0, y = 0; i < moves.length; i += 2) {
    x += moves[i]!;
    y += moves[i + 1]!;
    if (x < west) west = x;
    if (x > east) east = x;
    if (y < south) south = y;
    if (y > north) north = y;
  }
  return { moves, west: west * step, south: south * step, east: east * step, north: north * step };
}

/**
 * What it takes to draw a cut within a box, leaving out detail under `finest` degrees. A line stays one line, and a
 * ring one ring, however often it leaves the box.
 */
export function linesWithin(cut: Cut, { west, south, east, north }: Box, finest: number): Position[][] {
  const { step } = cut;
  let shapes = shapesByCut.get(cut);
  if (!shapes) shapesByCut.set(cut, (shapes = cut.rings.map((moves) => measure(moves, step))));
  const lines: Position[][] = [];

  for (const shape of shapes) {
    if (shape.east < west || shape.west > east || shape.north < south || shape.south > north) continue;
    const { moves } = shape;
    const line: Position[] = [];
    let last: Position | undefined;
    // The sides of the box that the last point lies beyond, and those that the last two both do.
    let sides = 0;
    let sharedSides = 0;
    for (let i = 0, x = 0, y = 0; i < moves.length; i += 2) {
      const lng = (x += moves[i]!) * step;
      const lat = (y += moves[i + 1]!) * step;
      const beyond = (lng < west ? 1 : lng > east ? 2 : 0) | (lat < south ? 4 : lat > north ? 8 : 0);
      if (sharedSides & beyond) {
        // A corner whose two neighbours lie beyond the same side changes nothing inside the box.
        last!.lat = lat;
        last!.lng = lng;
        sharedSides &= beyond;
      } else if (last && i < moves.length - 2 && Math.abs(lng - last.lng) + Math.abs(lat - last.lat) < finest) {
        continue;
      } else {
        line.push((last = { lat, lng }));
        sharedSides = sides & beyond;
      }
      sides = beyond;
    }
    if (!(line.length === 2 && sharedSides)) lines.push(line);
  }
  return lines;
}
