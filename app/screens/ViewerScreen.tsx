import type { ReactElement } from 'react';

export function ViewerScreen(): ReactElement | null {
  return null;
}
