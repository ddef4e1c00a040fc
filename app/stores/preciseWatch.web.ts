import { recordFix, usePosition } from '@/stores/position';

/** expo-location's web watch never asks for high accuracy and reports no errors, so this one is the browser's own. */
export function watchPrecisely(_options: { ask: boolean }): () => void {
  const watch = navigator.geolocation.watchPosition(
    recordFix,
    (error) =>
      usePosition.setState(
        error.code === error.PERMISSION_DENIED ? { fix: null, reason: 'denied' } : { reason: 'off' },
      ),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watch);
}
