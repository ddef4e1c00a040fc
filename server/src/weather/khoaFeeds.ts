import { DAY_MS, seoulClock } from '@waterspot/core/seoulTime';
import { MINUTE_MS } from '@waterspot/core/spots/crowd';
import { READING_LIFE_MS, type Tide } from '@waterspot/core/weather/report';
import { FeedFailure, type Row } from './envelope';
import type { Feed } from './feedCache';
import { isoTime, stampOf } from './issues';
import type { Sensor, Station } from './places';
import { measured, type Quantity } from './ranges';

export interface Reading {
  value: number;
  at: number;
}

export type Readings = { waveM?: Reading; waterTempC?: Reading };

const TIDE_TABLE = '1192136/tideFcstHghLw/GetTideFcstHghLwApiService';
/** Both list their newest rows first. */
const LATEST = { buoy: '1192136/twRecent/GetTWRecentApiService', gauge: '1192136/dtRecent/GetDTRecentApiService' };
const COMMON = { type: 'json', numOfRows: 30 };
const CLOCK_SLACK_MS = 15 * MINUTE_MS;
/** Morning and afternoon have a code each. */
const TIDE_TYPES: Record<string, Tide['type']> = { 1: 'high', 2: 'low', 3: 'high', 4: 'low' };

/** From `2027-07-17 05:30` in Korea; NaN for anything else. */
const momentOf = (text: unknown): number => Date.parse(`${String(text).replace(' ', 'T')}+09:00`);

export function readTides(rows: Row[]): Tide[] {
  return rows
    .flatMap(({ predcDt, predcTdlvVl, extrSe }) => {
      const at = momentOf(predcDt);
      const type = TIDE_TYPES[String(extrSe)];
      const centimetres = measured(predcTdlvVl, 'tideCm');
      const heightM = centimetres === null ? null : Math.round(centimetres) / 100;
      return type === undefined || Number.isNaN(at) ? [] : [{ time: isoTime(at), type, heightM }];
    })
    .sort((a, b) => a.time.localeCompare(b.time));
}

function newestReading(rows: Row[], field: string, quantity: Quantity): Reading | undefined {
  return rows
    .map((row) => ({ value: measured(row[field], quantity), at: momentOf(row.obsrvnDt) }))
    .filter((reading): reading is Reading => reading.value !== null && reading.at > 0)
    .sort((a, b) => b.at - a.at)[0];
}

export function readSensor(rows: Row[], previous: Readings = {}): Readings {
  return {
    waveM: newestReading(rows, 'wvhgt', 'waveM') ?? previous.waveM,
    waterTempC: newestReading(rows, 'wtem', 'waterC') ?? previous.waterTempC,
  };
}

/** The key holds the date, so that yesterday's table can never stand in for today's. */
export function tideFeed({ code }: Station, now: number): Feed<Tide[]> {
  return {
    key: `tides:${code}:${seoulClock(now).date}`,
    final: true,
    async load(gateway) {
      const rows = await gateway.allPages(TIDE_TABLE, { ...COMMON, obsCode: code, reqDate: stampOf(now).date });
      const tides = readTides(rows);
      if (tides.length === 0) throw new FeedFailure('no tides');
      return tides;
    },
  };
}

export function sensorFeed({ code, kind }: Sensor, now: number): Feed<Readings> {
  // Just after midnight, the newest reading may be yesterday's.
  const dates = new Set([now, now - READING_LIFE_MS].map((moment) => stampOf(moment).date));
  return {
    key: `sensor:${code}`,
    async load(gateway, previous = {}) {
      let rows: Row[] = [];
      for (const reqDate of dates) {
        if (rows.length === 0) rows = await gateway.firstPage(LATEST[kind], { ...COMMON, obsCode: code, reqDate });
      }
      const recent = Object.entries(previous).filter(([, { at }]) => at > now - DAY_MS);
      // A reading from a station whose clock runs ahead would look fresh for as long as it does.
      const taken = rows.filter((row) => momentOf(row.obsrvnDt) <= now + CLOCK_SLACK_MS);
      return readSensor(taken, Object.fromEntries(recent));
    },
  };
}
