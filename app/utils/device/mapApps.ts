import type { OutsideLink } from '@waterspot/core/links/directions';
import Constants from 'expo-constants';
import { openOutside } from './outsideApps';

/** Naver Map refuses a link without it. */
export const APP_ID = Constants.expoConfig?.ios?.bundleIdentifier ?? 'waterspot';

export async function openAppOrWeb({ deepLink, webUrl }: OutsideLink): Promise<boolean> {
  return (deepLink !== null && (await openOutside(deepLink))) || openOutside(webUrl);
}
