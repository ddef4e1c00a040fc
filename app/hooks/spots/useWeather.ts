import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@waterspot/core/spots/crowd';
import type { WeatherReport } from '@waterspot/core/weather/report';
import { fetchWeather } from '@/api/weather';

const WHILE_PENDING_MS = 2000;

/** Soon after the server expects to know more. */
function nextAskMs(report: WeatherReport | undefined): number {
  if (report?.pending) return WHILE_PENDING_MS;
  return report?.retryAfterS ? (report.retryAfterS + 1) * 1000 : 10 * MINUTE_MS;
}

export function useWeather(spotId: string): UseQueryResult<WeatherReport> {
  return useQuery({
    queryKey: ['weather', spotId],
    queryFn: () => fetchWeather(spotId),
    refetchInterval: ({ state }) => nextAskMs(state.error ? undefined : state.data),
  });
}
