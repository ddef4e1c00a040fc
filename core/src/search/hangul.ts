import { disassemble } from 'es-hangul';

// Unicode lays the syllables out as initial × vowel × final, so "every syllable that starts so" is one range.
export const FIRST_SYLLABLE = 0xac00;
export const LAST_SYLLABLE = 0xd7a3;
export const PER_VOWEL = 28;
export const PER_INITIAL = 21 * PER_VOWEL;

export const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
/** The keys that type each vowel, in Unicode's order. */
export const VOWELS = 'ㅏ,ㅐ,ㅑ,ㅒ,ㅓ,ㅔ,ㅕ,ㅖ,ㅗ,ㅗㅏ,ㅗㅐ,ㅗㅣ,ㅛ,ㅜ,ㅜㅓ,ㅜㅔ,ㅜㅣ,ㅠ,ㅡ,ㅡㅣ,ㅣ'.split(',');
/** The keys that type each final, in Unicode's order. */
export const FINALS =
  ',ㄱ,ㄲ,ㄱㅅ,ㄴ,ㄴㅈ,ㄴㅎ,ㄷ,ㄹ,ㄹㄱ,ㄹㅁ,ㄹㅂ,ㄹㅅ,ㄹㅌ,ㄹㅍ,ㄹㅎ,ㅁ,ㅂ,ㅂㅅ,ㅅ,ㅆ,ㅇ,ㅈ,ㅊ,ㅋ,ㅌ,ㅍ,ㅎ'.split(',');

export const HAS_HANGUL = /[ㄱ-ㅣ가-힣]/;

function keysOfLetter(letter: string): string {
  const code = letter.charCodeAt(0);
  if (code < FIRST_SYLLABLE || code > LAST_SYLLABLE) return disassemble(letter);
  const offset = code - FIRST_SYLLABLE;
  const vowel = Math.floor((offset % PER_INITIAL) / PER_VOWEL);
  return INITIALS[Math.floor(offset / PER_INITIAL)]! + VOWELS[vowel] + FINALS[offset % PER_VOWEL];
}

const keysByLetter = new Map<string, string>();

/** The keys that type a text: `광` is `ㄱㅗㅏㅇ`. es-hangul is too slow for every syllable of every name. */
export function keysOf(text: string): string {
  let keys = '';
  for (let i = 0; i < text.length; i++) {
    const letter = text[i]!;
    let known = keysByLetter.get(letter);
    if (known === undefined) keysByLetter.set(letter, (known = keysOfLetter(letter)));
    keys += known;
  }
  return keys;
}
