import { describe, expect, test } from 'vitest';
import {
  atRest,
  cards,
  drag,
  filterButton,
  foldList,
  labelsOf,
  markers,
  openList,
  savedCamera,
  settled,
  spotsInArea,
  spotsOnMap,
  starterMap,
  syncUntil,
  toggleFilters,
} from './support/map';
import { accessFaults, button, chip, openPhone, sees, SEOUL, serverForTest, tab } from './support/phone';

const STARTER_SPOTS = 1186;
const onMap = (page) => expect.poll(() => spotsOnMap(page));
const scroller = (page) => page.getByRole('group', { name: 'List of spots' });

describe('the filter', () => {
  test('each chip gives the published count, and neither filtering nor panning makes a request', async () => {
    const { page } = await starterMap();
    await button(page, 'Zoom out').click();
    await onMap(page).toBe(STARTER_SPOTS);
    // The danger zones follow the first markers.
    await page.waitForFunction(() => performance.getEntriesByName(`${location.origin}/zones`).length > 0);
    await page.waitForLoadState('networkidle');
    // The 30-second poll is not caused by a tap, so it is held still.
    await page.evaluate(() => Array.from({ length: 2000 }, (_, id) => clearInterval(id)));
    const requests = [];
    page.on('request', (request) => requests.push(request.url()));

    for (const [name, count] of Object.entries({ Snorkeling: 84, Freediving: 50, Scuba: 88, 'Water play': 1088 })) {
      const box = await chip(page, `${name}, ${count}`).boundingBox();
      expect(box.x + box.width).toBeLessThan(390);
      await chip(page, name).click();
      await onMap(page).toBe(count);
      await tab(page, `All ${count}`).waitFor();
      await button(page, 'Clear filters').click();
    }
    await button(page, 'Zoom in').click();
    await settled(page);
    await drag(page, [120, 560], [60, -90]);
    expect(await spotsInArea(page)).toBeLessThan(STARTER_SPOTS);
    expect(await spotsOnMap(page)).toBe(await spotsInArea(page));
    expect(requests).toEqual([]);
  });

  test.each([
    ['ko-KR', 320],
    ['en-US', 320],
    ['en-US', 390],
  ])('in %s at %d wide the four activities show whole, on one row', async (locale, width) => {
    const { page } = await starterMap({ locale, viewport: { width, height: 568 } });
    const chips = await page.getByRole('checkbox').evaluateAll((all) =>
      all.map((one) => {
        const { top, right } = one.getBoundingClientRect();
        const isCut = [...one.querySelectorAll('div')].some((part) => part.scrollWidth > part.clientWidth + 1);
        return { top, isCut: isCut || right > innerWidth };
      }),
    );
    expect(chips).toEqual(Array(4).fill({ top: chips[0].top, isCut: false }));
  });

  test('groups combine, the sheet counts as they do, and an empty result offers the way out', async () => {
    const { page, spots } = await starterMap();
    await chip(page, 'Snorkeling').click();
    await chip(page, 'Scuba').click();
    await button(page, 'Zoom out').click();
    await onMap(page).toBe((await spots('activity=snorkel,scuba')).length);
    await button(page, 'Clear filters').click();

    await filterButton(page).click();
    let query = '';
    const conditions = {
      Valley: 'type=valley',
      'up to 1.5 m': 'maxDepth=1.5',
      Toilets: 'toilet=yes',
      Managed: 'managed=yes',
    };
    for (const [name, parameter] of Object.entries(conditions)) {
      await chip(page, name).click();
      await button(page, `Show results (${(await spots((query += `&${parameter}`))).length})`).waitFor();
    }
    await button(page, /^Show results/).click();
    await button(page, 'Filter 4: Valley, Depth up to 1.5 m, Toilets, Managed area').waitFor();
    await button(page, 'Remove Depth up to 1.5 m').click();
    await tab(page, `All ${(await spots('type=valley&toilet=yes&managed=yes')).length}`).waitFor();
    await button(page, 'Clear filters').click();
    await foldList(page);

    await chip(page, 'Freediving').click();
    await toggleFilters(page, 'Valley');
    await onMap(page).toBe(0);
    await chip(page, 'Freediving, 0').waitFor();
    await button(page, /^No spot matches these filters/).click();
    await tab(page, `All ${STARTER_SPOTS}`).waitFor();
  });

  test('with no match in view it names the nearest, and goes there on a tap', async () => {
    const { page } = await starterMap({ geolocation: { latitude: 33.45, longitude: 126.55 } });
    await atRest(page);
    await toggleFilters(page, 'Diving pool', '20 m or more');
    await button(page, /^No match in this area\. Nearest: .+, \d+ km from here/).click();
    await markers(page)
      .and(button(page, /Diving pool$/))
      .waitFor();
  });
});

describe('the map', () => {
  test('taps on clusters lead to a pin, and going back or reopening finds everything as it was', async () => {
    const { page } = await starterMap();
    await chip(page, 'Water play').click();
    const pin = markers(page).and(button(page, /, (Valley|Sea)$/));
    await button(page, /^\d{2,3} spots here/)
      .nth(2)
      .click();
    await settled(page);
    expect(await spotsOnMap(page)).toBe(await spotsInArea(page));
    await openList(page);
    await scroller(page).evaluate((list) => (list.scrollTop = 400));
    await page.waitForTimeout(300);
    const [camera, labels] = [await savedCamera(page), await labelsOf(markers(page))];

    await pin.first().press('Enter');
    await button(page, 'Directions').waitFor();
    await button(page, 'Back').click();
    await settled(page);
    expect(await savedCamera(page)).toEqual(camera);
    expect((await labelsOf(markers(page))).sort()).toEqual(labels.sort());
    expect(await scroller(page).evaluate((list) => list.scrollTop)).toBe(400);

    await page.reload();
    await expect
      .poll(() => labelsOf(markers(page)))
      .toEqual(expect.arrayContaining(labels.filter((label) => !/here/.test(label))));
    expect(await savedCamera(page)).toEqual(camera);
    expect(await chip(page, 'Water play').isChecked()).toBe(true);
  });

  test('32 spots at one point are listed, the last row can be reached, and a new one joins them', async () => {
    const server = await serverForTest();
    await server.addSpots(
      Array.from({ length: 32 }, (_, index) => ({ name: `Stacked ${index + 10}`, lat: 37.6, lng: 127.5 })),
    );
    const page = await openPhone(server.url);
    await button(page, '32 spots here').click();
    await tab(page, 'At this point').waitFor();
    await atRest(page);

    await server.addSpots([{ name: 'Stacked 99', lat: 37.6, lng: 127.5 }]);
    await syncUntil(page, button(page, '33 spots here'));
    await page.mouse.move(200, 650);
    const last = button(page, /^Stacked 99/);
    await expect
      .poll(
        async () => {
          await page.mouse.wheel(0, 900);
          const box = (await last.count()) ? await last.boundingBox() : null;
          return box !== null && box.y + box.height <= 844 - 56;
        },
        { timeout: 40_000, interval: 250 },
      )
      .toBe(true);

    const before = await button(page, '33 spots here').boundingBox();
    await drag(page, [260, 160], [-60, 0]);
    expect((await button(page, '33 spots here').boundingBox()).x).toBeLessThan(before.x - 40);
    expect((await tab(page, 'At this point').boundingBox()).y).toBeLessThan(520);
  });

  test("a spot's name stays text on its pin, card and page", async () => {
    const server = await serverForTest();
    const name = '<img src=x onerror=alert(1)>';
    await server.addSpots([{ name, hazards: '<b>rocks</b>' }]);
    const page = await openPhone(server.url);
    await page
      .locator('.leaflet-marker-pane')
      .getByText(/<img src/i)
      .waitFor();
    await markers(page).click();
    await sees(page, '<b>rocks</b>');
    await sees(page, name);
    expect(await page.locator('img[src=x], b').count()).toBe(0);
  });

  test('a first start with no server says so, and recovers on a tap', async () => {
    const server = await serverForTest({ starterSpots: true });
    const page = await openPhone(server.url, {
      prepare: (context) => context.route('**/catalogue*', (route) => route.fulfill({ status: 503 })),
    });
    const retry = button(page, /^The spots could not be loaded/);
    await retry.waitFor();
    await page.context().unroute('**/catalogue*');
    await retry.click();
    await tab(page, `All ${STARTER_SPOTS}`).waitFor();
  });
});

describe('the list', () => {
  test('it is nearest first and says where from, also with the map elsewhere', async () => {
    const { page } = await starterMap({ geolocation: SEOUL });
    await page.getByRole('textbox').fill('협재해수욕장');
    await page.keyboard.press('Enter');
    await button(page, 'Back').click();
    await tab(page, /^In this area/).click();
    await sees(page, 'Straight line from you');
    await sees(page, /^near .*Seoul$/);
    await expect.poll(async () => (await labelsOf(cards(page)))[0]).toMatch(/, 4\d\d km/);
    await tab(page, /^Near me/).click();
    await expect.poll(async () => (await labelsOf(cards(page)))[0]).toMatch(/Seoul/);
    const distances = (await labelsOf(cards(page))).map((label) => Number(/([\d.]+) km/.exec(label)[1]));
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
  });

  test.each([
    ['denied', {}, 'Location permission is denied'],
    [
      'never answered',
      {
        geolocation: SEOUL,
        prepare: (context) => context.addInitScript('navigator.geolocation.getCurrentPosition = () => {}'),
      },
      'Still waiting for your location',
    ],
    [
      'switched off',
      {
        geolocation: SEOUL,
        prepare: (context) =>
          context.addInitScript('navigator.geolocation.getCurrentPosition = (_, fail) => fail({ code: 2 })'),
      },
      'Location is switched off',
    ],
  ])('with location %s it is sorted by name under a banner', async (_, options, banner) => {
    const { page } = await starterMap(options);
    await openList(page);
    await sees(page, banner);
    const names = (await labelsOf(cards(page))).map((label) => label.split(',')[0].toLowerCase());
    expect(names.length).toBeGreaterThan(3);
    expect(names).toEqual([...names].sort());
  });

  test('from 900 wide it is a side panel, and a spot is a centred column', async () => {
    const { page } = await starterMap({ viewport: { width: 1280, height: 800 } });
    const card = await cards(page).first().boundingBox();
    expect(card.x + card.width).toBeLessThan(400);
    await cards(page).first().click();
    expect((await button(page, 'Directions').boundingBox()).x).toBeGreaterThan(320);
  });
});

test.each([
  ['light', 390, 844],
  ['dark', 390, 844],
  ['light', 320, 568],
])('the map, filter, list and detail have no access fault in %s at %d wide', async (colorScheme, width, height) => {
  const { page } = await starterMap({ colorScheme, viewport: { width, height }, geolocation: SEOUL });
  await chip(page, 'Scuba').click();
  expect(await accessFaults(page)).toEqual([]);
  await filterButton(page).click();
  await chip(page, 'Parking').click();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, /^Show results/).click();
  await atRest(page);
  expect(await accessFaults(page)).toEqual([]);
  await cards(page).first().press('Enter');
  await button(page, 'Directions').waitFor();
  expect(await accessFaults(page)).toEqual([]);
});
