import type { ReactElement } from 'react';

export function ConsoleScreen(): ReactElement | null {
  return null;
}
