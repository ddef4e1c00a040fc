import type { WeatherReport } from '@waterspot/core/weather/report';
import { http } from './http';

export async function fetchWeather(spotId: string): Promise<WeatherReport> {
  return (await http.get<WeatherReport>(`/spots/${encodeURIComponent(spotId)}/weather`)).data;
}
