import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { button, chip, openPhone, serverForTest, tab, type PhoneOptions } from './phone';

export const markers = (page: Page) => page.locator('.leaflet-marker-pane').getByRole('button');
export const cards = (page: Page) =>
  page.getByRole('group', { name: /^(List of spots|장소 목록)$/ }).getByRole('button', { name: /·/ });

export const labelsOf = (locator: ReturnType<typeof markers>) =>
  locator.evaluateAll((elements) => elements.map((element) => element.getAttribute('aria-label') ?? ''));

/** Pins count one, and clusters what they say. */
export async function spotsOnMap(page: Page) {
  return (await labelsOf(markers(page))).reduce(
    (sum, label) => sum + Number(/^(?:(\d+) spots here|이 근처 (\d+) 곳)/.exec(label)?.slice(1).join('') ?? 1),
    0,
  );
}

export async function spotsInArea(page: Page) {
  return Number((await tab(page, /^In this area/).innerText()).split(' ').at(-1));
}

export const savedCamera = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('finder') ?? '{}').state?.camera);

/** Waits until the map has stopped moving. */
export async function settled(page: Page) {
  await page.waitForTimeout(100);
  await page.waitForFunction(() => !document.querySelector('.leaflet-zoom-anim, .leaflet-pan-anim'));
  await page.waitForTimeout(100);
}

export async function drag(page: Page, from: [number, number], by: [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(from[0] + by[0], from[1] + by[1], { steps: 6 });
  // A pause before letting go leaves no inertia.
  await page.waitForTimeout(120);
  await page.mouse.move(from[0] + by[0], from[1] + by[1]);
  await page.mouse.up();
  await settled(page);
}

/** A fresh install on the starter spots, once its markers show. */
export async function starterMap(options: PhoneOptions = {}) {
  const server = await serverForTest({ starterSpots: true });
  const page = await openPhone(server.url, options);
  await markers(page).first().waitFor();
  const spots = async (query = '') => (await server.get(`/spots?${query}`)).body.spots;
  return { server, page, spots };
}

const foldButton = (page: Page) => button(page, /^(Hide the list|목록 접기)$/);
const openButton = (page: Page) => button(page, /^(Show the list|목록 펼치기)$/);

/** Waits until the sheet, and the map that follows it, have come to rest. */
export async function atRest(page: Page) {
  let last;
  await expect
    .poll(async () => {
      const before = last;
      await settled(page);
      last = Math.round((await foldButton(page).or(openButton(page)).boundingBox())!.y);
      return last === before;
    })
    .toBe(true);
}

/** Opens the list, unless it is open already. */
export async function openList(page: Page) {
  await atRest(page);
  if (await openButton(page).isVisible()) await openButton(page).click();
  await foldButton(page).waitFor();
  await atRest(page);
}

export async function foldList(page: Page) {
  await atRest(page);
  await foldButton(page).click();
  await atRest(page);
}

export const filterButton = (page: Page) => button(page, /^(Filter|필터)( \d.*)?$/);

/** Toggles conditions in the Filter sheet, and closes it without moving the map or the list. */
export async function toggleFilters(page: Page, ...names: string[]) {
  await filterButton(page).click();
  for (const name of names) await chip(page, name).click();
  await button(page, /^(Close|닫기)$/).click();
}

/** Types a query and presses Enter. */
export async function ask(page: Page, query: string) {
  await page.getByRole('textbox').fill(query);
  await page.keyboard.press('Enter');
}

export const cardLabels = (page: Page) => expect.poll(() => labelsOf(cards(page)));
export const firstCard = (page: Page) => expect.poll(async () => (await labelsOf(cards(page)))[0]);

/** The part of the screen between the chips and the sheet. */
export async function mapInSight(page: Page) {
  const chips = (await page.getByRole('checkbox').first().boundingBox())!;
  const head = (await foldButton(page).or(openButton(page)).boundingBox())!;
  return { top: chips.y + chips.height, bottom: head.y - 12 };
}

/** Whether the middle of each element can be seen and tapped, with nothing over it. */
export const uncovered = (locator: ReturnType<typeof markers>) =>
  locator.evaluateAll((elements) =>
    elements.map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const over = document.elementFromPoint(x + width / 2, y + height / 2);
      // Markers' thumb-sized targets may overlap where their faces do not.
      return element.contains(over) || Boolean(element.closest('.leaflet-pane') && over?.closest('.leaflet-pane'));
    }),
  );

/** Scrolls the list until the row shows. */
export async function scrollListTo(page: Page, row: ReturnType<typeof markers>) {
  const list = page.getByRole('group', { name: /^(List of spots|장소 목록)$/ });
  await expect
    .poll(async () => (await row.count()) > 0 || (await list.evaluate((rows) => void (rows.scrollTop += 300))))
    .toBe(true);
  await row.first().evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

export async function holdMap(page: Page, x: number, y: number, until: ReturnType<typeof markers>) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await until.waitFor();
  await page.mouse.up();
}

/** Leaves the app and returns, which syncs it, until something shows. A sync under way absorbs one return. */
export const syncUntil = (page: Page, shown: ReturnType<typeof markers>) =>
  expect
    .poll(
      async () => {
        await page.evaluate(() => {
          for (const value of ['hidden', 'visible']) {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
          }
        });
        return shown.count();
      },
      { interval: 300 },
    )
    .toBeGreaterThan(0);
