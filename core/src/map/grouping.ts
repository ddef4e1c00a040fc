// Which spots share a marker. It runs for every match on every chip tap, and a phone's engine is slowest at making
// objects, so spots are known by their index and all that is learnt of them is kept in typed arrays.
import { KOREA, type Position } from '../geo/position';
import { worldWidth, worldY } from './camera';

/** Every spot of a list at one level. It does not depend on the camera, so panning moves no marker. */
export interface Grouping<T extends Position> {
  spots: readonly T[];
  /** The spots that markers stand on. */
  anchors: number[];
  /** Leads from an anchor through each of its members, and back to it. */
  nextMember: Int32Array;
  /** No member is further than this from its anchor, in degrees either way. */
  reach: number;
}

/** In points. A pin is as wide as the smallest cluster. */
export const markerWidth = (total: number): number => (total < 10 ? 28 : total < 100 ? 34 : 40);
/** Between clusters on a phone: a little more than a thumb. */
export const LEAST_SPACING = 48;
/** So many could fill a large window with hundreds of pins, so pins then stand as much further apart as clusters do. */
const MANY_PILES = 2000;
/** Left between two markers. */
const AIR = 3;
/** Pins in one square of this side would overlap for certain. */
const SQUARE = 20;
/** A degree of latitude is longer on the map than one of longitude, by at most this much in Korea. */
const STRETCH = 1 / Math.cos((KOREA.north * Math.PI) / 180);

// A grid's cell is hashed to `column * A + row * B`, cut to the table's length. These spread neighbours well apart.
const A = 40_009;
const B = 7_919;
const tableFor = (entries: number): Int32Array => new Int32Array(2 ** (33 - Math.clz32(entries))).fill(-1);

/** The spots of each square of a fixed grid. A pile is known by its first spot. */
interface Piles {
  firsts: number[];
  sizes: Int32Array;
  nextMember: Int32Array;
}

/** Far out, this is all that is done for most spots, so it projects none. */
function pileUp(spots: readonly Position[], level: number): Piles {
  const across = worldWidth(level) / 360 / SQUARE;
  const down = across * STRETCH;
  const { west, south } = KOREA;
  const total = spots.length;
  const table = tableFor(total);
  const mask = table.length - 1;
  const squares = new Int32Array(total);
  const sizes = new Int32Array(total);
  const nextMember = new Int32Array(total);
  const firsts: number[] = [];

  for (let i = 0; i < total; i++) {
    const spot = spots[i]!;
    const column = ((spot.lng - west) * across) | 0;
    const row = ((spot.lat - south) * down) | 0;
    // Korea is under 2^16 squares either way at every zoom.
    const square = (column << 16) ^ row;
    let slot = (column * A + row * B) & mask;
    let first = table[slot]!;
    while (first >= 0 && squares[first] !== square) first = table[(slot = (slot + 1) & mask)]!;
    if (first >= 0) {
      nextMember[i] = nextMember[first]!;
      nextMember[first] = i;
      sizes[first]!++;
    } else {
      table[slot] = nextMember[i] = i;
      squares[i] = square;
      sizes[i] = 1;
      firsts.push(i);
    }
  }
  return { firsts, sizes, nextMember };
}

/** Only roughly, by powers of two, which needs no sort. Lone spots come last. */
function largestFirst({ firsts, sizes }: Piles): number[] {
  const ranks: number[][] = Array.from({ length: 32 }, () => []);
  const lone = ranks[Math.clz32(1)]!;
  for (let i = 0, total = firsts.length; i < total; i++) {
    const pile = firsts[i]!;
    const rank = sizes[pile] === 1 ? lone : ranks[Math.clz32(sizes[pile]!)]!;
    rank.push(pile);
  }
  return ([] as number[]).concat(...ranks);
}

/**
 * Each pile in turn joins the nearest marker that is too close, or gets its own. Several spots need `spacing` points
 * around them, but a lone spot needs only the room for its pin, so it stays a pin wherever one fits.
 */
export function groupSpots<T extends Position>(spots: readonly T[], level: number, spacing: number): Grouping<T> {
  const piles = pileUp(spots, level);
  const { sizes, nextMember } = piles;
  const order = largestFirst(piles);
  const scale = worldWidth(level);
  const perDegree = scale / 360;
  // Markers are found by their cell of a grid. Cells may share a slot.
  const perCell = 1 / (1.5 * spacing);
  const cells = tableFor(order.length);
  const mask = cells.length - 1;
  const nextInCell = new Int32Array(spots.length);
  const xs = new Float64Array(spots.length);
  const ys = new Float64Array(spots.length);
  const pinRoom = markerWidth(1) / 2 + AIR + (order.length > MANY_PILES ? spacing - LEAST_SPACING : 0);
  const pinsApartSquared = (pinRoom + markerWidth(1) / 2) ** 2;
  const loneReach = Math.min(spacing, pinRoom + markerWidth(Infinity) / 2);
  const anchors: number[] = [];

  for (let i = 0; i < order.length; i++) {
    const pile = order[i]!;
    const size = sizes[pile]!;
    const x = spots[pile]!.lng * perDegree;
    const y = worldY(spots[pile]!.lat) * scale;
    const within = size === 1 ? loneReach : spacing;
    const topRow = ((y - within) * perCell) | 0;
    const lastRow = ((y + within) * perCell) | 0;
    const lastColumn = ((x + within) * perCell) | 0;
    let nearest = -1;
    let least = within * within;
    for (let column = ((x - within) * perCell) | 0; column <= lastColumn; column++) {
      for (let row = topRow; row <= lastRow; row++) {
        for (let other = cells[(column * A + row * B) & mask]!; other >= 0; other = nextInCell[other]!) {
          const east = xs[other]! - x;
          const south = ys[other]! - y;
          const squared = east * east + south * south;
          if (squared >= least) continue;
          const mayFit = size === 1 && squared >= pinsApartSquared;
          if (mayFit && Math.sqrt(squared) >= pinRoom + markerWidth(sizes[other]!) / 2) continue;
          least = squared;
          nearest = other;
        }
      }
    }

    if (nearest >= 0) {
      // Swapping a link of each makes one round of two.
      const link = nextMember[nearest]!;
      nextMember[nearest] = nextMember[pile]!;
      nextMember[pile] = link;
      sizes[nearest]! += size;
    } else {
      const slot = (((x * perCell) | 0) * A + ((y * perCell) | 0) * B) & mask;
      nextInCell[pile] = cells[slot]!;
      cells[slot] = pile;
      xs[pile] = x;
      ys[pile] = y;
      anchors.push(pile);
    }
  }
  return { spots, anchors, nextMember, reach: (spacing + SQUARE) / perDegree };
}
