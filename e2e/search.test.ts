import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { localityOf } from '../core/src/places/locality';
import { readCoordinates } from '../core/src/search/coordinates';
import { expectCase, SEARCH_CASES } from '../core/test/support/searchCases';
import { starterSpots } from '../core/test/support/starterSpots';
import { labelsOf, markers } from './support/map';
import {
  accessFaults,
  button,
  chip,
  openPhone,
  screenshot,
  sees,
  SEOUL,
  serverForTest,
  type PhoneOptions,
} from './support/phone';

const field = (page: Page) => page.getByRole('textbox', { name: /^(Search spots|장소 검색)$/ });
const card = (page: Page) => page.getByRole('region', { name: /^(Suggestions|검색 결과)$/ });
const rows = (page: Page) => card(page).getByRole('button').filter({ hasNotText: 'See them on the map' });

async function openMap(options?: PhoneOptions) {
  const server = await serverForTest({ starterSpots: true });
  const page = await openPhone(server.url, options);
  await markers(page).first().waitFor();
  return page;
}

async function shown(page: Page) {
  const labels = await labelsOf(rows(page));
  const spots = labels.flatMap(
    (label) =>
      starterSpots.find((spot) => label.startsWith(`${spot.name}, `) && label.includes(localityOf(spot, 'en').label)) ??
      [],
  );
  return { spots, point: readCoordinates(labels[0] ?? '') };
}

it('answers every search case from the saved catalogue, and again once the server has replied', async () => {
  const page = await openMap({ geolocation: SEOUL });
  const replied = new Set<string>();
  for (const expected of SEARCH_CASES) {
    const asked = expected.query.normalize('NFC').trim();
    const reply =
      replied.has(asked) || page.waitForResponse((response) => new URL(response.url()).searchParams.get('q') === asked);
    replied.add(asked);
    await field(page).fill(expected.query);
    for (const ready of [true, reply]) {
      await ready;
      const { spots, point } = await shown(page);
      expectCase(expected, spots, point);
    }
    expect(await field(page).inputValue()).toBe(expected.query);
  }
});

it('keeps a spot in sight while an input method composes its name, with the API out of reach', async () => {
  const page = await openMap({ locale: 'ko-KR', geolocation: SEOUL });
  await page.route('**/spots/search*', (route) => route.abort());
  await field(page).click();
  await page.keyboard.insertText('명');
  const keyboard = await page.context().newCDPSession(page);
  for (const text of ['ㅈ', '지', '직']) {
    await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    await rows(page).filter({ hasText: '명지계곡' }).waitFor();
    expect(await field(page).inputValue()).toBe(`명${text}`);
  }
  await page.keyboard.insertText('지');
  await field(page).fill('용추');
  await screenshot(page, 'search-korean');
  await rows(page).first().click();
  await card(page).waitFor({ state: 'detached' });
});

it('shows what the filter hides, opens the first on Enter, and remembers it after a restart', async () => {
  const page = await openMap({ geolocation: SEOUL });
  await chip(page, 'Freediving').click();
  await field(page).fill('gapyeong');
  await sees(page, '10 more hidden by the filter');
  await screenshot(page, 'search-hidden');
  await button(page, 'Show all').click();
  await expect.poll(() => rows(page).count()).toBe(12);

  await field(page).fill('haeundae');
  await field(page).press('Enter');
  await card(page).waitFor({ state: 'detached' });
  await sees(page, '부산광역시 해운대구 해운대해변로');

  await page.goto('/');
  await field(page).click();
  await rows(page).filter({ hasText: '해운대해수욕장' }).waitFor();
  await screenshot(page, 'search-recent');
  await field(page).press('Escape');
  await card(page).waitFor({ state: 'detached' });
});

it.each(['light', 'dark'] as const)('is accessible on a narrow phone in %s', async (colorScheme) => {
  const page = await openMap({ colorScheme, geolocation: SEOUL, viewport: { width: 320, height: 568 } });
  await field(page).fill('jeju snorkeling');
  await rows(page).first().waitFor();
  await screenshot(page, `search-narrow-${colorScheme}`);
  expect(await accessFaults(page)).toEqual([]);
});
