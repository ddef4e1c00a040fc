import type { ReactElement } from 'react';

export function FirstLaunchNotice(): ReactElement | null {
  return null;
}
