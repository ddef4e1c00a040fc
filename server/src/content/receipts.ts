import { createHash } from 'node:crypto';
import { DAY_MS } from '@waterspot/core/seoulTime';
import type { FastifyRequest } from 'fastify';
import { memberOf } from '../accounts/access';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import type { Api } from '../http/api';

const KEPT_MS = 30 * DAY_MS;

/** Names one write. Null when the client gave no key, and then every try is a write of its own. */
export type WriteKey = string | null;

/** The content is part of the name, so a draft that was changed after a lost reply is written rather than dropped. */
export function writeKey(userId: string, clientKey: unknown, content: unknown): WriteKey {
  if (typeof clientKey !== 'string' || clientKey === '') return null;
  return createHash('sha256')
    .update(JSON.stringify([userId, clientKey, content]))
    .digest('hex');
}

export function writeKeyOf(request: FastifyRequest): WriteKey {
  return writeKey(memberOf(request).id, request.headers['idempotency-key'], [request.url, request.body]);
}

/**
 * Runs `create` unless this write has been made before, and gives the record's id either way. Call it in the write's
 * transaction: a simultaneous retry then waits on the receipt's row, and a refusal leaves no receipt.
 */
export async function writeOnce(
  trx: Db,
  key: WriteKey,
  now: number,
  create: () => Promise<string>,
): Promise<{ id: string; repeated: boolean }> {
  if (key === null) return { id: await create(), repeated: false };
  const claimed = await trx
    .insertInto('receipts')
    // The day is enough for clean-up, and an exact time could tie a receipt to an anonymous report.
    .values({ id: key, recordId: '', createdAt: now - (now % DAY_MS) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (claimed === undefined) {
    const { recordId } = await trx
      .selectFrom('receipts')
      .select('recordId')
      .where('id', '=', key)
      .executeTakeFirstOrThrow();
    return { id: recordId, repeated: true };
  }
  const id = await create();
  await trx.updateTable('receipts').set({ recordId: id }).where('id', '=', key).execute();
  return { id, repeated: false };
}

export function expireReceipts(_api: Api, { db, now, chores }: Context): void {
  chores.add('old receipts', () =>
    db
      .deleteFrom('receipts')
      .where('createdAt', '<', now() - KEPT_MS)
      .execute(),
  );
}
