import { z } from 'zod';
import { KOREA } from '../geo/position';
import { optionalText, text } from '../text';
import { ACTIVITIES, activitiesFromBits, activityBits, PARKING_ANSWERS, SPOT_TYPES, WATER_QUALITIES } from './spot';

export const SPOT_LIMITS = {
  nameMin: 2,
  nameMax: 40,
  addressMax: 200,
  descriptionMax: 1000,
  parkingMax: 200,
  hazardsMax: 500,
  depthMax: 200,
  catalogueMax: 20_000,
} as const;

// Six decimals are 11 cm; further digits would only swell the catalogue.
const degrees = (min: number, max: number) =>
  z
    .number()
    .min(min)
    .max(max)
    .overwrite((value) => Math.round(value * 1e6) / 1e6);

/** The rules for a spot's facts, shared by the forms, the API and the importer. */
export const spotFactsSchema = z.object({
  name: text(SPOT_LIMITS.nameMin, SPOT_LIMITS.nameMax),
  type: z.enum(SPOT_TYPES),
  activities: z
    .array(z.enum(ACTIVITIES))
    .min(1)
    .overwrite((chosen) => [...activitiesFromBits(activityBits(chosen))]),
  lat: degrees(KOREA.south, KOREA.north),
  lng: degrees(KOREA.west, KOREA.east),
  address: optionalText(SPOT_LIMITS.addressMax),
  description: optionalText(SPOT_LIMITS.descriptionMax),
  depthM: z.number().positive().max(SPOT_LIMITS.depthMax).nullable().default(null),
  waterQuality: z.enum(WATER_QUALITIES).nullable().default(null),
  hasParking: z.enum(PARKING_ANSWERS).default('unknown'),
  parking: optionalText(SPOT_LIMITS.parkingMax),
  hazards: optionalText(SPOT_LIMITS.hazardsMax),
});

/** A spot as `GET /spots` and `GET /spots/:id` give it. */
export const spotReplySchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(SPOT_TYPES),
  activities: z.array(z.enum(ACTIVITIES)).readonly(),
  lat: z.number(),
  lng: z.number(),
  address: z.string().nullable(),
  description: z.string().nullable(),
  depthM: z.number().nullable(),
  waterQuality: z.enum(WATER_QUALITIES).nullable(),
  hasParking: z.enum(PARKING_ANSWERS),
  parking: z.string().nullable(),
  hazards: z.string().nullable(),
  source: z.string().nullable(),
  mediaIds: z.array(z.string()).readonly(),
  verified: z.boolean(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  hidden: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
  headcount: z.number().nullable(),
  headcountAgeMin: z.number().nullable(),
  planned: z.number(),
});

export type SpotReply = z.infer<typeof spotReplySchema>;
