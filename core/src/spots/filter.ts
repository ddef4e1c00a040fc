import { ACTIVITIES, activitiesFromBits, activityBits, type Activity, type Spot, type SpotType } from './spot';

/** Choices within a group are OR, groups are AND, and an empty group lets everything through. */
export interface SpotFilter {
  activities: readonly Activity[];
  types: readonly SpotType[];
  minDepth: number | null;
  maxDepth: number | null;
  parking: boolean;
  /** Only these ids, such as the member's favorites. */
  only: ReadonlySet<string> | null;
}

export const NO_FILTER: SpotFilter = {
  activities: [],
  types: [],
  minDepth: null,
  maxDepth: null,
  parking: false,
  only: null,
};

export interface FilterOutcome<T extends Spot> {
  matches: T[];
  /** How many spots each activity would give on its own, with the other groups as they are. */
  activityCounts: Record<Activity, number>;
  /** Spots left out only because their depth or parking is not known. */
  unknownCount: number;
}

type Verdict = 'yes' | 'no' | 'unknown';

function judgeApartFromActivity({ types, minDepth, maxDepth, parking, only }: SpotFilter): (spot: Spot) => Verdict {
  const asksDepth = minDepth !== null || maxDepth !== null;
  const shallowest = minDepth ?? -Infinity;
  const deepest = maxDepth ?? Infinity;
  const asksType = types.length > 0;
  return (spot) => {
    if (asksType && !types.includes(spot.type)) return 'no';
    if (only !== null && !only.has(spot.id)) return 'no';
    if (parking && spot.hasParking === 'no') return 'no';
    if (asksDepth) {
      if (spot.depthM === null) return 'unknown';
      if (spot.depthM < shallowest || spot.depthM > deepest) return 'no';
    }
    return parking && spot.hasParking === 'unknown' ? 'unknown' : 'yes';
  };
}

function wantedBits(filter: SpotFilter): number {
  return activityBits(filter.activities.length > 0 ? filter.activities : ACTIVITIES);
}

export function spotTest(filter: SpotFilter): (spot: Spot) => boolean {
  const judge = judgeApartFromActivity(filter);
  const wanted = wantedBits(filter);
  return (spot) => (activityBits(spot.activities) & wanted) !== 0 && judge(spot) === 'yes';
}

/** One pass gives the matches, in the order given, and every count that the filter's controls show. */
export function applyFilter<T extends Spot>(spots: readonly T[], filter: SpotFilter): FilterOutcome<T> {
  const judge = judgeApartFromActivity(filter);
  const wanted = wantedBits(filter);
  const countByBits = new Uint32Array(1 << ACTIVITIES.length);
  const matches: T[] = [];
  let unknownCount = 0;

  for (let i = 0; i < spots.length; i++) {
    const spot = spots[i]!;
    const verdict = judge(spot);
    if (verdict === 'no') continue;
    const bits = activityBits(spot.activities);
    if (verdict === 'yes') {
      countByBits[bits]!++;
      if ((bits & wanted) !== 0) matches.push(spot);
    } else if ((bits & wanted) !== 0) unknownCount++;
  }

  const activityCounts: Record<Activity, number> = { snorkel: 0, freedive: 0, scuba: 0, play: 0 };
  countByBits.forEach((count, bits) => {
    for (const activity of activitiesFromBits(bits)) activityCounts[activity] += count;
  });
  return { matches, activityCounts, unknownCount };
}
