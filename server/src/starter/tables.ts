import { primaryKey, required } from '../db/columns';
import type { Db } from '../db/tables';

export interface StarterTables {
  /** The text of each pair of files that was loaded. The last one tells the next which values were ours. */
  starterLists: { number: number; spots: string; retired: string };
}

export async function createStarterTables(db: Db): Promise<void> {
  await db.schema
    .createTable('starterLists')
    .addColumn('number', 'integer', primaryKey)
    .addColumn('spots', 'text', required)
    .addColumn('retired', 'text', required)
    .execute();
  await db.schema.alterTable('spots').addColumn('sameAs', 'text').execute();
}
