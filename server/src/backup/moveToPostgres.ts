import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { sql } from 'kysely';
import { openDatabase } from '../db/open';
import { sqliteFileIn } from '../db/sqlite';
import type { Db } from '../db/tables';
import { OperatorError } from '../errors';
import type { Settings } from '../settings';
import { copyTables, sqliteRows, sqliteTables } from './copyTables';

/** A server still running on the file would take writes that never reach PostgreSQL. */
async function shutOthersOut(sqlite: Db): Promise<void> {
  await sql`pragma busy_timeout = 0`.execute(sqlite);
  await sql`pragma locking_mode = exclusive`.execute(sqlite);
  try {
    await sqlite.transaction().execute((trx) => trx.selectFrom('marks').select('name').execute());
  } catch (error) {
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError('The SQLite database is in use. Stop the server first. Nothing was moved.');
  }
}

async function refuseIfUsed(postgres: Db): Promise<void> {
  for (const table of ['marks', 'spots', 'users'] as const) {
    if (await postgres.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      throw new OperatorError('The database in DATABASE_URL has been used. Give an empty one. Nothing was moved.');
    }
  }
}

/** Copies the SQLite database in DATA_DIR into the empty one at DATABASE_URL, all or nothing. Media stays where it is. */
export async function moveToPostgres(settings: Settings): Promise<{ rows: number; keptAs: string }> {
  const file = sqliteFileIn(settings.DATA_DIR);
  if (!settings.DATABASE_URL) throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  if (!existsSync(file)) throw new OperatorError(`There is no ${file}. Check DATA_DIR.`);

  const sqlite = await openDatabase({ ...settings, DATABASE_URL: undefined });
  let rows: number;
  try {
    await shutOthersOut(sqlite);
    const tables = await sqliteTables(sqlite);
    const postgres = await openDatabase(settings);
    rows = await postgres
      .transaction()
      .execute(async (trx) => {
        await refuseIfUsed(trx);
        return copyTables(tables, sqliteRows(sqlite), trx);
      })
      .finally(() => postgres.destroy());
  } finally {
    await sqlite.destroy();
  }
  // Otherwise a start without DATABASE_URL would serve the old rows, and clean away the media of the new ones.
  const keptAs = `${file}.moved`;
  await rename(file, keptAs);
  return { rows, keptAs };
}
