import { sql, type Kysely } from 'kysely';
import type { Db } from '../db/tables';

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

/** Keeps one insert under both databases' limits on parameters. */
const BATCH = 500;

export type RowReader = (table: string) => AsyncGenerator<Row[]>;

/** In the order they were created, which puts each table after those that it refers to. */
export async function sqliteTables(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_master where type = 'table' and name not like 'sqlite_%' and name <> 'migrations' order by rowid
  `.execute(db);
  return rows.map(({ name }) => name);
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

/** Who has a room on screen is true only of the running servers' sockets. */
const LEFT_BEHIND: readonly string[] = ['openRooms'];

/** For a copy that was made of the whole file. */
export async function emptyLeftBehind(copy: Db): Promise<void> {
  for (const table of LEFT_BEHIND) await (copy as unknown as AnyDb).deleteFrom(table).execute();
}

/** Replaces the rows of these tables in a freshly migrated database, a batch at a time. Gives how many it wrote. */
export async function copyTables(tables: readonly string[], read: RowReader, trx: Db): Promise<number> {
  const target = trx as unknown as AnyDb;
  for (const table of [...tables].reverse()) await target.deleteFrom(table).execute();
  let count = 0;
  for (const table of tables.filter((name) => !LEFT_BEHIND.includes(name))) {
    for await (const rows of read(table)) {
      await target.insertInto(table).values(rows).execute();
      count += rows.length;
    }
  }
  return count;
}
