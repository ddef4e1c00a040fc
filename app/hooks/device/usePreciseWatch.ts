import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchPrecisely } from '@/stores/preciseWatch';

/** Keeps the position store as exact as the device can while the caller is mounted. */
export function usePreciseWatch(): void {
  useEffect(() => {
    let stop = watchPrecisely({ ask: true });
    // Location may have been allowed or switched on while the app was away.
    const returns = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      stop();
      stop = watchPrecisely({ ask: false });
    });
    return () => {
      returns.remove();
      stop();
    };
  }, []);
}
