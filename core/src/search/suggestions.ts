import { metresBetween, type Position } from '../geo/position';
import type { Town } from '../places/towns';
import type { SearchReply } from '../spots/query';
import type { Spot } from '../spots/spot';
import { orderHits, type Hit } from './hits';
import type { FindOptions, Findings } from './spotSearch';
import { traitsNamed } from './traits';

export type Suggestion =
  { kind: 'point'; point: Position } | { kind: 'town'; town: Town } | { kind: 'spot'; spot: Spot };

/**
 * Brings the server's answer into the phone's own. A whole reply replaces the saved catalogue's hits. One that was cut
 * short only adds to them, since the server chose without knowing which spots are near.
 */
export function withReply(
  local: Findings<Spot>,
  reply: SearchReply,
  options: Required<FindOptions<Spot>>,
): Findings<Spot> {
  const { accepts, near, limit } = options;
  // Favorites are a filter that only the phone applies.
  const hits: Hit<Spot>[] = reply.spots.filter(accepts).map((spot) => ({ spot, rank: spot.rank }));
  if (local.point === null && reply.total <= reply.spots.length) {
    const hiddenCount = reply.hiddenCount + reply.spots.length - hits.length;
    return { ...local, hits: orderHits(hits, near, limit), total: hits.length, hiddenCount };
  }
  const byId = new Map([...local.hits, ...hits].map((hit) => [hit.spot.id, hit]));
  const merged = orderHits([...byId.values()], local.point ?? near, limit);
  return { ...local, hits: merged, total: Math.max(local.total, local.point ? merged.length : byId.size) };
}

const LEADING_TOWNS = 2;
const SAME_PLACE_M = 15_000;

/** Someone who types 해운대 means the beach sooner than the district. */
function isNamesake(spot: Spot, town: Town): boolean {
  const stem = town.name.slice(0, -1);
  return (
    spot.name.startsWith(stem) &&
    traitsNamed(spot.name.slice(stem.length).trim()) !== 0 &&
    metresBetween(spot, town) < SAME_PLACE_M
  );
}

/** One list, with the likeliest meaning first. A few towns lead, so that they never push the spots out of sight. */
export function listSuggestions({ point, towns, hits }: Findings<Spot>): Suggestion[] {
  const spots = hits.map(({ spot }): Suggestion => ({ kind: 'spot', spot }));
  if (point) return [{ kind: 'point', point }, ...spots];
  const places = towns.map((town): Suggestion => ({ kind: 'town', town }));
  const [best] = hits;
  const lead = best && (best.rank === 0 || towns.some((town) => isNamesake(best.spot, town))) ? 1 : 0;
  return [
    ...spots.slice(0, lead),
    ...places.slice(0, LEADING_TOWNS),
    ...spots.slice(lead),
    ...places.slice(LEADING_TOWNS),
  ];
}

/** Whether the words describe spots ("경남 계곡") rather than name one spot or place. */
export function meansMany({ point, towns, hits }: Findings<Spot>): boolean {
  const [best, second] = hits;
  return point === null && towns.length === 0 && second !== undefined && (best?.rank !== 0 || second.rank === 0);
}
