import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// A backup restored to another phone must not sign that phone in.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(key: string): Promise<string | null> {
  return getItemAsync(key, OPTIONS);
}

/** Null removes it. */
export function keepSecret(key: string, value: string | null): Promise<void> {
  return value === null ? deleteItemAsync(key, OPTIONS) : setItemAsync(key, value, OPTIONS);
}
