import { expect, test } from 'vitest';
import { back, field, filledIn, FORMS, writingSite, type FormUse, type WritingSite } from './support/forms';
import { holdWrites, regainSignal } from './support/link';
import { button, sees } from './support/phone';

const EVERY_FORM = Object.entries<FormUse>(FORMS);

/** The write arrives, and after it nothing gets back to the phone. */
function loseReply({ server }: WritingSite, { writesTo }: FormUse) {
  server.faults.loseReplies(writesTo);
  server.faults.refuse(503, /^\/(receipts|catalogue)/);
}

test.each(EVERY_FORM)(
  '%s: a cut keeps the draft, and a late reply finds it locked, then leaves the screen alone',
  async (_, form) => {
    const site = await writingSite();
    const page = await filledIn(site, form);
    const [label, first] = form.typed;
    site.server.faults.offline(form.writesTo);
    await button(page, form.submit).click();
    await sees(page, 'Your draft is kept.');
    site.server.faults.clear();

    await page.goto(form.from(site));
    await form.open(page);
    await sees(page, 'This is your unsent draft');
    expect([await field(page, label).inputValue(), await form.stored(site)]).toEqual([first, []]);

    const release = await holdWrites(page, form.writesTo);
    await button(page, form.submit).click();
    await sees(page, /^Sending…$/);
    expect(await field(page, label).isEditable()).toBe(false);
    await back(page);
    await page.evaluate(() => {
      history.pushState(null, '', '/sos');
      dispatchEvent(new PopStateEvent('popstate'));
    });
    const call = button(page, /119/).first();
    await call.waitFor();
    const progress = page.getByRole('status').filter({ hasText: 'Sending…' });
    await progress.waitFor();
    release();
    await progress.waitFor({ state: 'detached' });
    expect([await form.stored(site), await call.isVisible()]).toEqual([[first], true]);
  },
);

test.each(EVERY_FORM.filter(([name]) => name !== 'review'))(
  '%s: a lost reply is learned of, and a changed field makes no second record',
  async (name, form) => {
    const site = await writingSite();
    const page = await filledIn(site, form);
    const [label, first, second] = form.typed;
    loseReply(site, form);
    // Otherwise the reservation shows in place of its form.
    site.server.faults.refuse(503, /\/slots/);
    await button(page, form.submit).click();
    await sees(page, 'It may have arrived');
    await field(page, label).fill(second);
    // The board is read from the path that a post is written to.
    site.server.faults.clear('reply');
    await regainSignal(page);

    // The phone's own question is refused until the retry is on its way, so the server has to turn that down.
    await page.route(form.writesTo, (route) => {
      if (route.request().method() !== 'GET') site.server.faults.clear();
      return route.continue();
    });
    await button(page, name === 'comment' ? 'Send' : 'Try again').click();
    await sees(page, 'did arrive, as it was before your last changes.');
    expect(await form.stored(site)).toEqual([first]);

    if (name === 'post') {
      await button(page, 'Update the post').click();
      await sees(page, 'No comments yet');
      expect((await site.member.get('/posts?mine=true')).body.items).toMatchObject([
        { title: second, mediaIds: [expect.any(String)] },
      ]);
    } else if (name === 'comment') {
      await button(page, 'Update').click();
      await expect.poll(() => form.stored(site)).toEqual([second]);
    } else if (name === 'spot') {
      await sees(page, 'but not its photo or video.');
      await button(page, 'Request these changes').click();
      await button(page, 'Open photo 1 of 1').waitFor();
      expect((await site.member.get('/edit-requests')).body.items.map(({ changes }: any) => changes)).toEqual([
        { name: second },
      ]);
    }
  },
);

test('a reply lost before a restart is asked about at the launch, and its draft goes', async () => {
  const site = await writingSite();
  const page = await filledIn(site, FORMS.post);
  loseReply(site, FORMS.post);
  await button(page, 'Post').click();
  await sees(page, 'It may have arrived');
  await page.goto('about:blank');
  site.server.faults.clear();
  await page.goto('/board');
  await sees(page, 'Your post did arrive.');
  await FORMS.post.open(page);
  expect([await field(page, 'Title').inputValue(), await FORMS.post.stored(site)]).toEqual(['', ['A dvie']]);
});

test('a review whose reply was lost is saved again as the same review', async () => {
  const site = await writingSite();
  const page = await filledIn(site, FORMS.review);
  await page.route(FORMS.review.writesTo, async (route) => {
    if (route.request().method() === 'GET') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Save review').click();
  await sees(page, 'Your draft is kept.');
  await page.unrouteAll();
  await regainSignal(page);
  await button(page, 'Try again').click();
  await sees(page, 'Review saved.');
  expect(await FORMS.review.stored(site)).toEqual(['Cold']);
});

test('a slow upload can be stopped, outlives its screen, and is listed when it is done', async () => {
  const site = await writingSite();
  const page = await filledIn(site, FORMS.post);
  const release = await holdWrites(page, /\/media$/);
  await button(page, 'Post').click();
  await button(page, 'Stop').click();
  await field(page, 'Title').fill('A dive');
  await button(page, 'Post').click();
  await back(page);
  await sees(page, /Your post · Uploading \d+%/);

  await FORMS.post.open(page);
  await button(page, 'Stop').waitFor();
  expect([await button(page, 'Post').isDisabled(), await button(page, 'Remove photo 1').isDisabled()]).toEqual([
    true,
    true,
  ]);
  await back(page);
  release();
  await button(page, /, A dive, /).waitFor();
  expect((await site.member.get('/posts?mine=true')).body.items).toMatchObject([{ mediaIds: [expect.any(String)] }]);
});
