import type { Target } from '@waterspot/core/content/authored';
import type { Reason, Report } from '@waterspot/core/moderation/reports';
import { sql } from 'kysely';
import { primaryKey, required, userColumn } from '../db/columns';
import type { Db } from '../db/tables';

export interface ReportsTable {
  /** From `orderedId`. */
  id: string;
  reporterId: string;
  targetType: Target['type'];
  targetId: string;
  reason: Reason;
  /** An operator's decision closes it, and it then counts no more. */
  status: Report['status'];
  createdAt: number;
}

export interface ModerationTables {
  reports: ReportsTable;
}

export async function createModerationTables(db: Db): Promise<void> {
  await db.schema
    .createTable('reports')
    .addColumn('id', 'text', primaryKey)
    .addColumn('reporterId', 'text', userColumn)
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('reportsByReporter').on('reports').columns(['reporterId', 'id']).execute();
  await db.schema
    .createIndex('oneOpenReportEach')
    .on('reports')
    .unique()
    .columns(['targetType', 'targetId', 'reporterId'])
    .where(sql.ref('status'), '=', 'open')
    .execute();

  // The operators' queue reads only these few rows, however large the tables grow.
  for (const table of ['posts', 'comments', 'reviews', 'chatMessages', 'spots']) {
    await db.schema
      .createIndex(`${table}InQueue`)
      .on(table)
      .column('id')
      .where(sql<boolean>`"hidden" = 1 and "removed" = 0`)
      .execute();
  }
  await db.schema.createIndex('usersInQueue').on('users').column('id').where(sql.ref('muted'), '=', 1).execute();
}
