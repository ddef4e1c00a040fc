import { createHmac } from 'node:crypto';
import { DAY_MS } from '@waterspot/core/seoulTime';
import type { Db } from '../db/tables';
import type { Identity } from './identity';
import { installationKey } from './keys';

const REMEMBERED_MS = 30 * DAY_MS;

async function hashOf(db: Db, { provider, subject }: Identity): Promise<string> {
  return createHmac('sha256', await installationKey(db, 'departures'))
    .update(`${provider}:${subject}`)
    .digest('hex');
}

/** The deleted accounts that the same person had in the last 30 days. A limit on the member also counts these. */
export async function formerIdsOf(db: Db, userId: string): Promise<string[]> {
  const rows = await db.selectFrom('departures').select('userId').where('returnedAs', '=', userId).execute();
  return rows.map((row) => row.userId);
}

export async function rememberDeparture(trx: Db, userId: string, identity: Identity, leftAt: number): Promise<void> {
  await trx
    .insertInto('departures')
    .values({ userId, identityHash: await hashOf(trx, identity), leftAt })
    .execute();
}

/** Ties a new account to the same person's deleted ones, and carries over the mute that the last of them ended with. */
export async function noteReturn(trx: Db, userId: string, identity: Identity, now: number): Promise<void> {
  const identityHash = await hashOf(trx, identity);
  const last = await trx
    .selectFrom('departures')
    .innerJoin('users', 'users.id', 'departures.userId')
    .select('users.muted')
    .where('identityHash', '=', identityHash)
    .where('leftAt', '>', now - REMEMBERED_MS)
    .orderBy('leftAt', 'desc')
    .orderBy('users.muted', 'desc')
    .executeTakeFirst();
  if (last === undefined) return;
  await trx.updateTable('departures').set({ returnedAs: userId }).where('identityHash', '=', identityHash).execute();
  await trx.updateTable('users').set({ muted: last.muted }).where('id', '=', userId).execute();
}

export async function forgetOldDepartures(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom('departures')
    .where('leftAt', '<=', now - REMEMBERED_MS)
    .execute();
}
