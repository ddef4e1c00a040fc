import type { Snapshot } from '@/utils/catalogue/snapshot';

import { http } from './http';

// Any sync can turn out to be the whole catalogue, and the time-out covers the download: 1.6 MB at the stated limit.
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** The reply is unchecked: `applyReply` checks it. */
export async function fetchCatalogueChanges({ cursor, crowdTag }: Snapshot): Promise<unknown> {
  const params = { epoch: cursor?.epoch, since: cursor?.revision, crowdTag: crowdTag ?? undefined };
  return (await http.get<unknown>('/catalogue', { params, timeout: DOWNLOAD_TIMEOUT_MS })).data;
}
