import type { ReactElement } from 'react';

export function ReserveScreen(): ReactElement | null {
  return null;
}
