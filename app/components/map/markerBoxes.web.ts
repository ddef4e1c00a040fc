import type { Box } from '@waterspot/core/geo/position';
import L from 'leaflet';

/** The map fires this when `takenBoxes` has changed. */
export const MARKERS_CHANGED = 'markerschanged';

const takenOn = new WeakMap<L.Map, readonly Box[]>();

export function announceTaken(map: L.Map, taken: readonly Box[]): void {
  takenOn.set(map, taken);
  map.fire(MARKERS_CHANGED);
}

/** The room that markers and their names take, in layer points. */
export function takenBoxes(map: L.Map): L.Bounds[] {
  return (takenOn.get(map) ?? []).map(({ west, south, east, north }) =>
    L.bounds(map.latLngToLayerPoint([north, west]), map.latLngToLayerPoint([south, east])),
  );
}
