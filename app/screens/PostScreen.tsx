import type { ReactElement } from 'react';

export function PostScreen(): ReactElement | null {
  return null;
}
