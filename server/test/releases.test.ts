import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';
import { sqliteFileIn } from '../src/db/sqlite';
import { serveFolder } from './support/folderServer';
import { clientOf } from './support/members';
import { scratchFolder } from './support/scratch';
import { signUp } from './support/signUp';
import { openRoom } from './support/sockets';

const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));
const RELEASES = readdirSync(FIXTURES).filter((name) => name.startsWith('release-'));
const FLEETING_TABLES = ['appleRevocations', 'openRooms', 'weatherCalls', 'weatherFeeds'];

async function copyOf(release: string) {
  const folder = await scratchFolder();
  await cp(join(FIXTURES, release), folder, { recursive: true });
  return folder;
}

it.each(RELEASES)('keeps %s with rows in every table of lasting data, and no secret', async (release) => {
  const db = new Database(sqliteFileIn(await copyOf(release)));
  onTestFinished(() => void db.close());
  const column = (query: string) => db.prepare(query).pluck().all() as string[];
  const tables = column("select name from sqlite_master where type = 'table' order by name");
  const empty = tables.filter((table) => column(`select 1 from "${table}"`).length === 0);
  expect(empty.filter((table) => !FLEETING_TABLES.includes(table))).toEqual([]);
  expect(column("select name from marks where name like 'key.%'")).toEqual([]);
});

describe.each(RELEASES)('the data folder of %s', (release) => {
  async function open() {
    const folder = await copyOf(release);
    const expected = JSON.parse(await readFile(join(folder, 'expected.json'), 'utf8'));
    const server = await serveFolder(folder, expected.time);
    onTestFinished(server.close);
    return { server, expected, member: clientOf(server, expected.token) };
  }

  it('gives a member who was signed in everything that it gave then', async () => {
    const { server, expected, member } = await open();
    for (const [path, reply] of Object.entries<any>(expected.replies)) {
      const { body } = await member.get(path);
      // Later releases append columns to a catalogue row.
      if (path === '/catalogue') body.rows = body.rows.map((row) => row.slice(0, reply.rows[0].length));
      expect(body, path).toMatchObject(reply);
    }
    for (const [path, hash] of Object.entries(expected.files)) {
      const bytes = Buffer.from(await (await fetch(server.url + path)).arrayBuffer());
      expect(createHash('sha256').update(bytes).digest('hex'), path).toBe(hash);
    }
  });

  it('takes sign-ins and writes where it left off', async () => {
    const { server, expected, member } = await open();
    const { replies } = expected;
    expect((await (await signUp(server, replies['/me'].nickname)).get('/me')).body.id).toBe(replies['/me'].id);
    const newcomer = await signUp(server, 'newcomer');
    expect((await newcomer.post('/comments', { postId: replies['/posts'].items[0].id, body: 'new' })).status).toBe(201);
    expect((await (await openRoom(server, newcomer)).say('new')).seq).toBe(
      replies['/rooms/nationwide/messages'].through + 1,
    );
    expect((await member.post(`/spots/${replies['/spots'].spots[0].id}/headcount`, { count: 1 })).status).toBe(429);
  });
});
