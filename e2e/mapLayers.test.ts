import { expect, test } from 'vitest';
import { markers, savedCamera, settled } from './support/map';
import { accessFaults, button, openPhone, sees, serverForTest } from './support/phone';

/** Opens the starter spots with the map left at `camera`. */
async function mapAt(camera, options = {}) {
  const server = await serverForTest({ starterSpots: true });
  const page = await openPhone(server.url, options);
  await markers(page).first().waitFor();
  await button(page, 'Zoom in').click();
  await expect.poll(() => savedCamera(page)).toBeTruthy();
  await settled(page);
  const goTo = async (next) => {
    await page.evaluate((wanted) => {
      const saved = JSON.parse(localStorage.getItem('finder'));
      localStorage.setItem('finder', JSON.stringify({ ...saved, state: { ...saved.state, camera: wanted } }));
    }, next);
    await page.reload();
    await markers(page).first().waitFor({ state: 'attached' });
  };
  await goTo(camera);
  return { server, page, goTo };
}

/** The texts, of the markers' names and the land's, that touch another or a marker's face, or are cut short. */
const overprinted = (page) =>
  page.evaluate(() => {
    const texts = [...document.querySelectorAll('.leaflet-map-pane *')].filter(
      (element) => element.childElementCount === 0 && /\p{L}/u.test(element.textContent),
    );
    const faces = [...document.querySelectorAll('.leaflet-marker-pane [role=button] [aria-hidden]:first-child')].filter(
      (element) => element.parentElement.parentElement.role === 'button',
    );
    const touch = (a, b) =>
      a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom - 1 && b.top < a.bottom - 1;
    const clashes = (text) =>
      [...texts, ...faces].some(
        (other) => other !== text && touch(text.getBoundingClientRect(), other.getBoundingClientRect()),
      );
    return { named: texts.length, clashing: texts.filter(clashes).map((text) => text.textContent) };
  });

test('no name overprints another or a marker, in the valleys or on the coast', async () => {
  const { page, goTo } = await mapAt({ lat: 37.85, lng: 127.45, zoom: 10 });
  for (const next of [{ lat: 38.2, lng: 128.5, zoom: 10.7 }, { lat: 33.3, lng: 126.5, zoom: 9.2 }, null]) {
    await expect.poll(() => overprinted(page)).toEqual({ named: expect.toSatisfy((named) => named > 5), clashing: [] });
    if (next) await goTo(next);
  }
});

test('a tap on a danger zone says what it is, and a tap just beside a pin in one opens the spot', async () => {
  const { server, page, goTo } = await mapAt({ lat: 33.3, lng: 126.5, zoom: 9.2 });
  const { zones } = (await server.get('/zones')).body;
  const zone = zones.find(({ kind, radiusM }) => kind === 'noEntry' && radiusM > 150);
  await server.addSpots([{ name: 'Test Cove', lat: zone.lat, lng: zone.lng }]);
  await goTo({ lat: zone.lat, lng: zone.lng, zoom: 16 });
  const { x, y, width, height } = await markers(page)
    .and(button(page, /^Test Cove/))
    .boundingBox();
  const [middleX, middleY] = [x + width / 2, y + height / 2];

  await page.locator('.leaflet-overlay-pane path').first().waitFor();
  await page.mouse.click(middleX - 50, middleY - 30);
  for (const text of [zone.name, 'No-entry zone', 'Korea Coast Guard, 2023']) await sees(page, text);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Close').click();

  await page.mouse.click(middleX - 19, middleY);
  await page.getByRole('heading', { name: 'Test Cove' }).first().waitFor();
});
