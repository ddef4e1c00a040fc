import type { Target } from '@waterspot/core/content/authored';
import type { Backlog, QueueEntry } from '@waterspot/core/moderation/queue';
import type { Paged, PageQuery } from '@waterspot/core/paging';
import { sql, type RawBuilder } from 'kysely';
import { ITEM_TABLES, ITEM_TYPES } from '../content/erase';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';
import { awaitsOperator } from '../edits/queries';
import { changedVersions, targetIsGone } from './evidence';
import { inspect } from './items';
import { openOn } from './reports';

interface Waiting {
  /** A rank, and then the id of the oldest open report or, without one, of the target. */
  id: string;
  targetType: Target['type'];
  targetId: string;
}

/** The last rank: a member who was kept muted needs no decision, but stays where an operator can unmute them. */
const KEPT_MUTED = '3';
const RECENT_REPORTS = 50;

const hiddenRows = (type: string, table: string, condition: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`select ${sql.lit(type)}, "id", null, 0, 1 from ${sql.table(table)} where ${condition}`;

/** A row for each reason to be in the queue. It is read from the items too, so nothing hidden can be missing from it. */
const causes = sql.join(
  [
    sql`select "targetType", "targetId", "id" as "reportId",
      case when "reason" = 'danger' then 1 else 0 end as "danger", 0 as "hidden"
    from "reports" where "status" = 'open' and not ${targetIsGone}`,
    ...ITEM_TYPES.map((type) => hiddenRows(type, ITEM_TABLES[type], sql`"hidden" = 1 and "removed" = 0`)),
    hiddenRows('user', 'users', sql`"muted" = 1 and "deleted" = 0`),
  ],
  sql` union all `,
);

/** A suspended member, and what the suspension hides, have been dealt with for as long as it lasts. */
const waiting = sql<Waiting>`(
  select "targetType", "targetId",
    case when "targetType" = 'user' and count("reportId") = 0 then ${sql.lit(KEPT_MUTED)}
      else cast(2 - max("danger") - max("hidden") as text) end || coalesce(min("reportId"), "targetId") as "id"
  from (${causes}) as "causes"
  where not exists (
      select 1 from "takedowns"
      where "takedowns"."targetType" = "causes"."targetType" and "takedowns"."targetId" = "causes"."targetId")
    and not exists (
      select 1 from "users"
      where "causes"."targetType" = 'user' and "users"."id" = "causes"."targetId" and "suspensionId" is not null)
  group by "targetType", "targetId"
)`.as('waiting');

async function entryFor(db: Db, { id, targetType, targetId }: Waiting): Promise<QueueEntry> {
  const target = { type: targetType, id: targetId };
  const open = db.selectFrom('reports').where(openOn(target));
  const reasons = await open
    .select((eb) => ['reason', eb.fn.countAll<number>().as('count')])
    .groupBy('reason')
    .orderBy('count', 'desc')
    .orderBy('reason')
    .execute();
  const recent = await open.select('seen').orderBy('id', 'desc').limit(RECENT_REPORTS).execute();
  const present = await inspect(db, target);
  const reportedAs = changedVersions(recent.map(({ seen }) => seen).reverse(), present);
  return { ...present, id, reasons, reportedAs };
}

/** First what is both hidden and reported as dangerous, then what is either, then the rest; each by its oldest report. */
export async function readQueue(db: Db, page: PageQuery): Promise<Paged<QueueEntry>> {
  const query = db.selectFrom(waiting).selectAll();
  const { items, nextCursor } = await readPage(query, 'waiting.id', page, (row) => row, 'asc');
  return { items: await Promise.all(items.map((row) => entryFor(db, row))), nextCursor };
}

export async function readBacklog(db: Db): Promise<Backlog> {
  const count = sql<number>`count(*)`.as('count');
  const [reported, edits] = await Promise.all([
    db.selectFrom(waiting).select(count).where('waiting.id', '<', KEPT_MUTED).executeTakeFirstOrThrow(),
    db.selectFrom('editRequests').select(count).where(awaitsOperator).executeTakeFirstOrThrow(),
  ]);
  return { reported: reported.count, edits: edits.count };
}
