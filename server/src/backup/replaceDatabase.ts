import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase, openUnmigrated } from '../db/open';
import { hasOtherConnections } from '../db/postgres';
import { isInUse, sqliteFileIn } from '../db/sqlite';
import { OperatorError } from '../errors';
import { ifMissing, syncFile, syncFolder } from '../files';
import type { Settings } from '../settings';
import { readMark } from '../system/marks';
import { copyTables, sqliteRows, sqliteTables } from './copyTables';
import { detach, isBlank, snapshot, withSqlite } from './snapshot';

/** A checked SQLite file on the disk of DATA_DIR, and what its `kind` mark says. */
interface Replacement {
  file: string;
  kind?: string;
}

export function isDamage(error: unknown): boolean {
  return /^SQLITE_(CORRUPT|NOTADB)/.test(String((error as { code?: unknown } | null)?.code));
}

/** With its log, which holds the newest writes of a server that was killed. */
export async function copySqlite(from: string, to: string): Promise<void> {
  for (const ending of ['', '-wal']) {
    await copyFile(from + ending, to + ending)
      // A backup may be read-only.
      .then(() => chmod(to + ending, 0o600))
      .then(() => syncFile(to + ending), ending ? ifMissing(null) : undefined);
  }
}

export async function refuseIfServed({ DATABASE_URL, DATA_DIR }: Settings): Promise<void> {
  const file = sqliteFileIn(DATA_DIR);
  if (DATABASE_URL ? await hasOtherConnections(DATABASE_URL) : existsSync(file) && isInUse(file)) {
    throw new OperatorError('The database is in use. Stop every server first. Nothing was changed.');
  }
}

/** Copies the present database to `kept`, and gives its kind. Null when there is none. */
async function keepPresent(settings: Settings, kept: string): Promise<{ kind?: string } | null> {
  if (settings.DATABASE_URL) {
    const db = await openUnmigrated(settings);
    try {
      return (await isBlank(db)) ? null : { kind: await snapshot(db, kept, (copy) => readMark(copy, 'kind')) };
    } finally {
      await db.destroy();
    }
  }
  const file = sqliteFileIn(settings.DATA_DIR);
  if (!existsSync(file)) return null;
  await copySqlite(file, kept);
  try {
    return { kind: await withSqlite(kept, (copy) => detach(copy).then(() => readMark(copy, 'kind'))) };
  } catch (error) {
    // Damage and a newer release are reasons to restore. Such a file is kept as it is.
    if (isDamage(error) || error instanceof OperatorError) return {};
    throw error;
  }
}

async function loadIntoPostgres(settings: Settings, file: string): Promise<void> {
  await withSqlite(file, async (source) => {
    const tables = await sqliteTables(source);
    const db = await openDatabase(settings);
    await db
      .transaction()
      .execute((trx) => copyTables(tables, sqliteRows(source), trx))
      .finally(() => db.destroy());
  });
}

async function swapSqlite(settings: Settings, file: string): Promise<void> {
  const live = sqliteFileIn(settings.DATA_DIR);
  await syncFile(file);
  await refuseIfServed(settings);
  // SQLite would play the old file's log into the new one.
  for (const ending of ['-wal', '-shm']) await rm(live + ending, { force: true });
  await rename(file, live);
  await syncFolder(settings.DATA_DIR);
}

/** Gives the folder where the database that was there is kept. `prepare` runs when nothing is left to refuse. */
export async function replaceDatabase(
  settings: Settings,
  { file, kind }: Replacement,
  prepare: () => Promise<void>,
): Promise<string | null> {
  const keptIn = join(settings.DATA_DIR, `before-restore-${new Date().toISOString().replaceAll(':', '')}`);
  await mkdir(keptIn, { mode: 0o700 });
  let isWorthKeeping = false;
  try {
    const present = await keepPresent(settings, sqliteFileIn(keptIn));
    if (kind && present?.kind && kind !== present.kind) {
      throw new OperatorError(
        `That is a backup of a ${kind} database, and this is a ${present.kind} one. Nothing was changed.`,
      );
    }
    await prepare();
    isWorthKeeping = present !== null;
    await (settings.DATABASE_URL ? loadIntoPostgres(settings, file) : swapSqlite(settings, file));
    return isWorthKeeping ? keptIn : null;
  } finally {
    if (!isWorthKeeping) await rm(keptIn, { recursive: true });
  }
}
