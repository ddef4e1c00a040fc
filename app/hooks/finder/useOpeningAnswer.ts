import { isInKorea } from '@waterspot/core/geo/position';
import { useEffect, useEffectEvent } from 'react';
import { useCatalogue } from '@/catalogue/store';
import { useFinder } from '@/stores/finder';
import { useMapFocus } from '@/stores/mapFocus';
import { usePosition } from '@/stores/position';

/**
 * Calls `showNearMe` once the position and the spots are both in, as long as `untouched` says that the user has not
 * begun to look for something else.
 */
export function useOpeningAnswer(untouched: boolean, showNearMe: () => void): void {
  const located = usePosition(({ fix }) => fix !== null && isInKorea(fix));
  const hasSpots = useCatalogue((state) => state.spots.length > 0);
  const hasOrigin = useFinder((state) => state.origin !== null);
  // A shared link has opened a spot, which must keep its highlight.
  const visiting = useMapFocus((state) => state.highlightedId !== null);
  const due = untouched && located && hasSpots && !hasOrigin && !visiting;
  const open = useEffectEvent(showNearMe);
  useEffect(() => {
    if (due) open();
  }, [due]);
}
