import type { Reservation } from '@waterspot/core/visits/reservation';
import { sql } from 'kysely';
import { primaryKey, required, spotColumn, userColumn } from '../db/columns';
import type { Db } from '../db/tables';

export interface ReservationsTable extends Omit<Reservation, 'createdAt'> {
  userId: string;
  createdAt: number;
}

export interface VisitTables {
  /** Holds no reporter and no exact time. `minute` counts from 1970. */
  headcountReports: { id: string; spotId: string; count: number; minute: number };
  /** The 15-minute limit, which is all that a reporter's id is kept for. */
  headcountWaits: { reporterId: string; spotId: string; endsAt: number };
  reservations: ReservationsTable;
  /** One row, which counts the writes to reports and reservations. */
  visitsHead: { revision: number };
  /** The revision at which each spot's reports or reservations last changed. */
  visitChanges: { spotId: string; revision: number };
}

export async function createVisitTables(db: Db): Promise<void> {
  await db.schema
    .createTable('headcountReports')
    .addColumn('id', 'text', primaryKey)
    .addColumn('spotId', 'text', spotColumn)
    .addColumn('count', 'integer', required)
    .addColumn('minute', 'integer', required)
    .execute();
  await db.schema.createIndex('headcountReportsBySpot').on('headcountReports').column('spotId').execute();

  await db.schema
    .createTable('headcountWaits')
    .addColumn('reporterId', 'text', required)
    .addColumn('spotId', 'text', spotColumn)
    .addColumn('endsAt', 'bigint', required)
    .addPrimaryKeyConstraint('headcountWaitsKey', ['reporterId', 'spotId'])
    .execute();

  await db.schema
    .createTable('reservations')
    .addColumn('id', 'text', primaryKey)
    .addColumn('spotId', 'text', spotColumn)
    .addColumn('userId', 'text', userColumn)
    .addColumn('date', 'text', required)
    .addColumn('hour', 'integer', required)
    .addColumn('partySize', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('reservationsByUser').on('reservations').columns(['userId', 'id']).execute();
  await db.schema.createIndex('reservationsByDay').on('reservations').columns(['date', 'spotId']).execute();
  await db.schema
    .createIndex('oneReservationADay')
    .on('reservations')
    .unique()
    .columns(['userId', 'spotId', 'date'])
    .where(sql.ref('status'), '=', 'active')
    .execute();

  await db.schema.createTable('visitsHead').addColumn('revision', 'bigint', required).execute();
  await db.insertInto('visitsHead').values({ revision: 0 }).execute();
  await db.schema
    .createTable('visitChanges')
    .addColumn('spotId', 'text', primaryKey)
    .addColumn('revision', 'bigint', required)
    .execute();
  await db.schema.createIndex('visitChangesByRevision').on('visitChanges').column('revision').execute();
}
