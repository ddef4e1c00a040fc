import { scanColumn } from './column';
import type { SpotIndex } from './spotIndex';
import { partsOf, termFor, type Leeway, type Term } from './terms';
import { ACTIVITY_TRAITS, isFiller, traitsNamed } from './traits';
import { ASIDE } from './words';

/** A number for each spot: 0 when it does not match, and otherwise the lower the better. */
export type Grades = Uint8Array;

// How a text fits a name. The first four are also the best grades; every other match comes after them.
const EXACT = 1;
const EQUIVALENT = 2;
const PREFIX = 3;
const UNFINISHED_PREFIX = 4;
const LATER_WORD = 5;
const INSIDE = 6;

// How one word fits a spot. A query's words add up.
const TRAIT_OR_NAMESAKE = 1;
const REGION = 2;
const NAME_WORD = 3;
const INSIDE_NAME = 4;
const ADDRESS = 5;

/** More than any name and address together. Further words count only towards the whole name. */
const WORDS_MAX = 8;

const LINE_BREAK = 10;
const SPACE = 32;
const ASIDE_CODE = ASIDE.charCodeAt(0);

function fitNames(index: SpotIndex, term: Term): Grades | null {
  let fits: Grades | null = null;
  const column = index.names(term.script);
  const { text } = column;
  const lastTyped = term.text.charCodeAt(term.text.length - 1);
  scanColumn(column, term, (row, start, end) => {
    const before = text.charCodeAt(start - 1);
    let fit = before === SPACE || before === ASIDE_CODE ? LATER_WORD : INSIDE;
    if (before === LINE_BREAK) {
      const after = text.charCodeAt(end);
      const asTyped = text.charCodeAt(end - 1) === lastTyped;
      if (after === LINE_BREAK || after === ASIDE_CODE) fit = asTyped && after === LINE_BREAK ? EXACT : EQUIVALENT;
      else fit = asTyped ? PREFIX : UNFINISHED_PREFIX;
    }
    fits ??= new Uint8Array(index.size);
    if (fits[row] === 0 || fit < fits[row]!) fits[row] = fit;
  });
  return fits;
}

function fitAreas(index: SpotIndex, term: Term): Grades | null {
  // One letter starts some word of nearly every area.
  if (term.text.length < 2) return null;
  let fits: Grades | null = null;
  const column = index.areas(term.script);
  const pattern = term.isRegion ? `${term.pattern}(?=[ \\n])` : term.pattern;
  scanColumn(column, { ...term, pattern, wordStartsOnly: true }, (row) => {
    (fits ??= new Uint8Array(column.ends.length))[row] = term.isRegion ? REGION : ADDRESS;
  });
  return fits;
}

function gradeRows(index: SpotIndex, term: Term, nameFits: Grades | null, areaFits: Grades | null): Grades {
  const { size } = index;
  const { areaRows, traits } = index.facts();
  const wanted = term.traits;
  // 남해 is a county, and only by chance inside 부남해변.
  const worstNameFit = term.isRegion ? LATER_WORD : INSIDE;
  const grades = new Uint8Array(size);
  for (let row = 0; row < size; row++) {
    const name = nameFits === null ? 0 : nameFits[row]!;
    const area = areaFits === null ? 0 : areaFits[areaRows[row]!]!;
    if (wanted !== 0 && (traits[row]! & wanted) !== 0) grades[row] = TRAIT_OR_NAMESAKE;
    else if (name === 0 || name > worstNameFit) grades[row] = area;
    else if (area === REGION) grades[row] = TRAIT_OR_NAMESAKE;
    else grades[row] = name === INSIDE ? INSIDE_NAME : NAME_WORD;
  }
  return grades;
}

function gradeTerm(index: SpotIndex, term: Term, nameFits: Grades | null): Grades | null {
  const areaFits = fitAreas(index, term);
  let grades = nameFits || areaFits || term.traits !== 0 ? gradeRows(index, term, nameFits, areaFits) : null;
  const mayBeStreet = term.script === 'plain' ? /^\d|^[^ㄱ-ㅎ]./.test(term.text) : !term.wordStartsOnly;
  if (mayBeStreet && !term.isRegion && term.traits === 0) {
    const streets = index.streets();
    scanColumn(streets, { pattern: term.pattern, wordStartsOnly: false }, (row, start) => {
      if (' \n-('.includes(streets.text[start - 1]!)) (grades ??= new Uint8Array(index.size))[row] ||= ADDRESS;
    });
  }
  return grades;
}

/** Spots that match every item, or null when none does. Stops at the first item that leaves nothing. */
function gradeEvery<T>(items: readonly T[], grade: (item: T, isLast: boolean) => Grades | null): Grades | null {
  let sum: Grades | null = null;
  for (const [at, item] of items.entries()) {
    const grades = grade(item, at === items.length - 1);
    if (grades === null) return null;
    if (sum === null) sum = grades;
    else {
      for (let row = 0, size = sum.length; row < size; row++) {
        if (sum[row] !== 0) sum[row] = grades[row] === 0 ? 0 : sum[row]! + grades[row]! - 1;
      }
    }
    if (!hasMatch(sum)) return null;
  }
  return sum;
}

function hasMatch(grades: Grades): boolean {
  for (let row = 0, size = grades.length; row < size; row++) if (grades[row] !== 0) return true;
  return false;
}

function keepBetter(grades: Grades | null, others: Grades | null): Grades | null {
  if (grades === null || others === null) return grades ?? others;
  for (let row = 0, size = grades.length; row < size; row++) {
    const other = others[row]!;
    if (other !== 0 && (grades[row] === 0 || other < grades[row]!)) grades[row] = other;
  }
  return grades;
}

/**
 * Grades every spot, or gives null when none matches. A spot matches when the words, run together, are in its name, or
 * when each is in its name, its address or its traits.
 */
export function gradeSpots(index: SpotIndex, words: readonly string[], leeway: Leeway): Grades | null {
  const telling = [...new Set(words.filter((word) => !isFiller(word)))].slice(0, WORDS_MAX);
  const whole = termFor(words.join(''), leeway, true, true);
  const wholeFits = fitNames(index, whole);

  const gradeWord = (text: string, unfinished: boolean): Grades | null => {
    if (text === words[0] && words.length === 1) return gradeTerm(index, whole, wholeFits);
    const term = termFor(text, leeway, unfinished, false);
    // Half of all names hold 계곡 or 해변, and the spot's type already answers for them.
    const isTypeWord = traitsNamed(text) > ACTIVITY_TRAITS;
    return gradeTerm(index, term, isTypeWord ? null : fitNames(index, term));
  };

  const grades = gradeEvery(telling, (word, isLast) => {
    const parts = partsOf(word, isLast).slice(0, WORDS_MAX);
    const joined = gradeWord(word, isLast);
    if (parts[0] === word) return joined;
    return keepBetter(
      joined,
      gradeEvery(parts, (part, isLastPart) => gradeWord(part, isLast && isLastPart)),
    );
  });
  if (grades === null && wholeFits === null) return null;

  const result = grades ?? new Uint8Array(index.size);
  for (let row = 0, size = index.size; row < size; row++) {
    const fit = wholeFits === null ? 0 : wholeFits[row]!;
    const byWords = result[row]!;
    if (fit === 0) {
      if (byWords !== 0) result[row] = UNFINISHED_PREFIX + byWords;
    } else if (fit <= UNFINISHED_PREFIX) result[row] = fit;
    else {
      const byName = fit === LATER_WORD ? NAME_WORD : INSIDE_NAME;
      result[row] = UNFINISHED_PREFIX + (byWords !== 0 && byWords < byName ? byWords : byName);
    }
  }
  return result;
}
