import { metresBetween, type Position } from '../geo/position';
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

export interface Move {
  from: Position;
  to: Position;
  metres: number;
}

/** Null when the pin stays where it is, or `before` does not say where that is. */
export function moveOf({ lat, lng }: FactChanges, changes: FactChanges): Move | null {
  if (lat === undefined || lng === undefined) return null;
  const from = { lat, lng };
  const to = { lat: changes.lat ?? lat, lng: changes.lng ?? lng };
  return to.lat === lat && to.lng === lng ? null : { from, to, metres: metresBetween(from, to) };
}
