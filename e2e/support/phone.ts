import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Browser, BrowserContext, BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';
import { startTestServer, type TestServerOptions } from '../../server/test/support/server';
import { launchChromium } from './chromium';

export const SEOUL = { latitude: 37.5665, longitude: 126.978 };

let browser: Promise<Browser> | undefined;
afterAll(async () => (await browser)?.close());

/** A real server for one test. */
export async function serverForTest(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

export interface PhoneOptions extends BrowserContextOptions {
  path?: string;
  /** Leave the first-launch safety notice showing. */
  keepNotice?: boolean;
  /** Runs before the first page opens. */
  prepare?: (context: BrowserContext) => Promise<unknown>;
}

/**
 * A fresh install at 390×844, in English, with location denied unless `geolocation` is given. It closes with the test,
 * which fails if a page threw.
 */
export async function openPhone(url: string, { path = '/', keepNotice, prepare, ...options }: PhoneOptions = {}) {
  const context = await (
    await (browser ??= launchChromium())
  ).newContext({
    baseURL: url,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: options.geolocation ? ['geolocation'] : [],
    serviceWorkers: 'block',
    ...options,
  });
  context.setDefaultTimeout(20_000);
  const thrown: string[] = [];
  context.on('weberror', (error) => thrown.push(String(error.error().stack)));
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail') {
      for (const [index, page] of context.pages().entries())
        await saveScreenshot(page, `failed-${task.id}-${Date.now()}-${index}`);
    }
    await context.close();
    expect(thrown).toEqual([]);
  });
  await prepare?.(context);
  const page = await context.newPage();
  await page.goto(path);
  if (path === '/' && !keepNotice) await button(page, /^(Got it|확인)$/).click();
  return page;
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name, exact: true });
export const chip = (page: Page, name: string) => page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
/** Waits until the text shows. Covered screens do not count. */
export const sees = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

/** Saved under `.screenshots/`, which is not committed. */
const saveScreenshot = (page: Page, name: string) => page.screenshot({ path: `.screenshots/${name}.png` });

/** For a person to look at, so it is taken only with `SCREENSHOTS=1`. */
export async function screenshot(page: Page, name: string) {
  if (process.env.SCREENSHOTS) await saveScreenshot(page, name);
}

const axeSource = () => readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** What axe calls serious or critical, controls under 44 points, and anything that makes the page scroll sideways. */
export async function accessFaults(page: Page): Promise<string[]> {
  await page.evaluate(axeSource());
  return page.evaluate(`(async () => {
    const { violations } = await axe.run();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => id + ': ' + node.html.slice(0, 200)));
    const small = [...document.querySelectorAll('button, [role=button], [role=tab], [role=checkbox], [role=radio]')]
      .filter((control) => control.checkVisibility({ visibilityProperty: true }))
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => 'small target: ' + control.getAttribute('aria-label'));
    const wide = document.documentElement.scrollWidth > innerWidth ? ['scrolls sideways'] : [];
    return [...serious, ...small, ...wide];
  })()`);
}
