import type { ReactElement } from 'react';

export function BlocksScreen(): ReactElement | null {
  return null;
}
