import { cp, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { installation } from '../support/cli';
import { fill } from '../support/filledSite';
import { uploadPhoto } from '../support/media';
import { clientOf } from '../support/members';
import { scratchFolder } from '../support/scratch';

const SQLITE = { DATABASE_URL: '' };
const DONE = { code: 0, stderr: '' };
const refused = (why: string) => ({ code: 1, stderr: expect.stringContaining(why) });
const fileIn = (folder: string) => join(folder, 'water-spot-map.db');

async function backedUpSite(env = {}) {
  const site = await installation();
  const server = await site.start(['try'], env);
  const { member, view } = await fill(server);
  const folder = await scratchFolder();
  expect(await site.run(['backup', folder], env)).toMatchObject(DONE);
  return { site, server, member, view, folder, seen: await view(server) };
}

test("restore replaces a killed server's database, and can be undone with the newer photos", async () => {
  const { site, server, member, view, folder, seen } = await backedUpSite();
  const photo = await uploadPhoto(member);
  const { body: newer } = await member.post('/posts', { category: 'free', title: 'a', body: 'b', mediaIds: [photo] });
  const { epoch } = await server.get('/catalogue');
  expect(await site.run(['restore', folder])).toMatchObject(refused('Stop every server'));
  await server.stop('SIGKILL');

  const backupBytes = await readFile(fileIn(folder));
  const done = await site.run(['restore', folder]);
  expect(done).toMatchObject(DONE);
  expect((await readFile(fileIn(folder))).equals(backupBytes)).toBe(true);
  const restored = await site.start(['try']);
  expect(await view(restored)).toEqual(seen);
  expect((await clientOf(restored).get(`/posts/${newer.id}`)).status).toBe(404);
  expect((await restored.get('/catalogue')).epoch).not.toBe(epoch);
  await restored.stop();

  // As the clean-up does within a day.
  for (const name of [`${photo}.jpg`, `${photo}.thumb.jpg`]) {
    await cp(join(site.dataDir, 'media', name), join(site.dataDir, 'media/set-aside', name));
    await rm(join(site.dataDir, 'media', name));
  }
  expect(await site.run(['restore', /kept in (\S+)\. /.exec(done.stdout)![1]!])).toMatchObject(DONE);
  const guest = clientOf(await site.start(['try']));
  for (const path of [`/posts/${newer.id}`, `/media/${photo}`]) expect((await guest.get(path)).status).toBe(200);
});

test('a backup, or a plain copy of a running data folder, restores onto a new machine', async () => {
  const { site, view, folder, seen } = await backedUpSite(SQLITE);
  const plain = await scratchFolder();
  await cp(site.dataDir, plain, { recursive: true });
  for (const source of [folder, plain]) {
    const fresh = await installation();
    expect(await fresh.run(['restore', source])).toMatchObject(DONE);
    expect((await readdir(fresh.dataDir)).filter((name) => name.includes('restor'))).toEqual([]);
    expect(await view(await fresh.start(['try']))).toEqual(seen);
  }
});

test('restore mends a damaged SQLite file', async () => {
  const { site, server, view, folder, seen } = await backedUpSite(SQLITE);
  await server.stop();
  await writeFile(fileIn(site.dataDir), 'not a database'.repeat(1000));
  expect(await site.run(['restore', folder], SQLITE)).toMatchObject(DONE);
  expect(await view(await site.start(['try'], SQLITE))).toEqual(seen);
});

test('restore refuses a backup of the other kind, without its media, or damaged, and changes nothing', async () => {
  const { folder } = await backedUpSite();
  const real = await installation();
  const before = await real.start(['serve']);
  const catalogue = await before.get('/catalogue');
  await before.stop();

  const restore = () => real.run(['restore', folder]);
  expect(await restore()).toMatchObject(refused('backup of a trial'));
  await rm(join(folder, 'media'), { recursive: true });
  expect(await restore()).toMatchObject(refused('3 media files'));
  for (const length of [100_000, 0]) {
    await truncate(fileIn(folder), length);
    expect(await restore()).toMatchObject(refused('is damaged'));
  }
  expect((await readdir(real.dataDir)).filter((name) => name.includes('restor'))).toEqual([]);
  expect(await (await real.start(['serve'])).get('/catalogue')).toMatchObject({
    epoch: catalogue.epoch,
    rows: catalogue.rows,
  });
});
