import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { mediaIdSchema, type MediaKind } from '@waterspot/core/media/rules';
import { ifMissing, syncFile, syncFolder } from '../files';
import { randomId } from '../ids';
import type { Settings } from '../settings';

export type DataFolder = Pick<Settings, 'DATA_DIR'>;

export const mediaDir = ({ DATA_DIR }: DataFolder): string => join(DATA_DIR, 'media');

// These two lie inside the media folder, which may be a disk of its own: a rename works only within one.
export const incomingDir = (folder: DataFolder): string => join(mediaDir(folder), 'incoming');
export const setAsideDir = (folder: DataFolder): string => join(mediaDir(folder), 'set-aside');

export const thumbnailKey = (id: string): string => `${id}.thumb.jpg`;

/** The names of all the files of one upload. */
export function keysOf({ id, kind, storageKey }: { id: string; kind: MediaKind; storageKey: string }): string[] {
  return kind === 'photo' ? [storageKey, thumbnailKey(id)] : [storageKey];
}

export const idOfKey = (key: string): string => key.split('.')[0]!;

/** The names in a folder that are those of uploads. Anything else there is not ours to touch. */
export async function keysIn(dir: string): Promise<string[]> {
  return (await readdir(dir).catch(ifMissing([]))).filter((name) => mediaIdSchema.safeParse(idOfKey(name)).success);
}

/** Gives `work` a folder of its own, and erases what it leaves there. */
export async function withWorkDir<T>(folder: DataFolder, work: (dir: string) => Promise<T>): Promise<T> {
  const dir = join(incomingDir(folder), randomId());
  if ((await mkdir(mediaDir(folder), { recursive: true })) !== undefined) await syncFolder(folder.DATA_DIR);
  await mkdir(dir, { recursive: true, mode: 0o700 });
  try {
    return await work(dir);
  } finally {
    await rm(dir, { recursive: true, force: true });
  }
}

/** Moves finished files, given by storage key, out of a work folder. Once it returns they survive a power cut. */
export async function keepFiles(folder: DataFolder, paths: Record<string, string>): Promise<void> {
  for (const [key, path] of Object.entries(paths)) {
    await syncFile(path);
    await rename(path, join(mediaDir(folder), key));
  }
  await syncFolder(mediaDir(folder));
}
