import type { Page } from 'playwright-core';
import { describe, expect, test } from 'vitest';
import { photoBytes } from '../server/test/support/media';
import { addMember } from '../server/test/support/members';
import { cards, markers, settled, spotsOnMap, syncUntil, toggleFilters } from './support/map';
import { openPhoneAs } from './support/members';
import { accessFaults, button, chip, openPhone, screenshot, sees, serverForTest, tab } from './support/phone';
import type { PhoneOptions } from './support/phone';

const MORNING = '2027-07-17T10:10:00+09:00';

/** One valley, two spots far from it, and a member. The server's clock and each phone's start at `time`. */
async function valley(time = MORNING) {
  const server = await serverForTest();
  server.clock.set(time);
  const [spot] = await server.addSpots([
    { name: '용소 계곡', lat: 37.3, lng: 127.6 },
    { name: '남해 포구', type: 'sea', lat: 35.2, lng: 128.6 },
    { name: '서해 포구', type: 'sea', lat: 36.1, lng: 126.6 },
  ]);
  const ana = await addMember(server, { nickname: 'Anastasia' });
  const phone = (options: PhoneOptions = {}, member = ana) =>
    openPhoneAs(server.url, member, {
      path: `/spot/${spot!.id}`,
      prepare: (context) => context.clock.setSystemTime(server.clock.now()),
      ...options,
    });
  return { server, spotId: spot!.id, ana, phone };
}

const people = (page: Page) => page.getByRole('textbox', { name: 'People here now' });
const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const dates = (page: Page) => page.getByRole('combobox');
const back = (page: Page) =>
  page
    .getByLabel(/back$|^뒤로$/i)
    .filter({ visible: true })
    .last()
    .click();
const poll = (page: Page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function report(page: Page, count: string) {
  await button(page, 'Report Headcount').click();
  await people(page).fill(count);
  await button(page, 'Submit').click();
}

describe('headcounts', () => {
  test('Acceptance 5: Anonymous headcount', async () => {
    const { server, phone } = await valley();
    const first = await phone();
    await sees(first, 'no recent report');
    await button(first, 'Report Headcount').click();
    await people(first).fill('9');
    await button(first, 'One more').click();
    await button(first, 'Submit').click();
    await sees(first, 'Headcount reported');
    await sees(first, /^10 people · /);

    const second = await phone({}, await addMember(server, { nickname: 'Bogdan' }));
    await report(second, '20');
    await sees(second, /^15 people · /);
    await button(second, 'Show on map').click();
    await markers(second).filter({ hasText: '15' }).waitFor();
    await poll(first);
    await sees(first, /^15 people · /);
    for (const page of [first, second]) expect(await page.content()).not.toMatch(/Anastasia|Bogdan/);
  });

  test('says what is wrong with a number, and names the 15-minute limit', async () => {
    const { ana, spotId, phone } = await valley();
    await ana.post(`/spots/${spotId}/headcount`, { count: 3 });
    const page = await phone();
    await report(page, '501');
    await sees(page, 'It must be 500 or less.');
    await people(page).fill('5');
    await button(page, 'Submit').click();
    await sees(page, 'You can report this spot once every 15 minutes.');
    expect(await people(page).inputValue()).toBe('5');
  });

  test('offline, it says so and keeps the draft through a restart', async () => {
    const { server, spotId, phone } = await valley();
    const page = await phone();
    await sees(page, 'no recent report');
    await page.context().setOffline(true);
    await report(page, '37');
    await page.getByText('You are offline. Try again when you have a signal.', { exact: true }).waitFor();
    await sees(page, 'Your draft is kept.');

    await page.context().setOffline(false);
    await page.goto(`/spot/${spotId}`);
    await button(page, 'Report Headcount').click();
    expect(await people(page).inputValue()).toBe('37');
    await button(page, 'Submit').click();
    await sees(page, 'Headcount reported');
    expect(await server.context.db.selectFrom('headcountReports').select('count').execute()).toEqual([{ count: 37 }]);
  });

  test('a change touches one marker, and a badge of 500 fits on its pin', async () => {
    const { ana, spotId, phone } = await valley();
    const page = await phone({ path: '/', deviceScaleFactor: 2 });
    await expect.poll(() => markers(page).count()).toBe(3);
    await settled(page);
    const touched = await page.evaluateHandle(() => {
      const elements = new Set<Element | null>();
      const pane = document.querySelector('.leaflet-marker-pane')!;
      new MutationObserver((records) => {
        for (const { target, addedNodes, removedNodes } of records) {
          for (const node of target === pane ? [...addedNodes, ...removedNodes] : [target]) {
            elements.add((node instanceof Element ? node : node.parentElement)!.closest('.leaflet-marker-icon'));
          }
        }
      }).observe(pane, { subtree: true, childList: true, attributes: true, characterData: true });
      return elements;
    });

    await ana.post(`/spots/${spotId}/headcount`, { count: 500 });
    const pin = markers(page).filter({ hasText: '500' });
    await syncUntil(page, pin);
    await screenshot(page, 'visits-badge');
    const labels = await touched.evaluate((all) => [...all].map((marker) => marker?.getAttribute('aria-label')));
    // A marker that grows is replaced by a new one.
    expect(new Set(labels.map((label) => label?.split(',')[0]))).toEqual(new Set(['Yongso Valley']));

    const face = (await pin.locator('[aria-hidden]').first().boundingBox())!;
    const badge = (await pin.getByText('500').locator('..').boundingBox())!;
    expect(
      Math.min(badge.x - face.x, badge.y - face.y, face.x + face.width - badge.x - badge.width),
    ).toBeGreaterThanOrEqual(0);
  });
});

describe('reservations', () => {
  test('Acceptance 6: Reservation totals', async () => {
    const { phone } = await valley();
    const page = await phone();
    await button(page, 'Reserve').click();
    await sees(page, 'It guarantees no place');
    await dates(page).selectOption({ label: 'Sun, Jul 18' });
    await page.getByRole('textbox', { name: 'Party size' }).fill('4');
    await button(page, 'Confirm reservation').click();
    await sees(page, 'Choose a time.');
    await radio(page, '13:00, 0 reserved').click();
    await button(page, 'Confirm reservation').click();
    await sees(page, 'Reservation confirmed.');
    await radio(page, '13:00, 4 reserved').waitFor();
    await sees(page, 'Your reservation: Sun, Jul 18 · 13:00 · 4 people');
    await screenshot(page, 'visits-reserved');

    await button(page, 'Cancel reservation').click();
    await button(page, 'Yes, cancel it').click();
    await radio(page, '13:00, 0 reserved').waitFor();
    expect(await dates(page).inputValue()).toBe('2027-07-18');
  });

  test("this hour's party shows as planned, and goes when it is cancelled in My Page", async () => {
    const { phone } = await valley();
    const page = await phone();
    await button(page, 'Reserve').click();
    await radio(page, '10:00, 0 reserved').click();
    expect(await radio(page, /^09:00/).count()).toBe(0);
    await button(page, 'Confirm reservation').click();
    await sees(page, 'Reservation confirmed.');
    await back(page);
    await sees(page, '1 planned');

    await button(page, 'Show on map').click();
    await tab(page, 'My').click();
    await button(page, 'My reservations').click();
    await button(page, 'Cancel reservation').click();
    await button(page, 'Yes, cancel it').click();
    await button(page, 'Yongso Valley, Sat, Jul 17 · 10:00 · 1 person, cancelled').click();
    await sees(page, 'no recent report');
    await expect.poll(() => page.getByText('1 planned').count()).toBe(0);
  });

  test('the days turn at midnight in Seoul on a phone in Los Angeles', async () => {
    const { server, ana, phone } = await valley('2027-07-17T23:59:00+09:00');
    const page = await phone({ timezoneId: 'America/Los_Angeles' });
    const range = async () => {
      const days = await dates(page).locator('option').allTextContents();
      return [days[0], days.at(-1)];
    };
    await page.clock.setFixedTime(server.clock.now());
    await button(page, 'Reserve').click();
    expect(await dates(page).inputValue()).toBe('2027-07-18');
    expect(await range()).toEqual(['Sat, Jul 17', 'Sat, Jul 31']);
    await dates(page).selectOption('2027-07-17');
    await sees(page, 'The last hour of this day has passed');

    server.clock.set('2027-07-18T00:00:00+09:00');
    await page.clock.setFixedTime(server.clock.now());
    await poll(page);
    await expect.poll(range).toEqual(['Sun, Jul 18', 'Sun, Aug 1']);
    await radio(page, '06:00, 0 reserved').click();
    await button(page, 'Confirm reservation').click();
    await sees(page, 'Reservation confirmed.');
    expect((await ana.get('/reservations')).body.items).toMatchObject([{ date: '2027-07-18', hour: 6 }]);
  });
});

describe('favorites', () => {
  test('filter the map, also after a restart without a signal, and a refused tap is undone', async () => {
    const { server, phone } = await valley();
    const page = await phone();
    const favorite = page.getByRole('checkbox', { name: 'Favorite', exact: true });
    server.faults.refuse(403, '/favorites/');
    await favorite.click();
    await sees(page, 'You are not allowed to do that.');
    expect(await favorite.isChecked()).toBe(false);
    server.faults.clear();
    await favorite.click();
    await expect.poll(() => favorite.isChecked()).toBe(true);

    await button(page, 'Show on map').click();
    await button(page, 'Got it').click();
    await toggleFilters(page, 'Favorites');
    await tab(page, 'All 1').waitFor();
    await expect.poll(() => spotsOnMap(page)).toBe(1);
    await page.waitForTimeout(2000);
    server.faults.offline();
    await page.reload();
    await tab(page, 'All 1').waitFor();
  });

  test("a guest's tap opens Sign In, and then favorites", async () => {
    const { server, spotId } = await valley();
    const page = await openPhone(server.url, { path: `/spot/${spotId}` });
    await chip(page, 'Favorite').click();
    await button(page, 'Sign in with Kakao').click();
    await page.getByRole('textbox', { name: 'Trial name' }).fill('visitor');
    await button(page, 'Continue').click();
    await page.getByRole('textbox', { name: 'Birth year' }).fill('1990');
    await page.getByRole('textbox', { name: 'Nickname' }).fill('Visitor');
    await button(page, 'Sign up').click();
    const saved = () => server.context.db.selectFrom('favorites').select('spotId').execute();
    await expect.poll(saved).toEqual([{ spotId }]);
    await expect.poll(() => chip(page, 'Favorite').isChecked()).toBe(true);
  });
});

test('a review with a photo rates the card and the detail, and can be edited and deleted', async () => {
  const { server, spotId, phone } = await valley();
  await (await addMember(server)).put(`/spots/${spotId}/reviews/mine`, { stars: 2 });
  const page = await phone();
  await tab(page, 'Reviews').click();
  await button(page, 'Write a review').click();
  await button(page, 'Save review').click();
  await sees(page, 'Choose 1 to 5 stars.');
  await radio(page, '5 of 5 stars').click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('<b>Cold</b> and clear');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles({ name: 'pool.jpg', mimeType: 'image/jpeg', buffer: await photoBytes() });
  await button(page, /^Remove/).waitFor();
  await button(page, 'Save review').click();
  await sees(page, '★ 3.5 (2)');
  await sees(page, '<b>Cold</b> and clear');

  await button(page, 'Edit your review').click();
  await radio(page, '4 of 5 stars').click();
  await button(page, 'Save review').click();
  await sees(page, '★ 3.0 (2)');
  const [saved] = (await server.get(`/spots/${spotId}/reviews`)).body.items;
  expect(saved).toMatchObject({ stars: 4, text: '<b>Cold</b> and clear', mediaIds: [expect.any(String)] });

  await button(page, 'More about this review').first().click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').click();
  await sees(page, '★ 2.0 (1)');
  await button(page, 'Write a review').waitFor();
  await page.goto('/');
  await cards(page).filter({ hasText: '★ 2.0 (1)' }).waitFor({ state: 'attached' });
});

const LOOKS = {
  'en-light': { locale: 'en-US', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  'ko-dark': { locale: 'ko-KR', colorScheme: 'dark' },
} satisfies Record<string, PhoneOptions>;

test.each(Object.entries(LOOKS))('every screen is accessible: %s', async (look, options) => {
  const { server, ana, spotId, phone } = await valley();
  const bo = await addMember(server, { nickname: '계곡을사랑하는아주긴닉네임입니다' });
  await bo.post('/reservations', { spotId, date: '2027-07-17', hour: 11, partySize: 12 });
  await bo.put(`/spots/${spotId}/reviews/mine`, { stars: 4, text: '물이 맑고 차가워요. 주차는 아침 일찍.' });
  await ana.post('/reservations', { spotId, date: '2027-07-18', hour: 13, partySize: 4 });
  await ana.put(`/favorites/${spotId}`);
  const page = await phone(options);
  const check = async (name: string, shows: RegExp) => {
    await sees(page, shows);
    await screenshot(page, `visits-${look}-${name}`);
    expect.soft(await accessFaults(page), name).toEqual([]);
  };
  const visit = async (name: string, opener: RegExp, shows: RegExp) => {
    await button(page, opener).click();
    await check(name, shows);
    await back(page);
  };

  await visit('headcount', /^(Report Headcount|인원 제보)$/, /0.{1,4}500/);
  await visit('reserve', /^(Reserve|.*예약)$/, /12( reserved|명 예약)/);
  await tab(page, /^(Reviews|리뷰)$/).click();
  await page.getByText(/물이 맑고/).scrollIntoViewIfNeeded();
  await check('reviews', /물이 맑고/);
  await visit('composer', /^(Write a review|리뷰 쓰기)$/, /1000/);
  await page.goto('/my');
  await visit('reservations', /^(My reservations|내 예약)$/, /13:00/);
  await visit('favorites', /^(Favorites|즐겨찾기)$/, /용소 계곡/);
});
