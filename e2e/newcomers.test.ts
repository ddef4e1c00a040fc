import { describe, expect, test } from 'vitest';
import {
  ask,
  atRest,
  cardLabels,
  cards,
  firstCard,
  holdMap,
  labelsOf,
  markers,
  openList,
  scrollListTo,
  starterMap,
  toggleFilters,
  uncovered,
} from './support/map';
import { button, chip, SEOUL, tab } from './support/phone';

const sortPill = (page, name) => page.getByRole('radio', { name, exact: true });

async function getDirections(page) {
  await button(page, /^(길찾기|Directions)$/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(네이버|Naver)/ })
    .waitFor();
}

/** Each trip's first card can be seen without scrolling, and leads to directions. */
async function setOut(page) {
  await atRest(page);
  expect(await uncovered(cards(page).first())).toEqual([true]);
  await cards(page).first().click();
  await getDirections(page);
}

describe.each([
  [390, 844],
  [320, 568],
])('a newcomer at %d×%d finds', (width, height) => {
  const arrive = (options = {}) => starterMap({ locale: 'ko-KR', viewport: { width, height }, ...options });

  test('a shallow valley with toilets from Suwon', async () => {
    const { page, spots } = await arrive();
    await ask(page, '수원 근처 화장실 있는 얕은 계곡');
    await button(page, '필터 3: 계곡, 수심 1.5m 이하, 화장실').waitFor();
    await tab(page, `전체 ${(await spots('type=valley&maxDepth=1.5&toilet=yes')).length}`).waitFor();
    await firstCard(page).toMatch(/^관악산계곡어린이물놀이장, 2\d km.*수심 0\.6m.*화장실/);
    await markers(page)
      .and(button(page, /^관악산계곡/))
      .waitFor();
    await setOut(page);
  });

  test('the deepest pool near Seoul, then open-water freediving on Jeju', async () => {
    const { page } = await arrive({ geolocation: SEOUL });
    await ask(page, '서울 근처 다이빙풀');
    await sortPill(page, '깊은순').click();
    await firstCard(page).toMatch(/^딥스테이션, \d\d km.*수심 36m/);

    await ask(page, '제주 프리다이빙');
    await toggleFilters(page, '바다');
    await tab(page, '전체 5').waitFor();
    await cardLabels(page).toSatisfy(
      (labels) => labels.length > 0 && labels.every((label) => /바다 · (제주|서귀포)/.test(label)),
    );
    await scrollListTo(page, button(page, /^판포포구, .*·/));
    await button(page, /^판포포구, .*·/).click();
    await getDirections(page);
  });

  test('the snorkeling nearest to a hotel in 애월', async () => {
    const { page } = await arrive();
    await chip(page, '스노클링').click();
    await ask(page, '애월');
    await firstCard(page).toMatch(/^(한담해변|곽지해수욕장)/);
    await atRest(page);
    // The hotel is a little way inland of the township's own place.
    const flag = await page.getByLabel('선택한 위치').boundingBox();
    await holdMap(page, flag.x + flag.width / 2, flag.y + flag.height + 30, button(page, /^제주 애월읍 근처 기준/));
    await firstCard(page).toMatch(/, \d(\.\d)? km, .*제주 애월읍.*스노클링/);
    await setOut(page);
  });

  test('scuba in 고성', async () => {
    const { page } = await arrive();
    await ask(page, '고성 스쿠버');
    await expect.poll(() => chip(page, '스쿠버').isChecked()).toBe(true);
    await cardLabels(page).toSatisfy(
      (labels) => labels.length > 0 && labels.every((label) => /고성.*스쿠버/.test(label)),
    );
    await atRest(page);
    expect(await uncovered(markers(page))).not.toContain(false);
    await setOut(page);
  });

  test('two stops in 가평', async () => {
    const { page } = await arrive();
    await ask(page, '가평 계곡');
    await firstCard(page).toMatch(/계곡 · 가평/);
    await openList(page);
    const first = button(page, /^명지계곡, .*·/);
    await scrollListTo(page, first);
    await first.click();
    const next = button(page, /, [\d.]+ k?m, .*계곡 · 가평/)
      .filter({ visible: true })
      .first();
    await next.waitFor();
    const [second] = (await labelsOf(next))[0].split(',');
    expect(second).not.toBe('명지계곡');
    await next.click();
    await page.getByRole('heading', { name: second }).filter({ visible: true }).first().waitFor();
    await getDirections(page);
  });

  test('a beach near Busan, in English', async () => {
    const { page } = await arrive({ locale: 'en-US' });
    await ask(page, 'beach near busan');
    await button(page, /^From Busan/).waitFor();
    await firstCard(page).toMatch(/Beach.*Sea · .*Busan/);
    await setOut(page);
  });
});
