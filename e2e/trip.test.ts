import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { settled } from './support/map';
import { accessFaults, button, openPhone, screenshot, sees, serverForTest, type PhoneOptions } from './support/phone';
import { recordingPhone } from './support/recordingPhone';

const HERE = { latitude: 37.12345, longitude: 127.12345, accuracy: 8 };
const BEACH = { name: 'Blue Hole', type: 'sea', address: '제주시 한림읍', lat: 33.394, lng: 126.2397 } as const;

async function spotPage(options: PhoneOptions = {}) {
  const server = await serverForTest();
  const [{ id }] = await server.addSpots([BEACH]);
  const permissions = ['geolocation', 'clipboard-read', 'clipboard-write'];
  const phone = await recordingPhone(server.url, { path: `/spot/${id}`, geolocation: HERE, permissions, ...options });
  return { ...phone, link: `${server.url}/spot/${id}` };
}

const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

test('Acceptance 10: SOS offline', async () => {
  const { url } = await serverForTest();
  const { page, opened } = await recordingPhone(url, { geolocation: HERE, keepNotice: true });
  await button(page, 'Got it').waitFor();
  await page.context().setOffline(true);

  await button(page, 'SOS').click();
  await sees(page, 'Within about 8 m');
  await button(page, 'Send my location').click();
  await expect
    .poll(() => opened.map(decodeURIComponent))
    .toEqual(['sms:119?body=SOS – lat 37.12345, lng 127.12345 – via the app']);

  await page.context().setGeolocation({ ...HERE, latitude: 37.2 });
  await sees(page, '37.20000');
});

test.each([
  ['is denied', /permission is denied/, undefined],
  ['never answers', /Still looking/, HERE],
])('when location %s, SOS says so and still dials', async (_, reason, geolocation) => {
  const { url } = await serverForTest();
  const { page, opened } = await recordingPhone(url, {
    geolocation,
    prepare: async (context) =>
      geolocation &&
      context.addInitScript('navigator.geolocation.watchPosition = navigator.geolocation.getCurrentPosition = () => 0'),
  });
  await button(page, 'SOS').click();
  await sees(page, reason);
  expect(await button(page, 'Send my location').count()).toBe(0);
  await button(page, /^Call fire\/rescue/).click();
  await button(page, /^Call coast guard/).click();
  await expect.poll(() => opened).toEqual(['tel:119', 'tel:119']);
});

test('a dismissed safety notice stays away from the map, and is still on SOS', async () => {
  const { page } = await recordingPhone((await serverForTest()).url);
  await page.reload();
  await button(page, 'SOS').waitFor();
  expect(await page.getByText('Safety notice').count()).toBe(0);
  await button(page, 'SOS').click();
  await sees(page, 'Follow on-site guidance and weather warnings');
});

test('directions open four web routes, and the address can be copied', async () => {
  const { page, opened } = await spotPage();
  for (const row of [/^Naver Map/, /^Kakao Map/, /^TMAP/, /^Google Maps/, /^Copy address/]) {
    await button(page, 'Directions').click();
    await button(page, row).click();
  }
  await sees(page, 'Address copied');
  expect(await clipboard(page)).toBe(BEACH.address);
  expect(opened).toEqual([
    'https://map.naver.com/p/directions/-/126.239700,33.394000,Blue%20Hole/-/car',
    'https://map.kakao.com/link/to/Blue%20Hole,33.394000,126.239700',
    'https://map.kakao.com/link/to/Blue%20Hole,33.394000,126.239700',
    'https://www.google.com/maps/dir/?api=1&destination=33.394000,126.239700',
  ]);
});

test("with no share sheet, sharing copies the spot's name, address and link and nothing else", async () => {
  const { page, link } = await spotPage({
    prepare: (context) => context.addInitScript('delete Navigator.prototype.share'),
  });
  await button(page, 'Share').click();
  await button(page, 'Send to another app').click();
  await sees(page, 'Link copied');
  expect(await clipboard(page)).toBe(`Blue Hole\n제주시 한림읍\n${link}`);
});

test.each(['light', 'dark'] as const)('SOS and directions are accessible at 320 wide in %s', async (colorScheme) => {
  const look = { colorScheme, viewport: { width: 320, height: 568 }, geolocation: HERE };
  const { page, link } = await spotPage(look);
  await button(page, 'Directions').click();
  await sees(page, 'Naver Map');
  expect(await accessFaults(page)).toEqual([]);

  await page.goto(new URL('/', link).href);
  await button(page, 'SOS').click();
  await sees(page, '37.12345');
  await screenshot(page, `sos-${colorScheme}`);
  expect(await accessFaults(page)).toEqual([]);
});

test('place names on the drawn map never overlap, and its source is credited', async () => {
  const page = await openPhone((await serverForTest({ starterSpots: true })).url);
  await sees(page, '© OpenStreetMap');
  for (let step = 0; step < 3; step++) {
    const boxes = await page
      .locator('.leaflet-placeNames-pane span')
      .evaluateAll((names) => names.map((name) => name.getBoundingClientRect().toJSON()));
    const overlaps = (a, b) => a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
    expect(boxes.length).toBeGreaterThan(1);
    expect(boxes.filter((a) => boxes.some((b) => overlaps(a, b)))).toEqual([]);
    await screenshot(page, `base-map-${step}`);
    await button(page, 'Zoom in').click();
    await settled(page);
  }
});
