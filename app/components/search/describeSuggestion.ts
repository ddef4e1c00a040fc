import { formatPosition, metresBetween, type Position } from '@waterspot/core/geo/position';
import { localityOf, provinceLabel, townLabel } from '@waterspot/core/places/locality';
import { romanName } from '@waterspot/core/search/romanName';
import type { Suggestion } from '@waterspot/core/search/suggestions';
import type { TFunction } from 'i18next';
import type { Language } from '@/hooks/ui/useLanguage';
import { formatDistance } from '@/utils/words/formatDistance';
import type { RowContent } from './SuggestionRow';

export function suggestionKey(suggestion: Suggestion): string {
  if (suggestion.kind === 'spot') return suggestion.spot.id;
  return suggestion.kind === 'town' ? suggestion.town.province.code + suggestion.town.name : 'point';
}

export function suggestionTitle(suggestion: Suggestion, language: Language): string {
  if (suggestion.kind === 'spot') return suggestion.spot.name;
  return suggestion.kind === 'town' ? townLabel(suggestion.town, language) : formatPosition(suggestion.point);
}

export function describeSuggestion(
  suggestion: Suggestion,
  origin: Position | null,
  language: Language,
  t: TFunction<'search'>,
): RowContent {
  const title = suggestionTitle(suggestion, language);
  if (suggestion.kind === 'point') return { icon: 'locate-outline', title, detail: t('goToPoint') };
  if (suggestion.kind === 'town') {
    const province = provinceLabel(suggestion.town.province, language);
    return { icon: 'map-outline', title, detail: t('goToTown', { province }) };
  }
  const { spot } = suggestion;
  const { label, near } = localityOf(spot, language);
  const roman = language === 'en' ? romanName(title) : title;
  return {
    icon: spot.type,
    tone: spot.type,
    title,
    reading: roman === title ? undefined : roman,
    detail: near ? t('near', { town: label }) : label,
    distance: origin ? formatDistance(metresBetween(origin, spot)) : undefined,
  };
}
