import type { SearchReply } from '@waterspot/core/search/reply';
import { forEachNeed, type Conditions } from '@waterspot/core/spots/filter';
import { http } from './http';

export type SearchParams = Record<string, string | number | undefined>;

/** The user's position is never among them. */
export function searchParams(q: string, conditions: Conditions): SearchParams {
  return {
    q,
    activity: [...conditions.activities].sort().join() || undefined,
    type: [...conditions.types].sort().join() || undefined,
    minDepth: conditions.minDepth ?? undefined,
    maxDepth: conditions.maxDepth ?? undefined,
    ...forEachNeed((need) => (conditions[need] ? 'yes' : undefined)),
  };
}

export async function askForSpots(params: SearchParams, signal: AbortSignal): Promise<SearchReply> {
  return (await http.get<SearchReply>('/spots/search', { params, signal })).data;
}
