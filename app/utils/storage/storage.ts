import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistStorage, StorageValue } from 'zustand/middleware';

import { parseSaved } from './valueStore';

export { largeValues } from './largeValues';

/** Storage that is full or forbidden must not stop the app, which carries on from memory. */
export function warnOfStorage(error: unknown): void {
  console.warn('The device storage could not be used', error);
}

function isStorageValue(value: unknown): value is StorageValue<unknown> {
  const state = (value as { state?: unknown } | null | undefined)?.state;
  return typeof state === 'object' && state !== null;
}

/** For zustand's `persist`, as `storage: savedState`. A damaged value reads as none, so hydration always finishes. */
export const savedState: PersistStorage<unknown> = {
  async getItem(name) {
    const value = parseSaved((await AsyncStorage.getItem(name).catch(warnOfStorage)) ?? null);
    return isStorageValue(value) ? value : null;
  },
  setItem: (name, value) => AsyncStorage.setItem(name, JSON.stringify(value)).catch(warnOfStorage),
  removeItem: (name) => AsyncStorage.removeItem(name).catch(warnOfStorage),
};
