import type { City } from '../../places/address';
import type { Spot } from '../../spots/spot';
import { rowsFromSouthToNorth } from '../hits';
import { collectAddresses } from './addresses';
import { columnOf, type Column } from './column';
import { profileOf } from './factRows';
import { addToGroup, type Groups } from './groups';
import { collectNames, type Names, type Script } from './names';
import { allRows, type RowSet } from './rowSet';

/** All that a query is matched against. A spot's place in `spots` is its row everywhere else. */
export interface SpotIndex<T extends Spot = Spot> {
  size: number;
  /** From south to north, so that those near a place are neighbours. */
  spots: T[];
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

/** A few milliseconds without a JIT. */
const ROWS_PER_SLICE = 1000;

/** Builds the index in one pass over the spots, pausing after each slice so that a phone can draw meanwhile. */
export function* buildIndex<T extends Spot>(given: readonly T[]): Generator<undefined, SpotIndex<T>> {
  const size = given.length;
  const rows = rowsFromSouthToNorth(given);
  const spots = given.slice();
  const { add: addName, korean, roman } = collectNames(size);
  const { add: addAddress, addresses } = collectAddresses(size);
  const profiles: Groups<number> = new Map();
  const depths: Groups<number> = new Map();

  function addRows(from: number, to: number): void {
    for (let i = from; i < to; i++) {
      const row = rows[i]!;
      const spot = (spots[row] = given[i]!);
      addName(row, spot.name);
      addAddress(row, spot);
      addToGroup(profiles, profileOf(spot), row);
      if (spot.depthM !== null) addToGroup(depths, spot.depthM, row);
    }
  }

  for (let from = 0; from < size; from += ROWS_PER_SLICE) {
    yield;
    addRows(from, Math.min(size, from + ROWS_PER_SLICE));
  }
  yield;
  return {
    size,
    spots,
    all: allRows(size),
    names: { korean, roman },
    insides: { korean: columnOf(korean.ownParts), roman: columnOf(roman.ownParts) },
    streets: columnOf(addresses.streets),
    hasLatinStreets: addresses.hasLatin,
    cities: addresses.cities,
    profiles,
    depths,
    remember: memory(),
  };
}
