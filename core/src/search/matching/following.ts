import type { Spot } from '../../spots/spot';
import { areas, townships, vocabulary } from '../reading/lexicon';
import { changesBetween } from './changes';
import { interpret } from './interpret';
import { buildIndex, type IndexKeeper, type SpotIndex } from './spotIndex';

/** One index, which is brought to whichever revision of the catalogue is asked for. */
export interface Follower<T extends Spot> {
  /** Good until another revision is asked for. */
  indexOf: (spots: readonly T[]) => SpotIndex<T>;
  /** Does one slice of the work that a query would otherwise do. True once nothing is left. */
  prepare: (spots: readonly T[]) => boolean;
}

/** Asked once ahead, since the index remembers the rows of each condition and coast. */
const COMMON_QUESTIONS = ['얕은 계곡 주차 화장실', '동해안 서해안 남해안 물놀이'];

export function followCatalogue<T extends Spot>(): Follower<T> {
  /** What the index holds, or will once it is built. */
  let indexed: readonly T[] = [];
  let building: Generator<undefined, IndexKeeper<T>> | undefined;
  let keeper: IndexKeeper<T> | undefined;
  const tablesToMake = [vocabulary, areas, townships];

  /** One step towards these spots. A build under way is finished first, so that changes cannot keep restarting it. */
  function step(spots: readonly T[]): void {
    if (keeper === undefined && building !== undefined) {
      keeper = building.next().value;
      return;
    }
    if (!keeper?.apply(changesBetween(indexed, spots))) {
      building = buildIndex(spots);
      keeper = undefined;
    }
    indexed = spots;
  }

  const indexIfReady = (spots: readonly T[]): SpotIndex<T> | undefined =>
    indexed === spots ? keeper?.index : undefined;

  return {
    indexOf(spots) {
      while (!indexIfReady(spots)) step(spots);
      return keeper!.index;
    },
    prepare(spots) {
      const index = indexIfReady(spots);
      if (index === undefined) step(spots);
      else if (tablesToMake.length > 0) tablesToMake.shift()!();
      else {
        for (const query of COMMON_QUESTIONS) interpret(index, query, null);
        return true;
      }
      return false;
    },
  };
}
