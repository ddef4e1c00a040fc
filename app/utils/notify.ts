import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function notify(message: string, kind: 'success' | 'info' | 'error' = 'success'): void {
  Toast.show({ type: kind, text1: message, position: 'bottom', visibilityTime: kind === 'success' ? 2500 : 4500 });
  AccessibilityInfo.announceForAccessibility(message);
}
