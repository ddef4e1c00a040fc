import { HAS_HANGUL } from '../hangul';
import { beginsCondition } from '../reading/lexicon';
import { scanColumn } from './column';
import { fitsAt, lettersOf } from './letters';
import type { Script } from './names';
import { add, noRows, type RowSet } from './rowSet';
import type { SpotIndex } from './spotIndex';
import { scanWordStarts } from './wordList';

/** How a text fits a name, best first. These are also the ranks that the API gives. */
export const FIT = {
  exact: 0,
  /** But for the kind of place, its word for a beach, or a second name in brackets. */
  equivalent: 1,
  prefix: 2,
  /** A prefix once its last syllable is finished. */
  unfinishedPrefix: 3,
  laterWord: 4,
  inside: 5,
  address: 6,
} as const;

/** The rows for each fit, with nothing where there are none. A row may be under more than one. */
export type Fits = (RowSet | undefined)[];

export const scriptOf = (text: string): Script => (/[a-z]/.test(text) && !HAS_HANGUL.test(text) ? 'roman' : 'korean');

/** The names that have a word beginning with the text. */
export function fitWordStarts(index: SpotIndex, text: string, unfinished: boolean): Fits {
  const fits: Fits = [];
  const { words, stemEnds, mainEnds } = index.names[scriptOf(text)];
  const lastTyped = text.charCodeAt(text.length - 1);
  const { exact, equivalent, prefix, unfinishedPrefix, laterWord } = FIT;
  scanWordStarts(words, lettersOf(text, unfinished), (row, at, end, first) => {
    let fit: number;
    if (at > 0) fit = laterWord;
    else if (end === 1) fit = first === lastTyped ? prefix : unfinishedPrefix;
    else {
      const name = words.lines[row]!;
      if (end === name.length) fit = name === text ? exact : equivalent;
      else if (end === mainEnds[row] || end === stemEnds[row]) fit = equivalent;
      else fit = name.charCodeAt(end - 1) === lastTyped ? prefix : unfinishedPrefix;
    }
    add((fits[fit] ??= noRows(index.size)), row);
  });
  return fits;
}

/** A shorter text would be found inside far too many names and addresses. */
const SHORTEST_INSIDE = { korean: 2, roman: 4 };

/** The names that hold the text anywhere. The beginning of 다이빙 or valley is left to the conditions. */
export function rowsInside(index: SpotIndex, text: string, unfinished: boolean): RowSet | undefined {
  const script = scriptOf(text);
  if (text.length < SHORTEST_INSIDE[script] || beginsCondition(text)) return undefined;
  const { lines } = index.names[script].words;
  const readings = lettersOf(text, unfinished);
  let rows: RowSet | undefined;
  scanColumn(index.insides[script], text.slice(0, SHORTEST_INSIDE[script]), (row, at) => {
    if (readings.some((letters) => fitsAt(lines[row]!, at, letters))) add((rows ??= noRows(index.size)), row);
  });
  return rows;
}

/** The addresses that have a word beginning with the text, after their city. */
export function rowsOnStreet({ streets, hasLatinStreets, size }: SpotIndex, text: string): RowSet | undefined {
  const script = scriptOf(text);
  if (text.length < SHORTEST_INSIDE[script] || /[ㄱ-ㅣ]/.test(text)) return undefined;
  if (script === 'roman' && !hasLatinStreets) return undefined;
  let rows: RowSet | undefined;
  scanColumn(streets, text, (row, at) => {
    if (at === 0 || ' -('.includes(streets.text[streets.starts[row]! + at - 1]!)) add((rows ??= noRows(size)), row);
  });
  return rows;
}
