import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db } from '../db/tables';
import { OperatorError } from '../errors';
import { ifMissing } from '../files';
import { keepFiles, keysIn, keysOf, mediaDir, setAsideDir, withWorkDir, type DataFolder } from '../media/folder';

const BATCH = 200;
const NAMED_IN_ERROR = 3;

/** The names of the files that the database would serve. */
export async function keysNamedIn(db: Db): Promise<string[]> {
  const files = db.selectFrom('media').select(['id', 'kind', 'storageKey']).where('status', '!=', 'released');
  return (await files.execute()).flatMap(keysOf);
}

/** Those of the files that none of these folders has, even set aside. */
export async function missingFrom(folders: readonly DataFolder[], keys: readonly string[]): Promise<string[]> {
  const dirs = folders.flatMap((folder) => [setAsideDir(folder), mediaDir(folder)]);
  const present = new Set((await Promise.all(dirs.map(keysIn))).flat());
  return keys.filter((key) => !present.has(key));
}

/** Files never change, so those that `to` has are skipped. So are those that `from` lacks: a server may erase one. */
export async function copyMedia(from: DataFolder, to: DataFolder, keys: readonly string[]): Promise<void> {
  const wanted = await missingFrom([to], keys);
  await withWorkDir(to, async (dir) => {
    for (let start = 0; start < wanted.length; start += BATCH) {
      const copied: Record<string, string> = {};
      for (const key of wanted.slice(start, start + BATCH)) {
        const path = join(dir, key);
        const copyFrom = (source: string) => copyFile(join(source, key), path).then(() => true, ifMissing(false));
        if ((await copyFrom(mediaDir(from))) || (await copyFrom(setAsideDir(from)))) copied[key] = path;
      }
      await keepFiles(to, copied);
    }
  });
}

export function mediaIsMissing(missing: readonly string[], from: DataFolder, outcome: string): OperatorError {
  return new OperatorError(
    `The database names ${missing.length} media files that are not in ${mediaDir(from)}, such as ` +
      `${missing.slice(0, NAMED_IN_ERROR).join(', ')}. ${outcome} If they are lost for good, add --allow-missing-media.`,
  );
}
