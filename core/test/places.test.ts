import { expect, it } from 'vitest';
import { isInKorea } from '../src/geo/position';
import { readAddress } from '../src/places/address';
import { coastOf } from '../src/places/coasts';
import { localityOf, townLabel, townshipLabel } from '../src/places/locality';
import { provinceNamed, PROVINCES } from '../src/places/provinces';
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
    expect(townLabel(town, 'en')).toMatch(/^(?:[A-Z][a-z]+-(?:si|gun|gu) ?)+$|^Sejong$/);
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
  ['경기도 가평군 청평면 고재길 262-57', '가평 청평면', 'Cheongpyeong-myeon, Gapyeong'],
  ['제주특별자치도 제주시 한림읍 협재리 2497-1', '제주 한림읍', 'Hallim-eup, Jeju'],
  ['경상북도 봉화 소천 고선리 559', '봉화 소천면', 'Socheon-myeon, Bonghwa'],
  ['강원도 횡성 횡성 궁천리 10-4', '횡성 횡성읍', 'Hoengseong-eup, Hoengseong'],
  ['경북 포항시 남구 구룡포읍', '포항 구룡포읍', 'Guryongpo-eup, Pohang'],
  ['강원특별자치도 강릉시 창해로 514 (안현동)', '강릉 안현동', 'Anhyeon-dong, Gangneung'],
  ['강원도 고성군 죽왕면', '강원 고성 죽왕면', 'Jugwang-myeon, Goseong, Gangwon'],
  ['함양군 마천면', '함양 마천면', 'Macheon-myeon, Hamyang'],
  ['세종특별자치시 금남면', '세종 금남면', 'Geumnam-myeon, Sejong'],
  ['서울특별시 송파구 올림픽로 424', '서울 송파구', 'Songpa-gu, Seoul'],
  ['광주광역시 광산구 남부대길 25', '광주 광산구', 'Gwangsan-gu, Gwangju'],
  ['인천광역시 영종구 을왕동', '인천 영종구', 'Yeongjong-gu, Incheon'],
  ['강원도 고성군', '강원 고성군', 'Goseong-gun, Gangwon'],
])('takes %s at its word, wherever the pin is', (address, korean, english) => {
  expect(localityOf({ ...IN_GAPYEONG, address }, 'ko')).toEqual({ label: korean, near: false });
  expect(localityOf({ ...IN_GAPYEONG, address }, 'en').label).toBe(english);
});

it.each([null, '다리 밑', '고성군 어딘가', '경기도 가평군', '가평군 가화로 100 101동'])(
  'says only "near" of the township for the address %s',
  (address) => {
    expect(localityOf({ ...IN_GAPYEONG, address }, 'ko')).toEqual({ label: '가평 가평읍', near: true });
  },
);

it('names no township far out at sea, and no Korean town for a spot that was stored abroad', () => {
  expect(localityOf({ lat: 36.72, lng: 129.73 }, 'ko')).toEqual({ label: '경북 울진군', near: true });
  expect(localityOf({ lat: 33.59, lng: 130.4 }, 'en')).toEqual({ label: 'Outside Korea', near: false });
});

it('calls a big city by its name alone in English', () => {
  const label = (province, name) => townLabel({ ...IN_GAPYEONG, province: provinceNamed(province), name }, 'en');
  expect([label('서울', '서울시'), label('광주', '광주시'), label('경기', '광주시')]).toEqual([
    'Seoul',
    'Gwangju',
    'Gwangju-si',
  ]);
});

it('reads the address of every starter spot, and the township of most', () => {
  expect(starterSpots.filter((spot) => !readAddress(spot.address))).toEqual([]);
  expect(starterSpots.filter((spot) => localityOf(spot, 'ko').near).length).toBeLessThan(starterSpots.length / 10);
});

it.each([
  ['east', ['송정해수욕장', '경포해수욕장', '왕돌초']],
  ['south', ['해운대해수욕장', '신지명사십리', '구조라']],
  ['west', ['대천해수욕장', '을왕리해수욕장', '가마미해수욕장']],
  ['jeju', ['협재해수욕장', '함덕해수욕장']],
])('finds the %s coast', (coast, names) => {
  const named = (name) => starterSpots.find((spot) => spot.name.replaceAll(' ', '').startsWith(name));
  expect(names.map((name) => coastOf(named(name)))).toEqual(names.map(() => coast));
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
