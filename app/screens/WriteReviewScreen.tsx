import type { ReactElement } from 'react';

export function WriteReviewScreen(): ReactElement | null {
  return null;
}
