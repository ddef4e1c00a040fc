import { copyFile, mkdir, open, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { connect, openDatabase } from '../db/open';
import { sqliteDialect, sqliteFileIn } from '../db/sqlite';
import type { Db } from '../db/tables';
import { OperatorError } from '../errors';
import type { Settings } from '../settings';
import { AWAITING_EPOCH } from '../spots/epoch';
import { copyTables, emptyLeftBehind, postgresRows, sqliteTables } from './copyTables';

const ifMissing =
  <T>(fallback: T) =>
  (error: NodeJS.ErrnoException): T => {
    if (error.code !== 'ENOENT') throw error;
    return fallback;
  };

async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Media files never change, so one that has been copied is skipped. The server may delete one meanwhile. */
async function copyNewMedia(from: string, to: string, copied: Set<string>): Promise<void> {
  for (const entry of await readdir(from, { withFileTypes: true }).catch(ifMissing([]))) {
    if (!entry.isFile() || copied.has(entry.name)) continue;
    await copyFile(join(from, entry.name), join(to, entry.name))
      .then(() => flush(join(to, entry.name)))
      .then(() => copied.add(entry.name), ifMissing(null));
  }
}

/** One moment of the database, without holding up its writers. */
async function snapshot(source: Db, isPostgres: boolean, file: string): Promise<void> {
  if (!isPostgres) await sql`vacuum into ${file}`.execute(source);
  const copy = await connect(sqliteDialect(file));
  try {
    if (isPostgres) {
      const tables = await sqliteTables(copy);
      await source
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((from) => copy.transaction().execute((to) => copyTables(tables, postgresRows(from), to)));
    } else await emptyLeftBehind(copy);
    await copy.updateTable('catalogueHead').set({ epoch: AWAITING_EPOCH }).execute();
  } finally {
    await copy.destroy();
  }
}

/**
 * Fills `folder` so that it can serve as a DATA_DIR: a SQLite file, whichever database it came from, and the media.
 * The file gets its name last, so a backup that was cut short cannot pass for a whole one.
 */
export async function backUp(settings: Settings, folder: string): Promise<{ files: number }> {
  if ((await readdir(folder).catch(ifMissing([]))).length > 0) {
    throw new OperatorError(`${folder} is not empty. Give a new or empty folder, so that no backup is overwritten.`);
  }
  const db = await openDatabase(settings);
  try {
    const [media, mediaCopy] = [join(settings.DATA_DIR, 'media'), join(folder, 'media')];
    await mkdir(mediaCopy, { recursive: true, mode: 0o700 });
    const unfinished = join(folder, 'unfinished.db');
    const copied = new Set<string>();
    // Before the snapshot for files that are deleted soon after it, and again for files added just before it.
    await copyNewMedia(media, mediaCopy, copied);
    await snapshot(db, settings.DATABASE_URL !== undefined, unfinished);
    await copyNewMedia(media, mediaCopy, copied);
    await flush(unfinished);
    await rename(unfinished, sqliteFileIn(folder));
    return { files: copied.size };
  } finally {
    await db.destroy();
  }
}
