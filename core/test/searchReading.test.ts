import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metresBetween } from '../src/geo/position';
import { coastOf } from '../src/places/coasts';
import { reworded } from '../src/search/reading/reading';
import { createSpotSearch } from '../src/search/spotSearch';
import { NO_FILTER, spotTest } from '../src/spots/filter';
import { keystrokesOf } from './support/keystrokes';
import { starterSpots } from './support/starterSpots';

const SEOUL = { lat: 37.5665, lng: 126.978 };
const search = createSpotSearch(starterSpots);
const find = (query: string) => search.find(query, { near: SEOUL, limit: starterSpots.length });
const spotsFor = (query: string) => find(query).hits.map(({ spot }) => spot);

/** A reading in a line, in an order that does not depend on the query's. */
function summary(query: string) {
  const { parts, conditions, leftOut, guesses } = find(query).reading;
  return [
    ...Object.entries(conditions).flatMap(([name, value]) =>
      value === null ? [] : value === true ? name : Array.isArray(value) ? value : `${name}=${value}`,
    ),
    ...parts.flatMap((part) => {
      if (part.kind === 'near') return `near:${part.place?.name ?? 'me'}`;
      if (part.kind === 'within')
        return [...part.places.map(({ name }) => name), ...part.coasts].map((name) => `in:${name}`);
      return part.kind === 'name' ? `name:${part.text}` : [];
    }),
    ...leftOut.map((words) => `out:${words.replaceAll(' ', '')}`),
    ...guesses.map(({ meant }) => `guess:${meant}`),
  ].sort();
}

const READINGS: [reading: string, ...queries: string[]][] = [
  ['valley near:서울시', '서울 근교 계곡', 'valleys near seoul', '계곡 서울에서 가까운 곳', '서울근처계곡추천'],
  ['valley near:me', '내 주변 계곡', '내주변계곡', '여기서 가까운 계곡', 'show me the nearest valley'],
  ['pool near:me', 'pools near me', '집 근처 수영장'],
  ['sea near:부산시', 'a beach near Busan', 'Where is the closest beach to Pusan?'],
  ['snorkel near:애월읍', '애월 근처 스노클링', 'snorkeling nearest to my hotel in Aewol'],
  ['snorkel near:협재해수욕장', '협재 근처 스노클링', '협재 해수욕장 주변 스노클링'],
  ['valley near:서울시 in:강원특별자치도', '서울에서 가까운 강원도 계곡'],
  ['scuba near:성산읍', '성산 근처 스쿠버'],
  ['sea near:서울시', '서울에서 멀지 않은 바다', '서울 해변'],
  ['valley near:수원시', '수원 계곡', '수원의 계곡'],
  [
    'valley maxDepth=1.5',
    '얕은 계곡',
    'shallow valley',
    '아이랑 가기 좋은 계곡',
    '깊지 않은 계곡',
    'kid-friendly streams',
  ],
  ['valley maxDepth=0.5', '50cm 계곡', '아기랑 수심 0.5미터 이하 계곡', 'valleys no deeper than 0.5 m'],
  ['pool minDepth=20', '수심 20m 이상 풀', '20미터 넘는 다이빙풀', 'pools deeper than 20 metres', '20m+ 잠수풀'],
  ['pool minDepth=5 maxDepth=10', '5~10m 다이빙풀', 'pools between 5 and 10 m'],
  ['valley parking', '주차 가능한 계곡', '계곡 주차되는 데'],
  ['sea toilet parking', '화장실이랑 주차장 있는 해수욕장', 'beaches with toilets and parking'],
  ['valley managed', '관리되는 계곡'],
  ['snorkel in:east', '동해안 스노클링', 'east coast snorkeling'],
  ['sea in:west', '서해 해수욕장'],
  ['sea in:경상북도 in:east', '경북 동해안 해수욕장', '경북 동해 바다'],
  ['valley in:가평군', '가평의 계곡', '가평에 있는 계곡 🏊', '계곡은 가평', 'rkvud rPrhr'],
  ['valley in:가평군 in:양평군', '가평이나 양평 계곡'],
  ['freedive sea valley in:제주특별자치도', 'open-water freediving on Jeju'],
  ['sea in:한림읍', '한림읍 해수욕장'],
  ['name:사천진 in:강릉시', '강릉 사천진'],
  ['in:양양군 out:서핑', '양양 서핑', '양양에서서핑하기좋은곳'],
  ['valley out:쀍뷁', '쀍뷁 계곡'],
  ['valley out:쀍', '계곡 쀍'],
  ['valley out:남이섬', '남이섬 근처 계곡'],
  ['valley near:설악산', '설악산 근처 계곡', '설악산계곡', 'valleys in Seoraksan National Park'],
  ['valley near:지리산', '지리산 계곡', '지리산 국립공원 계곡'],
  ['sea near:인천공항', '인천공항 근처 해수욕장', '인천 국제공항 바다', 'beach near Incheon Airport'],
  ['valley near:서울시 name:지리산', '서울에서 가까운 지리산 계곡'],
  ['valley near:일산', '일산에서 가까운 계곡', 'valleys near ilsan'],
  ['valley near:마산', '마산 근처 계곡'],
  ['valley near:일산동', '울산 일산 근처 계곡'],
  ['sea in:대부동', '대부도 바다'],
  ['valley near:여의동', '여의도 근처 계곡'],
  ['valley near:me', '우리 동네 계곡', '집앞 계곡'],
  ['freedive sea', '해양 프리다이빙', '프리다이빙 해양실습'],
  ['valley out:주차안되는', '주차 안 되는 계곡'],
  ['valley out:바다말고', '바다 말고 계곡'],
  ['sea out:withoutparking', 'beach without parking'],
  ['sea out:아이', '아이와 함께 가기 좋은 해수욕장'],
  ['valley near:서울시 out:1시간', '서울에서 1시간 거리 계곡'],
  ['valley in:가평군 guess:계곡', '가평 게곡'],
  ['valley near:수원시 guess:수원', '수언 근처 계곡'],
  ['pool near:강남구 guess:강남', '강남역 근처 다이빙풀'],
];

describe.each(READINGS)('%s', (reading, ...queries) => {
  it.each(queries)('is how %s reads', (query) => {
    expect(summary(query)).toEqual(reading.split(' ').sort());
  });
});

it.each(['강촌', '홍대', '판교역', '해운데해수욕장', 'hyupjae'])('labels its guess at %s', (query) => {
  expect(find(query).reading.guesses).toHaveLength(1);
});

it('lists a coast, and for 동해 the town before it', () => {
  const spots = spotsFor('동해 해수욕장');
  expect(new Set(spots)).toEqual(
    new Set(starterSpots.filter((spot) => spot.type === 'sea' && coastOf(spot) === 'east')),
  );
  const inTown = spots.map((spot) => spot.address!.includes('동해시'));
  expect(inTown.lastIndexOf(true)).toBe(inTown.indexOf(false) - 1);
});

it('puts the deepest first when asked for it', () => {
  const depths = spotsFor('the deepest pool near Seoul').map((spot) => spot.depthM!);
  expect(depths).toEqual([...depths].sort((a, b) => b - a));
});

it.each(['수원 근처 얕은 계곡', '제주도에서 스노클링', 'valleys near seoul'])(
  'has results at each keystroke of %s',
  (query) => {
    expect(keystrokesOf(query).filter((typed) => search.find(typed).total === 0)).toEqual([]);
  },
);

describe('a query made of parts', () => {
  const place = fc.constantFrom(
    '수원 근처',
    '대전에서 가까운',
    '애월 주변',
    '강원도',
    '제주에서',
    '가평의',
    '동해안',
    '경남',
  );
  const kind = fc.constantFrom('계곡', '해수욕장', '스노클링', '다이빙풀', '물놀이');
  const facts = fc.subarray(['얕은', '주차 가능한', '화장실 있는', '추천', '가볼만한 곳']);
  const parts = fc.tuple(place, kind, facts).map((chosen) => chosen.flat());

  it('reads the same in any order, with or without spaces', () => {
    const shuffled = parts.chain((list) =>
      fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
    );
    fc.assert(
      fc.property(shuffled, ([list, other]) => {
        expect(summary(other.join('').replaceAll(' ', ''))).toEqual(summary(list.join(' ')));
      }),
      { numRuns: 300 },
    );
  });

  it('finds what its conditions and words give on the map, nearest to its place first', () => {
    fc.assert(
      fc.property(parts, (list) => {
        const { reading, hits, order } = find(list.join(' '));
        const onMap = (reading.words ? search.matches(reading.words) : starterSpots).filter(
          spotTest({ ...NO_FILTER, ...reading.conditions }),
        );
        expect(hits.map(({ spot }) => spot.id).sort()).toEqual(onMap.map(({ id }) => id).sort());
        const metres = hits.map(({ spot }) => metresBetween(order.from!, spot));
        expect(metres).toEqual([...metres].sort((a, b) => a - b));
      }),
      { numRuns: 300 },
    );
  });

  it('keeps its other conditions when one is taken back', () => {
    fc.assert(
      fc.property(parts, fc.nat(), (list, pick) => {
        const { reading } = find(list.join(' '));
        const part = reading.parts[pick % reading.parts.length]!;
        const asked = (all: typeof reading.parts) => all.filter(({ kind }) => kind === 'condition');
        expect(asked(find(reworded(reading, part)).reading.parts)).toEqual(
          asked(reading.parts.filter((other) => other !== part)),
        );
      }),
    );
  });
});
