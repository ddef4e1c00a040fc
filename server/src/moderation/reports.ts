import type { Target } from '@waterspot/core/content/authored';
import { REPORTS_TO_HIDE, type Report, type ReportInput } from '@waterspot/core/moderation/reports';
import type { Paged, PageQuery } from '@waterspot/core/paging';
import { sql, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import { spendAllowance } from '../accounts/allowances';
import { accountsOf } from '../accounts/returning';
import type { Viewer } from '../accounts/sessions';
import { CONTENT_TABLES } from '../content/erase';
import { spotVisibleTo, unsuspended, visibleTo } from '../content/visibility';
import type { Context } from '../context';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../errors';
import { orderedId } from '../ids';
import { keepEvidence, releaseEvidence } from './evidence';
import { readItem, type Item } from './items';
import { withTarget } from './standing';
import type { ReportsTable } from './tables';

const PARENTS: Partial<Record<Target['type'], { type: Target['type']; column: string }>> = {
  comment: { type: 'post', column: 'postId' },
  review: { type: 'spot', column: 'spotId' },
};

export const ownTarget = (): Refusal =>
  new Refusal(403, 'own_target', 'You cannot report or block yourself, or something of your own');

/** A condition on `reports`. */
export function openOn({ type, id }: Target): RawBuilder<SqlBool> {
  return sql`("reports"."targetType" = ${type} and "reports"."targetId" = ${id} and "reports"."status" = 'open')`;
}

function present({ id, targetType, targetId, reason, status, createdAt }: Selectable<ReportsTable>): Report {
  return { id, targetType, targetId, reason, status, createdAt: new Date(createdAt).toISOString() };
}

/** Whose the target is; undefined when this member cannot see it, or the post or spot that it belongs to. */
async function visibleOwner(trx: Db, viewer: Viewer, { type, id }: Target): Promise<string | null | undefined> {
  if (type === 'user') {
    return (await trx.selectFrom('users').select('id').where('id', '=', id).where('deleted', '=', 0).executeTakeFirst())
      ?.id;
  }
  if (type === 'spot') {
    const spot = await trx
      .selectFrom('spots')
      .select(['createdBy', 'hidden', 'removed'])
      .where('id', '=', id)
      .executeTakeFirst();
    return spot && spotVisibleTo(viewer, spot) ? spot.createdBy : undefined;
  }
  const table = CONTENT_TABLES[type];
  const parent = PARENTS[type];
  const item = await trx
    .selectFrom(table)
    .select(['authorId', sql.ref<string>(parent?.column ?? 'id').as('parentId')])
    .where('id', '=', id)
    .where(visibleTo(viewer, table))
    .executeTakeFirst();
  if (item && parent && (await visibleOwner(trx, viewer, { type: parent.type, id: item.parentId })) === undefined) {
    return undefined;
  }
  return item?.authorId;
}

/** Whether an operator has dismissed this person's report of the item as it is now. */
async function wasDismissed(trx: Db, reporterId: string, target: Target, item: Item): Promise<boolean> {
  const closed = await trx
    .selectFrom('reports')
    .select(['dismissedAs', 'createdAt'])
    .where('reporterId', 'in', await accountsOf(trx, reporterId))
    .where((eb) => eb.and({ targetType: target.type, targetId: target.id, status: 'closed' }))
    .execute();
  return closed.some(({ dismissedAs, createdAt }) =>
    dismissedAs === null ? (item.editedAt ?? 0) <= createdAt : dismissedAs === item.fingerprint,
  );
}

async function peopleAgainst(trx: Db, target: Target): Promise<number> {
  const { count } = await trx
    .selectFrom('reports')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(openOn(target))
    .where('counts', '=', 1)
    .where(unsuspended('reporterId'))
    .executeTakeFirstOrThrow();
  return count;
}

/** Reporting again while one's report is open gives that report back, so a retry makes one record. */
export function fileReport(context: Context, reporter: Viewer, input: ReportInput): Promise<Report> {
  const target = { type: input.targetType, id: input.targetId };
  return withTarget(context, target, async ({ trx, standing, set }) => {
    const earlier = await trx
      .selectFrom('reports')
      .selectAll()
      .where(openOn(target))
      .where('reporterId', '=', reporter.id)
      .executeTakeFirst();
    const item = await readItem(trx, target);
    const counts = (await wasDismissed(trx, reporter.id, target, item)) ? 0 : 1;
    // A report that did not count starts to once it is repeated after an edit.
    if (earlier && earlier.counts >= counts) return present(earlier);

    const owner = await visibleOwner(trx, reporter, target);
    if (owner === undefined) throw notFound(target.type);
    if (owner === reporter.id) throw ownTarget();
    const createdAt = context.now();
    await spendAllowance(trx, reporter.id, 'report', createdAt);
    if (target.type === 'spot') await spendAllowance(trx, reporter.id, 'spot_report', createdAt);

    const row = await trx
      .insertInto('reports')
      .values({ ...input, id: earlier?.id ?? orderedId(), reporterId: reporter.id, status: 'open', counts, createdAt })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ reason: input.reason, counts }))
      .returningAll()
      .executeTakeFirstOrThrow();
    await keepEvidence(trx, row.id, item.version);
    if (standing === 'shown' && (await peopleAgainst(trx, target)) >= REPORTS_TO_HIDE) await set('hidden');
    return present(row);
  });
}

export function reportsBy(db: Db, reporterId: string, page: PageQuery): Promise<Paged<Report>> {
  return readPage(db.selectFrom('reports').selectAll().where('reporterId', '=', reporterId), 'id', page, present);
}

/** What the reports have already hidden stays in the operators' queue. */
export async function withdrawReports(trx: Db, reporterId: string): Promise<void> {
  const open = trx.deleteFrom('reports').where('reporterId', '=', reporterId).where('status', '=', 'open');
  await releaseEvidence(trx, await open.returning('id').execute());
}
