import type { History, HistoryQuery } from '@waterspot/core/chat/messages';
import type { RoomId } from '@waterspot/core/chat/rooms';
import { http } from './http';

/** Under it, by room, are the last messages that this phone showed, for reading without a signal. */
export const SAVED_CHAT_KEY = ['me', 'chat'] as const;

export async function fetchHistory(roomId: RoomId, params: Partial<HistoryQuery>): Promise<History> {
  return (await http.get<History>(`/rooms/${roomId}/messages`, { params })).data;
}

export async function withdrawMessage(id: string): Promise<void> {
  await http.delete(`/messages/${id}`);
}
