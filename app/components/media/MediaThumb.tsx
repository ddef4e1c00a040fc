import type { ReactElement } from 'react';

export function MediaThumb(_: { id: string }): ReactElement | null {
  return null;
}
