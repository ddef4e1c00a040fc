import { firstSegmentEnd, segmentsOf } from '../english/segments';
import { soundOf } from '../english/sounds';
import { VOCABULARY } from '../reading/vocabulary';
import { ASIDE, foldText } from '../words';
import { addLine, emptyWordList, type WordList } from './wordList';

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

function spell(name: string, script: Script, followsWord: boolean): Spelling {
  const spelling: Spelling = { text: '', ownPart: '', laterWords: [], stemEnd: -1, mainEnd: -1 };
  const segments = segmentsOf(name);
  for (let i = 0; i < segments.length; i++) {
    const segment = segments[i]!;
    const start = spelling.text.length;
    if (segment.text === ASIDE && spelling.mainEnd === -1) spelling.mainEnd = start;
    const letters = script === 'korean' ? segment.text : segment.roman;
    if (segment.kind === 'mark' || letters === '') continue;
    spelling.text += letters;
    const isLater = followsWord || start > 0;
    const meaning = isLater ? VOCABULARY.get(segment.text) : undefined;
    if (meaning === undefined) {
      spelling.ownPart = spelling.text;
      if (isLater) spelling.laterWords.push(start);
    } else if (meaning.kind === 'condition' && spelling.stemEnd === -1) spelling.stemEnd = start;
  }
  return spelling;
}

function spellings(name: string, followsWord: boolean): Record<Script, Spelling> {
  const folded = foldText(name);
  return { korean: spell(folded, 'korean', followsWord), roman: spell(folded, 'roman', followsWord) };
}

function addName(names: Names, row: number, opening: string, rest: Spelling): void {
  const { length } = opening;
  addLine(names.words, opening + rest.text, rest.laterWords, length);
  names.ownParts[row] = opening + rest.ownPart;
  if (rest.stemEnd !== -1) names.stemEnds[row] = length + rest.stemEnd;
  if (rest.mainEnd !== -1) names.mainEnds[row] = length + rest.mainEnd;
}

/** Gives the names in both scripts, and the function that adds each row's in turn. */
export function collectNames(size: number): Record<Script, Names> & { add(row: number, name: string): void } {
  const [korean, roman] = [0, 1].map((): Names => ({
    words: emptyWordList(),
    ownParts: [],
    stemEnds: new Uint16Array(size),
    mainEnds: new Uint16Array(size),
  })) as [Names, Names];
  // Most names are a few syllables and then an ending that thousands share, which is spelt only once.
  const endings = new Map<string, Record<Script, Spelling>>();

  function add(row: number, name: string): void {
    const cut = firstSegmentEnd(name);
    const opening = name.slice(0, cut);
    const ending = name.slice(cut);
    let rest = cut === 0 ? spellings(name, false) : endings.get(ending);
    if (rest === undefined) endings.set(ending, (rest = spellings(ending, true)));
    addName(korean, row, opening, rest.korean);
    addName(roman, row, soundOf(opening), rest.roman);
  }

  return { korean, roman, add };
}
