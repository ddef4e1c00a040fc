import { useEffect, useId } from 'react';
import { create } from 'zustand';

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
