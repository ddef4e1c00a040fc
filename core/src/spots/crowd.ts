import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** A report counts for this long. */
export const REPORT_LIFE_MIN = 60;

/**
 * How busy a spot was when the server last said. Times are whole minutes and hours since 1970, so that a saved copy
 * can age on the phone and no report's exact time leaves the server.
 */
export const crowdSchema = z
  .tuple([
    z.string().describe('The spot'),
    z.number().nullable().describe('The median of recent reports'),
    z.number().nullable().describe('The latest report, in minutes since 1970'),
    z.number().describe('People with a reservation'),
    z.number().describe('The hour of those reservations, in hours since 1970'),
  ])
  .readonly();
export type Crowd = z.output<typeof crowdSchema>;

export interface CrowdReading {
  /** The median report plus `planned`; null without a recent report. */
  headcount: number | null;
  headcountAgeMin: number | null;
  /** People with a reservation for the current hour. */
  planned: number;
}

export function readCrowd(crowd: Crowd | undefined, nowMs: number): CrowdReading {
  if (crowd === undefined) return { headcount: null, headcountAgeMin: null, planned: 0 };
  const [, median, latestReportMinute, reserved, plannedHour] = crowd;
  const planned = plannedHour === Math.floor(nowMs / HOUR_MS) ? reserved : 0;
  const age = latestReportMinute === null ? Infinity : Math.max(0, Math.floor(nowMs / MINUTE_MS) - latestReportMinute);
  if (median === null || age >= REPORT_LIFE_MIN) return { headcount: null, headcountAgeMin: null, planned };
  return { headcount: median + planned, headcountAgeMin: age, planned };
}
