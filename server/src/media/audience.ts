import { MEDIA_COOKIE } from '@waterspot/core/media/rules';
import type { FastifyRequest } from 'fastify';
import { bearerOf } from '../accounts/access';
import { viewerWithToken } from '../accounts/sessions';
import { CONTENT_TABLES } from '../content/erase';
import type { Context } from '../context';
import type { Db } from '../db/tables';

const ITEM_TABLES = { ...CONTENT_TABLES, spot: 'spots' } as const;
const TOKEN_IN_COOKIES = new RegExp(`(?:^|; *)${MEDIA_COOKIE}=([\\w-]+)`);

/** Whether an attached file is for its owner and operators only: an item of it is hidden, or only a report keeps it. */
export async function isRestricted(db: Db, mediaId: string): Promise<boolean> {
  const uses = await db.selectFrom('mediaUses').select(['itemType', 'itemId']).where('mediaId', '=', mediaId).execute();
  let isShown = false;
  for (const [type, table] of Object.entries(ITEM_TABLES)) {
    const ids = uses.filter(({ itemType }) => itemType === type).map(({ itemId }) => itemId);
    if (ids.length === 0) continue;
    const hidden = db.selectFrom(table).select('id').where('id', 'in', ids).where('hidden', '=', 1);
    if (await hidden.executeTakeFirst()) return true;
    isShown = true;
  }
  return !isShown;
}

/** A browser's `img` and `video` cannot send a header, so here alone the token may come in a cookie. */
export async function isOwnerOrOperator(
  context: Context,
  { headers }: FastifyRequest,
  ownerId: string,
): Promise<boolean> {
  const token = bearerOf(headers.authorization) ?? TOKEN_IN_COOKIES.exec(headers.cookie ?? '')?.[1];
  const viewer = token === undefined ? undefined : await viewerWithToken(context, token);
  return viewer?.id === ownerId || viewer?.role === 'operator';
}
