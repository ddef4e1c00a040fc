import type { Position } from '../../geo/position';
import { HAS_HANGUL } from '../hangul';
import { areas, townships, wordsBegun } from '../reading/lexicon';
import { lettersIn, type Piece } from '../reading/pieces';
import { areRelated, narrowed, type Place } from '../reading/places';
import { placesOf } from './areas';
import { likeliestFirst } from './origins';

const PLACES_MAX = 8;

export interface Destinations {
  places: Place[];
  /** False when the last word only begins their names. */
  whole: boolean;
}

export const NO_DESTINATIONS: Destinations = { places: [], whole: false };

function placesBegun(piece: Piece): Place[] {
  const text = lettersIn([piece]);
  if (text.length < (HAS_HANGUL.test(text) ? 2 : 3) || !/^[가-힣a-z]/.test(text)) return [];
  return [areas(), townships()].flatMap((lexicon) =>
    wordsBegun(lexicon, text, PLACES_MAX).flatMap((word) => placesOf({ ...piece, meaning: lexicon.meaningOf(word)! })),
  );
}

/** The places to go to, when a query names a place and asks for nothing more. */
export function destinationsOf(pieces: readonly Piece[], user: Position | null): Destinations {
  const telling = pieces.filter(({ meaning }) => meaning?.kind !== 'particle' && meaning?.kind !== 'filler');
  const last = telling[telling.length - 1];
  if (last === undefined) return NO_DESTINATIONS;
  const whole = last.meaning !== null;
  const named = telling.map((piece) => (piece === last && !whole ? placesBegun(piece) : placesOf(piece)));
  if (!named.every((places) => areRelated(places, named[0]!))) return NO_DESTINATIONS;
  return { places: likeliestFirst(narrowed(named), user).slice(0, PLACES_MAX), whole };
}
