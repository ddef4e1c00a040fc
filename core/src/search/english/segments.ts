import { FIRST_SYLLABLE, LAST_SYLLABLE } from '../hangul';
import { soundOf } from './sounds';
import { ENGLISH_ANYWHERE, ENGLISH_AT_END, ENGLISH_AT_START, EXPLAINED_ENDINGS, STRETCHES } from './words';

/** A stretch of a name. The English name and the search index are both made of these, so they always agree. */
export interface Segment {
  kind: 'translated' | 'bySound' | 'asWritten' | 'mark';
  /** As in the name, less any spaces. */
  text: string;
  /** Small Latin letters without spaces. */
  roman: string;
  /** Only when translated. */
  english: string;
}

function translated(word: string, english: string): Segment {
  const roman = english.toLowerCase().replace(/[ ’]/g, '');
  return { kind: 'translated', text: word.replace(/[ .]/g, ''), roman, english };
}

type Entry = [word: string, segment: Segment];

/** Longest first, under a key that is quick to take from a name. */
function lookUpBy(keyOf: (word: string) => number, words: Readonly<Record<string, string>>): Map<number, Entry[]> {
  const table = new Map<number, Entry[]>();
  for (const word of Object.keys(words).sort((a, b) => b.length - a.length)) {
    table.set(keyOf(word), [...(table.get(keyOf(word)) ?? []), [word, translated(word, words[word]!)]]);
  }
  return table;
}

const ANYWHERE = lookUpBy((word) => (word.charCodeAt(0) << 15) ^ word.charCodeAt(1), ENGLISH_ANYWHERE);
const AT_START = lookUpBy((word) => word.charCodeAt(0), ENGLISH_AT_START);
const AT_END = lookUpBy((word) => word.charCodeAt(word.length - 1), ENGLISH_AT_END);
const EXPLANATIONS = new Map(
  Object.entries(EXPLAINED_ENDINGS).map(([ending, english]) => [ending, translated('', english)]),
);

const SPACE = 32;
const MARKS = ' ()[]·,.-/&';
const LETTERS = /[^ ()[\]·,.\-/&가-힣]+/y;

function addSyllables(segments: Segment[], syllables: string): void {
  const opening = AT_START.get(syllables.charCodeAt(0))?.[0]![1];
  if (opening) segments.push(opening);
  const text = opening ? syllables.slice(1) : syllables;
  if (text !== '') segments.push({ kind: 'bySound', text, roman: soundOf(text), english: '' });
}

/** Syllables that end a word. Many towns end in 천 or 항, so a short word is never explained. */
function addLastSyllables(segments: Segment[], syllables: string, before: string): void {
  if (before === '(' && syllables in STRETCHES) return void segments.push(translated(syllables, STRETCHES[syllables]!));
  const afterNumber = before >= '0' && before <= '9';
  const ending = AT_END.get(syllables.charCodeAt(syllables.length - 1))?.find(([word]) => syllables.endsWith(word));
  const stem = ending ? syllables.slice(0, -ending[0].length) : syllables;
  // 반월산장 is a lodge, but 대하천 is no riverside called 대.
  if (ending && (stem.length !== 1 || afterNumber)) {
    if (stem !== '') addLastSyllables(segments, stem, before);
    segments.push(ending[1]);
    return;
  }
  addSyllables(segments, syllables);
  const explanation = (afterNumber || syllables.length > 2) && EXPLANATIONS.get(syllables[syllables.length - 1]!);
  if (explanation) segments.push(explanation);
}

/** For each syllable, whether any word of the dictionary begins with it. Most do not, and this is quicker to ask. */
const MAY_BEGIN = new Uint8Array(LAST_SYLLABLE + 1);
for (const word of Object.keys(ENGLISH_ANYWHERE)) MAY_BEGIN[word.charCodeAt(0)] = 1;

/** The word of the dictionary that stands here, given its first two letters. */
function translatedAt(name: string, at: number, code: number, next: number): Entry | undefined {
  const words = ANYWHERE.get((code << 15) ^ next);
  if (words === undefined) return undefined;
  for (let i = 0; i < words.length; i++) if (name.startsWith(words[i]![0], at)) return words[i];
  return undefined;
}

/** Where a name's opening syllables end, if they are one segment by sound whatever follows them. Otherwise 0. */
export function firstSegmentEnd(name: string): number {
  let code = name.charCodeAt(0);
  if (AT_START.has(code)) return 0;
  for (let at = 0, last = 0; ; at++) {
    if (code === SPACE && !AT_END.has(last) && !EXPLANATIONS.has(name[at - 1]!)) return at;
    if (!(code >= FIRST_SYLLABLE && code <= LAST_SYLLABLE)) return 0;
    const next = name.charCodeAt(at + 1);
    if (MAY_BEGIN[code] === 1 && translatedAt(name, at, code, next)) return at;
    last = code;
    code = next;
  }
}

/** `대각교 인근 하천` is 대각교, Bridge, a space and Riverside. Written for an engine without a JIT. */
export function segmentsOf(name: string): Segment[] {
  const segments: Segment[] = [];
  const { length } = name;
  // Where the syllables that are in no segment yet begin.
  let start = 0;
  let next = name.charCodeAt(0);
  for (let at = 0; at <= length;) {
    const code = next;
    next = name.charCodeAt(at + 1);
    if (code >= FIRST_SYLLABLE && code <= LAST_SYLLABLE) {
      const word = MAY_BEGIN[code] === 1 ? translatedAt(name, at, code, next) : undefined;
      if (word === undefined) {
        at++;
        continue;
      }
      if (at > start) addSyllables(segments, name.slice(start, at));
      segments.push(word[1]);
      at += word[0].length;
    } else {
      if (at > start) addLastSyllables(segments, name.slice(start, at), name.charAt(start - 1));
      if (at === length) break;
      LETTERS.lastIndex = at;
      const letters = MARKS.includes(name[at]!) ? undefined : LETTERS.exec(name)?.[0];
      const text = letters ?? name[at]!;
      segments.push({ kind: letters ? 'asWritten' : 'mark', text, roman: letters ?? '', english: '' });
      at += text.length;
    }
    start = at;
    next = name.charCodeAt(at);
  }
  return segments;
}
