import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export { CrashGuard as ScreenFrame } from './CrashGuard';

export const PLATFORM_STACK_OPTIONS: NativeStackNavigationOptions = {};
