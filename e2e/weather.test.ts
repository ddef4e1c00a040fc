import type { Page } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';
import { startAgencies } from '../server/test/support/agencies';
import { accessFaults, button, openPhone, sees, serverForTest, tab } from './support/phone';
import type { PhoneOptions } from './support/phone';

const NOON = new Date('2027-07-17T12:20+09:00');
const NEXT_DAY = new Date('2027-07-18T09:00+09:00');
const WEATHER = /\/spots\/\w+\/weather/;

async function setUp({ key = true, type = 'sea' as 'sea' | 'valley' } = {}) {
  const agencies = await startAgencies({ now: () => NOON.getTime() });
  onTestFinished(() => agencies.close());
  const server = await serverForTest({ env: key ? agencies.env : {} });
  server.clock.set(NOON);
  const [spot] = await server.addSpots([{ name: '시험 물놀이터', type, lat: 37.805, lng: 128.908 }]);
  const open = async (options: PhoneOptions = {}) => {
    const page = await openPhone(server.url, {
      path: `/spot/${spot!.id}`,
      timezoneId: 'America/Los_Angeles',
      prepare: (context) => context.clock.install({ time: NOON }),
      ...options,
    });
    await tab(page, /^(Weather|날씨)$/).click();
    return page;
  };
  return { agencies, server, open };
}

const block = (page: Page, name: string) => page.getByRole('heading', { name }).locator('..').innerText();
const savedReads = (page: Page) =>
  page.evaluate<string>(`new Promise((resolve) => {
    indexedDB.open('water-spot-map').onsuccess = ({ target }) => {
      target.result.transaction('values').objectStore('values').get('queries').onsuccess = (read) => resolve(read.target.result ?? '');
    };
  })`);

test('a sea spot shows current weather, the sea and seven days, each with its source and Korean time', async () => {
  const page = await (await setUp()).open();
  expect(await block(page, 'Current weather')).toMatch(/24\.3°C\s+Clear[^]*KMA · observed Jul 17.*12:00/);
  const sea = await block(page, 'Sea conditions');
  expect(sea).toMatch(/Wave height\s+0\.7 m\s+KHOA · Gyeongpodae Beach station, 2\.\d km away · observed .*12:15/);
  expect(sea).toMatch(/Water temperature\s+22\.4°C/);
  expect(sea).toMatch(/High 03:21\s+1\.43 m\s+Low 09:34\s+0\.28 m/);
  expect(await page.getByRole('listitem').count()).toBe(7);
  expect(await block(page, '7-day forecast')).toMatch(/Today[^]*18° \/ 27°[^]*Strong wind[^]*issued .*06:00 – .*11:00/);
  await sees(page, /기상청.*국립해양조사원/);

  await page.evaluate('window.open = (url) => void (window.opened = url)');
  await button(page, 'Official weather warnings (KMA)').click();
  expect(await page.evaluate('window.opened')).toMatch(/^https:\/\/www\.weather\.go\.kr\//);
});

test.each([
  ['en-US', 'light', 390],
  ['ko-KR', 'dark', 320],
] as const)('the tab is accessible in %s, %s, %i wide', async (locale, colorScheme, width) => {
  const page = await (await setUp()).open({ locale, colorScheme, viewport: { width, height: 1750 } });
  await sees(page, '24.3°C');
  expect(await accessFaults(page)).toEqual([]);
});

test('without a key, a sea spot keeps its marine block and both say that they are unavailable', async () => {
  const page = await (await setUp({ key: false })).open();
  expect(await block(page, 'Sea conditions')).toMatch(/Sea conditions\s+Sea conditions unavailable$/);
  await sees(page, 'Weather unavailable');
  await button(page, 'Official weather warnings (KMA)').scrollIntoViewIfNeeded();
  expect(await accessFaults(page)).toEqual([]);
});

test('a valley has no marine block, and a failed feed leaves the forecast', async () => {
  const { agencies, open } = await setUp({ type: 'valley' });
  agencies.failWith('10', 'getUltraSrtNcst');
  const page = await open();
  expect(await block(page, 'Current weather')).toContain('Current weather unavailable');
  await sees(page, 'It will be asked again within 2 min.');
  expect(await page.getByRole('listitem').count()).toBe(7);
  expect(await page.getByText('Sea conditions').count()).toBe(0);
});

test('an agency that answers late is waited for', async () => {
  const { agencies, open } = await setUp({ type: 'valley' });
  const release = agencies.hang();
  const page = await open();
  await sees(page, 'Waiting for the agency');
  release();
  await sees(page, '24.3°C');
});

test('offline with nothing saved, weather is unavailable until the signal is back', async () => {
  const { server, open } = await setUp();
  server.faults.offline(WEATHER);
  const page = await open();
  await sees(page, 'You are offline');
  expect(await block(page, 'Sea conditions')).toContain('Sea conditions unavailable');
  server.faults.clear();
  await page.reload();
  await tab(page, 'Weather').click();
  await sees(page, '24.3°C');
});

test("offline the next day, saved weather shows with its time and without yesterday's tides", async () => {
  const page = await (await setUp()).open();
  await expect.poll(() => savedReads(page)).toContain('waterTempC');
  await page.context().route(/\/(catalogue|config|health|spots)\b/, (route) => route.abort());
  await page.clock.setSystemTime(NEXT_DAY);
  await page.reload();
  await tab(page, 'Weather').click();

  await sees(page, 'Showing what was saved');
  expect(await block(page, 'Current weather')).toMatch(
    /No recent reading\s+\S*\s*21 hours old[^]*24\.3°C[^]*observed Jul 17.*12:00/,
  );
  expect(await block(page, 'Sea conditions')).toMatch(/No recent reading[^]*was 0\.7 m[^]*Tides today\s+no data/);
  expect(await page.getByRole('listitem').first().innerText()).toMatch(/Today[^]*19° \/ 28°/);
});
