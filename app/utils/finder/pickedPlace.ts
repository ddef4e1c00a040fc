import type { Position } from '@waterspot/core/geo/position';

export interface PickedPlace extends Position {
  label: string;
  kind: 'town' | 'point';
}
