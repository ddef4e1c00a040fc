import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';

export function SpotReviews(_: { spot: Spot }): ReactElement | null {
  return null;
}
