import type { Target } from '@waterspot/core/content/authored';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { addComment, addPost, like } from './support/board';
import { delivered } from './support/chat';
import { uploadPhoto } from './support/media';
import { addMember, clientOf, type TestMember } from './support/members';
import { decide, reportByMany } from './support/moderation';
import { startTestServer, type TestServer } from './support/server';
import { openRoom, openSocket } from './support/sockets';

type Client = ReturnType<typeof clientOf>;

let server: TestServer;
let author: TestMember;
let other: TestMember;
let blocker: TestMember;
let operator: TestMember;
let spotId: string;

beforeEach(async () => {
  server = await startTestServer();
  author = await addMember(server);
  other = await addMember(server);
  blocker = await addMember(server);
  operator = await addMember(server, { role: 'operator' });
  spotId = (await server.addSpots([{}]))[0]!.id;
});
afterEach(() => server.close());

const HISTORY = '/rooms/nationwide/messages';
const EVERYONE = ['guest', 'other', 'blocker', 'author', 'operator'];
const UNBLOCKING = EVERYONE.filter((name) => name !== 'blocker');

/** Which of the five readers the test holds for. */
async function whoFinds(test: (client: Client) => Promise<boolean>) {
  const clients: Client[] = [clientOf(server), other, blocker, author, operator];
  const answers = await Promise.all(clients.map(test));
  return EVERYONE.filter((_, index) => answers[index]);
}

const whoReads = (path: string, needle: string) => whoFinds(async ({ get }) => (await get(path)).text.includes(needle));
const membersIn = (names: string[]) => names.filter((name) => name !== 'guest');
const fileStatus = async (id: string) => (await clientOf(server).get(`/media/${id}`)).status;
const block = () => blocker.post('/blocks', { blockedId: author.id });

async function hideThen(target: Target, verdict?: 'restore' | 'remove') {
  await reportByMany(server, target);
  if (verdict) expect((await decide(operator, target, verdict)).status).toBe(204);
}

/** Who `sees` an item in each state, and for whom it `counts`. */
const STATES: { state: string; reach: (target: Target) => Promise<unknown>; sees: string[]; counts: string[] }[] = [
  { state: 'hidden', reach: (target) => hideThen(target), sees: ['author', 'operator'], counts: [] },
  { state: 'restored', reach: (target) => hideThen(target, 'restore'), sees: EVERYONE, counts: EVERYONE },
  { state: 'removed', reach: (target) => hideThen(target, 'remove'), sees: [], counts: [] },
  { state: 'blocked', reach: block, sees: UNBLOCKING, counts: UNBLOCKING },
  {
    state: 'unblocked',
    reach: () => block().then(() => blocker.delete(`/blocks/${author.id}`)),
    sees: EVERYONE,
    counts: EVERYONE,
  },
];

describe.each(STATES)('once $state', ({ reach, sees, counts }) => {
  const fileIs = sees.includes('guest') ? 200 : 404;
  // A block is private: it changes neither the map nor a spot's rating.
  const isPublic = counts.includes('guest');

  it('a post is in the board, its spot’s tab and its page for the right readers', async () => {
    const photo = await uploadPhoto(author);
    const { id } = await addPost(author, { title: 'Needle', spotId, mediaIds: [photo] });
    const comment = await addComment(other, id, 'Under it');
    await reach({ type: 'post', id });

    for (const path of ['/posts', '/posts?category=free', `/posts/${id}`]) {
      expect(await whoReads(path, 'Needle'), path).toEqual(sees);
    }
    expect(await whoReads(`/posts?spotId=${spotId}`, 'Needle')).toEqual(counts);
    expect(await whoReads('/posts?mine=true', 'Needle')).toEqual(sees.filter((name) => name === 'author'));
    expect(await whoReads(`/comments?postId=${id}`, 'Under it')).toEqual(sees);
    expect(await whoReads(`/likes?targetType=comment&targetId=${comment.id}`, 'likeCount')).toEqual(sees);
    expect(await fileStatus(photo)).toBe(fileIs);
  });

  it('a comment is listed, counted and BEST for the right readers', async () => {
    const post = await addPost(other);
    const runnerUp = await addComment(other, post.id);
    const { id } = await addComment(author, post.id, 'Needle');
    await Promise.all([
      like(other, 'comment', id),
      like(operator, 'comment', id),
      like(operator, 'comment', runnerUp.id),
    ]);
    await reach({ type: 'comment', id });

    const path = `/comments?postId=${post.id}`;
    const whoseBest = (best: string) =>
      whoFinds(async ({ get }) => (await get(path)).body.items.some((each) => each.best && each.id === best));
    expect(await whoReads(path, 'Needle')).toEqual(sees);
    expect(await whoseBest(id)).toEqual(counts);
    expect(await whoseBest(runnerUp.id)).toEqual(EVERYONE.filter((name) => !counts.includes(name)));
    for (const counted of ['/posts', `/posts/${post.id}`])
      expect(await whoReads(counted, '"commentCount":2')).toEqual(counts);
  });

  it('a review is listed for the right readers, and rated only while public', async () => {
    const path = `/spots/${spotId}/reviews`;
    const photo = await uploadPhoto(author);
    await other.put(`${path}/mine`, { stars: 5, text: '' });
    const { body } = await author.put(`${path}/mine`, { stars: 1, text: 'Needle', mediaIds: [photo] });
    await reach({ type: 'review', id: body.id });

    expect(await whoReads(path, 'Needle')).toEqual(sees);
    const rating = isPublic ? { ratingAvg: 3, ratingCount: 2 } : { ratingAvg: 5, ratingCount: 1 };
    expect((await server.get(`/spots/${spotId}`)).body).toMatchObject(rating);
    expect((await server.get('/spots')).body.spots).toMatchObject([rating]);
    expect(await fileStatus(photo)).toBe(fileIs);
  });

  it('a chat message is in the history of the right readers, and no socket is sent it again', async () => {
    const photo = await uploadPhoto(author);
    const { id } = await (await openRoom(server, author)).say('Needle', { mediaId: photo });
    const listener = await openRoom(server, blocker);
    await reach({ type: 'chat', id });

    for (const path of [HISTORY, `${HISTORY}?after=0`]) expect(await whoReads(path, 'Needle')).toEqual(membersIn(sees));
    await delivered(server, listener);
    expect(listener.heard('message')).toEqual([]);
    expect(listener.heard('stale')).not.toEqual([]);
    expect(await fileStatus(photo)).toBe(fileIs);
  });

  it('a spot is in lists, search, the catalogue, tags and favorites only while public', async () => {
    const [photo, reviewPhoto] = [await uploadPhoto(author), await uploadPhoto(other)];
    const facts = { name: 'Needle', type: 'valley', activities: ['play'], lat: 36, lng: 128, mediaIds: [photo] };
    const { id } = (await author.post('/spots', facts)).body;
    const post = await addPost(other, { spotId: id });
    await other.put(`/spots/${id}/reviews/mine`, { stars: 5, text: 'Of it', mediaIds: [reviewPhoto] });
    await other.put(`/favorites/${id}`);
    const { epoch, revision } = (await server.get('/catalogue')).body;
    await reach({ type: 'spot', id });

    for (const path of ['/spots', '/spots/search?q=Needle', '/catalogue', '/posts', `/posts/${post.id}`]) {
      expect(await whoReads(path, 'Needle'), path).toEqual(isPublic ? EVERYONE : []);
    }
    expect(await whoReads(`/posts?spotId=${id}`, post.id)).toEqual(isPublic ? EVERYONE : []);
    expect(await whoReads(`/spots/${id}`, 'Needle')).toEqual(isPublic ? EVERYONE : sees);
    expect(await whoReads(`/spots/${id}/reviews`, 'Of it')).toEqual(isPublic ? EVERYONE : sees);
    expect(await whoReads('/me/spots', 'Needle')).toEqual(sees.filter((name) => name === 'author'));
    expect((await other.get('/favorites')).body.spotIds).toEqual(isPublic ? [id] : []);
    expect((await server.get(`/catalogue?epoch=${epoch}&since=${revision}`)).body.removed).toEqual(
      isPublic ? [] : [id],
    );
    expect([await fileStatus(photo), await fileStatus(reviewPhoto)]).toEqual([fileIs, fileIs]);
  });
});

it('editing a hidden post, comment or review does not bring it back', async () => {
  const post = await addPost(author);
  const comment = await addComment(author, (await addPost(other)).id);
  const reviewPath = `/spots/${spotId}/reviews/mine`;
  const review = (await author.put(reviewPath, { stars: 1, text: '' })).body;
  await hideThen({ type: 'post', id: post.id });
  await hideThen({ type: 'comment', id: comment.id });
  await hideThen({ type: 'review', id: review.id });

  const replies = [
    await author.patch(`/posts/${post.id}`, { title: 'New' }),
    await author.patch(`/comments/${comment.id}`, { body: 'New' }),
    await author.put(reviewPath, { stars: 2, text: 'New' }),
  ];
  expect(replies.map(({ body }) => body.hidden)).toEqual([true, true, true]);
  expect((await server.get(`/spots/${spotId}`)).body.ratingCount).toBe(0);

  await author.delete(`/posts/${post.id}`);
  expect((await operator.get('/operator/queue')).body.items).toMatchObject([{ text: 'New' }, { text: 'New' }]);
});

it('what a blocked member says reaches the blocker neither live nor as an alert', async () => {
  const [watching, away] = [await openRoom(server, blocker), await openRoom(server, other)];
  const speaker = await openRoom(server, author);
  await away.ask('leave', {});
  await block();
  await speaker.say('First');
  await delivered(server, watching, away);
  expect(watching.heard('message')).toEqual([]);
  expect(away.heard('alert')).toMatchObject([{ kind: 'chat' }]);

  await watching.ask('leave', {});
  await speaker.say('Second');
  for (const member of [blocker, other]) await addComment(author, (await addPost(member)).id);
  await delivered(server, watching, away);
  expect(watching.heard('alert')).toEqual([]);
  expect(away.heard('alert').at(-1)).toMatchObject({ kind: 'comment' });
});

it('five reports mute a member on their open socket until an operator unmutes them', async () => {
  const speaker = await openRoom(server, author);
  const target = { type: 'user', id: author.id } as const;
  await hideThen(target, 'remove');
  expect(await speaker.say('Refused')).toMatchObject({ code: 'muted' });
  await decide(operator, target, 'restore');
  await speaker.say('Heard');
  await delivered(server, speaker);
  expect(speaker.heard('muted').at(-1)).toEqual({ muted: false });
  expect((await other.get(HISTORY)).body.messages).toMatchObject([{ text: 'Heard' }]);
});

it('a decision on an edit alerts its requester alone', async () => {
  const [requester, bystander] = [await openSocket(server, author), await openSocket(server, other)];
  const edit = { changes: { depthM: 5 }, reason: 'Measured it myself' };
  const { id } = (await author.post(`/spots/${spotId}/edit-requests`, edit)).body;
  await operator.post(`/operator/edit-requests/${id}`, { status: 'approved' });
  await delivered(server, requester, bystander);
  expect([requester.heard('alert').length, bystander.heard('alert').length]).toEqual([1, 0]);
});

it('a deleted member reads as deleted everywhere', async () => {
  const post = await addPost(author, { spotId });
  await addComment(author, post.id);
  await author.put(`/spots/${spotId}/reviews/mine`, { stars: 4, text: '' });
  await author.post(`/spots/${spotId}/edit-requests`, { changes: { depthM: 5 }, reason: 'Measured it myself' });
  await (await openRoom(server, author)).say('Goodbye');
  await hideThen({ type: 'comment', id: (await addComment(author, post.id)).id });
  await hideThen({ type: 'user', id: author.id });
  await block();
  expect((await author.delete('/me')).status).toBe(204);

  const shared = ['/posts', `/posts/${post.id}`, `/posts?spotId=${spotId}`, `/comments?postId=${post.id}`];
  const reads = [
    ...[...shared, `/spots/${spotId}/reviews`, HISTORY].flatMap((path) => [blocker.get(path), operator.get(path)]),
    operator.get('/operator/queue'),
    operator.get('/operator/edit-requests'),
  ];
  for (const { text } of await Promise.all(reads)) {
    expect(text).toContain('"nickname":null');
    expect(text).not.toMatch(new RegExp(`${author.id}|${author.nickname}`));
  }
  expect((await blocker.get('/blocks')).body.items).toEqual([]);
  expect((await blocker.post('/blocks', { blockedId: author.id })).status).toBe(404);
});
