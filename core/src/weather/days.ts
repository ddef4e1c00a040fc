import { addDays, seoulClock } from '../seoulTime';
import { FORECAST_DAYS, type ForecastDay, type WeatherReport } from './report';

export function blankDay(date: string): ForecastDay {
  return { date, issuedAt: null, condition: null, minC: null, maxC: null, rainChance: null, wind: null };
}

/** Seven days from `today`, each value from the first forecast that has it. Empty when none covers any of them. */
export function mergeForecasts(today: string, forecasts: readonly (readonly ForecastDay[])[]): ForecastDay[] {
  const all = forecasts.flat();
  const week = Array.from({ length: FORECAST_DAYS }, (_, offset): ForecastDay => {
    const date = addDays(today, offset);
    const days = all.filter((day) => day.date === date);
    const first = <K extends keyof ForecastDay>(key: K) => days.find((day) => day[key] !== null)?.[key] ?? null;
    return {
      date,
      issuedAt: first('issuedAt'),
      condition: first('condition'),
      minC: first('minC'),
      maxC: first('maxC'),
      rainChance: first('rainChance'),
      wind: first('wind'),
    };
  });
  return week.some((day) => day.issuedAt !== null) ? week : [];
}

/** A saved report without the days and tides that have passed since. */
export function asOf(report: WeatherReport, now: number): WeatherReport {
  const today = seoulClock(now).date;
  const { daily, marine } = report;
  const tides = marine?.tides.filter(({ time }) => seoulClock(Date.parse(time)).date === today) ?? [];
  return {
    ...report,
    daily: mergeForecasts(today, [daily]),
    marine: marine && {
      ...marine,
      tides,
      tideStation: tides.length > 0 ? marine.tideStation : null,
      // Release 0.1.0 saved reports without it.
      noStation: marine.noStation ?? { waves: false, waterTemp: false, tides: false },
    },
  };
}
