import { Kysely, type Dialect } from 'kysely';
import { OperatorError } from '../errors';
import type { DatabaseKind, Settings } from '../settings';
import { beginEpochIfRestored } from '../spots/epoch';
import { claimAs } from '../system/marks';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect, sqliteFileIn } from './sqlite';
import type { Db, Tables } from './tables';

/** Brings the database up to date. With `kind`, it also marks it as that kind; a refused database stays as it was. */
export async function connect(dialect: Dialect, kind?: DatabaseKind): Promise<Db> {
  const db = new Kysely<Tables>({ dialect });
  try {
    await db.transaction().execute(async (trx) => {
      await migrate(trx);
      if (kind) await claimAs(trx, kind);
      await beginEpochIfRestored(trx);
    });
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export function describeDatabase({ DATABASE_URL, DATA_DIR }: Settings): string {
  return DATABASE_URL ? 'the database in DATABASE_URL' : sqliteFileIn(DATA_DIR);
}

export async function openDatabase(settings: Settings, kind?: DatabaseKind): Promise<Db> {
  const { DATABASE_URL, DATA_DIR } = settings;
  try {
    return await connect(DATABASE_URL ? postgresDialect(DATABASE_URL) : sqliteDialect(sqliteFileIn(DATA_DIR)), kind);
  } catch (error) {
    if (error instanceof OperatorError || !(error instanceof Error)) throw error;
    const cause = error instanceof AggregateError ? String(error.errors[0]) : error.message;
    const setting = DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new OperatorError(`Cannot open ${describeDatabase(settings)}: ${cause}. Check ${setting}.`, { cause: error });
  }
}
