import { expect, test } from 'vitest';
import { cards, labelsOf, markers, settled, spotsOnMap } from './support/map';
import { button, chip, openPhone, screenshot, sees, SEOUL, serverForTest, tab } from './support/phone';

async function arrive(options) {
  const server = await serverForTest({ starterSpots: true });
  const page = await openPhone(server.url, options);
  await markers(page).first().waitFor();
  return { server, page };
}

async function search(page, words) {
  await page.getByRole('textbox').fill(words);
  await page.keyboard.press('Enter');
  await settled(page);
}

test('a Seoul freediver finds 20 m of depth nearby and gets directions', async () => {
  const { page } = await arrive({ locale: 'ko-KR', geolocation: SEOUL });
  await chip(page, '프리다이빙').click();
  await chip(page, '수심 20m 이상').click();
  await tab(page, '내 주변 4').click();
  await expect.poll(async () => (await labelsOf(cards(page)))[0]).toMatch(/^시흥 파라다이브35, 37 km.*수심 35m/);
  await cards(page).first().click();
  await button(page, '길찾기').click();
  await button(page, /^네이버/).waitFor();
});

test('a parent finds a shallow valley in 경남, with location off', async () => {
  const { page, server } = await arrive({ locale: 'ko-KR' });
  await search(page, '경남 계곡');
  await chip(page, '수심 1.5m 이하').click();
  const { spots } = (await server.get('/spots?type=valley&maxDepth=1.5')).body;
  const wanted = spots.filter(({ address }) => address.startsWith('경상남도'));
  expect(wanted.length).toBeGreaterThan(1);
  await sees(page, `${wanted.length}곳 · “경남 계곡”`);
  await screenshot(page, 'newcomer-parent');
  await tab(page, `내 주변 ${wanted.length}`).click();
  await expect.poll(async () => (await labelsOf(cards(page)))[0]).toMatch(/계곡 · 경남.*수심 [01]/);

  await button(page, '필터 초기화').click();
  await tab(page, '내 주변 803').waitFor();
});

test('a visitor who reads no Korean finds snorkeling on Jeju, and can read a warning', async () => {
  const { page, server } = await arrive({});
  await search(page, 'jeju snorkeling');
  const { spots } = (await server.get('/spots?activity=snorkel&bbox=126,33,127,33.7')).body;
  await expect.poll(() => spotsOnMap(page)).toBe(spots.length);
  await screenshot(page, 'newcomer-visitor');
  await button(page, '5 spots here').first().click();
  await settled(page);
  await markers(page)
    .and(button(page, /Beach, Sea$/))
    .first()
    .click();
  await sees(page, /Jeju/);
  await button(page, 'Back').click();

  await search(page, 'jeju scuba');
  await tab(page, /^Near me/).click();
  await cards(page).first().click();
  await sees(page, 'The pin is a forecast point at sea, not an entry point.');
});
