import type { Alert } from '@waterspot/core/alerts/alert';
import { primaryKey, required, userColumn } from '../db/columns';
import type { Db } from '../db/tables';

export interface AlertTables {
  /** Holds no nickname or excerpt, so nothing here outlives the deletion of what it was about. */
  alerts: {
    id: string;
    userId: string;
    kind: Alert['kind'];
    subjectId: string;
    /** The id of the comment, message, request or reservation, until an app has shown the alert. */
    unseenId: string | null;
    createdAt: number;
  };
}

export async function createAlertTables(db: Db): Promise<void> {
  await db.schema
    .createTable('alerts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', userColumn)
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('alertsByUser').on('alerts').column('userId').execute();
  await db.schema.createIndex('alertsByAge').on('alerts').column('createdAt').execute();
}

export async function addUnseenAlerts(db: Db): Promise<void> {
  await db.schema.alterTable('alerts').addColumn('unseenId', 'text').execute();
  await db.schema.createIndex('alertsUnseen').on('alerts').unique().columns(['userId', 'unseenId']).execute();
}
