import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { realtimeOf } from '../src/realtime/realtime';
import { LISTENER_NAME } from '../src/realtime/relay';
import { delivered, textsOf, withFreshServer } from './support/chat';
import { addMember } from './support/members';
import type { TestServer } from './support/server';
import { openRoom, openSocket } from './support/sockets';

const PATIENT = { timeout: 30_000 };

describe.skipIf(!process.env.TEST_DATABASE_URL)('two servers on one PostgreSQL', () => {
  let first: TestServer;
  withFreshServer((fresh) => (first = fresh));

  test('messages, blocks, alerts and sign-outs cross', async () => {
    const second = await first.startSibling();
    const [ana, bo] = [await addMember(first), await addMember(first)];
    const [here, there] = [await openRoom(first, ana), await openRoom(second, bo)];
    await here.say('one');
    await there.say('two');
    await delivered(first, here, there);
    await delivered(second, here, there);
    for (const { heard } of [here, there]) expect(textsOf(heard('message')).sort()).toEqual(['one', 'two']);
    expect(there.heard('alert')).toEqual([]);

    await there.ask('leave', {});
    await here.say('three');
    await expect.poll(() => there.heard('alert'), PATIENT).toMatchObject([{ kind: 'chat', excerpt: 'three' }]);

    await there.join();
    await bo.post('/blocks', { blockedId: ana.id });
    await here.say('four');
    await delivered(first, there);
    expect([there.heard('message').length, there.heard('stale')]).toEqual([2, [{}]]);

    await bo.post('/auth/logout');
    await expect.poll(() => there.socket.connected, PATIENT).toBe(false);
  });

  test('servers that start together share the table for events too long for a NOTIFY', async () => {
    await sql`drop table socket_io_attachments`.execute(first.context.db);
    const [second] = await Promise.all([first.startSibling(), first.startSibling(), first.startSibling()]);
    const reader = await openSocket(second, await addMember(first));
    const { io } = await realtimeOf(first.api, first.context);
    io.emit('refused', { code: 'long', message: 'a'.repeat(9_000) });
    await expect.poll(() => reader.heard('refused'), PATIENT).toMatchObject([{ code: 'long' }]);
  });

  test('when the database drops every connection, clients are made to catch up and chat crosses again', async () => {
    const second = await first.startSibling();
    const [ana, bo] = [await addMember(first), await addMember(first)];
    const { db } = first.context;
    const others = sql`from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`;

    for (const text of ['once', 'twice']) {
      const before = [await openRoom(first, ana), await openRoom(second, bo)];
      await sql`select pg_terminate_backend(pid) ${others} and backend_type = 'client backend'`.execute(db);
      await expect.poll(() => before.some(({ socket }) => socket.connected), PATIENT).toBe(false);

      const [here, there] = [await openRoom(first, ana), await openRoom(second, bo)];
      await here.say(text);
      await delivered(first, there);
      expect(textsOf(there.heard('message'))).toEqual([text]);
    }
    expect((await sql`select pid ${others} and application_name = ${LISTENER_NAME}`.execute(db)).rows).toHaveLength(2);
  });
});
