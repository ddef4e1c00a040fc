import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spotFactsSchema } from '@waterspot/core/spots/schemas';
import { connect } from '../../src/db/open';
import { postgresDialect } from '../../src/db/postgres';
import { IN_MEMORY, sqliteDialect } from '../../src/db/sqlite';
import { buildServer } from '../../src/http/server';
import { loadStarterSpots } from '../../src/starter/loadStarterSpots';
import { readSettings } from '../../src/settings';
import { writeSpots, type NewSpot, type SpotChanges } from '../../src/spots/writeSpots';
import { freshDatabase } from './database';
import { addFaults } from './faults';

export interface TestServerOptions {
  starterSpots?: boolean;
  /** As under `try`, which is the default, or as under `serve`. */
  trial?: boolean;
  /** Settings, as they would be in the environment. */
  env?: Record<string, string>;
  webDir?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Follows real time until it is set, and then stands still. */
function settableClock() {
  let fixed: number | undefined;
  const now = () => fixed ?? Date.now();
  return {
    now,
    set: (time: number | string | Date) => void (fixed = new Date(time).getTime()),
    advance: (ms: number) => void (fixed = now() + ms),
  };
}

function completeSpot({ source, mediaIds, createdBy, ...facts }: Partial<NewSpot>, number: number): NewSpot {
  const defaults = { name: `Test spot ${number}`, type: 'valley', activities: ['play'], lat: 37.5, lng: 127.5 };
  return { ...spotFactsSchema.parse({ ...defaults, ...facts }), source, mediaIds, createdBy };
}

/** The real server on a free loopback port and an empty database. It serves the web app if that has been built. */
export async function startTestServer({ starterSpots = false, trial = true, env, webDir }: TestServerOptions = {}) {
  const kind = trial ? 'trial' : 'real';
  const database = await freshDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'spots-test-'));
  const settings = readSettings(
    { DATA_DIR: dataDir, DATABASE_URL: database.url, LOG_LEVEL: 'info', RATE_LIMIT_FACTOR: '1000', ...env },
    kind,
  );
  const db = await connect(database.url ? postgresDialect(database.url) : sqliteDialect(IN_MEMORY), kind);

  const clock = settableClock();
  const logs: string[] = [];
  const logSink = { write: (line: string) => void logs.push(line) };
  async function serve(port: number, startsWithSpots = false) {
    const { api, context } = await buildServer({ db, settings, now: clock.now, webDir, logSink });
    const faults = addFaults(api);
    if (startsWithSpots) await loadStarterSpots(context);
    const url = await api.listen({ host: '127.0.0.1', port });
    async function stop() {
      const closed = api.close();
      api.server.closeAllConnections();
      await closed;
    }
    return { url, api, context, faults, stop };
  }

  let running = await serve(0, starterSpots);
  const siblings: (typeof running)[] = [];
  const { url } = running;
  let spotCount = 0;

  return {
    url,
    get api() {
      return running.api;
    },
    get context() {
      return running.context;
    },
    get faults() {
      return running.faults;
    },
    clock,
    /** Every line that the server has logged. */
    logs,

    /** The status and the JSON body. */
    async get<T = any>(path: string, init?: RequestInit) {
      const response = await fetch(url + path, init);
      return { status: response.status, headers: response.headers, body: (await response.json()) as T };
    },

    /** Fills in whatever facts are left out, and gives the spots as stored. */
    async addSpots(spots: Partial<NewSpot>[]) {
      const ids = await writeSpots(running.context, ({ add }) =>
        add(spots.map((spot) => completeSpot(spot, ++spotCount))),
      );
      const { byId } = await running.context.catalogue.read();
      return ids.map((id) => byId.get(id)!);
    },

    updateSpot: (id: string, changes: SpotChanges) => writeSpots(running.context, ({ update }) => update(id, changes)),

    /** Stops, waits for `whileDown`, and starts again on the same port and data. */
    async restart(whileDown?: () => Promise<unknown>) {
      await running.stop();
      await whileDown?.();
      running = await serve(Number(new URL(url).port));
    },

    /** Another server on the same data, which closes with this one. Only PostgreSQL carries events between them. */
    async startSibling() {
      const sibling = await serve(0);
      siblings.push(sibling);
      return sibling;
    },

    async close() {
      for (const server of [running, ...siblings]) await server.stop();
      await db.destroy();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
