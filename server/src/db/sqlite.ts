import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver, type DatabaseConnection, type Dialect } from 'kysely';
import { LOCK_WAIT_MS, readsFirst } from './readsFirst';

export const IN_MEMORY = ':memory:';

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'water-spot-map.db');
}

/** A plain BEGIN fails at once, without waiting, if another process writes between its first read and its first write. */
class WriteLockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

const isLockedOut = (error: unknown): boolean =>
  error instanceof Database.SqliteError && error.code.startsWith('SQLITE_BUSY');

/** Whether another process has the file open. It says no of a file that is too damaged to tell. */
export function isInUse(file: string): boolean {
  const database = new Database(file, { timeout: 0, fileMustExist: true });
  try {
    database.exec('pragma locking_mode = exclusive; begin immediate; commit');
    return false;
  } catch (error) {
    return isLockedOut(error);
  } finally {
    database.close();
  }
}

export function sqliteDialect(file: string): Dialect {
  if (file !== IN_MEMORY) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Database(file, { timeout: LOCK_WAIT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Otherwise deleted rows stay readable in the file's free pages, and in every copy of it.
  database.pragma('secure_delete = ON');
  // SQLite's own wait for a lock would stop the whole process.
  database.pragma('busy_timeout = 0');

  const dialect = new SqliteDialect({ database });
  const driver = new WriteLockingDriver({ database });
  dialect.createDriver = () => readsFirst({ reads: driver, writes: driver, isLockedOut });
  return dialect;
}
