import { expect, test } from 'vitest';
import { writeSpots } from '../src/spots/writeSpots';
import { addMember } from './support/members';
import { decide } from './support/moderation';
import { fiftyAtOnce, statusCounts, valleyServer } from './support/visits';

async function setUp() {
  const made = await valleyServer();
  const { spotId, guest } = made;
  return {
    ...made,
    visit: (changes = {}) => ({ spotId, date: '2027-07-18', hour: 13, partySize: 4, ...changes }),
    totalAt13: async () =>
      (await guest.get(`/spots/${spotId}/slots?date=2027-07-18`)).body.slots.find(({ hour }: any) => hour === 13).total,
  };
}

test("a slot's total rises and drops, and a cancelled day can be reserved again", async () => {
  const { spotId, ana, bo, visit, totalAt13 } = await setUp();
  const made = await ana.post('/reservations', visit());
  expect([made.status, made.body]).toMatchObject([201, { ...visit(), status: 'active' }]);
  await bo.post('/reservations', visit({ partySize: 20 }));
  expect(await totalAt13()).toBe(24);
  const day = await ana.get(`/spots/${spotId}/slots?date=2027-07-18`);
  expect([day.body.mine, day.body.slots.length]).toEqual([made.body, 15]);
  expect(day.text).not.toContain(bo.id);
  expect((await ana.post('/reservations', visit({ hour: 15 }))).body.code).toBe('already_reserved');

  const path = `/reservations/${made.body.id}`;
  expect((await bo.delete(path)).status).toBe(404);
  expect(await totalAt13()).toBe(24);
  expect([(await ana.delete(path)).status, (await ana.delete(path)).status]).toEqual([204, 204]);
  expect(await totalAt13()).toBe(20);
  expect((await ana.post('/reservations', visit({ hour: 15 }))).status).toBe(201);

  const first = (await ana.get('/reservations?limit=1')).body;
  const second = (await ana.get(`/reservations?limit=1&cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map(({ status }) => status)).toEqual(['active', 'cancelled']);
  expect(second.nextCursor).toBeNull();
});

test('refuses what is outside the rules', async () => {
  const { server, ana, guest, visit } = await setUp();
  const [sea] = await server.addSpots([{ type: 'sea' }]);
  const cases: [object, string][] = [
    [{ hour: 5 }, 'invalid'],
    [{ hour: 21 }, 'invalid'],
    [{ partySize: 0 }, 'invalid'],
    [{ partySize: 21 }, 'invalid'],
    [{ date: '2027-07-32' }, 'invalid'],
    [{ date: '2027-07-17', hour: 12 }, 'slot_past'],
    [{ date: '2027-08-01' }, 'slot_too_far'],
    [{ spotId: sea!.id }, 'not_a_valley'],
    [{ spotId: 'nowhere' }, 'not_found'],
  ];
  for (const [changes, code] of cases) expect((await ana.post('/reservations', visit(changes))).body.code).toBe(code);
  expect((await guest.post('/reservations', visit())).status).toBe(401);
  expect((await ana.get('/reservations')).body.items).toEqual([]);
});

test('the days turn at midnight in Seoul, which is 15:00 in UTC', async () => {
  const { server, ana, bo, visit } = await setUp();
  const outcome = async (member: typeof ana, date: string, hour: number) =>
    (await member.post('/reservations', visit({ date, hour }))).body.code ?? 'made';

  server.clock.set('2027-07-17T11:59:59Z');
  expect(await outcome(ana, '2027-07-17', 20)).toBe('made');
  server.clock.set('2027-07-17T14:59:59Z');
  expect(await outcome(bo, '2027-07-17', 20)).toBe('slot_past');
  expect(await outcome(bo, '2027-07-31', 20)).toBe('made');
  expect(await outcome(bo, '2027-08-01', 6)).toBe('slot_too_far');
  server.clock.set('2027-07-17T15:00:00Z');
  expect(await outcome(bo, '2027-07-17', 20)).toBe('slot_past');
  expect(await outcome(bo, '2027-07-18', 6)).toBe('made');
  expect(await outcome(bo, '2027-08-01', 6)).toBe('made');
});

test('50 simultaneous tries make one reservation, and retries all get it back', async () => {
  const { server, ana, bo, visit, totalAt13 } = await setUp();
  expect(statusCounts(await fiftyAtOnce(() => ana.post('/reservations', visit())))).toEqual({ 201: 1, 409: 49 });
  const retry = () => bo.post('/reservations', visit(), { 'idempotency-key': 'k' });
  const retries = await fiftyAtOnce(retry);
  server.clock.set('2027-07-18T14:00:00+09:00');
  retries.push(await retry());
  expect(statusCounts(retries)).toEqual({ 201: 51 });
  expect(new Set(retries.map(({ body }) => body.id)).size).toBe(1);
  expect(await totalAt13()).toBe(8);
});

test("a leaving member's reservations and favorites go, and nobody else's", async () => {
  const { server, spotId, ana, bo, visit, spot } = await setUp();
  const { context } = server;
  for (const member of [ana, bo]) {
    await member.post('/reservations', visit({ date: '2027-07-17' }));
    await member.put(`/favorites/${spotId}`);
  }
  expect((await spot()).planned).toBe(8);
  await writeSpots(context, (writer) => context.events.require('memberLeaving', { writer, userId: ana.id }));
  await context.events.tell('memberLeft', { userId: ana.id });

  expect((await spot()).planned).toBe(4);
  for (const table of ['reservations', 'favorites'] as const) {
    expect(await context.db.selectFrom(table).select('userId').execute()).toEqual([{ userId: bo.id }]);
  }
});

test.each([1, 2, 20])('by visit, coming ones lead, soonest first, in pages of %i', async (limit) => {
  const { server, ana, visit } = await setUp();
  for (const day of [22, 18, 25, 20, 19, 21]) await ana.post('/reservations', visit({ date: `2027-07-${day}` }));
  server.clock.set('2027-07-21T18:00:00+09:00');
  const days = [];
  for (let cursor = ''; ;) {
    const { items, nextCursor } = (await ana.get(`/reservations?order=visit&limit=${limit}${cursor}`)).body;
    days.push(...items.map(({ date }: any) => Number(date.slice(-2))));
    if (nextCursor === null) break;
    cursor = `&cursor=${nextCursor}`;
  }
  expect(days).toEqual([21, 22, 25, 20, 19, 18]);
});

test('a valley that an operator removes cancels its coming visits, and their members hear of it', async () => {
  const { server, spotId, ana } = await valleyServer();
  const { id } = (await ana.post('/reservations', { spotId, date: '2027-07-18', hour: 10, partySize: 2 })).body;
  await decide(await addMember(server, { role: 'operator' }), { type: 'spot', id: spotId }, 'remove');
  expect((await ana.get('/reservations')).body.items).toMatchObject([{ id, status: 'cancelled' }]);
  expect((await ana.get('/me/alerts')).body.items).toMatchObject([{ alert: { reservationId: id } }]);
});
