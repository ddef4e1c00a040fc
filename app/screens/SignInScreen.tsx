import type { ReactElement } from 'react';

export function SignInScreen(): ReactElement | null {
  return null;
}
