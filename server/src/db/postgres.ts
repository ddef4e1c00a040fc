import { PostgresDialect, PostgresDriver, type Dialect } from 'kysely';
import pg from 'pg';
import { readsFirst } from './readsFirst';

const CONNECT_TIMEOUT_MS = 10_000;
const CONNECTIONS = { reads: 6, writes: 6 };

export function connectionOptions(connectionString: string): pg.ClientConfig {
  // Times, counts and sums all fit a double, and SQLite gives them as numbers too.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return { connectionString, types, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
}

/** An `error` event without a listener ends the process. */
export function reportLostConnection(error: Error): void {
  console.error(`Lost a database connection: ${error.message}`);
}

export function postgresPool(connectionString: string, max: number): pg.Pool {
  const pool = new pg.Pool({ ...connectionOptions(connectionString), max });
  // The pool listens to a client only while it is idle.
  pool.on('connect', (client) => client.on('error', reportLostConnection));
  pool.on('error', () => {
    // The client's own listener has reported it, and the pool replaces the client.
  });
  return pool;
}

/** A running server always has one open, on which it listens to the others. */
export async function hasOtherConnections(connectionString: string): Promise<boolean> {
  const pool = postgresPool(connectionString, 1);
  const others = `select 1 from pg_stat_activity where datname = current_database() and usename = current_user
    and backend_type = 'client backend' and pid <> pg_backend_pid()`;
  return (await pool.query(others).finally(() => pool.end())).rows.length > 0;
}

export function postgresDialect(connectionString: string): Dialect {
  const reads = { pool: postgresPool(connectionString, CONNECTIONS.reads) };
  const writes = { pool: postgresPool(connectionString, CONNECTIONS.writes) };
  const dialect = new PostgresDialect(writes);
  dialect.createDriver = () => readsFirst({ reads: new PostgresDriver(reads), writes: new PostgresDriver(writes) });
  return dialect;
}
