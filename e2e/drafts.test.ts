import { expect, test } from 'vitest';
import { addComment } from '../server/test/support/board';
import { uploadPhoto } from '../server/test/support/media';
import { addMember } from '../server/test/support/members';
import { back, field, filledIn, FORMS, radio, writingSite } from './support/forms';
import { openPhoneAs } from './support/members';
import { accessFaults, button, chip, sees, tab } from './support/phone';

test('a restored draft is discarded whole', async () => {
  const page = await filledIn(await writingSite(), FORMS.spot);
  await back(page);
  await button(page, 'Add a spot').click();
  await sees(page, 'This is your unsent draft from Jul 17, 10:1');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Discard').click();
  const left = async () => [
    await field(page, 'Name').inputValue(),
    await field(page, 'Coordinates').inputValue(),
    await radio(page, 'Valley').isChecked(),
    await button(page, /^(Remove photo|Discard)/).count(),
  ];
  await expect.poll(left).toEqual(['', '', false, 0]);
  await back(page);
  await button(page, 'Add a spot').click();
  expect(await left()).toEqual(['', '', false, 0]);
});

test('Cancel drops the edit of a comment', async () => {
  const { member, postId, phone } = await writingSite();
  await addComment(member, postId, 'As saved');
  const page = await phone(`/post/${postId}`);
  const edit = async () => {
    await button(page, 'More about this comment').click();
    await button(page, 'Edit').click();
  };
  await edit();
  await field(page, 'Edit your comment').fill('Second thoughts');
  await button(page, 'Cancel').click();
  await edit();
  expect(await field(page, 'Edit your comment').inputValue()).toBe('As saved');
});

test('a review that could not be read is never saved over, and its draft goes when it is deleted', async () => {
  const site = await writingSite();
  const { server, member, spotId } = site;
  const path = `/spots/${spotId}/reviews/mine`;
  const saved = { text: 'As saved', mediaIds: [await uploadPhoto(member)] };
  await member.put(path, { ...saved, stars: 2 });
  server.faults.refuse(403, path);
  const page = await site.phone(`/spot/${spotId}`);
  await FORMS.review.open(page);
  await sees(page, 'could not be loaded');
  await radio(page, '5 of 5 stars').click();
  server.faults.clear();
  await button(page, 'Save review').click();
  await sees(page, 'You have a saved review that was not shown.');
  expect(await field(page, 'Your review').inputValue()).toBe('As saved');
  await button(page, 'Try again').click();
  await sees(page, 'Review saved.');
  expect((await member.get(path)).body.review).toMatchObject({ ...saved, stars: 5 });

  await button(page, 'Edit your review').click();
  await field(page, 'Your review').fill('Abandoned');
  await back(page);
  await button(page, 'More about this review').click();
  await button(page, 'Delete').click();
  await sees(page, 'Delete this?');
  await button(page, 'Delete').click();
  await button(page, 'Write a review').click();
  expect(await field(page, 'Your review').inputValue()).toBe('');
});

test('an edit request shows its changes, asks for nothing else, and is not sent twice', async () => {
  const site = await writingSite();
  const { server, member, spotId } = site;
  const page = await site.phone(`/spot/${spotId}`);
  await FORMS.edit.open(page);
  await chip(page, 'Snorkeling').click();
  await page
    .getByRole('group', { name: 'Map of spots' })
    .last()
    .click({ position: { x: 40, y: 60 } });
  await sees(page, /Changing: Pin moved \d+ m, Activities/);
  await button(page, 'Submit request').click();
  await sees(page, 'Check: Reason');

  await server.updateSpot(spotId, { activities: ['freedive', 'play'], depthM: 3 });
  await page.goto(`/spot/${spotId}`);
  await sees(page, 'Freediving');
  await FORMS.edit.open(page);
  await button(page, /^Undo: Pin moved/).click();
  await FORMS.edit.fill(page);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Submit request').click();
  await sees(page, 'Request sent.');

  await FORMS.edit.open(page);
  await sees(page, 'You have already asked for this');
  await chip(page, 'Snorkeling').click();
  await FORMS.edit.fill(page);
  await button(page, 'Submit request').click();
  await sees(page, 'They are waiting for an operator.');
  expect((await member.get('/edit-requests')).body.items.map(({ changes }: any) => changes)).toEqual([
    { activities: ['snorkel', 'freedive', 'play'] },
  ]);
});

test('an operator sees a move on a map, with its distance', async () => {
  const { server, member, spotId } = await writingSite();
  await member.post(`/spots/${spotId}/edit-requests`, { changes: { lat: 37.505 }, reason: 'The pin is off' });
  const page = await openPhoneAs(server.url, await addMember(server, { role: 'operator' }), { path: '/my' });
  await button(page, 'Operator Console').click();
  await sees(page, 'Pin moved 560 m');
  await expect.poll(() => page.locator('.leaflet-marker-icon:visible').count()).toBe(2);
});

test('a refused headcount says how long to wait and does not come back, and nor does an old one', async () => {
  const site = await writingSite();
  await site.member.post(`/spots/${site.spotId}/headcount`, { count: 3 });
  site.server.clock.advance(4 * 60_000);
  const page = await filledIn(site, FORMS.headcount);
  const reopened = async () => {
    await page.goto(`/spot/${site.spotId}`);
    await FORMS.headcount.open(page);
    return field(page, 'People here now').inputValue();
  };
  await button(page, 'Submit').click();
  await sees(page, 'You can try again in 11 min.');
  expect(await reopened()).toBe('0');

  await field(page, 'People here now').fill('7');
  await page.clock.setSystemTime(site.server.clock.now() + 20 * 60_000);
  expect(await reopened()).toBe('0');
});

test('Reserve sends no hour that it does not show, and shows the reservation that is in the way', async () => {
  const site = await writingSite();
  const { member, spotId } = site;
  const page = await site.phone(`/spot/${spotId}`);
  await FORMS.reservation.open(page);
  await page.getByRole('combobox').selectOption('2027-07-18');
  await radio(page, /^07:00/).click();
  await page.getByRole('combobox').selectOption('2027-07-17');
  await button(page, 'Confirm reservation').click();
  await sees(page, 'Choose a time.');

  await radio(page, /^13:00/).click();
  for (const date of ['2027-07-17', '2027-07-25', '2027-07-20'])
    await member.post('/reservations', { spotId, date, hour: 15, partySize: 2 });
  await button(page, 'Confirm reservation').click();
  await sees(page, 'Your reservation: Sat, Jul 17 · 15:00');
  await button(page, 'Cancel reservation').click();
  await page
    .getByRole('dialog')
    .getByText(/Cold Bend\s+Sat, Jul 17 · 15:00/)
    .waitFor();
  await button(page, 'Keep it').click();
  await page.getByRole('combobox').selectOption('2027-07-19');
  await button(page, 'Confirm reservation').waitFor();

  await page.goto('/board');
  await tab(page, 'My').click();
  await button(page, 'My reservations').click();
  const days = async () => (await page.getByText(/ · 15:00/).allTextContents()).map((text) => text.slice(5, 11));
  await expect.poll(days).toEqual(['Jul 17', 'Jul 20', 'Jul 25']);
});
