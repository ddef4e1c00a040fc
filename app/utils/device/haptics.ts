import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function feelTap(): void {
  if (Platform.OS === 'web') return;
  // A phone without a motor rejects, and the tap has worked all the same.
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => undefined);
}
