import { firstSegmentEnd, segmentsOf, type Segment } from '../english/segments';
import { soundOf } from '../english/sounds';
import { VOCABULARY } from '../reading/vocabulary';
import { wordsOf } from '../words';
import { addWord, emptyWordList, removeLine, type WordList } from './wordList';

/** Every spot's name in one script, by row and without its spaces, so that spacing never matters. */
export interface Names {
  /** Words such as 계곡 are not shelved: the spot's type answers for them. */
  words: WordList;
  /** The name less its last words of that kind. */
  ownParts: string[];
  /** Where it has said all but the kind of place, as 협재 has of 협재해수욕장. 0 if nowhere. */
  stemEnds: Uint16Array;
  /** Where it has said all but a second name in brackets. 0 if nowhere. */
  mainEnds: Uint16Array;
}

export type Script = 'korean' | 'roman';

/** The same for a name, or for what follows its first word. An end of -1 is nowhere. */
interface Spelling {
  text: string;
  ownPart: string;
  laterWords: number[];
  stemEnd: number;
  mainEnd: number;
}

function extend(spelling: Spelling, letters: string, isLater: boolean, meaning: string | undefined): void {
  if (letters === '') return;
  const start = spelling.text.length;
  spelling.text += letters;
  if (meaning === undefined) {
    spelling.ownPart = spelling.text;
    if (isLater) spelling.laterWords.push(start);
  } else if (meaning === 'condition' && spelling.stemEnd === -1) spelling.stemEnd = start;
}

function spell(segments: readonly Segment[], followsWord: boolean): Record<Script, Spelling> {
  const korean: Spelling = { text: '', ownPart: '', laterWords: [], stemEnd: -1, mainEnd: -1 };
  const roman: Spelling = { text: '', ownPart: '', laterWords: [], stemEnd: -1, mainEnd: -1 };
  for (let i = 0; i < segments.length; i++) {
    const segment = segments[i]!;
    const isLater = followsWord || korean.text !== '';
    if (segment.kind === 'mark') {
      if (korean.mainEnd !== -1 || !'([·'.includes(segment.text)) continue;
      korean.mainEnd = korean.text.length;
      roman.mainEnd = roman.text.length;
    } else {
      // Latin letters and signs are folded as a query is.
      const written = segment.kind === 'asWritten' ? wordsOf(segment.text).join('') : null;
      const meaning = isLater ? VOCABULARY.get(written ?? segment.text)?.kind : undefined;
      extend(korean, written ?? segment.text, isLater, meaning);
      extend(roman, written ?? segment.roman, isLater, meaning);
    }
  }
  return { korean, roman };
}

function addName(names: Names, row: number, text: string, opening: string, rest: Spelling): void {
  const { length } = opening;
  const { words } = names;
  const { laterWords } = rest;
  words.lines[row] = text;
  addWord(words, row, text, 0);
  for (let i = 0; i < laterWords.length; i++) addWord(words, row, text, length + laterWords[i]!);
  names.ownParts[row] = rest.ownPart === '' ? opening : opening + rest.ownPart;
  if (rest.stemEnd !== -1) names.stemEnds[row] = length + rest.stemEnd;
  if (rest.mainEnd !== -1) names.mainEnds[row] = length + rest.mainEnd;
}

export interface NameCollector extends Record<Script, Names> {
  add(row: number, name: string): void;
  remove(row: number): void;
}

/** There is room for `size` rows, and the first `count` may be added in any order. */
export function collectNames(count: number, size: number): NameCollector {
  const [korean, roman] = [0, 1].map((): Names => ({
    words: emptyWordList(new Array<string>(count)),
    ownParts: new Array<string>(count),
    stemEnds: new Uint16Array(size),
    mainEnds: new Uint16Array(size),
  })) as [Names, Names];
  // Most names are a few syllables and then an ending that thousands share, which is spelt only once.
  const endings = new Map<string, Record<Script, Spelling>>();

  function add(row: number, name: string): void {
    const cut = firstSegmentEnd(name);
    const opening = name.slice(0, cut);
    const ending = name.slice(cut);
    let rest = cut === 0 ? spell(segmentsOf(name), false) : endings.get(ending);
    if (rest === undefined) endings.set(ending, (rest = spell(segmentsOf(ending), true)));
    const sound = soundOf(opening);
    addName(korean, row, ending === rest.korean.text ? name : opening + rest.korean.text, opening, rest.korean);
    addName(roman, row, sound + rest.roman.text, sound, rest.roman);
  }

  function remove(row: number): void {
    for (const { words, ownParts } of [korean, roman]) {
      removeLine(words, row);
      ownParts[row] = '';
    }
  }

  return { korean, roman, add, remove };
}
