import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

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

export function postgresPool(connectionString: string, max?: number): pg.Pool {
  const pool = new pg.Pool({ ...connectionOptions(connectionString), max });
  // The pool listens to a client only while it is idle.
  pool.on('connect', (client) => client.on('error', reportLostConnection));
  pool.on('error', () => {
    // The client's own listener has reported it, and the pool replaces the client.
  });
  return pool;
}

export function postgresDialect(connectionString: string): Dialect {
  return new PostgresDialect({ pool: postgresPool(connectionString) });
}
