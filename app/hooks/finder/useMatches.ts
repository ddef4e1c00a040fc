import { applyFilter, spotTest, type FilterOutcome, type SpotFilter } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import { useMemo } from 'react';
import { useCatalogue } from '@/catalogue/store';
import { useFavoriteIds } from '@/hooks/visits/useFavorites';
import { useFinder } from '@/stores/finder';
import type { Choices } from '@/stores/savedFinder';
import { spotsFound } from '@/utils/search/searchOf';

const filterOf = (choices: Choices, favoriteIds: ReadonlySet<string> | null): SpotFilter => ({
  ...choices,
  only: choices.favorites ? favoriteIds : null,
});
const narrowed = (spots: readonly Spot[], words: string | null): readonly Spot[] =>
  words === null ? spots : spotsFound(spots, words);

export function useFilterOf(choices: Choices): SpotFilter {
  const favoriteIds = useFavoriteIds();
  // A new favorite must not filter and cluster again unless favorites are what is asked for.
  const asked = choices.favorites ? favoriteIds : null;
  return useMemo(() => filterOf(choices, asked), [choices, asked]);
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
  const searched = useMemo(() => narrowed(spots, words), [spots, words]);
  const outcome = useMemo(() => applyFilter(searched, filter), [searched, filter]);
  return { filter, outcome };
}

/**
 * For a handler that has just changed the choices, and needs their matches before the next render. When none is certain,
 * those that may match stand in.
 */
export function useMatchesNow(): () => Spot[] {
  const favoriteIds = useFavoriteIds();
  return () => {
    const { choices, query } = useFinder.getState();
    const searched = narrowed(useCatalogue.getState().spots, query?.words ?? null);
    const filter = filterOf(choices, favoriteIds);
    const matches = searched.filter(spotTest(filter));
    return matches.length > 0 ? matches : applyFilter(searched, filter).mayMatch;
  };
}
