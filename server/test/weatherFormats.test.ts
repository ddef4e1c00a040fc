import { existsSync, readFileSync } from 'node:fs';
import { seoulMoment } from '@waterspot/core/seoulTime';
import { gridCellOf } from '@waterspot/core/weather/grid';
import { describe, expect, test } from 'vitest';
import { starterSpots } from '../../core/test/support/starterSpots';
import { readEnvelope } from '../src/weather/envelope';
import { FORECAST_TOWNS } from '../src/weather/forecastTowns';
import { issuesBefore, MID_TERM, OBSERVATIONS, SHORT_RANGE, stampOf } from '../src/weather/issues';
import { readSensor, readTides } from '../src/weather/khoaFeeds';
import { measured } from '../src/weather/ranges';
import { readMidTerm, readObservation, readShortRange } from '../src/weather/kmaRows';
import { regionsOf, TIDE_STATIONS } from '../src/weather/places';

const SAMPLES = '../shared/services/samples';
const LAND_IDS = /^11(B0|C1|C2|D1|D2|F1|F2|G0|H1|H2)0000$/;
const iso = (time: string) => new Date(`${time}+09:00`).toISOString();

test.each([
  ['00:09', OBSERVATIONS, '202612312300'],
  ['00:10', OBSERVATIONS, '202701010000'],
  ['00:00', SHORT_RANGE, '202612312300'],
  ['02:09', SHORT_RANGE, '202612312300'],
  ['02:10', SHORT_RANGE, '202701010200'],
  ['06:09', MID_TERM, '202612311800'],
  ['06:10', MID_TERM, '202701010600'],
  ['18:10', MID_TERM, '202701011800'],
])('at %s on New Year, the newest issue of %o is %s', (clock, schedule, expected) => {
  const { date, time } = stampOf(issuesBefore(Date.parse(`2027-01-01T${clock}+09:00`), schedule)[0]!);
  expect(date + time).toBe(expected);
});

test('a missing value is null, and 0 is a value', () => {
  for (const missing of ['', ' ', '-', null, undefined, '-999', '-998.9', 900, '강수없음', true])
    expect(measured(missing, 'airC')).toBeNull();
  expect(['0', 0, '-2.4'].map((value) => measured(value, 'airC'))).toEqual([0, 0, -2.4]);
});

test('reads a lone item, empty items and the short success code', () => {
  const rowsOf = (items) => readEnvelope(200, JSON.stringify({ header: { resultCode: '0' }, body: { items } })).rows;
  expect(rowsOf({ item: { wtem: 3 } })).toEqual([{ wtem: 3 }]);
  expect(rowsOf('')).toEqual([]);
});

test('turns centimetres into metres, past nine metres and below the datum too', () => {
  const rows = [934, -12, null].map((predcTdlvVl, n) => ({ predcDt: `2027-07-17 0${n}:00`, predcTdlvVl, extrSe: '1' }));
  expect(readTides(rows).map(({ heightM }) => heightM)).toEqual([9.34, -0.12, null]);
});

test.each([
  [14, '20270720'],
  [17, '20270721'],
])("the %i o'clock issue gives wind as a code on %s, after that day's first slot", (hour, fcstDate) => {
  const windOf = (fcstTime: string, fcstValue: string) =>
    readShortRange([{ category: 'WSD', fcstDate, fcstTime, fcstValue }], seoulMoment('2027-07-17', hour)).days[0]!.wind;
  expect([windOf('0000', '3'), windOf('0300', '2'), windOf('0300', '3')]).toEqual(['light', 'moderate', 'strong']);
});

describe('places', () => {
  test('every starter spot has a grid cell and regions', () => {
    expect(starterSpots.filter(({ type }) => type === 'sea').length).toBeGreaterThan(100);
    for (const spot of starterSpots) {
      const { nx, ny } = gridCellOf(spot);
      expect(nx >= 1 && nx <= 149 && ny >= 1 && ny <= 253, spot.name).toBe(true);
      expect(regionsOf(spot), spot.name).toEqual({
        temperature: expect.stringMatching(/^[12]1[A-H]\d{5}$/),
        land: expect.stringMatching(LAND_IDS),
      });
    }
  });

  test('every forecast town has a land region, and no shore takes a mountain town', () => {
    for (const [, name, lat, lng] of FORECAST_TOWNS) expect(regionsOf({ lat, lng }).land, name).toMatch(LAND_IDS);
    const mountains = FORECAST_TOWNS.filter(([, name]) => /대관령|태백|성판악/.test(name)).map(([id]) => id);
    expect(TIDE_STATIONS.filter((station) => mountains.includes(regionsOf(station).temperature))).toEqual([]);
  });

  test.each([
    ['Sokcho', 38.19, 128.6, '11D20401', '11D20000'],
    ['Chuncheon', 37.88, 127.73, '11D10301', '11D10000'],
    ['Mokpo', 34.79, 126.39, '21F20801', '11F20000'],
    ['Seogwipo', 33.24, 126.56, '11G00401', '11G00000'],
  ])('%s has its own regions', (_, lat, lng, temperature, land) => {
    expect(regionsOf({ lat, lng })).toEqual({ temperature, land });
  });
});

describe.skipIf(!existsSync(SAMPLES))('recorded replies', () => {
  const sample = (name: string) => readFileSync(`${SAMPLES}/${name}`, 'utf8');
  const rowsOf = (name: string) => readEnvelope(200, sample(`${name}.json`)).rows;

  test('an observation', () => {
    expect(readObservation(rowsOf('kma-getUltraSrtNcst-55-127-20261119-0600'), seoulMoment('2026-11-19', 6))).toEqual({
      observedAt: iso('2026-11-19T06:00'),
      ...{ condition: null, tempC: -2.4, humidity: 80, windMs: 0.8, rainMm: 0 },
    });
  });

  test('a short-range forecast, without a day for its lone last slot', () => {
    const { days } = readShortRange(rowsOf('kma-getVilageFcst-60-127-20261118-1100'), seoulMoment('2026-11-18', 11));
    expect(days.map((day) => [day.date, day.condition, day.minC, day.maxC, day.rainChance, day.wind])).toEqual([
      ['2026-11-18', 'rain', null, 9, 60, 'moderate'],
      ['2026-11-19', 'clear', -1, 4, 0, 'moderate'],
      ['2026-11-20', 'clear', -3, 4, 0, 'moderate'],
      ['2026-11-21', 'clear', -4, 3, 0, 'light'],
    ]);
  });

  test('a mid-term forecast', () => {
    const days = readMidTerm(rowsOf('kma-getMidLandFcst-11B00000'), seoulMoment('2026-11-18', 6));
    expect(days).toHaveLength(7);
    expect(days.slice(0, 3).map((day) => [day.date, day.condition, day.rainChance, day.maxC])).toEqual([
      ['2026-11-22', 'clear', 10, null],
      ['2026-11-23', 'rain', 60, null],
      ['2026-11-24', 'cloudy', 20, null],
    ]);
  });

  test('tide tables', () => {
    expect(readTides(rowsOf('khoa-tideFcstHghLw-DT_0018-20261114'))).toEqual([
      { time: iso('2026-11-14T00:00'), type: 'low', heightM: 1.76 },
      { time: iso('2026-11-14T05:30'), type: 'high', heightM: 5.39 },
      { time: iso('2026-11-14T11:45'), type: 'low', heightM: 1.11 },
      { time: iso('2026-11-14T18:02'), type: 'high', heightM: 6.12 },
    ]);
    expect(readTides(rowsOf('khoa-tideFcstHghLw-DT_0007-20260905'))).toHaveLength(4);
  });

  test('a buoy and a tide gauge', () => {
    const at = seoulMoment('2026-11-14', 22, 45);
    expect(readSensor(rowsOf('khoa-twRecent-TW_0089-20261114'))).toEqual({
      waveM: { value: 0.6, at },
      waterTempC: { value: 17.95, at },
    });
    expect(readSensor(rowsOf('khoa-dtRecent-DT_0018-20261114'))).toEqual({
      waterTempC: { value: 14.6, at: at + 120_000 },
    });
  });

  test("the gateway's error pages", () => {
    expect(() => readEnvelope(400, sample('gateway-400-request-blocked.html'))).toThrow('HTTP 400');
    expect(() => readEnvelope(502, sample('gateway-502-plain-text.txt'))).toThrow('HTTP 502');
  });
});
