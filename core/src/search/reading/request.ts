import type { Conditions } from '../../spots/filter';
import { HAS_HANGUL } from '../hangul';
import { mayBeName, type Piece } from './pieces';

/** The pieces of a query, each given its part. Whether its words match anything is not known yet. */
export interface Request {
  conditions: Piece[];
  /** Counties and wider places to keep within. */
  areas: Piece[];
  /** Names, townships and addresses. */
  words: Piece[];
  /** What to measure from, with the word that says so. With no place it is the user. */
  near: { said: Piece[]; place: Piece[] } | null;
  leftOut: Piece[];
}

const kindOf = (piece: Piece | undefined): string | undefined => piece?.meaning?.kind;
const isPlaceLike = (piece: Piece): boolean => mayBeName(piece) || kindOf(piece) === 'area';

export const conditionsOf = ({ meaning }: Piece): Partial<Conditions> =>
  meaning?.kind === 'condition' ? meaning.conditions : {};

/** A province or a coast has no middle to measure from. */
const isWide = ({ meaning }: Piece): boolean =>
  meaning?.kind === 'area' && meaning.places.every(({ kind }) => kind === 'region');

/** Korean puts a word's subject before it (수원 근처), and English after it (near Suwon). */
function sidesOf(pieces: readonly Piece[], piece: Piece): [usual: Piece[], other: Piece[]] {
  const at = pieces.indexOf(piece);
  const [before, after] = [pieces.slice(0, at).reverse(), pieces.slice(at + 1)];
  return HAS_HANGUL.test(piece.text) ? [before, after] : [after, before];
}

/** The filter cannot ask for a no, and must not ask for the opposite: `주차 안 되는` is left out whole. */
function negated(pieces: readonly Piece[]): Piece[] {
  return pieces
    .filter((piece) => kindOf(piece) === 'not')
    .flatMap((not) => [
      not,
      ...sidesOf(pieces, not)[0]
        .filter((piece) => kindOf(piece) !== 'particle')
        .slice(0, 1),
    ]);
}

/** The first place along one side, which may take several words. */
function firstPlace(side: readonly Piece[]): Piece[] {
  const start = side.findIndex((piece) => isPlaceLike(piece) || kindOf(piece) === 'me');
  if (start === -1) return [];
  const end = side.findIndex((piece, at) => at >= start && !isPlaceLike(piece) && kindOf(piece) !== 'particle');
  return side.slice(start, end === -1 ? undefined : end).filter(isPlaceLike);
}

function readNearness(pieces: readonly Piece[]): Request['near'] {
  const said = pieces.filter((piece) => kindOf(piece) === 'near' || kindOf(piece) === 'me');
  const word = said.find((piece) => kindOf(piece) === 'near');
  if (word === undefined) {
    const landmark = pieces.find((piece) => kindOf(piece) === 'landmark');
    return landmark ? { said: [], place: [landmark] } : null;
  }
  const [usual, other] = sidesOf(pieces, word);
  const nextTo = usual.find((piece) => kindOf(piece) !== 'particle');
  if (kindOf(nextTo) === 'me') return { said: [word, nextTo!], place: [] };

  const named = firstPlace(usual);
  if (named.length > 0 && named.every(isWide)) return null;
  if (named.length > 0) {
    // In `경포 해변 근처 스노클링` the beach is part of the place, and in `경포 해변 근처` it is what is asked for.
    const kinds = pieces.filter((piece) => conditionsOf(piece).types ?? conditionsOf(piece).activities);
    const last = Math.max(...named.map((piece) => pieces.indexOf(piece)));
    const ownKind = kinds.length > 1 && conditionsOf(pieces[last + 1] ?? word).types ? [pieces[last + 1]!] : [];
    return { said: [word, ...ownKind], place: named };
  }
  // In `가까운 폭포` and `가까운 제주 해변`, what follows is what is asked for.
  const place = firstPlace(other);
  return {
    said: [word],
    place: place.some((piece) => piece.meaning !== null && kindOf(piece) !== 'name' && !isWide(piece)) ? place : [],
  };
}

export function requestOf(all: readonly Piece[]): Request {
  const refused = negated(all);
  const pieces = all.filter((piece) => !refused.includes(piece));
  const near = readNearness(pieces);
  const free = pieces.filter((piece) => !near?.said.includes(piece) && !near?.place.includes(piece));

  const types = free.flatMap((piece) => conditionsOf(piece).types ?? []);
  // Children suggest a shallow valley. No beach has a known depth, and a depth in figures says more.
  const isDepth = (piece: Piece): boolean =>
    (conditionsOf(piece).maxDepth ?? conditionsOf(piece).minDepth) !== undefined;
  const isImplied = ({ meaning }: Piece): boolean => meaning?.kind === 'condition' && meaning.forChildren === true;
  const statesDepth = free.some((piece) => isDepth(piece) && !isImplied(piece));
  const hasNoDepths = types.length > 0 && !types.includes('valley');
  const isLeftOut = (piece: Piece): boolean =>
    refused.includes(piece) ||
    kindOf(piece) === 'unanswerable' ||
    (piece.meaning?.kind === 'near' && piece.meaning.limit === true) ||
    (isImplied(piece) && hasNoDepths && !statesDepth);

  return {
    conditions: free.filter(
      (piece) => kindOf(piece) === 'condition' && !(isImplied(piece) && (hasNoDepths || statesDepth)),
    ),
    areas: free.filter((piece) => kindOf(piece) === 'area'),
    words: free.filter(mayBeName),
    near,
    leftOut: all.filter(isLeftOut),
  };
}

/** Choices within a group add up, as chips do, and of two depths the stricter holds. */
export function combine(asked: readonly Partial<Conditions>[]): Partial<Conditions> {
  const all: Partial<Conditions> = Object.assign({}, ...asked);
  const { types, activities, minDepth, maxDepth } = all;
  if (types) all.types = [...new Set(asked.flatMap((one) => one.types ?? []))];
  if (activities) all.activities = [...new Set(asked.flatMap((one) => one.activities ?? []))];
  if (minDepth !== undefined) all.minDepth = Math.max(...asked.map((one) => one.minDepth ?? 0));
  if (maxDepth !== undefined) all.maxDepth = Math.min(...asked.map((one) => one.maxDepth ?? Infinity));
  if ((all.minDepth ?? 0) > (all.maxDepth ?? Infinity)) all.minDepth = null;
  // Both ends of the depth are one group of the filter.
  return minDepth === undefined && maxDepth === undefined ? all : { minDepth: null, maxDepth: null, ...all };
}
