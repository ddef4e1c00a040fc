import { HOUR_MS } from '../spots/crowd';

/** While the agencies answer, no reading gets this old: they publish hourly, and an answer is kept for 30 minutes. */
const OLD_MS = 2 * HOUR_MS;
const EXPIRED_MS = 6 * HOUR_MS;
/** The short-range forecast is issued every three hours. */
export const OLD_FORECAST_MS = 12 * HOUR_MS;

/** An `old` reading is shown with its age. An `expired` one says nothing of the present, and is only a footnote. */
export type Freshness = 'fresh' | 'old' | 'expired';

export function freshnessOf(time: string, now: number): Freshness {
  const age = now - Date.parse(time);
  return age <= OLD_MS ? 'fresh' : age <= EXPIRED_MS ? 'old' : 'expired';
}
