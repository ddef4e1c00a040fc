import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { addComment, addPost } from '../server/test/support/board';
import { uploadPhoto } from '../server/test/support/media';
import { addMember } from '../server/test/support/members';
import { decide, report, reportByMany } from '../server/test/support/moderation';
import { publishSpot } from '../server/test/support/people';
import { cards } from './support/map';
import { openPhoneAs } from './support/members';
import { accessFaults, button, openPhone, screenshot, sees, serverForTest, tab } from './support/phone';

async function looksRight(page: Page, name: string) {
  await screenshot(page, `moderation-${name}`);
  expect(await accessFaults(page)).toEqual([]);
}

async function openConsole(url: string, operator: Awaited<ReturnType<typeof addMember>>, tool: string) {
  const page = await openPhoneAs(url, operator, { path: '/my' });
  await button(page, /^Operator Console/).click();
  await tab(page, tool).click();
  return page;
}

test('Acceptance 8: Auto-hide', async () => {
  const server = await serverForTest();
  const author = await addMember(server);
  const { id } = await addPost(author, { title: 'Jump from the bridge' });
  await reportByMany(server, { type: 'post', id }, 4);

  const fifth = await openPhoneAs(server.url, await addMember(server), { path: '/board' });
  await button(fifth, /Jump from the bridge/).click();
  await button(fifth, 'More about this post').click();
  await looksRight(fifth, 'menu');
  await button(fifth, 'Report post').click();
  expect(await button(fifth, 'Submit report').isDisabled()).toBe(true);
  await fifth.getByRole('radio', { name: 'Puts people in danger' }).click();
  await looksRight(fifth, 'report');
  await button(fifth, 'Submit report').click();
  await button(fifth, 'Go to the board').click();
  await sees(fifth, 'No posts yet');

  await sees(await openPhone(server.url, { path: '/board' }), 'No posts yet');
  const own = await openPhoneAs(server.url, author, { path: '/board' });
  await sees(own, 'Jump from the bridge');
  await sees(own, /^hidden$/);
});

test('Acceptance 9: Edit review', async () => {
  const server = await serverForTest();
  const [spot] = await server.addSpots([{ name: 'Cold Pool', depthM: 3, hazards: 'Slippery rocks' }]);
  const member = await addMember(server);
  const page = await openPhoneAs(server.url, member, { path: `/spot/${spot!.id}` });
  await button(page, 'Request Edit').click();
  const depth = page.getByRole('textbox', { name: 'Depth (m)' });
  expect(await depth.inputValue()).toBe('3');
  await looksRight(page, 'request');
  await button(page, 'Submit request').click();
  await sees(page, 'Use at least 10 characters.');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Measured it with a line');
  await button(page, 'Submit request').click();
  await sees(page, /Change at least one/);

  // Someone else's change while the form is open must not be undone.
  await server.updateSpot(spot!.id, { hazards: 'Strong current' });
  await depth.fill('5');
  await button(page, 'Submit request').click();
  await sees(page, /Request sent/);

  const desk = await openConsole(server.url, await addMember(server, { role: 'operator' }), 'Edit requests');
  await sees(desk, '3 m → 5 m');
  await button(desk, 'Reject').click();
  await sees(desk, 'This is required.');
  await looksRight(desk, 'pending');
  await button(desk, 'Approve').click();
  await sees(desk, 'No pending edit requests');

  await page.reload();
  await sees(page, /^5 m$/);
  await sees(page, 'Strong current');
  await page.goto('/my');
  await button(page, 'My edit requests').click();
  await sees(page, /^approved$/);
  await looksRight(page, 'mine');
});

test('blocking hides a member’s words, and unblocking brings them back', async () => {
  const server = await serverForTest();
  const [reader, pest] = [await addMember(server), await addMember(server, { nickname: 'pest' })];
  const post = await addPost(reader, { title: 'Any tips?' });
  await addPost(pest, { title: 'Cheap fins' });
  await addComment(pest, post.id, 'Buy my fins');

  const page = await openPhoneAs(server.url, reader, { path: '/board' });
  await button(page, /Any tips/).click();
  await button(page, 'More about this comment').click();
  await button(page, 'Block user').click();
  await sees(page, 'Block pest?');
  await looksRight(page, 'block');
  await button(page, 'Block').click();
  await sees(page, 'No comments yet');
  await page.goBack();
  await sees(page, 'Any tips?');
  await expect.poll(() => page.getByText('Cheap fins').count()).toBe(0);

  await tab(page, 'My').click();
  await button(page, 'Blocked users').click();
  await sees(page, /^pest$/);
  await looksRight(page, 'blocks');
  await button(page, 'Unblock').click();
  await sees(page, 'You have not blocked anyone');
  await button(page, 'Back').click();
  await tab(page, 'Board').click();
  await sees(page, 'Cheap fins');
});

test('a guest’s report goes on after signing in', async () => {
  const server = await serverForTest();
  const [spot] = await server.addSpots([{}]);
  const page = await openPhone(server.url, { path: `/spot/${spot!.id}` });
  await button(page, 'More about this spot').click();
  await button(page, 'Report spot').click();
  await button(page, 'Sign in with Kakao').click();
  await page.getByRole('textbox', { name: 'Trial name' }).fill('newcomer');
  await button(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Birth year' }).fill('1990');
  await page.getByRole('textbox', { name: 'Nickname' }).fill('newcomer');
  await button(page, 'Sign up').click();
  await page.getByRole('radio', { name: 'False information' }).click();
  await button(page, 'Submit report').click();
  await sees(page, /Your report was received/);
});

test('an operator restores one item, removes another and unmutes a member', async () => {
  const server = await serverForTest();
  const author = await addMember(server);
  const fair = await addPost(author, { title: 'A fair post', mediaIds: [await uploadPhoto(author)] });
  const foul = await addPost(author, { title: 'A foul post' });
  for (const { id } of [fair, foul]) await reportByMany(server, { type: 'post', id });
  await reportByMany(server, { type: 'user', id: author.id });

  const page = await openConsole(server.url, await addMember(server, { role: 'operator' }), 'Reports');
  await sees(page, 'Spam or advertising × 5');
  await looksRight(page, 'queue');
  await button(page, 'Restore').first().click();
  await page.getByText('A fair post').waitFor({ state: 'detached' });
  await button(page, 'Remove').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await page.getByText('A foul post').waitFor({ state: 'detached' });
  await button(page, 'Unmute').click();
  await sees(page, 'Nothing is reported');
  expect((await server.get('/posts')).body.items).toMatchObject([{ title: 'A fair post' }]);
});

test('an operator sees a first report as it was made, and a double tap decides one item', async () => {
  const server = await serverForTest();
  const [author, reader] = [await addMember(server), await addMember(server)];
  const operator = await addMember(server, { role: 'operator' });
  for (const body of ['Dive head first', 'Dive at night']) {
    const { id } = await addPost(author, { body });
    await report(reader, { type: 'post', id }, 'danger');
    await author.patch(`/posts/${id}`, { body: 'Take care' });
  }
  const page = await openPhoneAs(server.url, operator, { path: '/my' });
  await button(page, 'Operator Console, Reported: 2 · Edit requests: 0').click();
  await tab(page, 'Reports').click();
  await sees(page, 'When it was reported');
  await sees(page, 'Dive head first');
  await looksRight(page, 'rewritten');

  // The second tap comes the moment that the next item is under the finger.
  await page.evaluate(`new MutationObserver((_, observer) => {
    if (document.body.textContent.includes('Dive head first')) return;
    observer.disconnect();
    document.querySelector('[aria-label="Dismiss reports"]').click();
  }).observe(document.body, { childList: true, subtree: true })`);
  await button(page, 'Dismiss reports').first().click();
  await page.getByText('Dive head first').waitFor({ state: 'detached' });
  await button(page, 'Dismiss reports').click({ trial: true });
  expect((await operator.get('/operator/queue')).body.items).toHaveLength(1);
});

test('an operator removes an unreported post, suspends a spot’s author, and undoes that', async () => {
  const server = await serverForTest();
  const spammer = await addMember(server, { nickname: 'spammer' });
  const { body: spot } = await publishSpot(spammer);
  await addPost(spammer, { title: 'Cheap fins' });
  const page = await openPhoneAs(server.url, await addMember(server, { role: 'operator' }), { path: '/board' });
  await button(page, /Cheap fins/).click();
  await button(page, 'More about this post').click();
  await button(page, 'Remove').click();
  await sees(page, 'Remove this for good?');
  await button(page, 'Remove').click();
  await button(page, 'Go to the board').waitFor();

  await page.goto(`/spot/${spot.id}`);
  await button(page, 'More about this spot').click();
  await button(page, 'Suspend author, spammer').click();
  await sees(page, 'Suspend spammer?');
  await button(page, 'Suspend').click();
  await sees(page, 'Suspended. Their items are hidden.');
  expect((await server.get('/spots')).body.spots).toEqual([]);
  await sees(await openPhoneAs(server.url, spammer, { path: '/my' }), 'An operator has suspended your account');

  await page.goto('/my');
  await button(page, /^Operator Console/).click();
  await tab(page, 'Suspended').click();
  await sees(page, 'Items taken down: 1');
  await looksRight(page, 'suspended');
  await button(page, 'Lift suspension').click();
  await sees(page, 'Nobody is suspended');
  expect((await server.get('/spots')).body.spots).toHaveLength(1);
});

test('a member takes back their spot, review and comment', async () => {
  const server = await serverForTest();
  const member = await addMember(server);
  const { body: spot } = await publishSpot(member);
  await member.put(`/spots/${spot.id}/reviews/mine`, { stars: 4, text: 'Cold and clear' });
  await addComment(member, (await addPost(await addMember(server))).id, 'See you there');
  const page = await openPhoneAs(server.url, member, { path: '/my' });
  for (const [kind, text] of [
    ['review', 'Cold and clear'],
    ['comment', 'See you there'],
  ]) {
    await button(page, `My ${kind}s`).click();
    await sees(page, text);
    await looksRight(page, kind);
    await button(page, `More about this ${kind}`).click();
    await button(page, 'Delete').click();
    await sees(page, 'Delete this?');
    await button(page, 'Delete').click();
    await sees(page, `No ${kind}s yet`);
    await button(page, 'Back').click();
  }

  await page.goto(`/spot/${spot.id}`);
  await button(page, 'More about this spot').click();
  await button(page, 'Withdraw my spot').waitFor();
  expect(await button(page, 'Report spot').count()).toBe(0);
  await button(page, 'Withdraw my spot').click();
  await button(page, 'Withdraw').click();
  await sees(page, 'Your spot was withdrawn.');
  await button(page, 'More about this spot').waitFor({ state: 'detached' });
});

test('the mute notice ends when an operator unmutes', async () => {
  const server = await serverForTest();
  const member = await addMember(server);
  const target = { type: 'user', id: member.id } as const;
  await reportByMany(server, target);
  const page = await openPhoneAs(server.url, member, { path: '/chat' });
  await sees(page, 'You are muted');
  await page.getByRole('textbox', { name: 'Message' }).fill('Let me speak');
  await button(page, 'Send').click();
  await sees(page, 'Not sent. You are muted');

  await decide(await addMember(server, { role: 'operator' }), target, 'restore');
  await expect.poll(() => page.getByText('You are muted').count(), { timeout: 20_000 }).toBe(0);
  await button(page, 'Try again').click();
  await page.getByTestId('chat-text').getByText('Let me speak').waitFor();
});

test('a badge reaches another phone’s map at its next poll', async () => {
  const server = await serverForTest();
  await server.addSpots([{ name: 'Cold Pool' }]);
  const guest = await openPhone(server.url, { prepare: (context) => context.clock.install() });
  expect(await cards(guest).first().getAttribute('aria-label')).not.toContain('Verified');

  const page = await openConsole(server.url, await addMember(server, { role: 'operator' }), 'Badge tool');
  await button(page, 'Search for a spot').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Cold');
  await button(page, /^Cold Pool/).click();
  await button(page, 'Mark as verified').click();
  await button(page, 'Remove the badge').waitFor();
  await looksRight(page, 'badge');

  await guest.clock.fastForward(30_000);
  await button(guest, /^Cold Pool.*Verified/).waitFor();
});

test('the console fits a narrow, dark phone in Korean', async () => {
  const server = await serverForTest();
  const [spot] = await server.addSpots([{ name: '가평 용추계곡 와룡추 아래 깊은 소', depthM: 3 }]);
  const operator = await addMember(server, { role: 'operator', nickname: '물놀이지킴이' });
  const changes = { depthM: 5, activities: ['snorkel', 'freedive'], hazards: '비 온 뒤에는 물살이 아주 빨라요' };
  await operator.post(`/spots/${spot!.id}/edit-requests`, { changes, reason: '지난 주말에 직접 재 봤어요' });
  await server.updateSpot(spot!.id, { depthM: 4 });
  await reportByMany(server, { type: 'spot', id: spot!.id });

  const look = { locale: 'ko-KR', colorScheme: 'dark', viewport: { width: 320, height: 640 } } as const;
  const page = await openPhoneAs(server.url, operator, { path: '/my', ...look });
  await button(page, /^운영자 콘솔/).click();
  await sees(page, '현재: 4m');
  await looksRight(page, 'pending-ko');
  await tab(page, '신고').click();
  await sees(page, '스팸·광고 × 5');
  await looksRight(page, 'queue-ko');
});
