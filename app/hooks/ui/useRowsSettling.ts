import { useLayoutEffect } from 'react';
import { create } from 'zustand';

/** Longer than a double tap, and than a finger takes to stop. */
const SETTLING_MS = 700;

const useSettling = create(() => false);
let timer: ReturnType<typeof setTimeout> | undefined;

function noteRowGone(): void {
  useSettling.setState(true);
  clearTimeout(timer);
  timer = setTimeout(() => useSettling.setState(false), SETTLING_MS);
}

/**
 * For a row whose button takes it out of its list. True for a moment after any such row has gone, while the next one
 * lies under a finger that was not aiming for it.
 */
export function useRowsSettling(): boolean {
  useLayoutEffect(() => noteRowGone, []);
  return useSettling();
}
