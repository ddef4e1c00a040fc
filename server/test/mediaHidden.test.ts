import { afterEach, beforeEach, expect, test } from 'vitest';
import { uploadPhoto, uploadVideo } from './support/media';
import { addMember, clientOf, type TestMember } from './support/members';
import { decide, report, reportByMany } from './support/moderation';
import { startTestServer, type TestServer } from './support/server';
import { openRoom } from './support/sockets';

let server: TestServer;
let [author, operator, stranger]: TestMember[] = [];
beforeEach(async () => {
  server = await startTestServer();
  [author, stranger] = [await addMember(server), await addMember(server)];
  operator = await addMember(server, { role: 'operator' });
});
afterEach(() => server.close());

const POST = { category: 'free', title: 'a', body: 'b' };
const SPOT = { name: '새 계곡', type: 'valley', activities: ['play'], lat: 37.1, lng: 127.1 };
const MAKERS = {
  post: async (id: string) => (await author.post('/posts', { ...POST, mediaIds: [id] })).body,
  spot: async (id: string) => (await author.post('/spots', { ...SPOT, mediaIds: [id] })).body,
  async review(id: string) {
    const [spot] = await server.addSpots([{}]);
    return (await author.put(`/spots/${spot!.id}/reviews/mine`, { stars: 3, mediaIds: [id] })).body;
  },
  chat: async (mediaId: string) =>
    (await openRoom(server, author)).ask('message', { roomId: 'nationwide', text: 'a', mediaId }),
};

/** For a guest, another member, the author and an operator. */
const statuses = (path: string) =>
  Promise.all([clientOf(server), stranger, author, operator].map(async ({ get }) => (await get(path)).status));

test.each(['post', 'spot', 'review', 'chat'] as const)(
  "a hidden %s's photo is for its author and operators, until Restore",
  async (type) => {
    const photo = await uploadPhoto(author);
    const target = { type, id: (await MAKERS[type](photo)).id };
    await reportByMany(server, target);
    for (const path of [photo, `${photo}/thumbnail`])
      expect(await statuses(`/media/${path}`)).toEqual([404, 404, 200, 200]);
    await decide(operator, target, 'restore');
    expect(await statuses(`/media/${photo}`)).toEqual([200, 200, 200, 200]);
  },
);

test("a review's photo goes with its hidden spot, except for the spot's author", async () => {
  const [spot] = await server.addSpots([{ createdBy: stranger.id }]);
  const photo = await uploadPhoto(author);
  await author.put(`/spots/${spot!.id}/reviews/mine`, { stars: 3, mediaIds: [photo] });
  await server.updateSpot(spot!.id, { hidden: true });
  expect(await statuses(`/media/${photo}`)).toEqual([404, 200, 200, 200]);
});

test('no cache, range or dead token gets round it, and a cookie stands in for the header', async () => {
  const video = await uploadVideo(author);
  const { id } = await MAKERS.post(video);
  const ask = async (headers: Record<string, string>) => {
    const reply = await server.api.inject({ url: `/media/${video}`, headers });
    return [reply.statusCode, reply.headers['cache-control']];
  };
  const etag = (await author.get(`/media/${video}`)).headers.get('etag')!;
  expect(await ask({ authorization: 'Bearer dead' })).toEqual([200, 'private, no-cache']);
  await reportByMany(server, { type: 'post', id });

  for (const headers of [{ 'if-none-match': etag }, { range: 'bytes=0-9' }, { cookie: 'media_session=dead' }]) {
    expect(await ask(headers)).toEqual([404, 'no-store']);
  }
  const cookie = `a=b; media_session=${author.token}`;
  expect(await ask({ cookie, range: 'bytes=0-9' })).toEqual([206, 'no-store']);
  expect((await server.api.inject({ url: '/me', headers: { cookie } })).statusCode).toBe(401);
});

test('a reported photo stays public while its item shows it, and then only operators and its owner get it', async () => {
  const photo = await uploadPhoto(author);
  const { id } = await MAKERS.post(photo);
  await report(stranger, { type: 'post', id });
  expect(await statuses(`/media/${photo}`)).toEqual([200, 200, 200, 200]);
  expect((await author.patch(`/posts/${id}`, { ...POST, mediaIds: [] })).status).toBe(200);
  expect(await statuses(`/media/${photo}`)).toEqual([404, 404, 200, 200]);
});
