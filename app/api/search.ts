import type { SpotFilter } from '@waterspot/core/spots/filter';
import type { SearchReply } from '@waterspot/core/spots/query';

import { http } from './http';

export type SearchParams = Record<string, string | number | undefined>;

/** The user's position is never among them. */
export function searchParams(q: string, filter: SpotFilter): SearchParams {
  return {
    q,
    activity: [...filter.activities].sort().join() || undefined,
    type: [...filter.types].sort().join() || undefined,
    minDepth: filter.minDepth ?? undefined,
    maxDepth: filter.maxDepth ?? undefined,
    parking: filter.parking ? 'yes' : undefined,
  };
}

export async function askForSpots(params: SearchParams, signal: AbortSignal): Promise<SearchReply> {
  return (await http.get<SearchReply>('/spots/search', { params, signal })).data;
}
