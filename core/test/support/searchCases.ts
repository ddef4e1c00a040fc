import { expect } from 'vitest';
import type { Position } from '../../src/geo/position';
import type { Spot } from '../../src/spots/spot';

type Found = Pick<Spot, 'name' | 'type' | 'activities' | 'address'>;

/** What a query must find among the starter spots, through the matcher, the API and the app alike. */
export interface SearchCase {
  query: string;
  /** The name of the first result. */
  first?: string;
  /** A name among the first `FIRST_RESULTS`. */
  among?: string;
  /** There are results, and this holds for all of them. */
  every?: (spot: Found) => boolean;
  point?: Position;
  none?: true;
}

export const FIRST_RESULTS = 5;

function cases(queries: string[], outcome: Omit<SearchCase, 'query'>): SearchCase[] {
  return queries.map((query) => ({ query, ...outcome }));
}

function allIn(place: string, trait: string): Pick<SearchCase, 'every'> {
  return {
    every: (spot) => !!spot.address?.includes(place) && [spot.type, ...spot.activities].some((own) => own === trait),
  };
}

export const SEARCH_CASES: SearchCase[] = [
  ...cases(['명지 계곡', ' 명지계곡 ', '명지계곡'.normalize('NFD'), '계곡 명지', '가평 명지'], { first: '명지계곡' }),
  ...cases(['ㅁ', '며', '명'], { every: (spot) => /[마-밓]/.test(spot.name + spot.address) }),
  ...cases(['명ㅈ', '명지', '명직', '명지계', '명지곅', '명지계고'], { among: '명지계곡' }),
  ...cases(['ㅁㅈ ㄱㄱ', 'myeongji valley'], { first: '명지계곡' }),
  ...cases(['ㅎㅇㄷ', '행ㄷ', '부산 해운대', '해운대 부산'], { first: '해운대해수욕장' }),
  ...cases(['ㅄ ㅅㅈ', 'ㅂㅅ ㅅㅈ'], { first: '부산 사직 다이빙풀' }),
  ...cases(['k26', 'K-26', 'Ｋ２６', 'ㅏ26', '경기도 가평군 청평면 고재길 262-57'], { first: '가평 K26' }),
  ...cases(['경포해변', '경포 비치', '경포햅', '강릉경포해변', '경포대', '경포대해수욕장'], { first: '경포해수욕장' }),
  { query: '송정해변', first: '송정해변', among: '송정해수욕장' },
  ...cases(['가평 계곡', '가평계곡', '계곡 가평군', 'Gapyeong valley', '가평 게곡'], allIn('가평군', 'valley')),
  ...cases(['경남 계곡', '경상남도 계곡', 'south gyeongsang valleys'], allIn('경상남도', 'valley')),
  ...cases(['강원도 계곡', '강원특별자치도 계곡'], allIn('강원', 'valley')),
  ...cases(['전라북도 계곡', '전북 계곡'], allIn('전북', 'valley')),
  ...cases(['전라남도 해변', '전남 바다'], allIn('전남광주', 'sea')),
  ...cases(
    ['제주 스노클링', '제주도스노클링', '제주 스노', 'jeju snorkeling', 'snorkelling on Jeju island', 'cheju snorkel'],
    allIn('제주', 'snorkel'),
  ),
  ...cases(['서울 프리다이빙', 'diving pool seoul'], allIn('서울', 'pool')),
  ...cases(['haeundae', 'Haeundae Beach', 'godnseo', 'Godnseo', 'haeundea'], { first: '해운대해수욕장' }),
  ...cases(['해운데해수욕장', '해운데 해변', '해ㅜㄴ대'], { first: '해운대해수욕장' }),
  ...cases(['협제', 'hyupjae'], { first: '협재해수욕장' }),
  ...cases(['gwangalli', 'kwanganri'], { first: '광안리해수욕장' }),
  { query: 'deep station', first: '딥스테이션' },
  ...cases(
    [
      '37.5, 127.25',
      '37.5/127.25',
      '37.5° N, 127.25° E',
      '37 30 00 N 127 15 00 E',
      '127.25 37.5',
      'SOS – lat 37.50000, lng 127.25000 – via the app',
    ],
    { point: { lat: 37.5, lng: 127.25 }, first: '엄미리계곡' },
  ),
  ...cases(['제주에서 스노클링', '스노클링 제주도에서 🤿'], allIn('제주', 'snorkel')),
  ...cases(['수원 근처 계곡', 'valleys near suwon'], { first: '고기리계곡' }),
  { query: '애월 근처 스노클링', first: '한담해변', among: '곽지해수욕장' },
  { query: '수도권 계곡', every: (spot) => spot.type === 'valley' && /^(서울|인천|경기)/.test(spot.address!) },
  { query: '양양 서핑', every: (spot) => spot.address!.includes('양양') },
  { query: '(', every: (spot) => spot.name.includes('(') },
  ...cases(['%', '_', '<b>', '.*', '쀍뷁', '🏊'], { none: true }),
];

export function expectCase(expected: SearchCase, spots: readonly Found[], point: Position | null | undefined): void {
  const names = spots.map((spot) => spot.name);
  expect(point ?? undefined).toEqual(expected.point);
  expect(names.length === 0).toBe(expected.none === true);
  if (expected.first) expect(names[0]).toBe(expected.first);
  if (expected.among) expect(names.slice(0, FIRST_RESULTS)).toContain(expected.among);
  if (expected.every) expect(spots.filter((spot) => !expected.every!(spot))).toEqual([]);
}
