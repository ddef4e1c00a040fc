import { createSpotTables } from '../spots/tables';
import { createSystemTables } from '../system/tables';
import type { Db } from './tables';

/** Run in this order, each once. A released migration is never renamed or changed: add another. */
export const MIGRATIONS: Record<string, (db: Db) => Promise<void>> = {
  system: createSystemTables,
  spots: createSpotTables,
};
