import { CHAT_LIMITS } from '@waterspot/core/chat/messages';
import { ROOM_IDS } from '@waterspot/core/chat/rooms';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { startSession } from '../src/accounts/sessions';
import { SOCKET_LIMITS } from '../src/realtime/realtime';
import { REQUEST_RATE } from '../src/realtime/requests';
import { delivered, historyOf, textsOf, withFreshServer } from './support/chat';
import { uploadPhoto } from './support/media';
import { addMember, addMembers, clientOf } from './support/members';
import type { TestServer } from './support/server';
import { openRoom, openSocket } from './support/sockets';

let server: TestServer;
withFreshServer((fresh) => (server = fresh));

async function chatter(options?: Parameters<typeof addMember>[1], roomId?: string) {
  const member = await addMember(server, options);
  return { ...member, ...(await openRoom(server, member, roomId)) };
}

async function reportByFive(targetType: string, targetId: string) {
  for (const member of await addMembers(server, 5)) {
    expect((await member.post('/reports', { targetType, targetId, reason: 'spam' })).status).toBeLessThan(300);
  }
}

describe('connecting', () => {
  test('takes the bearer as a header or as auth.token, and nobody else', async () => {
    const { token } = await addMember(server);
    const byHeader = await openSocket(server, {}, { extraHeaders: { authorization: `Bearer ${token}` } });
    expect(await byHeader.join()).toEqual({ roomId: 'nationwide', muted: false });
    for (const wrong of [undefined, '', 'nope', 7, { token }, '\0']) {
      await expect(openSocket(server, { token: wrong })).rejects.toMatchObject({ code: 'unauthorized' });
    }
    await expect(openSocket(server, { token }, { transports: ['polling'] })).rejects.toThrow();
    expect((await clientOf(server).get('/rooms/nationwide/messages')).status).toBe(401);
  });

  test("limits a member's open connections", async () => {
    const member = await addMember(server);
    for (let count = 0; count < SOCKET_LIMITS.perMember; count++) await openSocket(server, member);
    await expect(openSocket(server, member)).rejects.toMatchObject({ code: 'too_many_requests' });
  });

  test('signing out closes that session and no other', async () => {
    const ana = await chatter();
    const tablet = await openRoom(server, { token: await startSession(server.context.db, ana.id, Date.now()) });
    await ana.post('/auth/logout');
    await expect.poll(() => ana.socket.connected).toBe(false);
    expect(await tablet.say('still here')).toMatchObject({ seq: 1 });
  });

  test('a session that ended unheard is refused at its next event', async () => {
    const ana = await chatter();
    await server.context.db.deleteFrom('sessions').execute();
    expect(await ana.say('hello')).toMatchObject({ code: 'unauthorized' });
    await expect.poll(() => ana.socket.connected).toBe(false);
  });

  test('a restart drops every socket, forgets who had a room open, and keeps the numbering', async () => {
    const ana = await chatter();
    await ana.say('before');
    await server.restart();
    await expect.poll(() => ana.socket.connected).toBe(false);
    expect(await server.context.db.selectFrom('openRooms').selectAll().execute()).toEqual([]);
    expect(await (await openRoom(server, ana)).say('after')).toMatchObject({ seq: 2 });
    expect(server.logs.filter((line) => JSON.parse(line).level >= 40)).toEqual([]);
  });
});

describe('sending', () => {
  test('a message is acknowledged and reaches its room alone', async () => {
    const [ana, bo, cy] = [await chatter({ nickname: 'ana' }), await chatter(), await chatter()];
    await cy.join('50');
    const sent = await ana.say('  Clear water today ');
    expect(sent).toMatchObject({ authorId: ana.id, nickname: 'ana', text: 'Clear water today', mediaId: null, seq: 1 });
    await delivered(server, ana, bo, cy);
    expect([ana, bo, cy].map(({ heard }) => heard('message'))).toEqual([[sent], [sent], []]);
    expect((await historyOf(bo)).messages).toEqual([sent]);
  });

  test('there are 17 rooms, each numbered by itself', async () => {
    const ana = await chatter();
    expect(ROOM_IDS).toHaveLength(17);
    for (const roomId of ROOM_IDS) {
      server.clock.advance(CHAT_LIMITS.burstMs);
      expect(await ana.say('hi', { roomId })).toMatchObject({ roomId, seq: 1 });
    }
    expect(await ana.join('99')).toMatchObject({ code: 'invalid' });
  });

  test('simultaneous messages are numbered without a gap', async () => {
    const clients = await Promise.all(Array.from({ length: 8 }, () => chatter()));
    const sent = await Promise.all(clients.flatMap(({ say }) => [say('a'), say('b'), say('c')]));
    expect(sent.map(({ seq }) => seq).sort((a, b) => a - b)).toEqual(Array.from({ length: 24 }, (_, at) => at + 1));
  });

  test('a resend with the same key makes one message and one event', async () => {
    const ana = await chatter();
    const again = await openSocket(server, ana);
    const [first, second] = await Promise.all([ana.say('once', { key: 'k' }), again.say('once', { key: 'k' })]);
    expect(second).toEqual(first);
    await delivered(server, ana);
    expect(ana.heard('message')).toEqual([first]);
  });

  test('markup and SQL come back as the same text', async () => {
    const ana = await chatter();
    const texts = [
      '<img src=x onerror=alert(1)> &amp;',
      `'); drop table "chatMessages"; --`,
      '$1 ? \\ %s',
      '물'.repeat(500),
    ];
    for (const text of texts) await ana.say(text);
    await delivered(server, ana);
    expect(textsOf(ana.heard('message')).sort()).toEqual([...texts].sort());
    expect(textsOf((await historyOf(ana)).messages)).toEqual(texts);
  });

  test("a photo must be the sender's own, and goes when the message is deleted", async () => {
    const [ana, bo] = [await chatter(), await chatter()];
    const mediaId = await uploadPhoto(ana);
    expect(await bo.say('mine?', { mediaId })).toHaveProperty('code');
    const sent = await ana.say('look', { mediaId });
    expect(sent).toMatchObject({ mediaId, seq: 1 });
    expect((await bo.get(`/media/${mediaId}`)).status).toBe(200);

    expect((await bo.delete(`/messages/${sent.id}`)).status).toBe(404);
    expect((await ana.delete(`/messages/${sent.id}`)).status).toBe(204);
    await expect.poll(() => bo.heard('withdrawn')).toEqual([{ roomId: 'nationwide', id: sent.id }]);
    expect((await historyOf(ana)).messages).toEqual([]);
    expect((await bo.get(`/media/${mediaId}`)).status).toBe(404);
  });

  test("the send rate is the member's, over all their sockets and rooms", async () => {
    server.clock.advance(0);
    const ana = await chatter();
    const other = await openSocket(server, ana);
    const replies = await Promise.all(
      Array.from({ length: CHAT_LIMITS.burst }, () => [ana.say('a'), other.say('b', { roomId: '50' })]).flat(),
    );
    expect(replies.filter(({ code }) => code === 'too_many_requests')).toHaveLength(CHAT_LIMITS.burst);
    server.clock.advance(CHAT_LIMITS.burstMs);
    expect(await ana.say('again')).toHaveProperty('id');
  });
});

describe('bad input', () => {
  test('text outside 1 to 500 characters is refused', async () => {
    const ana = await chatter();
    for (const text of ['', '  ', 'a'.repeat(501), 'a'.repeat(60_000), 'a\0b']) {
      expect(await ana.say(text)).toMatchObject({ code: 'invalid' });
    }
  });

  test('any event with any payload gets a refusal', async () => {
    const ana = await chatter();
    const payloads = fc.oneof(
      fc.jsonValue(),
      fc.uint8Array(),
      fc
        .record({ roomId: fc.constant('nationwide'), text: fc.constant('x'), mediaId: fc.string() })
        .map((payload) => ({ ...payload, key: [] })),
    );
    const names = fc.constantFrom('message', 'message', 'error', '__proto__', 'constructor', 'alert');
    await fc.assert(
      fc.asyncProperty(names, fc.array(payloads, { maxLength: 2 }), async (name, args) => {
        server.clock.advance(1_000);
        expect(await ana.ask(name, ...args)).toEqual({ code: 'invalid', message: expect.any(String) });
      }),
    );
    ana.socket.emit('join', null);
    await expect.poll(() => ana.heard('refused')).toMatchObject([{ code: 'invalid' }]);
    ana.socket.emit('message', { roomId: 'nationwide', text: 'no ack' });
    await expect.poll(() => textsOf(ana.heard('message'))).toEqual(['no ack']);
  });

  test('too many events are refused, and an oversized frame closes only its own socket', async () => {
    server.clock.advance(0);
    const [ana, bo] = [await chatter(), await chatter()];
    const replies = await Promise.all(Array.from({ length: REQUEST_RATE.most }, () => ana.ask('leave', {})));
    expect(replies.filter(({ code }) => code)).toMatchObject([{ code: 'too_many_requests' }]);
    await expect(ana.say('a'.repeat(SOCKET_LIMITS.frameBytes))).rejects.toThrow('disconnected');
    expect(await bo.say('fine')).toMatchObject({ seq: 1 });
  });
});

test('history pages both ways and says which numbers each page covers', async () => {
  const ana = await chatter();
  const sent = [];
  for (const text of '123456') sent.push(await ana.say(text));
  await ana.delete(`/messages/${sent[3].id}`);
  const page = async (query: string) => {
    const { messages, from, through, more } = await historyOf(ana, query);
    return [textsOf(messages).join(''), from, through, more];
  };
  expect(await page('limit=3')).toEqual(['356', 3, 6, true]);
  expect(await page('before=3')).toEqual(['12', 1, 2, false]);
  expect(await page('after=1&limit=2')).toEqual(['23', 2, 3, true]);
  expect(await page('after=3')).toEqual(['56', 4, 6, false]);
  expect(await page('after=6')).toEqual(['', 7, 6, false]);
  for (const query of ['after=x', 'after=-1', 'after=1e30', 'after=1&before=2', 'limit=101']) {
    expect(await historyOf(ana, query)).toMatchObject({ code: 'invalid' });
  }
});

describe('who sees what', () => {
  test('a message never reaches someone who blocked its author', async () => {
    const [ana, bo, cy] = [await chatter(), await chatter(), await chatter()];
    await ana.say('before');
    await delivered(server, bo);
    await bo.post('/blocks', { blockedId: ana.id });
    await ana.say('after');
    await delivered(server, bo, cy);
    expect([bo, cy].map(({ heard }) => textsOf(heard('message')))).toEqual([['before'], ['before', 'after']]);
    expect([bo, cy].map(({ heard }) => heard('stale'))).toEqual([[{}], []]);
    expect(await historyOf(bo)).toMatchObject({ messages: [], through: 2 });
  });

  test('a hidden message is left to its author and operators', async () => {
    const [ana, bo, operator] = [await chatter(), await chatter(), await chatter({ role: 'operator' })];
    await reportByFive('chat', (await ana.say('spam')).id);
    await expect.poll(() => bo.heard('stale')).toEqual([{ roomId: 'nationwide' }]);
    expect((await historyOf(bo)).messages).toEqual([]);
    for (const reader of [ana, operator]) expect((await historyOf(reader)).messages).toMatchObject([{ hidden: true }]);
  });

  test('a muted member is told, is refused, and still reads', async () => {
    const [ana, bo] = [await chatter(), await chatter()];
    await reportByFive('user', ana.id);
    await expect.poll(() => ana.heard('muted')).toEqual([{ muted: true }]);
    expect(await ana.say('hello')).toMatchObject({ code: 'muted' });
    expect(await ana.join()).toMatchObject({ muted: true });
    await bo.say('news');
    await expect.poll(() => textsOf(ana.heard('message'))).toEqual(['news']);
  });

  test('deleting an account closes its sockets and leaves its messages without an author', async () => {
    const [ana, bo] = [await chatter(), await chatter()];
    await ana.say('bye');
    expect((await ana.delete('/me')).status).toBe(204);
    await expect.poll(() => [ana.socket.connected, bo.heard('stale').length]).toEqual([false, 1]);
    expect((await historyOf(bo)).messages).toMatchObject([{ text: 'bye', authorId: null, nickname: null }]);
  });
});
