import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { addPost } from './support/board';
import { uploadPhoto } from './support/media';
import { openRoom } from './support/sockets';
import { valleyServer } from './support/visits';

const DRAFT = { 'draft-key': 'k' };
type Valley = Awaited<ReturnType<typeof valleyServer>>;

/** Each create's path, and its body as the `version`th try has it. */
const CREATES: Record<string, (valley: Valley) => Promise<[string, (version: number) => object]>> = {
  async spot({ ana }) {
    const facts = { type: 'sea', activities: ['play'], lat: 37.29, lng: 129.3, mediaIds: [await uploadPhoto(ana)] };
    return ['/spots', (version) => ({ ...facts, name: `Cove ${version}` })];
  },
  post: async () => ['/posts', (version) => ({ category: 'free', title: `Title ${version}`, body: 'Words' })],
  async comment({ bo }) {
    const { id } = await addPost(bo);
    return ['/comments', (version) => ({ postId: id, body: `Words ${version}` })];
  },
  headcount: async ({ spotId }) => [`/spots/${spotId}/headcount`, (count) => ({ count })],
  reservation: async ({ spotId }) => [
    '/reservations',
    (version) => ({ spotId, date: `2027-07-2${version}`, hour: 13, partySize: 2 }),
  ],
  edit: async ({ spotId }) => [
    `/spots/${spotId}/edit-requests`,
    (version) => ({ changes: { depthM: version + 1 }, reason: 'I measured it today' }),
  ],
};

test.each(Object.entries(CREATES))('%s: a draft makes one record, however it changes', async (_, prepare) => {
  const valley = await valleyServer();
  const { ana, bo } = valley;
  const [path, body] = await prepare(valley);
  expect((await ana.post(path, {}, DRAFT)).status).toBe(400);
  expect((await ana.get('/receipts/k')).body).toEqual({ recordId: null });

  const tries = await Promise.all([0, 1, 2, 3].map((version) => ana.post(path, body(version), DRAFT)));
  const won = tries.findIndex(({ status }) => status === 201);
  expect(tries.toSpliced(won, 1).map((reply) => reply.body.code)).toEqual(Array(3).fill('already_written'));
  const { id } = tries[won]!.body;
  expect((await ana.post(path, body(won), DRAFT)).body.id).toBe(id);
  expect((await ana.get('/receipts/k')).body).toEqual({ recordId: id });
  expect((await bo.get('/receipts/k')).body).toEqual({ recordId: null });
});

test('a chat message can be asked about', async () => {
  const { server, ana } = await valleyServer();
  const room = await openRoom(server, ana);
  const message = await room.say('once', { draftKey: 'm' });
  expect((await ana.get('/receipts/m')).body.recordId).toBe(message.id);
  expect((await room.say('twice', { draftKey: 'm' })).code).toBe('already_written');
});

test('an Idempotency-Key names a write together with its body, and a Draft-Key takes its receipt up', async () => {
  const { ana } = await valleyServer();
  const post = async (title: string, headers: Record<string, string>) =>
    (await ana.post('/posts', { category: 'free', title, body: 'Words' }, headers)).body.id;
  const first = await post('One', { 'idempotency-key': 'k' });
  expect(await post('Two', { 'idempotency-key': 'k' })).not.toBe(first);
  expect(await post('One', DRAFT)).toBe(first);
});

test('a retry finds the receipt that release 0.1.0 left for a spot or an edit request', async () => {
  const { server, ana, spotId } = await valleyServer();
  const mediaIds = [await uploadPhoto(ana)];
  const sent = { name: 'Cove', type: 'sea', activities: ['play'], lat: 37.29, lng: 129.3 };
  const unsent = { address: null, description: null, depthM: null, waterQuality: null, hasParking: 'unknown' };
  // The bodies as that release read them, in its order.
  const writes = {
    '/spots': { ...sent, ...unsent, parking: null, hazards: null, mediaIds },
    [`/spots/${spotId}/edit-requests`]: {
      changes: { type: 'sea', address: 'Here', description: 'Deep', depthM: 4 },
      reason: 'I measured it today',
    },
  };
  for (const [path, body] of Object.entries(writes)) {
    const recordId = (await ana.post(path, body)).body.id;
    const id = createHash('sha256')
      .update(JSON.stringify([ana.id, 'k', [path, body]]))
      .digest('hex');
    await server.context.db.insertInto('receipts').values({ id, recordId, createdAt: server.clock.now() }).execute();
    for (const headers of [{ 'idempotency-key': 'k' }, DRAFT])
      expect((await ana.post(path, body, headers)).body, path).toMatchObject({ id: recordId });
  }
});
