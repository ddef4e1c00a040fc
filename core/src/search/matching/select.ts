import type { Position } from '../../geo/position';
import { lettersIn, textOf, type Piece } from '../reading/pieces';
import type { Place } from '../reading/places';
import type { Part } from '../reading/reading';
import { combine, conditionsOf, type Request } from '../reading/request';
import { areaOf, type Area } from './areas';
import { rowsMeeting } from './factRows';
import type { LookUp } from './lookUp';
import { FIT, type Fits } from './nameRows';
import { likeliestFirst, placesNamed, spotNamed, townshipsNamed } from './origins';
import { rowsInPlaces } from './placeRows';
import { both, either, noRows, overlap, type RowSet } from './rowSet';

/** The rows whose every word begins a word of the name, is at least inside the name, and is at least in the address. */
type Levels = [RowSet, RowSet, RowSet];

export interface Selection {
  levels: Levels;
  /** Each with the pieces that said it. */
  parts: [Part, Piece[]][];
  /** The one town or township that the spots were kept within, which distances are then from. */
  centre: Place | null;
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

const onlyTown = ({ places }: Area): Place | null =>
  places.length === 1 && places[0]!.kind !== 'region' ? places[0]! : null;

/**
 * Narrows the spots by a request's conditions, then by its areas, then by each word in turn. A town or township with
 * nothing in it becomes the place to measure from, and any other word that would leave nothing is passed over.
 */
export function select(lookUp: LookUp, pieces: readonly Piece[], request: Request, user: Position | null): Selection {
  const { index } = lookUp;
  const inOrder = (some: Piece[]): Piece[] => pieces.filter((piece) => some.includes(piece));
  const parts = request.conditions.map(conditionPart);
  const unmatched: Piece[] = [];
  let isNear = request.near !== null;

  if (request.near) {
    const { said, place } = request.near;
    const named = placesNamed(lookUp, place, user);
    const found = place.filter((piece) => !named.unmatched.includes(piece));
    unmatched.push(...named.unmatched);
    if (place.length === 0 || found.length > 0) parts.push(nearPart(inOrder([...said, ...found]), named.places));
  }

  const conditions = combine(request.conditions.map(conditionsOf));
  const meeting = rowsMeeting(index, conditions);
  const area = areaOf(index, request.areas, conditions);
  const inArea = area.rows === index.all ? meeting : both(meeting, area.rows);
  let levels: Levels = [area.firstRows === area.rows ? inArea : both(meeting, area.firstRows), inArea, inArea];
  let centre = onlyTown(area);
  const hasTowns = area.places.length > 0 && area.places.every(({ kind }) => kind !== 'region');

  /** Gives up keeping within the area, for the spots nearest to a place. */
  function measureFrom(places: Place[], said: Piece[]): void {
    levels = [meeting, meeting, meeting];
    parts.push(nearPart(inOrder([...request.areas, ...said]), likeliestFirst(places, user)));
    isNear = true;
    centre = null;
  }

  let keptArea = request.areas.length > 0;
  for (const word of request.words) {
    const townships = townshipsNamed(word, area.places);
    const fits = lookUp.piece(word, word === pieces[pieces.length - 1]).slice();
    if (townships.length > 0) fits[FIT.exact] = either(rowsInPlaces(index, townships), fits[FIT.exact]);
    const own = levelsOf(fits, noRows(index.size));
    if (fits.length > 0 && overlap(levels[2], own[2])) {
      const places = townships.filter((township) => overlap(levels[2], rowsInPlaces(index, [township])));
      if (places.length === 1) centre = places[0]!;
      levels = levels.map((rows, level) => (rows === index.all ? own[level] : both(rows, own[level]!))) as Levels;
      const { text } = word;
      parts.push([places.length > 0 ? { kind: 'within', text, places, coasts: [] } : { kind: 'name', text }, [word]]);
      continue;
    }
    // `협재 스쿠버` asks for scuba diving near 협재 when there is none at it.
    const mayBePlace = !isNear && request.words.length === 1 && lettersIn([word]).length > 1;
    const places =
      !mayBePlace || townships.length > 0 ? townships : spotNamed(lookUp, word, area.places, FIT.equivalent, user);
    if (mayBePlace && places.length > 0) {
      measureFrom(places, [word]);
      keptArea = false;
    } else unmatched.push(word);
  }

  if (keptArea && hasTowns && !isNear && !overlap(inArea, inArea)) measureFrom(area.places, []);
  else if (keptArea) {
    const { places, coasts } = area;
    parts.push([
      { kind: 'within', text: textOf(request.areas), places: likeliestFirst(places, user), coasts },
      request.areas,
    ]);
  }
  return { levels, parts, centre, unmatched };
}
