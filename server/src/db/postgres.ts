import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

export function postgresDialect(connectionString: string): Dialect {
  // Times, counts and sums all fit a double, and SQLite gives them as numbers too.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // An `error` event without a listener ends the process, and the pool listens to a client only while it is idle.
  const report = (error: Error) => console.error(`Lost a database connection: ${error.message}`);
  pool.on('connect', (client) => client.on('error', report));
  pool.on('error', () => {
    // The client's own listener has reported it, and the pool replaces the client.
  });
  return new PostgresDialect({ pool });
}
