import type { ImportedFacts } from '@waterspot/core/spots/spot';
import type { Generated } from 'kysely';
import { primaryKey, required, zeroAtFirst, type Flag } from '../db/columns';
import type { Db } from '../db/tables';
import { randomId } from '../ids';

export interface SpotsTable extends Omit<ImportedFacts, 'activities' | 'cautions'> {
  id: string;
  /** Creation order. */
  seq: number;
  /** As `activityBits` gives them. */
  activities: number;
  /** As `CAUTION_SET` writes them. */
  cautions: number;
  /** A JSON array. */
  corrected: Generated<string>;
  /** A JSON array. */
  mediaIds: string;
  verified: Generated<Flag>;
  ratingAvg: Generated<number>;
  ratingCount: Generated<number>;
  hidden: Generated<Flag>;
  /** The row stays, so that phones learn of the removal and a second import does not bring the spot back. */
  removed: Generated<Flag>;
  /** The name and position that an imported spot arrived with. */
  importKey: string | null;
  /** For a retired spot, the twin that took its place. */
  sameAs: string | null;
  createdBy: string | null;
  createdAt: number;
  updatedAt: number;
  /** The catalogue's revision when this row last changed. */
  revision: number;
}

export interface SpotTables {
  spots: SpotsTable;
  /** One row. A restored database gets a new `epoch`, so that phones start again. */
  catalogueHead: { epoch: string; revision: number };
  /** The revisions that this database issued. */
  catalogueRevisions: { revision: number };
}

export async function createSpotTables(db: Db): Promise<void> {
  await db.schema
    .createTable('spots')
    .addColumn('id', 'text', primaryKey)
    .addColumn('seq', 'integer', (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('activities', 'integer', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('address', 'text')
    .addColumn('description', 'text')
    .addColumn('depthM', 'double precision')
    .addColumn('waterQuality', 'text')
    .addColumn('hasParking', 'text', required)
    .addColumn('parking', 'text')
    .addColumn('hazards', 'text')
    .addColumn('source', 'text')
    .addColumn('mediaIds', 'text', required)
    .addColumn('verified', 'integer', zeroAtFirst)
    .addColumn('ratingAvg', 'double precision', zeroAtFirst)
    .addColumn('ratingCount', 'integer', zeroAtFirst)
    .addColumn('hidden', 'integer', zeroAtFirst)
    .addColumn('removed', 'integer', zeroAtFirst)
    .addColumn('importKey', 'text', (column) => column.unique())
    .addColumn('createdBy', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('revision', 'bigint', required)
    .execute();
  await db.schema.createIndex('spotsByRevision').on('spots').column('revision').execute();
  await db.schema.createIndex('spotsByCreator').on('spots').column('createdBy').execute();

  await db.schema
    .createTable('catalogueHead')
    .addColumn('epoch', 'text', primaryKey)
    .addColumn('revision', 'bigint', required)
    .execute();
  await db
    .insertInto('catalogueHead')
    .values({ epoch: randomId(10), revision: 0 })
    .execute();
}

export async function addFactColumns(db: Db): Promise<void> {
  const spots = db.schema.alterTable('spots');
  await spots.addColumn('usualDepthM', 'double precision').execute();
  await spots.addColumn('hasToilet', 'text', (column) => column.notNull().defaultTo('unknown')).execute();
  await spots.addColumn('managed', 'text', (column) => column.notNull().defaultTo('unknown')).execute();
  await spots.addColumn('pin', 'text').execute();
  await spots.addColumn('cautions', 'integer', zeroAtFirst).execute();
  await spots.addColumn('corrected', 'text', (column) => column.notNull().defaultTo('[]')).execute();
}

export async function createRevisionLog(db: Db): Promise<void> {
  await db.schema.createTable('catalogueRevisions').addColumn('revision', 'bigint', primaryKey).execute();
  await db
    .insertInto('catalogueRevisions')
    .columns(['revision'])
    .expression(db.selectFrom('catalogueHead').select('revision'))
    .execute();
}
