import { FINALS, FIRST_SYLLABLE, INITIALS, LAST_SYLLABLE, PER_INITIAL, PER_VOWEL } from './hangul';

// Each function gives the source of a regular expression over folded text. None repeats without a bound or nests a
// repeat, so no query can make one slow.

/** Spacing never matters. */
const GAP = '[ |]?';

export const BEACH_WORDS = ['해수욕장', '해변', '비치'];
const BEACH_WORD = new RegExp(`(${BEACH_WORDS.join('|')})`);

/** ㅗ may still become ㅘ ㅙ ㅚ, ㅜ may become ㅝ ㅞ ㅟ, and ㅡ may become ㅢ: the vowels that follow them in Unicode. */
const VOWELS_TO_COME: Readonly<Record<number, number>> = { 8: 3, 13: 3, 18: 1 };

const letter = String.fromCharCode;

function escaped(character: string): string {
  return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}

function startingWith(consonant: string): string {
  const first = FIRST_SYLLABLE + INITIALS.indexOf(consonant) * PER_INITIAL;
  return `[${consonant}${letter(first)}-${letter(first + PER_INITIAL - 1)}]`;
}

/** What a syllable still being composed may turn into: 지 into 직, and 직 into 지계. */
function stillComposing(code: number): string {
  const offset = code - FIRST_SYLLABLE;
  const final = offset % PER_VOWEL;
  if (final === 0) {
    const vowels = 1 + (VOWELS_TO_COME[(offset % PER_INITIAL) / PER_VOWEL] ?? 0);
    return `[${letter(code)}-${letter(code + vowels * PER_VOWEL - 1)}]`;
  }
  const open = code - final;
  const keys = FINALS[final]!;
  const grown = FINALS.map((other, at) => (other.startsWith(keys) ? letter(open + at) : '')).join('');
  const carried = letter(open + FINALS.indexOf(keys.slice(0, -1))) + GAP + startingWith(keys.slice(-1));
  return `(?:[${grown}]|${carried})`;
}

function lettersPattern(text: string, unfinished: boolean): string {
  return text
    .split('')
    .map((character, at) => {
      if (INITIALS.includes(character)) return startingWith(character);
      const code = character.charCodeAt(0);
      if (code < FIRST_SYLLABLE || code > LAST_SYLLABLE) return escaped(character);
      const next = text[at + 1];
      // A keyboard joins an initial to the syllable before it: 해ㅇㄷ arrives as 행ㄷ.
      return (next === undefined ? unfinished : INITIALS.includes(next)) ? stillComposing(code) : character;
    })
    .join(GAP);
}

/** The text as typed, where a bare consonant stands for a syllable and any word for a beach stands for the others. */
export function typedPattern(text: string, unfinished: boolean): string {
  return text
    .split(BEACH_WORD)
    .filter(Boolean)
    .map((part, at, parts) => {
      const own = lettersPattern(part, unfinished && at === parts.length - 1);
      if (!BEACH_WORDS.includes(part)) return own;
      return `(?:${[own, ...BEACH_WORDS.filter((word) => word !== part)].join('|')})`;
    })
    .join(GAP);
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

/** Latin spellings that sound alike: Pusan for Busan, Hyupjae for Hyeopjae, Gwanganri for Gwangalli. */
export function byEarPattern(text: string): string {
  return (text.match(SOUND) ?? [])
    .map((sound) => SOUNDS.find(([written]) => written.test(sound))?.[1] ?? escaped(sound))
    .join(GAP);
}

/**
 * Where the keys may stand with one slip: either their opening is right, or the keys soon after it are. This only
 * narrows the search, since an expression for every slip takes the engine far longer to compile than to run.
 */
export function slipCandidatePattern(keys: string): string {
  const opening = Math.min(4, (keys.length - 1) >> 1);
  const exact = (from: number, to: number): string => keys.slice(from, to).split('').map(escaped).join(GAP);
  return `(?=${exact(0, opening)}|[^\\n]{${opening},${opening + 3}}${exact(opening + 1, opening + 5)})`;
}
