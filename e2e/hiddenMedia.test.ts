import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { uploadPhoto, uploadVideo } from '../server/test/support/media';
import { addMember } from '../server/test/support/members';
import { reportByMany } from '../server/test/support/moderation';
import { openPhoneAs } from './support/members';
import { button, serverForTest } from './support/phone';

const widthsIn = (page: Page) =>
  page.evaluate(() => [
    document.querySelector<HTMLImageElement>('img[src*="/media/"]')?.naturalWidth,
    document.querySelector('video')?.videoWidth,
  ]);

test("a hidden post's files show to its author and an operator, until they sign out", async () => {
  const server = await serverForTest();
  const [author, operator] = [await addMember(server), await addMember(server, { role: 'operator' })];
  const mediaIds = [await uploadPhoto(author), await uploadVideo(author)];
  const { body: post } = await author.post('/posts', { category: 'free', title: 'Hidden', body: 'Text', mediaIds });
  await reportByMany(server, { type: 'post', id: post.id });

  for (const member of [author, operator]) {
    const page = await openPhoneAs(server.url, member);
    await page.goto(`/post/${post.id}`);
    await expect.poll(() => widthsIn(page)).toEqual([320, 96]);

    await page.goto('/my');
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await expect.poll(() => page.context().cookies()).toEqual([]);
    expect(await page.evaluate(async (id) => (await fetch(`/media/${id}`)).status, mediaIds[0])).toBe(404);
  }
});
