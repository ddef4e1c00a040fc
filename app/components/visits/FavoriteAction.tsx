import type { ReactElement } from 'react';

export function FavoriteAction(_: { spotId: string }): ReactElement | null {
  return null;
}
