import type { BrowserContext, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { cards, spotsOnMap } from './support/map';
import { button, chip, openPhone, sees, serverForTest } from './support/phone';

const HAZARD = '이안류 주의';
const API = /\/(catalogue|config|health|spots)\b/;
const SAVED_LINE = /^Offline · spots saved/;

/** Runs `body` on the table that holds the saved catalogue, and gives the result of the request that it returns. */
const onSavedValues = <T>(page: Page, body: string) =>
  page.evaluate<T>(`new Promise((resolve) => {
    const opening = indexedDB.open('water-spot-map');
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('values', 'readwrite');
      const request = ((table) => { ${body} })(transaction.objectStore('values'));
      transaction.oncomplete = () => resolve(request.result);
    };
  })`);
const savedKeys = (page: Page) => onSavedValues<string[]>(page, 'return table.getAllKeys()');

async function loadOnce(serviceWorkers: 'allow' | 'block' = 'block', more = 0) {
  const server = await serverForTest();
  await server.addSpots([
    { name: '시험 해변', type: 'sea', activities: ['snorkel'], lat: 35.2, lng: 128.9, hazards: HAZARD },
    { name: '시험 계곡', lat: 36.4, lng: 127.4 },
    ...Array.from({ length: more }, (_, n) => ({ lat: 35.5 + n / 20_000, description: '물'.repeat(300) })),
  ]);
  const page = await openPhone(server.url, { serviceWorkers });
  await expect.poll(() => spotsOnMap(page)).toBe(2 + more);
  await expect.poll(() => savedKeys(page)).toContain('catalogue.1.crowds');
  return { server, page, context: page.context() };
}

async function reopen(context: BrowserContext) {
  await Promise.all(context.pages().map((page) => page.close()));
  const page = await context.newPage();
  await page.goto('/');
  return page;
}

const cutOffApi = (context: BrowserContext) => context.route(API, (route) => route.abort());

test('with no network at all, the app opens with pins, filter, list and hazards', async () => {
  const { page: first, context } = await loadOnce('allow');
  const keptFiles = () =>
    first.evaluate<string>("caches.open('shell-1').then((c) => c.keys()).then((all) => all.map((r) => r.url).join())");
  await expect.poll(keptFiles).toMatch(/\.ttf/);
  expect(await keptFiles()).not.toMatch(API);
  await context.setOffline(true);
  // Being offline does not bind a service worker's own requests.
  await context.route('**', (route) => route.abort());

  const page = await reopen(context);
  await expect.poll(() => spotsOnMap(page)).toBe(2);
  await sees(page, SAVED_LINE);
  await chip(page, 'Snorkeling').click();
  await expect.poll(() => spotsOnMap(page)).toBe(1);
  await button(page, 'Show the list').click();
  await cards(page).filter({ hasText: '시험 해변' }).click();
  await sees(page, HAZARD);
});

test('search works on the saved spots', async () => {
  const { context } = await loadOnce();
  await cutOffApi(context);
  const page = await reopen(context);
  await page.locator('input').first().fill('ㅅㅎㅎㅂ');
  await page.getByText('시험 해변').first().click();
  await sees(page, HAZARD);
});

test('saved spots paint while the API hangs', async () => {
  const { context } = await loadOnce();
  await context.route(API, () => {});
  const page = await reopen(context);
  await expect.poll(() => spotsOnMap(page), { timeout: 10_000 }).toBe(2);
});

test('catches up by itself when the server is back', async () => {
  const { server, context } = await loadOnce();
  await cutOffApi(context);
  const page = await reopen(context);
  await sees(page, SAVED_LINE);
  await server.addSpots([{ lat: 36, lng: 128 }]);
  await context.unroute(API);
  await expect.poll(() => spotsOnMap(page)).toBe(3);
  await page.getByText(SAVED_LINE).waitFor({ state: 'detached' });
});

test('damaged storage loses no spot', async () => {
  const { page: first, context } = await loadOnce();
  await cutOffApi(context);
  await first.close();
  const editor = await context.newPage();
  await editor.goto('/service-worker.js');
  await editor.evaluate("for (const key of Object.keys(localStorage)) localStorage.setItem(key, '{\"sta')");
  await onSavedValues(editor, "table.put('{', 'queries'); return table.put('{\"form', 'catalogue.1.manifest')");
  const page = await reopen(context);
  await expect.poll(() => spotsOnMap(page)).toBe(2);
});

test('when a saved chunk is lost offline, the map says that spots are missing until they are back', async () => {
  const { page: first, context } = await loadOnce('block', 600);
  const chunk = (await savedKeys(first)).findLast((key) => /chunk/.test(key));
  await cutOffApi(context);
  await onSavedValues(first, `return table.put('[[', '${chunk}')`);
  const page = await reopen(context);
  const missing = page.getByText(/^Some spots are missing/);
  await missing.waitFor();
  expect(await spotsOnMap(page)).toBeLessThan(602);
  await context.unroute(API);
  await missing.waitFor({ state: 'detached' });
  await expect.poll(() => spotsOnMap(page)).toBe(602);
});

test('20,000 spots stay whole while two tabs save', async () => {
  const { server, page: first, context } = await loadOnce('block', 19_997);
  await server.addSpots([{ lat: 36, lng: 128 }]);
  const second = await context.newPage();
  await Promise.all([first.reload(), second.goto('/')]);
  await expect.poll(() => spotsOnMap(second)).toBe(20_000);
  await second.evaluate("navigator.locks.request('water-spot-map', () => {})");
  await cutOffApi(context);
  const page = await reopen(context);
  await expect.poll(() => spotsOnMap(page)).toBe(20_000);
});
