import { required, spotColumn, userColumn } from '../db/columns';
import type { Db } from '../db/tables';

export interface FavoriteTables {
  favorites: { userId: string; spotId: string; createdAt: number };
}

export async function createFavoriteTables(db: Db): Promise<void> {
  await db.schema
    .createTable('favorites')
    .addColumn('userId', 'text', userColumn)
    .addColumn('spotId', 'text', spotColumn)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('favoritesKey', ['userId', 'spotId'])
    .execute();
}
