import { applyFilter, NO_FILTER, type FilterOutcome, type SpotFilter } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import { useMemo } from 'react';
import { useCatalogue } from '@/catalogue/store';
import { DEPTH_BANDS, useFinder } from '@/stores/finder';
import { spotsFound } from '@/utils/search/searchOf';
import { useFavoriteIds } from '@/hooks/visits/useFavorites';

/** The user's choices as a filter, and what it lets through of the saved catalogue. */
export function useMatches(): { filter: SpotFilter; outcome: FilterOutcome<Spot> } {
  const spots = useCatalogue((state) => state.spots);
  const choices = useFinder((state) => state.choices);
  const favoriteIds = useFavoriteIds();
  const only = choices.favorites ? favoriteIds : null;
  const filter = useMemo((): SpotFilter => {
    const { activities, types, depth, parking } = choices;
    const depths = depth === null ? { minDepth: null, maxDepth: null } : DEPTH_BANDS[depth];
    return { ...NO_FILTER, activities, types, parking, ...depths, only };
  }, [choices, only]);
  const words = useFinder((state) => state.words);
  const searched = useMemo(() => (words === null ? spots : spotsFound(spots, words)), [spots, words]);
  const outcome = useMemo(() => applyFilter(searched, filter), [searched, filter]);
  return { filter, outcome };
}
