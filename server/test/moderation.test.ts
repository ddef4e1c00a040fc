import { TARGET_TYPES, type Target } from '@waterspot/core/content/authored';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { orderedId } from '../src/ids';
import { writeSpots } from '../src/spots/writeSpots';
import { addMember, addMembers, clientOf, type TestMember } from './support/members';
import { decide, report, reportByMany } from './support/moderation';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
let author: TestMember;
let reader: TestMember;
let operator: TestMember;
let targets: Record<Target['type'], Target>;
let told: unknown[];

/** One of every kind of target, all by `author`. */
async function addTargets() {
  const { db, now } = server.context;
  const [spot] = await server.addSpots([{ name: 'Cold pool', description: 'Words', createdBy: author.id }]);
  const row = () => ({ id: orderedId(), authorId: author.id, createdAt: now() });
  const [post, comment, review, chat] = [row(), row(), row(), row()];
  await db
    .insertInto('posts')
    .values({ ...post, category: 'free', title: 'Title', body: 'Words', mediaIds: '[]' })
    .execute();
  await db
    .insertInto('comments')
    .values({ ...comment, postId: post.id, body: 'Words' })
    .execute();
  await db
    .insertInto('reviews')
    .values({ ...review, spotId: spot!.id, stars: 2, text: 'Words', mediaIds: '[]' })
    .execute();
  await db
    .insertInto('chatMessages')
    .values({ ...chat, roomId: 'nationwide', seq: 1, text: 'Words' })
    .execute();
  const items = { post, comment, review, chat, user: author, spot: spot! };
  return Object.fromEntries(TARGET_TYPES.map((type) => [type, { type, id: items[type].id }])) as typeof targets;
}

beforeEach(async () => {
  server = await startTestServer();
  author = await addMember(server);
  reader = await addMember(server);
  operator = await addMember(server, { role: 'operator' });
  targets = await addTargets();
  told = [];
  for (const name of ['standingChanged', 'muteChanged', 'blocksChanged'] as const) {
    server.context.events.on(name, (happening) => told.push(happening));
  }
});
afterEach(() => server.close());

const queue = async () => (await operator.get('/operator/queue')).body.items;

describe.each(TARGET_TYPES)('reporting a %s', (type) => {
  it('queues it at once and hides it at the fifth person, however often one of them reports', async () => {
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => report(reader, targets[type], 'danger')));
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect(await queue()).toMatchObject([{ hidden: false, nickname: author.nickname }]);
    const others = await reportByMany(server, targets[type], 3);
    expect(await queue()).toMatchObject([{ hidden: false }]);
    others.push(...(await reportByMany(server, targets[type], 1)));

    const { body, text } = await operator.get('/operator/queue');
    const reasons = [
      { reason: 'spam', count: 4 },
      { reason: 'danger', count: 1 },
    ];
    expect(body.items).toMatchObject([
      { targetType: type, targetId: targets[type].id, text: type === 'user' ? null : 'Words', mediaIds: [], reasons },
    ]);
    expect(body.items[0].hidden).toBe(true);
    for (const { id, nickname } of [reader, ...others]) expect(text).not.toMatch(new RegExp(`${id}|${nickname}`));
    expect((await reader.get('/reports')).body.items).toEqual([replies[0]!.body]);
    expect((await author.get('/reports')).body.items).toEqual([]);
  });

  it('counts simultaneous reports exactly, and announces the change once', async () => {
    const members = await addMembers(server, 20);
    const replies = await Promise.all(members.map((member) => report(member, targets[type])));
    // Nobody can see a hidden item to report it, but a muted member is still there.
    const count = type === 'user' ? 20 : 5;
    expect(replies.map(({ status }) => status).sort()).toEqual(members.map((_, index) => (index < count ? 201 : 404)));
    expect(await queue()).toMatchObject([{ reasons: [{ reason: 'spam', count }] }]);
    expect(told).toEqual([type === 'user' ? { userId: author.id, muted: true } : { target: targets[type] }]);
  });

  it('starts the count again after a restore, without those whose reports were dismissed', async () => {
    const dismissed = await reportByMany(server, targets[type]);
    expect((await decide(operator, targets[type], 'restore')).status).toBe(204);
    expect(told.at(-1)).toEqual(type === 'user' ? { userId: author.id, muted: false } : { target: targets[type] });
    for (const member of dismissed) expect((await report(member, targets[type])).status).toBe(201);
    expect((await dismissed[0].get('/reports')).body.items).toMatchObject([{ status: 'open' }, { status: 'closed' }]);
    await reportByMany(server, targets[type], 4);
    expect(await queue()).toMatchObject([{ hidden: false }]);
    await reportByMany(server, targets[type], 1);
    expect(await queue()).toMatchObject([{ hidden: true }]);
  });

  it('can be dismissed before it hides anything', async () => {
    await report(reader, targets[type]);
    expect((await decide(operator, targets[type], 'restore')).status).toBe(204);
    expect([await queue(), told]).toEqual([[], []]);
    expect((await decide(operator, targets[type], 'restore')).status).toBe(409);
  });

  it('is not needed for an operator to see its author and remove it', async () => {
    const path = `${type}/${targets[type].id}`;
    expect((await operator.get(`/operator/items/${path}`)).body).toMatchObject({ nickname: author.nickname });
    expect((await operator.post(`/operator/queue/${path}`, { verdict: 'remove', ifWaiting: true })).status).toBe(409);
    expect((await decide(operator, targets[type], 'remove')).status).toBe(204);
    if (type === 'user') expect(await queue()).toMatchObject([{ hidden: true }]);
    else expect((await report(reader, targets[type])).status).toBe(404);
  });

  it('refuses its owner, a guest, and an id that does not exist', async () => {
    expect(await report(author, targets[type])).toMatchObject({ status: 403, body: { code: 'own_target' } });
    expect((await report(clientOf(server), targets[type])).status).toBe(401);
    expect((await report(reader, { type, id: 'nothing' })).status).toBe(404);
  });
});

describe('reports', () => {
  it('cannot reach what is under a hidden post or spot, or by someone blocked', async () => {
    await reportByMany(server, targets.post);
    await reportByMany(server, targets.spot);
    expect((await report(reader, targets.comment)).status).toBe(404);
    expect((await report(reader, targets.review)).status).toBe(404);
    await reader.post('/blocks', { blockedId: author.id });
    expect((await report(reader, targets.chat)).status).toBe(404);
    expect((await report(reader, targets.user)).status).toBe(201);
  });

  it('are withdrawn when their member leaves', async () => {
    const [leaver] = await reportByMany(server, targets.post, 4);
    await writeSpots(server.context, (writer) =>
      server.context.events.require('memberLeaving', { writer, userId: leaver!.id }),
    );
    await reportByMany(server, targets.post, 1);
    expect(await queue()).toMatchObject([{ hidden: false, reasons: [{ count: 4 }] }]);
  });

  it('leave a hidden spot to its author and operators', async () => {
    const statuses = () =>
      Promise.all(
        [clientOf(server), reader, author, operator].map(
          async ({ get }) => (await get(`/spots/${targets.spot.id}`)).status,
        ),
      );
    await reportByMany(server, targets.spot);
    expect(await statuses()).toEqual([404, 404, 200, 200]);
    expect((await author.get(`/spots/${targets.spot.id}`)).body.hidden).toBe(true);
    await decide(operator, targets.spot, 'remove');
    expect(await statuses()).toEqual([404, 404, 404, 404]);
  });
});

describe('operators', () => {
  it.each(['post', 'comment', 'review', 'chat', 'spot'] as const)(
    'make one of simultaneous decisions on a %s',
    async (type) => {
      await reportByMany(server, targets[type]);
      const replies = await Promise.all(
        Array.from({ length: 10 }, (_, index) =>
          operator.post(`/operator/queue/${type}/${targets[type].id}`, {
            verdict: index % 2 ? 'restore' : 'remove',
            ifWaiting: true,
          }),
        ),
      );
      expect(replies.map(({ status }) => status).sort()).toEqual([204, ...Array(9).fill(409)]);
      expect(await queue()).toEqual([]);
      expect(told).toHaveLength(2);
    },
  );

  it('can unmute someone whom they kept muted, who waits at the end of the queue', async () => {
    await reportByMany(server, targets.user);
    await decide(operator, targets.user, 'remove');
    await reportByMany(server, { type: 'user', id: reader.id });
    expect(await queue()).toMatchObject([{ nickname: reader.nickname }, { nickname: author.nickname, reasons: [] }]);
    await decide(operator, targets.user, 'restore');
    expect(await queue()).toMatchObject([{ nickname: reader.nickname }]);
  });

  it('page through every kind, whomever they have blocked', async () => {
    const types = ['comment', 'review', 'post', 'chat', 'spot', 'user'] as const;
    for (const type of types) await reportByMany(server, targets[type]);
    await operator.post('/blocks', { blockedId: author.id });
    const first = (await operator.get('/operator/queue?limit=4')).body;
    const rest = (await operator.get(`/operator/queue?limit=4&cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...rest.items].map(({ targetType }) => targetType).sort()).toEqual([...types].sort());
    expect(rest.nextCursor).toBeNull();
  });

  it('give and take the badge', async () => {
    for (const verified of [true, false]) {
      expect((await operator.put(`/operator/spots/${targets.spot.id}/verified`, { verified })).status).toBe(204);
      expect((await server.get('/spots')).body.spots).toMatchObject([{ verified }]);
    }
    expect((await operator.put('/operator/spots/nothing/verified', { verified: true })).status).toBe(404);
  });

  it('are the only ones who can do any of it', async () => {
    await reportByMany(server, targets.post);
    for (const [client, status] of [
      [clientOf(server), 401],
      [author, 403],
    ] as const) {
      expect((await client.get('/operator/queue')).status).toBe(status);
      expect((await decide(client, targets.post, 'restore')).status).toBe(status);
      expect((await client.put(`/operator/spots/${targets.spot.id}/verified`, { verified: true })).status).toBe(status);
    }
  });
});

describe('blocks', () => {
  it('are listed once, for the blocker alone, until lifted', async () => {
    const replies = await Promise.all([1, 2, 3].map(() => reader.post('/blocks', { blockedId: author.id })));
    expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
    await operator.delete(`/blocks/${author.id}`);
    expect((await reader.get('/blocks')).body.items).toMatchObject([{ id: author.id, nickname: author.nickname }]);
    expect((await author.get('/blocks')).body.items).toEqual([]);
    told = [];
    expect((await reader.delete(`/blocks/${author.id}`)).status).toBe(204);
    expect((await reader.get('/blocks')).body.items).toEqual([]);
    expect(told).toEqual([{ blockerId: reader.id }]);
  });

  it('refuse oneself and nobody', async () => {
    expect((await reader.post('/blocks', { blockedId: reader.id })).body.code).toBe('own_target');
    expect((await reader.post('/blocks', { blockedId: 'nobody' })).status).toBe(404);
  });
});
