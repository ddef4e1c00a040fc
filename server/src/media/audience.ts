import { MEDIA_COOKIE } from '@waterspot/core/media/rules';
import type { FastifyRequest } from 'fastify';
import { bearerOf } from '../accounts/access';
import { viewerWithToken } from '../accounts/sessions';
import { ITEM_TABLES } from '../content/erase';
import type { Context } from '../context';
import type { Db } from '../db/tables';

const TOKEN_IN_COOKIES = new RegExp(`(?:^|; *)${MEDIA_COOKIE}=([\\w-]+)`);

/** Everyone, or else operators and these members. */
export type Audience = 'everyone' | (string | null)[];

/** A file is kept from the public while an item of it is hidden, and when only a report holds it. */
export async function audienceOf(db: Db, { id, ownerId }: { id: string; ownerId: string }): Promise<Audience> {
  const uses = await db.selectFrom('mediaUses').select(['itemType', 'itemId']).where('mediaId', '=', id).execute();
  const idsOf = (type: string): string[] =>
    uses.filter(({ itemType }) => itemType === type).map(({ itemId }) => itemId);
  const items = Object.entries(ITEM_TABLES).filter(([type]) => idsOf(type).length > 0);
  if (items.length === 0) return [ownerId];
  for (const [type, table] of items) {
    const hidden = db.selectFrom(table).select('id').where('id', 'in', idsOf(type)).where('hidden', '=', 1);
    if (await hidden.executeTakeFirst()) return [ownerId];
  }
  if (idsOf('review').length === 0) return 'everyone';
  // A review is seen only with its spot.
  const unlisted = await db
    .selectFrom('reviews')
    .innerJoin('spots', 'spots.id', 'reviews.spotId')
    .select('spots.createdBy')
    .where('reviews.id', 'in', idsOf('review'))
    .where((eb) => eb('spots.hidden', '=', 1).or('spots.removed', '=', 1))
    .executeTakeFirst();
  return unlisted ? [ownerId, unlisted.createdBy] : 'everyone';
}

/** A browser's `img` and `video` cannot send a header, so here alone the token may come in a cookie. */
export async function isIn(context: Context, { headers }: FastifyRequest, audience: Audience): Promise<boolean> {
  if (audience === 'everyone') return true;
  const token = bearerOf(headers.authorization) ?? TOKEN_IN_COOKIES.exec(headers.cookie ?? '')?.[1];
  const viewer = token === undefined ? undefined : await viewerWithToken(context, token);
  return viewer !== undefined && (viewer.role === 'operator' || audience.includes(viewer.id));
}
