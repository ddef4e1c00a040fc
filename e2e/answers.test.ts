import { describe, expect, test } from 'vitest';
import { addMember } from '../server/test/support/members';
import {
  ask,
  atRest,
  cardLabels,
  cards,
  filterButton,
  firstCard,
  foldList,
  holdMap,
  labelsOf,
  mapInSight,
  markers,
  openList,
  savedCamera,
  scrollListTo,
  spotsOnMap,
  starterMap,
  toggleFilters,
  uncovered,
} from './support/map';
import { openPhoneAs } from './support/members';
import { button, chip, openPhone, sees, SEOUL, serverForTest, tab } from './support/phone';

const KOREAN = { locale: 'ko-KR' };
const SMALL = { viewport: { width: 320, height: 568 } };
const pin = (page, name) => markers(page).and(button(page, new RegExp(`^${name}`)));
const field = (page) => expect.poll(() => page.getByRole('textbox').inputValue());
const kilometres = (labels) => labels.map((label) => Number(/([\d.]+) km/.exec(label)?.[1] ?? 0));
const ascending = (numbers) => [...numbers].sort((a, b) => a - b);

describe('the first screen', () => {
  test.each([{}, SMALL])('opens around the user with the nearest spot, but only once', async (size) => {
    const { page } = await starterMap({ ...KOREAN, ...size, geolocation: SEOUL });
    await firstCard(page).toMatch(/^수성동계곡, 2\.2 km/);
    await atRest(page);
    expect(await uncovered(cards(page).first())).toEqual([true]);
    const [dot, sight] = [await page.getByLabel('내 위치', { exact: true }).boundingBox(), await mapInSight(page)];
    expect(dot.y + dot.height / 2).toBeGreaterThan(sight.top);
    expect(dot.y + dot.height / 2).toBeLessThan(sight.bottom);

    await foldList(page);
    await button(page, '축소').click();
    await atRest(page);
    const camera = await savedCamera(page);
    await page.reload();
    await firstCard(page).toMatch(/^수성동계곡/);
    await atRest(page);
    expect(await savedCamera(page)).toEqual(camera);
  });
});

describe('the answer stays in sight', () => {
  test('"Show on map" puts the pin in the middle of what the sheet leaves, even if the filter excludes it', async () => {
    const { page } = await starterMap({ ...KOREAN, geolocation: SEOUL });
    await chip(page, '프리다이빙').click();
    await ask(page, '협재해수욕장');
    await button(page, '지도에서 보기').click();
    await atRest(page);
    const [at, sight] = [await pin(page, '협재해수욕장').boundingBox(), await mapInSight(page)];
    expect(Math.abs(at.x + at.width / 2 - 195)).toBeLessThan(4);
    // A highlighted pin stands on its place.
    expect(Math.abs(at.y + at.height / 2 - (sight.top + sight.bottom) / 2)).toBeLessThan(30);
    expect(await chip(page, '프리다이빙').isChecked()).toBe(true);

    await chip(page, '스쿠버').click();
    await pin(page, '협재해수욕장').waitFor({ state: 'detached' });
  });

  test('a spot that was visited from its card has a named pin of its own on the way back', async () => {
    const { page } = await starterMap(KOREAN);
    await openList(page);
    const [name] = (await labelsOf(cards(page)))[0].split(',');
    await cards(page).first().click();
    await button(page, '뒤로').click();
    await pin(page, name).waitFor();
    await page.locator('.leaflet-marker-pane').getByText(name).waitFor();
  });

  test.each([{}, SMALL])("a search's matches are all framed, with the list open or folded", async (size) => {
    const { page, spots } = await starterMap({ ...KOREAN, ...size });
    const total = (await spots('activity=snorkel&bbox=126,33,127,34.1')).length;
    await ask(page, '제주 스노클링');
    for (const move of [openList, foldList, openList]) {
      await move(page);
      await expect.poll(() => spotsOnMap(page)).toBe(total);
      expect(await uncovered(markers(page))).not.toContain(false);
    }
  });

  test('on a small phone offline, nothing covers SOS or the first card', async () => {
    const { page } = await starterMap(SMALL);
    await chip(page, 'Freediving').click();
    await page.context().setOffline(true);
    await sees(page, /^Offline/);
    await openList(page);
    // Focus on a card below the screen must scroll the list, and not the sheet.
    await cards(page).nth(3).focus();
    await cards(page)
      .first()
      .evaluate((card) => card.closest('[role=group]').scrollTo(0, 0));
    const [card, sos, line] = await Promise.all(
      [cards(page).first(), button(page, 'SOS'), page.getByText(/^Offline/)].map((part) => part.boundingBox()),
    );
    expect(card.y + card.height).toBeLessThanOrEqual((await tab(page, 'Map').boundingBox()).y);
    expect(line.y + line.height).toBeLessThan(sos.y);
    expect(sos.y + sos.height).toBeLessThan((await mapInSight(page)).bottom);
  });
});

describe('the field says what narrows the map', () => {
  test('after Clear, after other words, and after an undo', async () => {
    const { page } = await starterMap(KOREAN);
    await ask(page, '제주 스노클링');
    await page.getByRole('textbox').fill('가평');
    await page.keyboard.press('Escape');
    await field(page).toBe('제주 스노클링');
    await button(page, '필터 초기화').click();
    await field(page).toBe('');

    await chip(page, '물놀이').click();
    await ask(page, '수원 근처 얕은 계곡');
    await button(page, '필터 2: 계곡, 수심 1.5m 이하').waitFor();
    await button(page, '검색어 지우기').click();
    await button(page, '필터').waitFor();
    await tab(page, '전체 1088').waitFor();
  });
});

describe("the list's origin", () => {
  test('with location refused, a named place orders the whole country, also after a restart', async () => {
    const { page } = await starterMap(KOREAN);
    await openList(page);
    await sees(page, /지역을 검색하거나/);
    await ask(page, '대전');
    await chip(page, '스노클링').click();
    await page.reload();
    await tab(page, '전체 84').click();
    await sees(page, /^대전.* 기준$/);
    const distances = kilometres(await labelsOf(cards(page)));
    expect(distances[0]).toBeGreaterThan(50);
    expect(distances).toEqual(ascending(distances));
  });

  test('a long press measures from there, and one tap returns to the user', async () => {
    const { page } = await starterMap({ geolocation: SEOUL });
    await firstCard(page).toMatch(/Suseongdong Valley.* 2\.2 km|2\.2 km.*Suseongdong/);
    await atRest(page);
    const fromThere = button(page, /^From near .*Measure from me$/);
    await holdMap(page, 280, 125, fromThere);
    await firstCard(page).not.toMatch(/Suseongdong/);
    await fromThere.click();
    await sees(page, 'Straight line from you');
    await firstCard(page).toMatch(/Suseongdong/);
  });
});

test('certain matches come first, then those that may match, each saying what is unknown', async () => {
  const { page, spots } = await starterMap(KOREAN);
  await ask(page, '수원');
  await toggleFilters(page, '계곡', '1.5m 이하', '주차 가능');
  await tab(page, `전체 ${(await spots('type=valley&maxDepth=1.5&parking=yes')).length}`).waitFor();
  await cardLabels(page).not.toContainEqual(expect.stringContaining('정보 없음'));
  expect(await spotsOnMap(page)).toBeLessThan(3);

  const group = button(page, /^맞을 수도 있는 곳 \(\d+\)/);
  await scrollListTo(page, group);
  const before = await labelsOf(markers(page));
  await group.click();
  const unsure = async () => (await labelsOf(cards(page))).filter((label) => label.includes('정보 없음'));
  await expect.poll(unsure).toContainEqual(expect.stringMatching(/^관악산계곡.*수심 0\.6m.*, 주차 정보 없음$/));
  const distances = kilometres(await unsure());
  expect(distances).toEqual(ascending(distances));
  await expect.poll(() => markers(page).count()).toBeGreaterThan(before.length);
  await group.click();
  await expect.poll(() => labelsOf(markers(page))).toEqual(before);
});

test.each([{}, SMALL])('no name is written under the buttons or the credits', async (screen) => {
  const { page } = await starterMap({ ...screen, geolocation: SEOUL });
  await ask(page, 'pools near seongnam');
  await atRest(page);
  const boxesOf = (locator) => locator.evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
  const controls = await boxesOf(
    button(page, /^(SOS|Zoom in|Zoom out|Add a spot)$/).or(page.locator('.leaflet-control')),
  );
  const names = () => boxesOf(page.locator('.leaflet-placeNames-pane span'));
  const meet = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  expect(controls.length).toBeGreaterThan(3);
  await expect.poll(async () => (await names()).length).toBeGreaterThan(5);
  await expect
    .poll(async () => (await names()).filter((name) => controls.some((over) => meet(name, over))))
    .toEqual([]);
});

test('when no match is certain, those that may match are listed and framed at once, under their brief names', async () => {
  const server = await serverForTest();
  await server.addSpots([
    { name: '솔밭해변 (옛 모래밭)', type: 'sea', lat: 33.5, lng: 126.5, depthM: null },
    { name: '먼계곡', type: 'valley', lat: 37.8, lng: 127.5 },
  ]);
  const page = await openPhone(server.url, KOREAN);
  await pin(page, '먼계곡').waitFor();
  await ask(page, '얕은 바다');
  await firstCard(page).toMatch(/^솔밭해변.*정보 없음/);
  await expect.poll(async () => (await savedCamera(page)).zoom).toBeGreaterThan(11);
  await page.locator('.leaflet-marker-pane').getByText('솔밭해변', { exact: true }).waitFor();
});

test('favorites that cannot be loaded are not passed off as none, and a retry brings them', async () => {
  const server = await serverForTest();
  const [loved] = await server.addSpots([
    { name: 'Loved', lat: 36, lng: 128 },
    { lat: 37, lng: 127.5 },
  ]);
  const member = await addMember(server);
  await member.put(`/favorites/${loved.id}`);
  server.faults.refuse(403, '/favorites');
  const page = await openPhoneAs(server.url, member);
  await filterButton(page).click();
  await chip(page, 'Favorites').click();
  await page.getByRole('dialog').getByText('Your favorites could not be loaded').waitFor();
  await button(page, 'Done').click();
  await tab(page, 'All').waitFor();
  expect(await page.getByText('No spot matches').count()).toBe(0);

  server.faults.clear();
  await button(page, 'Your favorites could not be loaded. Try again').click();
  await tab(page, 'All 1').waitFor();
});
