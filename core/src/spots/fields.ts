import { z } from 'zod';
import { KOREA } from '../geo/position';
import { nameText } from '../names';
import { optionalText } from '../text';
import {
  FLAG,
  NUMBER,
  oneOf,
  oneOrNoneOf,
  OPTIONAL_NUMBER,
  OPTIONAL_TEXT,
  TEXT,
  TEXT_LIST,
  type BitsCell,
  type Cell,
} from './cells';
import {
  ACTIVITIES,
  ACTIVITY_SET,
  ANSWERS,
  CAUTION_SET,
  CAUTIONS,
  PIN_KINDS,
  SPOT_TYPES,
  WATER_QUALITIES,
} from './spot';

export const SPOT_LIMITS = {
  nameMin: 2,
  nameMax: 40,
  addressMax: 200,
  descriptionMax: 1000,
  parkingMax: 200,
  hazardsMax: 500,
  sourceMax: 100,
  depthMax: 200,
  catalogueMax: 20_000,
} as const;

export interface Field {
  cell: Cell<unknown>;
  /** The rule for a fact that members give and correct, and that files hold. */
  member?: z.ZodType;
  /** The rule for a fact that only files hold. With neither rule, the server works the field out. */
  imported?: z.ZodType;
  /** For a yes/no fact: the name of the filter, and of the query parameter, that asks for a yes. */
  filter?: string;
}

// Six decimals are 11 cm; further digits would only swell the catalogue.
const degrees = (min: number, max: number) =>
  z
    .number()
    .min(min)
    .max(max)
    .overwrite((value) => Math.round(value * 1e6) / 1e6);
const inOrder =
  <T>(set: BitsCell<T>) =>
  (chosen: T[]): T[] => [...set.read(set.write(chosen))];

const depth = z.number().positive().max(SPOT_LIMITS.depthMax).nullable().default(null);
const answer = z.enum(ANSWERS).default('unknown');
const ANSWER = oneOf(ANSWERS, 'unknown');

/**
 * Every field of a spot. Types, catalogue rows, replies, filters, query parameters and edit requests all follow from
 * this. Its order is that of a row's columns, which phones store: only ever append.
 */
export const SPOT_FIELDS = {
  id: { cell: TEXT },
  name: { cell: TEXT, member: nameText(SPOT_LIMITS.nameMin, SPOT_LIMITS.nameMax) },
  lat: { cell: NUMBER, member: degrees(KOREA.south, KOREA.north) },
  lng: { cell: NUMBER, member: degrees(KOREA.west, KOREA.east) },
  address: { cell: OPTIONAL_TEXT, member: optionalText(SPOT_LIMITS.addressMax) },
  type: { cell: oneOf(SPOT_TYPES), member: z.enum(SPOT_TYPES) },
  activities: { cell: ACTIVITY_SET, member: z.array(z.enum(ACTIVITIES)).min(1).overwrite(inOrder(ACTIVITY_SET)) },
  /** Who published imported facts, joined with `|`. Null for a member's spot. */
  source: { cell: OPTIONAL_TEXT, imported: optionalText(SPOT_LIMITS.sourceMax) },
  /** The greatest depth. */
  depthM: { cell: OPTIONAL_NUMBER, member: depth },
  hasParking: { cell: ANSWER, member: answer, filter: 'parking' },
  hazards: { cell: OPTIONAL_TEXT, member: optionalText(SPOT_LIMITS.hazardsMax) },
  description: { cell: OPTIONAL_TEXT, member: optionalText(SPOT_LIMITS.descriptionMax) },
  parking: { cell: OPTIONAL_TEXT, member: optionalText(SPOT_LIMITS.parkingMax) },
  waterQuality: { cell: oneOrNoneOf(WATER_QUALITIES), member: z.enum(WATER_QUALITIES).nullable().default(null) },
  verified: { cell: FLAG },
  /** 0 while `ratingCount` is 0. */
  ratingAvg: { cell: NUMBER },
  ratingCount: { cell: NUMBER },
  mediaIds: { cell: TEXT_LIST },
  /** A managed section's average depth. */
  usualDepthM: { cell: OPTIONAL_NUMBER, imported: depth },
  hasToilet: { cell: ANSWER, member: answer, filter: 'toilet' },
  /** Officially listed as a managed swimming area. It promises no lifeguard. */
  managed: { cell: ANSWER, imported: answer, filter: 'managed' },
  /** Set where the pin is not a way into the water. */
  pin: { cell: oneOrNoneOf(PIN_KINDS), imported: z.enum(PIN_KINDS).nullable().default(null) },
  cautions: { cell: CAUTION_SET, imported: z.array(z.enum(CAUTIONS)).default([]).overwrite(inOrder(CAUTION_SET)) },
  /** The names of the facts that an approved edit has changed, which are no longer `source`'s word. */
  corrected: { cell: TEXT_LIST },
} as const satisfies Record<string, Field>;

type Fields = typeof SPOT_FIELDS;
export type FieldName = keyof Fields;
export type ValueOf<Name extends FieldName> = z.output<Fields[Name]['cell']['value']>;

type NameWith<Part extends keyof Field> = {
  [Name in FieldName]: Part extends keyof Fields[Name] ? Name : never;
}[FieldName];
export type MemberFactName = NameWith<'member'>;
export type ImportedFactName = NameWith<'imported'>;
export type YesNoFactName = NameWith<'filter'>;

export const FIELD_NAMES = Object.keys(SPOT_FIELDS) as readonly FieldName[];

type Parts<Part extends keyof Field> = { [Name in NameWith<Part>]: Fields[Name][Part & keyof Fields[Name]] };

/** One part of each field that has it, by the field's name. */
export function partsOfFields<Part extends keyof Field>(part: Part): Parts<Part> {
  const entries = Object.entries<Field>(SPOT_FIELDS).map(([name, field]) => [name, field[part]]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as Parts<Part>;
}

export const YES_NO_FACTS = Object.keys(partsOfFields('filter')) as readonly YesNoFactName[];

export const isYesNoFact = (name: string): name is YesNoFactName => YES_NO_FACTS.includes(name as YesNoFactName);
