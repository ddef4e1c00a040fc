import type { Db } from '../db/tables';
import { isInHistory } from './revisions';
import { isListed, toStoredSpot, type StoredSpot } from './storedSpot';

/** How long another process's write can go unseen. */
const FRESH_FOR_MS = 500;

/** Every spot at one revision. It never changes, so anything computed from it can be kept by its identity. */
export interface Snapshot {
  epoch: string;
  revision: number;
  /** In creation order, hidden and removed ones included. */
  byId: ReadonlyMap<string, StoredSpot>;
  /** What the public sees, in creation order. */
  listed: readonly StoredSpot[];
}

/** The spots table, mirrored in memory. */
export interface Catalogue {
  /** May query the database, so it is not for use inside a transaction. */
  read: () => Promise<Snapshot>;
  /** Makes the next `read` ask the database. */
  invalidate: () => void;
}

const NOTHING: Snapshot = { epoch: '', revision: 0, byId: new Map(), listed: [] };

async function catchUp(db: Db, known: Snapshot): Promise<Snapshot> {
  const head = await db.selectFrom('catalogueHead').selectAll().executeTakeFirstOrThrow();
  if (head.epoch === known.epoch && head.revision === known.revision) return known;

  const base = head.epoch === known.epoch && (await isInHistory(db, known.revision)) ? known : NOTHING;
  const rows = await db.selectFrom('spots').selectAll().where('revision', '>', base.revision).orderBy('seq').execute();
  const byId = new Map(base.byId);
  // A write may have committed between the two queries. Revisions commit in order, so the rows are whole up to it.
  let { revision } = head;
  for (const row of rows) {
    byId.set(row.id, toStoredSpot(row));
    revision = Math.max(revision, row.revision);
  }
  return { epoch: head.epoch, revision, byId, listed: [...byId.values()].filter(isListed) };
}

export function createCatalogue(db: Db): Catalogue {
  let known = NOTHING;
  let latest = Promise.resolve(known);
  let freshUntil = 0;

  const invalidate = () => {
    freshUntil = 0;
  };

  async function refresh(): Promise<Snapshot> {
    try {
      known = await catchUp(db, known);
      return known;
    } catch (error) {
      invalidate();
      throw error;
    }
  }

  function read(): Promise<Snapshot> {
    const time = performance.now();
    if (time >= freshUntil) {
      freshUntil = time + FRESH_FOR_MS;
      // Queued behind a refresh under way, which may have started before the write that the caller must see.
      latest = latest.then(refresh, refresh);
    }
    return latest;
  }

  return { read, invalidate };
}

/** Computes once for each snapshot or other object, and lets the result go with it. */
export function oncePer<K extends object, V>(compute: (key: K) => V): (key: K) => V {
  const results = new WeakMap<K, V>();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key) as V;
  };
}
