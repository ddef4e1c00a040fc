import type { Target } from '@waterspot/core/content/authored';
import type { ReactElement } from 'react';

export function ItemMenu(_: {
  target: Target;
  authorId: string | null;
  onEdit?: () => void;
  onDelete?: () => Promise<unknown>;
}): ReactElement | null {
  return null;
}
