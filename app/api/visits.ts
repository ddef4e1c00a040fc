import type { Paged } from '@waterspot/core/paging';
import type { DaySlots, NewReservation, Reservation } from '@waterspot/core/visits/reservation';
import { newWriteKey, onceBy } from '@/utils/writeKey';
import { http } from './http';

export async function sendHeadcount(spotId: string, count: number, writeKey: string): Promise<void> {
  await http.post(`/spots/${spotId}/headcount`, { count }, onceBy(writeKey));
}

export async function fetchDaySlots(spotId: string, date: string): Promise<DaySlots> {
  return (await http.get<DaySlots>(`/spots/${spotId}/slots`, { params: { date } })).data;
}

export async function fetchReservations(cursor: string | undefined): Promise<Paged<Reservation>> {
  return (await http.get<Paged<Reservation>>('/reservations', { params: { cursor, order: 'visit' } })).data;
}

export async function sendReservation(wanted: NewReservation, writeKey: string): Promise<Reservation> {
  const send = async (key: string) => (await http.post<Reservation>('/reservations', wanted, onceBy(key))).data;
  const made = await send(writeKey);
  // A draft whose reply was lost still names the reservation that it made, which may have been cancelled since.
  return made.status === 'active' ? made : send(newWriteKey());
}

export async function cancelReservation(id: string): Promise<void> {
  await http.delete(`/reservations/${id}`);
}
