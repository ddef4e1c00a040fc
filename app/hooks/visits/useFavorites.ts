import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchFavoriteIds, saveFavorite } from '@/api/favorites';
import { ApiFailure } from '@/api/http';
import { queryClient } from '@/api/queryClient';
import { useMember, useSession } from '@/stores/session';
import { failureText } from '@/utils/words/failureText';
import { notify } from '@/utils/notify';
import { isOnline } from '@/api/reachability';

const queryKey = ['me', 'favorites'];
const NONE: ReadonlySet<string> = new Set();

/** The ids, newest first. */
export function useFavoriteList(): UseQueryResult<string[]> {
  return useQuery({ queryKey, queryFn: fetchFavoriteIds, enabled: useMember() !== null }, queryClient);
}

export interface KnownFavorites {
  /** Keeps its identity until the favorites change, because the map filters and clusters again for a new one. */
  ids: ReadonlySet<string>;
  /** False while a member's favorites are neither saved nor read. Empty `ids` then do not mean that there are none. */
  known: boolean;
  /** Why they are not known. Null while they are loading. */
  failure: Error | null;
  retry: () => void;
}

export function useFavorites(): KnownFavorites {
  const { data, error, refetch } = useFavoriteList();
  const list = useMember() && data;
  const ids = useMemo(() => (list?.length ? new Set(list) : NONE), [list]);
  const known = list !== undefined;
  return { ids, known, failure: known ? null : error, retry: () => void refetch() };
}

export function useFavoriteIds(): ReadonlySet<string> {
  return useFavorites().ids;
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

/** It may wait its turn for longer than its member stays signed in. */
interface Tap {
  on: boolean;
  by: string | undefined;
}

const presentMemberId = (): string | undefined => useSession.getState().member?.id;

/**
 * Shows the latest tap at once, and the saved state again if it fails. Unlike `useWrite`, it queues a tap made during a
 * write, since the second tap of a toggle is meant.
 */
export function useFavorite(spotId: string): { on: boolean; set: (on: boolean) => void } {
  const saved = useFavoriteIds().has(spotId);
  const memberId = useMember()?.id;
  const { mutate, isPending, variables } = useMutation({
    scope: { id: 'favorites' },
    mutationFn: async ({ on, by }: Tap) => {
      if (by !== presentMemberId()) throw new ApiFailure('signed_out');
      if (!isOnline()) throw new ApiFailure('offline');
      await saveFavorite(spotId, on);
    },
    onSuccess: (_, { on }) => noteFavorite(spotId, on),
    onError: (failure, { by }) => by === presentMemberId() && notify(failureText(failure), 'error'),
  });
  return {
    on: isPending && variables.by === memberId ? variables.on : saved,
    set: (on) => mutate({ on, by: presentMemberId() }),
  };
}
