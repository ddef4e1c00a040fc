import type * as Phone from './systemAlerts';

// A browser gets the in-app banners alone, which need no permission.
export const readPermission: typeof Phone.readPermission = async () => ({ granted: true, canAskAgain: false });
export const requestPermission: typeof Phone.requestPermission = readPermission;
export const readDeviceToken: typeof Phone.readDeviceToken = async () => null;
export const showInSystem: typeof Phone.showInSystem = async () => {};
export const onSystemTap: typeof Phone.onSystemTap = () => () => {};
