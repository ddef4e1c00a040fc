// The one search of server and phone. README.md in this folder follows a query through its stages.
import { isInBox, type Box, type Position } from '../geo/position';
import { NO_FILTER, type SpotFilter } from '../spots/filter';
import type { Spot } from '../spots/spot';
import { readCoordinates } from './coordinates';
import { bestRows, type Hit, type Order } from './hits';
import type { Answer } from './matching/answer';
import { destinationsOf, NO_DESTINATIONS, type Destinations } from './matching/destinations';
import { rowsPassing, rowsWith } from './matching/factRows';
import { followCatalogue } from './matching/following';
import { interpret } from './matching/interpret';
import { FIT, type Fits } from './matching/nameRows';
import { both, countOf, either, listOf, without, type RowSet } from './matching/rowSet';
import type { SpotIndex } from './matching/spotIndex';
import { NO_READING, type Reading } from './reading/reading';
import { tidyQuery, wordsOf } from './words';

export interface FindOptions {
  filter?: SpotFilter;
  /** Whether a condition in the query replaces that group of the filter, as it does in the app. Otherwise both apply. */
  queryOverridesFilter?: boolean;
  box?: Box;
  limit?: number;
  /** What to measure from when the query names no place. Without it, equal ranks go by name. */
  near?: Position | null;
  /** What "near me" means, when that is not `near`. */
  user?: Position | null;
}

export interface Findings<T> {
  /** Tidied, but as typed. */
  query: string;
  hits: Hit<T>[];
  /** Matches that pass the filter, before the limit. */
  total: number;
  /** The best few matches that the filter turned away: those named in full, or any when it lets none through. */
  hidden: Hit<T>[];
  /** How many it turned away. */
  hiddenCount: number;
  reading: Reading;
  order: Order;
  destinations: Destinations;
  /** Pasted coordinates. The hits are then the spots nearest to them. */
  point: Position | null;
}

export interface SpotSearch<T> {
  find(query: string, options?: FindOptions): Findings<T>;
  /** Every spot that the query describes, unranked. */
  matches(query: string): T[];
  /** Does one slice of the indexing that `find` would otherwise do when first needed. True once nothing is left. */
  prepare(): boolean;
}

const DEFAULT_LIMIT = 20;
const HIDDEN_SHOWN = 3;

const union = (tiers: Fits): RowSet => tiers.filter((rows) => rows !== undefined).reduce(either);

function answerTo(
  index: SpotIndex,
  query: string,
  point: Position | null,
  near: Position | null,
): Omit<Answer, 'unmatched'> {
  if (!point && wordsOf(query).length > 0) return interpret(index, query, near);
  // Punctuation alone is looked for as it stands.
  const rows = point ? index.all : rowsWith(index, ({ name }) => name.includes(query));
  return { pieces: [], reading: { ...NO_READING, text: query, words: query }, tiers: [rows], described: null };
}

function findIn<T extends Spot>(index: SpotIndex<T>, query: string, options: FindOptions): Findings<T> {
  const { filter = NO_FILTER, box, limit = DEFAULT_LIMIT, near = null, user = near } = options;
  const point = readCoordinates(query);
  const { pieces, reading, tiers } = answerTo(index, query, point, near);
  const { origin, deepestFirst } = reading;
  const order = { from: point ?? (origin === 'me' ? user : (origin ?? near)), deepestFirst };
  const found = { ...nothingFound<T>(), query, reading, order, point, destinations: destinationsOf(pieces, near) };
  if (!tiers.some(Boolean)) return found;

  const filtered = rowsPassing(index, options.queryOverridesFilter ? { ...filter, ...reading.conditions } : filter);
  const passing = box
    ? both(
        filtered,
        rowsWith(index, (spot) => isInBox(box, spot)),
      )
    : filtered;
  const hits = bestRows(index, tiers, passing, order, limit);
  // Every spot is some distance from a point, so only the nearest count as its matches.
  if (point) return { ...found, hits, total: hits.length };

  const matching = union(tiers);
  const turnedAway = without(matching, passing);
  const hiddenCount = countOf(turnedAway);
  const total = hits.length < limit ? hits.length : countOf(matching) - hiddenCount;
  const worthNaming = hiddenCount === 0 ? [] : total === 0 ? tiers : tiers.slice(0, FIT.equivalent + 1);
  return {
    ...found,
    hits,
    total,
    hiddenCount,
    hidden: bestRows(index, worthNaming, turnedAway, order, HIDDEN_SHOWN),
  };
}

function nothingFound<T>(): Findings<T> {
  const order = { from: null, deepestFirst: false };
  return {
    query: '',
    hits: [],
    total: 0,
    hidden: [],
    hiddenCount: 0,
    reading: NO_READING,
    order,
    destinations: NO_DESTINATIONS,
    point: null,
  };
}

/**
 * Gives the search of any revision of one catalogue, at no cost until it is used. They share one index, which takes in
 * the differences between them. No list or spot may be changed in place.
 */
export function createSpotSearches<T extends Spot>(): (spots: readonly T[]) => SpotSearch<T> {
  const { prepare, indexOf } = followCatalogue<T>();
  return (spots) => ({
    prepare: () => prepare(spots),
    find(text, options = {}) {
      const query = tidyQuery(text);
      return query === '' ? nothingFound() : findIn(indexOf(spots), query, options);
    },
    matches(text) {
      const query = tidyQuery(text);
      if (query === '') return [];
      const index = indexOf(spots);
      const { described, tiers } = answerTo(index, query, readCoordinates(query), null);
      return tiers.some(Boolean) ? listOf(described ?? union(tiers)).map((row) => index.spots[row]!) : [];
    },
  });
}

/** For a catalogue that never changes. */
export function createSpotSearch<T extends Spot>(spots: readonly T[]): SpotSearch<T> {
  return createSpotSearches<T>()(spots);
}
