// Korea as a flat map: close enough to choose the nearest of anything, and ten times quicker than a great circle.
import type { Position } from './position';

/** A degree of longitude over one of latitude, in the middle of Korea. */
export const LONGITUDE_SCALE = 0.81;
export const METRES_PER_DEGREE = 111_195;

/** The squared distance from the origin to the segment between two points. */
export function squaredToSegment(x1: number, y1: number, x2: number, y2: number): number {
  const dx = x2 - x1;
  const dy = y2 - y1;
  const along = -(x1 * dx + y1 * dy) / (dx * dx + dy * dy);
  // A segment of no length gives NaN, and so its one point.
  const share = along > 1 ? 1 : along > 0 ? along : 0;
  const x = x1 + share * dx;
  const y = y1 + share * dy;
  return x * x + y * y;
}

/** `places` must not be empty. */
export function nearestOf<T extends Position>({ lat, lng }: Position, places: readonly T[]): T {
  let nearest = places[0]!;
  let least = Infinity;
  for (let i = 0; i < places.length; i++) {
    const place = places[i]!;
    const northward = place.lat - lat;
    const eastward = (place.lng - lng) * LONGITUDE_SCALE;
    const squared = northward * northward + eastward * eastward;
    if (squared < least) {
      least = squared;
      nearest = place;
    }
  }
  return nearest;
}
