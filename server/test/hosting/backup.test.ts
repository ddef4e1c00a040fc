import { existsSync } from 'node:fs';
import { cp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import pg from 'pg';
import { describe, expect, test } from 'vitest';
import { installation } from '../support/cli';
import { installFirstRelease } from '../support/firstRelease';
import { fill } from '../support/filledSite';
import { uploadPhoto } from '../support/media';
import { clientOf } from '../support/members';
import { scratchFolder } from '../support/scratch';
import { signUp } from '../support/signUp';

const SQLITE = { DATABASE_URL: '' };
const ENV = { RATE_LIMIT_FACTOR: '1000' };

test('a backup leaves a database of an older release, and its copy, as that release can open them', async () => {
  const site = await installation();
  const db = await installFirstRelease(site.env);
  const applied = () => db.selectFrom('migrations').select('name').orderBy('name').execute();
  const before = await applied();
  const folder = join(await scratchFolder(), 'backup');
  expect(await site.run(['backup', folder])).toMatchObject({ code: 0, stderr: '' });
  expect(await applied()).toEqual(before);
  await db.destroy();

  const saved = new Database(join(folder, 'water-spot-map.db'));
  expect(saved.prepare('select name from migrations order by name').all()).toEqual(before);
  expect(saved.prepare('select * from headcountWaits').all()).toEqual([]);
  saved.close();
  expect(await site.run(['restore', folder])).toMatchObject({ code: 0, stderr: '' });
  expect((await (await site.start(['try'])).get('/posts')).items).not.toEqual([]);
});

test('a backup of a server that is being written to restores whole, media included', async () => {
  const site = await installation();
  const server = await site.start(['try'], ENV);
  const { member, view, counted } = await fill(server);
  const folder = join(await scratchFolder(), 'backup');

  const reporter = await signUp(server, 'reporter');
  const { id: reporterId } = (await reporter.get('/me')).body;
  const key = { 'idempotency-key': 'once' };
  expect((await reporter.post(`/spots/${counted.id}/headcount`, { count: 7 }, key)).status).toBe(201);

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
  const tables = saved.prepare("select name from sqlite_master where type = 'table' order by name").pluck().all();
  const naming = tables.filter((table) =>
    JSON.stringify(saved.prepare(`select * from "${table}"`).all()).includes(reporterId),
  );
  expect(naming).toEqual(['sessions', 'users']);
  saved.close();
  const bytes = await readFile(join(folder, 'water-spot-map.db'));
  // A deleted row can stay readable in the file. A wait's row holds the two ids side by side.
  expect(bytes.includes(reporterId + counted.id)).toBe(false);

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

test('a backup fails when files that rows name are missing, unless the loss is accepted', async () => {
  const site = await installation();
  const { mediaIds } = await fill(await site.start(['try']));
  await rm(join(site.dataDir, 'media', `${mediaIds[0]}.thumb.jpg`));
  const folder = await scratchFolder();
  expect(await site.run(['backup', folder])).toMatchObject({ code: 1, stderr: expect.stringContaining(mediaIds[0]) });
  expect(existsSync(join(folder, 'water-spot-map.db'))).toBe(false);
  expect(await site.run(['backup', folder, '--allow-missing-media'])).toMatchObject({
    code: 0,
    stdout: expect.stringContaining(' 2 media files'),
  });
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

    expect(await site.run(['try'], SQLITE)).toMatchObject({ code: 1, stderr: expect.stringContaining('DATABASE_URL') });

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
