import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { SIZE } from '@/constants/tokens';

export interface ShownToast {
  kind: 'success' | 'info' | 'error';
  text: string;
}

interface ToastState {
  shown: ShownToast | null;
  /** How far up each mounted footer reaches, above the home bar. */
  footers: Record<string, number>;
  openModals: number;
}

/** The toast on show, and what it has to stay clear of. */
export const useToastState = create<ToastState>(() => ({ shown: null, footers: {}, openModals: 0 }));

/** How far above the home bar something must float to clear the tab bar, the folded list and any page's footer. */
export function useToastReach(): number {
  return useToastState((state) => Math.max(2 * SIZE.row, ...Object.values(state.footers)));
}

/** Keeps toasts above this height while the caller is mounted. */
export function useToastsAbove(height: number): void {
  const id = useId();
  useEffect(() => {
    const reach = (to: number | null): void =>
      useToastState.setState(({ footers }) => {
        const others = Object.entries(footers).filter(([key]) => key !== id);
        return { footers: Object.fromEntries(to === null ? others : [...others, [id, to]]) };
      });
    reach(height);
    return () => reach(null);
  }, [id, height]);
}
