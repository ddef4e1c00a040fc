import { createHmac } from 'node:crypto';
import { DAY_MS } from '@waterspot/core/seoulTime';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../db/tables';
import type { Identity } from './identity';
import { installationKey } from './keys';

const REMEMBERED_MS = 30 * DAY_MS;

async function hashOf(db: Db, { provider, subject }: Identity): Promise<string> {
  return createHmac('sha256', await installationKey(db, 'departures'))
    .update(`${provider}:${subject}`)
    .digest('hex');
}

/** A condition on `departures`. Waiting 30 days does not end a suspension. */
function remembered(now: number): RawBuilder<SqlBool> {
  return sql`("leftAt" > ${now - REMEMBERED_MS} or exists (
    select 1 from "users" where "users"."id" = "departures"."userId" and "users"."suspensionId" is not null))`;
}

const identityOf = (db: Db, userId: string) =>
  db
    .selectFrom('departures')
    .select('identityHash')
    .where((eb) => eb.or({ userId, returnedAs: userId }));

/** This account and the same person's other remembered ones, earlier or later. A limit on a person counts them all. */
export async function accountsOf(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('departures')
    .select(['userId', 'returnedAs'])
    .where('identityHash', 'in', identityOf(db, userId))
    .execute();
  return [...new Set([userId, ...rows.flatMap((row) => [row.userId, row.returnedAs ?? userId])])];
}

/** As `accountsOf`, and the person cannot sign up again until the commit. */
export async function holdAccountsOf(trx: Db, userId: string): Promise<string[]> {
  await trx
    .updateTable('departures')
    .set((eb) => ({ leftAt: eb.ref('leftAt') }))
    .where('identityHash', 'in', identityOf(trx, userId))
    .execute();
  return accountsOf(trx, userId);
}

export async function rememberDeparture(trx: Db, userId: string, identity: Identity, leftAt: number): Promise<void> {
  await trx
    .insertInto('departures')
    .values({ userId, identityHash: await hashOf(trx, identity), leftAt })
    .execute();
}

/** Ties a new account to the same person's deleted ones, and carries over the mute and suspension of the last. */
export async function noteReturn(trx: Db, userId: string, identity: Identity, now: number): Promise<void> {
  // Written before anything is read, so that a suspension under way has either finished or will find this account.
  const { numUpdatedRows } = await trx
    .updateTable('departures')
    .set({ returnedAs: userId })
    .where('identityHash', '=', await hashOf(trx, identity))
    .where(remembered(now))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;
  const last = await trx
    .selectFrom('departures')
    .innerJoin('users', 'users.id', 'departures.userId')
    .select(['users.muted', 'users.suspensionId'])
    .where('returnedAs', '=', userId)
    .orderBy('leftAt', 'desc')
    .orderBy('users.muted', 'desc')
    .executeTakeFirstOrThrow();
  await trx.updateTable('users').set(last).where('id', '=', userId).execute();
}

export async function forgetOldDepartures(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom('departures')
    .where((eb) => eb.not(remembered(now)))
    .execute();
}
