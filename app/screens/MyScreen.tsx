import type { ReactElement } from 'react';

export function MyScreen(): ReactElement | null {
  return null;
}
