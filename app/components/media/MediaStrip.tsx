import type { ReactElement } from 'react';

export function MediaStrip(_: { ids: readonly string[] }): ReactElement | null {
  return null;
}
