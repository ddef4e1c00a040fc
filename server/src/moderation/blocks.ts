import type { Block } from '@waterspot/core/moderation/blocks';
import type { Paged, PageQuery } from '@waterspot/core/paging';
import type { Context } from '../context';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';
import { notFound } from '../errors';
import { ownTarget } from './reports';

const blocksOf = (db: Db, blockerId: string) =>
  db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'users.nickname', 'blocks.createdAt'])
    .where('blocks.blockerId', '=', blockerId)
    .where('users.deleted', '=', 0);

function present(row: { id: string; nickname: string | null; createdAt: number }): Block {
  return { ...row, createdAt: new Date(row.createdAt).toISOString() };
}

export function blocksBy(db: Db, blockerId: string, page: PageQuery): Promise<Paged<Block>> {
  return readPage(blocksOf(db, blockerId), 'blocks.blockedId', page, present);
}

/** Blocking someone again gives the first block back. */
export async function addBlock({ db, now, events }: Context, blockerId: string, blockedId: string): Promise<Block> {
  if (blockerId === blockedId) throw ownTarget();
  const blocked = await db
    .selectFrom('users')
    .select(['id', 'nickname'])
    .where('id', '=', blockedId)
    .where('deleted', '=', 0)
    .executeTakeFirst();
  if (blocked === undefined) throw notFound('user');
  const { createdAt } = await db
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: now() })
    // Unlike `doNothing`, this returns the row that was already there.
    .onConflict((conflict) => conflict.columns(['blockerId', 'blockedId']).doUpdateSet({ blockedId }))
    .returning('createdAt')
    .executeTakeFirstOrThrow();
  await events.tell('blocksChanged', { blockerId });
  return present({ ...blocked, createdAt });
}

export async function liftBlock({ db, events }: Context, blockerId: string, blockedId: string): Promise<void> {
  await db.deleteFrom('blocks').where('blockerId', '=', blockerId).where('blockedId', '=', blockedId).execute();
  await events.tell('blocksChanged', { blockerId });
}
