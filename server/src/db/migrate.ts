import { PostgresAdapter, sql } from 'kysely';
import { OperatorError } from '../errors';
import { primaryKey } from './columns';
import { MIGRATIONS } from './migrations';
import type { Db } from './tables';

const MIGRATION_LOCK = 0x5b07;

export async function appliedMigrations(db: Db): Promise<string[]> {
  return (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
}

/**
 * Call it in a transaction. Kysely's own migrator neither locks nor rolls back on SQLite, where two commands may start
 * together.
 */
export async function migrate(trx: Db, wanted: readonly string[] = Object.keys(MIGRATIONS)): Promise<void> {
  if (trx.getExecutor().adapter instanceof PostgresAdapter) {
    await sql`select pg_advisory_xact_lock(${sql.lit(MIGRATION_LOCK)})`.execute(trx);
  }
  await trx.schema.createTable('migrations').ifNotExists().addColumn('name', 'text', primaryKey).execute();
  const applied = await appliedMigrations(trx);

  const unknown = applied.find((name) => !Object.hasOwn(MIGRATIONS, name));
  if (unknown !== undefined) {
    throw new OperatorError(
      `This database is from a newer release (it has the migration "${unknown}"). Nothing was changed. Upgrade water-spot-map to open it.`,
    );
  }

  for (const [name, apply] of Object.entries(MIGRATIONS)) {
    if (applied.includes(name) || !wanted.includes(name)) continue;
    await apply(trx);
    await trx.insertInto('migrations').values({ name }).execute();
  }
}
