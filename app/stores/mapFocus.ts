import type { Position } from '@waterspot/core/geo/position';
import { create } from 'zustand';

/** A place that another screen wants the map to show. The map clears it once it has gone there. */
export const useMapFocus = create<{ target: Position | null }>(() => ({ target: null }));

export function focusMapOn({ lat, lng }: Position): void {
  useMapFocus.setState({ target: { lat, lng } });
}
