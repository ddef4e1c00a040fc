import type { Target } from '@waterspot/core/content/authored';
import type { Suspension } from '@waterspot/core/moderation/suspensions';
import type { Paged, PageQuery } from '@waterspot/core/paging';
import type { InferResult } from 'kysely';
import { holdAccountsOf } from '../accounts/returning';
import type { Context } from '../context';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';
import { orderedId } from '../ids';
import { writeSpots } from '../spots/writeSpots';
import { readItem } from './items';
import { putBack, takeDown } from './takedowns';

const suspensionsIn = (db: Db) =>
  db
    .selectFrom('suspensions')
    .select((eb) => [
      'id',
      'createdAt',
      eb
        .selectFrom('users')
        .select('nickname')
        .whereRef('users.suspensionId', '=', 'suspensions.id')
        .where('deleted', '=', 0)
        .limit(1)
        .as('nickname'),
      eb
        .selectFrom('takedowns')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('takedowns.suspensionId', '=', 'suspensions.id')
        .as('takenDown'),
    ]);

function present(row: InferResult<ReturnType<typeof suspensionsIn>>[number]): Suspension {
  return { ...row, takenDown: row.takenDown ?? 0, createdAt: new Date(row.createdAt).toISOString() };
}

export function listSuspensions(db: Db, page: PageQuery): Promise<Paged<Suspension>> {
  return readPage(suspensionsIn(db), 'suspensions.id', page, present);
}

/** Suspends the person behind a target and hides all their items. Doing it again gives the first suspension back. */
export async function suspendAuthorOf(context: Context, target: Target): Promise<Suspension> {
  const { suspension, userIds } = await writeSpots(context, async (writer) => {
    const { trx } = writer;
    const { authorId } = await readItem(trx, target);
    if (authorId === null) throw new Refusal(409, 'no_author', 'No member added this spot');
    const userIds = await holdAccountsOf(trx, authorId);
    const accounts = await trx
      .selectFrom('users')
      .select(['role', 'suspensionId'])
      .where('id', 'in', userIds)
      .execute();
    if (accounts.some(({ role }) => role === 'operator')) {
      throw new Refusal(409, 'is_operator', 'An operator cannot be suspended');
    }
    const running = accounts.find(({ suspensionId }) => suspensionId !== null)?.suspensionId;
    const id = running ?? orderedId();
    if (id !== running) {
      await trx.insertInto('suspensions').values({ id, userId: authorId, createdAt: context.now() }).execute();
      await trx.updateTable('users').set({ suspensionId: id }).where('id', 'in', userIds).execute();
      await takeDown(context.events, writer, id, userIds);
    }
    return { userIds, suspension: await suspensionsIn(trx).where('id', '=', id).executeTakeFirstOrThrow() };
  });
  for (const userId of userIds) await context.events.tell('suspensionChanged', { userId });
  return present(suspension);
}

/** Lifting it twice is no error, so that a retry succeeds. */
export async function liftSuspension(context: Context, id: string): Promise<void> {
  const freed = await writeSpots(context, async (writer) => {
    const { trx } = writer;
    const suspension = await trx.selectFrom('suspensions').select('userId').where('id', '=', id).executeTakeFirst();
    if (suspension === undefined) return [];
    await holdAccountsOf(trx, suspension.userId);
    const accounts = trx.updateTable('users').where('suspensionId', '=', id);
    const freed = await accounts.set({ suspensionId: null }).returning('id').execute();
    await putBack(context.events, writer, id);
    await trx.deleteFrom('suspensions').where('id', '=', id).execute();
    return freed;
  });
  for (const account of freed) await context.events.tell('suspensionChanged', { userId: account.id });
}
