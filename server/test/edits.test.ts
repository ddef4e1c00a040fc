import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { addMember, clientOf, type TestMember } from './support/members';
import { decide, reportByMany } from './support/moderation';
import { startTestServer, type TestServer } from './support/server';

const reason = 'Measured it myself last weekend';
const facts = { depthM: 3, hazards: 'Slippery rocks', hasParking: 'yes', waterQuality: 'clear' } as const;

let server: TestServer;
let member: TestMember;
let operator: TestMember;
let spotId: string;

beforeEach(async () => {
  server = await startTestServer();
  server.clock.set('2027-07-16');
  member = await addMember(server);
  operator = await addMember(server, { role: 'operator' });
  spotId = (await server.addSpots([{ ...facts, activities: ['snorkel', 'play'] }]))[0]!.id;
});
afterEach(() => server.close());

const ask = (changes: object, headers?: Record<string, string>) =>
  member.post(`/spots/${spotId}/edit-requests`, { changes, reason }, headers);
const answer = (id: string, status: string, note?: string) =>
  operator.post(`/operator/edit-requests/${id}`, { status, note });
const spot = async () => (await server.get(`/spots/${spotId}`)).body;
const mine = async () => (await member.get('/edit-requests')).body.items;
const pending = async () => (await operator.get('/operator/edit-requests')).body.items;

describe('asking for an edit', () => {
  it("lists a member's requests for one spot", async () => {
    const [other] = await server.addSpots([{}]);
    const { id } = (await ask({ depthM: 5 })).body;
    await member.post(`/spots/${other!.id}/edit-requests`, { changes: { depthM: 5 }, reason });
    expect((await member.get(`/edit-requests?spotId=${spotId}`)).body.items).toMatchObject([{ id }]);
  });

  it('stores only what really changes, with the old values, and leaves the spot alone', async () => {
    const { status, body } = await ask({ depthM: 5, hazards: ' Slippery rocks ', activities: ['play', 'snorkel'] });
    expect([status, body.status, body.changes, body.before]).toEqual([201, 'pending', { depthM: 5 }, { depthM: 3 }]);
    expect(await spot()).toMatchObject(facts);
    expect(await mine()).toEqual([body]);
    expect((await operator.get('/edit-requests')).body.items).toEqual([]);
  });

  it('takes null and blank text as a request to erase', async () => {
    expect((await ask({ depthM: null, hazards: ' ' })).body.changes).toEqual({ depthM: null, hazards: null });
  });

  it.each([{}, { depthM: 3 }, { address: '' }])('refuses %j, which changes nothing', async (changes) => {
    expect(await ask(changes)).toMatchObject({ status: 400, body: { code: 'nothing_changed' } });
  });

  it.each([{ verified: true }, { depthM: 0 }, { name: null }, { activities: [] }, { lat: 10 }])(
    'refuses %j',
    async (changes) => {
      expect(await ask(changes)).toMatchObject({ status: 400, body: { code: 'invalid' } });
    },
  );

  it.each([
    [9, 400],
    [10, 201],
    [300, 201],
    [301, 400],
  ])('answers a reason of %i characters with %i', async (length, status) => {
    const body = { changes: { depthM: 5 }, reason: '가'.repeat(length) };
    expect((await member.post(`/spots/${spotId}/edit-requests`, body)).status).toBe(status);
  });

  it('makes one request of a write that is retried', async () => {
    const replies = await Promise.all([1, 2, 3].map(() => ask({ depthM: 5 }, { 'idempotency-key': 'k' })));
    expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await mine()).toHaveLength(1);
  });

  it('is refused for a guest, and for a spot that the member cannot see', async () => {
    expect((await clientOf(server).post(`/spots/${spotId}/edit-requests`, {})).status).toBe(401);
    await server.updateSpot(spotId, { hidden: true });
    expect((await ask({ depthM: 5 })).status).toBe(404);
  });
});

describe('deciding', () => {
  it('applies an approved edit and nothing else, and sets updatedAt', async () => {
    const text = `<b>Deep</b>'); drop table spots; --`;
    const { body } = await ask({ depthM: 5, description: text, activities: ['scuba'] });
    server.clock.set('2027-07-20T00:00:00Z');
    expect((await answer(body.id, 'approved')).status).toBe(200);
    const updatedAt = '2027-07-20T00:00:00.000Z';
    expect(await spot()).toMatchObject({ ...facts, depthM: 5, description: text, activities: ['scuba'], updatedAt });
    expect(await mine()).toMatchObject([{ status: 'approved', reviewedAt: updatedAt }]);
    expect(await pending()).toEqual([]);
  });

  it('needs a note for a rejection, records it, and leaves the spot alone', async () => {
    const before = await spot();
    const { body } = await ask({ depthM: 5 });
    expect((await answer(body.id, 'rejected', ' ')).status).toBe(400);
    await answer(body.id, 'rejected', 'The sign says 3 m');
    expect(await mine()).toMatchObject([{ status: 'rejected', reviewNote: 'The sign says 3 m' }]);
    expect(await spot()).toEqual(before);
  });

  it('shows the operator which requested fields have changed since', async () => {
    await ask({ depthM: 5, hasParking: 'no' });
    await server.updateSpot(spotId, { name: 'Another name' });
    expect((await pending())[0].changedSince).toEqual({});
    await server.updateSpot(spotId, { depthM: 4 });
    const [request] = await pending();
    expect([request.nickname, request.changedSince]).toEqual([member.nickname, { depthM: 4 }]);
  });

  it('takes one of many simultaneous decisions, and tells of it once', async () => {
    const told: unknown[] = [];
    server.context.events.on('editDecided', (happening) => told.push(happening));
    const { body } = await ask({ depthM: 5 });
    const replies = await Promise.all(
      Array.from({ length: 20 }, (_, index) => answer(body.id, index % 2 ? 'approved' : 'rejected', 'A note')),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    const { status } = replies.find((reply) => reply.status === 200)!.body;
    expect((await mine())[0].status).toBe(status);
    expect((await spot()).depthM).toBe(status === 'approved' ? 5 : 3);
    expect(told).toEqual([{ editRequestId: body.id }]);
  });

  it('is for operators alone', async () => {
    const { body } = await ask({ depthM: 5 });
    expect((await member.get('/operator/edit-requests')).status).toBe(403);
    expect((await member.post(`/operator/edit-requests/${body.id}`, { status: 'approved' })).status).toBe(403);
    expect((await answer('nothing', 'approved')).status).toBe(404);
  });

  it('rejects what is pending when the spot is removed, but not while it is only hidden', async () => {
    await ask({ depthM: 5 });
    await reportByMany(server, { type: 'spot', id: spotId });
    expect(await pending()).toHaveLength(1);
    await decide(operator, { type: 'spot', id: spotId }, 'remove');
    expect(await mine()).toMatchObject([{ status: 'rejected' }]);
  });
});

it('cancels the coming reservations of a valley that is approved as another type, and no others', async () => {
  const elsewhere = (await server.addSpots([{}]))[0]!.id;
  const reserve = (by: TestMember, date: string, hour: number, at = spotId) =>
    by.post('/reservations', { spotId: at, date, hour, partySize: 2 });
  const statuses = async (of: TestMember) =>
    (await of.get('/reservations')).body.items.map(({ status }: { status: string }) => status).reverse();
  server.clock.set('2027-07-17T09:00:00+09:00');
  await reserve(member, '2027-07-17', 12);
  await reserve(member, '2027-07-18', 6);
  await reserve(member, '2027-07-18', 6, elsewhere);
  await reserve(operator, '2027-07-17', 13);
  server.clock.set('2027-07-17T13:10:00+09:00');

  await answer((await ask({ type: 'pool' })).body.id, 'rejected', 'It is a valley');
  await answer((await ask({ depthM: 4 })).body.id, 'approved');
  expect((await spot()).planned).toBe(2);

  await answer((await ask({ type: 'sea' })).body.id, 'approved');
  expect([await statuses(member), await statuses(operator)]).toEqual([
    ['active', 'cancelled', 'active'],
    ['cancelled'],
  ]);
  expect((await spot()).planned).toBe(0);
  expect((await reserve(member, '2027-07-19', 9)).body.code).toBe('not_a_valley');
});
