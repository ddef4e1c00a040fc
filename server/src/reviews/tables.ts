import { sql } from 'kysely';
import { contentTable, type ContentColumns } from '../content/tables';
import { required, spotColumn } from '../db/columns';
import type { Db } from '../db/tables';

export interface ReviewTables {
  /** `mediaIds` is a JSON array. */
  reviews: ContentColumns & { spotId: string; stars: number; text: string; mediaIds: string };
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
