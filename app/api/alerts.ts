import type { NamedAlert } from '@waterspot/core/alerts/alert';
import { http } from './http';

export async function fetchUnseenAlerts(): Promise<NamedAlert[]> {
  return (await http.get<{ items: NamedAlert[] }>('/me/alerts')).data.items;
}

export async function sendAlertsSeen(ids: readonly string[]): Promise<void> {
  await http.post('/me/alerts/seen', { ids });
}

export async function registerDevice(token: string): Promise<void> {
  await http.put('/me/push-token', { token });
}
