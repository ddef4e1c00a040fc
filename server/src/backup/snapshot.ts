import { sql } from 'kysely';
import { appliedMigrations } from '../db/migrate';
import { connect, connectAt } from '../db/open';
import { sqliteDialect } from '../db/sqlite';
import type { Db } from '../db/tables';
import { syncFile } from '../files';
import { AWAITING_EPOCH } from '../spots/epoch';
import { copyTables, emptyLeftBehind, isPostgres, postgresRows, sqliteTables } from './copyTables';

/** Opens a SQLite file, brought up to date, for as long as `work` takes. */
export async function withSqlite<T>(file: string, work: (db: Db) => Promise<T>): Promise<T> {
  const db = await connect(sqliteDialect(file));
  return work(db).finally(() => db.destroy());
}

/** Whether no server has run on the database, and nothing was imported. */
export async function isBlank(db: Db): Promise<boolean> {
  if ((await appliedMigrations(db)).length === 0) return true;
  for (const table of ['marks', 'spots', 'users'] as const) {
    if (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst()) return false;
  }
  return true;
}

/** Makes a copy fit to be served in place of its original. */
export async function detach(copy: Db): Promise<void> {
  await emptyLeftBehind(copy);
  await copy.updateTable('catalogueHead').set({ epoch: AWAITING_EPOCH }).execute();
}

/**
 * Writes one moment of the database to a new SQLite file of the same release, without holding up its writers. `read`
 * gets that moment.
 */
export async function snapshot<T>(source: Db, file: string, read: (copy: Db) => Promise<T>): Promise<T> {
  if (!isPostgres(source)) await sql`vacuum into ${file}`.execute(source);
  const copy = await connectAt(sqliteDialect(file), await appliedMigrations(source));
  let result: T;
  try {
    if (isPostgres(source)) {
      const tables = await sqliteTables(copy);
      await source
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((from) => copy.transaction().execute((to) => copyTables(tables, postgresRows(from), to)));
    }
    await detach(copy);
    result = await read(copy);
  } finally {
    await copy.destroy();
  }
  await syncFile(file);
  return result;
}
