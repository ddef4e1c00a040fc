import { isInBox, KOREA, metresBetween, type Position } from '../geo/position';
import type { Spot } from '../spots/spot';
import { firstRowOf, ROWS_PER_BLOCK, without, type RowSet } from './matching/rowSet';

export interface Hit<T> {
  spot: T;
  /** 0 is the exact name; then come prefixes, then the rest. */
  rank: number;
}

/** The order among equal ranks: by depth if asked, then by distance if there is a place to measure from, then by name. */
export interface Order {
  from: Position | null;
  deepestFirst: boolean;
}

/** An index's spots, by row. */
export interface RowSpots<T> {
  spots: readonly T[];
  /** So many run from south to north, so that those near a place are neighbours. The rest came later. */
  sorted: number;
}

interface Measured<T> extends Hit<T> {
  depth: number;
  metres: number;
}

function measured<T extends Spot>(spot: T, rank: number, { from, deepestFirst }: Order): Measured<T> {
  return { spot, rank, depth: deepestFirst ? (spot.depthM ?? 0) : 0, metres: from ? metresBetween(from, spot) : 0 };
}

function compare(a: Measured<Spot>, b: Measured<Spot>): number {
  const byNumbers = a.rank - b.rank || b.depth - a.depth || a.metres - b.metres;
  if (byNumbers !== 0) return byNumbers;
  return (a.spot.name === b.spot.name ? a.spot.id < b.spot.id : a.spot.name < b.spot.name) ? -1 : 1;
}

const asHits = <T>(list: readonly Measured<T>[]): Hit<T>[] => list.map(({ spot, rank }) => ({ spot, rank }));

/** The order in which `find` would have given them. The server never learns where the user is, so the phone sorts. */
export function orderHits<T extends Spot>(hits: readonly Hit<T>[], order: Order, limit: number): Hit<T>[] {
  return asHits(
    hits
      .map(({ spot, rank }) => measured(spot, rank, order))
      .sort(compare)
      .slice(0, limit),
  );
}

// A little under their true lengths anywhere in Korea, so that no spot is taken to be further than it is.
const METRES_PER_DEGREE = { north: 111_000, east: 86_000 };

/** Rows are sorted only by band, which is many times quicker and near enough. */
const BANDS_PER_DEGREE = 100;
const BAND_M = METRES_PER_DEGREE.north / BANDS_PER_DEGREE;

/** Each spot's row, in the order that `bestRows` relies on. */
export function rowsFromSouthToNorth(spots: readonly Spot[]): Uint32Array {
  const lastBand = Math.ceil((KOREA.north - KOREA.south) * BANDS_PER_DEGREE);
  const rows = new Uint32Array(spots.length);
  const nextRows = new Uint32Array(lastBand + 2);
  for (let i = 0; i < spots.length; i++) {
    const band = ((spots[i]!.lat - KOREA.south) * BANDS_PER_DEGREE) | 0;
    nextRows[(rows[i] = band < 0 ? 0 : band > lastBand ? lastBand : band) + 1]!++;
  }
  // Each band begins where those to its south end.
  for (let band = 1; band <= lastBand; band++) nextRows[band]! += nextRows[band - 1]!;
  for (let i = 0; i < spots.length; i++) rows[i] = nextRows[rows[i]!]!++;
  return rows;
}

/** The block of rows that holds a latitude. */
function blockAt(spots: readonly Spot[], blocks: number, lat: number): number {
  let low = 0;
  let high = blocks * ROWS_PER_BLOCK - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (spots[middle]!.lat < lat) low = middle + 1;
    else high = middle;
  }
  return Math.floor(low / ROWS_PER_BLOCK);
}

function insertInOrder<T extends Spot>(list: Measured<T>[], hit: Measured<T>): void {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(list[middle]!, hit) < 0) low = middle + 1;
    else high = middle;
  }
  list.splice(low, 0, hit);
}

/** The best of one tier. Once there are enough, most rows are turned away without being measured. */
function bestOf<T extends Spot>(
  { spots, sorted }: RowSpots<T>,
  rows: RowSet,
  among: RowSet,
  rank: number,
  order: Order,
  limit: number,
): Measured<T>[] {
  const { from, deepestFirst } = order;
  const byDistance = from !== null && !deepestFirst;
  const { lat = 0, lng = 0 } = from ?? {};
  const { north } = METRES_PER_DEGREE;
  const east = from && isInBox(KOREA, from) ? METRES_PER_DEGREE.east : 0;
  const best: Measured<T>[] = [];
  let worst: Measured<T> | undefined;
  let furthest = Infinity;

  function offerBlock(block: number, rowBits: number): void {
    for (let bits = rowBits; bits !== 0; bits &= bits - 1) {
      const spot = spots[firstRowOf(block, bits)]!;
      if (byDistance) {
        const northward = (spot.lat - lat) * north;
        const eastward = (spot.lng - lng) * east;
        if (northward * northward + eastward * eastward > furthest * furthest) continue;
      } else if (worst && (deepestFirst ? (spot.depthM ?? 0) < worst.depth : spot.name > worst.spot.name)) continue;
      insertInOrder(best, measured(spot, rank, order));
      if (best.length > limit) best.pop();
      worst = best[limit - 1];
      if (worst && byDistance) furthest = worst.metres;
    }
  }

  const blocks = Math.floor(sorted / ROWS_PER_BLOCK);
  // These blocks run from south to north. So go outwards from the origin, until latitude alone puts the rest too far away.
  const isTooFar = (degrees: number): boolean => degrees * north - BAND_M > furthest;
  const middle = byDistance ? blockAt(spots, blocks, lat) : 0;
  for (let up = middle, down = middle - 1; up < blocks || down >= 0; up++, down--) {
    const above = up < blocks ? rows[up]! & among[up]! : 0;
    if (above !== 0) {
      if (isTooFar(spots[up * ROWS_PER_BLOCK]!.lat - lat)) up = blocks;
      else offerBlock(up, above);
    }
    const below = down >= 0 ? rows[down]! & among[down]! : 0;
    if (below !== 0) {
      if (isTooFar(lat - spots[(down + 1) * ROWS_PER_BLOCK - 1]!.lat)) down = 0;
      else offerBlock(down, below);
    }
  }
  for (let block = blocks; block < rows.length; block++) offerBlock(block, rows[block]! & among[block]!);
  return best;
}

/** The first `limit` spots among some rows, tier by tier. */
export function bestRows<T extends Spot>(
  index: RowSpots<T>,
  tiers: readonly (RowSet | undefined)[],
  among: RowSet,
  order: Order,
  limit: number,
): Hit<T>[] {
  let best: Measured<T>[] = [];
  let unseen = among;
  for (let rank = 0; rank < tiers.length; rank++) {
    const rows = tiers[rank];
    if (rows === undefined) continue;
    best = best.concat(bestOf(index, rows, unseen, rank, order, limit - best.length));
    if (best.length === limit) break;
    unseen = without(unseen, rows);
  }
  return asHits(best);
}
