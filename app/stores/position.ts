import type { Position } from '@waterspot/core/geo/position';
import * as Location from 'expo-location';
import { create } from 'zustand';

export interface Fix extends Position {
  accuracyM: number | null;
  /** When the device took it, in milliseconds. */
  takenAt: number;
}

/** Why there is no fix. */
export type NoFixReason = 'waiting' | 'denied' | 'off';

interface PositionState {
  fix: Fix | null;
  reason: NoFixReason;
}

/** Where the user is. It is never saved and never sent to the server. */
export const usePosition = create<PositionState>(() => ({ fix: null, reason: 'waiting' }));

const RECENT_MS = 10 * 60_000;

export function recordFix({ coords, timestamp }: Location.LocationObject): void {
  if (timestamp < (usePosition.getState().fix?.takenAt ?? 0)) return;
  usePosition.setState({
    fix: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, takenAt: timestamp },
  });
}

/**
 * Looks for a fresh fix, showing the system's permission prompt only when `ask` is set. A GPS may never answer, so read
 * the store rather than wait for this.
 */
export async function findPosition({ ask }: { ask: boolean }): Promise<void> {
  try {
    const permission = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (permission.status === Location.PermissionStatus.DENIED)
      return usePosition.setState({ fix: null, reason: 'denied' });
    if (permission.status === Location.PermissionStatus.UNDETERMINED) return;
    if (!(await Location.hasServicesEnabledAsync())) return usePosition.setState({ fix: null, reason: 'off' });
    usePosition.setState({ reason: 'waiting' });
    const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS });
    if (recent) recordFix(recent);
    // Without `maximumAge`, which only browsers read, the web module accepts a cached position of any age.
    const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: ask, maximumAge: 30_000 };
    recordFix(await Location.getCurrentPositionAsync(options));
  } catch {
    usePosition.setState({ reason: 'off' });
  }
}
