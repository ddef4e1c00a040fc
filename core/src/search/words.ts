import { SEARCH_LIMITS } from '../spots/query';
import { keysOf } from './hangul';

/** Emoji, arrows, hearts and what joins or colours them. */
const PICTURES = /[\ud800-\udfff\u2026\u203c\u2049\u20e3\u2190-\u2bff\u3030\ufe0e\ufe0f]/g;
const ALREADY_FOLDED = /^[가-힣a-z0-9 ]*$/;

/** Lower case, and no emoji or punctuation that people type differently. */
function foldText(text: string): string {
  if (ALREADY_FOLDED.test(text)) return text;
  return (
    text
      // NFKC would also fold full-width letters, but it turns bare consonants into other characters.
      .normalize('NFC')
      .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
      .toLowerCase()
      .replace(/[ㄳㄵㄶㄺ-ㅀㅄ]/g, keysOf)
      // Apostrophes, invisible characters, and the dots that a Cheonjiin keypad shows while it builds a vowel.
      .replace(/['’\u200b-\u200d\u318d\u119e\u11a2]/g, '')
      // Older maps write Sŏul and Kangnŭng.
      .replace(/ŏ/g, 'eo')
      .replace(/ŭ/g, 'eu')
      .replace(PICTURES, ' ')
      .replace(/[\s\-–.,/"“”?!~^+&#:;()[\]·|]+/g, ' ')
      .trim()
  );
}

export function wordsOf(text: string): string[] {
  return foldText(text).split(' ').filter(Boolean);
}

/** Queries that differ only in spacing or Unicode form become one. Case stays: on the wrong layout it is Shift. */
export function tidyQuery(query: string): string {
  return query
    .slice(0, SEARCH_LIMITS.queryMax * 3)
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, SEARCH_LIMITS.queryMax);
}
