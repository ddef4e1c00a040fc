import { metresBetween, nearestTo, type Position } from '../../geo/position';
import { lettersIn, type Piece } from '../reading/pieces';
import { liesIn, narrowed, PLACE_KINDS, type Place } from '../reading/places';
import { bestRows } from '../hits';
import { placesOf } from './areas';
import type { LookUp } from './lookUp';
import { FIT, type Fits } from './nameRows';
import { rowsInPlaces } from './placeRows';
import type { SpotIndex } from './spotIndex';

/** The likeliest of namesakes first: the wider kind of place, and then the nearer to the user. */
export function likeliestFirst(places: readonly Place[], user: Position | null): Place[] {
  const width = (place: Place): number => PLACE_KINDS.indexOf(place.kind);
  const metres = (place: Place): number => (user ? metresBetween(user, place) : 0);
  return [...places].sort((a, b) => width(a) - width(b) || metres(a) - metres(b));
}

/** The townships that a word names, of those in the areas named beside it. */
export function townshipsNamed(piece: Piece, areas: readonly Place[]): Place[] {
  if (piece.meaning?.kind !== 'township') return [];
  return placesOf(piece).filter((township) => areas.length === 0 || areas.some((area) => liesIn(township, area)));
}

/** The spot that fits best, as a place to measure from. */
function bestSpot(index: SpotIndex, fits: Fits, areas: readonly Place[], user: Position | null): Place[] {
  const among = areas.length > 0 ? rowsInPlaces(index, areas) : index.all;
  const [best] = bestRows(index, fits, among, { from: user, deepestFirst: false }, 1);
  if (best === undefined) return [];
  const { name, lat, lng } = best.spot;
  return [{ kind: 'spot', name, lat, lng, towns: [], provinces: [] }];
}

const SAME_PLACE_M = 10_000;

/** Of places that share a name, one with a spot of that name comes first: by 송정 people mean the one with the beach. A city yields to none. */
export function besideSpotFirst(places: Place[], spot: Position | undefined): Place[] {
  if (places[0]?.kind === 'city') return places;
  const nearest = spot && nearestTo(spot, places);
  return nearest && nearest.metres < SAME_PLACE_M ? [...new Set([nearest.place, ...places])] : places;
}

/** The landmark or townships that a word names or, failing those, its spot. Likeliest first. */
export function placesOfWord(
  lookUp: LookUp,
  piece: Piece,
  areas: readonly Place[],
  worstFit: number,
  user: Position | null,
): Place[] {
  if (piece.meaning?.kind === 'landmark') return piece.meaning.places;
  if (lettersIn([piece]).length < 2) return [];
  const townships = likeliestFirst(townshipsNamed(piece, areas), user);
  if (townships.length === 1) return townships;
  const fits = lookUp.piece(piece, false).slice(0, (townships.length > 0 ? FIT.prefix : worstFit) + 1);
  const spots = bestSpot(lookUp.index, fits, areas, user);
  return townships.length > 0 ? besideSpotFirst(townships, spots[0]) : spots;
}

/** Where `near` points, likeliest first: the narrowest thing that its words name. Other words are given back. */
export function placesNamed(
  lookUp: LookUp,
  pieces: readonly Piece[],
  user: Position | null,
): { places: Place[]; unmatched: Piece[] } {
  const areas = narrowed(pieces.filter(({ meaning }) => meaning?.kind === 'area').map(placesOf));
  const towns = areas.filter(({ kind }) => kind !== 'region');
  let places = likeliestFirst(towns.length > 0 ? towns : areas, user);
  const unmatched: Piece[] = [];
  for (const piece of pieces.filter(({ meaning }) => meaning?.kind !== 'area')) {
    const named = placesOfWord(lookUp, piece, areas, FIT.address, user);
    if (named.length === 0) unmatched.push(piece);
    else if (places[0]?.kind !== 'spot') places = named;
  }
  return { places, unmatched };
}
