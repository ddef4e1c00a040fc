import type { FactName } from '@waterspot/core/edits/changes';
import type { Position } from '@waterspot/core/geo/position';
import { localityOf, type Language } from '@waterspot/core/places/locality';
import { romanName } from '@waterspot/core/search/romanName';
import type { CrowdReading } from '@waterspot/core/spots/crowd';
import { isYesNoFact, type YesNoFactName } from '@waterspot/core/spots/fields';
import { FACT_OF_NEED, type Need } from '@waterspot/core/spots/filter';
import type { Activity, Answer, Caution, PinKind, Spot } from '@waterspot/core/spots/spot';
import type { IconName } from '@/constants/icons';
import { i18n } from '@/locales';

export const ACTIVITY_ICONS: Record<Activity, IconName> = {
  snorkel: 'snorkel',
  freedive: 'freedive',
  scuba: 'scuba',
  play: 'swim',
};

export const ANSWER_ICONS: Record<YesNoFactName, IconName> = {
  hasParking: 'car-outline',
  hasToilet: 'toilet',
  managed: 'help-buoy-outline',
};

export const PIN_ICONS: Record<PinKind, IconName> = {
  offshore: 'boat-outline',
  port: 'boat-outline',
  rough: 'location-outline',
};

export function answerText(fact: YesNoFactName, answer: Answer): string {
  return answer === 'unknown' ? i18n.t('spot:info.unknown') : i18n.t(`yesNo:${fact}.${answer}`);
}

export const needText = (need: Need): string => i18n.t(`yesNo:${FACT_OF_NEED[need]}.filter`);

/** A fact's name, for a list within a sentence. */
export function factNoun(name: FactName | YesNoFactName): string {
  return isYesNoFact(name) ? i18n.t(`yesNo:${name}.noun`) : i18n.t(`spot:factNames.${name}`);
}

/** Red is kept for what can hurt. */
export const isDanger = (caution: Caution): boolean => caution !== 'booking';

/** The name that the user can read. */
export function shownName(spot: Pick<Spot, 'name'>, language: Language): string {
  return language === 'ko' ? spot.name : romanName(spot.name);
}

/** The Korean name to put under a romanised one, for showing to a driver. */
export function secondName(spot: Pick<Spot, 'name'>, language: Language): string | null {
  return shownName(spot, language) === spot.name ? null : spot.name;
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
