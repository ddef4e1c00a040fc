import * as Location from 'expo-location';
import { findPosition, recordFix, usePosition } from '@/stores/position';

async function start(ask: boolean): Promise<Location.LocationSubscription | null> {
  const { granted } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  // Gives the last known fix, or the reason for having none, while the GPS warms up.
  void findPosition({ ask: false });
  if (!granted) return null;
  return Location.watchPositionAsync(
    // Android's dialog asks for network location, and declining it would end a watch that GPS alone can serve.
    { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0, mayShowUserSettingsDialog: false },
    recordFix,
  );
}

/** Feeds the position store from the GPS until the returned function is called. */
export function watchPrecisely({ ask }: { ask: boolean }): () => void {
  const watch = start(ask).catch(() => {
    usePosition.setState({ reason: 'off' });
    return null;
  });
  return () => void watch.then((subscription) => subscription?.remove());
}
