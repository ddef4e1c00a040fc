import type { ReactElement } from 'react';

export function AlertBanners(): ReactElement | null {
  return null;
}
