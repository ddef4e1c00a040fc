import type { Page } from 'playwright-core';
import { tab } from './phone';

export const markers = (page: Page) => page.locator('.leaflet-marker-pane').getByRole('button');
export const cards = (page: Page) =>
  page.getByRole('group', { name: /^(List of spots|장소 목록)$/ }).getByRole('button', { name: /·/ });

export const labelsOf = (locator: ReturnType<typeof markers>) =>
  locator.evaluateAll((elements) => elements.map((element) => element.getAttribute('aria-label') ?? ''));

/** Pins count one, and clusters what they say. */
export async function spotsOnMap(page: Page) {
  return (await labelsOf(markers(page))).reduce(
    (sum, label) => sum + Number(/^(\d+) spots here$/.exec(label)?.[1] ?? 1),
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
