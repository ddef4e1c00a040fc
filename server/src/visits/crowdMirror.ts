import { seoulClock } from '@waterspot/core/seoulTime';
import { HOUR_MS, MINUTE_MS, REPORT_LIFE_MIN, type Crowd } from '@waterspot/core/spots/crowd';
import { medianOf } from '@waterspot/core/visits/headcount';
import { unsuspended } from '../content/visibility';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { oncePer } from '../spots/catalogue';

/** How long another server's write can go unseen. */
const FRESH_FOR_MS = 500;

/** The crowds at one revision and minute, hidden and removed spots included. It never changes. */
export interface Tally {
  revision: number;
  minute: number;
  bySpot: ReadonlyMap<string, Crowd>;
}

const changedSince = (db: Db, revision: number) =>
  db.selectFrom('visitChanges').select('spotId').where('revision', '>', revision);

/** With `since`, only the spots that changed after that revision. */
async function countCrowds(db: Db, minute: number, since?: number): Promise<Crowd[]> {
  const time = minute * MINUTE_MS;
  const { date, hour } = seoulClock(time);
  const reports = await db
    .selectFrom('headcountReports')
    .select(['spotId', 'count', 'minute'])
    .where('minute', '>', minute - REPORT_LIFE_MIN)
    .$if(since !== undefined, (query) => query.where('spotId', 'in', changedSince(db, since!)))
    .execute();
  const plans = await db
    .selectFrom('reservations')
    .select((eb) => ['spotId', eb.fn.sum<number>('partySize').as('total')])
    .where((eb) => eb.and({ date, hour, status: 'active' }))
    .where(unsuspended('userId'))
    .$if(since !== undefined, (query) => query.where('spotId', 'in', changedSince(db, since!)))
    .groupBy('spotId')
    .execute();

  const planned = new Map(plans.map(({ spotId, total }) => [spotId, total]));
  const reported = new Map<string, { counts: number[]; latest: number }>();
  for (const report of reports) {
    const spot = reported.get(report.spotId) ?? { counts: [], latest: 0 };
    spot.counts.push(report.count);
    spot.latest = Math.max(spot.latest, report.minute);
    reported.set(report.spotId, spot);
  }
  return [...new Set([...reported.keys(), ...planned.keys()])].map((spotId) => {
    const { counts = [], latest = null } = reported.get(spotId) ?? {};
    const total = planned.get(spotId) ?? 0;
    return [spotId, medianOf(counts), latest, total, total > 0 ? Math.floor(time / HOUR_MS) : 0];
  });
}

/** A new minute counts everything again, since reports lapse. Within one, a write costs only its own spot. */
async function catchUp(db: Db, known: Tally, minute: number): Promise<Tally> {
  const { revision } = await db.selectFrom('visitsHead').select('revision').executeTakeFirstOrThrow();
  if (minute === known.minute && revision === known.revision) return known;

  const since = minute === known.minute && revision > known.revision ? known.revision : undefined;
  const bySpot = new Map(since === undefined ? [] : known.bySpot);
  if (since !== undefined) for (const { spotId } of await changedSince(db, since).execute()) bySpot.delete(spotId);
  for (const crowd of await countCrowds(db, minute, since)) bySpot.set(crowd[0], crowd);
  return { revision, minute, bySpot };
}

class CrowdMirror {
  private known: Tally = { revision: 0, minute: NaN, bySpot: new Map() };
  private latest = Promise.resolve(this.known);
  private askedInMinute = NaN;
  private freshUntil = 0;

  constructor(private readonly context: Context) {}

  /** Makes the next `read` ask the database. */
  invalidate(): void {
    this.freshUntil = 0;
  }

  /** May query the database, so it is not for use inside a transaction. */
  read(): Promise<Tally> {
    const minute = Math.floor(this.context.now() / MINUTE_MS);
    if (minute !== this.askedInMinute || performance.now() >= this.freshUntil) {
      this.askedInMinute = minute;
      this.freshUntil = performance.now() + FRESH_FOR_MS;
      const refresh = async () => (this.known = await catchUp(this.context.db, this.known, minute));
      // A refresh under way may have started before the write that the caller must see.
      this.latest = this.latest.then(refresh, refresh);
    }
    return this.latest;
  }
}

/** One server's copy of the crowds. */
export const crowdMirrorOf = oncePer((context: Context) => new CrowdMirror(context));
