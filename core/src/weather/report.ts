import { z } from 'zod';
import { HOUR_MS } from '../spots/crowd';

/** From the mildest to the most severe. */
export const CONDITIONS = ['clear', 'cloudy', 'overcast', 'showers', 'rain', 'sleet', 'snow'] as const;
/** KMA's bands: under 4 m/s, 4 to 9, and 9 or more. */
export const WINDS = ['light', 'moderate', 'strong'] as const;
export const FORECAST_DAYS = 7;
/** A reading older than this no longer describes the present. */
export const READING_LIFE_MS = 3 * HOUR_MS;

/** Null is a value that the agency did not give. */
const measure = z.number().nullable();
const moment = z.iso.datetime();
const condition = z.enum(CONDITIONS).nullable();

const currentSchema = z.object({
  observedAt: moment,
  condition,
  tempC: measure,
  humidity: measure,
  windMs: measure,
  /** In the last hour. */
  rainMm: measure,
});

const daySchema = z.object({
  /** In Korea. */
  date: z.iso.date(),
  /** Null for a day that no forecast covers. */
  issuedAt: moment.nullable(),
  condition,
  minC: measure,
  maxC: measure,
  rainChance: measure,
  wind: z.enum(WINDS).nullable(),
});

const tideSchema = z.object({ time: moment, type: z.enum(['high', 'low']), heightM: measure });

const stationSchema = z.object({
  name: z.string(),
  distanceM: z.number(),
  /** When a reading was taken, or when a tide table was fetched. */
  time: moment,
});

const marineSchema = z.object({
  waveM: measure,
  waveStation: stationSchema.nullable(),
  waterTempC: measure,
  waterTempStation: stationSchema.nullable(),
  /** Today's, in order. */
  tides: z.array(tideSchema),
  tideStation: stationSchema.nullable(),
  /** What no station on the spot's own stretch of coast gives. */
  noStation: z.object({ waves: z.boolean(), waterTemp: z.boolean(), tides: z.boolean() }),
});

/** What `GET /spots/:id/weather` gives. Each block is there or not on its own. */
export const weatherReportSchema = z.object({
  spotId: z.string(),
  /** When the newest part came from an agency; null when there is none. */
  fetchedAt: moment.nullable(),
  /** An agency is slow and still being asked. Asking again in a few seconds gives more. */
  pending: z.boolean(),
  /** Set when an agency has failed: the seconds until it is asked again. Until then the reply stays the same. */
  retryAfterS: z.number().nullable(),
  /** The town whose weather stands in, for a spot in a grid cell of open sea. */
  ashore: z.object({ name: z.string(), distanceM: z.number() }).nullable(),
  current: currentSchema.nullable(),
  /** Seven days from today, or none. */
  daily: z.array(daySchema),
  /** Null unless it is a sea spot. */
  marine: marineSchema.nullable(),
});

export type Condition = (typeof CONDITIONS)[number];
export type CurrentWeather = z.infer<typeof currentSchema>;
export type ForecastDay = z.infer<typeof daySchema>;
export type Tide = z.infer<typeof tideSchema>;
export type StationNote = z.infer<typeof stationSchema>;
export type Marine = z.infer<typeof marineSchema>;
export type WeatherReport = z.infer<typeof weatherReportSchema>;
