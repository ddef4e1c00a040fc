import { DAY_MS, seoulClock } from '@waterspot/core/seoulTime';
import { READING_LIFE_MS, type Tide } from '@waterspot/core/weather/report';
import { FeedFailure, measured, type Row } from './envelope';
import type { Feed } from './feedCache';
import { isoTime, stampOf } from './issues';
import type { Sensor, Station } from './places';

export interface Reading {
  value: number;
  at: number;
}

export type Readings = { waveM?: Reading; waterTempC?: Reading };

const TIDE_TABLE = '1192136/tideFcstHghLw/GetTideFcstHghLwApiService';
/** Both list their newest rows first. */
const LATEST = { buoy: '1192136/twRecent/GetTWRecentApiService', gauge: '1192136/dtRecent/GetDTRecentApiService' };
const COMMON = { type: 'json', numOfRows: 30 };
/** Morning and afternoon have a code each. */
const TIDE_TYPES: Record<string, Tide['type']> = { 1: 'high', 2: 'low', 3: 'high', 4: 'low' };

/** From `2027-07-17 05:30` in Korea; NaN for anything else. */
const momentOf = (text: unknown): number => Date.parse(`${String(text).replace(' ', 'T')}+09:00`);

export function readTides(rows: Row[]): Tide[] {
  return rows
    .flatMap(({ predcDt, predcTdlvVl: centimetres, extrSe }) => {
      const at = momentOf(predcDt);
      const type = TIDE_TYPES[String(extrSe)];
      // Not `measured`: Incheon's spring tides pass 900 cm.
      const heightM = typeof centimetres === 'number' ? measured(Math.round(centimetres) / 100) : null;
      return type === undefined || Number.isNaN(at) ? [] : [{ time: isoTime(at), type, heightM }];
    })
    .sort((a, b) => a.time.localeCompare(b.time));
}

function newestReading(rows: Row[], field: string, least: number): Reading | undefined {
  return rows
    .map((row) => ({ value: measured(row[field]), at: momentOf(row.obsrvnDt) }))
    .filter((reading): reading is Reading => reading.value !== null && reading.value >= least && reading.at > 0)
    .sort((a, b) => b.at - a.at)[0];
}

export function readSensor(rows: Row[], previous: Readings = {}): Readings {
  return {
    waveM: newestReading(rows, 'wvhgt', 0) ?? previous.waveM,
    waterTempC: newestReading(rows, 'wtem', -5) ?? previous.waterTempC,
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
      return readSensor(rows, Object.fromEntries(recent));
    },
  };
}
