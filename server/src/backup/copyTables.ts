import { PostgresAdapter, sql, type Kysely } from 'kysely';
import type { Db, Tables } from '../db/tables';

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

/** Keeps one insert under both databases' limits on parameters. */
const BATCH = 500;

export type RowReader = (table: string) => AsyncGenerator<Row[]>;

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

/** Every table of data, each after those that it refers to. */
export async function sqliteTables(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string; parent: string | null }>`
    select t.name, k."table" as parent from sqlite_master t left join pragma_foreign_key_list(t.name) k
    where t.type = 'table' and t.name not like 'sqlite_%' and t.name <> 'migrations'
  `.execute(db);
  const [seen, ordered] = [new Set<string>(), [] as string[]];
  const visit = (table: string): void => {
    if (seen.has(table)) return;
    seen.add(table);
    for (const { name, parent } of rows) if (name === table && parent !== null) visit(parent);
    ordered.push(table);
  };
  for (const { name } of rows) visit(name);
  return ordered;
}

export function sqliteRows(trx: Db): RowReader {
  return async function* read(table) {
    let batch: Row[] = [];
    for await (const row of (trx as unknown as AnyDb).selectFrom(table).selectAll().stream()) {
      if (batch.push(row) < BATCH) continue;
      yield batch;
      batch = [];
    }
    if (batch.length > 0) yield batch;
  };
}

export function postgresRows(trx: Db): RowReader {
  return async function* read(table) {
    await sql`declare copying no scroll cursor for select * from ${sql.table(table)}`.execute(trx);
    for (;;) {
      const { rows } = await sql<Row>`fetch ${sql.lit(BATCH)} from copying`.execute(trx);
      if (rows.length === 0) break;
      yield rows;
    }
    await sql`close copying`.execute(trx);
  };
}

/** Who has a room on screen is true only of running servers. The two limits tell who has reported a headcount. */
const LEFT_BEHIND: readonly string[] = ['openRooms', 'headcountWaits', 'allowances'] satisfies (keyof Tables)[];

/** For a SQLite copy that was made of the whole file. */
export async function emptyLeftBehind(copy: Db): Promise<void> {
  const tables = (await sqliteTables(copy)).filter((name) => LEFT_BEHIND.includes(name));
  for (const table of tables) await (copy as unknown as AnyDb).deleteFrom(table).execute();
}

/** Replaces the rows of these tables in a migrated database, a batch at a time. Gives how many it wrote. */
export async function copyTables(tables: readonly string[], read: RowReader, trx: Db): Promise<number> {
  const target = trx as unknown as AnyDb;
  if (isPostgres(trx)) await sql`truncate ${sql.join(tables.map((table) => sql.table(table)))}`.execute(trx);
  else for (const table of [...tables].reverse()) await target.deleteFrom(table).execute();
  let count = 0;
  for (const table of tables.filter((name) => !LEFT_BEHIND.includes(name))) {
    for await (const rows of read(table)) {
      await target.insertInto(table).values(rows).execute();
      count += rows.length;
    }
  }
  return count;
}
