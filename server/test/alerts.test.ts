import { DAY_MS } from '@waterspot/core/seoulTime';
import { describe, expect, test } from 'vitest';
import { CHAT_QUIET_MS } from '../src/alerts/chatAlerts';
import { delivered, withFreshServer } from './support/chat';
import { addMember, addMembers, type TestMember } from './support/members';
import type { TestServer } from './support/server';
import { openRoom, openSocket, type TestSocket } from './support/sockets';

let server: TestServer;
withFreshServer((fresh) => (server = fresh));

async function online(options?: Parameters<typeof addMember>[1]) {
  const member = await addMember(server, options);
  return { ...member, ...(await openSocket(server, member)) };
}

/** Has been in the room, and is now on another screen. */
async function elsewhere(roomId?: string) {
  const client = await online();
  await client.join(roomId);
  await client.ask('leave', {});
  return client;
}

async function alertCounts(...clients: TestSocket[]) {
  await delivered(server, ...clients);
  return clients.map(({ heard }) => heard('alert').length);
}

const recorded = () => server.context.db.selectFrom('alerts').select(['userId', 'kind', 'subjectId']).execute();
const postBy = async (member: TestMember): Promise<string> =>
  (await member.post('/posts', { category: 'free', title: 'Title', body: 'Body' })).body.id;

async function comment(member: TestMember, postId: string, body = 'Nice') {
  const reply = await member.post('/comments', { postId, body });
  expect(reply.status).toBe(201);
  return reply.body.id as string;
}

describe('comments', () => {
  test("alert the post's author alone, and are recorded", async () => {
    const [ana, bo] = [await online(), await online({ nickname: 'bo' })];
    const postId = await postBy(ana);
    await comment(ana, postId);
    await comment(bo, postId, `<b>So</b>\n${'🌊'.repeat(100)}`);
    expect(await alertCounts(ana, bo)).toEqual([1, 0]);
    expect(ana.heard('alert')).toEqual([
      { kind: 'comment', postId, nickname: 'bo', excerpt: `<b>So</b> ${'🌊'.repeat(70)}…` },
    ]);
    expect(await recorded()).toEqual([{ userId: ana.id, kind: 'comment', subjectId: postId }]);
  });

  test('do not when turned off, from someone blocked, or once hidden', async () => {
    const [ana, bo, cy] = [await online(), await online(), await online()];
    const postId = await postBy(ana);
    await ana.post('/blocks', { blockedId: bo.id });
    await comment(bo, postId);
    await ana.patch('/me', { notifyComments: false });
    const commentId = await comment(cy, postId);
    await ana.patch('/me', { notifyComments: true });
    await server.context.db.updateTable('comments').set({ hidden: 1 }).where('id', '=', commentId).execute();
    await server.context.events.tell('commentAdded', { postId, commentId });
    expect([await alertCounts(ana), await recorded()]).toEqual([[0], []]);
  });
});

describe('chat', () => {
  test('alerts those whose last room it is, unless they have it open, turned it off or blocked the author', async () => {
    const [author, due, moved, off, blocker] = [
      await elsewhere(),
      await elsewhere(),
      await elsewhere(),
      await elsewhere(),
      await elsewhere(),
    ];
    const [onTablet, never] = [await elsewhere(), await online()];
    await moved.join('50');
    await off.patch('/me', { notifyChat: false });
    await blocker.post('/blocks', { blockedId: author.id });
    await openRoom(server, onTablet);

    await author.say('Jellyfish');
    expect(await alertCounts(due, author, moved, off, blocker, onTablet, never)).toEqual([1, 0, 0, 0, 0, 0, 0]);
    expect(due.heard('alert')).toEqual([
      { kind: 'chat', roomId: 'nationwide', nickname: author.nickname, excerpt: 'Jellyfish' },
    ]);
  });

  test('a busy room gives one alert, until the quiet time is over or the member has looked', async () => {
    const [ana, bo, reader] = [await online(), await online(), await elsewhere()];
    await Promise.all([ana, bo].flatMap(({ say }) => [say('a'), say('b'), say('c')]));
    await expect.poll(() => alertCounts(reader), { timeout: 10_000 }).toEqual([1]);
    expect(await recorded()).toHaveLength(1);

    server.clock.advance(CHAT_QUIET_MS);
    await ana.say('later');
    await expect.poll(() => alertCounts(reader), { timeout: 10_000 }).toEqual([2]);

    await reader.join();
    await reader.ask('leave', {});
    await ana.say('after a look');
    await expect.poll(() => alertCounts(reader), { timeout: 10_000 }).toEqual([3]);
  });

  test('reaches more members than one batch holds', async () => {
    const members = await addMembers(server, 450);
    const rows = members.map(({ id }) => ({ userId: id, roomId: 'nationwide' as const, quietUntil: 0 }));
    await server.context.db.insertInto('lastRooms').values(rows).execute();
    await (await online()).say('hello all');
    await delivered(server);
    expect((await recorded()).map(({ userId }) => userId).sort()).toEqual(members.map(({ id }) => id).sort());
  });

  test('a room stops counting as open when its socket closes or its server dies', async () => {
    const [staying, closing, stranded] = [await online(), await online(), await online()];
    const { db, chores, now } = server.context;
    await staying.join();
    await closing.join();
    closing.socket.disconnect();
    await db
      .insertInto('openRooms')
      .values({ socketId: 's', serverId: 'dead', userId: stranded.id, roomId: 'nationwide', renewedAt: now() })
      .execute();
    const open = () => db.selectFrom('openRooms').select('userId').execute();
    await expect.poll(open).toHaveLength(2);
    server.clock.advance(4 * 60_000);
    await chores.run();
    expect(await open()).toEqual([{ userId: staying.id }]);
  });
});

test('a decision alerts the requester, unless it was their own', async () => {
  const [ana, operator] = [await online(), await online({ role: 'operator' })];
  const { db, events } = server.context;
  const spotId = (await server.addSpots([{}]))[0]!.id;
  const request = { spotId, changes: '{}', before: '{}', reason: 'Measured it', reviewerId: operator.id, createdAt: 0 };
  for (const [id, requesterId, status] of [
    ['a', ana.id, 'approved'],
    ['b', operator.id, 'approved'],
  ] as const) {
    await db
      .insertInto('editRequests')
      .values({ ...request, id, requesterId, status })
      .execute();
    await events.tell('editDecided', { editRequestId: id });
  }
  expect(await alertCounts(ana, operator)).toEqual([1, 0]);
  expect(ana.heard('alert')).toEqual([{ kind: 'edit', editRequestId: 'a', spotId, status: 'approved' }]);
});

describe('missed alerts', () => {
  const unseen = async (member: TestMember) => (await member.get('/me/alerts')).body.items;

  test('come as the newest of each subject, until they are reported as seen', async () => {
    const [ana, bo] = [await addMember(server), await addMember(server, { nickname: 'bo' })];
    const [first, second] = [await postBy(ana), await postBy(ana)];
    await comment(bo, first, 'one');
    const ids = [await comment(bo, first, 'two'), await comment(bo, second, 'three')];
    expect(await unseen(ana)).toEqual([
      { id: ids[0], alert: { kind: 'comment', postId: first, nickname: 'bo', excerpt: 'two' } },
      { id: ids[1], alert: { kind: 'comment', postId: second, nickname: 'bo', excerpt: 'three' } },
    ]);
    await bo.post('/me/alerts/seen', { ids });
    expect([await unseen(bo), (await unseen(ana)).length]).toEqual([[], 2]);

    const later = await comment(bo, first, 'four');
    expect((await ana.post('/me/alerts/seen', { ids })).status).toBe(204);
    expect(await unseen(ana)).toMatchObject([{ id: later }]);
  });

  test('leave out what has since been deleted or blocked', async () => {
    const [ana, bo, cy] = await addMembers(server, 3);
    const postId = await postBy(ana!);
    await bo!.delete(`/comments/${await comment(bo!, postId)}`);
    await comment(cy!, postId);
    await ana!.post('/blocks', { blockedId: cy!.id });
    expect(await unseen(ana!)).toEqual([]);
  });

  test('of chat lapse when the member opens a room, or after half an hour', async () => {
    const [looks, away] = [await elsewhere(), await elsewhere()];
    const { id } = await (await online()).say('Jellyfish');
    await delivered(server);
    await looks.join();
    expect([await unseen(looks), await unseen(away)]).toMatchObject([[], [{ id, alert: { excerpt: 'Jellyfish' } }]]);
    server.clock.advance(31 * 60_000);
    expect(await unseen(away)).toEqual([]);
  });

  test('tell of a reservation that an approved edit cancelled, as open sockets are told, once', async () => {
    server.clock.set('2027-07-17T09:00:00+09:00');
    const [here, away, withdrew] = [await online(), await addMember(server), await online()];
    const operator = await addMember(server, { role: 'operator' });
    const { id: spotId, name: spotName } = (await server.addSpots([{}]))[0]!;
    const visit = { spotId, date: '2027-07-18', hour: 13 };
    const reserve = async (member: TestMember) =>
      (await member.post('/reservations', { ...visit, partySize: 2 })).body.id;
    const ids = [await reserve(here), await reserve(away)];
    await withdrew.delete(`/reservations/${await reserve(withdrew)}`);

    for (const type of ['sea', 'pool']) {
      server.clock.advance(1000);
      const { body } = await operator.post(`/spots/${spotId}/edit-requests`, {
        changes: { type },
        reason: 'I was there',
      });
      expect((await operator.post(`/operator/edit-requests/${body.id}`, { status: 'approved' })).status).toBe(200);
    }
    const alertOf = (reservationId: string) => ({ kind: 'reservation', reservationId, spotName, ...visit });
    expect(await alertCounts(here, withdrew)).toEqual([1, 0]);
    expect(here.heard('alert')).toEqual([alertOf(ids[0])]);
    expect(await unseen(away)).toEqual([{ id: ids[1], alert: alertOf(ids[1]) }]);
  });
});

test('a device token belongs to whoever registered it last', async () => {
  const [ana, bo] = [await addMember(server), await addMember(server)];
  for (const member of [ana, bo]) expect((await member.put('/me/push-token', { token: 'abc' })).status).toBe(204);
  expect((await ana.put('/me/push-token', { token: '' })).status).toBe(400);
  const holders = await server.context.db.selectFrom('users').select('id').where('pushToken', '=', 'abc').execute();
  expect(holders).toEqual([{ id: bo.id }]);
});

test("a member's alerts and last room go with their account, and anyone's alerts after a week", async () => {
  const [ana, leaver, stayer] = [await online(), await elsewhere(), await elsewhere()];
  const { db, chores } = server.context;
  await ana.say('hello');
  await delivered(server);
  await leaver.delete('/me');
  await chores.run();
  expect(await recorded()).toMatchObject([{ userId: stayer.id }]);
  expect(await db.selectFrom('lastRooms').select('userId').execute()).toEqual([{ userId: stayer.id }]);
  server.clock.advance(8 * DAY_MS);
  await chores.run();
  expect(await recorded()).toEqual([]);
});
