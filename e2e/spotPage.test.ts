import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { loadStarterSpots } from '../server/src/starter/loadStarterSpots';
import { addMember } from '../server/test/support/members';
import { cards, labelsOf } from './support/map';
import { openPhoneAs } from './support/members';
import { accessFaults, button, chip, openPhone, sees, serverForTest } from './support/phone';
import { recordingPhone } from './support/recordingPhone';

const group = (page: Page, name: string | RegExp) => page.getByRole('group', { name });
const facts = (page: Page) => labelsOf(page.getByRole('listitem'));

test('a shared link opens with the safety notice, the zones near, SOS and a search on Naver Map', async () => {
  const server = await serverForTest({ starterSpots: true });
  const [{ id }] = (await server.get('/spots/search?q=판포포구')).body.spots;
  const { zonesNear } = (await server.get(`/spots/${id}`)).body;
  const { page, opened } = await recordingPhone(server.url, { path: `/spot/${id}` });

  await sees(page, 'Safety notice');
  await expect.poll(() => page.getByRole('heading', { name: /^Panpo/ }).count()).toBe(2);
  await sees(page, /^판포포구$/);
  await sees(page, zonesNear[0].name);
  expect(await group(page, 'Hazards').innerText()).toMatch(/^\W*Near a .* zone/);
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Photos and reviews on Naver Map').click();
  await expect.poll(() => opened.map(decodeURIComponent)).toEqual(['https://map.naver.com/p/search/제주 판포포구']);
  await button(page, 'Got it').click();
  await page.context().setOffline(true);
  await button(page, 'SOS').click();
  await sees(page, 'Call fire/rescue');
});

test('what is unknown is one line that leads to Request Edit, and a corrected fact loses its credit', async () => {
  const server = await serverForTest();
  const [{ id }] = await server.addSpots([{ depthM: 1.2, hasToilet: 'no', source: 'MOIS' }]);
  const operator = await addMember(server, { role: 'operator' });
  const page = await openPhoneAs(server.url, operator, { path: `/spot/${id}` });
  await sees(page, 'Not known yet: hazards, parking, water quality. Unknown does not mean safe.');
  await sees(page, 'Source: Ministry of the Interior and Safety.');
  expect(await facts(page)).toEqual(['Max depth 1.2 m', 'Toilets No']);
  await button(page, 'Tell us').click();
  await page.getByRole('heading', { name: 'Request Edit' }).waitFor();

  const edit = { changes: { depthM: 3 }, reason: 'I measured it today' };
  const asked = (await operator.post(`/spots/${id}/edit-requests`, edit)).body;
  await operator.post(`/operator/edit-requests/${asked.id}`, { status: 'approved' });
  await page.goto(`/spot/${id}`);
  await sees(page, 'Corrected by members: depth. Source of the rest: Ministry of the Interior and Safety.');
  expect(await facts(page)).toEqual(['Max depth 3 m, From a member', 'Toilets No']);
});

test('the nearest three others follow the filter, and a card marks a grave zone and a favorite', async () => {
  const server = await serverForTest();
  const zone = (await server.get('/zones')).body.zones.find(({ kind }) => kind === 'fatal');
  const spots = await server.addSpots(
    ['Here', 'Paddle', 'One', 'Two', 'Three', 'Four'].map((name, step) => ({
      name,
      type: 'sea',
      activities: [name === 'Paddle' ? 'play' : 'scuba'],
      lat: zone.lat + step / 100,
      lng: zone.lng,
    })),
  );
  const member = await addMember(server);
  await member.put(`/favorites/${spots[0].id}`);
  const page = await openPhoneAs(server.url, member, { viewport: { width: 1280, height: 800 } });
  await chip(page, 'Scuba').click();
  const here = cards(page).filter({ hasText: 'Here' });
  await expect.poll(() => here.getAttribute('aria-label')).toMatch(/Near a (no-entry|fatal-accident) zone.*Favorite$/);
  await here.click();

  const nearby = group(page, 'Nearby spots that pass your filter').getByRole('button');
  await nearby.first().waitFor();
  const starts = (await labelsOf(nearby)).map((label) => label.split(', ', 2).join(' '));
  expect(starts).toEqual(['One 2.2 km', 'Two 3.3 km', 'Three 4.4 km']);
  await nearby.first().click();
  await page.waitForURL(`**/spot/${spots[2].id}`);
});

test('directions to a pin at sea say what the pin is before they offer a route', async () => {
  const server = await serverForTest();
  const [{ id }] = await server.addSpots([{ type: 'sea', lat: 33.2273, lng: 126.568 }]);
  await server.updateSpot(id, { pin: 'offshore', cautions: ['current'] });
  const { page, opened } = await recordingPhone(server.url, { path: `/spot/${id}`, locale: 'ko-KR' });
  await sees(page, '물살이 센 곳이에요.');
  await button(page, '길찾기').click();
  await sees(page, /입수 지점이 아니에요.*차로는 갈 수 없어서/);
  expect(await button(page, '카카오맵').count()).toBe(0);
  await button(page, '그래도 길찾기').click();
  await button(page, '카카오맵').click();
  await expect.poll(() => opened).toEqual([expect.stringContaining('map.kakao.com')]);
});

test("a long name ends before the header's buttons", async () => {
  const server = await serverForTest();
  const [{ id }] = await server.addSpots([{ name: 'The second pool under the long waterfall' }]);
  const page = await openPhone(server.url, { path: `/spot/${id}`, viewport: { width: 320, height: 568 } });
  const share = await button(page, 'Share').boundingBox();
  const title = await page
    .getByRole('heading', { name: /^The second/ })
    .first()
    .boundingBox();
  expect(title.y).toBeLessThan(share.y + share.height);
  expect(title.x + title.width).toBeLessThanOrEqual(share.x);
});

test("a retired spot's link opens its twin", async () => {
  const server = await serverForTest();
  const [spots, retired] = ['name,type,activities,lat,lng\nTwin,sea,play,37.5,127.5', 'name,lat,lng,sameAs'];
  await loadStarterSpots(server.context, { spots: `${spots}\nDouble,sea,play,37.5,127.5`, retired });
  const [, double] = (await server.get('/spots')).body.spots;
  await loadStarterSpots(server.context, { spots, retired: `${retired}\nDouble,37.5,127.5,Twin` });
  const page = await openPhone(server.url, { path: `/spot/${double.id}` });
  await expect.poll(() => page.title()).toMatch(/^Twin/);
  await button(page, 'Directions').waitFor();
});
