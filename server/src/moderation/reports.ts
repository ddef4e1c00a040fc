import type { Target } from '@waterspot/core/content/authored';
import { REPORTS_TO_HIDE, type Report, type ReportInput } from '@waterspot/core/moderation/reports';
import type { Paged, PageQuery } from '@waterspot/core/paging';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Viewer } from '../accounts/sessions';
import { CONTENT_TABLES } from '../content/erase';
import { spotVisibleTo, visibleTo } from '../content/visibility';
import type { Context } from '../context';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../errors';
import { orderedId } from '../ids';
import { withTarget } from './standing';
import type { ReportsTable } from './tables';

const PARENTS: Partial<Record<Target['type'], { type: Target['type']; column: string }>> = {
  comment: { type: 'post', column: 'postId' },
  review: { type: 'spot', column: 'spotId' },
};

export const ownTarget = (): Refusal =>
  new Refusal(403, 'own_target', 'You cannot report or block yourself, or something of your own');

/** A condition on `reports`. Each part is a value or a column. */
export function openOn(type: string | RawBuilder<unknown>, id: string | RawBuilder<unknown>): RawBuilder<SqlBool> {
  return sql`("reports"."targetType" = ${type} and "reports"."targetId" = ${id} and "reports"."status" = 'open')`;
}

function present({ id, targetType, targetId, reason, status, createdAt }: ReportsTable): Report {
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

/** Reporting again while one's report is open gives that report back, so a retry makes one record. */
export function fileReport(context: Context, reporter: Viewer, input: ReportInput): Promise<Report> {
  const target = { type: input.targetType, id: input.targetId };
  return withTarget(context, target, async ({ trx, standing, set }) => {
    const open = await trx.selectFrom('reports').selectAll().where(openOn(target.type, target.id)).execute();
    const earlier = open.find(({ reporterId }) => reporterId === reporter.id);
    if (earlier) return present(earlier);

    const owner = await visibleOwner(trx, reporter, target);
    if (owner === undefined) throw notFound(target.type);
    if (owner === reporter.id) throw ownTarget();

    const row: ReportsTable = {
      ...input,
      id: orderedId(),
      reporterId: reporter.id,
      status: 'open',
      createdAt: context.now(),
    };
    await trx.insertInto('reports').values(row).execute();
    if (standing === 'shown' && open.length + 1 >= REPORTS_TO_HIDE) await set('hidden');
    return present(row);
  });
}

export function reportsBy(db: Db, reporterId: string, page: PageQuery): Promise<Paged<Report>> {
  return readPage(db.selectFrom('reports').selectAll().where('reporterId', '=', reporterId), 'id', page, present);
}

/** What the reports have already hidden stays in the operators' queue. */
export async function withdrawReports(trx: Db, reporterId: string): Promise<void> {
  await trx.deleteFrom('reports').where('reporterId', '=', reporterId).where('status', '=', 'open').execute();
}
