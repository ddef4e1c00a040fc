import type { Db } from '../db/tables';

export type VisitTables = object;

export async function createVisitTables(_db: Db): Promise<void> {}
