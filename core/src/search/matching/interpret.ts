import type { Position } from '../../geo/position';
import { onOtherLayout } from '../layouts';
import { lettersIn, piecesOf, type Piece } from '../reading/pieces';
import type { Guess } from '../reading/reading';
import { answer, type Answer } from './answer';
import { lookUpIn } from './lookUp';
import { rewritesOf } from './rewrites';
import type { SpotIndex } from './spotIndex';

/** A query with more words than this that match nothing is not worth mending. */
const REWRITES_MAX = 2;
const TRIES_MAX = 6;

/** The most literal reading that leaves the fewest words unmatched. */
export function interpret(index: SpotIndex, query: string, user: Position | null): Answer {
  const lookUp = lookUpIn(index);
  const read = (text: string): Piece[] => piecesOf(text, (letters) => lookUp.anywhere(letters, false).length > 0);

  function rewritten(before: Answer, word: Piece): { after: Answer; guess: Guess | null } | null {
    const { pieces, unmatched, described } = before;
    const unfinished = word === pieces[pieces.length - 1];
    const context = { unfinished, scope: described ?? index.all, alone: pieces.length === 1 };
    let tries = 0;
    for (const { text, isGuess } of rewritesOf(lookUp, lettersIn([word]), context)) {
      if (++tries > TRIES_MAX) break;
      const instead = read(text).map((piece, at) => (at === 0 ? { ...piece, attached: word.attached } : piece));
      const reread = pieces.flatMap((piece) => (piece === word ? instead : piece));
      let after = answer(lookUp, reread, user);
      // Cutting 가평계 leaves a half-typed word of its own.
      const rest = instead.length > 1 && !isGuess ? instead[instead.length - 1]! : null;
      if (rest && after.unmatched.includes(rest)) after = finished(after, rest);
      if (after.unmatched.length < unmatched.length && after.tiers.length > 0) {
        return { after, guess: isGuess ? { typed: word.text, meant: text } : null };
      }
    }
    return null;
  }

  /** A last word too short to mean anything yet is passed over in silence. */
  function finished(before: Answer, word: Piece): Answer {
    const others = before.pieces.filter((piece) => piece !== word);
    return rewritten(before, word)?.after ?? (others.length > 0 ? answer(lookUp, others, user) : before);
  }

  let best = answer(lookUp, read(query), user);
  if (best.unmatched.length > 0 && best.tiers.length === 0) {
    for (const retyped of onOtherLayout(query)) {
      const other = answer(lookUp, read(retyped), user);
      if (other.unmatched.length === 0 && other.tiers.length > 0) return other;
    }
  }

  const guesses: Guess[] = [];
  for (const word of best.unmatched.slice(-REWRITES_MAX)) {
    if (!best.unmatched.includes(word)) continue;
    const isJustBegun = word === best.pieces[best.pieces.length - 1] && /^(?:[ㄱ-ㅣ\d]|[a-z]{1,2})$/.test(word.text);
    const mended = isJustBegun ? { after: finished(best, word), guess: null } : rewritten(best, word);
    if (mended?.guess) guesses.push(mended.guess);
    best = mended?.after ?? best;
  }
  return { ...best, reading: { ...best.reading, guesses } };
}
