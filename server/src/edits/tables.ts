import type { Db } from '../db/tables';

export type EditTables = object;

export async function createEditTables(_db: Db): Promise<void> {}
