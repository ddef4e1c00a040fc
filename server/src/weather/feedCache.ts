import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@waterspot/core/seoulTime';
import { MINUTE_MS } from '@waterspot/core/spots/crowd';
import type { Context } from '../context';
import { FeedFailure } from './envelope';
import { CALLS_PAUSED, openGateway, type Gateway } from './gateway';

/** One thing to ask an agency, shared by every spot with the same key. */
export interface Feed<T> {
  key: string;
  /** For what never changes once published. Anything else is kept for 30 minutes. */
  final?: boolean;
  load: (gateway: Gateway, previous: T | undefined) => Promise<T>;
}

export interface Fetched<T> {
  value: T;
  fetchedAt: number;
}

/** The newest answer there is, however old. It does not reject when an agency fails. */
export type ReadFeed = <T>(feed: Feed<T>) => Promise<Fetched<T> | undefined>;

/** How the feeds of one reply fared. */
export interface Progress {
  /** When the newest answer came. */
  fetchedAt: number | null;
  pending: boolean;
  /** When the first feed that failed is due again. */
  retryAt: number | null;
}

const FRESH_MS = 30 * MINUTE_MS;
const FAILURE_REMEMBERED_MS = 2 * MINUTE_MS;
const KEPT_MS = 7 * DAY_MS;
/** How long one reply waits for all of its feeds. A slower refresh goes on, for the next request. */
const PATIENCE_MS = 4000;
const REFRESH_LIMIT_MS = 25_000;
/** Outlasts a refresh, so it runs out only when the server that held it has died. */
const LEASE_MS = 30_000;
const LEASE_POLL_MS = 100;

const lifeOf = (feed: Pick<Feed<unknown>, 'final'>): number => (feed.final ? DAY_MS : FRESH_MS);

export class FeedCache {
  private readonly refreshes = new Map<string, { done: Promise<void>; limit: AbortController }>();

  constructor(
    private readonly context: Context,
    private readonly serviceKey: string,
  ) {}

  /** A reader for one reply. Once its patience has run out, it gives only what is stored. It keeps `progress` up to date. */
  reader(progress: Progress): ReadFeed {
    let patient = true;
    const timeUp = sleep(PATIENCE_MS, undefined, { ref: false }).then(() => void (patient = false));
    return async <T>(feed: Feed<T>) => {
      let row = await this.rowOf(feed.key);
      if (patient && (row === undefined || row.leased || row.dueAt <= this.context.now())) {
        await Promise.race([this.refreshOnce(feed), timeUp]);
        row = await this.rowOf(feed.key);
      }
      if (row === undefined || row.leased || row.dueAt <= this.context.now()) progress.pending = true;
      else if ((row.fetchedAt ?? 0) + lifeOf(feed) <= this.context.now()) {
        // Its answer has run out and yet it is not due, so the last try failed.
        progress.retryAt = Math.min(progress.retryAt ?? Infinity, row.dueAt);
      }
      if (!row?.value) return undefined;
      progress.fetchedAt = Math.max(progress.fetchedAt ?? 0, row.fetchedAt!);
      return { value: JSON.parse(row.value) as T, fetchedAt: row.fetchedAt! };
    };
  }

  async forgetOld(): Promise<void> {
    const { db, now } = this.context;
    await db
      .deleteFrom('weatherFeeds')
      .where('leased', '=', 0)
      .where((eb) => eb(eb.fn.coalesce('fetchedAt', 'dueAt'), '<', now() - KEPT_MS))
      .execute();
  }

  async close(): Promise<void> {
    const running = [...this.refreshes.values()];
    for (const { limit } of running) limit.abort();
    await Promise.all(running.map(({ done }) => done));
  }

  private rowOf(key: string) {
    return this.context.db.selectFrom('weatherFeeds').selectAll().where('key', '=', key).executeTakeFirst();
  }

  private refreshOnce<T>(feed: Feed<T>): Promise<void> {
    let refresh = this.refreshes.get(feed.key);
    if (refresh === undefined) {
      const limit = new AbortController();
      const timer = setTimeout(() => limit.abort(), REFRESH_LIMIT_MS);
      const done = this.refresh(feed, limit.signal)
        .catch((err: unknown) => this.context.log.error({ err, feed: feed.key }, 'Weather could not be stored'))
        .finally(() => {
          clearTimeout(timer);
          this.refreshes.delete(feed.key);
        });
      refresh = { done, limit };
      this.refreshes.set(feed.key, refresh);
    }
    return refresh.done;
  }

  private async refresh<T>(feed: Feed<T>, signal: AbortSignal): Promise<void> {
    const { db, now } = this.context;
    const lease = { dueAt: now() + LEASE_MS, leased: 1 };
    const held = await db
      .insertInto('weatherFeeds')
      .values({ key: feed.key, ...lease })
      .onConflict((conflict) => conflict.column('key').doUpdateSet(lease).where('weatherFeeds.dueAt', '<=', now()))
      .returning('value')
      .executeTakeFirst();
    if (held === undefined) {
      while (!signal.aborted && (await this.rowOf(feed.key))?.leased) await sleep(LEASE_POLL_MS);
      return;
    }
    const outcome = await this.ask(feed, held.value === null ? undefined : (JSON.parse(held.value) as T), signal);
    await db
      .updateTable('weatherFeeds')
      .set({ ...outcome, leased: 0 })
      .where('key', '=', feed.key)
      .execute();
  }

  private async ask<T>(feed: Feed<T>, previous: T | undefined, signal: AbortSignal) {
    const { now, log } = this.context;
    try {
      const value = JSON.stringify(await feed.load(openGateway(this.context, this.serviceKey, signal), previous));
      const fetchedAt = now();
      return { value, fetchedAt, dueAt: fetchedAt + lifeOf(feed) };
    } catch (err) {
      const reason = signal.aborted ? 'no answer in time' : err instanceof FeedFailure && err.reason;
      if (!reason) log.error({ err, feed: feed.key }, 'A weather feed failed');
      else if (reason !== CALLS_PAUSED) log.warn({ reason, feed: feed.key }, 'A weather feed failed');
      return { dueAt: now() + FAILURE_REMEMBERED_MS };
    }
  }
}
