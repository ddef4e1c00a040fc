import type { ReactElement } from 'react';

export function MediaHero(_: { ids: readonly string[] }): ReactElement | null {
  return null;
}
