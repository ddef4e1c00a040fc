import type { Paged } from '@waterspot/core/paging';
import type { SpotReply } from '@waterspot/core/spots/schemas';
import type { SpotFacts } from '@waterspot/core/spots/spot';
import { onceBy } from '@/utils/writeKey';
import { http } from './http';

export const OWN_SPOTS_KEY = ['me', 'spots'];

export async function publishSpot(spot: SpotFacts & { mediaIds: string[] }, writeKey: string): Promise<SpotReply> {
  return (await http.post<SpotReply>('/spots', spot, onceBy(writeKey))).data;
}

export async function fetchOwnSpots(cursor: string | undefined): Promise<Paged<SpotReply>> {
  return (await http.get<Paged<SpotReply>>('/me/spots', { params: { cursor } })).data;
}
