import type { City } from '../../places/address';
import type { Spot } from '../../spots/spot';
import { rowsFromSouthToNorth, type RowSpots } from '../hits';
import { collectAddresses } from './addresses';
import type { Change } from './changes';
import { columnOf, type Column } from './column';
import { profileOf } from './factRows';
import { addToGroup, removeFromGroups, type Groups } from './groups';
import { collectNames, type Names, type Script } from './names';
import { add, firstRows, remove, type RowSet } from './rowSet';

/** All that a query is matched against. A spot's place in `spots` is its row everywhere else. */
export interface SpotIndex<T extends Spot = Spot> extends RowSpots<T> {
  /** How many rows each set has room for. */
  size: number;
  /** The rows in use. A spot that has left keeps its row, but is in no set. */
  all: RowSet;
  names: Record<Script, Names>;
  /** The names' own parts, for what is inside a word. */
  insides: Record<Script, Column>;
  streets: Column;
  hasLatinStreets: boolean;
  cities: Groups<City>;
  profiles: Groups<number>;
  depths: Groups<number>;
  /** Keeps answers about facts and places, which stay the same from one keystroke to the next. */
  remember(question: string, answer: () => RowSet): RowSet;
}

const ANSWERS_KEPT = 512;

function memory(): SpotIndex['remember'] {
  const answers = new Map<string, RowSet>();
  return (question, answer) => {
    let rows = answers.get(question);
    if (rows === undefined) {
      if (answers.size >= ANSWERS_KEPT) answers.clear();
      answers.set(question, (rows = answer()));
    }
    return rows;
  };
}

/** An index that follows its catalogue. */
export interface IndexKeeper<T extends Spot> {
  index: SpotIndex<T>;
  /** False, with nothing done, when there is no room left and the index must be built anew. */
  apply(changes: readonly Change<T>[]): boolean;
}

/** A few milliseconds without a JIT. */
const ROWS_PER_SLICE = 1000;
/** For spots that are added or altered later. Every search looks at each of these, so there are few. */
export const SPARE_ROWS = 128;

/** Whether the index holds the same of both. It holds nothing of ratings, photos or descriptions. */
function indexedAlike(a: Spot, b: Spot): boolean {
  const samePlace = a.lat === b.lat && a.lng === b.lng && a.address === b.address;
  return samePlace && a.name === b.name && a.depthM === b.depthM && profileOf(a) === profileOf(b);
}

/** Builds the index in one pass over the spots, pausing after each slice so that a phone can draw meanwhile. */
export function* buildIndex<T extends Spot>(given: readonly T[]): Generator<undefined, IndexKeeper<T>> {
  const sorted = given.length;
  const size = sorted + SPARE_ROWS;
  const rows = rowsFromSouthToNorth(given);
  const spots = new Array<T>(sorted);
  const all = firstRows(sorted, size);
  const { add: addName, remove: removeName, korean, roman } = collectNames(sorted, size);
  const { add: addAddress, remove: removeAddress, addresses } = collectAddresses(sorted);
  const profiles: Groups<number> = new Map();
  const depths: Groups<number> = new Map();

  function addRow(row: number, spot: T): void {
    spots[row] = spot;
    addName(row, spot.name);
    addAddress(row, spot);
    addToGroup(profiles, profileOf(spot), row);
    if (spot.depthM !== null) addToGroup(depths, spot.depthM, row);
  }

  function removeRow(row: number): void {
    remove(all, row);
    removeName(row);
    removeAddress(row);
    removeFromGroups(profiles, row);
    removeFromGroups(depths, row);
  }

  /** A new object each time, so that nothing remembered of the rows before is used again. */
  const indexOfRows = (): SpotIndex<T> => ({
    size,
    spots,
    sorted,
    all,
    names: { korean, roman },
    insides: { korean: columnOf(korean.ownParts), roman: columnOf(roman.ownParts) },
    streets: columnOf(addresses.streets),
    hasLatinStreets: addresses.hasLatin,
    cities: addresses.cities,
    profiles,
    depths,
    remember: memory(),
  });

  function apply(changes: readonly Change<T>[]): boolean {
    if (spots.length + changes.length > size) return false;
    let rowsChanged = false;
    for (const { before, after } of changes) {
      if (before && after && indexedAlike(before, after)) {
        spots[spots.lastIndexOf(before)] = after;
        continue;
      }
      rowsChanged = true;
      if (before) removeRow(spots.lastIndexOf(before));
      if (after) {
        add(all, spots.length);
        addRow(spots.length, after);
      }
    }
    if (rowsChanged) keeper.index = indexOfRows();
    return true;
  }

  function addSlice(from: number): void {
    for (let i = from, to = Math.min(sorted, from + ROWS_PER_SLICE); i < to; i++) addRow(rows[i]!, given[i]!);
  }

  for (let from = 0; from < sorted; from += ROWS_PER_SLICE) {
    yield;
    addSlice(from);
  }
  yield;
  const keeper = { index: indexOfRows(), apply };
  return keeper;
}
