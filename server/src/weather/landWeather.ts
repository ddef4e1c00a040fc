import { nearestOf } from '@waterspot/core/geo/flat';
import { metresBetween, type Position } from '@waterspot/core/geo/position';
import { TOWNS } from '@waterspot/core/places/towns';
import { seoulClock } from '@waterspot/core/seoulTime';
import { HOUR_MS } from '@waterspot/core/spots/crowd';
import { mergeForecasts } from '@waterspot/core/weather/days';
import { gridCellOf } from '@waterspot/core/weather/grid';
import type { CurrentWeather, WeatherReport } from '@waterspot/core/weather/report';
import type { ReadFeed } from './feedCache';
import { firstIssueFeed, midTermFeed, observationFeed, shortRangeFeed } from './kmaFeeds';
import type { ShortRange } from './kmaRows';
import { regionsOf } from './places';

/** A forecast starts an hour after its issue, so the hour observed may be just before it. */
const SKY_REACH_MS = 2 * HOUR_MS;

function withSky(observed: CurrentWeather, skies: ShortRange['skies']): CurrentWeather {
  const away = (at: number): number => Math.abs(at - Date.parse(observed.observedAt));
  const [nearest] = skies.filter(({ at }) => away(at) <= SKY_REACH_MS).sort((a, b) => away(a.at) - away(b.at));
  return { ...observed, condition: observed.condition ?? nearest?.sky ?? null };
}

async function cellWeather(read: ReadFeed, position: Position, now: number) {
  const cell = gridCellOf(position);
  const firstIssue = firstIssueFeed(cell, now);
  const [observed, short, first] = await Promise.all([
    read(observationFeed(cell, now)),
    read(shortRangeFeed(cell, now)),
    firstIssue && read(firstIssue),
  ]);
  const hasReadings = observed !== undefined && observed.value.tempC !== null;
  return {
    // KMA masks the temperature in cells of open sea.
    isMasked: short ? short.value.days.every(({ maxC }) => maxC === null) : observed !== undefined && !hasReadings,
    current: hasReadings ? withSky(observed.value, short?.value.skies ?? []) : null,
    days: [short, first].flatMap((fetched) => fetched?.value.days ?? []),
  };
}

async function nearbyWeather(read: ReadFeed, spot: Position, now: number) {
  const own = await cellWeather(read, spot, now);
  if (!own.isMasked) return { ...own, ashore: null };
  const town = nearestOf(spot, TOWNS);
  const ashore = { name: town.name, distanceM: Math.round(metresBetween(spot, town)) };
  return { ...(await cellWeather(read, town, now)), ashore };
}

export async function landWeather(
  read: ReadFeed,
  spot: Position,
  now: number,
): Promise<Pick<WeatherReport, 'ashore' | 'current' | 'daily'>> {
  const regions = regionsOf(spot);
  const [{ ashore, current, days }, ...midTerm] = await Promise.all([
    nearbyWeather(read, spot, now),
    read(midTermFeed('getMidLandFcst', regions.land, now)),
    read(midTermFeed('getMidTa', regions.temperature, now)),
  ]);
  const daily = mergeForecasts(seoulClock(now).date, [days, ...midTerm.map((fetched) => fetched?.value ?? [])]);
  return { ashore, current, daily };
}
