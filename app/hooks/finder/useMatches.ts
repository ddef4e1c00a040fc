import { applyFilter, type FilterOutcome, type SpotFilter } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import { useMemo } from 'react';
import { useCatalogue } from '@/catalogue/store';
import { useFavoriteIds } from '@/hooks/visits/useFavorites';
import { useFinder } from '@/stores/finder';
import type { Choices } from '@/stores/savedFinder';
import { spotsFound } from '@/utils/search/searchOf';

export function useFilterOf(choices: Choices): SpotFilter {
  const favoriteIds = useFavoriteIds();
  const only = choices.favorites ? favoriteIds : null;
  return useMemo(() => ({ ...choices, only }), [choices, only]);
}

/** The user's choices as a filter. */
export function useFilter(): SpotFilter {
  return useFilterOf(useFinder((state) => state.choices));
}

/** The filter, and what it and the standing query's words let through of the saved catalogue. */
export function useMatches(): { filter: SpotFilter; outcome: FilterOutcome<Spot> } {
  const spots = useCatalogue((state) => state.spots);
  const filter = useFilter();
  const words = useFinder((state) => state.query?.words ?? null);
  const searched = useMemo(() => (words === null ? spots : spotsFound(spots, words)), [spots, words]);
  const outcome = useMemo(() => applyFilter(searched, filter), [searched, filter]);
  return { filter, outcome };
}
