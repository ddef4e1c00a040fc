import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DaySlots, Reservation } from '@waterspot/core/visits/reservation';
import { queryClient } from '@/api/queryClient';
import { fetchDaySlots, fetchReservations } from '@/api/visits';
import { syncCatalogue } from '@/catalogue/store';
import { usePaged, type PagedRead } from '@/hooks/ui/usePaged';

const KEY = ['me', 'reservations'];

export function useMyReservations(): PagedRead<Reservation> {
  return usePaged([...KEY, 'list'], fetchReservations);
}

export function useDaySlots(spotId: string, date: string): UseQueryResult<DaySlots> {
  return useQuery({ queryKey: [...KEY, spotId, date], queryFn: () => fetchDaySlots(spotId, date), staleTime: 0 });
}

/** After reserving or cancelling: the list, the bars and the map's badges. */
export async function refreshReservations(): Promise<void> {
  void syncCatalogue();
  await queryClient.invalidateQueries({ queryKey: KEY });
}
