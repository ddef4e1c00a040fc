import { cp } from 'node:fs/promises';
import { DAY_MS } from '@waterspot/core/seoulTime';
import { expect, it, onTestFinished, vi } from 'vitest';
import release from './fixtures/release-0.1.0/expected.json';
import { serveFolder } from './support/folderServer';
import { clientOf } from './support/members';
import { serverWithPeople } from './support/people';
import { scratchFolder } from './support/scratch';
import { openRoom, openSocket } from './support/sockets';

const statusesOf = (...clients) => Promise.all(clients.map(async ({ get }) => (await get('/me')).status));

/** A renewal is written in the background. */
const renewed = ({ context }, count: number) =>
  vi.waitFor(async () => {
    const fresh = context.db.selectFrom('sessions').select('id').where('usedAt', '=', context.now());
    expect(await fresh.execute()).toHaveLength(count);
  }, 10_000);

it('ends an idle session, an operator’s sooner, and renews one that is used over HTTP or the socket', async () => {
  const { server, operator, join } = await serverWithPeople();
  const [idle, reader, talker] = [await join('idle'), await join('reader'), await join('talker')];
  const room = await openRoom(server, talker);
  server.clock.advance(7 * DAY_MS);
  expect(await statusesOf(operator, reader)).toEqual([401, 200]);
  await room.say('still here');
  await renewed(server, 2);

  server.clock.advance(89 * DAY_MS);
  expect(await statusesOf(idle, reader, talker)).toEqual([401, 200, 200]);
  await expect(openSocket(server, idle)).rejects.toMatchObject({ code: 'unauthorized' });
});

it('closes an idle session’s socket, and erases it with the device token', async () => {
  const { server, join } = await serverWithPeople();
  const { db, chores } = server.context;
  const idle = await join('idle');
  await idle.put('/me/push-token', { token: 'device' });
  const { socket } = await openSocket(server, idle);
  server.clock.advance(90 * DAY_MS);
  await chores.run();
  await vi.waitFor(() => expect(socket.connected).toBe(false), 10_000);
  expect(await db.selectFrom('sessions').selectAll().execute()).toEqual([]);
  expect(await db.selectFrom('users').select('id').where('pushToken', 'is not', null).execute()).toEqual([]);
});

it('starts the idle time of release 0.1.0’s sessions at the upgrade, however old they are', async () => {
  const folder = await scratchFolder();
  await cp(new URL('fixtures/release-0.1.0', import.meta.url), folder, { recursive: true });
  async function statusIn(year: number) {
    const server = await serveFolder(folder, `${year}-01-01`);
    onTestFinished(server.close);
    await server.context.chores.run();
    return (await clientOf(server, release.token).get('/me')).status;
  }
  expect([await statusIn(2030), await statusIn(2031)]).toEqual([200, 401]);
});

it('signs a member out everywhere, sockets too, and nobody else', async () => {
  const { server, join } = await serverWithPeople();
  const [phone, tablet, other] = [await join('otter'), await join('otter'), await join('seal')];
  const { socket } = await openSocket(server, tablet);
  expect((await phone.delete('/me/sessions')).status).toBe(204);
  expect(await statusesOf(phone, tablet, other)).toEqual([401, 401, 200]);
  await vi.waitFor(() => expect(socket.connected).toBe(false), 10_000);
});

it('tells each phone of a deleted account why its session is over', async () => {
  const { join } = await serverWithPeople();
  const [phone, tablet, signedOut] = [await join('otter'), await join('otter'), await join('otter')];
  await signedOut.post('/auth/logout');
  await phone.delete('/me');
  const replies = await Promise.all([phone.delete('/me'), tablet.get('/posts'), signedOut.get('/me')]);
  expect(replies.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
    '401 account_deleted',
    '401 account_deleted',
    '401 unauthorized',
  ]);
});
