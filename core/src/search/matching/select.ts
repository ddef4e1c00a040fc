import type { Position } from '../../geo/position';
import { textOf, type Piece } from '../reading/pieces';
import type { Place } from '../reading/places';
import type { Part } from '../reading/reading';
import { combine, conditionsOf, type Request } from '../reading/request';
import { areaOf } from './areas';
import { rowsMeeting } from './factRows';
import type { LookUp } from './lookUp';
import { FIT, type Fits } from './nameRows';
import { likeliestFirst, placesNamed, placesOfWord, townshipsNamed } from './origins';
import { rowsInPlaces } from './placeRows';
import { both, either, noRows, overlap, type RowSet } from './rowSet';

/** The rows whose every word begins a word of the name, is at least inside the name, and is at least in the address. */
type Levels = [RowSet, RowSet, RowSet];

export interface Selection {
  levels: Levels;
  /** Each with the pieces that said it. */
  parts: [Part, Piece[]][];
  unmatched: Piece[];
}

function levelsOf(fits: Fits, none: RowSet): Levels {
  const [first = none, ...rest] = fits.slice(0, FIT.laterWord + 1).filter((rows) => rows !== undefined);
  const wordStarts = rest.reduce(either, first);
  const inside = either(wordStarts, fits[FIT.inside]);
  return [wordStarts, inside, either(inside, fits[FIT.address])];
}

function nearPart(pieces: Piece[], places: Place[]): [Part, Piece[]] {
  const namesakes = places.length > 1 ? places : [];
  return [{ kind: 'near', text: textOf(pieces), place: places[0] ?? null, namesakes }, pieces];
}

function conditionPart(piece: Piece): [Part, Piece[]] {
  const deepestFirst = piece.meaning?.kind === 'condition' && piece.meaning.deepestFirst === true;
  return [{ kind: 'condition', text: piece.text, conditions: conditionsOf(piece), deepestFirst }, [piece]];
}

/** The place that `near` points at. There is no part when its words name nothing. */
function selectNear(
  lookUp: LookUp,
  pieces: readonly Piece[],
  { said, place }: NonNullable<Request['near']>,
  user: Position | null,
): Pick<Selection, 'parts' | 'unmatched'> {
  const { places, unmatched } = placesNamed(lookUp, place, user);
  if (place.length > 0 && unmatched.length === place.length) return { parts: [], unmatched };
  const used = pieces.filter((piece) => said.includes(piece) || (place.includes(piece) && !unmatched.includes(piece)));
  return { parts: [nearPart(used, places)], unmatched };
}

/** Keeps the spots that have the word in their name or address, or lie in its township. Null if that is none. */
function narrowByWord(
  lookUp: LookUp,
  levels: Levels,
  word: Piece,
  townships: Place[],
  unfinished: boolean,
): { levels: Levels; part: Part } | null {
  const { index } = lookUp;
  const fits = lookUp.piece(word, unfinished).slice();
  if (townships.length > 0) fits[FIT.exact] = either(rowsInPlaces(index, townships), fits[FIT.exact]);
  const own = levelsOf(fits, noRows(index.size));
  if (!overlap(levels[2], own[2])) return null;
  const { text } = word;
  const places = townships.filter((township) => overlap(levels[2], rowsInPlaces(index, [township])));
  return {
    levels: levels.map((rows, level) => (rows === index.all ? own[level] : both(rows, own[level]!))) as Levels,
    part: places.length > 0 ? { kind: 'within', text, places, coasts: [] } : { kind: 'name', text },
  };
}

/**
 * Narrows the spots by a request's conditions, then by its areas, then by each word in turn. A town, township or spot
 * with nothing to offer becomes the place to measure from: `협재 스쿠버` is then scuba diving near 협재. Any other word
 * that would leave nothing is unmatched.
 */
export function select(lookUp: LookUp, pieces: readonly Piece[], request: Request, user: Position | null): Selection {
  const { index } = lookUp;
  const near = request.near ? selectNear(lookUp, pieces, request.near, user) : { parts: [], unmatched: [] };
  const parts = [...request.conditions.map(conditionPart), ...near.parts];
  const unmatched = [...near.unmatched];

  const conditions = combine(request.conditions.map(conditionsOf));
  const meeting = rowsMeeting(index, conditions);
  const area = areaOf(index, request.areas, conditions);
  const inArea = area.rows === index.all ? meeting : both(meeting, area.rows);
  let levels: Levels = [area.firstRows === area.rows ? inArea : both(meeting, area.firstRows), inArea, inArea];

  const measuredFrom = (places: Place[], words: Piece[]): Selection => {
    const said = pieces.filter((piece) => request.areas.includes(piece) || words.includes(piece));
    return { levels: [meeting, meeting, meeting], parts: [...parts, nearPart(said, places)], unmatched };
  };

  for (const word of request.words) {
    const townships = townshipsNamed(word, area.places);
    const narrower = narrowByWord(lookUp, levels, word, townships, word === pieces[pieces.length - 1]);
    if (narrower) {
      levels = narrower.levels;
      parts.push([narrower.part, [word]]);
      continue;
    }
    if (request.near === null && request.words.length === 1) {
      const places = placesOfWord(lookUp, word, area.places, FIT.equivalent, user);
      if (places.length > 0) return measuredFrom(places, [word]);
    }
    unmatched.push(word);
  }

  if (request.areas.length === 0) return { levels, parts, unmatched };
  const places = likeliestFirst(area.places, user);
  const areTowns = places.length > 0 && places.every(({ kind }) => kind !== 'region');
  if (areTowns && request.near === null && !overlap(inArea, index.all)) return measuredFrom(places, []);
  const within: Part = { kind: 'within', text: textOf(request.areas), places, coasts: area.coasts };
  return { levels, parts: [...parts, [within, request.areas]], unmatched };
}
