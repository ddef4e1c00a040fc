import { useQuery } from '@tanstack/react-query';
import type { Position } from '@waterspot/core/geo/position';
import { withReply } from '@waterspot/core/search/reply';
import type { Findings, SpotSearch } from '@waterspot/core/search/spotSearch';
import { NO_CONDITIONS, type Conditions, type SpotFilter } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import { useEffect, useMemo, useState } from 'react';
import { askForSpots, searchParams } from '@/api/search';
import { useCatalogue } from '@/catalogue/store';
import { usePosition } from '@/stores/position';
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

/** The server applies both the filter and the query's conditions, so it is not told of the groups that those replace. */
function withoutGroups(filter: Conditions, named: Partial<Conditions>): Conditions {
  const groups = Object.keys(named) as (keyof Conditions)[];
  return { ...filter, ...Object.fromEntries(groups.map((group) => [group, NO_CONDITIONS[group]])) };
}

export interface SuggestionState extends Findings<Spot> {
  /** Why finding nothing would not mean that there is nothing: no spots are saved and the server has not answered. */
  lacking: 'loading' | 'unreachable' | null;
}

/** The saved catalogue answers at once, and the server's reply to the same query is merged in if it comes. */
export function useSuggestions(query: string, filter: SpotFilter, near: Position | null): SuggestionState {
  const spots = useCatalogue((state) => state.spots);
  const search = usePreparedSearch(spots);
  const user = usePosition((state) => state.fix);
  const local = useMemo(
    () => search.find(query, { filter, queryOverridesFilter: true, near, user, limit: ROWS }),
    [search, query, filter, near, user],
  );

  const online = useOnline();
  const paused = useTypingPaused(query);
  const params = searchParams(query, withoutGroups(filter, local.reading.conditions));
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

  if (reply) return { ...withReply(local, reply, filter, ROWS), lacking: null };
  return { ...local, lacking: spots.length > 0 ? null : isError || !online ? 'unreachable' : 'loading' };
}
