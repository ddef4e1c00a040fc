import { SPOT_LIMITS } from '@waterspot/core/spots/fields';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { importSpots } from '../src/import/importSpots';
import { parseSpotFile } from '../src/import/readSpotFile';
import { loadStarterSpots } from '../src/starter/loadStarterSpots';
import { uploadPhoto } from './support/media';
import { addMember, clientOf, type TestMember } from './support/members';
import { decide, reportByMany } from './support/moderation';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
let [ana, bo, operator]: TestMember[] = [];
beforeEach(async () => {
  server = await startTestServer();
  server.clock.set('2027-07-17T09:00:00+09:00');
  [ana, bo, operator] = [
    await addMember(server),
    await addMember(server),
    await addMember(server, { role: 'operator' }),
  ];
});
afterEach(() => server.close());

/** Each spot is `name,lat,depthM,hasParking,hazards`, and each retired one `name,lat,sameAs`. */
const csv = (spots: string[]) =>
  [
    'name,lat,depthM,hasParking,hazards,lng,type,activities,source',
    ...spots.map((row) => `${row},127.5,valley,play,MOIS`),
  ].join('\n');
const load = (spots: string[], retired: string[] = []) =>
  loadStarterSpots(server.context, {
    spots: csv(spots),
    retired: ['name,lat,sameAs,lng', ...retired.map((row) => `${row},127.5`)].join('\n'),
  });
const operatorImports = async (spots: string[]) =>
  importSpots(server.context, (await parseSpotFile(Buffer.from(csv(spots)))).spots, { update: true });
const listed = async () => (await server.get('/spots')).body.spots;
const ids = async (): Promise<string[]> => (await listed()).map(({ id }) => id);

const ask = async (id: string, changes: object) =>
  (await ana.post(`/spots/${id}/edit-requests`, { changes, reason: 'I was there today' })).body;
const correct = async (id: string, changes: object) =>
  operator.post(`/operator/edit-requests/${(await ask(id, changes)).id}`, { status: 'approved' });

describe('a new list', () => {
  test('adds spots and changes each field that nobody else has', async () => {
    await load(['One,37.1,1,yes,Stock', 'Two,37.2,1,yes,Stock', 'Three,37.3,1,yes,Stock']);
    const [, two] = await ids();
    await correct(two, { name: 'Renamed', depthM: 9 });
    await correct(two, { hazards: 'Rocks' });
    await operatorImports(['Three,37.3,7,yes,Stock']);

    await load(['One,37.1,2,no,', 'Two,37.2,2,no,', 'Three,37.3,2,no,', 'Four,37.4,2,,']);
    expect(await listed()).toMatchObject([
      { name: 'One', depthM: 2, hasParking: 'no', hazards: null, corrected: [] },
      { name: 'Renamed', depthM: 9, hasParking: 'no', hazards: 'Rocks', corrected: ['name', 'depthM', 'hazards'] },
      { name: 'Three', depthM: 7, hasParking: 'no', hazards: null },
      { name: 'Four' },
    ]);
  });

  test("leaves alone a member's and an operator's own spot of the same name and position", async () => {
    await server.addSpots([{ name: 'One', lat: 37.1, createdBy: ana.id }]);
    await operatorImports(['Two,37.2,5,,']);
    const before = await listed();
    await load(['One,37.1,1,yes,', 'Two,37.2,1,yes,']);
    expect(await listed()).toEqual(before);
  });

  test('is loaded once, so neither a restart nor an older server changes anything', async () => {
    await load(['One,37.1,1,,']);
    await load(['One,37.1,2,,']);
    const { revision } = await server.context.catalogue.read();
    await load(['One,37.1,2,,']);
    await load(['One,37.1,1,,']);
    expect(await server.context.catalogue.read()).toMatchObject({ revision, listed: [{ depthM: 2 }] });
  });

  test('does not keep a server with a full map from starting', async () => {
    await load(['One,37.1,1,,']);
    await server.addSpots(Array(SPOT_LIMITS.catalogueMax - 2).fill({}));
    await load(['One,37.1,2,,', 'Fits,37.2,,,', 'Over,37.3,,,']);
    const spots = (await server.context.catalogue.read()).listed;
    expect([spots[0].depthM, spots.at(-1)!.name]).toEqual([2, 'Fits']);
    expect(server.logs.join()).toContain('1 new starter spots were left out');
  });
});

describe('a retired spot', () => {
  let [double, twin]: string[] = [];
  beforeEach(async () => {
    await load(['Double,37.1,1,,Stock', 'Twin,37.101,1,,Stock']);
    [double, twin] = await ids();
  });
  const retire = (sameAs = 'Twin') => load(['Twin,37.101,2,,'], [`Double,37.1,${sameAs}`]);
  const review = (member: TestMember, id: string, stars: number, mediaIds: string[] = []) =>
    member.put(`/spots/${id}/reviews/mine`, { stars, text: `${stars} stars`, mediaIds });
  const reserve = (member: TestMember, spotId: string, date: string, hour = 10) =>
    member.post('/reservations', { spotId, date, hour, partySize: 2 });
  const tag = (spotId: string) => ana.post('/posts', { category: 'review', title: 'A day out', body: 'Cold', spotId });
  const items = async (path: string, member = clientOf(server)) => (await member.get(path)).body.items;

  test('leaves the map, and hands everything to its twin', async () => {
    const photo = await uploadPhoto(ana);
    await review(ana, double, 5, [photo]);
    await review(bo, twin, 2);
    await ana.put(`/favorites/${double}`);
    await reserve(ana, double, '2027-07-17', 9);
    await ana.post(`/spots/${double}/headcount`, { count: 12 });
    await tag(double);
    await ask(double, { waterQuality: 'clear' });
    const { epoch, revision } = (await server.get('/catalogue')).body;

    await retire();
    server.clock.advance(60_000);
    expect(await listed()).toMatchObject([{ id: twin, ratingAvg: 3.5, ratingCount: 2, planned: 2, headcount: 12 + 2 }]);
    expect((await server.get(`/catalogue?epoch=${epoch}&since=${revision}`)).body.removed).toEqual([double]);
    expect(await items(`/spots/${twin}/reviews`)).toMatchObject([{ stars: 2 }, { stars: 5, mediaIds: [photo] }]);
    expect((await ana.get(`/media/${photo}`)).status).toBe(200);
    expect((await ana.get('/favorites')).body.spotIds).toEqual([twin]);
    expect(await items('/reservations', ana)).toMatchObject([{ spotId: twin, status: 'active' }]);
    expect(await items(`/posts?spotId=${twin}`)).toMatchObject([{ title: 'A day out', spotName: 'Twin' }]);
    expect(await items('/edit-requests', ana)).toMatchObject([{ spotId: twin, status: 'pending' }]);
  });

  test('loses nothing of a member who used both', async () => {
    for (const id of [double, twin]) await ana.put(`/favorites/${id}`);
    await review(ana, double, 1);
    const main = (await review(ana, twin, 5)).body;
    await reserve(ana, double, '2027-07-18', 10);
    await reserve(ana, double, '2027-07-19', 11);
    await reserve(ana, twin, '2027-07-18', 15);

    await retire();
    expect((await ana.get('/favorites')).body.spotIds).toEqual([twin]);
    expect(await items('/reservations', ana)).toMatchObject([
      { spotId: twin, hour: 15, status: 'active' },
      { spotId: twin, hour: 11, status: 'active' },
      { spotId: twin, hour: 10, status: 'cancelled' },
    ]);
    expect(await listed()).toMatchObject([{ ratingAvg: 5, ratingCount: 1 }]);
    await review(ana, twin, 4);
    expect(await items(`/spots/${twin}/reviews`)).toMatchObject([{ text: '4 stars' }, { text: '1 stars' }]);
    await ana.delete(`/reviews/${main.id}`);
    expect(await listed()).toMatchObject([{ ratingAvg: 1, ratingCount: 1 }]);
    expect((await ana.get(`/spots/${twin}/reviews/mine`)).body.review).toMatchObject({ text: '1 stars' });
  });

  test("passes on members' corrections and the badge", async () => {
    await correct(double, { name: 'Renamed', depthM: 9, hasParking: 'no', hazards: 'Rocks' });
    await correct(twin, { hasParking: 'yes', hazards: 'Glass' });
    await server.updateSpot(double, { verified: true });
    await retire();
    expect(await listed()).toMatchObject([
      { name: 'Twin', depthM: 9, hasParking: 'yes', hazards: 'Glass\nRocks', verified: true },
    ]);
    expect((await listed())[0].corrected).toContain('depthM');
  });

  test('means its twin in any request, also after the twin has been retired in turn', async () => {
    await retire();
    await load(['Third,37.102,,,'], ['Double,37.1,Third', 'Twin,37.101,Third']);
    const [third] = await ids();
    expect((await server.get(`/spots/${double}`)).body).toMatchObject({ id: third, name: 'Third' });
    for (const reply of [await review(bo, double, 3), await reserve(bo, double, '2027-07-18'), await tag(double)]) {
      expect(reply.body).toMatchObject({ spotId: third });
    }
    expect(await items(`/posts?spotId=${double}`)).toHaveLength(1);
    await bo.put(`/favorites/${double}`);
    expect((await bo.get('/favorites')).body.spotIds).toEqual([third]);
  });

  test('without a twin, leaves the map and erases nothing', async () => {
    await review(ana, double, 5);
    await tag(double);
    await ask(double, { depthM: 3 });
    await retire('');
    expect(await ids()).toEqual([twin]);
    expect((await server.get(`/spots/${double}`)).status).toBe(404);
    expect((await ana.get(`/spots/${double}/reviews/mine`)).body.review).toMatchObject({ text: '5 stars' });
    expect(await items('/posts')).toMatchObject([{ title: 'A day out' }]);
    expect(await items('/edit-requests', ana)).toMatchObject([{ status: 'rejected' }]);
  });

  test('stays, with the new facts, where an operator has removed the twin', async () => {
    await review(ana, double, 5);
    await reportByMany(server, { type: 'spot', id: twin });
    await decide(operator, { type: 'spot', id: twin }, 'remove');
    await retire();
    expect(await listed()).toMatchObject([{ id: double, name: 'Double', depthM: 2, hazards: null, ratingCount: 1 }]);
  });
});
