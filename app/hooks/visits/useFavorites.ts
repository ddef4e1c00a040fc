import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchFavoriteIds, saveFavorite } from '@/api/favorites';
import { ApiFailure } from '@/api/http';
import { queryClient } from '@/api/queryClient';
import { useMember } from '@/stores/session';
import { failureText } from '@/utils/words/failureText';
import { notify } from '@/utils/notify';
import { isOnline } from '@/api/reachability';

const queryKey = ['me', 'favorites'];
const NONE: ReadonlySet<string> = new Set();

/** The ids, newest first. */
export function useFavoriteList(): UseQueryResult<string[]> {
  return useQuery({ queryKey, queryFn: fetchFavoriteIds, enabled: useMember() !== null }, queryClient);
}

/** Keeps its identity until the favorites change, because the map filters and clusters again for a new one. */
export function useFavoriteIds(): ReadonlySet<string> {
  const { data } = useFavoriteList();
  const ids = useMember() && data;
  return useMemo(() => (ids?.length ? new Set(ids) : NONE), [ids]);
}

async function noteFavorite(spotId: string, on: boolean): Promise<void> {
  // A read that started before the write would bring the old list back.
  await queryClient.cancelQueries({ queryKey });
  const noted = queryClient.setQueryData<string[]>(queryKey, (ids) => {
    const others = ids?.filter((id) => id !== spotId);
    return others && on ? [spotId, ...others] : others;
  });
  if (noted === undefined) await queryClient.invalidateQueries({ queryKey });
}

/**
 * Shows the latest tap at once, and the saved state again if it fails. Unlike `useWrite`, it queues a tap made during a
 * write, since the second tap of a toggle is meant.
 */
export function useFavorite(spotId: string): { on: boolean; set: (on: boolean) => void } {
  const saved = useFavoriteIds().has(spotId);
  const { mutate, isPending, variables } = useMutation({
    scope: { id: 'favorites' },
    mutationFn: (on: boolean) => (isOnline() ? saveFavorite(spotId, on) : Promise.reject(new ApiFailure('offline'))),
    onSuccess: (_, on) => noteFavorite(spotId, on),
    onError: (failure) => notify(failureText(failure), 'error'),
  });
  return { on: isPending ? variables : saved, set: mutate };
}
