import { spotFactsSchema } from '../spots/schemas';
import { activityBits, type SpotFacts } from '../spots/spot';

export type FactName = keyof SpotFacts;

/** A field that is left out stays as it is. Null makes it unknown. */
export type FactChanges = Partial<SpotFacts>;

export const FACT_NAMES: readonly FactName[] = spotFactsSchema.keyof().options;

export function namesIn(changes: FactChanges): FactName[] {
  return FACT_NAMES.filter((name) => changes[name] !== undefined);
}

export function pickFacts(facts: FactChanges, names: readonly FactName[]): FactChanges {
  return Object.fromEntries(names.map((name) => [name, facts[name]]));
}

/** The fields of `proposed` that would really change the spot. */
export function differingNames(spot: SpotFacts, proposed: FactChanges): FactName[] {
  return namesIn(proposed).filter((name) =>
    name === 'activities'
      ? activityBits(spot.activities) !== activityBits(proposed.activities!)
      : spot[name] !== proposed[name],
  );
}
