import { convertHangulToQwerty, convertQwertyToAlphabet } from 'es-hangul';
import { FINALS, FIRST_SYLLABLE, HAS_HANGUL, INITIALS, PER_INITIAL, PER_VOWEL, VOWELS } from './hangul';

const SYLLABLE_KEYS =
  /([ㄱ-ㅎ])(ㅗ[ㅏㅐㅣ]|ㅜ[ㅓㅔㅣ]|ㅡㅣ|[ㅏ-ㅣ])(?:(ㄱㅅ|ㄴ[ㅈㅎ]|ㄹ[ㄱㅁㅂㅅㅌㅍㅎ]|ㅂㅅ|[ㄱ-ㄷㄹ-ㅂㅅ-ㅈㅊ-ㅎ])(?![ㅏ-ㅣ]))?/g;

/** What a Korean keyboard makes of these keys. es-hangul's `assemble` throws on keys that spell no syllable. */
function compose(keys: string): string {
  return keys.replace(SYLLABLE_KEYS, (_, initial: string, vowel: string, final: string | undefined) =>
    String.fromCharCode(
      FIRST_SYLLABLE +
        INITIALS.indexOf(initial) * PER_INITIAL +
        VOWELS.indexOf(vowel) * PER_VOWEL +
        FINALS.indexOf(final ?? ''),
    ),
  );
}

/** What the same keys would have typed on the other layout: `godnseo` is `해운대`, and `ㅏ26` is `k26`. */
export function onOtherLayout(query: string): string[] {
  if (HAS_HANGUL.test(query)) {
    // English typed as Korean leaves stray letters behind; whole syllables are simply Korean.
    return /[ㄱ-ㅣ]/.test(query) ? [convertHangulToQwerty(query)] : [];
  }
  if (!/[a-z]/i.test(query)) return [];
  // A capital is Shift, unless Caps Lock or the phone put it there.
  return [...new Set([query, query.toLowerCase()])].map((keys) => compose(convertQwertyToAlphabet(keys)));
}
