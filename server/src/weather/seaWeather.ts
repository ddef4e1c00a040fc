import type { Position } from '@waterspot/core/geo/position';
import { READING_LIFE_MS, type Marine, type StationNote } from '@waterspot/core/weather/report';
import type { ReadFeed } from './feedCache';
import { isoTime } from './issues';
import { sensorFeed, tideFeed, type Readings } from './khoaFeeds';
import { sensorsOf, tideStationOf, type Nearby, type Sensor, type Station } from './places';

function noteOf({ name, distanceM }: Nearby<Station>, moment: number): StationNote {
  return { name, distanceM, time: isoTime(moment) };
}

/** From the nearest station with a recent reading, or else the nearest with an old one. */
async function nearestReading(read: ReadFeed, sensors: Nearby<Sensor>[], measure: keyof Readings, now: number) {
  let old: { value: number; station: StationNote } | undefined;
  for (const sensor of sensors) {
    const reading = (await read(sensorFeed(sensor, now)))?.value[measure];
    if (reading === undefined) continue;
    const found = { value: reading.value, station: noteOf(sensor, reading.at) };
    if (now - reading.at <= READING_LIFE_MS) return found;
    old ??= found;
  }
  return old;
}

export async function seaWeather(read: ReadFeed, spot: Position, now: number): Promise<Marine> {
  const station = tideStationOf(spot);
  const [buoys, thermometers] = [sensorsOf(spot, 'waveM'), sensorsOf(spot, 'waterTempC')];
  const [wave, water, tides] = await Promise.all([
    nearestReading(read, buoys, 'waveM', now),
    nearestReading(read, thermometers, 'waterTempC', now),
    station && read(tideFeed(station, now)),
  ]);
  return {
    waveM: wave?.value ?? null,
    waveStation: wave?.station ?? null,
    waterTempC: water?.value ?? null,
    waterTempStation: water?.station ?? null,
    tides: tides?.value ?? [],
    tideStation: station && tides ? noteOf(station, tides.fetchedAt) : null,
    noStation: { waves: buoys.length === 0, waterTemp: thermometers.length === 0, tides: station === undefined },
  };
}
