import { HAS_HANGUL, keysOf } from '../hangul';
import { NUMBERS_PER_WORD, shelvesByKeys, type Visit, type WordList } from './wordList';

// Words that are nearly what was typed. These run only for a word that matches nothing as it stands.

/** With fewer keys, one slip reaches most other words. */
const SLIP_KEYS_MIN = 5;

/** Whether one key is wrong, missing, extra or swapped with the next. */
function isOneSlip(typed: string, meant: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at++;
  if (typed.length !== meant.length) {
    return typed.slice(at + 1) === meant.slice(at) || typed.slice(at) === meant.slice(at + 1);
  }
  const swapped = typed[at] === meant[at + 1] && typed[at + 1] === meant[at];
  return at < typed.length && typed.slice(at + (swapped ? 2 : 1)) === meant.slice(at + (swapped ? 2 : 1));
}

/** Whether a word's fourth letter is about where it should be in a text. */
function isAboutFourth(letter: string, text: string, at: number): boolean {
  const found = text.indexOf(letter, at + 1);
  return found !== -1 && found < at + 5;
}

/** Visits every word that begins one slip of a key away from this one. Each test spares a dearer one after it. */
export function scanSlips(list: WordList, word: string, visit: Visit): void {
  const keys = keysOf(word);
  if (keys.length < SLIP_KEYS_MIN) return;
  const isKorean = HAS_HANGUL.test(word);
  const keysIn = isKorean ? keysOf : (text: string): string => text;
  const [first, second, third] = [0, 1, 2].map((at) => word.charCodeAt(at));
  const fourth = word[3];
  const head = keys.slice(0, keys.length >> 1);
  const tail = keys.slice(head.length + 1);

  function visitIfSlip(text: string, line: number, at: number, letter: number): void {
    const longest = text.slice(at, at + word.length + 1);
    // A slip leaves the keys before the middle one as they were, or those after it.
    const allKeys = keysIn(longest);
    if (!allKeys.startsWith(head) && !allKeys.includes(tail)) return;
    for (let length = Math.max(1, word.length - 2); length <= longest.length; length++) {
      const meant = keysIn(longest.slice(0, length));
      if (Math.abs(meant.length - keys.length) <= 1 && isOneSlip(keys, meant)) visit(line, at, at + length, letter);
    }
  }

  // It leaves one of the first two keys standing, and one of the first letters, though they may have moved.
  const [firstKey, secondKey] = keys;
  const isEarlyKey = (key: string): boolean => key === firstKey || key === secondKey;
  for (const words of shelvesByKeys(list, isEarlyKey)) {
    for (let i = 0, count = words.length; i < count; i += NUMBERS_PER_WORD) {
      const letter = words[i]!;
      const next = words[i + 1]!;
      if (letter !== first && next !== second) {
        const hasMoved = isKorean ? next === third : next === first || (letter === second && next === third);
        if (!hasMoved) continue;
      }
      const line = words[i + 2]!;
      const at = words[i + 3]!;
      const text = list.lines[line]!;
      // Nor can it change more than two letters in a row.
      const beginsAlike = letter === first && next === second;
      if (beginsAlike || fourth === undefined || isAboutFourth(fourth, text, at)) visitIfSlip(text, line, at, letter);
    }
  }
}

/** How a sound is written by ear or in older systems, and what it may be in ours. */
const SOUNDS: readonly (readonly [written: RegExp, ours: string])[] = [
  [/^(?:ch|jj?)$/, '(?:ch|jj?)'],
  [/^(?:sh|ss?)$/, 'ss?'],
  [/^[gkc]+$/, '[gk]{1,2}'],
  [/^[dt]+$/, '[dt]{1,2}'],
  [/^[bpf]+$/, '[bp]{1,2}'],
  [/^[lrn]+$/, '[lrn]{1,2}'],
  [/^(?:eo|ou|o)$/, 'e?o'],
  [/^(?:eu|oo)$/, 'e?u'],
  [/^u$/, '(?:e?u|eo)'],
  [/^(?:ae|e)$/, 'a?e'],
  [/^(?:ee|i)$/, 'u?i'],
];
const SOUND = /ch|sh|jj|ss|[gkc]{1,2}|[dt]{1,2}|[bpf]{1,2}|[lrn]{1,2}|ae|eo|eu|ee|oo|ou|[^]/g;
const LETTERS_THAT_SOUND_ALIKE = ['cj', 'gkc', 'dt', 'bpf', 'lrn', 'aeiou'];

/** Visits every word that begins with the same sounds: Pusan for Busan, Hyupjae for Hyeopjae. */
export function scanByEar(list: WordList, word: string, visit: Visit): void {
  if (!/^[a-z]{4,}$/.test(word)) return;
  // No part repeats without a bound, so no word can make this slow.
  const parts = word.match(SOUND)!.map((sound) => SOUNDS.find(([written]) => written.test(sound))?.[1] ?? sound);
  const pattern = new RegExp(parts.join(''), 'y');
  // The second letter belongs to one of the first two sounds, which turns most words away without the pattern.
  const mayBeSecond = new Uint8Array(128);
  for (const letter of parts.slice(0, 2).join('')) mayBeSecond[letter.charCodeAt(0)] = 1;
  const alike = LETTERS_THAT_SOUND_ALIKE.filter((letters) => letters.includes(word[0]!));
  for (const letter of new Set(word[0] + alike.join(''))) {
    const words = list.shelves[letter.charCodeAt(0)]!;
    for (let i = 0; i < words.length; i += NUMBERS_PER_WORD) {
      if (!mayBeSecond[words[i + 1]!]) continue;
      pattern.lastIndex = words[i + 3]!;
      if (pattern.test(list.lines[words[i + 2]!]!)) visit(words[i + 2]!, words[i + 3]!, pattern.lastIndex, words[i]!);
    }
  }
}
