import type { Target } from '@waterspot/core/content/authored';
import type { Block } from '@waterspot/core/moderation/blocks';
import type { Backlog, Decision, Inspected, QueueEntry } from '@waterspot/core/moderation/queue';
import type { ReportInput } from '@waterspot/core/moderation/reports';
import type { Suspension } from '@waterspot/core/moderation/suspensions';
import type { Paged } from '@waterspot/core/paging';
import { dropWrittenBy } from './blockedContent';
import { http } from './http';

export async function sendReport(report: ReportInput): Promise<void> {
  await http.post('/reports', report);
}

export async function fetchBlocks(cursor?: string): Promise<Paged<Block>> {
  return (await http.get<Paged<Block>>('/blocks', { params: { cursor } })).data;
}

export async function blockMember(blockedId: string): Promise<void> {
  await http.post('/blocks', { blockedId });
  dropWrittenBy([blockedId]);
}

export async function unblockMember(id: string): Promise<void> {
  await http.delete(`/blocks/${encodeURIComponent(id)}`);
}

export async function fetchQueue(cursor?: string): Promise<Paged<QueueEntry>> {
  return (await http.get<Paged<QueueEntry>>('/operator/queue', { params: { cursor } })).data;
}

export async function fetchBacklog(): Promise<Backlog> {
  return (await http.get<Backlog>('/operator/backlog')).data;
}

export async function fetchInspected({ type, id }: Target): Promise<Inspected> {
  return (await http.get<Inspected>(`/operator/items/${type}/${encodeURIComponent(id)}`)).data;
}

export async function sendVerdict({ type, id }: Target, decision: Decision): Promise<void> {
  await http.post(`/operator/queue/${type}/${encodeURIComponent(id)}`, decision);
}

export async function fetchSuspensions(cursor?: string): Promise<Paged<Suspension>> {
  return (await http.get<Paged<Suspension>>('/operator/suspensions', { params: { cursor } })).data;
}

export async function suspendAuthor({ type, id }: Target): Promise<void> {
  await http.post('/operator/suspensions', { targetType: type, targetId: id });
}

export async function liftSuspension(id: string): Promise<void> {
  await http.delete(`/operator/suspensions/${encodeURIComponent(id)}`);
}

export async function sendBadge(spotId: string, verified: boolean): Promise<void> {
  await http.put(`/operator/spots/${encodeURIComponent(spotId)}/verified`, { verified });
}
