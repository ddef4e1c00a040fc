import type { Favorites } from '@waterspot/core/visits/favorites';
import { http } from './http';

export async function fetchFavoriteIds(): Promise<string[]> {
  return (await http.get<Favorites>('/favorites')).data.spotIds;
}

export async function saveFavorite(spotId: string, on: boolean): Promise<void> {
  await http.request({ method: on ? 'PUT' : 'DELETE', url: `/favorites/${spotId}` });
}
