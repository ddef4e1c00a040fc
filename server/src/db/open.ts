import { existsSync } from 'node:fs';
import { Kysely, type Dialect } from 'kysely';
import { OperatorError } from '../errors';
import { keysIn, mediaDir } from '../media/folder';
import type { DatabaseKind, Settings } from '../settings';
import { beginEpochIfRestored } from '../spots/epoch';
import { claimAs } from '../system/marks';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect, sqliteFileIn } from './sqlite';
import type { Db, Tables } from './tables';

/** A database that `prepare` refuses stays as it was. */
async function prepared(dialect: Dialect, prepare: (trx: Db) => Promise<void>): Promise<Db> {
  const db = new Kysely<Tables>({ dialect });
  try {
    await db.transaction().execute(prepare);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Brings the database up to date. With `kind`, it also marks it as that kind. */
export function connect(dialect: Dialect, kind?: DatabaseKind): Promise<Db> {
  return prepared(dialect, async (trx) => {
    await migrate(trx);
    if (kind) await claimAs(trx, kind);
    await beginEpochIfRestored(trx);
  });
}

/** Applies no migration but these, so the database may lack the tables and columns of later releases. */
export function connectAt(dialect: Dialect, migrations: readonly string[]): Promise<Db> {
  return prepared(dialect, (trx) => migrate(trx, migrations));
}

export function describeDatabase({ DATABASE_URL, DATA_DIR }: Settings): string {
  return DATABASE_URL ? 'the database in DATABASE_URL' : sqliteFileIn(DATA_DIR);
}

/** Such a folder's database is elsewhere or lost, and a new one beside it would be a stray. */
async function refuseIfOrphaned(settings: Settings): Promise<void> {
  const file = sqliteFileIn(settings.DATA_DIR);
  if (existsSync(file)) return;
  if (!existsSync(`${file}.moved`) && (await keysIn(mediaDir(settings))).length === 0) return;
  throw new OperatorError(
    `${settings.DATA_DIR} has been used, but holds no database. Set DATABASE_URL, restore a backup, or choose an empty DATA_DIR.`,
  );
}

/** For `catch`: words a failure to reach the database for the operator. */
export const blameSettings =
  (settings: Settings) =>
  (error: unknown): never => {
    if (error instanceof OperatorError || !(error instanceof Error)) throw error;
    const cause = error instanceof AggregateError ? String(error.errors[0]) : error.message;
    const setting = settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new OperatorError(`Cannot open ${describeDatabase(settings)}: ${cause}. Check ${setting}.`, { cause: error });
  };

async function dialectFor(settings: Settings): Promise<Dialect> {
  if (settings.DATABASE_URL) return postgresDialect(settings.DATABASE_URL);
  await refuseIfOrphaned(settings);
  return sqliteDialect(sqliteFileIn(settings.DATA_DIR));
}

export function openDatabase(settings: Settings, kind?: DatabaseKind): Promise<Db> {
  return dialectFor(settings)
    .then((dialect) => connect(dialect, kind))
    .catch(blameSettings(settings));
}

/** For copying. An older release may still be serving the database, or be wanted back. */
export function openUnmigrated(settings: Settings): Promise<Db> {
  return dialectFor(settings)
    .then((dialect) => connectAt(dialect, []))
    .catch(blameSettings(settings));
}
