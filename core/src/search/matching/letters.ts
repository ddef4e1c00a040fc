import { FINALS, FIRST_SYLLABLE, INITIALS, LAST_SYLLABLE, PER_INITIAL, PER_VOWEL } from '../hangul';

/** What each letter of a word may be: its lowest and its highest code, pair after pair. */
export type Letters = number[];

const BEACH_WORDS = ['해수욕장', '해변', '비치'];

/** ㅗ may still become ㅘ ㅙ ㅚ, ㅜ may become ㅝ ㅞ ㅟ, and ㅡ may become ㅢ: the vowels that follow them in Unicode. */
const VOWELS_TO_COME: Readonly<Record<number, number>> = { 8: 3, 13: 3, 18: 1 };
/** For each final, the last one that it may grow into: ㄹ into ㅀ. */
const GROWN_FINALS = FINALS.map((keys) => FINALS.map((other) => other.startsWith(keys)).lastIndexOf(true));

function startingWith(consonant: string): Letters {
  const first = FIRST_SYLLABLE + INITIALS.indexOf(consonant) * PER_INITIAL;
  return [first, first + PER_INITIAL - 1];
}

/** What a syllable still being composed may turn into: 지 into 직, and 직 into 지계. */
function stillComposing(code: number): Letters[] {
  const offset = code - FIRST_SYLLABLE;
  const final = offset % PER_VOWEL;
  if (final === 0) {
    const vowels = 1 + (VOWELS_TO_COME[(offset % PER_INITIAL) / PER_VOWEL] ?? 0);
    return [[code, code + vowels * PER_VOWEL - 1]];
  }
  const open = code - final;
  const keys = FINALS[final]!;
  const left = open + FINALS.indexOf(keys.slice(0, -1));
  return [
    [code, open + GROWN_FINALS[final]!],
    [left, left, ...startingWith(keys.slice(-1))],
  ];
}

const isInitial = (text: string, at: number): boolean =>
  text[at]! >= 'ㄱ' && text[at]! <= 'ㅎ' && INITIALS.includes(text[at]!);

/** Each syllable that may be read two ways doubles the readings. */
const READINGS_MAX = 8;

function readingsOf(text: string, unfinished: boolean): Letters[] {
  let readings: Letters[] = [[]];
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    const isSyllable = code >= FIRST_SYLLABLE && code <= LAST_SYLLABLE;
    // A keyboard joins an initial to the syllable before it: 해ㅇㄷ arrives as 행ㄷ.
    const composing = isSyllable && (at + 1 === text.length ? unfinished : isInitial(text, at + 1));
    if (composing && readings.length < READINGS_MAX) {
      readings = stillComposing(code).flatMap((end) => readings.map((start) => start.concat(end)));
    } else {
      const range = isInitial(text, at) ? startingWith(text[at]!) : null;
      for (let i = 0; i < readings.length; i++) readings[i]!.push(range?.[0] ?? code, range?.[1] ?? code);
    }
  }
  return readings;
}

/** The text as typed, where a bare consonant stands for a syllable and any word for a beach stands for the others. */
export function lettersOf(text: string, unfinished: boolean): Letters[] {
  const beach = BEACH_WORDS.find((word) => text.indexOf(word) > 0);
  if (beach === undefined) return readingsOf(text, unfinished);
  const others = BEACH_WORDS.filter((word) => word !== beach).flatMap((word) =>
    readingsOf(text.replace(beach, word), unfinished && !text.endsWith(beach)),
  );
  return readingsOf(text, unfinished).concat(others);
}

/** The first `known` letters have been checked already. */
export function fitsAt(text: string, at: number, letters: Letters, known = 0): boolean {
  for (let i = known, length = letters.length / 2; i < length; i++) {
    const code = text.charCodeAt(at + i);
    if (!(code >= letters[2 * i]! && code <= letters[2 * i + 1]!)) return false;
  }
  return true;
}
