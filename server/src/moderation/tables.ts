import type { Target } from '@waterspot/core/content/authored';
import type { Reason, Report } from '@waterspot/core/moderation/reports';
import { sql, type Generated } from 'kysely';
import type { ItemType } from '../content/erase';
import { primaryKey, required, userColumn, type Flag } from '../db/columns';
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
  /** Whether it counts towards hiding its target. */
  counts: Generated<Flag>;
  /** What the target said when it was reported, as a `Version` in JSON. It is erased when the report closes. */
  seen: string | null;
  /** On a dismissed report, the target's `fingerprint` then. Empty on one that closed otherwise, null from 0.1.0. */
  dismissedAs: string | null;
  createdAt: number;
}

export interface ModerationTables {
  reports: ReportsTable;
  /** `userId` is the account whose item the operator acted on. `users.suspensionId` marks all of that person's. */
  suspensions: { id: string; userId: string; createdAt: number };
  /** What a suspension has hidden, and whether reports had hidden it before. */
  takedowns: { targetType: ItemType; targetId: string; suspensionId: string; wasHidden: Flag };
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

export async function addSuspensions(db: Db): Promise<void> {
  const reports = db.schema.alterTable('reports');
  await reports.addColumn('counts', 'integer', (column) => column.notNull().defaultTo(1)).execute();
  await reports.addColumn('seen', 'text').execute();
  await reports.addColumn('dismissedAs', 'text').execute();
  await db.schema.createIndex('commentsByAuthor').on('comments').columns(['authorId', 'id']).execute();

  await db.schema
    .createTable('suspensions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', userColumn)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema
    .createTable('takedowns')
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('suspensionId', 'text', (column) => column.notNull().references('suspensions.id'))
    .addColumn('wasHidden', 'integer', required)
    .addPrimaryKeyConstraint('takedownsKey', ['targetType', 'targetId'])
    .execute();
  await db.schema
    .createIndex('takedownsBySuspension')
    .on('takedowns')
    .columns(['suspensionId', 'targetType'])
    .execute();
}
