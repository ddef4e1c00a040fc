import type { Kysely } from 'kysely';
import type { SpotTables } from '../spots/tables';
import type { SystemTables } from '../system/tables';

/** Every subject's tables. Times are epoch milliseconds in `bigint` columns, and booleans are 0 or 1. */
export type Tables = SystemTables & SpotTables;

/**
 * The database or a transaction on it. SQLite has one connection, so inside a transaction every query must go through
 * that transaction: any other would wait for it for ever.
 */
export type Db = Kysely<Tables>;
