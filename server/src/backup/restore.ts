import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, realpath, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { blameSettings } from '../db/open';
import { sqliteFileIn } from '../db/sqlite';
import { OperatorError } from '../errors';
import type { Settings } from '../settings';
import { readMark } from '../system/marks';
import type { CopyOptions } from './backup';
import { copyMedia, keysNamedIn, mediaIsMissing, missingFrom } from './mediaFiles';
import { copySqlite, isDamage, refuseIfServed, replaceDatabase } from './replaceDatabase';
import { detach, isBlank, withSqlite } from './snapshot';

/** Works on a copy, so that the backup itself never changes. It also takes a plain copy of a data folder. */
async function stage(backup: string, file: string): Promise<{ kind?: string; keys: string[] }> {
  await copySqlite(backup, file);
  const damaged = (): OperatorError => new OperatorError(`${backup} is damaged. Nothing was changed.`);
  try {
    return await withSqlite(file, async (db) => {
      const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check(1)`.execute(db);
      // SQLite takes a file that was cut to nothing for a new database.
      if (rows[0]?.integrity_check !== 'ok' || (await isBlank(db))) throw damaged();
      await detach(db);
      return { kind: await readMark(db, 'kind'), keys: await keysNamedIn(db) };
    });
  } catch (error) {
    throw isDamage(error) ? damaged() : error;
  }
}

/**
 * Puts a backup in place of the database, all or nothing, and adds its media. No file is erased, and the database that
 * was there is kept in `keptIn`, from which it can be restored in turn.
 */
export async function restore(
  settings: Settings,
  folder: string,
  { allowMissingMedia }: CopyOptions = {},
): Promise<{ keptIn: string | null; missing: number }> {
  const backup = { DATA_DIR: folder };
  if (!existsSync(sqliteFileIn(folder))) {
    throw new OperatorError(`There is no ${sqliteFileIn(folder)}, so that folder is not a finished backup.`);
  }
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  if ((await realpath(folder)) === (await realpath(settings.DATA_DIR))) {
    throw new OperatorError("That folder is DATA_DIR itself. Set DATA_DIR to the server's folder, and give a backup.");
  }
  await refuseIfServed(settings).catch(blameSettings(settings));

  const staging = await mkdtemp(join(settings.DATA_DIR, 'restoring-'));
  try {
    const file = sqliteFileIn(staging);
    const { kind, keys } = await stage(sqliteFileIn(folder), file);
    const missing = await missingFrom([backup, settings], keys);
    if (missing.length > 0 && !allowMissingMedia) throw mediaIsMissing(missing, backup, 'Nothing was changed.');
    const keptIn = await replaceDatabase(settings, { file, kind }, () => copyMedia(backup, settings, keys));
    return { keptIn, missing: missing.length };
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
