import { createAdapter } from '@socket.io/postgres-adapter';
import { sql } from 'kysely';
import pg from 'pg';
import type { Server } from 'socket.io';
import type { Context } from '../context';
import { connectionOptions, postgresPool, reportLostConnection } from '../db/postgres';

const TABLE_LOCK = 0x5b08;
const PUBLISHING_CONNECTIONS = 4;
export const LISTENER_NAME = 'water-spot-map relay';

/** The adapter keeps here what is too long for a NOTIFY. `if not exists` alone fails when two servers start together. */
function createOverflowTable({ db }: Context): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(${sql.lit(TABLE_LOCK)})`.execute(trx);
    await sql`create table if not exists socket_io_attachments
      (id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(trx);
  });
}

/** Carries broadcasts between the servers that share a PostgreSQL database. Gives the function that stops it. */
export async function startRelay(io: Server, context: Context, url: string): Promise<() => Promise<void>> {
  await createOverflowTable(context);
  const pool = postgresPool(url, PUBLISHING_CONNECTIONS);
  let listener: pg.Client | undefined;
  let stopped = false;
  let onListening: () => void;
  const listening = new Promise<void>((resolve) => (onListening = resolve));
  const errorHandler = (err: Error): void => context.log.warn({ err }, 'The relay between servers failed');

  // The adapter reconnects on `end`, so that listener goes first.
  const hangUp = (): Promise<void> | undefined => listener?.removeAllListeners('end').end();

  // The adapter never gives a dead client back, so its listener is kept out of the pool, which would run dry.
  async function connect(): Promise<unknown> {
    void hangUp();
    const client = new pg.Client({ ...connectionOptions(url), application_name: LISTENER_NAME, keepAlive: true });
    client.on('error', reportLostConnection);
    const failure = await client.connect().then(
      () => null,
      (error: Error) => error,
    );
    if (stopped) {
      await client.end();
      // Whichever way this settled, the adapter would try again for ever.
      return new Promise(() => {});
    }
    if (failure) {
      errorHandler(failure);
      throw failure;
    }
    listener = client;
    // The first query is the adapter's LISTEN. What was sent before it is lost, sign-outs included, so every client is
    // made to connect, prove its session and read history again.
    client.once('drain', () => {
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
      onListening();
    });
    return Object.assign(client, { release: () => {} });
  }

  const publishing = new Set<Promise<unknown>>();
  function query(text: string, values?: unknown[]): Promise<unknown> {
    const result = pool.query(text, values).finally(() => publishing.delete(result));
    publishing.add(result);
    return result;
  }

  io.adapter(createAdapter({ connect, query } as unknown as pg.Pool, { errorHandler }));
  await listening;

  return async () => {
    stopped = true;
    await io.sockets.adapter.close();
    await Promise.allSettled(publishing);
    await Promise.all([hangUp(), pool.end()]);
  };
}
