import { describe, expect, test } from 'vitest';
import { accounts } from '../app/locales/accounts';
import { board } from '../app/locales/board';
import { common } from '../app/locales/common';
import { map } from '../app/locales/map';
import { moderation } from '../app/locales/moderation';
import { reviews } from '../app/locales/reviews';
import { spot as spotWords } from '../app/locales/spot';
import { enlargeText, textFaults } from './support/largeText';
import { livedInServer, NOON } from './support/livedIn';
import { cards, drag, filterButton, foldList, markers, openList, settled } from './support/map';
import { openPhoneAs } from './support/members';
import { accessFaults, button, screenshot, sees, tab } from './support/phone';

const PHONE = { width: 390, height: 844 };
const LOOKS = [
  { name: 'korean', language: 'ko', colorScheme: 'dark', viewport: PHONE, scale: 1 },
  { name: 'english', language: 'en', colorScheme: 'light', viewport: PHONE, scale: 1 },
  { name: 'large', language: 'en', colorScheme: 'light', viewport: { width: 320, height: 568 }, scale: 2 },
] as const;

describe.each(LOOKS)('every screen, $name', ({ name, language, colorScheme, viewport, scale }) => {
  const { screens, tabs, back, close } = common[language];

  async function begin(path: (spotId: string) => string) {
    const { server, operator, spot } = await livedInServer();
    const page = await openPhoneAs(server.url, operator, {
      path: path(spot.id),
      keepNotice: true,
      locale: language,
      colorScheme,
      viewport,
      geolocation: { latitude: 37.75, longitude: 128.87 },
      prepare: async (context) => {
        await context.clock.install({ time: NOON });
        if (scale > 1) await enlargeText(context, scale);
      },
    });
    const press = (label: string | RegExp) => button(page, label).first().click();
    async function check(screen: string, shows?: string | RegExp) {
      if (shows) await sees(page, shows);
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
      // The list sheet may still be sliding into place.
      await expect.poll(() => textFaults(page), { message: screen, timeout: 5000 }).toEqual([]);
      await screenshot(page, `every-${name}-${screen}`);
      expect.soft(await accessFaults(page), screen).toEqual([]);
    }
    async function visit(label: string | RegExp, screen: string, shows?: string | RegExp) {
      await press(label);
      await check(screen, shows);
      await press(back);
    }
    return { page, press, check, visit };
  }

  test('the map, the board and chat', async () => {
    const { page, press, check, visit } = await begin(() => '/');
    const words = map[language];
    await markers(page).first().waitFor();
    await check('Map-first');
    await press(/^(Got it|확인)$/);
    await check('Map');
    await visit(words.sos, 'Sos', '37.75000');
    await visit(words.addSpot, 'AddSpot');
    await foldList(page);
    await press(words.locate);
    await settled(page);
    await check('Map-near');
    await openList(page);
    await cards(page).first().waitFor();
    await check('Map-half');
    const head = (await button(page, words.list.fold).boundingBox())!;
    await drag(page, [viewport.width / 2, head.y - 6], [0, -head.y + 60]);
    await page.waitForTimeout(600);
    await check('Map-full');
    await filterButton(page).click();
    await check('Map-filter');
    await press(close);
    await press(words.list.fold);
    await page.locator('input[enterkeyhint=search]').fill('달빛');
    await check('Map-search', '달빛소 계곡');

    await tab(page, tabs.Board).click();
    await check('Board', '주말 시야');
    await visit(board[language].write, 'WritePost');
    await visit(/주말 시야/, 'Post', '수온은');
    await tab(page, tabs.Chat).click();
    await check('Chat', 'on my way');
  });

  test('a spot, its tabs and its forms', async () => {
    const { page, press, check, visit } = await begin((id) => `/spot/${id}`);
    const words = spotWords[language];
    await check('Spot', '물살이');
    await press(/^(Open photo 1|.*사진.*1)/);
    await check('Viewer');
    await press(close);
    await press(words.directions);
    await check('Spot-directions');
    await press(close);
    await visit(words.reportHeadcount, 'Headcount');
    await visit(words.reserve, 'Reserve', /16:00/);
    await visit(words.requestEdit, 'RequestEdit');
    const shown = { info: '물살이', weather: '°C', posts: '주말 시야', reviews: 'Come early' };
    for (const [key, shows] of Object.entries(shown) as [keyof typeof shown, string][]) {
      await tab(page, words.tabs[key]).click();
      await sees(page, shows);
      await tab(page, words.tabs[key]).evaluate((element) => element.scrollIntoView());
      await check(`Spot-${key}`);
    }
    await visit(reviews[language].write, 'WriteReview');
  });

  test('My and all that it leads to', async () => {
    const { page, press, check, visit } = await begin(() => '/my');
    await check('My', '물놀이지기');
    for (const screen of ['Favorites', 'MySpots', 'MyReservations', 'MyEdits'] as const)
      await visit(screens[screen], screen, /달빛소|Dalbitso/);
    await visit(screens.MyPosts, 'MyPosts', '주말 시야');
    await visit(screens.MyReviews, 'MyReviews');
    await visit(screens.MyComments, 'MyComments');
    await visit(screens.Blocks, 'Blocks', '광고쟁이');

    const tools = moderation[language].console.tabs;
    await press(new RegExp(`^${screens.Console}`));
    await check('Console', '직접 재');
    await tab(page, tools.queue).click();
    await check('Console-queue', 'Cheap fins');
    await tab(page, tools.suspended).click();
    await check('Console-suspended');
    await tab(page, tools.badges).click();
    await check('Console-badges');
    await press(back);

    await press(screens.Settings);
    await check('Settings');
    await visit(screens.Credits, 'Credits');
    await press(accounts[language].settings.signOut);
    await press(back);
    await check('My-guest');
    await press(accounts[language].signIn);
    await check('SignIn');
  });
});
