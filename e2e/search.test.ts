import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { localityOf } from '../core/src/places/locality';
import { readCoordinates } from '../core/src/search/coordinates';
import { expectCase, SEARCH_CASES } from '../core/test/support/searchCases';
import { starterSpots } from '../core/test/support/starterSpots';
import { ask, atRest, firstCard, labelsOf, starterMap } from './support/map';
import { accessFaults, button, chip, sees, SEOUL, type PhoneOptions } from './support/phone';

const field = (page: Page) => page.getByRole('textbox', { name: /^(Search spots|장소 검색)$/ });
const card = (page: Page) => page.getByRole('region', { name: /^(Suggestions|검색 결과)$/ });
const rows = (page: Page) => card(page).getByRole('button').and(page.getByLabel(/, /));

const openMap = async (options?: PhoneOptions) => (await starterMap(options)).page;

async function shown(page: Page) {
  const labels = await labelsOf(rows(page));
  const spots = labels.flatMap(
    (label) =>
      starterSpots.find((spot) => label.includes(`, ${spot.name}, `) && label.includes(localityOf(spot, 'en').label)) ??
      [],
  );
  return { spots, point: readCoordinates(labels[0] ?? '') };
}

it('answers the search cases from the saved catalogue, and again once the server has replied', async () => {
  const page = await openMap({ geolocation: SEOUL });
  const replied = new Set<string>();
  // Core and the server's tests take every case. Each one here waits for a pause in typing.
  for (const expected of SEARCH_CASES.filter((_, at) => at % 4 === 0)) {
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
  await rows(page).first().click();
  await card(page).waitFor({ state: 'detached' });
});

it('turns a question into the filter and the origin, less the part that is taken back', async () => {
  const page = await openMap({ locale: 'ko-KR', geolocation: SEOUL });
  await field(page).fill('수원 근처 화장실 있는 얕은 계곡 캠핑');
  await sees(page, '빼고 찾은 말: 캠핑');
  await card(page).getByRole('button', { name: '화장실 조건 빼기' }).click();
  await field(page).press('Enter');
  await sees(page, '수원시 기준');
  await firstCard(page).toContain('관악산계곡어린이물놀이장');
  expect(await field(page).inputValue()).toBe('수원 근처 얕은 계곡');

  await ask(page, '제일 깊은 풀');
  await firstCard(page).toContain('딥스테이션');
  await button(page, '검색어 지우기').click();
  await expect.poll(() => field(page).inputValue()).toBe('');
});

it('opens a spot that the filter hides on Enter, and remembers it after a restart', async () => {
  const page = await openMap({ geolocation: SEOUL });
  await chip(page, 'Freediving').click();
  await field(page).fill('haeundae');
  await rows(page).filter({ hasText: 'Hidden by the filter' }).first().waitFor();
  await field(page).press('Enter');
  await card(page).waitFor({ state: 'detached' });
  await sees(page, '부산광역시 해운대구 해운대해변로');

  await page.goto('/');
  await field(page).click();
  await rows(page).filter({ hasText: '해운대해수욕장' }).waitFor();
  await field(page).press('Escape');
  await card(page).waitFor({ state: 'detached' });
});

it.each(['light', 'dark'] as const)('is accessible on a narrow phone in %s', async (colorScheme) => {
  const page = await openMap({ colorScheme, geolocation: SEOUL, viewport: { width: 320, height: 568 } });
  await atRest(page);
  await field(page).fill('quiet snorkeling near goseong');
  await rows(page).first().waitFor();
  await atRest(page);
  expect(await accessFaults(page)).toEqual([]);
});
