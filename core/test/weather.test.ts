import { existsSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { addDays, seoulMoment } from '../src/seoulTime';
import { asOf, blankDay, mergeForecasts } from '../src/weather/days';
import { gridCellOf } from '../src/weather/grid';

const OFFICIAL_GRID = '../shared/services/tables/kma-grid-check.csv';
const TODAY = '2027-07-30';
const ISSUED = '2027-07-30T02:00:00.000Z';
const day = (offset, values) => ({ ...blankDay(addDays(TODAY, offset)), issuedAt: ISSUED, ...values });

test.each([
  [38, 126, 43, 136],
  [37.488201, 126.92981, 59, 125],
  [35.1028, 129.0403, 97, 74],
  [33.4996, 126.5312, 53, 38],
])('%d, %d is in cell %d, %d', (lat, lng, nx, ny) => {
  expect(gridCellOf({ lat, lng })).toEqual({ nx, ny });
});

test.skipIf(!existsSync(OFFICIAL_GRID))("the grid agrees with KMA's own table", () => {
  const rows = Papa.parse<any>(readFileSync(OFFICIAL_GRID, 'utf8'), { header: true, dynamicTyping: true }).data.filter(
    (row) => row.formula_agrees === 1,
  );
  expect(rows).toHaveLength(3789);
  expect(rows.map(gridCellOf)).toEqual(rows.map(({ nx, ny }) => ({ nx, ny })));
});

test('the first forecast wins, zeros included, and later ones fill its gaps', () => {
  const week = mergeForecasts(TODAY, [
    [day(0, { maxC: 0, rainChance: 0 })],
    [day(0, { minC: -4, maxC: 3, rainChance: 60 }), day(6, { maxC: 9 })],
  ]);
  expect(week[0]).toMatchObject({ minC: -4, maxC: 0, rainChance: 0 });
  expect(week[3]).toEqual(blankDay('2027-08-02'));
  expect(week[6]).toMatchObject({ date: '2027-08-05', minC: null, maxC: 9 });
});

test('a week is seven days from today or nothing, and no value moves to another date', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.integer({ min: -5, max: 12 }))), (forecasts) => {
      const week = mergeForecasts(
        TODAY,
        forecasts.map((offsets) => offsets.map((offset) => day(offset, { maxC: offset }))),
      );
      const covered = new Set(forecasts.flat().filter((offset) => offset >= 0 && offset < 7));
      const expected = [0, 1, 2, 3, 4, 5, 6].map((n) => [addDays(TODAY, n), covered.has(n) ? n : null]);
      expect(week.map(({ date, maxC }) => [date, maxC])).toEqual(covered.size > 0 ? expected : []);
    }),
  );
});

test("a saved report loses yesterday's forecast and tides at midnight in Korea", () => {
  const station = { name: '시험항', distanceM: 900, time: ISSUED };
  const marine = { waveM: 0.4, waveStation: station, tides: [{ time: ISSUED, type: 'high' }], tideStation: station };
  const report: any = { daily: [day(0, { maxC: 30 }), day(1, { maxC: 31 })], marine };
  const midnight = seoulMoment(TODAY, 24);

  expect(asOf(report, midnight - 1).marine).toMatchObject(marine);
  expect(asOf(report, midnight).marine).toMatchObject({ waveM: 0.4, tides: [], tideStation: null });
  expect(asOf(report, midnight).daily[0]).toMatchObject({ date: '2027-07-31', maxC: 31 });
  expect(asOf(report, seoulMoment(TODAY, 48)).daily).toEqual([]);
});
