import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS's `inactive`, as under a system prompt, still counts: the app is on screen. */
export const isAppActive = (): boolean => AppState.currentState !== 'background';

export function useAppActive(): boolean {
  return useSyncExternalStore(subscribe, isAppActive);
}
