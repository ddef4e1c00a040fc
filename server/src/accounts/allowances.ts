import { DAILY_LIMITS, type Allowance } from '@waterspot/core/accounts/allowances';
import { DAY_MS } from '@waterspot/core/seoulTime';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';
import { accountsOf } from './returning';

/**
 * Counts one use until `endsAt`, or refuses with 429 and the code `KIND_limit`. Call it in the write's transaction: the
 * person's simultaneous writes then take turns, and one that fails costs nothing.
 */
export async function spendAllowance(
  trx: Db,
  userId: string,
  kind: Allowance,
  now: number,
  endsAt = now + DAY_MS,
): Promise<void> {
  await trx
    .insertInto('allowances')
    .values({ userId, kind, endings: '[]', endsAt })
    .onConflict((conflict) => conflict.columns(['userId', 'kind']).doUpdateSet({ endsAt }))
    .execute();
  const rows = await trx
    .selectFrom('allowances')
    .select(['userId', 'endings'])
    .where('userId', 'in', await accountsOf(trx, userId))
    .where('kind', '=', kind)
    .execute();
  const running = ({ endings }: { endings: string }): number[] =>
    (JSON.parse(endings) as number[]).filter((ending) => ending > now);

  const spent = rows.flatMap(running);
  if (spent.length >= DAILY_LIMITS[kind]) {
    const waitS = Math.ceil((Math.min(...spent) - now) / 1000);
    const message = `A person can do this ${DAILY_LIMITS[kind]} times a day`;
    throw new Refusal(429, `${kind}_limit`, message, { 'retry-after': String(waitS) });
  }
  const own = rows.filter((row) => row.userId === userId).flatMap(running);
  await trx
    .updateTable('allowances')
    .set({ endings: JSON.stringify([...own, endsAt]) })
    .where((eb) => eb.and({ userId, kind }))
    .execute();
}

export async function forgetSpentAllowances(db: Db, now: number): Promise<void> {
  await db.deleteFrom('allowances').where('endsAt', '<=', now).execute();
}
