import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect, useSyncExternalStore } from 'react';

const isFullScreen = (): boolean => Boolean(document.fullscreenElement);

function watch(onChange: () => void): () => void {
  document.addEventListener('fullscreenchange', onChange);
  return () => document.removeEventListener('fullscreenchange', onChange);
}

async function enter(): Promise<void> {
  await document.documentElement.requestFullscreen();
  await lockAsync(OrientationLock.LANDSCAPE);
}

function leave(): void {
  if (isFullScreen()) void document.exitFullscreen();
}

/** A browser turns only in full screen, and turns back on leaving it. Null where there is no full screen, as on an iPhone. */
export function useLandscape(): { held: boolean; toggle: () => void } | null {
  const held = useSyncExternalStore(watch, isFullScreen);
  useEffect(() => leave, []);
  // A desktop refuses to turn, and full screen alone is then what is wanted.
  const toggle = held ? leave : () => void enter().catch((refusal) => console.info('The screen did not turn', refusal));
  return document.fullscreenEnabled ? { held, toggle } : null;
}
