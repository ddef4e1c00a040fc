import type { ReactElement } from 'react';

export function HeadcountScreen(): ReactElement | null {
  return null;
}
