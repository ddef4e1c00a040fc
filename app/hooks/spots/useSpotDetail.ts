import { useQuery } from '@tanstack/react-query';
import type { Spot } from '@waterspot/core/spots/spot';
import { fetchSpot } from '@/api/spots';
import { useSpot } from '@/catalogue/store';

interface SpotDetail {
  spot: Spot | undefined;
  hidden: boolean;
  failure: Error | null;
  retry: () => void;
}

/**
 * From the catalogue at once. The server is asked only for a spot that is not there: a new one, one's own hidden one, or
 * a retired one, for which it gives the twin.
 */
export function useSpotDetail(id: string): SpotDetail {
  const saved = useSpot(id);
  const { data, error, refetch } = useQuery({
    queryKey: ['me', 'spot', id],
    queryFn: () => fetchSpot(id),
    enabled: saved === undefined,
    staleTime: 0,
    gcTime: 0,
    meta: { saved: false },
  });
  const asked = saved === undefined && error === null ? data : undefined;
  const spot = useSpot(asked?.id ?? id);
  return {
    spot: spot ?? asked,
    hidden: spot === undefined && asked?.hidden === true,
    failure: error,
    retry: () => void refetch(),
  };
}
