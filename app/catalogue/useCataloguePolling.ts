import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { openCatalogue } from './store';

export const CATALOGUE_POLL_MS = 30_000;

/** While `active` and in the foreground, syncs at once, every 30 s, and on returning to the app or to the network. */
export function useCataloguePolling(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    const poll = (): void => {
      if (focusManager.isFocused()) void openCatalogue();
    };
    poll();
    const timer = setInterval(poll, CATALOGUE_POLL_MS);
    const stopFocus = focusManager.subscribe(poll);
    const stopOnline = onlineManager.subscribe((online) => online && poll());
    return () => {
      clearInterval(timer);
      stopFocus();
      stopOnline();
    };
  }, [active]);
}
