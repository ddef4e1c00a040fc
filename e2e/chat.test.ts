import type { BrowserContext, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { photoBytes } from '../server/test/support/media';
import { addMember, addMembers } from '../server/test/support/members';
import type { TestServer } from '../server/test/support/server';
import { openRoom } from '../server/test/support/sockets';
import { openPhoneAs } from './support/members';
import { accessFaults, button, openPhone, screenshot, sees, serverForTest, type PhoneOptions } from './support/phone';

const input = (page: Page) => page.getByRole('textbox', { name: /^(Message|메시지)$/ });
/** Oldest first. The list is drawn upside down, so the page holds them newest first. */
const shown = async (page: Page) => (await page.getByTestId('chat-text').allTextContents()).reverse();
const shows = (page: Page, texts: string[]) => expect.poll(() => shown(page), { timeout: 40_000 }).toEqual(texts);

const outgoing = (page: Page) => page.getByTestId('chat-outgoing');

async function say(page: Page, text: string) {
  await input(page).fill(text);
  await button(page, 'Send').click();
}

async function inChat(server: TestServer, nickname: string, options?: PhoneOptions) {
  const member = await addMember(server, { nickname });
  const page = await openPhoneAs(server.url, member, { path: '/chat', ...options });
  const open = server.context.db.selectFrom('openRooms').select('roomId').where('userId', '=', member.id);
  await expect.poll(() => open.execute()).toHaveLength(1);
  return { member, page };
}

async function otherMember(server: TestServer, nickname = 'Cy') {
  const member = await addMember(server, { nickname });
  return { ...member, ...(await openRoom(server, member)) };
}

test('two browsers chat through a server restart, with no message missing or doubled', async () => {
  const server = await serverForTest();
  const [{ page: ana }, { page: bo }] = [await inChat(server, 'Ana'), await inChat(server, 'Bo')];
  const markup = `<b>hi</b> '); drop table users; --`;
  await sees(ana, 'No messages here yet');
  await say(ana, markup);
  await shows(bo, [markup]);
  const cy = await otherMember(server);
  const regretted = await cy.say('regretted');
  await shows(ana, [markup, 'regretted']);

  const sibling = await server.startSibling();
  await server.restart(async () => {
    for (const page of [ana, bo]) await sees(page, 'reconnecting');
    await say(bo, 'typed while down');
    await sees(bo, 'Not sent.');
    await screenshot(bo, 'chat-reconnecting');
    await (await openRoom(sibling, cy)).say('missed');
    await fetch(`${sibling.url}/messages/${regretted.id}`, {
      method: 'DELETE',
      headers: { authorization: `Bearer ${cy.token}` },
    });
  });

  for (const page of [ana, bo]) await shows(page, [markup, 'missed']);
  expect(await input(bo).inputValue()).toBe('typed while down');
  await input(bo).press('Enter');
  for (const page of [ana, bo]) await shows(page, [markup, 'missed', 'typed while down']);
  await expect.poll(() => input(bo).inputValue()).toBe('');
  expect(await bo.getByText('reconnecting').count()).toBe(0);
});

test('a refused send keeps its text and says why, also after a reload', async () => {
  const server = await serverForTest();
  const { member, page } = await inChat(server, 'Ana');
  await input(page).fill('a'.repeat(501));
  await sees(page, 'Use at most 500 characters.');
  expect(await button(page, 'Send').isDisabled()).toBe(true);

  for (const reporter of await addMembers(server, 5)) {
    await reporter.post('/reports', { targetType: 'user', targetId: member.id, reason: 'spam' });
  }
  await say(page, 'Let me speak');
  await sees(page, 'Not sent. You are muted');
  await page.reload();
  await sees(page, 'You are muted');
  await outgoing(page).getByText('Let me speak').waitFor();
  await button(page, 'Discard').click();
  await expect.poll(() => outgoing(page).count()).toBe(0);
  expect(await shown(page)).toEqual([]);
});

/** A chat link on which the server's frames can be held back, and which can be cut. */
function weakLink() {
  const link = { held: null as (() => void)[] | null, cut: () => {} };
  const prepare = (context: BrowserContext) =>
    context.routeWebSocket(/socket\.io/, (phone) => {
      const server = phone.connectToServer();
      server.onMessage((frame) => (link.held ? link.held.push(() => phone.send(frame)) : phone.send(frame)));
      link.cut = () => void Promise.all([phone.close(), server.close()]);
    });
  return { link, prepare };
}

test.each(['late', 'lost'])(
  'three quick messages arrive once and in order when the first reply is %s',
  async (fate) => {
    const server = await serverForTest();
    const cy = await otherMember(server);
    for (let number = 1; number <= 20; number++) {
      server.clock.advance(10_000);
      await cy.say(`Message ${number}.`);
    }
    const { link, prepare } = weakLink();
    const { page } = await inChat(server, 'Ana', { prepare });
    await page.getByText('Message 1.').scrollIntoViewIfNeeded();
    const held: (() => void)[] = (link.held = []);
    const texts = ['네', '지금 가요', '10분 뒤'];
    for (const text of texts) {
      await input(page).pressSequentially(text);
      await input(page).press('Enter');
    }
    await expect.poll(() => outgoing(page).count()).toBe(3);
    await expect.poll(() => cy.heard('message').at(-1).text).toBe('네');
    link.held = null;
    if (fate === 'late') held.forEach((pass) => pass());
    else link.cut();

    await expect.poll(async () => (await shown(page)).slice(-4)).toEqual(['Message 20.', ...texts]);
    await expect.poll(() => outgoing(page).count()).toBe(0);
    const { y } = (await page.getByText('10분 뒤').boundingBox())!;
    expect([y < (await input(page).boundingBox())!.y, await input(page).inputValue()]).toEqual([true, '']);
    expect(
      cy
        .heard('message')
        .slice(20)
        .map(({ text }) => text),
    ).toEqual(texts);
  },
);

test('offline, a send gives the toast and keeps its text', async () => {
  const server = await serverForTest();
  const { page } = await inChat(server, 'Ana');
  await page.context().setOffline(true);
  await sees(page, 'reconnecting');
  await say(page, 'No signal here');
  await page.getByRole('alert').getByText('You are offline').waitFor();
  expect(await input(page).inputValue()).toBe('No signal here');
});

test('a photo is sent, a block takes its author off the screen, and an own message is deleted', async () => {
  const server = await serverForTest();
  const [{ page: ana }, { page: bo }] = [await inChat(server, 'Ana'), await inChat(server, 'Bo')];
  const chooser = ana.waitForEvent('filechooser');
  await button(ana, /photo/i).click();
  await ana
    .getByRole('dialog')
    .getByRole('button', { name: /library|choose/i })
    .click();
  await (await chooser).setFiles({ name: 'sea.jpg', mimeType: 'image/jpeg', buffer: await photoBytes() });
  await sees(ana, 'Add a few words');
  await screenshot(ana, 'chat-attached');
  await say(ana, 'The cove right now');
  await bo.locator('img[src*="/media/"]').waitFor();
  await say(bo, 'Thanks!');
  await shows(bo, ['The cove right now', 'Thanks!']);
  await screenshot(bo, 'chat-photo');
  expect(await accessFaults(bo)).toEqual([]);

  await button(bo, 'More about this message').last().click();
  await button(bo, 'Block user').click();
  await button(bo, 'Block').click();
  await shows(bo, ['Thanks!']);

  await button(bo, 'More about this message').click();
  await button(bo, 'Delete').click();
  await sees(bo, 'Delete this?');
  await button(bo, 'Delete').click();
  await shows(bo, []);
  await shows(ana, ['The cove right now']);
});

test('earlier messages load on scrolling back', async () => {
  const server = await serverForTest();
  const cy = await otherMember(server);
  for (let number = 1; number <= 120; number++) {
    server.clock.advance(10_000);
    await cy.say(`Message ${number}.`);
  }
  const { page } = await inChat(server, 'Ana');
  await sees(page, 'Message 120.');
  await page.mouse.move(150, 400);
  await expect
    .poll(() => page.mouse.wheel(0, -2_000).then(() => shown(page)), { timeout: 60_000 })
    .toContain('Message 1.');
});

test('the room is remembered, and reads well in Korean on a small dark phone', async () => {
  const server = await serverForTest();
  const small = { locale: 'ko-KR', colorScheme: 'dark', viewport: { width: 320, height: 568 } } as const;
  const { page } = await inChat(server, '물개', small);
  await (
    await otherMember(server, '열여섯글자나되는아주긴닉네임이다')
  ).say('오늘 판포포구 시야가 정말 좋아요. 주차는 벌써 만차입니다.', { roomId: '50' });
  await button(page, '전국, 채팅방 바꾸기').click();
  await screenshot(page, 'chat-rooms-ko');
  expect(await accessFaults(page)).toEqual([]);
  await page.getByRole('radio', { name: '제주' }).click();
  await sees(page, '판포포구');
  await page.reload();
  await sees(page, '판포포구');
  await screenshot(page, 'chat-ko');
  expect(await accessFaults(page)).toEqual([]);
});

test('a guest is asked to sign in, and so is a member whose session has ended elsewhere', async () => {
  const server = await serverForTest();
  await button(await openPhone(server.url, { path: '/chat' }), /^Sign in/i).waitFor();
  const { member, page } = await inChat(server, 'Ana');
  await member.post('/auth/logout');
  await button(page, /^Sign in/i).waitFor();
  expect(await input(page).count()).toBe(0);
});
