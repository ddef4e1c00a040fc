import type { ReactElement } from 'react';

export function FavoritesScreen(): ReactElement | null {
  return null;
}
