import type { ReactElement } from 'react';

export function SosScreen(): ReactElement | null {
  return null;
}
