import { mkdir, rename, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY_MS } from '@waterspot/core/seoulTime';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { ifMissing } from '../files';
import { idOfKey, keysIn, mediaDir, setAsideDir } from './folder';

const KEPT_DAYS = 30;
const BATCH = 500;

/** The files of a folder, by whether the database has a row for them. */
async function sortedByRow(db: Db, dir: string): Promise<{ known: string[]; unknown: string[] }> {
  const keys = await keysIn(dir);
  const ids = new Set<string>();
  for (let start = 0; start < keys.length; start += BATCH) {
    const asked = keys.slice(start, start + BATCH).map(idOfKey);
    for (const { id } of await db.selectFrom('media').select('id').where('id', 'in', asked).execute()) ids.add(id);
    await nextTurn();
  }
  const isKnown = (key: string): boolean => ids.has(idOfKey(key));
  return { known: keys.filter(isKnown), unknown: keys.filter((key) => !isKnown(key)) };
}

export async function changedBefore(dir: string, names: readonly string[], time: number): Promise<string[]> {
  const old: string[] = [];
  for (const name of names) {
    const file = await stat(join(dir, name)).catch(ifMissing(null));
    if (file && file.mtimeMs < time) old.push(name);
  }
  return old;
}

/** For files that a newer database than this one may still name. A file's time then says when it was set aside. */
export async function setAside({ settings, now, log }: Context, keys: readonly string[]): Promise<void> {
  if (keys.length === 0) return;
  const dir = setAsideDir(settings);
  await mkdir(dir, { recursive: true });
  for (const key of keys) {
    const path = join(mediaDir(settings), key);
    await utimes(path, new Date(now()), new Date(now()))
      .then(() => rename(path, join(dir, key)))
      .catch(ifMissing(null));
  }
  log.warn({ files: keys.length, dir }, `Set aside media files that the database does not use, for ${KEPT_DAYS} days`);
}

/** Anything younger than a day may belong to an upload that is still under way. */
export async function setAsideUnknown(context: Context): Promise<void> {
  const dir = mediaDir(context.settings);
  const { unknown } = await sortedByRow(context.db, dir);
  await setAside(context, await changedBefore(dir, unknown, context.now() - DAY_MS));
}

/** Brings back the files whose rows have returned, and gives the rest. */
export async function bringBackKnown({ db, settings, log }: Context): Promise<string[]> {
  const dir = setAsideDir(settings);
  const { known, unknown } = await sortedByRow(db, dir);
  for (const key of known) await rename(join(dir, key), join(mediaDir(settings), key)).catch(ifMissing(null));
  if (known.length > 0) log.warn({ files: known.length }, 'Brought back media files that had been set aside');
  return unknown;
}

export async function eraseLongSetAside(context: Context): Promise<void> {
  const dir = setAsideDir(context.settings);
  const expired = await changedBefore(dir, await bringBackKnown(context), context.now() - KEPT_DAYS * DAY_MS);
  for (const key of expired) await rm(join(dir, key), { force: true });
  if (expired.length > 0) context.log.warn({ files: expired.length }, 'Erased media files that had been set aside');
}
