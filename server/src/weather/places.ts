import { metresBetween, nearestTo, type Position } from '@waterspot/core/geo/position';
import { FORECAST_TOWNS } from './forecastTowns';
import { BUOY_ROWS, GAUGE_ROWS, TIDE_ONLY_ROWS, type StationRow } from './seaStations';
import { sharesCoast, sharesWater } from './shores';

export interface Station extends Position {
  code: string;
  name: string;
}

export interface Sensor extends Station {
  kind: 'buoy' | 'gauge';
}

export type Nearby<T> = T & { distanceM: number };

/** A station further away says nothing about a spot. Tides and temperature change more slowly along a coast. */
const WAVE_REACH_M = 30_000;
const REACH_M = 40_000;
const SENSORS_TRIED = 3;

const stationOf = ([code, name, lat, lng]: StationRow): Station => ({ code, name, lat, lng });
const TOWNS = FORECAST_TOWNS.map(stationOf);
export const TIDE_STATIONS = [...GAUGE_ROWS, ...TIDE_ONLY_ROWS].map(stationOf);
const BUOYS = BUOY_ROWS.map((row): Sensor => ({ ...stationOf(row), kind: 'buoy' }));
const GAUGES = GAUGE_ROWS.map((row): Sensor => ({ ...stationOf(row), kind: 'gauge' }));

/** A town's id begins like its land region's, except for these. Ulleungdo has no region and takes its province's. */
const LAND_REGIONS: Record<string, string> = {
  '11A0': '11B0',
  '11B1': '11B0',
  '11B2': '11B0',
  '11E0': '11H1',
  '21F1': '11F1',
  '21F2': '11F2',
};

/** The mid-term forecast's ids for temperature and for sky and rain. */
export function regionsOf(position: Position): { temperature: string; land: string } {
  const { code } = nearestTo(position, TOWNS)!.place;
  const prefix = code.slice(0, 4);
  return { temperature: code, land: `${LAND_REGIONS[prefix] ?? prefix}0000` };
}

function withinReach<T extends Station>(position: Position, stations: readonly T[], reachM: number): Nearby<T>[] {
  return stations
    .map((station) => ({ ...station, distanceM: Math.round(metresBetween(position, station)) }))
    .filter(({ distanceM }) => distanceM <= reachM)
    .sort((a, b) => a.distanceM - b.distanceM);
}

function onOwnCoast<T extends Station>(position: Position, stations: readonly T[]): Nearby<T>[] {
  const nearby = withinReach(position, stations, REACH_M);
  return nearby.filter((station) => sharesCoast(position, station) || sharesWater(position, station));
}

export function tideStationOf(position: Position): Nearby<Station> | undefined {
  return onOwnCoast(position, TIDE_STATIONS)[0];
}

/** Best first. Any of them may be silent or lack the instrument. Waves behind a peninsula are another sea's. */
export function sensorsOf(position: Position, measure: 'waveM' | 'waterTempC'): Nearby<Sensor>[] {
  const sensors =
    measure === 'waveM'
      ? withinReach(position, BUOYS, WAVE_REACH_M).filter((buoy) => sharesWater(position, buoy))
      : onOwnCoast(position, [...BUOYS, ...GAUGES]);
  return sensors.slice(0, SENSORS_TRIED);
}
