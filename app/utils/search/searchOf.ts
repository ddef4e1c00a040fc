import { createSpotSearches, type SpotSearch } from '@waterspot/core/search/spotSearch';
import type { Spot } from '@waterspot/core/spots/spot';

const searchOfRevision = createSpotSearches<Spot>();
const searches = new WeakMap<readonly Spot[], SpotSearch<Spot>>();

/** One search for each revision of the catalogue, whoever searches it. */
export function searchOf(spots: readonly Spot[]): SpotSearch<Spot> {
  let search = searches.get(spots);
  if (search === undefined) searches.set(spots, (search = searchOfRevision(spots)));
  return search;
}

/** Every spot that the words find, unranked. */
export function spotsFound(spots: readonly Spot[], words: string): Spot[] {
  return searchOf(spots).matches(words);
}
