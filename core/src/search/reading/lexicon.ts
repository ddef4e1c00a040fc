import { AIRPORTS, PEAKS } from '../../places/landmarks';
import { TOWNSHIPS, type Township } from '../../places/townships';
import { soundOf } from '../english/sounds';
import { lettersOf } from '../matching/letters';
import { addLine, emptyWordList, scanWordStarts, type WordList } from '../matching/wordList';
import { isDistrict, nameAreas, placeOfLandmark, placeOfTownship, SPLIT_TOWNS, stemOf, type Place } from './places';
import { VOCABULARY, type Meaning } from './vocabulary';

/** Words that can be looked up whole, for their meaning, or by their beginning. */
export interface Lexicon {
  meaningOf(word: string): Meaning | undefined;
  words: WordList;
}

function lexiconOf(meanings: ReadonlyMap<string, Meaning>): Lexicon {
  const words = emptyWordList();
  meanings.forEach((_, word) => addLine(words, word));
  return { meaningOf: (word) => meanings.get(word), words };
}

const TOWNS_THAT_ARE_SEAS = { 동해: 'east', donghae: 'east', 남해: 'south', namhae: 'south' } as const;
const ALL_SYLLABLES = /^[가-힣]+$/;

function landmarkMeanings(): [string, Meaning][] {
  return [...PEAKS, ...AIRPORTS].flatMap((landmark) => {
    const meaning: Meaning = { kind: 'landmark', places: [placeOfLandmark(landmark)] };
    const names = [landmark.name, landmark.english.toLowerCase().replace(' ', '')];
    const inFull = names.map((name) => name.replace('공항', '국제공항').replace('airport', 'internationalairport'));
    return [...names, ...inFull].map((name): [string, Meaning] => [name, meaning]);
  });
}

function areaLexicon(): Lexicon {
  const meanings = new Map<string, Extract<Meaning, { kind: 'area' }>>();
  const nameAs = (place: Place, word: string): void => {
    const places = meanings.get(word)?.places;
    if (places === undefined) meanings.set(word, { kind: 'area', places: [place] });
    else if (!places.includes(place)) places.push(place);
  };
  nameAreas((place, names) =>
    names.forEach((name) => {
      nameAs(place, name);
      if (ALL_SYLLABLES.test(name)) nameAs(place, soundOf(name));
    }),
  );
  for (const [word, coast] of Object.entries(TOWNS_THAT_ARE_SEAS)) meanings.get(word)!.coast = coast;
  return lexiconOf(new Map([...meanings, ...landmarkMeanings()]));
}

/** Townships that people call islands. */
const ISLANDS = new Set([
  '안면도',
  '대부도',
  '영종도',
  '영흥도',
  '백령도',
  '덕적도',
  '돌산도',
  '청산도',
  '보길도',
  '욕지도',
  '여의도',
]);

/** There are thousands, so each is listed by its stem and its sound alone, and becomes a place only when named. */
function townshipLexicon(): Lexicon {
  const words = emptyWordList();
  const byStem = new Map<string, Township[]>();
  const stemsBySound = new Map<string, string[]>();
  TOWNSHIPS.forEach((township) => {
    const stem = stemOf(township.name);
    if (byStem.get(stem)?.push(township)) return;
    byStem.set(stem, [township]);
    addLine(words, township.name);
    if (!ALL_SYLLABLES.test(stem)) return;
    const sound = soundOf(stem);
    if (stemsBySound.get(sound)?.push(stem)) return;
    stemsBySound.set(sound, [stem]);
    addLine(words, sound);
  });

  function named(word: string): Township[] | undefined {
    if (word < '가') return stemsBySound.get(word)?.flatMap((stem) => byStem.get(stem)!);
    if (ISLANDS.has(word)) return byStem.get(stemOf(word));
    const mayBeWhole = word.length > 2 && '읍면동'.includes(word[word.length - 1]!);
    return byStem.get(word) ?? (mayBeWhole ? byStem.get(stemOf(word))?.filter(({ name }) => name === word) : undefined);
  }
  function meaningOf(word: string): Meaning | undefined {
    const townships = named(word);
    return townships?.length ? { kind: 'township', places: townships.map(placeOfTownship) } : undefined;
  }
  return { meaningOf, words };
}

const made: Partial<Record<'vocabulary' | 'areas' | 'townships', Lexicon>> = {};

export const vocabulary = (): Lexicon => (made.vocabulary ??= lexiconOf(VOCABULARY));
export const areas = (): Lexicon => (made.areas ??= areaLexicon());
export const townships = (): Lexicon => (made.townships ??= townshipLexicon());

const isRural = ({ name }: Place): boolean => !name.endsWith('동');

/** 수영 is swimming before it is a district, and 가평 a county before it is a township. */
export function meaningOf(word: string): Meaning | undefined {
  const meaning = VOCABULARY.get(word) ?? areas().meaningOf(word);
  const isSplit = SPLIT_TOWNS.includes(word);
  if (meaning?.kind !== 'area' || !(isSplit || meaning.places.some(isDistrict)))
    return meaning ?? townships().meaningOf(word);
  // A district has no such claim: 성산 is as likely the township on Jeju as the district of 창원.
  const township = ALL_SYLLABLES.test(word) ? townships().meaningOf(word) : undefined;
  const rivals = township?.kind === 'township' ? township.places.filter((place) => isSplit || isRural(place)) : [];
  return rivals.length > 0 ? { kind: 'township', places: [...meaning.places, ...rivals] } : meaning;
}

export function hasNamesakes({ kind, name }: Place): boolean {
  if (kind === 'spot') return false;
  const meaning = (kind === 'township' ? townships() : areas()).meaningOf(name);
  return meaning !== undefined && 'places' in meaning && meaning.places.length > 1;
}

/** The first few words that a half-typed text may become, in the lexicon's order. */
export function wordsBegun({ words }: Lexicon, text: string, most: number): string[] {
  const lines: number[] = [];
  scanWordStarts(words, lettersOf(text, true), (line) => lines.push(line));
  return Array.from(Uint32Array.from(lines).sort().subarray(0, most), (line) => words.lines[line]!);
}

/** Whether it begins a word for a condition or for nearness, which come first in the vocabulary. */
export function beginsCondition(text: string): boolean {
  const kind = VOCABULARY.get(wordsBegun(vocabulary(), text, 1)[0] ?? '')?.kind;
  return kind === 'condition' || kind === 'near';
}
