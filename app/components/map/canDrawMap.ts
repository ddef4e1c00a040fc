import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes an Android build that has no key. Expo Go brings its own. */
export function canDrawMap(): boolean {
  if (Platform.OS !== 'android' || Constants.executionEnvironment === ExecutionEnvironment.StoreClient) return true;
  return Constants.expoConfig?.extra?.hasAndroidMapKey === true;
}
