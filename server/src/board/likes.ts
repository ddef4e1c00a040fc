import type { LikeTarget } from '@waterspot/core/board/inputs';
import type { Like } from '@waterspot/core/board/replies';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Viewer } from '../accounts/sessions';
import type { Db } from '../db/tables';
import { ENTRY_TABLES, requireVisible, type EntryType } from './entries';

/** Whether the viewer likes the entry with this id, which may be a column. */
export function likedBy(viewer: Viewer | null, type: EntryType, id: string | RawBuilder<unknown>): RawBuilder<SqlBool> {
  if (viewer === null) return sql`false`;
  return sql`exists (select 1 from "likes" where "userId" = ${viewer.id} and "targetType" = ${type} and "targetId" = ${id})`;
}

export async function readLike(db: Db, viewer: Viewer | null, target: LikeTarget): Promise<Like> {
  const { likeCount } = await requireVisible(db, viewer, target.targetType, target.targetId);
  const { liked } = await db
    .selectNoFrom(likedBy(viewer, target.targetType, target.targetId).as('liked'))
    .executeTakeFirstOrThrow();
  return { ...target, likeCount, liked: Boolean(liked) };
}

/** Keeps one statement under both databases' limits on parameters. */
const BATCH = 5_000;

/** Counts move only by the rows that a statement really added or deleted, which keeps simultaneous likes exact. */
async function shiftCounts(trx: Db, targets: LikeTarget[], step: 1 | -1): Promise<void> {
  for (const [type, table] of Object.entries(ENTRY_TABLES)) {
    const ids = targets.filter(({ targetType }) => targetType === type).map(({ targetId }) => targetId);
    for (let start = 0; start < ids.length; start += BATCH) {
      await trx
        .updateTable(table)
        .set((eb) => ({ likeCount: eb('likeCount', '+', step) }))
        .where('id', 'in', ids.slice(start, start + BATCH))
        .execute();
    }
  }
}

export async function addLike(trx: Db, userId: string, target: LikeTarget): Promise<void> {
  const added = await trx
    .insertInto('likes')
    .values({ userId, ...target })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();
  await shiftCounts(trx, added, 1);
}

/** Without a target, every like of the member. */
export async function withdrawLikes(trx: Db, userId: string, target?: LikeTarget): Promise<void> {
  const withdrawn = await trx
    .deleteFrom('likes')
    .where((eb) => eb.and({ userId, ...target }))
    .returningAll()
    .execute();
  await shiftCounts(trx, withdrawn, -1);
}
