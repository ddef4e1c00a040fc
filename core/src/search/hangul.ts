import { disassemble } from 'es-hangul';

// Unicode lays the syllables out as initial × vowel × final, so "every syllable that starts so" is one range.
export const FIRST_SYLLABLE = 0xac00;
export const LAST_SYLLABLE = 0xd7a3;
export const PER_VOWEL = 28;
export const PER_INITIAL = 21 * PER_VOWEL;

export const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
/** The keys that type each final, in Unicode's order. */
export const FINALS =
  ',ㄱ,ㄲ,ㄱㅅ,ㄴ,ㄴㅈ,ㄴㅎ,ㄷ,ㄹ,ㄹㄱ,ㄹㅁ,ㄹㅂ,ㄹㅅ,ㄹㅌ,ㄹㅍ,ㄹㅎ,ㅁ,ㅂ,ㅂㅅ,ㅅ,ㅆ,ㅇ,ㅈ,ㅊ,ㅋ,ㅌ,ㅍ,ㅎ'.split(',');

export const HAS_HANGUL = /[ㄱ-ㅣ가-힣]/;

const keysByLetter = new Map<string, string>();

/** The keys that type a text: `광` is `ㄱㅗㅏㅇ`. es-hangul is asked once a letter, being too slow for every name. */
export function keysOf(text: string): string {
  let keys = '';
  for (let i = 0; i < text.length; i++) {
    const letter = text[i]!;
    let known = keysByLetter.get(letter);
    if (known === undefined) keysByLetter.set(letter, (known = disassemble(letter)));
    keys += known;
  }
  return keys;
}
