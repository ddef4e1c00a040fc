import { disassemble } from 'es-hangul';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metresBetween } from '../src/geo/position';
import { FIRST_SYLLABLE, keysOf, LAST_SYLLABLE } from '../src/search/hangul';
import { orderHits } from '../src/search/hits';
import { romanName } from '../src/search/romanName';
import { createSpotSearch } from '../src/search/spotSearch';
import { listSuggestions, meaningOfEnter } from '../src/search/suggestions';
import { forEachNeed, NO_FILTER, spotTest, type SpotFilter } from '../src/spots/filter';
import { ACTIVITIES, SPOT_TYPES, type Spot } from '../src/spots/spot';
import { keystrokesOf } from './support/keystrokes';
import { expectCase, SEARCH_CASES } from './support/searchCases';
import { starterSpots } from './support/starterSpots';

const SEOUL = { lat: 37.5665, lng: 126.978 };
const BUSAN = { lat: 35.1796, lng: 129.0756 };
const search = createSpotSearch(starterSpots);
const everything = { limit: starterSpots.length };

const spotNamed = (name: string, more: Partial<Spot> = {}): Spot => ({ ...starterSpots[0]!, id: name, name, ...more });
const namesFor = (spots: Spot[], query: string) =>
  createSpotSearch(spots)
    .find(query)
    .hits.map((hit) => hit.spot.name);

describe('the starter spots', () => {
  it.each(SEARCH_CASES)('answer $query', (expected) => {
    for (const near of [null, SEOUL, BUSAN]) {
      const { hits, point } = search.find(expected.query, { near });
      expectCase(
        expected,
        hits.map((hit) => hit.spot),
        point,
      );
    }
  });

  it('keep 명지계곡 among the matches from its first letter', () => {
    for (const typed of keystrokesOf('명지계곡')) {
      expect(search.find(typed, everything).hits.map((hit) => hit.spot.name)).toContain('명지계곡');
    }
  });

  it('are each first for their own name, and found by the romanised name shown', () => {
    for (const spot of starterSpots) {
      expect(
        search
          .find(spot.name)
          .hits.filter((hit) => hit.rank === 0)
          .map((hit) => hit.spot),
      ).toContain(spot);
      expect(
        search.find(romanName(spot.name), everything).hits.map((hit) => hit.spot),
        spot.name,
      ).toContain(spot);
    }
  });
});

describe('typing a name', () => {
  const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCharCode(code));
  const piece = fc.oneof(
    { weight: 5, arbitrary: syllable },
    fc.constantFrom(' ', '(', '-', '2', 'K', '해변', '비치', '계곡'),
  );
  const coined = fc
    .tuple(syllable, fc.array(piece, { maxLength: 7 }))
    .map(([first, rest]) => spotNamed(first + rest.join('')));

  it('finds any spot at each keystroke', () => {
    fc.assert(
      fc.property(fc.oneof(fc.constantFrom(...starterSpots), coined), (spot) => {
        const own = createSpotSearch([spot, spotNamed('다른 곳')]);
        for (const typed of keystrokesOf(spot.name)) {
          const hit = own.find(typed).hits.find((other) => other.spot === spot);
          expect(hit?.rank, typed).toBeLessThanOrEqual(3);
        }
      }),
      { numRuns: 600 },
    );
  });
});

describe('order', () => {
  it('puts the exact name before prefixes, and those before the rest', () => {
    const spots = ['큰용소', '가평 용소', '용솟골', '용소폭포', '용소'].map((name) => spotNamed(name));
    expect(namesFor(spots, '용소')).toEqual(['용소', '용소폭포', '용솟골', '가평 용소', '큰용소']);
  });

  it('puts the nearer of equals first, before the limit applies', () => {
    const valleys = starterSpots.filter((spot) => spot.type === 'valley');
    const nearest = valleys.sort((a, b) => metresBetween(BUSAN, a) - metresBetween(BUSAN, b)).slice(0, 5);
    const { hits, total } = search.find('계곡', { near: BUSAN, limit: 5 });
    expect(hits.map((hit) => hit.spot)).toEqual(nearest);
    expect(total).toBe(valleys.length);
  });

  it('is the same when the phone sorts a reply that was made without its position', () => {
    const reply = search.find('용', everything).hits;
    expect(orderHits(reply, { from: SEOUL, deepestFirst: false }, 10)).toEqual(
      search.find('용', { near: SEOUL, limit: 10 }).hits,
    );
  });

  it('is that of a plain sort, from anywhere and under any limit', () => {
    const near = fc.option(
      fc.record({ lat: fc.double({ min: 30, max: 41, noNaN: true }), lng: fc.constantFrom(-118, 126, 127.5, 129.3) }),
    );
    const query = fc.constantFrom('계곡', '바다', 'ㅅ', '스쿠버', '제주', 'deepest');
    fc.assert(
      fc.property(query, near, fc.integer({ min: 1, max: 60 }), (query, near, limit) => {
        const all = search.find(query, { ...everything, near });
        expect(search.find(query, { near, limit }).hits).toEqual(orderHits(all.hits, all.order, limit));
      }),
    );
  });

  it('forgives a slip only when nothing matches as typed', () => {
    expect(namesFor([spotNamed('해운대'), spotNamed('해운데')], '해운데')).toEqual(['해운데']);
  });
});

describe('the filter', () => {
  const filter: SpotFilter = { ...NO_FILTER, types: ['pool'] };

  it('has the matches that it turns away counted', () => {
    const all = search.find('가평').total;
    expect(search.find('가평', { filter })).toMatchObject({ total: 1, hiddenCount: all - 1 });
  });

  it('names a hidden match, and does not make it look like a slip', () => {
    expect(search.find('명지계곡', { filter })).toMatchObject({
      hits: [],
      hidden: [{ spot: { name: '명지계곡' } }],
      hiddenCount: 1,
      reading: { guesses: [] },
    });
  });

  it('applies beside the query, unless the query is to replace its groups', () => {
    expect(search.find('가평 계곡', { filter }).total).toBe(0);
    expect(search.find('가평 계곡', { filter, queryOverridesFilter: true }).total).toBe(search.find('가평 계곡').total);
  });

  it('lets through exactly the spots that it does on the map', () => {
    const depth = fc.option(fc.constantFrom(0.5, 1.5, 5, 20));
    const filters = fc.record({
      activities: fc.subarray([...ACTIVITIES]),
      types: fc.subarray([...SPOT_TYPES]),
      minDepth: depth,
      maxDepth: depth,
      ...forEachNeed(() => fc.boolean()),
      only: fc.option(fc.subarray(starterSpots.slice(0, 300)).map((spots) => new Set(spots.map(({ id }) => id)))),
    });
    fc.assert(
      fc.property(filters, (filter) => {
        const { hits, total, hiddenCount } = search.find('근처', { ...everything, filter });
        expect(new Set(hits.map(({ spot }) => spot.id))).toEqual(
          new Set(starterSpots.filter(spotTest(filter)).map(({ id }) => id)),
        );
        expect(total + hiddenCount).toBe(starterSpots.length);
      }),
    );
  });
});

it('lists every match without ranking', () => {
  expect(new Set(search.matches('가평'))).toEqual(new Set(search.find('가평', everything).hits.map((hit) => hit.spot)));
});

describe('places to go to', () => {
  const placesFor = (query: string, near = SEOUL) =>
    search.find(query, { near }).destinations.places.map(({ name, towns }) => `${towns[0]!.province.short} ${name}`);

  it.each([
    ['가평', '경기 가평군'],
    ['가펴', '경기 가평군'],
    ['Gapyeong-gun', '경기 가평군'],
    ['포항', '경북 포항시'],
    ['분당', '경기 성남시 분당구'],
    ['부산광역시', '부산 부산시'],
    ['부산 중구', '부산 중구'],
    ['울릉도', '경북 울릉군'],
    ['애월', '제주 애월읍'],
    ['Aewol-eup', '제주 애월읍'],
    ['청평', '경기 청평면'],
    ['역삼동', '서울 역삼동'],
    ['제주도', '제주 제주특별자치도'],
    ['Cheju', '제주 제주특별자치도'],
    ['Tonghae', '강원 동해시'],
    ['남해', '경남 남해군'],
  ])('offers for %s first %s', (query, place) => {
    expect(placesFor(query)[0]).toBe(place);
  });

  it('offers both of two that share a name, the nearer first', () => {
    expect(placesFor('고성')).toEqual(['강원 고성군', '경남 고성군']);
    expect(placesFor('고성', BUSAN)).toEqual(['경남 고성군', '강원 고성군']);
    expect(placesFor('경남 고성')).toEqual(['경남 고성군']);
  });

  it('offers none when the query asks for spots, but for namesakes to choose between', () => {
    expect(placesFor('가평 계곡')).toEqual([]);
    expect(listSuggestions(search.find('고성 스쿠버')).filter(({ kind }) => kind === 'namesake')).toHaveLength(2);
    expect(listSuggestions(search.find('가평 양평 계곡')).filter(({ kind }) => kind === 'namesake')).toEqual([]);
  });

  it('finds a spot without a usable address by the county that it is in', () => {
    const spots = [null, '다리 밑'].map((address, at) =>
      spotNamed(`숨은 소${at}`, { address, lat: 37.83, lng: 127.5 }),
    );
    expect(createSpotSearch(spots).find('가평')).toMatchObject({ total: 2, reading: { parts: [{ kind: 'within' }] } });
  });
});

it.each([
  ['가평', '가평군'],
  ['대전', '대전시'],
  ['속초', '속초시'],
  ['청평', '청평면'],
  ['성산', '성산읍'],
  ['제주도', '제주특별자치도'],
  ['해운대', '해운대해수욕장'],
  ['haeundae beach', '해운대해수욕장'],
  ['협재', '협재해수욕장'],
  ['명지', '명지계곡'],
  ['포천계곡', '포천계곡'],
  ['k26', '가평 K26'],
  ['포천 계곡', 'ask'],
  ['용추', 'ask'],
  ['고성 스쿠버', 'ask'],
  ['얕은 해수욕장', 'ask'],
  ['홍대', 'showGuess'],
  ['쀍뷁', null],
])('takes Enter on %s for %s', (query, expected) => {
  const meaning = meaningOfEnter(search.find(query, { near: SEOUL }));
  expect(meaning?.spot?.name ?? meaning?.place?.name ?? meaning).toBe(expected);
});

describe('the index', () => {
  it('reads no spot until it is needed', () => {
    const untouchable = new Proxy(starterSpots[0]!, { get: () => expect.unreachable() });
    expect(createSpotSearch([untouchable]).find('').hits).toEqual([]);
  });

  it('gives the same answers before, while and after it is prepared', () => {
    const sliced = createSpotSearch(starterSpots.map((spot) => ({ ...spot })));
    do expect(sliced.find('haeundae')).toEqual(search.find('haeundae'));
    while (!sliced.prepare());
  });

  it('follows a renamed spot', () => {
    const before = spotNamed('옛이름');
    expect(namesFor([before], '옛이름')).toEqual(['옛이름']);
    expect(namesFor([{ ...before, name: '새소' }], '옛이름')).toEqual([]);
  });
});

it('answers any text with well-ordered hits', () => {
  const awkward = fc.constantFrom(
    ...'ㄱㅄㅏㅢㆍ가값해변 \n|\\^$.*+?()[]{}-aeKR37°\0\ud83d',
    '계곡',
    '제주',
    'beach',
    '근처',
    '없는',
    '5m',
    'near',
    'constructor',
  );
  const texts = fc.oneof(
    fc.string({ unit: awkward, maxLength: 100, size: 'max' }),
    fc.string({ unit: awkward, maxLength: 5 }),
    fc.string({ unit: 'binary' }),
    fc.string(),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const { hits, total } = search.find(text, { near: SEOUL });
      expect(hits).toHaveLength(Math.min(total, 20));
      expect(hits.map((hit) => hit.rank)).toEqual(hits.map((hit) => hit.rank).sort((a, b) => a - b));
      expect(romanName(text)).not.toMatch(/[가-힣]|undefined/);
    }),
    { numRuns: 1000 },
  );
});

it('knows the keys of every syllable', () => {
  const codes = Array.from({ length: LAST_SYLLABLE - FIRST_SYLLABLE + 1 }, (_, at) => FIRST_SYLLABLE + at);
  const syllables = String.fromCharCode(...codes);
  expect(keysOf(syllables)).toBe(disassemble(syllables));
});
