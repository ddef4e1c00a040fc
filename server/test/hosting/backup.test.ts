import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import pg from 'pg';
import { describe, expect, test } from 'vitest';
import { installation } from '../support/cli';
import { uploadPhoto, uploadVideo } from '../support/media';
import { clientOf } from '../support/members';
import { scratchFolder } from '../support/scratch';
import { signUp } from '../support/signUp';
import { openRoom } from '../support/sockets';

const SQLITE = { DATABASE_URL: '' };
const ENV = { RATE_LIMIT_FACTOR: '1000' };

async function fill(server) {
  const member = await signUp(server, '물개');
  const mediaIds = [await uploadPhoto(member), await uploadVideo(member)];
  const [spot] = (await server.get('/spots?type=valley')).spots;
  const { body: post } = await member.post('/posts', {
    category: 'review',
    title: '맑아요',
    body: "'; -- 🌊",
    spotId: spot.id,
    mediaIds,
  });
  await member.post('/comments', { postId: post.id, body: 'first' });
  await member.put(`/spots/${spot.id}/reviews/mine`, { stars: 4 });
  await member.put(`/favorites/${spot.id}`);
  await (await openRoom(server, member)).say('hello');

  /** What the member can see of all that, on any server. */
  const view = async (of) => {
    const paths = [
      '/me',
      '/spots',
      '/favorites',
      '/rooms/nationwide/messages',
      `/posts/${post.id}`,
      `/comments?postId=${post.id}`,
      `/spots/${spot.id}/reviews`,
    ];
    const replies = await Promise.all(
      [...paths, ...mediaIds.map((id) => `/media/${id}`)].map((path) => clientOf(of, member.token).get(path)),
    );
    expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 200));
    return replies.map(({ text }) => text);
  };
  return { member, view };
}

test('a backup of a server that is being written to restores whole, media included', async () => {
  const site = await installation();
  const server = await site.start(['try'], ENV);
  const { member, view } = await fill(server);
  const folder = join(await scratchFolder(), 'backup');

  let ended = false;
  const backup = site.run(['backup', folder]).finally(() => (ended = true));
  for (let turn = 0; turn < 2000 && !ended; turn++) {
    const mediaIds = [await uploadPhoto(member)];
    expect((await member.post('/posts', { category: 'free', title: 'during', body: 'during', mediaIds })).status).toBe(
      201,
    );
  }
  expect(await backup).toMatchObject({ code: 0, stderr: '' });
  expect(await site.run(['backup', folder])).toMatchObject({ code: 1, stderr: expect.stringContaining('not empty') });

  const saved = new Database(join(folder, 'water-spot-map.db'));
  expect(saved.prepare('select * from openRooms').all()).toEqual([]);
  saved.close();

  const epochs = [(await server.get('/catalogue')).epoch];
  for (const copy of [await scratchFolder(), await scratchFolder()]) {
    await cp(folder, copy, { recursive: true });
    const restored = await site.start(['try'], { ...SQLITE, ...ENV, DATA_DIR: copy });
    expect(await view(restored)).toEqual(await view(server));
    for (const { mediaIds } of (await restored.get('/posts?limit=100')).items) {
      expect((await fetch(`${restored.url}/media/${mediaIds[0]}`)).status).toBe(200);
    }
    epochs.push((await restored.get('/catalogue')).epoch);
  }
  expect(new Set(epochs).size).toBe(3);
});

test('a backup of a folder with no database says so', async () => {
  const site = await installation();
  const { code, stderr } = await site.run(['backup', join(await scratchFolder(), 'backup')], SQLITE);
  expect([code, stderr]).toEqual([1, expect.stringContaining('Check DATA_DIR')]);
});

describe.runIf(process.env.TEST_DATABASE_URL)('move-to-postgres', () => {
  test('waits for the server to stop, then moves everything and keeps members signed in', async () => {
    const site = await installation();
    const before = await site.start(['try'], SQLITE);
    const { view, member } = await fill(before);
    const seen = await view(before);
    const { epoch } = await before.get('/catalogue');

    expect(await site.run(['move-to-postgres'])).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Stop the server'),
    });
    // A killed server leaves its open rooms behind.
    await before.stop('SIGKILL');
    expect(await site.run(['move-to-postgres'])).toMatchObject({ code: 0, stderr: '' });
    expect(existsSync(join(site.dataDir, 'water-spot-map.db'))).toBe(false);

    const moved = new pg.Client(site.env.DATABASE_URL);
    await moved.connect();
    expect((await moved.query('select * from "openRooms"').finally(() => moved.end())).rows).toEqual([]);

    const after = await site.start(['try']);
    expect(await view(after)).toEqual(seen);
    expect((await after.get('/catalogue')).epoch).toBe(epoch);
    expect(
      (await clientOf(after, member.token).post('/posts', { category: 'free', title: 'a', body: 'b' })).status,
    ).toBe(201);
  });

  test('leaves a database that has been used as it is', async () => {
    const site = await installation();
    await (await site.start(['try'], SQLITE)).stop();
    const postgres = await site.start(['try']);
    const spots = await postgres.get('/spots');
    expect(await site.run(['move-to-postgres'])).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('has been used'),
    });
    expect(await postgres.get('/spots')).toEqual(spots);
    expect(existsSync(join(site.dataDir, 'water-spot-map.db'))).toBe(true);
  });
});
