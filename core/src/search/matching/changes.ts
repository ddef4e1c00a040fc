import type { Spot } from '../../spots/spot';

/** A spot that has left has no `after`, and a new one has no `before`. */
export interface Change<T> {
  before?: T;
  after?: T;
}

/**
 * What turns one catalogue into the next. An unchanged spot is the same object in both and keeps its order, so they
 * are walked side by side. A spot out of order is given as leaving and then coming back.
 */
export function changesBetween<T extends Spot>(earlier: readonly T[], later: readonly T[]): Change<T>[] {
  const changes: Change<T>[] = [];
  const arrivals: Change<T>[] = [];
  let next = 0;
  for (let i = 0, count = earlier.length; i < count; i++) {
    const before = earlier[i]!;
    if (before === later[next]) {
      next++;
      continue;
    }
    // A hidden spot that is shown again returns to its old place.
    if (before.id === later[next + 1]?.id) arrivals.push({ after: later[next++]! });
    const after = before.id === later[next]?.id ? later[next++] : undefined;
    if (after !== before) changes.push({ before, after });
  }
  return changes.concat(
    arrivals,
    later.slice(next).map((after) => ({ after })),
  );
}
