import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';

export function DirectionsSheet(_: { spot: Spot; onClose: () => void }): ReactElement | null {
  return null;
}
