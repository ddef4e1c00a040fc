import { metresBetween, type Position } from '../geo/position';
import type { Coast } from '../places/coasts';
import { spotTest, type Conditions, type SpotFilter } from '../spots/filter';
import type { SpotReply } from '../spots/schemas';
import type { Spot } from '../spots/spot';
import { orderHits, type Hit } from './hits';
import { NO_READING, type Guess } from './reading/reading';
import type { Findings } from './spotSearch';

/** The reply of `GET /spots/search`. */
export interface SearchReply {
  /** Best first. A lower rank is a better match. `distanceM` is from `point` or `understood.near`. */
  spots: (SpotReply & { rank: number; distanceM?: number })[];
  /** How many spots match, which can be more than `limit` lets through. */
  total: number;
  /** How many more would match without the filters. */
  hiddenCount: number;
  /** Present when the query is a pair of coordinates. */
  point?: Position;
  understood: {
    conditions: Partial<Conditions>;
    near?: Position & { name: string };
    /** The query asks for what is near the user, whose position the server never has. */
    nearMe: boolean;
    within: string[];
    coasts: Coast[];
  };
  leftOut: string[];
  guessed: Guess[];
}

export function replyOf<T extends Spot>(found: Findings<T>, present: (spot: T) => SpotReply): SearchReply {
  const { hits, total, hiddenCount, point, reading, order } = found;
  const { conditions, origin, parts, leftOut, guesses } = reading;
  const areas = parts.filter((part) => part.kind === 'within');
  return {
    spots: hits.map(({ spot, rank }) => ({
      ...present(spot),
      rank,
      distanceM: order.from ? Math.round(metresBetween(order.from, spot)) : undefined,
    })),
    total,
    hiddenCount,
    point: point ?? undefined,
    understood: {
      conditions,
      near: origin && origin !== 'me' ? { name: origin.name, lat: origin.lat, lng: origin.lng } : undefined,
      nearMe: origin === 'me',
      within: areas.flatMap(({ places }) => places.map(({ name }) => name)),
      coasts: areas.flatMap(({ coasts }) => coasts),
    },
    leftOut,
    guessed: guesses,
  };
}

/**
 * Brings the server's answer into the phone's own. A whole reply replaces the saved catalogue's hits. One that was cut
 * short only adds to them, since the server chose without knowing which spots are near.
 */
export function withReply(
  local: Findings<Spot>,
  reply: SearchReply,
  filter: SpotFilter,
  limit: number,
): Findings<Spot> {
  const { reading, order, point } = local;
  // Favorites are a filter that only the phone applies.
  const accepts = spotTest({ ...filter, ...reading.conditions });
  const hits: Hit<Spot>[] = reply.spots.filter(accepts).map((spot) => ({ spot, rank: spot.rank }));
  // An older server says neither.
  const { leftOut = reading.leftOut, guessed: guesses = reading.guesses } = reply;
  const turnedAway = reply.spots.length - hits.length;
  const replaced = { ...local, hits: orderHits(hits, order, limit), total: reply.total - turnedAway };

  if (JSON.stringify([leftOut, guesses]) !== JSON.stringify([reading.leftOut, reading.guesses])) {
    // The server has gained or lost the spot that a word names, so the phone's reading no longer holds.
    const words = guesses.length + leftOut.length === 0 ? local.query : reading.words;
    const reread = { ...NO_READING, text: local.query, words, leftOut, guesses };
    return { ...replaced, reading: reread, hidden: [], hiddenCount: reply.hiddenCount + turnedAway };
  }
  if (point === null && reply.total <= reply.spots.length) {
    const hiddenCount = reply.hiddenCount + turnedAway;
    return { ...replaced, hiddenCount, hidden: local.hidden.slice(0, hiddenCount) };
  }
  const byId = new Map([...local.hits, ...hits].map((hit) => [hit.spot.id, hit]));
  const merged = orderHits([...byId.values()], order, limit);
  return { ...local, hits: merged, total: Math.max(local.total, point ? merged.length : byId.size) };
}
