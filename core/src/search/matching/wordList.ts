import { FIRST_SYLLABLE, INITIALS, LAST_SYLLABLE, PER_VOWEL, VOWELS } from '../hangul';
import { fitsAt, type Letters } from './letters';

/** Lines of text without spaces, and where their words begin, shelved by first letter as in a dictionary. */
export interface WordList {
  lines: string[];
  /**
   * Four numbers for each word: its first letter, its second, its line and its place in the line. The letters turn most
   * words away without reading the line, and plain numbers cost a phone far less than 30,000 objects.
   */
  shelves: number[][];
}

export const NUMBERS_PER_WORD = 4;

/** `first` is the letter at `at`. */
export type Visit = (line: number, at: number, end: number, first: number) => void;

const OTHER_LETTERS = 128;

/** Syllables that differ only in their final share a shelf. */
function shelfOf(code: number): number {
  if (code < FIRST_SYLLABLE || code > LAST_SYLLABLE) return code % OTHER_LETTERS;
  return OTHER_LETTERS + (((code - FIRST_SYLLABLE) / PER_VOWEL) | 0);
}

/** The shelves of letters that are no syllable, and of the syllables whose first or second key passes the test. */
export function shelvesByKeys({ shelves }: WordList, test: (key: string) => boolean): number[][] {
  const chosen = shelves.slice(0, OTHER_LETTERS);
  const vowelPasses = VOWELS.map((keys) => test(keys[0]!));
  let shelf = OTHER_LETTERS;
  for (const initial of INITIALS) {
    const passes = test(initial);
    for (let vowel = 0; vowel < VOWELS.length; vowel++, shelf++) {
      if (passes || vowelPasses[vowel]) chosen.push(shelves[shelf]!);
    }
  }
  return chosen;
}

export function emptyWordList(lines: string[] = []): WordList {
  return { lines, shelves: Array.from({ length: shelfOf(LAST_SYLLABLE) + 1 }, () => []) };
}

export function addWord({ shelves }: WordList, line: number, text: string, at: number): void {
  const first = text.charCodeAt(at);
  if (first >= 0) shelves[shelfOf(first)]!.push(first, text.charCodeAt(at + 1) || 0, line, at);
}

/** Takes a line's words off their shelves. */
export function removeLine({ lines, shelves }: WordList, line: number): void {
  for (const shelf of new Set(lines[line]!.split('').map((letter) => shelfOf(letter.charCodeAt(0))))) {
    const words = shelves[shelf]!;
    for (let i = words.length - NUMBERS_PER_WORD; i >= 0; i -= NUMBERS_PER_WORD) {
      if (words[i + 2] === line) words.splice(i, NUMBERS_PER_WORD);
    }
  }
}

/** Adds a line that is one word. */
export function addLine(list: WordList, text: string): void {
  addWord(list, list.lines.push(text) - 1, text, 0);
}

/** Visits every word that begins with one of these readings. The letters may run on into the next words. */
export function scanWordStarts({ lines, shelves }: WordList, readings: readonly Letters[], visit: Visit): void {
  for (let reading = 0; reading < readings.length; reading++) {
    const letters = readings[reading]!;
    const lowest = letters[0]!;
    const highest = letters[1]!;
    const lowestSecond = letters[2] ?? 0;
    const highestSecond = letters[3] ?? Infinity;
    const length = letters.length / 2;
    for (let shelf = shelfOf(lowest), last = shelfOf(highest); shelf <= last; shelf++) {
      const words = shelves[shelf]!;
      for (let i = 0, count = words.length; i < count; i += NUMBERS_PER_WORD) {
        const second = words[i + 1]!;
        if (second < lowestSecond || second > highestSecond) continue;
        const first = words[i]!;
        if (first < lowest || first > highest) continue;
        const line = words[i + 2]!;
        const at = words[i + 3]!;
        if (length < 3 || fitsAt(lines[line]!, at, letters, 2)) visit(line, at, at + length, first);
      }
    }
  }
}

export function beginsWord({ lines, shelves }: WordList, line: number, at: number): boolean {
  const words = shelves[shelfOf(lines[line]!.charCodeAt(at))]!;
  for (let i = 0; i < words.length; i += NUMBERS_PER_WORD)
    if (words[i + 2] === line && words[i + 3] === at) return true;
  return false;
}
