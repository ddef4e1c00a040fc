import { readCrowd, type CrowdReading } from '@waterspot/core/spots/crowd';
import { useCatalogue } from '@/catalogue/store';
import { useNow } from '@/hooks/device/useNow';

/** How busy a spot is. It keeps ageing, and lapses, with no word from the server. */
export function useCrowd(spotId: string): CrowdReading {
  const crowd = useCatalogue((state) => state.crowds.get(spotId));
  return readCrowd(crowd, useNow());
}
