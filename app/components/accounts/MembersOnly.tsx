import type { ReactNode } from 'react';

export function MembersOnly({ children }: { children: ReactNode }): ReactNode {
  return children;
}
