import type { ReactElement } from 'react';

export function RequestEditScreen(): ReactElement | null {
  return null;
}
