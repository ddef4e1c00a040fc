import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { KOREA } from '../src/geo/position';
import { routesTo } from '../src/links/directions';
import { naverSearch } from '../src/links/naverSearch';
import { shareText, spotLink } from '../src/links/share';
import { EMERGENCY_CALL_URL, fixAge, sosSmsUrl, sosText } from '../src/links/sos';

const beach = { name: '협재 해변', lat: 33.394, lng: 126.2397 };
const encoded = '%ED%98%91%EC%9E%AC%20%ED%95%B4%EB%B3%80';
const positions = fc.record({
  lat: fc.double({ min: KOREA.south, max: KOREA.north, noNaN: true }),
  lng: fc.double({ min: KOREA.west, max: KOREA.east, noNaN: true }),
});
const names = fc.string({ unit: fc.constantFrom(...'가a ,/\\&?#%=+.:"<🌊'), minLength: 1, maxLength: 40 });

describe('directions', () => {
  test('each app gets its own order of latitude and longitude', () => {
    const kakaoWeb = `https://map.kakao.com/link/to/${encoded},33.394000,126.239700`;
    expect(routesTo(beach, 'android', 'our.app')).toEqual([
      {
        app: 'naver',
        deepLink: `nmap://route/car?dlat=33.394000&dlng=126.239700&dname=${encoded}&appname=our.app`,
        webUrl: `https://map.naver.com/p/directions/-/126.239700,33.394000,${encoded}/-/car`,
      },
      { app: 'kakao', deepLink: 'kakaomap://route?ep=33.394000,126.239700&by=car', webUrl: kakaoWeb },
      { app: 'tmap', deepLink: `tmap://route?goalname=${encoded}&goalx=126.239700&goaly=33.394000`, webUrl: kakaoWeb },
      {
        app: 'google',
        deepLink: null,
        webUrl: 'https://www.google.com/maps/dir/?api=1&destination=33.394000,126.239700',
      },
    ]);
  });

  test('an iPhone is offered Apple Maps, and both spellings of the TMAP link', () => {
    const [, , tmap, apple] = routesTo(beach, 'ios', 'our.app');
    expect(tmap!.deepLink).toContain('&goalx=126.239700&goaly=33.394000');
    expect(tmap!.deepLink).toContain('&rGoX=126.239700&rGoY=33.394000');
    expect(apple).toMatchObject({
      app: 'apple',
      webUrl: 'https://maps.apple.com/?daddr=33.394000,126.239700&dirflg=d',
    });
  });

  test('a browser gets web routes only', () => {
    expect(routesTo(beach, 'web', '').map((route) => route.deepLink)).toEqual([null, null, null, null]);
  });

  test('a name with half an emoji still gives a link', () => {
    expect(routesTo({ ...beach, name: '🌊a\ud83c' }, 'ios', 'our.app')[0]!.deepLink).toContain('=%F0%9F%8C%8Aa&');
  });

  test('no name can move the destination or add to a link', () => {
    fc.assert(
      fc.property(positions, names, (position, name) => {
        const [naver, kakao, tmap] = routesTo({ ...position, name }, 'android', 'our.app');
        const [lat, lng] = [position.lat.toFixed(6), position.lng.toFixed(6)];
        const query = (link) => Object.fromEntries(new URL(link).searchParams);
        const parts = (link) => decodeURIComponent(new URL(link).pathname).split(/[,/]/);
        const someName = expect.stringMatching(/\S/);
        expect(query(naver!.deepLink)).toEqual({ dlat: lat, dlng: lng, dname: name, appname: 'our.app' });
        expect(query(tmap!.deepLink)).toEqual({ goalname: name, goalx: lng, goaly: lat });
        expect(parts(naver!.webUrl)).toEqual(['', 'p', 'directions', '-', lng, lat, someName, '-', 'car']);
        expect(parts(kakao!.webUrl)).toEqual(['', 'link', 'to', someName, lat, lng]);
      }),
    );
  });
});

describe('sharing', () => {
  test('the text is the name, the address and a link to the spot', () => {
    expect(shareText({ ...beach, id: 's1', address: '제주시 한림읍' }, 'https://spots.example/')).toBe(
      '협재 해변\n제주시 한림읍\nhttps://spots.example/spot/s1',
    );
  });

  test('a spot without an address is placed by its own coordinates', () => {
    expect(shareText({ ...beach, id: 's1', address: null }, 'https://spots.example')).toContain('33.39400, 126.23970');
  });

  test('with no server address there is no broken link', () => {
    expect(shareText({ ...beach, id: 's1', address: '제주시' }, '')).toBe('협재 해변\n제주시');
  });

  test('an id stays one part of the path', () => {
    expect(spotLink('https://spots.example', 'a/b?c')).toBe('https://spots.example/spot/a%2Fb%3Fc');
  });
});

describe('SOS', () => {
  test('the text and the number are exact', () => {
    expect(sosText({ lat: 37.123451, lng: 127.123449 })).toBe('SOS – lat 37.12345, lng 127.12345 – via the app');
    expect(EMERGENCY_CALL_URL).toBe('tel:119');
  });

  test.each([
    ['ios', 'sms:119&body='],
    ['android', 'sms:119?body='],
  ] as const)('on %s any position reaches the composer whole and fits one SMS', (device, start) => {
    fc.assert(
      fc.property(positions, (position) => {
        const url = sosSmsUrl(position, device);
        expect(url.slice(0, start.length)).toBe(start);
        expect(url.slice(start.length)).toMatch(/^[\w%.]+$/);
        expect(decodeURIComponent(url.slice(start.length))).toBe(sosText(position));
        expect(sosText(position).length).toBeLessThanOrEqual(70);
      }),
    );
  });

  test.each([
    [-3000, 'now', 0, false],
    [59_999, 'seconds', 59, false],
    [119_999, 'minutes', 1, false],
    [120_000, 'minutes', 2, true],
    [7_200_000, 'hours', 2, true],
  ])('a fix taken %i ms ago is counted in %s', (elapsed, unit, amount, stale) => {
    expect(fixAge(elapsed)).toEqual({ unit, amount, stale });
  });
});

test.each([
  [{ name: '명지계곡', address: '경기도 가평군 북면' }, '가평 명지계곡'],
  [{ name: '가평 K26', address: '경기도 가평군 청평면' }, '가평 K26'],
  [{ name: '청호해수욕장(아바이마을 해변)', address: '강원특별자치도 속초시' }, '속초 청호해수욕장'],
  [{ name: '송도 풀', address: '부산광역시 서구' }, '부산 서구 송도 풀'],
  [{ name: '물웅덩이 #1?&', address: null }, '가평 물웅덩이 #1?&'],
])('a search on Naver Map for %j asks for %s', (place, words) => {
  const { deepLink, webUrl } = naverSearch({ ...place, lat: 37.83, lng: 127.51 }, 'ios', 'our.app');
  expect(Object.fromEntries(new URL(deepLink).searchParams)).toEqual({ query: words, appname: 'our.app' });
  expect(decodeURIComponent(new URL(webUrl).pathname)).toBe(`/p/search/${words}`);
});
