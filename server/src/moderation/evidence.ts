import type { Version } from '@waterspot/core/moderation/queue';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { ITEM_TABLES, ITEM_TYPES } from '../content/erase';
import type { Db } from '../db/tables';
import { releaseMedia } from '../media/attach';

// An open report keeps the words and files that were reported, whatever their author changes afterwards.

const VERSIONS_SHOWN = 5;

export async function keepEvidence(trx: Db, reportId: string, version: Version): Promise<void> {
  await trx
    .updateTable('reports')
    .set({ seen: JSON.stringify(version) })
    .where('id', '=', reportId)
    .execute();
  const ids = [...version.mediaIds, ...version.messages.flatMap(({ mediaId }) => mediaId ?? [])];
  if (ids.length === 0) return;
  // The update takes the files' locks, so none is released unnoticed in between.
  const kept = await trx
    .updateTable('media')
    .set({ status: 'attached' })
    .where('id', 'in', ids)
    .where('status', '=', 'attached')
    .returning('id')
    .execute();
  if (kept.length === 0) return;
  await trx
    .insertInto('mediaUses')
    .values(kept.map(({ id }) => ({ itemType: 'report', itemId: reportId, mediaId: id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function releaseEvidence(trx: Db, reports: readonly { id: string }[]): Promise<void> {
  for (const { id } of reports) await releaseMedia(trx, { type: 'report', id });
}

/** Closes the open reports that meet a condition. `dismissedAs` is the target's fingerprint if they were unfounded. */
export async function closeReports(trx: Db, which: RawBuilder<SqlBool>, dismissedAs = ''): Promise<void> {
  const closed = await trx
    .updateTable('reports')
    .set({ status: 'closed', seen: null, dismissedAs })
    .where(which)
    .returning('id')
    .execute();
  await releaseEvidence(trx, closed);
}

/** A condition on `reports`: the item has been deleted, by anyone or with its post or spot, or the member has left. */
export const targetIsGone: RawBuilder<SqlBool> = sql`(${sql.join(
  [...ITEM_TYPES.map((type) => [type, ITEM_TABLES[type], 'removed'] as const), ['user', 'users', 'deleted']].map(
    ([type, table, flag]) => sql`("reports"."targetType" = ${sql.lit(type)} and exists (
      select 1 from ${sql.table(table)} as "item" where "item"."id" = "reports"."targetId" and ${sql.ref(flag)} = 1))`,
  ),
  sql` or `,
)})`;

/** What is deleted must not live on as evidence. */
export function closeReportsOfGone(db: Db): Promise<void> {
  return db.transaction().execute((trx) => closeReports(trx, sql`"status" = 'open' and ${targetIsGone}`));
}

/** The reported versions that differ from the present one. Of a member's messages, each is given once. */
export function changedVersions(seen: readonly (string | null)[], present: Version): Version[] {
  const given = new Set(present.messages.map(({ id }) => id));
  const words = ({ title, text, stars, mediaIds }: Version): string => JSON.stringify([title, text, stars, mediaIds]);
  const said = new Set([words(present)]);
  const changed: Version[] = [];
  for (const json of seen) {
    if (json === null) continue;
    const version = JSON.parse(json) as Version;
    const messages = version.messages.filter(({ id }) => !given.has(id));
    if (messages.length > 0 || !said.has(words(version))) changed.push({ ...version, messages });
    for (const { id } of messages) given.add(id);
    said.add(words(version));
  }
  return changed.slice(-VERSIONS_SHOWN);
}
