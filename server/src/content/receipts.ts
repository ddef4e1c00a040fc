import { createHash } from 'node:crypto';
import { receiptSchema, writeKeySchema } from '@waterspot/core/content/receipt';
import { DAY_MS } from '@waterspot/core/seoulTime';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { memberOf, MEMBERS } from '../accounts/access';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';
import type { Api } from '../http/api';

const KEPT_MS = 30 * DAY_MS;

/** Names one write. Null when the client gave no key, and then every try is a write of its own. */
export type WriteKey = {
  /** This try's receipt. The content is part of its name. */
  tryId: string;
  /** The receipt that all the tries of a draft share, whatever was changed between them. */
  draftId: string | null;
} | null;

const receiptId = (...parts: unknown[]): string => createHash('sha256').update(JSON.stringify(parts)).digest('hex');
const isKey = (key: unknown): key is string => typeof key === 'string' && key !== '';

export function writeKey(
  userId: string,
  { key, draftKey }: { key?: unknown; draftKey?: unknown },
  content: unknown,
): WriteKey {
  if (isKey(draftKey)) return { tryId: receiptId(userId, draftKey, content), draftId: receiptId(userId, draftKey) };
  return isKey(key) ? { tryId: receiptId(userId, key, content), draftId: null } : null;
}

export function writeKeyOf(request: FastifyRequest, body = request.body): WriteKey {
  const { 'idempotency-key': key, 'draft-key': draftKey } = request.headers;
  return writeKey(memberOf(request).id, { key, draftKey }, [request.url, body]);
}

export const alreadyWritten = (): Refusal =>
  new Refusal(409, 'already_written', 'An earlier try of this draft, with other content, made a record');

/** False when the receipt was there already. */
async function claim(trx: Db, id: string, now: number): Promise<boolean> {
  const claimed = await trx
    .insertInto('receipts')
    // The day is enough for clean-up, and an exact time could tie a receipt to an anonymous report.
    .values({ id, recordId: '', createdAt: now - (now % DAY_MS) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return claimed !== undefined;
}

const receipt = (db: Db, id: string) => db.selectFrom('receipts').select('recordId as id').where('id', '=', id);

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
  const { tryId, draftId } = key;
  if (!(await claim(trx, tryId, now)))
    return { ...(await receipt(trx, tryId).executeTakeFirstOrThrow()), repeated: true };
  if (draftId !== null && !(await claim(trx, draftId, now))) throw alreadyWritten();
  const id = await create();
  await trx
    .updateTable('receipts')
    .set({ recordId: id })
    .where('id', 'in', [tryId, draftId ?? tryId])
    .execute();
  return { id, repeated: false };
}

export function receiptRoutes(api: Api, { db, now, chores }: Context): void {
  api.get(
    '/receipts/:key',
    {
      config: MEMBERS,
      schema: {
        summary: 'Ask which record your write with this Draft-Key made, after its reply was lost',
        tags: ['receipts'],
        params: z.object({ key: writeKeySchema }),
        response: { 200: receiptSchema },
      },
    },
    async (request) => {
      const draftId = receiptId(memberOf(request).id, request.params.key);
      const made = await receipt(db, draftId)
        // A headcount report is its own receipt.
        .unionAll(db.selectFrom('headcountReports').select('id').where('id', '=', draftId))
        .executeTakeFirst();
      return { recordId: made?.id ?? null };
    },
  );

  chores.add('old receipts', () =>
    db
      .deleteFrom('receipts')
      .where('createdAt', '<', now() - KEPT_MS)
      .execute(),
  );
}
