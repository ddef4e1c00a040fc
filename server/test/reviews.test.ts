import { expect, test } from 'vitest';
import { uploadPhoto, uploadVideo } from './support/media';
import { addMember, addMembers } from './support/members';
import { fiftyAtOnce, statusCounts, valleyServer } from './support/visits';

async function setUp() {
  const made = await valleyServer();
  const list = `/spots/${made.spotId}/reviews`;
  return {
    ...made,
    list,
    mine: `${list}/mine`,
    rating: () => made.spot().then(({ ratingAvg, ratingCount }) => [ratingAvg, ratingCount]),
  };
}

test('the rating follows each create, edit and delete', async () => {
  const { ana, bo, guest, list, mine, rating } = await setUp();
  expect((await ana.get(mine)).body).toEqual({ review: null });
  const first = await ana.put(mine, { stars: 5, text: ' 물이 맑아요 ' });
  expect([first.status, first.body]).toMatchObject([
    201,
    { text: '물이 맑아요', nickname: ana.nickname, mediaIds: [] },
  ]);
  await bo.put(mine, { stars: 2 });
  expect(await rating()).toEqual([3.5, 2]);

  const edited = await ana.put(mine, { stars: 4 });
  expect([edited.status, edited.body.id]).toEqual([200, first.body.id]);
  expect((await ana.get(mine)).body.review).toEqual(edited.body);
  expect(await rating()).toEqual([3, 2]);

  const page = (await guest.get(`${list}?limit=1`)).body;
  const next = (await guest.get(`${list}?limit=1&cursor=${page.nextCursor}`)).body;
  expect([...page.items, ...next.items].map(({ stars }) => stars)).toEqual([2, 4]);

  const path = `/reviews/${first.body.id}`;
  expect([(await guest.delete(path)).status, (await bo.delete(path)).status]).toEqual([401, 404]);
  expect([(await ana.delete(path)).status, (await ana.delete(path)).status]).toEqual([204, 204]);
  expect(await rating()).toEqual([2, 1]);
  expect((await ana.put(mine, { stars: 3 })).status).toBe(201);
  expect(await rating()).toEqual([2.5, 2]);
});

test('takes 1 to 5 stars, 1000 characters, and 10 photos or one video of your own', async () => {
  const { ana, bo, mine, rating } = await setUp();
  const photos = await Promise.all(Array.from({ length: 11 }, () => uploadPhoto(ana)));
  const video = await uploadVideo(ana);
  const refused = [
    { stars: 0 },
    { stars: 6 },
    { stars: 2.5 },
    { text: '가'.repeat(1001) },
    { mediaIds: photos },
    { mediaIds: [photos[0], video] },
    { mediaIds: [await uploadPhoto(bo)] },
  ];
  for (const changes of refused) expect((await ana.put(mine, { stars: 3, ...changes })).status).toBe(400);
  expect(await rating()).toEqual([0, 0]);
  expect((await ana.put(mine, { stars: 1, text: '가'.repeat(1000), mediaIds: photos.slice(1) })).status).toBe(201);
  expect((await ana.put(mine, { stars: 1, mediaIds: [video] })).body.mediaIds).toEqual([video]);
});

test("a file's address stops working once it leaves the review", async () => {
  const { ana, guest, mine } = await setUp();
  const mediaIds = [await uploadPhoto(ana), await uploadPhoto(ana)];
  const statuses = () => Promise.all(mediaIds.map(async (id) => (await guest.get(`/media/${id}`)).status));
  const { body } = await ana.put(mine, { stars: 4, mediaIds });
  await ana.put(mine, { stars: 4, mediaIds: mediaIds.slice(1) });
  expect(await statuses()).toEqual([404, 200]);
  await ana.delete(`/reviews/${body.id}`);
  expect(await statuses()).toEqual([404, 404]);
});

test('50 simultaneous tries make one review', async () => {
  const { ana, guest, list, mine, rating } = await setUp();
  expect(statusCounts(await fiftyAtOnce(() => ana.put(mine, { stars: 4 })))).toEqual({ 201: 1, 200: 49 });
  expect((await guest.get(list)).body.items).toHaveLength(1);
  expect(await rating()).toEqual([4, 1]);
});

test('a hidden review stays out of the rating, however it is rewritten, until an operator restores it', async () => {
  const { server, ana, bo, list, mine, rating } = await setUp();
  const operator = await addMember(server, { role: 'operator' });
  const { id } = (await ana.put(mine, { stars: 1 })).body;
  for (const member of await addMembers(server, 5)) {
    await member.post('/reports', { targetType: 'review', targetId: id, reason: 'spam' });
  }
  const staysHidden = async () => {
    expect(await rating()).toEqual([0, 0]);
    expect((await bo.get(list)).body.items).toEqual([]);
    expect((await ana.get(list)).body.items).toMatchObject([{ id, hidden: true }]);
  };
  await staysHidden();
  await ana.put(mine, { stars: 2 });
  await staysHidden();
  await ana.delete(`/reviews/${id}`);
  await ana.put(mine, { stars: 3 });
  await staysHidden();
  await operator.post(`/operator/queue/review/${id}`, { verdict: 'remove' });
  expect((await ana.get(mine)).body.review).toBeNull();
  await ana.put(mine, { stars: 4 });
  await staysHidden();
  await operator.post(`/operator/queue/review/${id}`, { verdict: 'restore' });
  expect(await rating()).toEqual([4, 1]);
});

test("a blocked member's review is left out for the blocker alone", async () => {
  const { ana, bo, guest, list, mine } = await setUp();
  await ana.put(mine, { stars: 4 });
  await bo.post('/blocks', { blockedId: ana.id });
  expect((await bo.get(list)).body.items).toEqual([]);
  expect((await guest.get(list)).body.items).toHaveLength(1);
});
