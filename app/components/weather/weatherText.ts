import { seoulClock, seoulMoment } from '@waterspot/core/seoulTime';
import type { Condition } from '@waterspot/core/weather/report';
import type { IconName } from '@/constants/icons';
import type { Language } from '@/hooks/ui/useLanguage';

export const CONDITION_ICONS: Record<Condition, IconName> = {
  clear: 'sunny-outline',
  cloudy: 'partly-sunny-outline',
  overcast: 'cloud-outline',
  showers: 'rainy-outline',
  rain: 'rainy-outline',
  sleet: 'rainy-outline',
  snow: 'snow-outline',
};

/** Keeps a missing value missing. */
export function withUnit(value: number | null, unit: string, decimals = 0): string | null {
  // Rounding first turns -0.4 into "0", where toFixed alone would give "-0".
  return value === null ? null : `${Number(value.toFixed(decimals)).toFixed(decimals)}${unit}`;
}

/** The weekday and the day of the month. */
export function dayText(date: string, language: Language): string {
  const format = new Intl.DateTimeFormat(language, { timeZone: 'Asia/Seoul', weekday: 'short', day: 'numeric' });
  return format.format(seoulMoment(date, 12));
}

/** "05:30" in Korea. */
export function clockText(time: string): string {
  const { hour, minute } = seoulClock(Date.parse(time));
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}
