import type { Language } from '@waterspot/core/places/locality';

const formats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

/** A day and time in Korea, whatever the phone's zone: "Jan 6, 15:04". */
export function formatMoment(moment: number | string, language: Language): string {
  const format = (formats[language] ??= new Intl.DateTimeFormat(language, {
    timeZone: 'Asia/Seoul',
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }));
  return format.format(new Date(moment));
}
