import { MINUTE_MS } from '@waterspot/core/spots/crowd';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildServer } from '../src/http/server';
import { readCrowds } from '../src/spots/crowds';
import { addMember } from './support/members';
import { fiftyAtOnce, statusCounts, valleyServer } from './support/visits';

async function setUp() {
  const made = await valleyServer();
  const { db } = made.server.context;
  return {
    ...made,
    path: `/spots/${made.spotId}/headcount`,
    reports: () => db.selectFrom('headcountReports').selectAll().execute(),
    waits: () => db.selectFrom('headcountWaits').selectAll().execute(),
  };
}

test('reports of 10 and 20 show 15, and 19 with 4 reserved for this hour', async () => {
  const { server, spotId, path, ana, bo, spot } = await setUp();
  await ana.post(path, { count: 10 });
  server.clock.advance(2 * MINUTE_MS);
  await bo.post(path, { count: 20 });
  expect(await spot()).toMatchObject({ headcount: 15, headcountAgeMin: 0, planned: 0 });

  await ana.post('/reservations', { spotId, date: '2027-07-17', hour: 13, partySize: 4 });
  await bo.post('/reservations', { spotId, date: '2027-07-17', hour: 14, partySize: 7 });
  server.clock.advance(8 * MINUTE_MS);
  expect(await spot()).toMatchObject({ headcount: 19, headcountAgeMin: 8, planned: 4 });

  server.clock.set('2027-07-17T14:00:00+09:00');
  expect(await spot()).toMatchObject({ headcount: 22, planned: 7 });
  server.clock.set('2027-07-17T14:10:00+09:00');
  expect(await spot()).toMatchObject({ headcount: 27, headcountAgeMin: 58 });
  server.clock.set('2027-07-17T14:12:00+09:00');
  expect(await spot()).toMatchObject({ headcount: null, headcountAgeMin: null, planned: 7 });
});

test('takes 0 to 500 from members, at spots that are on the map', async () => {
  const { server, spotId, path, ana, bo, guest, spot } = await setUp();
  for (const count of [-1, 501, 1.5, '3', null, undefined]) expect((await ana.post(path, { count })).status).toBe(400);
  expect((await guest.post(path, { count: 1 })).status).toBe(401);
  expect((await ana.post('/spots/nowhere/headcount', { count: 1 })).status).toBe(404);
  expect((await ana.post(path, { count: 0 })).status).toBe(201);
  expect((await spot()).headcount).toBe(0);
  expect((await bo.post(path, { count: 500 })).status).toBe(201);
  await server.updateSpot(spotId, { hidden: true });
  expect((await (await addMember(server)).post(path, { count: 1 })).status).toBe(404);
});

test('a member reports each spot once in 15 minutes', async () => {
  const { server, path, ana, reports } = await setUp();
  const [other] = await server.addSpots([{}]);
  await ana.post(path, { count: 10 });
  expect((await ana.post(`/spots/${other!.id}/headcount`, { count: 10 })).status).toBe(201);

  server.clock.advance(15 * MINUTE_MS - 1);
  const refused = await ana.post(path, { count: 11 });
  expect([refused.status, refused.body.code, refused.headers.get('retry-after')]).toEqual([
    429,
    'headcount_too_soon',
    '60',
  ]);
  expect(await reports()).toHaveLength(2);
  server.clock.advance(1);
  expect((await ana.post(path, { count: 11 })).status).toBe(201);
  expect((await ana.post(path, { count: 12 })).headers.get('retry-after')).toBe('900');
});

test("the limit also counts the same person's deleted account", async () => {
  const { server, path, ana, bo } = await setUp();
  await ana.post(path, { count: 10 });
  const departure = { userId: ana.id, identityHash: 'same person', leftAt: server.clock.now(), returnedAs: bo.id };
  await server.context.db.insertInto('departures').values(departure).execute();
  expect((await bo.post(path, { count: 10 })).status).toBe(429);
});

test('50 simultaneous tries make one report', async () => {
  const { path, ana, bo, reports } = await setUp();
  expect(statusCounts(await fiftyAtOnce((count) => ana.post(path, { count })))).toEqual({ 201: 1, 429: 49 });
  const retries = await fiftyAtOnce(() => bo.post(path, { count: 3 }, { 'idempotency-key': 'k' }));
  expect(statusCounts(retries)).toEqual({ 201: 50 });
  expect(await reports()).toHaveLength(2);
});

test('a retry after a lost reply succeeds and adds nothing, also once the limit is over', async () => {
  const { server, path, ana, reports } = await setUp();
  const send = () => ana.post(path, { count: 12 }, { 'idempotency-key': 'k' });
  server.faults.loseReplies(path);
  await expect(send()).rejects.toThrow();
  server.faults.clear();
  expect((await send()).status).toBe(201);
  server.clock.advance(20 * MINUTE_MS);
  await server.context.chores.run();
  expect((await send()).status).toBe(201);
  expect(await reports()).toHaveLength(1);
});

test("no reply, log or report holds the reporter's id or the exact time, and both are erased", async () => {
  const { server, spotId, path, ana, guest, reports, waits } = await setUp();
  const operator = await addMember(server, { role: 'operator' });
  const replies = [await ana.post(path, { count: 10 }, { 'idempotency-key': 'k' }), await ana.post(path, { count: 1 })];
  for (const read of ['/catalogue', '/spots', `/spots/${spotId}`, '/spots/search?q=test']) {
    replies.push(await guest.get(read), await operator.get(read));
  }
  const seen = JSON.stringify([replies.map(({ text }) => text), server.logs, await reports()]);
  for (const secret of [ana.id, ana.nickname, String(server.clock.now())]) expect(seen).not.toContain(secret);
  expect(Object.keys(replies[0]!.body).sort()).toEqual(['count', 'id', 'spotId']);
  expect(await server.context.db.selectFrom('receipts').selectAll().execute()).toEqual([]);

  const left = async (minutes: number) => {
    server.clock.advance(minutes * MINUTE_MS);
    await server.context.chores.run();
    return [(await waits()).length, (await reports()).length];
  };
  expect([await left(14), await left(1), await left(44), await left(1)]).toEqual([
    [1, 1],
    [0, 1],
    [0, 1],
    [0, 0],
  ]);
});

test('the crowds are the same array until one changes, and come from memory', async () => {
  const { server, spotId, path, ana, bo } = await setUp();
  const crowds = async () => (await readCrowds(server.context)).all;
  await ana.post(path, { count: 10 });
  const first = await crowds();

  server.clock.advance(MINUTE_MS);
  await server.addSpots([{}]);
  await ana.post('/reservations', { spotId, date: '2027-07-18', hour: 13, partySize: 4 });
  expect(await crowds()).toBe(first);

  const queries = vi.spyOn(server.context.db, 'selectFrom');
  await fiftyAtOnce(crowds);
  expect(queries.mock.calls.length).toBeLessThanOrEqual(2);

  await bo.post(path, { count: 20 });
  expect((await crowds()).map(([id, median]) => [id, median])).toEqual([[spotId, 15]]);
});

test('hidden and removed spots have no crowd, and only valleys count reservations', async () => {
  const { server, spotId, path, ana, guest, spot } = await setUp();
  const crowds = async () => (await guest.get('/catalogue')).body.crowds;
  await ana.post(path, { count: 10 });
  await ana.post('/reservations', { spotId, date: '2027-07-17', hour: 13, partySize: 4 });
  await server.updateSpot(spotId, { hidden: true });
  expect(await crowds()).toEqual([]);
  await server.updateSpot(spotId, { hidden: false, type: 'sea' });
  expect(await spot()).toMatchObject({ headcount: 10, planned: 0 });
  await server.updateSpot(spotId, { removed: true });
  expect(await crowds()).toEqual([]);
});

test("a second server sees the first one's writes, and agrees on the tag", async () => {
  const { server, spotId, path, ana } = await setUp();
  const { db, settings, now } = server.context;
  const second = await buildServer({ db, settings, now });
  onTestFinished(() => second.api.close());
  const agree = async () => {
    const { tag } = await readCrowds(server.context);
    await expect.poll(async () => (await readCrowds(second.context)).tag, { timeout: 5000 }).toBe(tag);
    return (await readCrowds(second.context)).all.length;
  };
  expect(await agree()).toBe(0);
  const { body } = await ana.post('/reservations', { spotId, date: '2027-07-17', hour: 13, partySize: 4 });
  expect(await agree()).toBe(1);
  await ana.delete(`/reservations/${body.id}`);
  expect(await agree()).toBe(0);
  await ana.post(path, { count: 10 });
  expect(await agree()).toBe(1);
});
