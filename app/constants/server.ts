import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 3000;

function serverAddress(): string {
  if (Platform.OS === 'web') return window.location.origin;
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');
  const metro = __DEV__ ? Constants.expoConfig?.hostUri : undefined;
  return metro ? `http://${metro.replace(/:\d+$/, '')}:${DEVELOPMENT_PORT}` : '';
}

/** Has no trailing slash. It is empty in a phone build that was given no server, which runs as if offline. */
export const API_URL = serverAddress();
