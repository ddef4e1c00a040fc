import type { ReactElement } from 'react';

export function AddSpotScreen(): ReactElement | null {
  return null;
}
