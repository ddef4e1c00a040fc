import type { Position } from '@waterspot/core/geo/position';
import type { SpotFilter } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export interface PickedPlace extends Position {
  label: string;
  kind: 'town' | 'point';
}

interface Props {
  filter: SpotFilter;
  /** Where distances are measured from, when known. */
  origin: Position | null;
  /** Sits at the field's right end: the type menu's pill. */
  trailing: ReactNode;
  /** Whether the suggestions show. The map closes them when it is touched, and hides its chips meanwhile. */
  open: boolean;
  onOpenChange: (open: boolean) => void;
  onPickSpot: (spot: Spot) => void;
  onPickPlace: (place: PickedPlace) => void;
  onClearFilter: () => void;
}

/** The field and, in the flow under it, its suggestions. The map screen gives it its place and side margins. */
export function SpotSearch({ trailing }: Props): ReactElement {
  return <View>{trailing}</View>;
}
