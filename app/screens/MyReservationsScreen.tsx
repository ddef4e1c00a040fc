import type { ReactElement } from 'react';

export function MyReservationsScreen(): ReactElement | null {
  return null;
}
