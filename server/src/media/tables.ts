import type { Db } from '../db/tables';

export type MediaTables = object;

export async function createMediaTables(_db: Db): Promise<void> {}
