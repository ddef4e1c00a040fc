import type { Generated } from 'kysely';
import { primaryKey, required, zeroAtFirst } from '../db/columns';
import type { Db } from '../db/tables';

export interface WeatherTables {
  /** The last good answer of one feed for one grid cell, region or station. */
  weatherFeeds: {
    key: string;
    /** JSON. Null, like `fetchedAt`, until a call has succeeded. */
    value: string | null;
    fetchedAt: number | null;
    /** Nobody asks the agency again before this. */
    dueAt: number;
    /** 1 while a server is asking. `dueAt` is then the end of its lease. */
    leased: number;
  };
  /** One operation's calls on one day in Korea. */
  weatherCalls: { operation: string; date: string; calls: Generated<number>; pausedUntil: Generated<number> };
  /** One row: the moment of the last turn at the gateway that a server has booked. */
  weatherPace: { bookedAt: number };
}

export async function createWeatherTables(db: Db): Promise<void> {
  await db.schema
    .createTable('weatherFeeds')
    .addColumn('key', 'text', primaryKey)
    .addColumn('value', 'text')
    .addColumn('fetchedAt', 'bigint')
    .addColumn('dueAt', 'bigint', required)
    .addColumn('leased', 'integer', required)
    .execute();

  await db.schema
    .createTable('weatherCalls')
    .addColumn('operation', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('calls', 'integer', zeroAtFirst)
    .addColumn('pausedUntil', 'bigint', zeroAtFirst)
    .addPrimaryKeyConstraint('weatherCallsKey', ['operation', 'date'])
    .execute();

  await db.schema.createTable('weatherPace').addColumn('bookedAt', 'bigint', required).execute();
  await db.insertInto('weatherPace').values({ bookedAt: 0 }).execute();
}
