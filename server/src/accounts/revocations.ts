import { DAY_MS } from '@waterspot/core/seoulTime';
import { HOUR_MS } from '@waterspot/core/spots/crowd';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import type { AppleTokens } from './appleTokens';

const RETRY_MS = HOUR_MS;
const GIVE_UP_MS = 7 * DAY_MS;

/** Call it in the deletion's transaction, so that neither a crash nor trouble at Apple leaves the token in force. */
export async function oweRevocation(trx: Db, token: string, now: number): Promise<void> {
  await trx
    .insertInto('appleRevocations')
    .values({ token, owedSince: now, dueAt: now + RETRY_MS })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function revokeOwed(db: Db, apple: AppleTokens | null, token: string): Promise<void> {
  if (await apple?.revoke(token)) await db.deleteFrom('appleRevocations').where('token', '=', token).execute();
}

/** One a round, so that a slow Apple does not hold up the other chores. */
export async function retryRevocation({ db, now }: Context, apple: AppleTokens | null): Promise<void> {
  await db
    .deleteFrom('appleRevocations')
    .where('owedSince', '<=', now() - GIVE_UP_MS)
    .execute();
  const next = db.selectFrom('appleRevocations').select('token').where('dueAt', '<=', now()).orderBy('dueAt').limit(1);
  const due = await db
    .updateTable('appleRevocations')
    .set({ dueAt: now() + RETRY_MS })
    .where('token', 'in', next)
    .returning('token')
    .executeTakeFirst();
  if (due) await revokeOwed(db, apple, due.token);
}
