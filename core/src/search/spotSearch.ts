import type { Position } from '../geo/position';
import type { Town } from '../places/towns';
import type { Spot } from '../spots/spot';
import { readCoordinates } from './coordinates';
import { shortlist, type Hit } from './hits';
import { onOtherLayout } from './layouts';
import { gradeSpots, type Grades } from './ranking';
import { indexSpots } from './spotIndex';
import type { Leeway } from './terms';
import { prepareTowns, townsNamed } from './townSearch';
import { tidyQuery, wordsOf } from './words';

export interface FindOptions<T> {
  /** The user's filter. */
  accepts?: (spot: T) => boolean;
  limit?: number;
  /** Among equal ranks the nearer comes first. Without it they go by name. */
  near?: Position | null;
}

export interface Findings<T> {
  hits: Hit<T>[];
  /** Accepted matches, before the limit. */
  total: number;
  /** Matches that `accepts` turned away. */
  hiddenCount: number;
  towns: Town[];
  /** Pasted coordinates. The hits are then the spots nearest to them. */
  point: Position | null;
}

export interface SpotSearch<T> {
  find(query: string, options?: FindOptions<T>): Findings<T>;
  /** Every spot that the query finds, unranked, in the order given. */
  matches(query: string): T[];
  /** Does one slice of the indexing that `find` would otherwise do when first needed. True once nothing is left. */
  prepare(spotCount?: number): boolean;
}

const DEFAULT_LIMIT = 20;
/** A few milliseconds without a JIT. */
const DEFAULT_SLICE = 400;

/** The ways to read a query, most literal first. The first that finds anything is the answer. */
function* readingsOf(query: string, words: string[]): Generator<[words: string[], leeway: Leeway]> {
  yield [words, 'asTyped'];
  for (const retyped of onOtherLayout(query)) yield [wordsOf(retyped), 'asTyped'];
  if (/[a-z]{4}/i.test(query)) yield [words, 'byEar'];
  yield [words, 'oneSlip'];
  if (/[가-힣]{3}/.test(query)) yield [words, 'lastSyllable'];
}

/** The one matcher of server and phone. Creating it costs nothing; the spots must not change afterwards. */
export function createSpotSearch<T extends Spot>(spots: readonly T[]): SpotSearch<T> {
  const index = indexSpots(spots);

  function interpret(query: string, near: Position | null): { grades: Grades | null; towns: Town[] } {
    const typed = wordsOf(query);
    if (typed.length === 0) {
      // Punctuation alone is looked for as it stands.
      return { grades: query ? Uint8Array.from(spots, (spot) => Number(spot.name.includes(query))) : null, towns: [] };
    }
    for (const [words, leeway] of readingsOf(query, typed)) {
      const grades = words.length > 0 ? gradeSpots(index, words, leeway) : null;
      const towns = leeway === 'asTyped' ? townsNamed(words, near) : [];
      if (grades !== null || towns.length > 0) return { grades, towns };
    }
    return { grades: null, towns: [] };
  }

  function find(text: string, { accepts, limit = DEFAULT_LIMIT, near = null }: FindOptions<T> = {}): Findings<T> {
    const query = tidyQuery(text);
    const point = readCoordinates(query);
    const { grades, towns } = point
      ? { grades: new Uint8Array(spots.length).fill(1), towns: [] }
      : interpret(query, near);
    const best = shortlist<T>(limit, point ?? near);
    let total = 0;
    let hiddenCount = 0;
    for (let row = 0, size = grades?.length ?? 0; row < size; row++) {
      const grade = grades![row]!;
      if (grade === 0) continue;
      const spot = spots[row]!;
      if (accepts === undefined || accepts(spot)) {
        total++;
        best.offer(spot, grade - 1);
      } else hiddenCount++;
    }
    const hits = best.hits();
    // Every spot is some distance from a point, so only the nearest count as its matches.
    return point
      ? { hits, total: hits.length, hiddenCount: 0, towns, point }
      : { hits, total, hiddenCount, towns, point };
  }

  function matches(text: string): T[] {
    const query = tidyQuery(text);
    if (readCoordinates(query)) return [...spots];
    const { grades } = interpret(query, null);
    return grades === null ? [] : spots.filter((_, row) => grades[row] !== 0);
  }

  function prepare(spotCount = DEFAULT_SLICE): boolean {
    if (!index.prepare(spotCount)) return false;
    prepareTowns();
    return true;
  }

  return { find, matches, prepare };
}
