import { sql, type Generated } from 'kysely';
import { contentTable, type ContentColumns } from '../content/tables';
import { required, spotColumn, zeroAtFirst, type Flag } from '../db/columns';
import type { Db } from '../db/tables';

export interface ReviewTables {
  reviews: ContentColumns & {
    spotId: string;
    stars: number;
    text: string;
    /** A JSON array. */
    mediaIds: string;
    /** It came from a retired spot to one that its author had reviewed too. */
    spare: Generated<Flag>;
    /** Its author came back under release 0.1.0 and reviewed the spot again. It is shown, and counts in no rating. */
    superseded: Generated<Flag>;
  };
}

export async function createReviewTables(db: Db): Promise<void> {
  await contentTable(db, 'reviews')
    .addColumn('spotId', 'text', spotColumn)
    .addColumn('stars', 'integer', required)
    .addColumn('text', 'text', required)
    .addColumn('mediaIds', 'text', required)
    .execute();
  await db.schema.createIndex('reviewsBySpot').on('reviews').columns(['spotId', 'id']).execute();
  await db.schema
    .createIndex('oneReviewEach')
    .on('reviews')
    .unique()
    .columns(['authorId', 'spotId'])
    .where(sql.ref('removed'), '=', 0)
    .execute();
}

export async function allowSpareReviews(db: Db): Promise<void> {
  await db.schema.alterTable('reviews').addColumn('spare', 'integer', zeroAtFirst).execute();
  await db.schema.dropIndex('oneReviewEach').execute();
  await db.schema
    .createIndex('oneReviewEach')
    .on('reviews')
    .unique()
    .columns(['authorId', 'spotId'])
    .where(sql<boolean>`"removed" = 0 and "spare" = 0`)
    .execute();
}
