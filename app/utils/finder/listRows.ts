import { isInBox, type Box, type Position } from '@waterspot/core/geo/position';
import { isInStack, type Stack } from '@waterspot/core/map/clusters';
import type { Language } from '@waterspot/core/places/locality';
import { romanName } from '@waterspot/core/search/romanName';
import type { Conditions } from '@waterspot/core/spots/filter';
import { orderPlaces } from '@waterspot/core/spots/order';
import type { Spot } from '@waterspot/core/spots/spot';

/** The whole country, the map's view, or the spots under a cluster that no zoom parts. */
export type ListScope = 'near' | 'area' | Stack;
export type ListOrder = 'nearest' | 'deepest' | 'shallowest';

/** Whoever has set a greatest depth is after shallow water. */
export const depthOrder = ({ maxDepth }: Conditions): ListOrder => (maxDepth === null ? 'deepest' : 'shallowest');

/** Null is everywhere. */
export function spotsWithin(spots: readonly Spot[], bounds: Box | Stack | null): readonly Spot[] {
  if (bounds === null) return spots;
  return spots.filter((spot) => ('radiusM' in bounds ? isInStack(bounds, spot) : isInBox(bounds, spot)));
}

const englishKeys = new WeakMap<Spot, string>();

/** English cards lead with the romanised name, whose alphabet is in another order than Hangul's. */
function byEnglishName(spots: readonly Spot[]): Spot[] {
  const keyed = spots.map((spot) => {
    if (!englishKeys.has(spot)) englishKeys.set(spot, romanName(spot.name).toLowerCase());
    return { lat: spot.lat, lng: spot.lng, name: englishKeys.get(spot)!, spot };
  });
  return orderPlaces(keyed, null).map(({ spot }) => spot);
}

/** Unknown depths come last. Among equal depths the nearer is first or, with no origin, the first by name. */
export function orderSpots(
  spots: readonly Spot[],
  origin: Position | null,
  order: ListOrder,
  language: Language = 'ko',
): Spot[] {
  const nearestFirst = origin === null && language === 'en' ? byEnglishName(spots) : orderPlaces(spots, origin);
  if (order === 'nearest') return nearestFirst;
  // There are far fewer depths than spots, so only those are sorted.
  const byDepth = new Map<number | null, Spot[]>();
  for (const spot of nearestFirst) {
    const group = byDepth.get(spot.depthM);
    if (group) group.push(spot);
    else byDepth.set(spot.depthM, [spot]);
  }
  const depths = [...byDepth.keys()]
    .filter((depth) => depth !== null)
    .sort((a, b) => (order === 'deepest' ? b - a : a - b));
  return [...depths, null].flatMap((depth) => byDepth.get(depth) ?? []);
}

export type ListRow = Spot | 'moreMatches' | 'mayMatchHeading';

/** Past this many certain matches the rest wait behind a row, so that "May match" is not hundreds of cards down. */
export const MATCHES_BEFORE_MAY_MATCH = 5;

interface Groups {
  matches: readonly Spot[];
  allMatchesOpen: boolean;
  mayMatchTotal: number;
  /** Empty while that group is closed. */
  mayMatchShown: readonly Spot[];
}

export function listRows({ matches, allMatchesOpen, mayMatchTotal, mayMatchShown }: Groups): readonly ListRow[] {
  if (mayMatchTotal === 0) return matches;
  const isCut = !allMatchesOpen && matches.length > MATCHES_BEFORE_MAY_MATCH + 1;
  const certain = isCut ? [...matches.slice(0, MATCHES_BEFORE_MAY_MATCH), 'moreMatches' as const] : matches;
  return [...certain, 'mayMatchHeading', ...mayMatchShown];
}
