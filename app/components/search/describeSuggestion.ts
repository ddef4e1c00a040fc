import { formatPosition, metresBetween, type Position } from '@waterspot/core/geo/position';
import type { Suggestion } from '@waterspot/core/search/suggestions';
import type { TFunction } from 'i18next';
import type { Language } from '@/hooks/ui/useLanguage';
import { distinctName, placeName, placeSetting } from '@/utils/search/placeWords';
import { formatDistance } from '@/utils/words/formatDistance';
import { secondName, shownName, townText } from '@/utils/words/spotWords';
import type { RowContent } from './SuggestionRow';

export function suggestionKey(suggestion: Suggestion): string {
  if (suggestion.kind === 'point') return 'point';
  return suggestion.kind === 'spot' ? suggestion.spot.id : suggestion.place.name + suggestion.place.lat;
}

export function describeSuggestion(
  suggestion: Suggestion,
  origin: Position | null,
  language: Language,
  t: TFunction<'search'>,
): RowContent {
  if (suggestion.kind === 'point') {
    return { icon: 'locate-outline', title: formatPosition(suggestion.point), detail: t('goToPoint') };
  }
  if (suggestion.kind === 'namesake') {
    return { icon: 'map-outline', title: distinctName(suggestion.place, language), detail: t('useNamesake') };
  }
  if (suggestion.kind === 'place') {
    const detail = [placeSetting(suggestion.place, language), t('goToPlace')].filter(Boolean).join(' · ');
    return { icon: 'map-outline', title: placeName(suggestion.place, language), detail };
  }
  const { spot, hidden } = suggestion;
  return {
    icon: spot.type,
    tone: hidden ? 'muted' : spot.type,
    title: shownName(spot, language),
    reading: secondName(spot, language) ?? undefined,
    detail: hidden ? `${townText(spot, language)} · ${t('hiddenSpot')}` : townText(spot, language),
    distance: origin ? formatDistance(metresBetween(origin, spot)) : undefined,
  };
}
