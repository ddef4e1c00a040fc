import type { Snapshot } from './snapshot';

import { ApiFailure, http } from '@/api/http';

// A time-out covers the whole download, which is 1.6 MB at the stated limit.
const DOWNLOAD_TIMEOUT_MS = 120_000;

// A request for changes can be answered with the whole catalogue, so one that ran out of time gets longer next.
let lastTimedOut = false;

/** The reply is unchecked: `readReply` checks it. */
export async function fetchCatalogueChanges({ cursor, crowdTag }: Snapshot): Promise<unknown> {
  const params = { epoch: cursor?.epoch, since: cursor?.revision, crowdTag: crowdTag ?? undefined, crowdPatch: 'yes' };
  const timeout = cursor === null || lastTimedOut ? DOWNLOAD_TIMEOUT_MS : http.defaults.timeout;
  lastTimedOut = false;
  try {
    return (await http.get<unknown>('/catalogue', { params, timeout })).data;
  } catch (error) {
    lastTimedOut = error instanceof ApiFailure && error.code === 'timeout';
    throw error;
  }
}
