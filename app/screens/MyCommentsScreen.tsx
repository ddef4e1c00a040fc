import type { ReactElement } from 'react';
import { OwnWritings } from '@/components/accounts/OwnWritings';

export function MyCommentsScreen(): ReactElement {
  return <OwnWritings type="comment" />;
}
