import { z } from 'zod';
import { partsOfFields, type SPOT_FIELDS, type YesNoFactName } from './fields';
import { ACTIVITIES, activitiesFromBits, activityBits, SPOT_TYPES, type Activity, type Spot } from './spot';

/** A condition that asks for a yes, such as `parking`. */
export type Need = (typeof SPOT_FIELDS)[YesNoFactName]['filter'];

export const FACT_OF_NEED = Object.fromEntries(
  Object.entries(partsOfFields('filter')).map(([fact, need]) => [need, fact]),
) as Record<Need, YesNoFactName>;

export const NEEDS = Object.keys(FACT_OF_NEED) as readonly Need[];

export function forEachNeed<T>(valueOf: (need: Need) => T): Record<Need, T> {
  return Object.fromEntries(NEEDS.map((need) => [need, valueOf(need)])) as Record<Need, T>;
}

/** What a user can ask of a spot. Whatever is left out asks nothing. */
export const conditionsSchema = z.object({
  activities: z.array(z.enum(ACTIVITIES)).readonly().default([]),
  types: z.array(z.enum(SPOT_TYPES)).readonly().default([]),
  minDepth: z.number().nullable().default(null),
  maxDepth: z.number().nullable().default(null),
  ...forEachNeed(() => z.boolean().default(false)),
});

/** Choices within a group are OR, groups are AND, and an empty group lets everything through. */
export type Conditions = z.output<typeof conditionsSchema>;

export interface SpotFilter extends Conditions {
  /** Only these ids, such as the member's favorites. */
  only: ReadonlySet<string> | null;
}

export const NO_CONDITIONS: Conditions = conditionsSchema.parse({});
export const NO_FILTER: SpotFilter = { ...NO_CONDITIONS, only: null };

export interface FilterOutcome<T extends Spot> {
  matches: T[];
  /** Spots left out only because a fact is not known. `unknownFacts` says which. */
  mayMatch: T[];
  /** How many spots each activity would give on its own, with the other groups as they are. */
  activityCounts: Record<Activity, number>;
}

type Verdict = 'yes' | 'no' | 'unknown';

const asksDepth = ({ minDepth, maxDepth }: Conditions): boolean => minDepth !== null || maxDepth !== null;
const factsNeeded = (asked: Conditions): YesNoFactName[] =>
  NEEDS.filter((need) => asked[need]).map((need) => FACT_OF_NEED[need]);

/** Null when the filter asks for nothing but activities. */
function judgeApartFromActivity(filter: SpotFilter): ((spot: Spot) => Verdict) | null {
  const { types, only } = filter;
  const byType = types.length > 0;
  const byDepth = asksDepth(filter);
  const shallowest = filter.minDepth ?? -Infinity;
  const deepest = filter.maxDepth ?? Infinity;
  const needed = factsNeeded(filter);
  if (!byType && !byDepth && needed.length === 0 && only === null) return null;

  return (spot) => {
    if (byType && !types.includes(spot.type)) return 'no';
    if (only !== null && !only.has(spot.id)) return 'no';
    let verdict: Verdict = 'yes';
    if (byDepth) {
      // The usual depth cannot pass a spot, but the greatest depth is no less than it.
      if ((spot.depthM ?? spot.usualDepthM ?? 0) > deepest) return 'no';
      if (spot.depthM === null) verdict = 'unknown';
      else if (spot.depthM < shallowest) return 'no';
    }
    for (let i = 0; i < needed.length; i++) {
      const answer = spot[needed[i]!];
      if (answer === 'no') return 'no';
      if (answer === 'unknown') verdict = 'unknown';
    }
    return verdict;
  };
}

/** The facts that the conditions ask about and that are not known of this spot. */
export function unknownFacts(spot: Spot, asked: Conditions): ('depthM' | YesNoFactName)[] {
  const unanswered = factsNeeded(asked).filter((fact) => spot[fact] === 'unknown');
  return asksDepth(asked) && spot.depthM === null ? ['depthM', ...unanswered] : unanswered;
}

export function spotTest(filter: SpotFilter): (spot: Spot) => boolean {
  const judge = judgeApartFromActivity(filter);
  const wanted = activityBits(filter.activities);
  return (spot) =>
    (wanted === 0 || (activityBits(spot.activities) & wanted) !== 0) && (judge === null || judge(spot) === 'yes');
}

const bitsByList = new WeakMap<readonly Spot[], Uint8Array>();

/** Kept for as long as the list is, since every chip tap reads them. */
function activityBitsOf(spots: readonly Spot[]): Uint8Array {
  let bits = bitsByList.get(spots);
  if (bits === undefined) {
    bitsByList.set(spots, (bits = new Uint8Array(spots.length)));
    for (let i = 0; i < spots.length; i++) bits[i] = activityBits(spots[i]!.activities);
  }
  return bits;
}

/** One pass gives the matches, in the order given, and every count that the filter's controls show. */
export function applyFilter<T extends Spot>(spots: readonly T[], filter: SpotFilter): FilterOutcome<T> {
  const judge = judgeApartFromActivity(filter);
  const wanted = activityBits(filter.activities);
  const bitsOf = activityBitsOf(spots);
  const countByBits = new Uint32Array(1 << ACTIVITIES.length);
  const matches: T[] = [];
  const mayMatch: T[] = [];

  for (let i = 0, total = spots.length; i < total; i++) {
    const verdict = judge === null ? 'yes' : judge(spots[i]!);
    const bits = bitsOf[i]!;
    if (verdict === 'yes') {
      countByBits[bits]!++;
      if (wanted === 0 || (bits & wanted) !== 0) matches.push(spots[i]!);
    } else if (verdict === 'unknown' && (wanted === 0 || (bits & wanted) !== 0)) mayMatch.push(spots[i]!);
  }

  const activityCounts: Record<Activity, number> = { snorkel: 0, freedive: 0, scuba: 0, play: 0 };
  countByBits.forEach((count, bits) => {
    for (const activity of activitiesFromBits(bits)) activityCounts[activity] += count;
  });
  return { matches, mayMatch, activityCounts };
}
