import type { ReactElement } from 'react';

export function MySpotsScreen(): ReactElement | null {
  return null;
}
