import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { addComment, addPost, like } from '../server/test/support/board';
import { photoBytes, uploadPhoto, videoBytes } from '../server/test/support/media';
import { addMember } from '../server/test/support/members';
import { openPhoneAs } from './support/members';
import { accessFaults, button, openPhone, screenshot, sees, serverForTest, tab } from './support/phone';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const card = (page: Page, title: string) => button(page, new RegExp(`, ${title}, `));
const comments = (page: Page) => page.getByRole('article');

async function boardWithMember(path = '/board') {
  const server = await serverForTest();
  const member = await addMember(server, { nickname: '물개' });
  const posts = async () => (await member.get('/posts')).body.items;
  return { server, member, posts, open: (at = path) => openPhoneAs(server.url, member, { path: at }) };
}

async function startPost(page: Page, title: string) {
  await button(page, 'Write a post').click();
  await field(page, 'Title').fill(title);
  await field(page, 'Body').fill('The water was clear.');
}

async function attach(page: Page, mimeType: 'image/jpeg' | 'video/mp4', files: Buffer[]) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  const extension = mimeType.split('/')[1];
  await (await choosing).setFiles(files.map((buffer, at) => ({ name: `${at}.${extension}`, mimeType, buffer })));
}

test('Acceptance 3: Video length limit', async () => {
  const { open, posts } = await boardWithMember();
  const page = await open();
  await startPost(page, 'A dive');
  await attach(page, 'video/mp4', [await videoBytes(11)]);
  await sees(page, 'That video is too long. Choose one of 10 seconds or less.');
  expect(await button(page, /^Remove video/).count()).toBe(0);
  expect(await posts()).toEqual([]);

  await attach(page, 'video/mp4', [await videoBytes(10)]);
  await button(page, /^Remove video/).waitFor();
  await button(page, 'Post').click();
  await sees(page, 'No comments yet');
  expect(await posts()).toMatchObject([{ title: 'A dive', mediaIds: [expect.stringMatching(/^v/)] }]);
});

test('Acceptance 4: Photo limit', async () => {
  const { open, posts } = await boardWithMember();
  const page = await open();
  await startPost(page, 'Many photos');
  await attach(page, 'image/jpeg', Array(11).fill(await photoBytes()));
  await sees(page, /Some were left out. Up to 10 photos/);
  await expect.poll(() => button(page, /^Remove photo/).count()).toBe(10);
  await button(page, 'Post').click();
  await sees(page, 'No comments yet');
  expect((await posts())[0].mediaIds).toHaveLength(10);
});

test('Acceptance 7: BEST comment', async () => {
  const { server, member } = await boardWithMember();
  const { id } = await addPost(member);
  for (const body of ['First', 'Second', 'Third']) await addComment(member, id, body);

  for (const count of [1, 2]) {
    const page = await openPhoneAs(server.url, await addMember(server), { path: `/post/${id}` });
    const second = comments(page).filter({ hasText: 'Second' });
    await second.getByRole('button', { name: `Like ${count - 1}` }).click();
    await second.getByRole('button', { name: `Liked ${count}` }).waitFor();
    expect(await comments(page).allInnerTexts()).toEqual(
      [/BEST.*Second/s, /First/, /Third/].map((text) => expect.stringMatching(text)),
    );
    expect(await page.getByText('BEST').count()).toBe(1);
  }
});

test('a spot shared to the board shows the post under Tagged Posts, and its tag leads back', async () => {
  const { server, open } = await boardWithMember();
  const [spot] = await server.addSpots([{ name: '시험 계곡' }]);
  const page = await open(`/spot/${spot!.id}`);
  await tab(page, 'Tagged Posts').click();
  await sees(page, 'No posts tag this spot yet');
  await button(page, 'Share').click();
  await button(page, 'Post on the board').click();
  await button(page, 'Siheom Valley, Tag a spot').waitFor();
  await field(page, 'Title').fill('Shady and cool');
  await field(page, 'Body').fill('Go early.');
  await button(page, 'Post').click();

  await button(page, 'Siheom Valley').click();
  await tab(page, 'Tagged Posts').click();
  await card(page, 'Shady and cool').waitFor();
});

test('a guest reads by category and spot, and is asked to sign in to take part', async () => {
  const { server, member } = await boardWithMember();
  const [spot] = await server.addSpots([{ name: '시험 계곡' }, { name: '다른 해변' }]);
  const markup = '<img src=x onerror=alert(1)> {{number}} &amp;';
  await addPost(member, { title: 'Tagged', body: markup, spotId: spot!.id });
  await addPost(member, { title: 'Asked', category: 'question' });
  const page = await openPhone(server.url, { path: '/board' });

  await tab(page, 'Question').click();
  await card(page, 'Asked').waitFor();
  expect(await card(page, 'Tagged').count()).toBe(0);
  await tab(page, 'All').click();
  await button(page, 'Filter by spot').click();
  await field(page, 'Spot name or area').fill('시험');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Siheom Valley/ })
    .click();
  await card(page, 'Asked').waitFor({ state: 'detached' });
  await card(page, 'Tagged').click();
  await button(page, 'Sign in to comment').waitFor();
  await sees(page, markup);
  await button(page, 'Like 0').click();
  await button(page, /Kakao/).waitFor();
});

test('the author edits and deletes a comment and a post, and the board follows', async () => {
  const { member, open, posts } = await boardWithMember();
  const mediaIds = [await uploadPhoto(member)];
  await addPost(member, { title: 'Before', mediaIds });
  const page = await open();
  const choose = async (kind: string, action: string) => {
    await button(page, `More about this ${kind}`).click();
    await button(page, action).click();
    if (action === 'Delete') {
      await sees(page, 'Delete this?');
      await button(page, 'Delete').click();
    }
  };

  await card(page, 'Before').click();
  await field(page, 'Write a comment').fill('A tpyo');
  await button(page, 'Send').click();
  await sees(page, 'Comments 1');
  await field(page, 'Write a comment').fill('Half a thought');
  await choose('comment', 'Edit');
  await field(page, 'Edit your comment').fill('A typo');
  await button(page, 'Save').click();
  await comments(page).filter({ hasText: 'A typo' }).waitFor();
  expect(await field(page, 'Write a comment').inputValue()).toBe('Half a thought');
  await choose('comment', 'Delete');
  await sees(page, 'No comments yet');

  await choose('post', 'Edit');
  await field(page, 'Title').fill('After');
  await button(page, 'Save').click();
  await sees(page, /^edited$/);
  const [post] = await posts();
  expect(post).toMatchObject({ title: 'After', mediaIds });
  await page.goBack();
  await card(page, 'After').click();
  await choose('post', 'Delete');
  await sees(page, 'No posts yet');
  await page.goto(`/post/${post.id}`);
  await sees(page, 'This post is not available');
});

test('offline, the saved board is read and drafts wait', async () => {
  const { member, open, posts } = await boardWithMember();
  await addPost(member, { title: 'Saved' });
  const page = await open();
  await card(page, 'Saved').waitFor();

  await page.context().setOffline(true);
  await card(page, 'Saved').click();
  await field(page, 'Write a comment').fill('From the valley');
  await button(page, 'Send').click();
  await sees(page, /You are offline.*Your draft is kept/);
  await page.goBack();
  await startPost(page, 'No signal');
  await button(page, 'Post').click();
  await button(page, 'Try again').waitFor();
  expect(await posts()).toHaveLength(1);

  await page.context().setOffline(false);
  await page.goto('/board');
  await card(page, 'Saved').click();
  expect(await field(page, 'Write a comment').inputValue()).toBe('From the valley');
  await page.goBack();
  await button(page, 'Write a post').click();
  expect(await field(page, 'Title').inputValue()).toBe('No signal');
});

test.each([
  ['en', 'light', 390, { write: 'Write a post', tag: 'Tag a spot', deleted: 'deleted user' }],
  ['ko', 'dark', 320, { write: '글쓰기', tag: '장소 태그하기', deleted: '탈퇴한 사용자' }],
] as const)('the board is accessible in %s, %s, %i wide', async (locale, colorScheme, width, words) => {
  const { server, member } = await boardWithMember();
  const [spot] = await server.addSpots([{ name: '명지계곡 아래 오래된 돌다리 옆 물놀이장' }]);
  const gone = await addMember(server);
  await addPost(gone, {
    category: 'question',
    title: '초보도 갈 만한 다이빙풀이 있을까요?',
    body: '수심 5 m쯤이면 좋겠어요.',
  });
  const body = '물이 맑고 그늘이 많아요. 비 온 다음 날에는 물살이 빠르니 조심하세요. 주차는 오전에 가야 자리가 있어요.';
  const mediaIds = [await uploadPhoto(member), await uploadPhoto(member)];
  const { id } = await addPost(member, { category: 'review', title: '주말 후기', body, spotId: spot!.id, mediaIds });
  await addComment(gone, id, '아이와 가도 괜찮을까요?');
  await like(member, 'comment', (await addComment(member, id, '구명조끼는 꼭 챙기세요.')).id);
  await server.context.db.updateTable('users').set({ nickname: null, deleted: 1 }).where('id', '=', gone.id).execute();

  const page = await openPhoneAs(server.url, member, {
    path: '/board',
    locale,
    colorScheme,
    viewport: { width, height: 844 },
  });
  const check = async (name: string) => {
    await screenshot(page, `board-${locale}-${name}`);
    expect.soft(await accessFaults(page), name).toEqual([]);
  };
  await sees(page, words.deleted);
  await check('list');
  await card(page, '주말 후기').click();
  await comments(page).filter({ hasText: words.deleted }).waitFor();
  await check('post');
  await page.goBack();
  await button(page, words.write).click();
  await button(page, words.tag).waitFor();
  await check('composer');
  await button(page, words.tag).click();
  await page.getByRole('dialog').getByRole('textbox').fill('명지');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(명지|Myeongji)/ })
    .waitFor();
  await check('chooser');
});
