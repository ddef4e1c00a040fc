import { expect, it } from 'vitest';
import { isInKorea } from '../src/geo/position';
import { localityOf, townLabel, townshipLabel } from '../src/places/locality';
import { PROVINCES } from '../src/places/provinces';
import { TOWNS } from '../src/places/towns';
import { TOWNSHIPS, townshipsOf } from '../src/places/townships';
import { romanName } from '../src/search/romanName';
import { starterSpots } from './support/starterSpots';

const IN_GAPYEONG = { lat: 37.85, lng: 127.5 };

it('has towns in Korea for each of the 16 provinces, with English labels', () => {
  expect(new Set(TOWNS.map((town) => town.province))).toEqual(new Set(PROVINCES));
  expect(PROVINCES).toHaveLength(16);
  for (const town of TOWNS) {
    expect(isInKorea(town)).toBe(true);
    expect(townLabel(town, 'en')).toMatch(/^(?:[A-Z][a-z]+-(?:si|gun|gu) ?)+$/);
  }
});

it('has townships in every town, with English labels', () => {
  expect(TOWNSHIPS).toHaveLength(2865);
  expect(TOWNS.filter((town) => townshipsOf(town).length === 0)).toEqual([]);
  expect(TOWNSHIPS.filter((township) => /[가-힣]|undefined/.test(townshipLabel(township, 'en')))).toEqual([]);
  const aewol = TOWNSHIPS.find(({ name }) => name === '애월읍')!;
  expect([aewol.town.name, townshipLabel(aewol, 'en')]).toEqual(['제주시', 'Aewol-eup']);
});

it.each([
  ['경기도 가평군 청평면 고재길 262-57', '경기 가평군', 'Gapyeong-gun, Gyeonggi'],
  ['경상북도 봉화 소천 고선리 559', '경북 봉화군', 'Bonghwa-gun, Gyeongbuk'],
  ['강원도 고성군', '강원 고성군', 'Goseong-gun, Gangwon'],
  ['함양군 마천면', '경남 함양군', 'Hamyang-gun, Gyeongnam'],
  ['세종특별자치시 금남면', '세종 세종시', 'Sejong-si, Sejong'],
])('shortens %s', (address, korean, english) => {
  expect(localityOf({ ...IN_GAPYEONG, address }, 'ko')).toEqual({ label: korean, near: false });
  expect(localityOf({ ...IN_GAPYEONG, address }, 'en').label).toBe(english);
});

it.each([null, '다리 밑', '고성군 어딘가'])('falls back on the nearest town for the address %s', (address) => {
  expect(localityOf({ ...IN_GAPYEONG, address }, 'ko')).toEqual({ label: '경기 가평군', near: true });
});

it('reads the address of every starter spot', () => {
  expect(starterSpots.filter((spot) => localityOf(spot, 'ko').near)).toEqual([]);
});

it.each([
  ['해운대해수욕장', 'Haeundae Beach'],
  ['명지계곡', 'Myeongji Valley'],
  ['광안리해수욕장', 'Gwangalli Beach'],
  ['을왕리해수욕장', 'Eurwangni Beach'],
  ['설악해변', 'Seorak Beach'],
  ['묵호', 'Mukho'],
  ['가평 K26', 'Gapyeong K26'],
  ['거진11리해변', 'Geojin 11-ri Beach'],
  ['용추계곡(가평)', 'Yongchu Valley (Gapyeong)'],
  ['궁촌해변(궁촌해수욕장)', 'Gungchon Beach'],
  ['문섬 스쿠버 포인트', 'Munseom Scuba Point'],
])('romanises %s as %s', (name, roman) => {
  expect(romanName(name)).toBe(roman);
});
