import { FINALS, FIRST_SYLLABLE, HAS_HANGUL, keysOf, LAST_SYLLABLE, PER_VOWEL } from '../hangul';
import { areas, beginsCondition, meaningOf, townships, vocabulary, wordsBegun, type Lexicon } from '../reading/lexicon';
import { VOCABULARY } from '../reading/vocabulary';
import type { LookUp } from './lookUp';
import { scriptOf } from './nameRows';
import { has, type RowSet } from './rowSet';
import { scanByEar, scanSlips } from './slips';
import { beginsWord, type Visit, type WordList } from './wordList';

/** Other words to try in place of one that matches nothing. */
export interface Rewrite {
  text: string;
  /** False when it only finishes or respells what was typed. */
  isGuess: boolean;
}

/** Where the word stands in its query. */
interface Context {
  unfinished: boolean;
  alone: boolean;
  /** The spots that the other words leave. */
  scope: RowSet;
}

type Scan = (list: WordList, word: string, visit: Visit) => void;

function wholeWords({ words }: Lexicon, scan: Scan, word: string): string[] {
  const found: string[] = [];
  scan(words, word, (line, _, end) => end === words.lines[line]!.length && found.push(words.lines[line]!));
  return found;
}

/** The likeliest word that names in `scope` have: one that is complete, starts right and is common. */
function wordsOfNames({ index }: LookUp, scan: Scan, word: string, { scope, alone }: Context): string[] {
  const { words, stemEnds, mainEnds } = index.names[scriptOf(word)];
  const scores = new Map<string, number>();
  scan(words, word, (line, at, end) => {
    if (!has(scope, line)) return;
    const text = words.lines[line]!;
    const isComplete =
      end === text.length || end === stemEnds[line] || end === mainEnds[line] || beginsWord(words, line, end);
    if (!isComplete && !alone) return;
    const meant = text.slice(at, end);
    const score = (isComplete ? 100 : 0) + (meant[0] === word[0] ? 10 : 0) + (meant.length === word.length ? 5 : 0);
    scores.set(meant, Math.max(score, scores.get(meant) ?? 0) + 0.1);
  });
  return [...scores]
    .sort((a, b) => b[1] - a[1])
    .map(([meant]) => meant)
    .slice(0, 1);
}

/** A keyboard joins the next word's first key to the last syllable: 제주 and ㅅ arrive as 제줏. */
function lastKeyApart(word: string): string {
  const code = word.charCodeAt(word.length - 1);
  const final = code >= FIRST_SYLLABLE && code <= LAST_SYLLABLE ? (code - FIRST_SYLLABLE) % PER_VOWEL : 0;
  if (final === 0) return word;
  const keys = FINALS[final]!;
  return word.slice(0, -1) + String.fromCharCode(code - final + FINALS.indexOf(keys.slice(0, -1))) + keys.slice(-1);
}

const BEGUN_LETTERS_MAX = 4;

/** A whole word with the beginning of the next one attached, such as 가평계 or 경포햅. */
function* cutBeforeBegunWord(lookUp: LookUp, word: string): Generator<string> {
  for (const letters of new Set([word, lastKeyApart(word)])) {
    for (let cut = Math.max(2, letters.length - BEGUN_LETTERS_MAX); cut < letters.length; cut++) {
      const [whole, begun] = [letters.slice(0, cut), letters.slice(cut)];
      const isBegun = keysOf(begun).length === 1 || beginsCondition(begun);
      if (isBegun && (meaningOf(whole) || lookUp.names(whole, false).length > 0)) yield `${whole} ${begun}`;
    }
  }
}

function* respellings(lookUp: LookUp, word: string, unfinished: boolean): Generator<string> {
  const isKorean = HAS_HANGUL.test(word);
  if (isKorean && word.length > 2 && VOCABULARY.get(word.slice(-1))?.kind === 'particle' && word.slice(-1) !== '도') {
    yield word.slice(0, -1);
  }
  if (/^[a-z]{3,}s$/.test(word)) yield word.slice(0, -1);
  if ((unfinished || /[ㄱ-ㅎ]$/.test(word)) && keysOf(word).length > 1) {
    yield* wordsBegun(vocabulary(), word, 1);
    if (word.length > (isKorean ? 1 : 2)) {
      yield* wordsBegun(areas(), word, 1);
      yield* wordsBegun(townships(), word, 1);
    }
    if (isKorean) yield* cutBeforeBegunWord(lookUp, word);
  }
  // Cheju and Pusan are older spellings, not slips.
  yield* wholeWords(areas(), scanByEar, word);
}

function* guesses(lookUp: LookUp, word: string, context: Context): Generator<string> {
  yield* wholeWords(vocabulary(), scanSlips, word).filter((meant) =>
    /condition|near/.test(VOCABULARY.get(meant)!.kind),
  );
  // People add a syllable that the name lacks: 판교역 for 판교, 경포대 for 경포.
  // A mountain or an island is seldom where a township of its name is: 설악면 is far from 설악산.
  const shorter = /^[가-힣]{2,}(?![산섬강])[가-힣]$/.test(word) ? [word.slice(0, -1)] : [];
  yield* shorter.filter((meant) => meaningOf(meant));
  yield* wordsOfNames(lookUp, scanByEar, word, context);
  yield* wholeWords(townships(), scanByEar, word);
  // Beside other words it is more likely to be a town, and alone a spot.
  if (!context.alone) yield* wholeWords(areas(), scanSlips, word);
  yield* wordsOfNames(lookUp, scanSlips, word, context);
  if (context.alone) yield* wholeWords(areas(), scanSlips, word);
  yield* shorter;
}

/** Likeliest first, and each is worked out only when those before it have failed. */
export function* rewritesOf(lookUp: LookUp, word: string, context: Context): Generator<Rewrite> {
  for (const text of respellings(lookUp, word, context.unfinished)) yield { text, isGuess: false };
  for (const text of guesses(lookUp, word, context)) yield { text, isGuess: true };
}
