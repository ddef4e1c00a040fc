import type { FactChanges } from '@waterspot/core/edits/changes';
import type { EditDecision, EditRequest, PendingEdit } from '@waterspot/core/edits/schemas';
import type { Paged } from '@waterspot/core/paging';
import { onceBy } from '@/utils/writeKey';
import { http } from './http';

export async function sendEditRequest(
  spotId: string,
  edit: { changes: FactChanges; reason: string },
  writeKey: string,
): Promise<void> {
  await http.post(`/spots/${encodeURIComponent(spotId)}/edit-requests`, edit, onceBy(writeKey));
}

export async function fetchMyEdits(cursor?: string): Promise<Paged<EditRequest>> {
  return (await http.get<Paged<EditRequest>>('/edit-requests', { params: { cursor } })).data;
}

export async function fetchWaitingEdits(spotId: string): Promise<EditRequest[]> {
  const { items } = (await http.get<Paged<EditRequest>>('/edit-requests', { params: { spotId } })).data;
  return items.filter(({ status }) => status === 'pending');
}

export async function fetchPendingEdits(cursor?: string): Promise<Paged<PendingEdit>> {
  return (await http.get<Paged<PendingEdit>>('/operator/edit-requests', { params: { cursor } })).data;
}

export async function sendEditDecision(id: string, decision: EditDecision): Promise<void> {
  await http.post(`/operator/edit-requests/${encodeURIComponent(id)}`, decision);
}
