import type { Position } from '../geo/position';

// The order of these lists is part of the catalogue's stored format: only ever append.
export const SPOT_TYPES = ['valley', 'sea', 'pool'] as const;
export const ACTIVITIES = ['snorkel', 'freedive', 'scuba', 'play'] as const;
export const WATER_QUALITIES = ['clear', 'fair', 'murky'] as const;
export const PARKING_ANSWERS = ['unknown', 'yes', 'no'] as const;

export type SpotType = (typeof SPOT_TYPES)[number];
export type Activity = (typeof ACTIVITIES)[number];
export type WaterQuality = (typeof WATER_QUALITIES)[number];
export type ParkingAnswer = (typeof PARKING_ANSWERS)[number];

/** What a member, an edit request or an imported row says about a place. Null means unknown. */
export interface SpotFacts extends Position {
  name: string;
  type: SpotType;
  activities: readonly Activity[];
  address: string | null;
  description: string | null;
  /** The greatest depth. */
  depthM: number | null;
  waterQuality: WaterQuality | null;
  hasParking: ParkingAnswer;
  parking: string | null;
  hazards: string | null;
}

/** A spot as every phone keeps it: enough for its pin, its card and its Info tab. */
export interface Spot extends SpotFacts {
  id: string;
  /** Who published imported facts, joined with `|`. Null for a member's spot. */
  source: string | null;
  mediaIds: readonly string[];
  verified: boolean;
  /** 0 while `ratingCount` is 0. */
  ratingAvg: number;
  ratingCount: number;
}

const ACTIVITY_BIT: Record<Activity, number> = { snorkel: 1, freedive: 2, scuba: 4, play: 8 };

const ACTIVITIES_BY_BITS: readonly (readonly Activity[])[] = Array.from({ length: 1 << ACTIVITIES.length }, (_, bits) =>
  ACTIVITIES.filter((activity) => (bits & ACTIVITY_BIT[activity]) !== 0),
);

export function activityBits(activities: readonly Activity[]): number {
  let bits = 0;
  for (let i = 0; i < activities.length; i++) bits |= ACTIVITY_BIT[activities[i]!];
  return bits;
}

/** Spots with the same activities share one array. */
export function activitiesFromBits(bits: number): readonly Activity[] {
  return ACTIVITIES_BY_BITS[bits] ?? [];
}
