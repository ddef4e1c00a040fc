import { addDays, seoulClock } from '@waterspot/core/seoulTime';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { realtimeOf } from '../server/src/realtime/realtime';
import { addMember } from '../server/test/support/members';
import { openSocket } from '../server/test/support/sockets';
import { openPhoneAs } from './support/members';
import { accessFaults, button, screenshot, sees, serverForTest, tab } from './support/phone';

const banner = (page: Page) => button(page, /^Bo /);

test('Acceptance 12: Turning off alerts', async () => {
  const server = await serverForTest();
  const { api, context } = server;
  const [ana, bo] = [await addMember(server), await addMember(server, { nickname: 'Bo' })];
  const postId = (await ana.post('/posts', { category: 'question', title: 'Is it cold?', body: 'Asking' })).body.id;
  const page = await openPhoneAs(server.url, ana, { path: '/my' });
  const { io } = await realtimeOf(api, context);
  await expect.poll(() => io.sockets.sockets.size).toBe(1);

  await bo.post('/comments', { postId, body: 'Freezing' });
  await sees(page, 'Bo commented on your post');
  await screenshot(page, 'alert-banner');
  await banner(page).click();
  await sees(page, 'Is it cold?');
  await sees(page, 'Freezing');

  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await sees(page, 'Alerts reach you only while the app is open.');
  await page.getByRole('switch', { name: 'Comment alerts' }).click();
  await expect.poll(async () => (await ana.get('/me')).body).toMatchObject({ notifyComments: false, notifyChat: true });
  await screenshot(page, 'alert-settings');
  expect(await accessFaults(page)).toEqual([]);

  await bo.post('/comments', { postId, body: 'Bring a wetsuit' });
  await button(page, 'Back').click();
  await tab(page, 'Board').click();
  await button(page, /Is it cold\?/).click();
  await sees(page, 'Bring a wetsuit');
  expect(await page.getByText('Bo commented on your post').count()).toBe(0);
  expect(await context.db.selectFrom('alerts').select('id').execute()).toHaveLength(1);
});

test('a message in the last room gives a banner on another screen, which opens that room', async () => {
  const server = await serverForTest();
  const [ana, bo] = [await addMember(server), await addMember(server, { nickname: 'Bo' })];
  const page = await openPhoneAs(server.url, ana, { path: '/chat?roomId=50' });
  await sees(page, 'No messages here yet');
  await tab(page, 'My').click();
  await button(page, 'Settings').click();
  await expect.poll(() => server.context.db.selectFrom('openRooms').selectAll().execute()).toEqual([]);

  await (await openSocket(server, bo)).say('Jellyfish at Hyeopjae', { roomId: '50' });
  await sees(page, 'Bo in Jeju chat');
  await banner(page).click();
  await page.getByTestId('chat-text').getByText('Jellyfish at Hyeopjae').waitFor();
  expect(await banner(page).count()).toBe(0);
});

test('alerts that were missed while the link was cut come on reconnecting, each once', async () => {
  const server = await serverForTest();
  const [ana, bo] = [await addMember(server), await addMember(server, { nickname: 'Bo' })];
  const operator = await addMember(server, { role: 'operator' });
  const postId = (await ana.post('/posts', { category: 'question', title: 'Is it cold?', body: 'Asking' })).body.id;
  const spotId = (await server.addSpots([{ name: '용소 계곡' }]))[0]!.id;
  const date = addDays(seoulClock(Date.now()).date, 1);
  await ana.post('/reservations', { spotId, date, hour: 13, partySize: 2 });
  const page = await openPhoneAs(server.url, ana, { path: '/my' });
  const { io } = await realtimeOf(server.api, server.context);
  await expect.poll(() => io.sockets.sockets.size).toBe(1);

  await page.context().setOffline(true);
  for (const { conn } of io.sockets.sockets.values()) conn.close();
  await expect.poll(() => io.sockets.sockets.size).toBe(0);
  const edit = await operator.post(`/spots/${spotId}/edit-requests`, {
    changes: { type: 'sea' },
    reason: 'I was there',
  });
  await operator.post(`/operator/edit-requests/${edit.body.id}`, { status: 'approved' });
  await bo.post('/comments', { postId, body: 'Freezing' });
  await page.context().setOffline(false);

  await sees(page, 'Bo commented on your post');
  await button(page, 'Dismiss alert').click();
  await button(page, /^Your reservation was cancelled, Yongso Valley/).click();
  await button(page, /^Yongso Valley.*cancelled$/).waitFor();
  await expect.poll(async () => (await ana.get('/me/alerts')).body.items).toEqual([]);
});
