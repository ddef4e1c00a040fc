import type { Position } from '@waterspot/core/geo/position';
import { create } from 'zustand';
import { useFinder } from './finder';

interface MapFocus {
  /** The spot that was last picked or visited. The map shows it even when the filter excludes it. */
  highlightedId: string | null;
  /** A place that another screen wants the map to show. The map clears it once it has gone there. */
  target: Position | null;
}

export const useMapFocus = create<MapFocus>(() => ({ highlightedId: null, target: null }));

export function highlightSpot(id: string | null): void {
  useMapFocus.setState({ highlightedId: id });
}

export function focusMapOn({ id, lat, lng }: Position & { id: string }): void {
  useMapFocus.setState({ highlightedId: id, target: { lat, lng } });
}

// After a new filter, a pin that it excludes would pass for one of its results.
useFinder.subscribe((now, before) => {
  if (now.choices !== before.choices) highlightSpot(null);
});
