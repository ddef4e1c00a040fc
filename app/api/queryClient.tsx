import { focusManager, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { HOUR_MS } from '@waterspot/core/spots/crowd';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { watchConnection } from './reachability';

import { ApiFailure } from './http';
import { persistOptions } from './queryPersister';

const KEPT_UNUSED_MS = 7 * 24 * HOUR_MS;

/** A refusal would only be repeated, and a read that found no signal runs again when it returns. */
function worthRetrying(failures: number, error: Error): boolean {
  return failures < 2 && error instanceof ApiFailure && error.status !== null && error.status >= 500;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // The other network modes pause while offline, which on screen is a spinner that never ends.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: worthRetrying,
      staleTime: 30_000,
      gcTime: KEPT_UNUSED_MS,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Drops every query whose key starts with `'me'`, from memory at once and from the device within a second. */
export async function forgetPersonalQueries(): Promise<void> {
  // A screen goes on showing a removed query's answer, so those that are watched are reset instead.
  queryClient.removeQueries({ queryKey: ['me'], predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries({ queryKey: ['me'] });
  await persistQueryClientSave({ queryClient, ...persistOptions });
}

/** Provides `queryClient` and saves its reads on the device, except those with `meta: { saved: false }`. */
export function SavedQueries({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => watchConnection(), []);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
