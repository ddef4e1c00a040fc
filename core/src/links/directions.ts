import type { Position } from '../geo/position';

export type Device = 'ios' | 'android' | 'web';
export type NavigationApp = 'naver' | 'kakao' | 'tmap' | 'apple' | 'google';

export interface Destination extends Position {
  name: string;
}

export interface OutsideLink {
  /** Null where the web address itself opens the app, and in a browser, which cannot tell what is installed. */
  deepLink: string | null;
  /** For when the app is absent. TMAP has no web route, so its one is Kakao's. */
  webUrl: string;
}

export interface Route extends OutsideLink {
  app: NavigationApp;
}

/** Half of a surrogate pair makes `encodeURIComponent` throw. */
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

export function inQuery(name: string): string {
  return encodeURIComponent(name.replace(LONE_SURROGATE, ''));
}

/** These sites split their paths at commas and slashes even when those are encoded. */
export function inPath(name: string): string {
  return inQuery(name.replace(/[,/\\\s]+/g, ' ').trim()) || inQuery('목적지');
}

/** The four apps offered on a device. `appId` is our bundle id, without which Naver refuses the link. */
export function routesTo(destination: Destination, device: Device, appId: string): Route[] {
  const lat = destination.lat.toFixed(6);
  const lng = destination.lng.toFixed(6);
  const name = inQuery(destination.name);
  const pathName = inPath(destination.name);
  const onPhone = (link: string) => (device === 'web' ? null : link);
  const kakaoWeb = `https://map.kakao.com/link/to/${pathName},${lat},${lng}`;
  // TMAP publishes no contract, and examples for iOS use either set of names. Its x is the longitude.
  const tmapIos = device === 'ios' ? `&rGoName=${name}&rGoX=${lng}&rGoY=${lat}` : '';

  return [
    {
      app: 'naver',
      deepLink: onPhone(`nmap://route/car?dlat=${lat}&dlng=${lng}&dname=${name}&appname=${inQuery(appId)}`),
      webUrl: `https://map.naver.com/p/directions/-/${lng},${lat},${pathName}/-/car`,
    },
    { app: 'kakao', deepLink: onPhone(`kakaomap://route?ep=${lat},${lng}&by=car`), webUrl: kakaoWeb },
    {
      app: 'tmap',
      deepLink: onPhone(`tmap://route?goalname=${name}&goalx=${lng}&goaly=${lat}${tmapIos}`),
      webUrl: kakaoWeb,
    },
    device === 'ios'
      ? { app: 'apple', deepLink: null, webUrl: `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d` }
      : // Google may have no driving routes in Korea, so it chooses the way to travel.
        { app: 'google', deepLink: null, webUrl: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}` },
  ];
}
