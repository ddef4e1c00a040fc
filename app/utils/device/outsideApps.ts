import type { Device } from '@waterspot/core/links/directions';
import { Linking, Platform } from 'react-native';

export function thisDevice(): Device {
  return Platform.OS === 'ios' ? 'ios' : 'android';
}

/** False when no app took the link. Simply trying works in Expo Go too, where `canOpenURL` knows none of our schemes. */
export function openOutside(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}
