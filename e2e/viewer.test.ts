import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { uploadPhoto, uploadVideo } from '../server/test/support/media';
import { addMember } from '../server/test/support/members';
import { accessFaults, button, openPhone, screenshot, sees, serverForTest } from './support/phone';

const PATIENT = { timeout: 15_000 };

async function openSpot() {
  const server = await serverForTest();
  const member = await addMember(server);
  const mediaIds = [await uploadPhoto(member), await uploadVideo(member, 5)];
  const [spot] = await server.addSpots([{ mediaIds }]);
  const page = await openPhone(server.url, { hasTouch: true });
  await page.goto(`/spot/${spot!.id}`);
  return { server, page };
}

/** Moves each finger from its first x to its second, across the middle of the screen. */
async function slide(page: Page, ...fingers: [number, number][]) {
  const session = await page.context().newCDPSession(page);
  const at = (part: number) => fingers.map(([from, to], id) => ({ id, x: from + (to - from) * part, y: 420 }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 12; step++) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 12) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const pinchOpen = (page: Page) => slide(page, [165, 45], [225, 345]);
const widthOf = async (picture: Locator) => Math.round((await picture.boundingBox())!.width);

test('the viewer pages, zooms photos and video, and fills a landscape screen', async () => {
  const { page } = await openSpot();
  await button(page, 'Open photo 1 of 2').click();
  const photo = page.getByRole('img', { name: 'Photo', exact: true });
  await expect.poll(() => widthOf(photo), PATIENT).toBe(390);
  expect(await accessFaults(page)).toEqual([]);
  await screenshot(page, 'viewer');

  await slide(page, [360, 30]);
  await sees(page, '2 / 2');
  const video = page.locator('video:not([aria-hidden])');
  await expect.poll(() => video.evaluate((it: HTMLVideoElement) => it.currentTime), PATIENT).toBeGreaterThan(0.2);
  await button(page, 'Pause').click();
  await expect.poll(() => video.evaluate((it: HTMLVideoElement) => it.paused), PATIENT).toBe(true);
  await pinchOpen(page);
  await expect.poll(() => widthOf(video), PATIENT).toBeGreaterThan(600);

  await button(page, 'Previous').click();
  await sees(page, '1 / 2');
  await pinchOpen(page);
  await expect.poll(() => widthOf(photo), PATIENT).toBeGreaterThan(600);

  await button(page, 'Next').click();
  await page.setViewportSize({ width: 844, height: 390 });
  await button(page, 'Full screen in landscape').click();
  await button(page, 'Leave landscape').waitFor();
  await expect.poll(() => video.boundingBox(), PATIENT).toEqual({ x: 0, y: 0, width: 844, height: 390 });
  await screenshot(page, 'viewer-landscape');

  await button(page, 'Close').click();
  await button(page, 'Directions').waitFor();
  await page.waitForFunction(() => document.fullscreenElement === null);
});

test('the viewer says when a file cannot be loaded, and tries again', async () => {
  const { server, page } = await openSpot();
  server.faults.refuse(503, '/media');
  await button(page, 'Play video, 2 of 2').click();
  await sees(page, 'This could not be loaded.');
  server.faults.clear();
  await button(page, 'Try again').click();
  const video = page.locator('video:not([aria-hidden])');
  await expect.poll(() => video.evaluate((it: HTMLVideoElement) => it.currentTime), PATIENT).toBeGreaterThan(0.2);
});
