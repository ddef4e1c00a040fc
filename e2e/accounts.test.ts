import { seoulClock } from '@waterspot/core/seoulTime';
import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { startSession } from '../server/src/accounts/sessions';
import { grantOperator } from '../server/src/accounts/users';
import { addMember } from '../server/test/support/members';
import type { TestServer } from '../server/test/support/server';
import { markers } from './support/map';
import { openPhoneAs } from './support/members';
import { accessFaults, button, openPhone, screenshot, sees, serverForTest } from './support/phone';

const THIS_YEAR = seoulClock(Date.now()).year;

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const favorite = (page: Page) => page.getByLabel('Favorite', { exact: true });
const rowsOf = (server: TestServer, table: 'users' | 'sessions' | 'favorites') =>
  server.context.db.selectFrom(table).selectAll().execute();

async function enterTrial(page: Page) {
  await button(page, 'Sign in with Kakao').click();
  await sees(page, 'Trial sign-in');
  await field(page, 'Trial name').fill('mina');
  await button(page, 'Continue').click();
}

async function signUp(page: Page, birthYear = 1990, nickname = 'Otter') {
  await field(page, 'Birth year').fill(String(birthYear));
  await field(page, 'Nickname').fill(nickname);
  await button(page, 'Sign up').click();
}

async function openSignIn(server: TestServer) {
  const page = await openPhone(server.url, { path: '/my' });
  await button(page, 'Sign In').click();
  return page;
}

it('Acceptance 1: Guest browsing', async () => {
  const server = await serverForTest();
  await server.addSpots([{ name: '용추계곡', hazards: 'Deep pool under the falls' }]);
  const page = await openPhone(server.url);
  await markers(page).first().click();
  await sees(page, 'Deep pool under the falls');
  await favorite(page).click();
  await button(page, 'Sign in with Apple').waitFor();
  expect(await page.getByRole('button', { name: /^Sign in with/ }).count()).toBe(3);
});

it('Acceptance 11: Age gate', async () => {
  const server = await serverForTest();
  const page = await openSignIn(server);
  await enterTrial(page);
  await signUp(page, THIS_YEAR - 13);
  await sees(page, 'No account was made');
  expect(await accessFaults(page)).toEqual([]);
  expect(await rowsOf(server, 'users')).toEqual([]);
  await button(page, 'Go on as a guest').click();
  await button(page, 'Sign In').waitFor();
});

it('asks about the birthday at 14, and for another nickname when it is taken', async () => {
  const server = await serverForTest();
  await addMember(server, { nickname: 'otter' });
  const page = await openSignIn(server);
  await enterTrial(page);
  await signUp(page, 9190, 'Ot\u200bter');
  await sees(page, `It must be ${THIS_YEAR} or less.`);
  await sees(page, 'Use only visible characters');
  await signUp(page, THIS_YEAR - 14);
  await sees(page, 'Choose an answer.');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await button(page, 'Sign up').click();
  await sees(page, 'That nickname is taken');
  await field(page, 'Nickname').fill('Seal');
  await button(page, 'Sign up').click();
  await sees(page, 'Kakao account');
  await page.reload();
  await sees(page, 'Seal');
});

it("goes on with a guest's action after signing in", async () => {
  const server = await serverForTest();
  const [spot] = await server.addSpots([{}]);
  const page = await openPhone(server.url, { path: `/spot/${spot!.id}` });
  await favorite(page).click();
  await enterTrial(page);
  await signUp(page);
  await expect.poll(() => rowsOf(server, 'favorites'), { timeout: 20_000 }).toMatchObject([{ spotId: spot!.id }]);
});

it('drops the action when the guest backs out', async () => {
  const server = await serverForTest();
  const [spot] = await server.addSpots([{}]);
  const page = await openPhone(server.url, { path: `/spot/${spot!.id}` });
  await favorite(page).click();
  await button(page, 'Go on as a guest').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'My', exact: true }).click();
  await button(page, 'Sign In').click();
  await enterTrial(page);
  await signUp(page);
  await sees(page, 'Kakao account');
  await page.waitForLoadState('networkidle');
  expect(await rowsOf(server, 'favorites')).toEqual([]);
});

it('stays a guest and says why when the server is slow, unreachable or refusing', async () => {
  const server = await serverForTest();
  const page = await openSignIn(server);
  server.faults.delay(17_000, '/auth');
  await enterTrial(page);
  await page.locator('[aria-busy=true]').waitFor();
  await page.getByText('took too long').waitFor({ timeout: 40_000 });

  server.faults.clear();
  server.faults.offline('/auth');
  await button(page, 'Try again').click();
  await sees(page, 'You are offline');

  server.faults.clear();
  server.faults.refuse(403, '/auth');
  await button(page, 'Try again').click();
  await sees(page, 'You are not allowed');
  expect(await page.evaluate(() => localStorage.getItem('session'))).toBeNull();

  server.faults.clear();
  await button(page, 'Try again').click();
  await field(page, 'Birth year').waitFor();
}, 120_000);

it('offers no trial sign-in under `serve`', async () => {
  const page = await openSignIn(await serverForTest({ trial: false }));
  await button(page, 'Sign in with Google').click();
  await sees(page, 'Signing in works in the phone app');
});

it('shows a new role, keeps the session offline, and signs out', async () => {
  const server = await serverForTest();
  const page = await openPhoneAs(server.url, await addMember(server, { nickname: 'otter' }), { path: '/my' });
  await button(page, 'My posts').waitFor();
  expect(await button(page, 'Operator Console').count()).toBe(0);
  await grantOperator(server.context.db, 'otter');
  await page.reload();
  await button(page, 'Operator Console').waitFor();

  server.faults.offline();
  await page.reload();
  await button(page, 'Operator Console').waitFor();
  server.faults.clear();

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect.poll(() => rowsOf(server, 'sessions'), { timeout: 20_000 }).toEqual([]);
  await page.goto('/my');
  await button(page, 'Sign In').waitFor();
});

it('tells the server of an offline sign-out after a restart, and signs out everywhere', async () => {
  const server = await serverForTest();
  const member = await addMember(server);
  const another = async () => ({ ...member, token: await startSession(server.context.db, member.id, Date.now()) });
  const [page, tablet] = [
    await openPhoneAs(server.url, member, { path: '/my' }),
    await openPhoneAs(server.url, await another(), { path: '/my' }),
  ];
  await another();
  await button(page, 'Settings').click();
  server.faults.offline();
  await button(page, 'Sign out').click();
  await sees(page, 'Signed out');
  await page.goto('/my');
  await button(page, 'Sign In').waitFor();
  expect(await rowsOf(server, 'sessions')).toHaveLength(3);
  server.faults.clear();
  await expect.poll(() => rowsOf(server, 'sessions'), { timeout: 30_000 }).toHaveLength(2);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.token);

  await tablet.reload();
  await button(tablet, 'Settings').click();
  await button(tablet, 'Sign out everywhere').click();
  await button(tablet, 'Sign out of all').click();
  await sees(tablet, 'Signed out everywhere');
  expect(await rowsOf(server, 'sessions')).toEqual([]);
});

it.each(['comes', 'is lost'])("deletes the account and the phone's personal data when the reply %s", async (reply) => {
  const server = await serverForTest();
  const member = await addMember(server);
  const page = await openPhoneAs(server.url, member, { path: '/my' });
  const seed = {
    drafts: { state: { drafts: { [`${member.id}/post`]: 'private draft' } }, version: 1 },
    'recent-searches': { state: { texts: ['private search'] }, version: 0 },
  };
  await button(page, 'Settings').waitFor();
  await page.evaluate(
    (values) => Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value))),
    seed,
  );
  await page.reload();
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await sees(page, 'kept for 30 days');
  if (reply === 'is lost') server.faults.loseReplies('/me');
  await button(page, 'Delete for good').click();
  if (reply === 'is lost') await sees(page, 'the account may already be deleted');
  server.faults.clear();
  await sees(page, 'Your account has been deleted.');
  expect(await rowsOf(server, 'users')).toMatchObject([{ deleted: 1, nickname: null }]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`private|${member.id}`));
});

it.each([
  ['en-US', 'light', 390],
  ['ko-KR', 'dark', 320],
] as const)(
  'has accessible screens in %s, %s, %i wide',
  async (locale, colorScheme, width) => {
    const server = await serverForTest({ env: { SUPPORT_URL: 'https://chat.example/room' } });
    const page = await openPhone(server.url, { path: '/my', locale, colorScheme, viewport: { width, height: 844 } });
    let shown = 0;
    const checkThenPress = async (name: RegExp) => {
      const next = page.getByRole('button', { name }).filter({ visible: true }).last();
      await next.click({ trial: true });
      await screenshot(page, `accounts-${locale}-${shown++}`);
      expect(await accessFaults(page)).toEqual([]);
      await next.click();
    };
    await checkThenPress(/^(Sign In|로그인)$/);
    await checkThenPress(/Apple/);
    await page.getByRole('tab', { name: /As an operator|운영자로/ }).click();
    await checkThenPress(/^(Continue|계속)$/);
    await page.getByRole('textbox', { name: /Birth year|출생 연도/ }).fill(String(THIS_YEAR - 14));
    await page.getByRole('radio').first().click();
    await page.getByRole('textbox', { name: /Nickname|닉네임/ }).fill('계곡을사랑하는아주긴닉네임입니다');
    await checkThenPress(/^(Sign up|가입하기)$/);
    await sees(page, /· (Operator|운영자)/);
    await checkThenPress(/^(Settings|설정)$/);
    await checkThenPress(/^(Delete account|회원 탈퇴)$/);
    await checkThenPress(/^(Cancel|취소)$/);
    await page.getByRole('button', { name: /credits|출처/ }).click();
    await sees(page, 'OpenStreetMap contributors');
    await checkThenPress(/^(Back|뒤로)/);
  },
  120_000,
);
