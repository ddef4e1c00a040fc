import { HOUR_MS } from './spots/crowd';

export const DAY_MS = 24 * HOUR_MS;
/** Korea has no daylight saving. */
const OFFSET_MS = 9 * HOUR_MS;

export interface SeoulClock {
  /** `2027-07-17` */
  date: string;
  year: number;
  hour: number;
  minute: number;
}

/** The date and time in Korea, whatever zone the phone or the server is in. */
export function seoulClock(ms: number): SeoulClock {
  const shifted = new Date(ms + OFFSET_MS);
  return {
    date: shifted.toISOString().slice(0, 10),
    year: shifted.getUTCFullYear(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/** The moment at which Korea's clocks show this date and time. */
export function seoulMoment(date: string, hour = 0, minute = 0): number {
  return Date.parse(`${date}T00:00:00Z`) - OFFSET_MS + (hour * 60 + minute) * 60_000;
}

export function addDays(date: string, days: number): string {
  return seoulClock(seoulMoment(date) + days * DAY_MS).date;
}
