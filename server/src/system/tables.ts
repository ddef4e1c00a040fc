import { primaryKey, required } from '../db/columns';
import type { Db } from '../db/tables';

export interface SystemTables {
  migrations: { name: string };
  /** Facts about the installation that are written once. */
  marks: { name: string; value: string };
}

export async function createSystemTables(db: Db): Promise<void> {
  await db.schema
    .createTable('marks')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();
}
