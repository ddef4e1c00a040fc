import { expect, test } from 'vitest';
import { markers, settled } from './support/map';
import { chip, openPhone, serverForTest } from './support/phone';

const GAPYEONG = { lat: 37.78, lng: 127.47, zoom: 10 };
const LINES = /landCuts/;

async function openAt(camera, prepare = undefined) {
  const { url } = await serverForTest({ starterSpots: true });
  const localStorage = [{ name: 'finder', value: JSON.stringify({ version: 2, state: { camera } }) }];
  const page = await openPhone(url, {
    prepare,
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
  });
  await markers(page).first().waitFor();
  return page;
}

/** How many of the tiles' pixels have the colour of a river. */
const riverPixels = (page) =>
  page.evaluate(() => {
    let count = 0;
    for (const tile of document.querySelectorAll('.leaflet-tile canvas')) {
      const pixels = new Uint32Array(tile.getContext('2d').getImageData(0, 0, tile.width, tile.height).data.buffer);
      for (const pixel of pixels) if (pixel === 0xffeed0a5) count++;
    }
    return count;
  });

test('markers and names do not wait for the lines, which come when the signal is back', async () => {
  let refused = 0;
  const page = await openAt(GAPYEONG, (context) =>
    context.route(LINES, (route) => route.abort().then(() => refused++)),
  );
  await page
    .locator('.leaflet-placeNames-pane')
    .getByText(/-myeon$/)
    .first()
    .waitFor();
  await expect.poll(() => refused).toBeGreaterThan(0);
  expect(await riverPixels(page)).toBeLessThan(10);

  await page.context().unroute(LINES);
  await expect
    .poll(async () => {
      await page.evaluate(() => dispatchEvent(new Event('online')));
      return riverPixels(page);
    })
    .toBeGreaterThan(500);
});

test('no place name overprints a marker or its name, also after the filter changes', async () => {
  const page = await openAt({ ...GAPYEONG, zoom: 10.6 });
  const overprinted = () =>
    page.evaluate(() => {
      const boxOfText = (element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        return range.getBoundingClientRect();
      };
      const faces = [...document.querySelectorAll('.leaflet-marker-pane [dir=auto]')].map(boxOfText);
      const names = [...document.querySelectorAll('.leaflet-placeNames-pane span')];
      if (faces.length === 0 || names.length === 0) return ['nothing is drawn'];
      const meet = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom - 2 && b.top < a.bottom - 2;
      return names.filter((name) => faces.some((face) => meet(boxOfText(name), face))).map((name) => name.textContent);
    });
  await expect.poll(overprinted).toEqual([]);
  await chip(page, 'Freediving').click();
  await settled(page);
  await expect.poll(overprinted).toEqual([]);
});
