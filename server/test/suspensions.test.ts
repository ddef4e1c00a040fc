import { DAY_MS } from '@waterspot/core/seoulTime';
import { expect, it } from 'vitest';
import { addComment, addPost } from './support/board';
import { historyOf, textsOf } from './support/chat';
import { addMember } from './support/members';
import { decide, report, reportByMany } from './support/moderation';
import { publishSpot, serverWithPeople } from './support/people';
import { openRoom } from './support/sockets';

const POST = { category: 'free', title: 'Buy now', body: 'Cheap' };
const suspend = (operator, targetType: string, targetId: string) =>
  operator.post('/operator/suspensions', { targetType, targetId });
const lift = (operator, { id }) => operator.delete(`/operator/suspensions/${id}`);

it('takes down everything by an item’s author in one step, and puts it all back', async () => {
  const { server, operator, guest, join, queue } = await serverWithPeople();
  const [spammer, reader] = [await join('spammer'), await addMember(server)];
  const [valley] = await server.addSpots([{}]);
  const spot = (await publishSpot(spammer)).body;
  const [post, reported, hidden] = [await addPost(spammer), await addPost(spammer), await addPost(spammer)];
  const thread = await addPost(reader);
  await addComment(spammer, thread.id);
  await spammer.put(`/spots/${valley.id}/reviews/mine`, { stars: 1 });
  const room = await openRoom(server, spammer);
  await room.say('buy now');
  await report(reader, { type: 'post', id: reported.id });
  await reportByMany(server, { type: 'post', id: hidden.id });
  const seen = async () => ({
    spots: (await guest.get('/spots')).body.spots.map(({ id, ratingCount }) => [id, ratingCount]),
    posts: (await guest.get('/posts')).body.items.map(({ id, commentCount }) => [id, commentCount]),
    chat: textsOf((await historyOf(reader)).messages),
    queue: (await queue()).map(({ targetId }) => targetId),
  });
  const before = await seen();
  expect(before).toMatchObject({ chat: ['buy now'], queue: [hidden.id, reported.id] });

  const replies = await Promise.all([suspend(operator, 'spot', spot.id), suspend(operator, 'post', post.id)]);
  const suspension = replies[0].body;
  expect(replies[1].body).toEqual(suspension);
  expect(suspension).toMatchObject({ nickname: 'spammer', takenDown: 7 });
  expect((await operator.get('/operator/suspensions')).body.items).toEqual([suspension]);
  expect(await seen()).toEqual({ spots: [[valley.id, 0]], posts: [[thread.id, 0]], chat: [], queue: [] });
  expect((await spammer.get('/me')).body.suspended).toBe(true);
  expect(await room.say('again')).toMatchObject({ code: 'suspended' });

  expect([(await lift(operator, suspension)).status, (await lift(operator, suspension)).status]).toEqual([204, 204]);
  expect(await seen()).toEqual(before);
  expect((await guest.get(`/media/${spot.mediaIds[0]}`)).status).toBe(200);
  expect((await spammer.post('/posts', POST)).status).toBe(201);
});

it('leaves a suspended member their own affairs, and nothing that reaches others', async () => {
  const { server, operator, join } = await serverWithPeople();
  const spammer = await join('spammer');
  const [{ id }] = await server.addSpots([{}]);
  const post = await addPost(spammer);
  await suspend(operator, 'user', spammer.id);
  for (const refused of [
    spammer.post('/posts', POST),
    spammer.patch(`/posts/${post.id}`, { title: 'Changed' }),
    spammer.post(`/spots/${id}/headcount`, { count: 500 }),
    spammer.put(`/spots/${id}/reviews/mine`, { stars: 1 }),
    report(spammer, { type: 'spot', id }),
  ]) {
    expect(await refused).toMatchObject({ status: 403, body: { code: 'suspended' } });
  }
  expect((await spammer.put(`/favorites/${id}`)).status).toBe(204);
  expect((await spammer.delete(`/posts/${post.id}`)).status).toBe(204);
  expect((await spammer.delete('/me')).status).toBe(204);
});

it('follows a person who leaves before or after it, for as long as it lasts', async () => {
  const { server, operator, guest, join, rejoin } = await serverWithPeople();
  let spammer = await join('spammer');
  const first = await addPost(spammer);
  spammer = await rejoin(spammer);
  await addPost(spammer);
  await spammer.delete('/me');
  const { body: suspension } = await suspend(operator, 'post', first.id);
  expect(suspension).toMatchObject({ nickname: null, takenDown: 2 });

  server.clock.advance(60 * DAY_MS);
  await server.context.chores.run();
  spammer = await rejoin(await join('spammer'));
  expect((await spammer.post('/posts', POST)).status).toBe(403);
  await lift(await addMember(server, { role: 'operator' }), suspension);
  expect((await guest.get('/posts')).body.items).toHaveLength(2);
  expect((await (await rejoin(spammer)).post('/posts', POST)).status).toBe(201);
});

it('lets no write or sign-up slip past it', async () => {
  const { operator, guest, join } = await serverWithPeople();
  const [writer, leaver] = [await join('writer'), await join('leaver')];
  await leaver.delete('/me');
  const writes = () => Array.from({ length: 15 }, () => writer.post('/posts', POST));
  const [returned, ...replies] = await Promise.all([
    join('leaver'),
    ...writes(),
    suspend(operator, 'user', writer.id),
    suspend(operator, 'user', leaver.id),
    ...writes(),
  ]);
  expect(replies.filter(({ status }) => status !== 201 && status !== 403)).toEqual([]);
  expect((await guest.get('/posts')).body.items).toEqual([]);
  expect((await returned.post('/posts', POST)).status).toBe(403);
});

it('keeps what an operator decides about one item meanwhile, and counts no report by the suspended', async () => {
  const { server, operator, guest, join, queue } = await serverWithPeople();
  const spammer = await join('spammer');
  const [good, bad] = [await addPost(spammer), await addPost(spammer)];
  const victim = { type: 'user', id: (await addMember(server)).id } as const;
  await report(spammer, victim);
  const { body: suspension } = await suspend(operator, 'user', spammer.id);
  await reportByMany(server, victim, 4);
  expect(await queue()).toMatchObject([{ hidden: false }]);

  await decide(operator, { type: 'post', id: good.id }, 'restore');
  await decide(operator, { type: 'post', id: bad.id }, 'remove');
  expect((await guest.get('/posts')).body.items).toMatchObject([{ id: good.id }]);
  await reportByMany(server, { type: 'post', id: good.id });
  await lift(operator, suspension);
  expect((await guest.get('/posts')).body.items).toEqual([]);
});

it('refuses an operator, and a spot that no member added', async () => {
  const { server, operator } = await serverWithPeople();
  const [{ id }] = await server.addSpots([{}]);
  expect((await suspend(operator, 'user', operator.id)).body.code).toBe('is_operator');
  expect((await suspend(operator, 'spot', id)).body.code).toBe('no_author');
  expect((await suspend(operator, 'post', 'nothing')).status).toBe(404);
});

it('sets a suspended person’s edit requests and reservations aside until it is lifted', async () => {
  const { server, operator, guest, join } = await serverWithPeople();
  const [spammer, visitor] = [await join('spammer'), await addMember(server)];
  const [{ id: spotId }] = await server.addSpots([{ type: 'valley' }]);
  await spammer.post(`/spots/${spotId}/edit-requests`, { changes: { depthM: 99 }, reason: 'Buy now, very cheap' });
  await spammer.post('/reservations', { spotId, date: '2027-07-17', hour: 13, partySize: 20 });
  await visitor.post('/reservations', { spotId, date: '2027-07-17', hour: 13, partySize: 2 });
  const seenAMinuteOn = async () => {
    server.clock.advance(60_000);
    return {
      listed: (await operator.get('/operator/edit-requests')).body.items.length,
      counted: (await operator.get('/operator/backlog')).body.edits,
      planned: (await guest.get(`/spots/${spotId}`)).body.planned,
      slot: (await guest.get(`/spots/${spotId}/slots?date=2027-07-17`)).body.slots.find(({ hour }) => hour === 13)
        .total,
    };
  };

  const { body: suspension } = await suspend(operator, 'user', spammer.id);
  expect(await seenAMinuteOn()).toEqual({ listed: 0, counted: 0, planned: 2, slot: 2 });
  await lift(operator, suspension);
  expect(await seenAMinuteOn()).toEqual({ listed: 1, counted: 1, planned: 22, slot: 22 });
});
