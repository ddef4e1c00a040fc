import { isInBox, type Box, type Position } from '@waterspot/core/geo/position';
import { isInStack, type Stack } from '@waterspot/core/map/clusters';
import { orderPlaces } from '@waterspot/core/spots/order';
import type { Spot } from '@waterspot/core/spots/spot';
import { useMemo } from 'react';

/** The whole country, the map's view, or the spots under a cluster that no zoom parts. */
export type ListScope = 'near' | 'area' | Stack;

export function useListedSpots(matches: readonly Spot[], scope: ListScope, box: Box, origin: Position | null): Spot[] {
  const area = scope === 'area' ? box : null;
  return useMemo(() => {
    if (area !== null)
      return orderPlaces(
        matches.filter((spot) => isInBox(area, spot)),
        origin,
      );
    return orderPlaces(typeof scope === 'object' ? matches.filter((spot) => isInStack(scope, spot)) : matches, origin);
  }, [matches, scope, area, origin]);
}
