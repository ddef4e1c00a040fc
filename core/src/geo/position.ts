import { countyAt } from './counties';

export interface Position {
  lat: number;
  lng: number;
}

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The box around Korea: Marado to the east-coast border, Baengnyeongdo to Dokdo. */
export const KOREA: Box = { west: 124.5, south: 33.0, east: 132.0, north: 38.7 };

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Edges count as inside. */
export function isInBox(box: Box, { lat, lng }: Position): boolean {
  return lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
}

/** Where a spot may lie: on South Korea's land, or in the sea near it. */
export function isInKorea(position: Position): boolean {
  return isInBox(KOREA, position) && countyAt(position) !== null;
}

/** Straight-line (great-circle) distance in metres. */
export function metresBetween(a: Position, b: Position): number {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const eastward = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const chord = northward * northward + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * eastward * eastward;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function nearestTo<T extends Position>(
  origin: Position,
  places: Iterable<T>,
): { place: T; metres: number } | null {
  let best: { place: T; metres: number } | null = null;
  for (const place of places) {
    const metres = metresBetween(origin, place);
    if (best === null || metres < best.metres) best = { place, metres };
  }
  return best;
}

export function boxAround(positions: Iterable<Position>): Box | null {
  const box: Box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of positions) {
    if (lng < box.west) box.west = lng;
    if (lng > box.east) box.east = lng;
    if (lat < box.south) box.south = lat;
    if (lat > box.north) box.north = lat;
  }
  return box.west <= box.east ? box : null;
}

/** Five decimals are about one metre. */
export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
