import type { SpotReply } from '@waterspot/core/spots/schemas';
import { http } from './http';

export async function fetchSpot(id: string): Promise<SpotReply> {
  return (await http.get<SpotReply>(`/spots/${encodeURIComponent(id)}`)).data;
}
