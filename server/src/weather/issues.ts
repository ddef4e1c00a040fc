import { seoulClock, seoulMoment } from '@waterspot/core/seoulTime';
import { HOUR_MS, MINUTE_MS } from '@waterspot/core/spots/crowd';

/** When KMA publishes a product, in Korean time, and how many issues are worth trying when the newest is late. */
export interface Schedule {
  firstHour: number;
  everyHours: number;
  tries: number;
}

export const OBSERVATIONS: Schedule = { firstHour: 0, everyHours: 1, tries: 3 };
export const SHORT_RANGE: Schedule = { firstHour: 2, everyHours: 3, tries: 3 };
/** Only the last 24 hours can be fetched. */
export const MID_TERM: Schedule = { firstHour: 6, everyHours: 12, tries: 2 };

const READY_AFTER_MS = 10 * MINUTE_MS;

/** The moments of the issues that should be ready, newest first. */
export function issuesBefore(now: number, { firstHour, everyHours, tries }: Schedule): number[] {
  const step = everyHours * HOUR_MS;
  const first = seoulMoment(seoulClock(now).date, firstHour);
  const newest = first + Math.floor((now - READY_AFTER_MS - first) / step) * step;
  return Array.from({ length: tries }, (_, back) => newest - back * step);
}

/** `20270717` and `0500`, as the agencies write them. */
export function stampOf(moment: number): { date: string; time: string } {
  const { date, hour } = seoulClock(moment);
  return { date: date.replaceAll('-', ''), time: `${String(hour).padStart(2, '0')}00` };
}

export const isoTime = (moment: number): string => new Date(moment).toISOString();
