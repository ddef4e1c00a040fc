import { useQuery } from '@tanstack/react-query';
import type { Position } from '@waterspot/core/geo/position';
import type { Findings, SpotSearch } from '@waterspot/core/search/spotSearch';
import { withReply } from '@waterspot/core/search/suggestions';
import { spotTest, type SpotFilter } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import { useEffect, useMemo, useState } from 'react';
import { askForSpots, searchParams } from '@/api/search';
import { useCatalogue } from '@/catalogue/store';
import { searchOf } from '@/utils/search/searchOf';
import { useOnline } from '@/hooks/device/useOnline';

const ROWS = 20;
const TYPING_PAUSE_MS = 250;
/** Indexing waits until the first markers are drawn, and then leaves every other frame free. */
const INDEXING = { startMs: 1000, gapMs: 16 };

function usePreparedSearch(spots: readonly Spot[]): SpotSearch<Spot> {
  const search = searchOf(spots);
  useEffect(() => {
    let timer = setTimeout(function slice() {
      if (!search.prepare()) timer = setTimeout(slice, INDEXING.gapMs);
    }, INDEXING.startMs);
    return () => clearTimeout(timer);
  }, [search]);
  return search;
}

function useTypingPaused(query: string): boolean {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return settled === query;
}

export interface SuggestionState extends Findings<Spot> {
  /** Why finding nothing would not mean that there is nothing: no spots are saved and the server has not answered. */
  lacking: 'loading' | 'unreachable' | null;
}

/** The saved catalogue answers at once, and the server's reply to the same query is merged in if it comes. */
export function useSuggestions(query: string, filter: SpotFilter, near: Position | null): SuggestionState {
  const spots = useCatalogue((state) => state.spots);
  const search = usePreparedSearch(spots);
  const options = useMemo(() => ({ accepts: spotTest(filter), near, limit: ROWS }), [filter, near]);
  const local = useMemo(() => search.find(query, options), [search, query, options]);

  const online = useOnline();
  const paused = useTypingPaused(query);
  const params = searchParams(query, filter);
  // The key follows every keystroke, so a reply can only ever be shown for the text that asked for it.
  const { data: reply, isError } = useQuery({
    queryKey: ['spots', 'search', params],
    queryFn: ({ signal }) => askForSpots(params, signal),
    enabled: query !== '' && paused && online,
    retry: false,
    // An old reply would hide spots that the catalogue has gained since.
    gcTime: 0,
    meta: { saved: false },
  });

  if (reply) return { ...withReply(local, reply, options), lacking: null };
  return { ...local, lacking: spots.length > 0 ? null : isError || !online ? 'unreachable' : 'loading' };
}
