import type { Page } from 'playwright-core';
import { addPost } from '../../server/test/support/board';
import { photoBytes } from '../../server/test/support/media';
import { addMember } from '../../server/test/support/members';
import { openPhoneAs } from './members';
import { button, chip, serverForTest, tab, type PhoneOptions } from './phone';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
export const back = (page: Page) => button(page, 'Back').last().click();

export async function attachPhoto(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles({ name: 'water.jpg', mimeType: 'image/jpeg', buffer: await photoBytes() });
  await button(page, 'Remove photo 1').waitFor();
}

/** A valley, a member, and someone else's post, at ten past ten on a summer morning. */
export async function writingSite() {
  const server = await serverForTest();
  server.clock.set('2027-07-17T10:10:00+09:00');
  const [spot] = await server.addSpots([{ name: 'Cold Bend', depthM: 2 }]);
  const member = await addMember(server);
  const post = await addPost(await addMember(server));
  return {
    server,
    member,
    spotId: spot!.id,
    postId: post.id as string,
    phone: (path: string, options?: PhoneOptions) =>
      openPhoneAs(server.url, member, {
        path,
        prepare: (context) => context.clock.setSystemTime(server.clock.now()),
        ...options,
      }),
  };
}

export type WritingSite = Awaited<ReturnType<typeof writingSite>>;

export interface FormUse {
  /** The screen that the form is opened from. */
  from: (site: WritingSite) => string;
  open: (page: Page) => Promise<unknown>;
  /** All but `typed`. */
  fill?: (page: Page) => Promise<unknown>;
  /** A text box, what goes into it, and a correction. */
  typed: [label: string, first: string, second: string];
  submit: string;
  writesTo: RegExp;
  /** What the server holds of `typed`, for each record. */
  stored: (site: WritingSite) => Promise<unknown[]>;
}

const spotPage = ({ spotId }: WritingSite) => `/spot/${spotId}`;
const listed = (path: (site: WritingSite) => string, pick: (item: any) => unknown) => async (site: WritingSite) =>
  (await site.member.get(path(site))).body.items.map((item: unknown) => String(pick(item)));

/** How a member gets through each form. */
export const FORMS = {
  spot: {
    from: () => '/my',
    async open(page) {
      await tab(page, 'Map').click();
      await button(page, 'Add a spot').click();
    },
    async fill(page) {
      await attachPhoto(page);
      await radio(page, 'Valley').click();
      await chip(page, 'Water play').click();
      await field(page, 'Coordinates').fill('37.3, 127.6');
    },
    typed: ['Name', 'Blue Pool', 'Green Pool'],
    submit: 'Publish spot',
    writesTo: /\/spots$/,
    stored: listed(
      () => '/me/spots',
      ({ name }) => name,
    ),
  },
  post: {
    from: () => '/board',
    open: (page) => button(page, 'Write a post').click(),
    async fill(page) {
      await field(page, 'Body').fill('The water was clear.');
      await attachPhoto(page);
    },
    typed: ['Title', 'A dvie', 'A dive'],
    submit: 'Post',
    writesTo: /\/posts$/,
    stored: listed(
      () => '/posts?mine=true',
      ({ title }) => title,
    ),
  },
  comment: {
    from: ({ postId }) => `/post/${postId}`,
    open: async () => {},
    typed: ['Write a comment', 'Any shade?', 'Any shade at noon?'],
    submit: 'Send',
    writesTo: /\/comments$/,
    stored: listed(
      ({ postId }) => `/comments?postId=${postId}`,
      ({ body }) => body,
    ),
  },
  review: {
    from: spotPage,
    async open(page) {
      await tab(page, 'Reviews').click();
      await button(page, /^(Write a|Edit your) review$/).click();
    },
    fill: (page) => radio(page, '4 of 5 stars').click(),
    typed: ['Your review', 'Cold', 'Cold and clear'],
    submit: 'Save review',
    writesTo: /\/reviews\/mine$/,
    stored: listed(
      ({ spotId }) => `/spots/${spotId}/reviews`,
      ({ text }) => text,
    ),
  },
  headcount: {
    from: spotPage,
    open: (page) => button(page, 'Report Headcount').click(),
    typed: ['People here now', '12', '21'],
    submit: 'Submit',
    writesTo: /\/headcount$/,
    stored: async ({ server }) =>
      (await server.context.db.selectFrom('headcountReports').select('count').execute()).map(({ count }) => `${count}`),
  },
  reservation: {
    from: spotPage,
    open: (page) => button(page, 'Reserve').click(),
    fill: (page) => radio(page, /^13:00/).click(),
    typed: ['Party size', '3', '4'],
    submit: 'Confirm reservation',
    writesTo: /\/reservations$/,
    stored: listed(
      () => '/reservations',
      ({ partySize }) => partySize,
    ),
  },
  edit: {
    from: spotPage,
    open: (page) => button(page, 'Request Edit').click(),
    fill: (page) => field(page, 'Reason').fill('I measured it today'),
    typed: ['Depth (m)', '5', '6'],
    submit: 'Submit request',
    writesTo: /\/edit-requests$/,
    stored: listed(
      () => '/edit-requests',
      ({ changes }) => changes.depthM,
    ),
  },
} satisfies Record<string, FormUse>;

/** A phone with the form open and filled in. */
export async function filledIn(site: WritingSite, { from, open, fill, typed: [label, first] }: FormUse) {
  const page = await site.phone(from(site));
  await open(page);
  await fill?.(page);
  await field(page, label).fill(first);
  return page;
}
