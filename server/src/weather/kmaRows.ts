import { addDays, seoulClock, seoulMoment } from '@waterspot/core/seoulTime';
import { blankDay } from '@waterspot/core/weather/days';
import {
  CONDITIONS,
  WINDS,
  type Condition,
  type CurrentWeather,
  type ForecastDay,
} from '@waterspot/core/weather/report';
import type { Row } from './envelope';
import { isoTime, stampOf } from './issues';
import { measured, type Quantity } from './ranges';

export interface ShortRange {
  days: ForecastDay[];
  /** The first hours' sky, which observations do not include. */
  skies: { at: number; sky: Condition }[];
}

const SKY: Record<string, Condition> = { 1: 'clear', 3: 'cloudy', 4: 'overcast' };
const FALLING: Record<string, Condition> = {
  1: 'rain',
  2: 'sleet',
  3: 'snow',
  4: 'showers',
  5: 'rain',
  6: 'sleet',
  7: 'snow',
};
/** The first that matches wins: `흐리고 비` is rain. */
const OUTLOOK_WORDS: [RegExp, Condition][] = [
  [/비\/눈|눈\/비/, 'sleet'],
  [/눈/, 'snow'],
  [/소나기/, 'showers'],
  [/비/, 'rain'],
  [/흐/, 'overcast'],
  [/구름/, 'cloudy'],
  [/맑/, 'clear'],
];
const SKY_HOURS_KEPT = 12;
const MID_TERM_DAYS = [4, 5, 6, 7, 8, 9, 10];

const given = <T>(values: (T | null | undefined)[]): T[] => values.filter((value) => value != null);
const highest = (values: (number | null)[]): number | null =>
  given(values).length ? Math.max(...given(values)) : null;
const severest = (conditions: Condition[]): Condition | null =>
  CONDITIONS.findLast((condition) => conditions.includes(condition)) ?? null;

function commonest(conditions: Condition[]): Condition | null {
  const count = (wanted: Condition): number => conditions.filter((condition) => condition === wanted).length;
  const most = highest(conditions.map(count));
  return severest(conditions.filter((condition) => count(condition) === most));
}

/** `condition` is what is falling, if anything is. */
export function readObservation(rows: Row[], issue: number): CurrentWeather {
  const valueOf = (category: string): unknown => rows.find((row) => row.category === category)?.obsrValue;
  return {
    observedAt: isoTime(issue),
    condition: FALLING[String(valueOf('PTY'))] ?? null,
    tempC: measured(valueOf('T1H'), 'airC'),
    humidity: measured(valueOf('REH'), 'percent'),
    windMs: measured(valueOf('WSD'), 'windMs'),
    rainMm: measured(valueOf('RN1'), 'rainMmAnHour'),
  };
}

/** After midnight on an issue's last day, wind comes as its band's number in place of a speed. */
function windBand({ fcstTime, fcstValue }: Row, isLastDay: boolean): number | null {
  const wind = measured(fcstValue, 'windMs');
  if (wind === null || (isLastDay && fcstTime !== '0000')) return wind;
  return 1 + Number(wind >= 4) + Number(wind >= 9);
}

function summariseDay(rows: Row[], isLastDay: boolean): Omit<ForecastDay, 'date' | 'issuedAt'> {
  const rowsOf = (category: string): Row[] => rows.filter((row) => row.category === category);
  const highestOf = (category: string, quantity: Quantity) =>
    highest(rowsOf(category).map((row) => measured(row.fcstValue, quantity)));
  const named = (category: string, names: Record<string, Condition>) =>
    given(rowsOf(category).map((row) => names[String(row.fcstValue)]));
  const band = highest(rowsOf('WSD').map((row) => windBand(row, isLastDay)));
  return {
    condition: severest(named('PTY', FALLING)) ?? commonest(named('SKY', SKY)),
    minC: highestOf('TMN', 'airC'),
    maxC: highestOf('TMX', 'airC'),
    rainChance: highestOf('POP', 'percent'),
    wind: band === null ? null : (WINDS[band - 1] ?? null),
  };
}

export function readShortRange(rows: Row[], issue: number): ShortRange {
  const issued = seoulClock(issue);
  // A lone midnight slot follows the last day, and is no day of its own.
  const lastDay = issued.hour >= 17 ? 4 : 3;
  const days: ForecastDay[] = [];
  const skies: ShortRange['skies'] = [];
  for (let offset = 0; offset <= lastDay; offset++) {
    const date = addDays(issued.date, offset);
    const stamp = stampOf(seoulMoment(date)).date;
    const ofDay = rows.filter((row) => row.fcstDate === stamp);
    if (ofDay.length > 0) days.push({ date, issuedAt: isoTime(issue), ...summariseDay(ofDay, offset === lastDay) });
    for (const { category, fcstTime, fcstValue } of ofDay) {
      const sky = category === 'SKY' && SKY[String(fcstValue)];
      if (sky) skies.push({ at: seoulMoment(date, Number(fcstTime) / 100), sky });
    }
  }
  return { days, skies: skies.slice(0, SKY_HOURS_KEPT) };
}

/** Reads the one wide row of the land forecast or of the temperature forecast, whose fields count days from the issue. */
export function readMidTerm([row = {}]: Row[], issue: number): ForecastDay[] {
  return MID_TERM_DAYS.flatMap((day) => {
    const halves = (field: string): unknown[] => given(['', 'Am', 'Pm'].map((half) => row[`${field}${day}${half}`]));
    const outlooks = halves('wf').map((text) => OUTLOOK_WORDS.find(([word]) => word.test(String(text)))?.[1]);
    const values = {
      condition: severest(given(outlooks)),
      rainChance: highest(halves('rnSt').map((chance) => measured(chance, 'percent'))),
      minC: measured(row[`taMin${day}`], 'airC'),
      maxC: measured(row[`taMax${day}`], 'airC'),
    };
    if (given(Object.values(values)).length === 0) return [];
    return [{ ...blankDay(addDays(seoulClock(issue).date, day)), issuedAt: isoTime(issue), ...values }];
  });
}
