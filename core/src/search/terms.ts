import type { Probe } from './column';
import { HAS_HANGUL, keysOf } from './hangul';
import { byEarPattern, slipCandidatePattern, typedPattern } from './patterns';
import { isRegion } from './regions';
import type { Script } from './spotIndex';
import { isFiller, traitsBegun, traitsMistyped, traitsNamed } from './traits';

/** How far a word may be from what it finds. */
export type Leeway = 'asTyped' | 'byEar' | 'oneSlip' | 'lastSyllable';

/** One word of a query, ready to be looked for. */
export interface Term extends Probe {
  text: string;
  script: Script;
  isRegion: boolean;
  /** The types and activities that it may mean. */
  traits: number;
}

/** With fewer keys, one slip reaches most other words. */
const SLIP_KEYS_MIN = 5;
const LONGEST_KNOWN_WORD = 12;

export function termFor(text: string, leeway: Leeway, unfinished: boolean, alone: boolean): Term {
  const isLatin = !HAS_HANGUL.test(text) && /[a-z]/.test(text);
  const keys = keysOf(text);
  const region = isRegion(text);
  const mayBeBegun = !region && (keys.length >= 4 || (unfinished && !alone));
  const term: Term = {
    text,
    script: isLatin ? 'roman' : 'plain',
    pattern: typedPattern(text, unfinished),
    // So short a word would be found inside far too many names.
    wordStartsOnly: isLatin ? text.length < 4 : keys.length < 2,
    isRegion: region,
    traits: traitsNamed(text) || (mayBeBegun ? traitsBegun(text) : 0),
  };
  // A known word is no slip: 대전 해변 has no answer, and 대천 is not one.
  if (leeway === 'asTyped' || region || traitsNamed(text) !== 0) return term;

  if (leeway === 'byEar' && isLatin && text.length >= 4) {
    return { ...term, pattern: byEarPattern(text), wordStartsOnly: true };
  }
  if (leeway === 'oneSlip' && keys.length >= SLIP_KEYS_MIN) {
    return {
      ...term,
      script: isLatin ? 'roman' : 'keys',
      pattern: slipCandidatePattern(keys),
      slipOf: keys,
      wordStartsOnly: true,
      traits: term.traits || traitsMistyped(keys),
    };
  }
  // People add a syllable that the name lacks: 경포대 for 경포, or a particle as in 제주의.
  if (leeway === 'lastSyllable' && /^[가-힣]{3,}$/.test(text)) {
    return { ...termFor(text.slice(0, -1), 'asTyped', false, alone), wordStartsOnly: true };
  }
  return term;
}

function withoutKnownStart(word: string): string[] {
  for (let cut = Math.min(LONGEST_KNOWN_WORD, word.length - 1); cut >= 2; cut--) {
    const start = word.slice(0, cut);
    const rest = word.slice(cut);
    if (rest.length >= (HAS_HANGUL.test(rest) ? 2 : 3) && (isRegion(start) || traitsNamed(start) !== 0)) {
      return [start, ...(isRegion(rest) ? [rest] : withoutKnownStart(rest))];
    }
  }
  return [word];
}

/** The words of a joined form such as 가평계곡 or 강릉경포해변: regions and traits are cut off either end. */
export function partsOf(word: string, unfinished: boolean): string[] {
  if (isRegion(word) || traitsNamed(word) !== 0) return [word];
  const isKorean = HAS_HANGUL.test(word);
  for (let cut = Math.max(isKorean ? 2 : 3, word.length - LONGEST_KNOWN_WORD); cut < word.length; cut++) {
    const start = word.slice(0, cut);
    const end = word.slice(cut);
    if (isKorean && end.length > 1 && isFiller(end)) return partsOf(start, false);
    const mayBeBegun = unfinished && (isKorean ? keysOf(end).length > 2 || isRegion(start) : end.length > 2);
    if (traitsNamed(end) !== 0 || (mayBeBegun && traitsBegun(end) !== 0)) return [...partsOf(start, false), end];
  }
  return withoutKnownStart(word);
}
