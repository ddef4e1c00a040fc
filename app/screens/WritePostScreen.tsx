import type { ReactElement } from 'react';

export function WritePostScreen(): ReactElement | null {
  return null;
}
