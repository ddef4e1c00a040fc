import type { Position } from '../../geo/position';
import { lettersIn, mayBeName, textOf, type Piece } from '../reading/pieces';
import type { Place } from '../reading/places';
import { NO_READING, type Part, type Reading } from '../reading/reading';
import { combine, requestOf } from '../reading/request';
import { isInland } from './areas';
import type { LookUp } from './lookUp';
import { FIT, type Fits } from './nameRows';
import { either, type RowSet } from './rowSet';
import { select, type Selection } from './select';

/** What one reading of a query finds. */
export interface Answer {
  pieces: Piece[];
  reading: Reading;
  /** By rank. A row belongs to the first tier that has it. */
  tiers: Fits;
  /** What the parts describe, without names that only happen to spell the query. Null when it is part of a name. */
  described: RowSet | null;
  unmatched: Piece[];
}

/** Neighbouring words stay together, as they were typed: `사람 없는`. */
function phrasesOf(pieces: readonly Piece[], chosen: readonly Piece[]): string[] {
  const runs: Piece[][] = [];
  pieces.forEach((piece, at) => {
    if (!chosen.includes(piece)) return;
    if (chosen.includes(pieces[at - 1]!)) runs[runs.length - 1]!.push(piece);
    else runs.push([piece]);
  });
  return runs.map(textOf);
}

/** The one township or else town that the spots are kept within, which distances are then from. */
function centreOf(parts: readonly Part[]): Place | null {
  const single = parts.flatMap((part) => (part.kind === 'within' && part.places.length === 1 ? part.places : []));
  return single.find(({ kind }) => kind === 'township') ?? single.find(({ kind }) => kind !== 'region') ?? null;
}

function readingOf(pieces: Piece[], { parts: said }: Selection, leftOut: Piece[]): Reading {
  const parts = said.sort((a, b) => pieces.indexOf(a[1][0]!) - pieces.indexOf(b[1][0]!)).map(([part]) => part);
  const asked = parts.filter((part) => part.kind === 'condition');
  const near = parts.find((part) => part.kind === 'near');
  const conditions = combine(asked.map((part) => part.conditions));
  // A coast alone is its sea spots, so the valleys behind one need their type said again.
  const isBehindCoast = isInland(conditions) && parts.some((part) => part.kind === 'within' && part.coasts.length > 0);
  const narrows = (part: Part): boolean =>
    part.kind === 'condition' ? isBehindCoast && part.conditions.types !== undefined : part.kind !== 'near';
  const words = parts.filter(narrows).map(({ text }) => text);
  return {
    text: textOf(pieces),
    parts,
    conditions,
    origin: near ? (near.place ?? 'me') : centreOf(parts),
    deepestFirst: asked.some(({ deepestFirst }) => deepestFirst),
    words: words.join(' ') || null,
    leftOut: phrasesOf(pieces, leftOut),
    guesses: [],
  };
}

function withLevels(names: Fits, levels: readonly RowSet[]): Fits {
  const tiers = [...names];
  levels.forEach((rows, level) => {
    if (rows !== levels[level - 1]) tiers[FIT.laterWord + level] = either(rows, names[FIT.laterWord + level]);
  });
  return tiers;
}

/** A longer query is a sentence, and not something that starts in the middle of a name. */
const PIECES_INSIDE_MAX = 2;

/** Names that the whole query spells come first. After them come the spots that its parts describe. */
export function answer(lookUp: LookUp, pieces: Piece[], user: Position | null): Answer {
  const request = requestOf(pieces);
  const letters = lettersIn(pieces);
  const saysNothing = request.conditions.length + request.areas.length === 0 && request.near === null;
  const mayBeOneName = pieces.some(mayBeName) || saysNothing;
  // `서울 다이빙풀` does not ask for 뉴서울다이빙풀, which is in another city.
  const look = pieces.length > PIECES_INSIDE_MAX ? lookUp.starts : lookUp.names;
  const names = mayBeOneName ? look(letters, true) : lookUp.starts(letters, true).slice(0, FIT.laterWord);
  const isOneName = mayBeOneName && names.some(Boolean);

  if (isOneName) {
    const reading = { ...NO_READING, text: textOf(pieces), words: textOf(pieces) };
    // One letter says no more as a word than as a name.
    const selection =
      letters.length > 1 && request.words.length > 0 && request.near === null
        ? select(lookUp, pieces, request, user)
        : null;
    const alsoByWords = selection?.unmatched.length === 0 && selection.parts.every(([{ kind }]) => kind !== 'near');
    return {
      pieces,
      reading,
      tiers: alsoByWords ? withLevels(names, selection.levels) : names,
      described: null,
      unmatched: [],
    };
  }

  const selection = select(lookUp, pieces, request, user);
  const { levels, unmatched } = selection;
  const reading = readingOf(pieces, selection, [...request.leftOut, ...unmatched]);
  if (reading.parts.length === 0) return { pieces, reading, tiers: names, described: null, unmatched };
  // Near a place, only distance orders the spots.
  const isNear = reading.parts.some(({ kind }) => kind === 'near');
  // 대전 has no beach, and `대전 해변` does not ask for 대전해수욕장 on the south coast.
  const spelt =
    isNear && request.conditions.length > 0
      ? names.map((rows, fit) => (fit === FIT.equivalent ? undefined : rows))
      : names;
  return { pieces, reading, tiers: withLevels(spelt, isNear ? [levels[2]] : levels), described: levels[2], unmatched };
}
