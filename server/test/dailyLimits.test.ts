import { DAILY_LIMITS } from '@waterspot/core/accounts/allowances';
import { DAY_MS } from '@waterspot/core/seoulTime';
import { HOUR_MS, MINUTE_MS } from '@waterspot/core/spots/crowd';
import { HEADCOUNT_LIMITS } from '@waterspot/core/visits/headcount';
import { expect, it } from 'vitest';
import { addPost } from './support/board';
import { uploadPhoto } from './support/media';
import { addMember } from './support/members';
import { report } from './support/moderation';
import { publishSpot, serverWithPeople } from './support/people';
import { statusCounts } from './support/visits';

const times = <T>(length: number, make: (index: number) => T) => Array.from({ length }, (_, index) => make(index));
const spotsOn = (server, count: number) => server.addSpots(times(count, () => ({})));

it('takes ten spots a day from a person, however they are sent, withdrawn or signed for', async () => {
  const { server, join, rejoin } = await serverWithPeople();
  let otter = await join('otter');
  const photos = [];
  for (let count = 0; count < 14; count++) photos.push(await uploadPhoto(otter));
  const replies = await Promise.all(photos.map((photo) => publishSpot(otter, photo)));
  expect(statusCounts(replies)).toEqual({ 201: 10, 429: 4 });
  await otter.delete(`/spots/${replies.find(({ status }) => status === 201).body.id}`);

  server.clock.advance(23 * HOUR_MS);
  await server.context.chores.run();
  otter = await rejoin(await rejoin(otter));
  const refused = await publishSpot(otter);
  expect([refused.body.code, refused.headers.get('retry-after')]).toEqual(['spot_limit', '3600']);
  expect((await publishSpot(await join('seal'))).status).toBe(201);
  server.clock.advance(HOUR_MS);
  expect((await publishSpot(otter)).status).toBe(201);
});

it('lets one upload serve one spot, and charges nothing for a refusal', async () => {
  const { join } = await serverWithPeople();
  const otter = await join('otter');
  const photo = await uploadPhoto(otter);
  const replies = await Promise.all(times(12, () => publishSpot(otter, photo)));
  expect(statusCounts(replies)).toEqual({ 201: 1, 409: 11 });
  expect((await publishSpot(otter)).status).toBe(201);
});

it('takes fewer reports of spots than of other things, and neither count starts again with a new account', async () => {
  const { server, join, rejoin } = await serverWithPeople();
  let otter = await join('otter');
  const spots = await spotsOn(server, DAILY_LIMITS.spot_report + 3);
  const ofSpots = await Promise.all(spots.map(({ id }) => report(otter, { type: 'spot', id })));
  expect(statusCounts(ofSpots)).toEqual({ 201: DAILY_LIMITS.spot_report, 429: 3 });
  const accepted = ofSpots.find(({ status }) => status === 201).body;
  expect((await report(otter, { type: 'spot', id: accepted.targetId })).body).toEqual(accepted);

  otter = await rejoin(otter);
  expect((await report(otter, { type: 'spot', id: spots[0].id })).body.code).toBe('spot_report_limit');
  const author = await addMember(server);
  const posts = await Promise.all(times(DAILY_LIMITS.report, () => addPost(author)));
  const ofPosts = await Promise.all(posts.map(({ id }) => report(otter, { type: 'post', id })));
  expect(statusCounts(ofPosts)[429]).toBe(DAILY_LIMITS.spot_report);
});

it('takes headcounts from a few spots at once and a day’s worth in all, and keeps no spot or time of them', async () => {
  const { server, join, rejoin } = await serverWithPeople();
  const { spotsAtOnce, everyMin } = HEADCOUNT_LIMITS;
  let otter = await join('otter');
  const spots = await spotsOn(server, spotsAtOnce + 5);
  const everywhere = () => Promise.all(spots.map(({ id }) => otter.post(`/spots/${id}/headcount`, { count: 500 })));
  for (let sent = 0; sent < DAILY_LIMITS.headcount; sent += spotsAtOnce) {
    expect(statusCounts(await everywhere())).toEqual({ 201: spotsAtOnce, 429: 5 });
    otter = await rejoin(otter);
    expect(statusCounts(await everywhere())[201]).toBeUndefined();
    server.clock.advance(everyMin * MINUTE_MS);
  }
  expect(new Set((await everywhere()).map(({ body }) => body.code))).toEqual(new Set(['headcount_limit']));

  const tallies = () => server.context.db.selectFrom('allowances').select('endings').execute();
  const midnight = Date.parse('2027-07-18T00:00:00+09:00');
  expect(new Set((await tallies()).flatMap(({ endings }) => JSON.parse(endings)))).toEqual(new Set([midnight]));
  server.clock.set(midnight);
  await server.context.chores.run();
  expect(await tallies()).toEqual([]);
  expect(statusCounts(await everywhere())[201]).toBe(spotsAtOnce);
});

it.each([
  ['edit', (id) => [`/spots/${id}/edit-requests`, { changes: { depthM: 5 }, reason: 'I measured it today' }]],
  ['reservation', (spotId) => ['/reservations', { spotId, date: '2027-07-18', hour: 13, partySize: 20 }]],
])('takes a day’s worth of each %s', async (kind, call) => {
  const { server, join } = await serverWithPeople();
  const otter = await join('otter');
  const spots = await spotsOn(server, DAILY_LIMITS[kind] + 2);
  const replies = await Promise.all(spots.map(({ id }) => otter.post(...call(id))));
  expect(statusCounts(replies)).toEqual({ 201: DAILY_LIMITS[kind], 429: 2 });
});

it('counts one review of a spot by a person, for the 30 days that they are remembered', async () => {
  const { server, guest, join, rejoin } = await serverWithPeople();
  const [{ id }] = await spotsOn(server, 1);
  let otter = await join('otter');
  for (const stars of [1, 1, 2]) {
    expect((await otter.put(`/spots/${id}/reviews/mine`, { stars })).status).toBe(201);
    otter = await rejoin(otter);
  }
  expect((await guest.get(`/spots/${id}`)).body).toMatchObject({ ratingCount: 1, ratingAvg: 2 });
  expect((await guest.get(`/spots/${id}/reviews`)).body.items).toHaveLength(1);

  await otter.delete('/me');
  server.clock.advance(30 * DAY_MS);
  await (await join('otter')).put(`/spots/${id}/reviews/mine`, { stars: 4 });
  expect((await guest.get(`/spots/${id}`)).body).toMatchObject({ ratingCount: 2, ratingAvg: 3 });
});
