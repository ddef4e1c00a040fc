import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@waterspot/core/spots/crowd';
import type { WeatherReport } from '@waterspot/core/weather/report';
import { fetchWeather } from '@/api/weather';

export function useWeather(spotId: string): UseQueryResult<WeatherReport> {
  return useQuery({
    queryKey: ['weather', spotId],
    queryFn: () => fetchWeather(spotId),
    refetchInterval: 10 * MINUTE_MS,
  });
}
