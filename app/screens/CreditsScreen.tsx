import type { ReactElement } from 'react';

export function CreditsScreen(): ReactElement | null {
  return null;
}
