import type { Db } from '../db/tables';

export type AlertTables = object;

export async function createAlertTables(_db: Db): Promise<void> {}
