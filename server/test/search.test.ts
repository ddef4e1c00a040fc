import type { SearchReply } from '@waterspot/core/spots/query';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ starterSpots: true })));
afterAll(() => server.close());

const search = async (q: string, more = '') =>
  (await server.get<SearchReply>(`/spots/search?q=${encodeURIComponent(q)}&${more}`)).body;
const firstNames = async (q: string) => (await search(q, 'limit=10')).spots.map(({ name }) => name);

test.each([
  ['명지계곡', ['명지 계곡', ' 명지계곡 ', '명지계곡'.normalize('NFD'), 'ㅁㅈ ㄱㄱ']],
  ['명지계곡', ['명지', '명직', '명지계', '명지곅', '명지계고']],
  ['해운대해수욕장', ['ㅎㅇㄷ', 'haeundae', 'godnseo', '해운데해수욕장']],
  ['가평 K26', ['k26', 'K-26']],
  ['경포해수욕장', ['경포해변']],
])('finds %s by %j', async (name, queries) => {
  for (const query of queries) expect(await firstNames(query), query).toContain(name);
});

test.each([
  ['가평 계곡', { type: 'valley', address: expect.stringContaining('가평') }],
  ['경남 계곡', { type: 'valley', address: expect.stringMatching(/경상남도|경남/) }],
  ['제주 스노클링', { activities: expect.arrayContaining(['snorkel']), address: expect.stringContaining('제주') }],
])('%s reads region, type and activity words', async (query, expected) => {
  expect((await search(query)).spots.slice(0, 3)).toMatchObject([expected, expected, expected]);
});

test.each(['37.5, 127.25', '37.5/127.25', '37.5° N, 127.25° E', '37 30 00 N 127 15 00 E'])(
  '%s is a point',
  async (q) => {
    const { point, spots } = await search(q, 'limit=5');
    expect([point, spots.length]).toEqual([{ lat: 37.5, lng: 127.25 }, 5]);
  },
);

test('takes symbols as plain text', async () => {
  for (const query of ['%', '_', '']) expect(await search(query)).toEqual({ spots: [], total: 0, hiddenCount: 0 });
  const bracketed = await firstNames('(');
  expect(bracketed.filter((name) => name.includes('('))).toHaveLength(10);
});

test('says how many matches the limit and the filters leave out', async () => {
  const { spots, total } = await search('계곡');
  expect(spots).toHaveLength(50);
  const ranks = (await search('계곡', 'limit=1000')).spots.map(({ rank }) => rank);
  expect(ranks).toHaveLength(total);
  expect(ranks).toEqual([...ranks].sort((a, b) => a - b));

  for (const filter of ['type=valley', 'activity=play', 'maxDepth=2', 'bbox=126,33,127,34']) {
    expect(await search('k26', filter)).toEqual({ spots: [], total: 0, hiddenCount: 1 });
  }
});

test('follows new and hidden spots', async () => {
  const [spot] = await server.addSpots([{ name: '뿌잉뿌잉소' }]);
  expect(await firstNames('뿌잉뿌잉소')).toEqual(['뿌잉뿌잉소']);
  await server.updateSpot(spot.id, { hidden: true });
  expect(await search('뿌잉뿌잉소')).toMatchObject({ spots: [], hiddenCount: 0 });
});

test.each([
  ['', 'q'],
  [`q=${'a'.repeat(101)}`, 'q'],
  ['q=a&limit=0', 'limit'],
  ['q=a&minDepth=5&maxDepth=1', 'minDepth'],
])('refuses ?%s, naming %s', async (query, name) => {
  const { status, body } = await server.get(`/spots/search?${query}`);
  expect([status, body.message]).toEqual([400, expect.stringMatching(`^${name}: `)]);
});
