import type { Db } from '../db/tables';

export type FavoriteTables = object;

export async function createFavoriteTables(_db: Db): Promise<void> {}
