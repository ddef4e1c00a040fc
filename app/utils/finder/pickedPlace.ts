import type { Box, Position } from '@waterspot/core/geo/position';

export const PLACE_KINDS = ['town', 'township', 'point'] as const;

/** A place to go to and to measure from: picked in search, or a long press on the map. */
export interface PickedPlace extends Position {
  label: string;
  kind: (typeof PLACE_KINDS)[number];
  /** For a province or a whole city: what the map frames. */
  box?: Box;
}
