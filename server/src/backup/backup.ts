import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { openUnmigrated } from '../db/open';
import { sqliteFileIn } from '../db/sqlite';
import type { Db } from '../db/tables';
import { OperatorError } from '../errors';
import { ifMissing, syncFolder } from '../files';
import { incomingDir, keysIn, mediaDir, type DataFolder } from '../media/folder';
import type { Settings } from '../settings';
import { copyMedia, keysNamedIn, mediaIsMissing, missingFrom } from './mediaFiles';
import { isBlank, snapshot } from './snapshot';

export interface CopyOptions {
  allowMissingMedia?: boolean;
}

/** Gives the files that the snapshot names and that could not be copied. */
async function copyOneMoment(db: Db, from: DataFolder, to: DataFolder, file: string): Promise<string[]> {
  await rm(file, { force: true });
  const named = await snapshot(db, file, keysNamedIn);
  await copyMedia(from, to, named);
  return missingFrom([to], named);
}

/**
 * Fills `folder` so that it can serve as a DATA_DIR: a SQLite file, whichever database it came from, and the media.
 * The file gets its name last, so a backup that was cut short cannot pass for a whole one.
 */
export async function backUp(
  settings: Settings,
  folder: string,
  { allowMissingMedia }: CopyOptions = {},
): Promise<{ files: number; missing: number }> {
  if ((await readdir(folder).catch(ifMissing([]))).length > 0) {
    throw new OperatorError(`${folder} is not empty. Give a new or empty folder, so that no backup is overwritten.`);
  }
  const copy = { DATA_DIR: folder };
  const unfinished = join(folder, 'unfinished.db');
  const db = await openUnmigrated(settings);
  try {
    if (await isBlank(db))
      throw new OperatorError('The database has never been used. Check DATA_DIR and DATABASE_URL.');
    await mkdir(mediaDir(copy), { recursive: true, mode: 0o700 });
    // The long part comes first, so that the server has little time to erase a file that the snapshot names.
    await copyMedia(settings, copy, await keysNamedIn(db));
    let missing = await copyOneMoment(db, settings, copy, unfinished);
    // If it erased one all the same, a later snapshot no longer names it.
    if (missing.length > 0) missing = await copyOneMoment(db, settings, copy, unfinished);
    if (missing.length > 0 && !allowMissingMedia) {
      throw mediaIsMissing(missing, settings, 'No backup was made. Check DATA_DIR.');
    }
    await rm(incomingDir(copy), { recursive: true });
    await rename(unfinished, sqliteFileIn(folder));
    await syncFolder(folder);
    return { files: (await keysIn(mediaDir(copy))).length, missing: missing.length };
  } catch (error) {
    // The folder was empty, and half a backup would only fill the disk and refuse the next try.
    for (const path of [unfinished, mediaDir(copy)]) await rm(path, { recursive: true, force: true });
    throw error;
  } finally {
    await db.destroy();
  }
}
