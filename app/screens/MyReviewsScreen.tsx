import type { ReactElement } from 'react';
import { OwnWritings } from '@/components/accounts/OwnWritings';

export function MyReviewsScreen(): ReactElement {
  return <OwnWritings type="review" />;
}
