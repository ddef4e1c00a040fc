import type { ReactElement } from 'react';

export function AlertSettings(): ReactElement | null {
  return null;
}
