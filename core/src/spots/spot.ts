import { someOf } from './cells';
import type { FieldName, ImportedFactName, MemberFactName, ValueOf } from './fields';

// The order of these lists is part of the catalogue's stored format: only ever append.
export const SPOT_TYPES = ['valley', 'sea', 'pool'] as const;
export const ACTIVITIES = ['snorkel', 'freedive', 'scuba', 'play'] as const;
export const WATER_QUALITIES = ['clear', 'fair', 'murky'] as const;
export const ANSWERS = ['unknown', 'yes', 'no'] as const;
export const PIN_KINDS = ['offshore', 'port', 'rough'] as const;
export const CAUTIONS = ['accidents', 'boats', 'current', 'tide', 'booking'] as const;

export type SpotType = (typeof SPOT_TYPES)[number];
export type Activity = (typeof ACTIVITIES)[number];
export type WaterQuality = (typeof WATER_QUALITIES)[number];
export type Answer = (typeof ANSWERS)[number];
export type PinKind = (typeof PIN_KINDS)[number];
export type Caution = (typeof CAUTIONS)[number];

/** A spot as every phone keeps it. `fields.ts` declares each field. Null means unknown. */
export type Spot = { [Name in FieldName]: ValueOf<Name> };
/** What a member, an edit request or an imported row says about a place. */
export type SpotFacts = Pick<Spot, MemberFactName>;
/** All that an imported row can say. */
export type ImportedFacts = Pick<Spot, MemberFactName | ImportedFactName>;

export const ACTIVITY_SET = someOf(ACTIVITIES);
export const CAUTION_SET = someOf(CAUTIONS);

export const { write: activityBits, read: activitiesFromBits } = ACTIVITY_SET;
