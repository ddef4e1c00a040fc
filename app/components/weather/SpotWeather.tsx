import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';

export function SpotWeather(_: { spot: Spot }): ReactElement | null {
  return null;
}
