import type { Page } from 'playwright-core';

/** Holds back what the phone writes to these paths, until the returned function is called. */
export async function holdWrites(page: Page, paths: RegExp) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(paths, async (route) => {
    if (['POST', 'PUT', 'PATCH'].includes(route.request().method())) await released;
    await route.continue();
  });
  return release;
}

/** Has the phone find out at once that the server answers again. */
export async function regainSignal(page: Page) {
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await page.waitForResponse((response) => response.url().includes('/health') && response.ok());
}
