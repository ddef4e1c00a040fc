import type { Db } from '../db/tables';

export type WeatherTables = object;

export async function createWeatherTables(_db: Db): Promise<void> {}
