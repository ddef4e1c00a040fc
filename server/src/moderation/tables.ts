import type { Db } from '../db/tables';

export type ModerationTables = object;

export async function createModerationTables(_db: Db): Promise<void> {}
