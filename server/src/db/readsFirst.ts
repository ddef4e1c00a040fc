import { setTimeout as sleep } from 'node:timers/promises';
import {
  SelectQueryNode,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
  type TransactionSettings,
} from 'kysely';

export const LOCK_WAIT_MS = 15_000;
const LONGEST_PAUSE_MS = 50;

interface Sources {
  /** For a single `select`. */
  reads: Driver;
  /** For everything else, transactions included. It may be the same driver. */
  writes: Driver;
  /** Whether a statement did nothing because another process holds a lock. */
  isLockedOut?: (error: unknown) => boolean;
}

type Work<T> = (connection: DatabaseConnection, driver: Driver) => Promise<T>;

/** Takes a real connection only at its first statement, when it knows what it is for. */
class Lease implements DatabaseConnection {
  private held?: Parameters<Work<unknown>>;

  constructor(private readonly sources: Sources) {}

  async use<T>(work: Work<T>, query?: CompiledQuery): Promise<T> {
    if (this.held) return work(...this.held);
    const { reads, writes, isLockedOut } = this.sources;
    const driver = query && SelectQueryNode.is(query.query) ? reads : writes;
    const giveUpAt = performance.now() + LOCK_WAIT_MS;
    for (let pause = 1; ; pause = Math.min(2 * pause, LONGEST_PAUSE_MS)) {
      this.held = [await driver.acquireConnection(), driver];
      try {
        return await work(...this.held);
      } catch (error) {
        if (!isLockedOut?.(error) || performance.now() > giveUpAt) throw error;
      }
      await this.release();
      await sleep(pause);
    }
  }

  executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    return this.use((connection) => connection.executeQuery<Row>(query), query);
  }

  async *streamQuery<Row>(query: CompiledQuery, chunkSize?: number): AsyncIterableIterator<QueryResult<Row>> {
    yield* await this.use(async (connection) => connection.streamQuery<Row>(query, chunkSize), query);
  }

  async release(): Promise<void> {
    const [connection, driver] = this.held ?? [];
    this.held = undefined;
    if (connection) await driver?.releaseConnection(connection);
  }
}

/** A driver on which writes that wait for a lock never hold the connections that reads need. */
export function readsFirst(sources: Sources): Driver {
  const drivers = [...new Set([sources.reads, sources.writes])];
  return {
    init: async () => void (await Promise.all(drivers.map((driver) => driver.init()))),
    destroy: async () => void (await Promise.all(drivers.map((driver) => driver.destroy()))),
    acquireConnection: async () => new Lease(sources),
    releaseConnection: (lease: Lease) => lease.release(),
    beginTransaction: (lease: Lease, settings: TransactionSettings) =>
      lease.use((connection, driver) => driver.beginTransaction(connection, settings)),
    commitTransaction: (lease: Lease) => lease.use((connection, driver) => driver.commitTransaction(connection)),
    rollbackTransaction: (lease: Lease) => lease.use((connection, driver) => driver.rollbackTransaction(connection)),
  };
}
