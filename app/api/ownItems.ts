import type { Writing, WritingType } from '@waterspot/core/content/writings';
import type { Paged } from '@waterspot/core/paging';
import type { Authorship, Withdrawal } from '@waterspot/core/spots/withdrawal';
import { http } from './http';

export async function fetchWritings(type: WritingType, cursor?: string): Promise<Paged<Writing>> {
  return (await http.get<Paged<Writing>>(`/me/${type}s`, { params: { cursor } })).data;
}

export async function fetchIsOwnSpot(id: string): Promise<boolean> {
  return (await http.get<Authorship>(`/spots/${encodeURIComponent(id)}/mine`)).data.mine;
}

export async function withdrawSpot(id: string): Promise<Withdrawal> {
  return (await http.delete<Withdrawal>(`/spots/${encodeURIComponent(id)}`)).data;
}
