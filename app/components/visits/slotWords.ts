import type { Language } from '@waterspot/core/places/locality';
import { seoulMoment } from '@waterspot/core/seoulTime';
import type { NewReservation } from '@waterspot/core/visits/reservation';
import { headcountText } from '@/utils/words/spotWords';

const formats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

/** `2027-07-17` as "Sat, Jul 17", whatever the phone's zone. */
export function dayText(date: string, language: Language): string {
  const options = { timeZone: 'Asia/Seoul', weekday: 'short', month: 'short', day: 'numeric' } as const;
  return (formats[language] ??= new Intl.DateTimeFormat(language, options)).format(seoulMoment(date));
}

export function hourText(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** "Sat, Jul 17 · 13:00 · 4 people" */
export function reservationText({ date, hour, partySize }: NewReservation, language: Language): string {
  return [dayText(date, language), hourText(hour), headcountText(partySize)].join(' · ');
}
