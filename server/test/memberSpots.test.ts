import { afterEach, beforeEach, expect, test } from 'vitest';
import { uploadPhoto, uploadVideo } from './support/media';
import { addMember, clientOf, type TestMember } from './support/members';
import { startTestServer, type TestServer } from './support/server';

const FACTS = { name: 'Blue Cove', type: 'sea', activities: ['snorkel'], lat: 37.29, lng: 129.3 };

let server: TestServer;
let member: TestMember;
beforeEach(async () => {
  server = await startTestServer();
  member = await addMember(server);
});
afterEach(() => server.close());

const listed = async () => (await server.get('/spots')).body.spots;

test('a new spot is public at once, without its creator or a badge of its own choosing', async () => {
  const mediaIds = [await uploadVideo(member)];
  const { status, body, text } = await member.post('/spots', { ...FACTS, mediaIds, verified: true, source: 'KTO' });
  expect([status, body]).toMatchObject([201, { ...FACTS, mediaIds, verified: false, source: null }]);
  expect(text).not.toContain(member.id);
  expect(await listed()).toEqual([body]);
});

test("a spot needs a member, sound facts and exactly one of the member's own files", async () => {
  const [first, second] = [await uploadPhoto(member), await uploadPhoto(member)];
  expect((await clientOf(server).post('/spots', { ...FACTS, mediaIds: [first] })).status).toBe(401);
  for (const wrong of [
    {},
    { mediaIds: [first, second] },
    { mediaIds: [await uploadPhoto(await addMember(server))] },
    { mediaIds: [first], lat: 48 },
    { mediaIds: [first], activities: [] },
  ]) {
    expect((await member.post('/spots', { ...FACTS, ...wrong })).status).toBe(400);
  }
  expect(await listed()).toEqual([]);
});

test('simultaneous retries make one spot', async () => {
  const spot = { ...FACTS, mediaIds: [await uploadPhoto(member)] };
  const tries = Array.from({ length: 20 }, () => member.post('/spots', spot, { 'idempotency-key': 'one' }));
  const replies = await Promise.all(tries);
  const [only, ...more] = await listed();
  expect(more).toEqual([]);
  expect(new Set(replies.map(({ body }) => body.id))).toEqual(new Set([only.id]));
});

test("a member's list pages newest first, with hidden spots but not removed ones or other people's", async () => {
  const own = await server.addSpots(['aa', 'bb', 'cc', 'dd'].map((name) => ({ name, createdBy: member.id })));
  await server.addSpots([{ createdBy: (await addMember(server)).id }, {}]);
  await server.updateSpot(own[3]!.id, { hidden: true });
  await server.updateSpot(own[1]!.id, { removed: true });

  const { body: first } = await member.get('/me/spots?limit=2');
  expect(first.items).toMatchObject([{ name: 'dd', hidden: true }, { name: 'cc' }]);
  const { body: second } = await member.get(`/me/spots?limit=2&cursor=${first.nextCursor}`);
  expect(second).toMatchObject({ items: [{ name: 'aa' }], nextCursor: null });
});
