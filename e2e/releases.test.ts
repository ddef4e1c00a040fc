// To record a release's fixture, once: RECORD_RELEASE=1 npm run test:browser -- releases
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { version } from '../package.json';
import { loadZones } from '../server/src/zones/lists';
import { field, FORMS, writingSite } from './support/forms';
import { ask, cards, filterButton, openList, toggleFilters } from './support/map';
import { button, chip, openPhone, sees, serverForTest, tab } from './support/phone';

const FIXTURES = 'app/test/fixtures';
const PREFIX = 'app-release-';

test.runIf(process.env.RECORD_RELEASE)('records what this release saves', async () => {
  const site = await writingSite();
  const { server, spotId, postId, member } = site;
  await server.updateSpot(spotId, { hasToilet: 'yes', managed: 'yes', cautions: ['current'], usualDepthM: 1 });
  const zone = { name: 'Test zone', kind: 'fatal', ground: null, lat: 37.501, lng: 127.5, radiusM: 30, depthM: null };
  await loadZones(
    server.context,
    ['KCG', 'MOIS'].map((source) => ({ ...zone, year: 2027, source })),
  );
  await member.put(`/favorites/${spotId}`);
  await member.post('/comments', { postId, body: 'A saved comment' });

  const page = await site.phone('/');
  await ask(page, 'valleys near seoul');
  await toggleFilters(page, 'Toilets', 'Favorites');
  await cards(page).first().waitFor();
  await tab(page, 'Board').click();
  await FORMS.post.open(page);
  await field(page, 'Title').fill('An unsent title 🌊');
  await page.goto(`/post/${postId}`);
  await sees(page, 'A saved comment');
  await field(page, 'Write a comment').fill('An unsent comment');

  const saved = async () => (await page.context().storageState({ indexedDB: true })).origins[0];
  for (const text of ['A saved comment', 'An unsent comment', 'Test zone'])
    await expect.poll(async () => JSON.stringify(await saved())).toContain(text);
  const about = `Invented test data, as release ${version} saved it. The token opens nothing.`;
  const fixture = { about, time: server.clock.now(), postId, state: { ...(await saved()), origin: undefined } };
  writeFileSync(`${FIXTURES}/${PREFIX}${version}.json`, `${JSON.stringify(fixture, null, 2)}\n`, { flag: 'wx' });
});

test.each(readdirSync(FIXTURES).filter((name) => name.startsWith(PREFIX)))('%s opens whole offline', async (name) => {
  const { time, postId, state } = JSON.parse(readFileSync(`${FIXTURES}/${name}`, 'utf8'));
  const { url } = await serverForTest();
  const page = await openPhone(url, {
    keepNotice: true,
    storageState: { cookies: [], origins: [{ ...state, origin: url }] },
    async prepare(context) {
      await context.clock.setSystemTime(time);
      await context.routeWebSocket(/./, (socket) => socket.close());
      await context.route('**', (route) =>
        ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
      );
    },
  });
  await openList(page);
  await sees(page, /From Seoul/);
  await filterButton(page).click();
  for (const on of ['Valley', 'Toilets', 'Favorites']) expect(await chip(page, on).isChecked(), on).toBe(true);
  await button(page, 'Close').click();
  await cards(page).first().click();
  for (const fact of ['Strong current', 'Near a fatal-accident zone', 'Usual depth']) await sees(page, fact);

  await page.goto('/board');
  await FORMS.post.open(page);
  expect(await field(page, 'Title').inputValue()).toBe('An unsent title 🌊');
  await page.goto(`/post/${postId}`);
  await sees(page, 'A saved comment');
  expect(await field(page, 'Write a comment').inputValue()).toBe('An unsent comment');
});
