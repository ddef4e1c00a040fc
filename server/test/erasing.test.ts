import type { Target } from '@waterspot/core/content/authored';
import { describe, expect, it } from 'vitest';
import { CONTENT_TABLES } from '../src/content/erase';
import { addComment, addPost } from './support/board';
import { addMember } from './support/members';
import { decide, report, reportByMany } from './support/moderation';
import { serverWithProviders } from './support/signIn';
import { openRoom } from './support/sockets';
import { valleyServer } from './support/visits';

const WORDS = 'regretted words';
const PATHS = { post: '/posts', comment: '/comments', review: '/reviews', chat: '/messages' };

async function written(type: keyof typeof PATHS) {
  const { server, spotId, ana, bo } = await valleyServer();
  const { id } = await {
    post: () => addPost(ana, { title: WORDS, body: WORDS }),
    comment: async () => addComment(ana, (await addPost(bo)).id, WORDS),
    review: async () => (await ana.put(`/spots/${spotId}/reviews/mine`, { stars: 2, text: WORDS })).body,
    chat: async () => (await openRoom(server, ana)).say(WORDS),
  }[type]();
  const stored = async () =>
    JSON.stringify(
      await Promise.all(
        Object.values(CONTENT_TABLES).map((table) => server.context.db.selectFrom(table).selectAll().execute()),
      ),
    );
  expect(await stored()).toContain(WORDS);
  const operator = await addMember(server, { role: 'operator' });
  const queue = async () => (await operator.get('/operator/queue')).body.items;
  return { server, spotId, ana, bo, operator, queue, stored, target: { type, id } as Target };
}

describe.each(['post', 'comment', 'review', 'chat'] as const)('the words of a %s', (type) => {
  it('are erased when its author deletes it, even while it waits for an operator', async () => {
    const { server, ana, queue, stored, target } = await written(type);
    await reportByMany(server, target);
    expect(await queue()).toMatchObject([{ text: WORDS }]);
    expect((await ana.delete(`${PATHS[type]}/${target.id}`)).status).toBe(204);
    expect(await stored()).not.toContain(WORDS);
    expect(await queue()).toEqual([]);
  });

  it('are erased when an operator removes it', async () => {
    const { server, operator, stored, target } = await written(type);
    await reportByMany(server, target);
    expect((await decide(operator, target, 'remove')).status).toBe(204);
    expect(await stored()).not.toContain(WORDS);
  });
});

it("erases a post's comments with it, and a spot's reviews with it", async () => {
  const { server, spotId, ana, bo, operator, stored } = await written('review');
  const post = await addPost(bo);
  await addComment(ana, post.id, WORDS);
  await bo.delete(`/posts/${post.id}`);
  await reportByMany(server, { type: 'spot', id: spotId });
  await decide(operator, { type: 'spot', id: spotId }, 'remove');
  expect(await stored()).not.toContain(WORDS);
});

it('puts a hidden review that was deleted and written again back in the queue', async () => {
  const { server, spotId, ana, queue, target } = await written('review');
  await reportByMany(server, target);
  await ana.delete(`/reviews/${target.id}`);
  expect((await ana.put(`/spots/${spotId}/reviews/mine`, { stars: 1, text: 'again' })).body.hidden).toBe(true);
  expect(await queue()).toMatchObject([{ targetId: target.id, text: 'again' }]);
});

it("forgets a member's device token when they sign out, and nobody else's", async () => {
  const { server, ana, bo } = await valleyServer();
  for (const member of [ana, bo]) await member.put('/me/push-token', { token: `device-${member.id}` });
  await ana.post('/auth/logout');
  const kept = await server.context.db
    .selectFrom('users')
    .select('pushToken')
    .where('pushToken', 'is not', null)
    .execute();
  expect(kept).toEqual([{ pushToken: `device-${bo.id}` }]);
});

it('deletes a busy account, and holds its return to the 15-minute limit', async () => {
  const { server, register, guest } = await serverWithProviders();
  server.clock.set('2027-07-17T13:10:00+09:00');
  const spotId = (await server.addSpots([{ type: 'valley' }]))[0]!.id;
  const post = await addPost(await addMember(server));
  const otter = await register('otter');
  const done = [
    await otter.put(`/favorites/${spotId}`),
    await otter.post('/reservations', { spotId, date: '2027-07-17', hour: 13, partySize: 4 }),
    await otter.post('/likes', { targetType: 'post', targetId: post.id }),
    await report(otter, { type: 'post', id: post.id }),
    await otter.post(`/spots/${spotId}/headcount`, { count: 9 }),
  ];
  expect(done.map(({ status }) => status)).toEqual([204, 201, 201, 201, 201]);
  expect((await guest.get(`/spots/${spotId}`)).body).toMatchObject({ planned: 4, headcount: 9 + 4 });

  expect((await otter.delete('/me')).status).toBe(204);
  for (const table of ['favorites', 'reservations', 'likes', 'reports'] as const) {
    expect(await server.context.db.selectFrom(table).selectAll().execute(), table).toEqual([]);
  }
  expect((await guest.get(`/spots/${spotId}`)).body).toMatchObject({ planned: 0, headcount: 9 });
  expect((await guest.get(`/posts/${post.id}`)).body.likeCount).toBe(0);

  server.clock.advance(14 * 60_000);
  const returned = await register('otter');
  expect(returned.id).not.toBe(otter.id);
  const count = () => returned.post(`/spots/${spotId}/headcount`, { count: 90 });
  expect(await count()).toMatchObject({ status: 429, body: { code: 'headcount_too_soon' } });
  server.clock.advance(60_000);
  expect((await count()).status).toBe(201);
});
