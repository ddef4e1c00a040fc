import { wordsOf } from '../words';
import { cutAtMeasures } from './depths';
import { meaningOf } from './lexicon';
import type { Meaning } from './vocabulary';

/** A word or phrase of a query. One with no meaning is taken for part of a name or an address. */
export interface Piece {
  text: string;
  meaning: Meaning | null;
  /** Whether it was typed straight after the piece before it. */
  attached: boolean;
}

export const lettersIn = (pieces: readonly Piece[]): string =>
  pieces
    .map(({ text }) => text)
    .join('')
    .replace(/ /g, '');

export const textOf = (pieces: readonly Piece[]): string =>
  pieces.map(({ text, attached }, at) => (attached || at === 0 ? text : ` ${text}`)).join('');

/** A township's name is as often part of a spot's. */
export const mayBeName = ({ meaning }: Piece): boolean =>
  meaning === null || meaning.kind === 'township' || meaning.kind === 'landmark' || meaning.kind === 'name';

// Of all the ways to cut a text, the cheapest wins.
const COST = { known: 1, township: 1.4, acrossSpace: 0.1, unknown: 1.5, unknownSyllable: 0.7, unknownLetter: 0.3 };
const LONGEST = { korean: 9, latin: 18 };
/** Shorter English words turn up inside romanised names all the time. */
const LATIN_PART_MIN = 4;

/** The cheapest way to reach a place in the text, by its last piece. */
interface Step {
  cost: number;
  start: number;
  meaning: Meaning | null;
}

const isLatinLetter = (letter: string): boolean => letter >= 'a' && letter <= 'z';

/** One syllable inside a word counts only after a word that is known: 가평의, but not 가마소 or 백운도. */
function mayStandInside(text: string, meaning: Meaning, startsWord: boolean, before: Meaning | null): boolean {
  if (meaning.kind === 'particle' && startsWord) return false;
  if (isLatinLetter(text[0]!)) return text.length >= LATIN_PART_MIN || meaning.kind === 'particle';
  if (text.length > 1) return true;
  if (startsWord) return text === '내';
  return before !== null && (before.kind !== 'township' || '의에풀'.includes(text));
}

/** Cuts words into what the lexicon knows and what it does not, with or without spaces between them. */
function cutWords(words: readonly string[]): Piece[] {
  const letters = words.join('');
  // For each letter, where its word ends.
  const wordEnds: number[] = [];
  for (const word of words) wordEnds.push(...new Array<number>(word.length).fill(wordEnds.length + word.length));
  const isEdge = (at: number): boolean => at === 0 || wordEnds[at - 1] === at;

  const steps: (Step | undefined)[] = [{ cost: 0, start: 0, meaning: null }];
  for (let start = 0; start < letters.length; start++) {
    const before = steps[start];
    if (before === undefined) continue;
    const offer = (end: number, meaning: Meaning | null, cost: number): void => {
      const total = before.cost + cost;
      if (total < (steps[end]?.cost ?? Infinity)) steps[end] = { cost: total, start, meaning };
    };
    const latin = isLatinLetter(letters[start]!);
    const wordEnd = wordEnds[start]!;
    const startsWord = isEdge(start);

    const furthest = Math.min(letters.length, start + (latin ? LONGEST.latin : LONGEST.korean));
    for (let end = start + 1; end <= furthest; end++) {
      const isWhole = startsWord && wordEnds[end - 1] === end;
      const acrossSpace = end > wordEnd;
      if (latin && acrossSpace && !isWhole) continue;
      const text = letters.slice(start, end);
      const meaning = meaningOf(text);
      if (meaning === undefined || (!isWhole && !mayStandInside(text, meaning, startsWord, before.meaning))) continue;
      const isTownship = meaning.kind === 'township';
      // Only 남면 and the like are written in two words, and only in English.
      if (isTownship && acrossSpace && !latin) continue;
      offer(end, meaning, (isTownship ? COST.township : COST.known) + (acrossSpace ? COST.acrossSpace : 0));
    }

    // What is unknown is a whole word or, in Korean, two or more letters of one.
    const perLetter = latin ? COST.unknownLetter : COST.unknownSyllable;
    const offerUnknown = (end: number): void => offer(end, null, COST.unknown + (end - start) * perLetter);
    if (startsWord) offerUnknown(wordEnd);
    if (latin || (!startsWord && before.meaning === null)) continue;
    for (let end = start + 2; end <= wordEnd; end++) offerUnknown(end);
    // Or it is the query's last letter, which begins the next word after one of the vocabulary.
    if (start === letters.length - 1 && before.meaning && !('places' in before.meaning)) offerUnknown(start + 1);
  }

  const pieces: Piece[] = [];
  for (let end = letters.length; end > 0; end = steps[end]!.start) {
    const { start, meaning } = steps[end]!;
    let text = '';
    for (let at = start; at < end; at = wordEnds[at]!) text += ` ${letters.slice(at, Math.min(end, wordEnds[at]!))}`;
    pieces.unshift({ text: text.slice(1), meaning, attached: !isEdge(start) });
  }
  return pieces;
}

/** Undoes a cut through a name that the catalogue has: 상주은모래 is not 상주, a particle and 모래. */
function rejoinNames(pieces: Piece[], isInCatalogue: (text: string) => boolean): Piece[] {
  const mayEndName = ({ meaning }: Piece): boolean => !['condition', 'near', 'particle'].includes(meaning?.kind ?? '');
  for (let from = 0; from < pieces.length; from++) {
    let to = from + 1;
    while (pieces[to]?.attached) to++;
    while (to > from && !mayEndName(pieces[to - 1]!)) to--;
    const run = pieces.slice(from, to);
    if (run.length > 1 && run.some(mayBeName) && isInCatalogue(lettersIn(run))) {
      pieces.splice(from, run.length, { text: lettersIn(run), meaning: null, attached: run[0]!.attached });
    }
  }
  return pieces;
}

export function piecesOf(query: string, isInCatalogue: (text: string) => boolean): Piece[] {
  return cutAtMeasures(query).flatMap(({ text, meaning }) =>
    meaning ? [{ text, meaning, attached: false }] : rejoinNames(cutWords(wordsOf(text)), isInCatalogue),
  );
}
