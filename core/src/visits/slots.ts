import { addDays, seoulClock } from '../seoulTime';

export const SLOT_LIMITS = { firstHour: 6, lastHour: 20, daysAhead: 14 } as const;

export const SLOT_HOURS: readonly number[] = Array.from(
  { length: SLOT_LIMITS.lastHour - SLOT_LIMITS.firstHour + 1 },
  (_, index) => SLOT_LIMITS.firstHour + index,
);

/** An hour of a day in Korea. */
export interface Slot {
  date: string;
  hour: number;
}

/** Today and the 14 days after it. */
export function reservableDays(nowMs: number): string[] {
  const today = seoulClock(nowMs).date;
  return Array.from({ length: SLOT_LIMITS.daysAhead + 1 }, (_, days) => addDays(today, days));
}

/** Why a slot cannot be reserved now, as an error code, or null when it can. The current hour still can. */
export function slotFault({ date, hour }: Slot, nowMs: number): 'slot_past' | 'slot_too_far' | null {
  const now = seoulClock(nowMs);
  if (date < now.date || (date === now.date && hour < now.hour)) return 'slot_past';
  return date > addDays(now.date, SLOT_LIMITS.daysAhead) ? 'slot_too_far' : null;
}

/** Today, or tomorrow once today's last slot is over. */
export function firstOpenDay(nowMs: number): string {
  const { date, hour } = seoulClock(nowMs);
  return hour > SLOT_LIMITS.lastHour ? addDays(date, 1) : date;
}
