import type { Coast } from '../../places/coasts';
import type { Conditions } from '../../spots/filter';
import type { Piece } from '../reading/pieces';
import { areRelated, liesIn, narrowed, type Place } from '../reading/places';
import { rowsInPlaces, rowsOnCoast } from './placeRows';
import { both, either, type RowSet } from './rowSet';
import type { SpotIndex } from './spotIndex';

/** What a query's counties, provinces and coasts come to together. */
export interface Area {
  /** None lies in another: 제주 is the province here, though it names a city too. */
  places: Place[];
  coasts: Coast[];
  rows: RowSet;
  /** Those to list first: for 동해, the town's before the coast's. */
  firstRows: RowSet;
}

export const placesOf = ({ meaning }: Piece): Place[] => (meaning && 'places' in meaning ? meaning.places : []);
const coastOf = ({ meaning }: Piece): Coast[] => (meaning?.kind === 'area' && meaning.coast ? [meaning.coast] : []);

export const isInland = ({ types }: Partial<Conditions>): boolean => types !== undefined && !types.includes('sea');

export function areaOf(index: SpotIndex, pieces: readonly Piece[], conditions: Partial<Conditions>): Area {
  if (pieces.length === 0) return { places: [], coasts: [], rows: index.all, firstRows: index.all };
  // Beside another place, 동해 is the town if that place holds it (강원 동해), and otherwise the coast (경북 동해).
  const others = (piece: Piece): Place[] => pieces.filter((other) => other !== piece).flatMap(placesOf);
  const isTown = (piece: Piece): boolean => areRelated(placesOf(piece), others(piece));
  const isCoast = (piece: Piece): boolean => coastOf(piece).length > 0 && others(piece).length > 0 && !isTown(piece);
  const named = narrowed(pieces.filter((piece) => !isCoast(piece)).map(placesOf));
  const places = named.filter(
    (place) => !named.some((other) => other.towns.length > place.towns.length && liesIn(place, other)),
  );
  const coasts = [...new Set(pieces.filter((piece) => !isTown(piece)).flatMap(coastOf))];

  const inPlaces = places.length > 0 ? rowsInPlaces(index, places) : index.all;
  if (coasts.length === 0) return { places, coasts, rows: inPlaces, firstRows: inPlaces };
  const hinterland = isInland(conditions);
  const onCoasts = coasts.map((coast) => rowsOnCoast(index, coast, hinterland)).reduce(either);
  if (pieces.length === 1 && places.length > 0)
    return { places, coasts, rows: either(inPlaces, onCoasts), firstRows: inPlaces };
  const rows = both(inPlaces, onCoasts);
  return { places, coasts, rows, firstRows: rows };
}
