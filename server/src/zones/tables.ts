import { primaryKey, required } from '../db/columns';
import type { Db } from '../db/tables';

export interface ZoneTables {
  /** The list that an operator loaded last, for each publisher. `zones` is a JSON array, and `tag` its hash. */
  zoneLists: { source: string; tag: string; zones: string };
}

export async function createZoneTables(db: Db): Promise<void> {
  await db.schema
    .createTable('zoneLists')
    .addColumn('source', 'text', primaryKey)
    .addColumn('tag', 'text', required)
    .addColumn('zones', 'text', required)
    .execute();
}
