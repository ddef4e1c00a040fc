import type { Target } from '@waterspot/core/content/authored';
import type { Db } from '../db/tables';
import { releaseMedia } from '../media/attach';

export const CONTENT_TABLES = { post: 'posts', comment: 'comments', review: 'reviews', chat: 'chatMessages' } as const;

export type Content = Target & { type: keyof typeof CONTENT_TABLES };

/** Whatever has an author and can be hidden. */
export const ITEM_TABLES = { ...CONTENT_TABLES, spot: 'spots' } as const;
export type ItemType = keyof typeof ITEM_TABLES;
export const ITEM_TYPES = Object.keys(ITEM_TABLES) as ItemType[];

const ERASED = {
  post: { removed: 1, title: '', body: '', mediaIds: '[]' },
  comment: { removed: 1, body: '' },
  review: { removed: 1, text: '', mediaIds: '[]' },
  chat: { removed: 1, text: '', mediaId: null },
} as const;

/**
 * Removes an item with its words and files. The row stays, `hidden` included, for the reports and numbers that refer
 * to it. A post's comments can be reached only through it, so they go too.
 */
export async function eraseContent(trx: Db, item: Content): Promise<void> {
  await trx.updateTable(CONTENT_TABLES[item.type]).set(ERASED[item.type]).where('id', '=', item.id).execute();
  if (item.type === 'post')
    await trx.updateTable('comments').set(ERASED.comment).where('postId', '=', item.id).execute();
  await releaseMedia(trx, item);
}
