import type { Position } from '@waterspot/core/geo/position';
import { localityOf, type Language } from '@waterspot/core/places/locality';
import { romanName } from '@waterspot/core/search/romanName';
import type { CrowdReading } from '@waterspot/core/spots/crowd';
import type { Activity, Spot } from '@waterspot/core/spots/spot';
import type { IconName } from '@/constants/icons';
import { i18n } from '@/locales';

export const ACTIVITY_ICONS: Record<Activity, IconName> = {
  snorkel: 'snorkel',
  freedive: 'freedive',
  scuba: 'scuba',
  play: 'swim',
};

/** Where there is room for one name only, the one that the user can read. */
export function shownName(spot: Pick<Spot, 'name'>, language: Language): string {
  return language === 'ko' ? spot.name : romanName(spot.name);
}

/** The romanised name to put under the Korean one, where it adds something. */
export function secondName(spot: Pick<Spot, 'name'>, language: Language): string | null {
  const name = shownName(spot, language);
  return name === spot.name ? null : name;
}

export function townText(place: Position & { address?: string | null }, language: Language): string {
  const { label, near } = localityOf(place, language);
  return near ? i18n.t('near', { place: label }) : label;
}

export function headcountText(headcount: number): string {
  return headcount === 1 ? i18n.t('spot:onePerson') : i18n.t('spot:people', { total: headcount });
}

/** "12 people · 8 min ago", or null without a recent report. */
export function crowdText({ headcount, headcountAgeMin }: CrowdReading): string | null {
  if (headcount === null) return null;
  const age = headcountAgeMin ? i18n.t('spot:minutesAgo', { minutes: headcountAgeMin }) : i18n.t('spot:justNow');
  return `${headcountText(headcount)} · ${age}`;
}
