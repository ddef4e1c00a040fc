import type { Block } from '@waterspot/core/moderation/blocks';
import type { QueueEntry, Verdict } from '@waterspot/core/moderation/queue';
import type { ReportInput } from '@waterspot/core/moderation/reports';
import type { Paged } from '@waterspot/core/paging';
import { http } from './http';

export async function sendReport(report: ReportInput): Promise<void> {
  await http.post('/reports', report);
}

export async function fetchBlocks(cursor?: string): Promise<Paged<Block>> {
  return (await http.get<Paged<Block>>('/blocks', { params: { cursor } })).data;
}

export async function blockMember(blockedId: string): Promise<void> {
  await http.post('/blocks', { blockedId });
}

export async function unblockMember(id: string): Promise<void> {
  await http.delete(`/blocks/${encodeURIComponent(id)}`);
}

export async function fetchQueue(cursor?: string): Promise<Paged<QueueEntry>> {
  return (await http.get<Paged<QueueEntry>>('/operator/queue', { params: { cursor } })).data;
}

export async function sendVerdict({ targetType, targetId }: QueueEntry, verdict: Verdict): Promise<void> {
  await http.post(`/operator/queue/${targetType}/${encodeURIComponent(targetId)}`, { verdict });
}

export async function sendBadge(spotId: string, verified: boolean): Promise<void> {
  await http.put(`/operator/spots/${encodeURIComponent(spotId)}/verified`, { verified });
}
