import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { mergeChanges, type CatalogueReply } from '@waterspot/core/spots/catalogue';
import { applyPatch, byId } from '@waterspot/core/spots/crowdPatch';
import { fromRow } from '@waterspot/core/spots/rows';
import { SPOT_LIMITS } from '@waterspot/core/spots/fields';
import type { Spot } from '@waterspot/core/spots/spot';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { loadStarterSpots } from '../src/starter/loadStarterSpots';
import { createCatalogue } from '../src/spots/catalogue';
import { writeSpots } from '../src/spots/writeSpots';
import { addMember } from './support/members';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const pollPath = (last?: CatalogueReply) =>
  last ? `/catalogue?epoch=${last.epoch}&since=${last.revision}&crowdTag=${last.crowdTag}` : '/catalogue';
const sync = async (last?: CatalogueReply) => (await server.get<CatalogueReply>(pollPath(last))).body;
const names = ({ rows }: CatalogueReply) => rows.map((row) => fromRow(row).name);
/** Writes as another process would, unknown to the server's mirror. */
const elsewhere = () => ({ ...server.context, catalogue: createCatalogue(server.context.db) });

test('gives everything at first, and then only what changed', async () => {
  const [edited, hidden, removed] = await server.addSpots(['하나', '두울', '세엣', '네엣'].map((name) => ({ name })));
  const first = await sync();
  expect(first).toMatchObject({ full: true, removed: [], crowds: [] });
  expect(names(first)).toEqual(['하나', '두울', '세엣', '네엣']);

  await server.addSpots([{ name: '다섯' }]);
  await server.updateSpot(edited.id, { name: '고친 이름' });
  await server.updateSpot(hidden.id, { hidden: true });
  await server.updateSpot(removed.id, { removed: true });
  const changes = await sync(first);
  expect(changes).toMatchObject({ full: false, removed: [hidden.id, removed.id] });
  expect(names(changes)).toEqual(['고친 이름', '다섯']);
  expect(names(await sync())).toEqual(['고친 이름', '네엣', '다섯']);
  expect((await server.get('/spots')).body.spots).toHaveLength(3);
  for (const { id } of [hidden, removed]) expect((await server.get(`/spots/${id}`)).status).toBe(404);

  await server.updateSpot(hidden.id, { hidden: false });
  expect(names(await sync(changes))).toEqual(['두울']);
  await expect(server.updateSpot(removed.id, { depthM: 3 })).rejects.toMatchObject({ status: 404 });
});

test('starts again for another epoch, or a revision from the future', async () => {
  await server.addSpots([{}]);
  const first = await sync();
  for (const stale of [{ epoch: 'another' }, { revision: first.revision + 1 }]) {
    expect(await sync({ ...first, ...stale })).toMatchObject({ full: true, rows: first.rows });
  }

  await server.context.db.deleteFrom('spots').execute();
  await server.context.db.updateTable('catalogueHead').set({ epoch: 'restored' }).execute();
  await expect.poll(() => sync(first), { timeout: 10_000 }).toMatchObject({ epoch: 'restored', full: true, rows: [] });
});

test.each([1, 2, 6])('starts again after a plain copy was put back and %i other writes followed', async (writes) => {
  const { db } = server.context;
  await server.addSpots([{ name: '남은 곳' }]);
  const copied = await sync();
  for (const name of ['사라진 곳', '또 사라진 곳']) await server.addSpots([{ name }]);
  const lost = await sync(copied);

  await server.restart(async () => {
    await db.deleteFrom('spots').where('revision', '>', copied.revision).execute();
    await db.deleteFrom('catalogueRevisions').where('revision', '>', copied.revision).execute();
    await db.updateTable('catalogueHead').set({ revision: copied.revision }).execute();
  });
  for (let n = 0; n < writes; n++) await server.addSpots([{ name: '새로운 곳' }]);
  const after = await sync(lost);
  expect([after.full, names(after)]).toEqual([true, ['남은 곳', ...Array(writes).fill('새로운 곳')]]);
  expect(await sync(copied)).toMatchObject({ full: false });
});

test('sends only the headcounts that changed to a phone that asks for that, and all of them to any other', async () => {
  const spots = await server.addSpots([{}, {}, {}]);
  const report = async ({ id }, count) => (await addMember(server)).post(`/spots/${id}/headcount`, { count });
  await report(spots[0], 10);
  await report(spots[1], 20);
  const first = (await server.get('/catalogue?crowdPatch=yes')).body;
  await report(spots[1], 40);
  await report(spots[2], 5);

  const { crowds } = await sync(first);
  expect(crowds.map(([, median]) => median)).toEqual([10, 30, 5]);
  const patched = (await server.get(`${pollPath(first)}&crowdPatch=yes`)).body;
  expect(patched.crowds).toBeUndefined();
  expect(applyPatch(first.crowds, patched.crowdPatch).sort(byId)).toEqual([...crowds].sort(byId));
  const stranger = await server.get(`${pollPath({ ...first, crowdTag: 'unknown' })}&crowdPatch=yes`);
  expect(stranger.body.crowds).toEqual(crowds);
});

test("sees another process's write, at once if the phone already has it", async () => {
  const [spot] = await server.addSpots([{}]);
  const first = await sync();
  await writeSpots(elsewhere(), ({ update }) => update(spot.id, { depthM: 3 }));
  const second = await sync({ ...first, revision: (await elsewhere().catalogue.read()).revision });
  expect(second).toMatchObject({ full: false, rows: [] });

  await writeSpots(elsewhere(), ({ update }) => update(spot.id, { name: '바뀐 이름' }));
  await expect.poll(async () => names(await sync(second)), { timeout: 10_000 }).toEqual(['바뀐 이름']);
});

test('a phone that syncs during simultaneous writes misses none', async () => {
  let last = await sync();
  let spots: readonly Spot[] = [];
  let writing = true;
  const catchUp = async () => {
    last = await sync(last);
    spots = mergeChanges(spots, last.rows.map(fromRow), last.removed);
  };
  const writes = Promise.all(Array.from({ length: 40 }, () => server.addSpots([{}]))).finally(() => (writing = false));
  while (writing) await catchUp();
  await writes;
  await catchUp();
  expect(spots).toHaveLength(40);
  expect(spots).toEqual((await sync()).rows.map(fromRow));
});

test('a write that fails leaves nothing behind', async () => {
  const [spot] = await server.addSpots([{}]);
  const before = await sync();
  const failing = writeSpots(server.context, async ({ update }) => {
    await update(spot.id, { removed: true });
    throw new Error('later step failed');
  });
  await expect(failing).rejects.toThrow('later step failed');
  server.context.catalogue.invalidate();
  expect(await sync()).toEqual(before);
});

test('is small, whole or unchanged', async () => {
  await loadStarterSpots(server.context);
  const whole = await sync();
  for (const [encoding, unpack] of Object.entries({ br: brotliDecompressSync, gzip: gunzipSync })) {
    const { rawPayload } = await server.api.inject({ url: '/catalogue', headers: { 'accept-encoding': encoding } });
    expect(rawPayload.length / 1186).toBeLessThanOrEqual(80);
    expect(JSON.parse(unpack(rawPayload).toString())).toEqual(whole);
  }
  const plain = await server.api.inject({ url: '/catalogue', headers: { 'accept-encoding': 'gzip;q=0' } });
  expect(plain.json()).toEqual(whole);

  const { epoch, revision, crowdTag, zonesTag } = whole;
  expect(await sync(whole)).toEqual({ epoch, revision, crowdTag, zonesTag, full: false, rows: [], removed: [] });
});

test('holds the stated number of spots and no more', async () => {
  const [first, second] = await server.addSpots(Array.from({ length: SPOT_LIMITS.catalogueMax }, () => ({})));
  await expect(server.addSpots([{}])).rejects.toMatchObject({ status: 409, code: 'catalogue_full' });
  await server.updateSpot(first.id, { removed: true });
  await server.updateSpot(second.id, { hidden: true });
  await server.addSpots([{}, {}]);
  expect((await sync()).rows).toHaveLength(SPOT_LIMITS.catalogueMax);
});

test.each(['-1', '1.5', 'soon'])('refuses since=%s', async (since) => {
  const { status, body } = await server.get(`/catalogue?since=${since}`);
  expect([status, body.message]).toEqual([400, expect.stringMatching(/^since: /)]);
});
