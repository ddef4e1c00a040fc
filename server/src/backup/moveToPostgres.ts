import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { sql } from 'kysely';
import { openDatabase } from '../db/open';
import { isInUse, sqliteFileIn } from '../db/sqlite';
import type { Db } from '../db/tables';
import { OperatorError } from '../errors';
import type { Settings } from '../settings';
import { copyTables, sqliteRows, sqliteTables } from './copyTables';
import { isBlank } from './snapshot';

/** A server that started on the file meanwhile would take writes that never reach PostgreSQL. */
async function shutOthersOut(sqlite: Db): Promise<void> {
  await sql`pragma locking_mode = exclusive`.execute(sqlite);
  await sqlite.transaction().execute((trx) => trx.selectFrom('marks').select('name').execute());
}

/** Copies the SQLite database in DATA_DIR into the empty one at DATABASE_URL, all or nothing. Media stays where it is. */
export async function moveToPostgres(settings: Settings): Promise<{ rows: number; keptAs: string }> {
  const file = sqliteFileIn(settings.DATA_DIR);
  if (!settings.DATABASE_URL) throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  if (!existsSync(file)) throw new OperatorError(`There is no ${file}. Check DATA_DIR.`);
  if (isInUse(file))
    throw new OperatorError('The SQLite database is in use. Stop the server first. Nothing was moved.');

  const sqlite = await openDatabase({ ...settings, DATABASE_URL: undefined });
  let rows: number;
  try {
    await shutOthersOut(sqlite);
    const tables = await sqliteTables(sqlite);
    const postgres = await openDatabase(settings);
    rows = await postgres
      .transaction()
      .execute(async (trx) => {
        if (!(await isBlank(trx))) {
          throw new OperatorError('The database in DATABASE_URL has been used. Give an empty one. Nothing was moved.');
        }
        return copyTables(tables, sqliteRows(sqlite), trx);
      })
      .finally(() => postgres.destroy());
  } finally {
    await sqlite.destroy();
  }
  // Otherwise a start without DATABASE_URL would serve the old rows.
  const keptAs = `${file}.moved`;
  await rename(file, keptAs);
  return { rows, keptAs };
}
