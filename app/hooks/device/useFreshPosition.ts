import { useEffect } from 'react';
import { AppState } from 'react-native';
import { findPosition } from '@/stores/position';

const REFRESH_MS = 60_000;

/** Asks for permission once, then keeps the position roughly current while `active`, without holding the GPS on. */
export function useFreshPosition(active: boolean): void {
  useEffect(() => void findPosition({ ask: true }), []);
  useEffect(() => {
    if (!active) return;
    const refresh = (): void => {
      if (AppState.currentState === 'active') void findPosition({ ask: false });
    };
    const timer = setInterval(refresh, REFRESH_MS);
    const subscription = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [active]);
}
