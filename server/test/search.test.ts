import { metresBetween } from '@waterspot/core/geo/position';
import type { SearchReply } from '@waterspot/core/search/reply';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { expectCase, SEARCH_CASES } from '../../core/test/support/searchCases';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ starterSpots: true });
});
afterAll(() => server.close());

const ask = (params: Record<string, string>) => server.get<SearchReply>(`/spots/search?${new URLSearchParams(params)}`);
const namesFor = async (q: string) => (await ask({ q })).body.spots.map((spot) => spot.name);

it.each(SEARCH_CASES)('answers $query', async (expected) => {
  const { status, body } = await ask({ q: expected.query });
  expect(status).toBe(200);
  expectCase(expected, body.spots, body.point);
});

it('ranks the exact name first', async () => {
  const { spots } = (await ask({ q: '용추계곡' })).body;
  expect(spots[0]).toMatchObject({ name: '용추계곡', rank: 0 });
  expect(spots[1]!.rank).toBeGreaterThan(0);
});

it('applies the filters and counts what they hide', async () => {
  const all = (await ask({ q: '가평' })).body;
  const { body } = await ask({ q: '가평', activity: 'freedive', minDepth: '20' });
  expect(body).toMatchObject({ spots: [{ name: '가평 K26' }], total: 1, hiddenCount: all.total - 1 });
});

it('lists spots nearest to a named place first, with their distances and what it understood', async () => {
  const { body } = await ask({ q: '수원 근처 얕은 계곡', toilet: 'yes' });
  expect(body.understood).toMatchObject({ conditions: { types: ['valley'], maxDepth: 1.5 }, near: { name: '수원시' } });
  const distances = body.spots.map((spot) => spot.distanceM!);
  expect(distances).toEqual(body.spots.map((spot) => Math.round(metresBetween(body.understood.near!, spot))));
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
  expect(body.total).toBe((await server.get('/spots?type=valley&maxDepth=1.5&toilet=yes')).body.spots.length);
});

it('says what it left out, what it guessed, and that it cannot know where the user is', async () => {
  expect((await ask({ q: '양양 서핑' })).body).toMatchObject({ leftOut: ['서핑'], understood: { within: ['양양군'] } });
  expect((await ask({ q: '협제' })).body.guessed).toEqual([{ typed: '협제', meant: '협재' }]);
  const { spots, understood } = (await ask({ q: '내 주변 계곡' })).body;
  expect(understood.nearMe).toBe(true);
  expect(spots.map((spot) => spot.name)).toEqual(spots.map((spot) => spot.name).sort());
});

it('keeps to a box', async () => {
  const { body } = await ask({ q: '스노클링', bbox: '126,33,127,33.7' });
  expect(body.total).toBe((await server.get('/spots?activity=snorkel&bbox=126,33,127,33.7')).body.spots.length);
});

it('follows a spot as it is added and renamed', async () => {
  const [spot] = await server.addSpots([{ name: '푸른별소' }]);
  expect(await namesFor('푸른별')).toEqual(['푸른별소']);
  await server.updateSpot(spot!.id, { name: '은하수소' });
  expect(await namesFor('푸른별소')).toEqual([]);
  expect(await namesFor('은하수소')).toEqual(['은하수소']);
});

it('refuses a query past the limit', async () => {
  expect((await ask({ q: 'ㅇ'.repeat(100) })).status).toBe(200);
  expect((await ask({ q: 'ㅇ'.repeat(101) })).status).toBe(400);
});
