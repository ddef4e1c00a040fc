import type { Device } from '@waterspot/core/links/directions';

export function thisDevice(): Device {
  return 'web';
}

/** A browser does not tell whether anything took the link. */
export async function openOutside(url: string): Promise<boolean> {
  // In a new tab, the dialer and the composer would leave a blank page behind.
  window.open(url, url.startsWith('http') ? '_blank' : '_self', 'noopener');
  return true;
}
