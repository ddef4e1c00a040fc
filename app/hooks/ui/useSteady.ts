import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that keeps its identity and always runs the latest `handler`, for props of memoised children. */
export function useSteady<A extends unknown[]>(handler: (...args: A) => void): (...args: A) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: A) => latest.current(...args), []);
}
