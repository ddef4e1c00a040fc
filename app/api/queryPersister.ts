import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { largeValues, warnOfStorage } from '@/utils/storage/storage';
import { bytesAtMost, MAX_ENTRY_BYTES, parseSaved } from '@/utils/storage/valueStore';
import { fillEarlierReads } from './earlierReads';

/** Saved reads of another format are dropped. A reply that only gains fields is filled in by `earlierReads.ts`. */
const QUERY_FORMAT = '1';

/** Keeps the most recently fetched replies that fit in one entry. */
function packQueries(client: PersistedClient): string {
  let room = MAX_ENTRY_BYTES;
  const queries = client.clientState.queries
    // The last good reply is saved as such, even when refreshing it has since failed.
    .map(({ promise: _promise, ...query }) => ({
      ...query,
      state: { ...query.state, status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = bytesAtMost(JSON.stringify(query));
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    key: 'queries',
    storage: {
      getItem: async (key) => (await largeValues.read([key]))[0],
      setItem: (key, value) => largeValues.write(key, value).catch(warnOfStorage),
      removeItem: (key) => largeValues.remove([key]),
    },
    serialize: packQueries,
    deserialize: (text) => {
      const saved = parseSaved(text) as PersistedClient;
      return saved && fillEarlierReads(saved);
    },
  }),
  buster: QUERY_FORMAT,
  // Without a signal, an old reply is better than none.
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.saved !== false,
    shouldDehydrateMutation: () => false,
  },
};
