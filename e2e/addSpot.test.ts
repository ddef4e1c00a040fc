import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { startAgencies } from '../server/test/support/agencies';
import { photoBytes, videoBytes } from '../server/test/support/media';
import { addMember } from '../server/test/support/members';
import type { TestServer } from '../server/test/support/server';
import { drag, labelsOf, markers, settled } from './support/map';
import { openPhoneAs } from './support/members';
import {
  accessFaults,
  button,
  chip,
  openPhone,
  screenshot,
  sees,
  serverForTest,
  tab,
  type PhoneOptions,
} from './support/phone';

const COAST = { latitude: 37.2921, longitude: 129.3012 };

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const spotsOf = async (server: TestServer) => (await server.get('/spots')).body.spots;

async function choose(page: Page, buffer: Buffer, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles({ name: 'picked', mimeType, buffer });
}

async function openForm(server: TestServer, options: PhoneOptions = { geolocation: COAST }) {
  const page = await openPhoneAs(server.url, await addMember(server), options);
  await button(page, 'Add a spot').click();
  return page;
}

async function fillIn(page: Page, photo?: Buffer) {
  await choose(page, photo ?? (await photoBytes()));
  await button(page, 'Remove photo 1').waitFor();
  await field(page, 'Name').fill('Blue Cove');
  await page.getByRole('radio', { name: 'Sea' }).click();
  await chip(page, 'Snorkeling').click();
}

async function publishHere(page: Page) {
  await button(page, 'The spot is here').click();
  await button(page, 'Publish spot').click();
}

test('Acceptance 2: Adding a spot', async () => {
  const agencies = await startAgencies();
  onTestFinished(() => agencies.close());
  const server = await serverForTest({ env: agencies.env });
  const other = await openPhone(server.url, { prepare: (context) => context.clock.install() });
  const page = await openPhoneAs(server.url, await addMember(server), { geolocation: COAST });
  // A filter that the new spot does not pass.
  await chip(page, 'Scuba').click();
  await button(page, 'Add a spot').click();
  await fillIn(page, await photoBytes({ width: 3000, height: 2000 }));
  expect(await accessFaults(page)).toEqual([]);
  await screenshot(page, 'add-spot');

  await button(page, 'Publish spot').click();
  await sees(page, 'Confirm the pin, or move it to the spot.');
  expect(await spotsOf(server)).toEqual([]);

  // With the catalogue cut off, only the phone's own knowledge can put the pin there.
  server.faults.refuse(503, '/catalogue');
  await publishHere(page);
  await button(page, 'Open photo 1 of 1').waitFor();
  await screenshot(page, 'add-spot-detail');
  const [spot] = await spotsOf(server);
  expect(spot).toMatchObject({ name: 'Blue Cove', type: 'sea', lat: COAST.latitude, lng: COAST.longitude });
  const photo = await (await fetch(`${server.url}/media/${spot.mediaIds[0]}`)).arrayBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({ width: 2048, height: 1365 });
  await button(page, 'Back').click();
  await expect.poll(() => labelsOf(markers(page))).toEqual(['Blue Cove, Sea']);

  server.faults.clear();
  await other.clock.fastForward(31_000);
  await button(other, 'Blue Cove, Sea').click();
  await tab(other, 'Weather').click();
  await sees(other, 'Sea conditions');
  await sees(other, 'Wave height');
});

test('a spot within 50 m brings a warning that can be passed', async () => {
  const server = await serverForTest();
  await server.addSpots([{ name: 'Old Cove', lat: COAST.latitude + 0.0003, lng: COAST.longitude }]);
  const page = await openForm(server);
  await fillIn(page);
  await publishHere(page);
  await sees(page, 'Old Cove is 33 m from your pin.');
  await button(page, 'Cancel').click();
  expect(await spotsOf(server)).toHaveLength(1);

  await button(page, 'Publish spot').click();
  await button(page, 'Add it anyway').click();
  await button(page, 'Open photo 1 of 1').waitFor();
  expect(await spotsOf(server)).toHaveLength(2);
});

test('a draft survives a failed upload, a reload and the expiry of its upload', async () => {
  const server = await serverForTest();
  const page = await openForm(server);
  await fillIn(page);
  server.faults.refuse(503, '/media');
  await publishHere(page);
  await sees(page, 'Your draft is kept.');

  server.faults.clear();
  server.faults.refuse(503, /^\/spots$/);
  const refused = page.waitForResponse('**/spots');
  await button(page, 'Try again').click();
  await refused;
  server.faults.clear();
  server.clock.advance(25 * 3_600_000);
  await server.context.chores.run();
  expect(await server.context.db.selectFrom('media').selectAll().execute()).toEqual([]);

  await page.goto('/');
  await button(page, 'Add a spot').click();
  await button(page, 'Remove photo 1').waitFor();
  expect(await field(page, 'Name').inputValue()).toBe('Blue Cove');
  await button(page, 'Publish spot').click();
  await button(page, 'Open photo 1 of 1').waitFor();
  const [spot] = await spotsOf(server);
  expect((await fetch(`${server.url}/media/${spot.mediaIds[0]}`)).status).toBe(200);
});

test('a pin near a danger zone brings a warning, unless the spot is a pool', async () => {
  const server = await serverForTest();
  const zone = (await server.get('/zones')).body.zones.find(({ kind }: any) => kind === 'noEntry');
  const page = await openForm(server, {});
  await fillIn(page);
  await field(page, 'Coordinates').fill(`${zone.lat}, ${zone.lng}`);
  await button(page, 'Publish spot').click();
  await sees(page, 'Near a no-entry zone');
  await sees(page, zone.name);
  await button(page, 'Cancel').click();
  expect(await spotsOf(server)).toEqual([]);

  await page.getByRole('radio', { name: 'Diving pool' }).click();
  await button(page, 'Publish spot').click();
  await button(page, 'Open photo 1 of 1').waitFor();
});

test('without location the pin is placed by hand, and only a short, sound video is taken', async () => {
  const server = await serverForTest();
  const page = await openForm(server, {});
  await button(page, 'Publish spot').click();
  await sees(page, 'Add a photo or a video.');
  await sees(page, 'Place the pin, or enter coordinates in South Korea.');
  await choose(page, await videoBytes(11), 'video/mp4');
  await sees(page, 'That video is too long.');
  await choose(page, Buffer.from('not a video'), 'video/mp4');
  await sees(page, 'The length of that video could not be read.');
  await choose(page, Buffer.from('not a photo'));
  await sees(page, 'That file could not be read.');
  await choose(page, await videoBytes(10.07), 'video/mp4');
  await button(page, 'Remove video').waitFor();

  const map = page.getByRole('group', { name: 'Map of spots', exact: true });
  const coordinates = field(page, 'Coordinates');
  await map.click();
  await expect.poll(() => coordinates.inputValue()).toMatch(/^3\d\.\d{5}, 12\d\.\d{5}$/);
  await coordinates.fill('37.5 127.5');
  await settled(page);
  const { x, y, width, height } = (await map.boundingBox())!;
  await drag(page, [x + width / 2, y + height / 2 - 20], [60, 0]);
  await expect.poll(() => coordinates.inputValue()).toMatch(/^37\.(49|50)\d+, 127\.502\d+$/);

  await field(page, 'Name').fill('Deep Bend');
  await page.getByRole('radio', { name: 'Valley' }).click();
  await chip(page, 'Water play').click();
  await button(page, 'Publish spot').click();
  await button(page, 'Play video, 1 of 1').waitFor();
  expect((await spotsOf(server))[0].lng).toBeCloseTo(127.5026, 3);
});

test('the form and My spots fit a small dark Korean phone', async () => {
  const server = await serverForTest();
  const member = await addMember(server);
  const [, hidden] = await server.addSpots([
    { name: '용소 계곡', createdBy: member.id },
    { name: '숨은 계곡', createdBy: member.id },
  ]);
  await server.updateSpot(hidden!.id, { hidden: true });
  const viewport = { width: 320, height: 640 };
  const page = await openPhoneAs(server.url, member, {
    locale: 'ko-KR',
    colorScheme: 'dark',
    viewport,
    geolocation: COAST,
  });
  await button(page, '장소 등록').click();
  await button(page, '앨범에서 선택').waitFor();
  await screenshot(page, 'add-spot-ko-top');
  await field(page, '좌표').scrollIntoViewIfNeeded();
  expect(await accessFaults(page)).toEqual([]);
  await screenshot(page, 'add-spot-ko-pin');

  await button(page, '뒤로').click();
  await page.getByRole('tab').last().click();
  await button(page, '내가 등록한 장소').click();
  await button(page, /^숨은 계곡/).waitFor();
  expect(await accessFaults(page)).toEqual([]);
  await screenshot(page, 'my-spots-ko');
});
