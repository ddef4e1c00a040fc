import type { ReactElement } from 'react';

export function MyEditsScreen(): ReactElement | null {
  return null;
}
