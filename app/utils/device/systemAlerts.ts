import type { Alert } from '@waterspot/core/alerts/alert';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'alerts';

export interface SystemPermission {
  granted: boolean;
  canAskAgain: boolean;
}

export function readPermission(): Promise<SystemPermission> {
  return Notifications.getPermissionsAsync();
}

async function addChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name, importance: Notifications.AndroidImportance.HIGH });
}

export async function requestPermission(channelName: string): Promise<SystemPermission> {
  // Android 13 shows no prompt until the app has a channel.
  await addChannel(channelName);
  return Notifications.requestPermissionsAsync();
}

/** The APNs or FCM token, never Expo's hosted one. Expo Go has none of its own, and throws on Android when asked. */
export async function readDeviceToken(): Promise<string | null> {
  return isRunningInExpoGo() ? null : String((await Notifications.getDevicePushTokenAsync()).data);
}

export async function showInSystem(
  alert: Alert,
  words: { title: string; body: string },
  channelName: string,
): Promise<void> {
  await addChannel(channelName);
  await Notifications.scheduleNotificationAsync({
    content: { ...words, data: alert },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

/** Also reports the tap that started the app. Returns a function that stops it. */
export function onSystemTap(open: (alert: Alert) => void): () => void {
  const take = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data as Alert);
  };
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
