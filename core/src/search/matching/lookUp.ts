import { lettersIn, type Piece } from '../reading/pieces';
import { FIT, fitWordStarts, rowsInside, rowsOnStreet, scriptOf, type Fits } from './nameRows';
import type { SpotIndex } from './spotIndex';

/** Looks words up for one query, whose readings share most of their words. */
export interface LookUp {
  index: SpotIndex;
  /** At the start of a name's words. */
  starts(text: string, unfinished: boolean): Fits;
  /** There, and inside a name. */
  names(text: string, unfinished: boolean): Fits;
  /** There, and in an address. */
  anywhere(text: string, unfinished: boolean): Fits;
  piece(piece: Piece, unfinished: boolean): Fits;
}

type Look = LookUp['starts'];

function remembering(look: Look): Look {
  const known = new Map<string, Fits>();
  return (text, unfinished) => {
    // Only a syllable can be unfinished.
    const key = unfinished && /[가-힣]$/.test(text) ? `${text} ` : text;
    if (!known.has(key)) known.set(key, look(text, unfinished));
    return known.get(key)!;
  };
}

function withFit(fits: Fits, fit: number, rows: Fits[number]): Fits {
  return rows ? Object.assign(fits.slice(), { [fit]: rows }) : fits;
}

export function lookUpIn(index: SpotIndex): LookUp {
  const starts = remembering((text, unfinished) => fitWordStarts(index, text, unfinished));
  const names = remembering((text, unfinished) => {
    const fits = starts(text, unfinished);
    // Latin letters meet by chance inside words far more often than syllables do.
    if (fits.length > 0 && scriptOf(text) === 'roman') return fits;
    return withFit(fits, FIT.inside, rowsInside(index, text, unfinished));
  });
  const streets = remembering((text) => withFit([], FIT.address, rowsOnStreet(index, text)));
  const anywhere: Look = (text, unfinished) =>
    withFit(names(text, unfinished), FIT.address, streets(text, false)[FIT.address]);
  const piece = (one: Piece, unfinished: boolean): Fits =>
    one.meaning?.kind === 'name'
      ? anywhere(one.meaning.korean, false)
      : anywhere(lettersIn([one]), unfinished && !one.meaning);

  return { index, starts, names, anywhere, piece };
}
