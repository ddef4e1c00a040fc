import { getRandomBytes } from 'expo-crypto';

/** `randomUUID` would fail in a browser over plain http. */
export function newWriteKey(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Request options with which the server makes one record of a draft, however often it is changed and sent again. */
export function onceBy(writeKey: string): { headers: Record<string, string> } {
  return { headers: { 'Draft-Key': writeKey } };
}
