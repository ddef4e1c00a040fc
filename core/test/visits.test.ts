import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, DAY_MS, seoulMoment } from '../src/seoulTime';
import { HOUR_MS } from '../src/spots/crowd';
import { medianOf } from '../src/visits/headcount';
import { firstOpenDay, reservableDays, SLOT_HOURS, slotFault } from '../src/visits/slots';
import './support/seed';

const counts = fc.array(fc.integer({ min: 0, max: 500 }), { minLength: 1, maxLength: 40 });
const moments = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2033, 0) });

describe('the median', () => {
  test('rounds a half up, counts 0, and is null for nothing', () => {
    expect([[10, 20], [1, 2], [0], [9, 100, 10], []].map(medianOf)).toEqual([15, 2, 0, 10, null]);
  });

  test('is a whole number with half of the counts on each side, in any order', () => {
    fc.assert(
      fc.property(counts, (all) => {
        const median = medianOf(all)!;
        expect(Number.isInteger(median)).toBe(true);
        expect(all.filter((count) => count <= median).length * 2).toBeGreaterThanOrEqual(all.length);
        expect(all.filter((count) => count >= median).length * 2).toBeGreaterThanOrEqual(all.length);
        expect(medianOf([...all].reverse())).toBe(median);
      }),
    );
  });

  test('is not moved by one count at each extreme', () => {
    fc.assert(fc.property(counts, (all) => medianOf([500, ...all, 0]) === medianOf(all)));
  });
});

describe('slots', () => {
  const inSeoul = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Seoul' });

  test('run from 06:00 to 20:00', () => {
    expect([SLOT_HOURS[0], SLOT_HOURS.at(-1), SLOT_HOURS.length]).toEqual([6, 20, 15]);
  });

  test('cover today in Seoul and the 14 days after it', () => {
    fc.assert(
      fc.property(moments, (now) => {
        expect(reservableDays(now)).toEqual(Array.from({ length: 15 }, (_, n) => inSeoul.format(now + n * DAY_MS)));
      }),
    );
  });

  test('are open until their hour ends', () => {
    fc.assert(
      fc.property(moments, fc.integer({ min: -2, max: 16 }), fc.constantFrom(...SLOT_HOURS), (now, days, hour) => {
        const date = addDays(inSeoul.format(now), days);
        const over = seoulMoment(date, hour) + HOUR_MS <= now;
        expect(slotFault({ date, hour }, now)).toBe(over ? 'slot_past' : days > 14 ? 'slot_too_far' : null);
      }),
      { numRuns: 500 },
    );
  });

  test('start on the first day that has one open', () => {
    fc.assert(
      fc.property(moments, (now) => {
        const isOpen = (date: string) => SLOT_HOURS.some((hour) => slotFault({ date, hour }, now) === null);
        expect(firstOpenDay(now)).toBe(reservableDays(now).find(isOpen));
      }),
    );
  });
});
