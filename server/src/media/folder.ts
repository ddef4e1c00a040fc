import { mkdir, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { randomId } from '../ids';
import type { Settings } from '../settings';

export const mediaDir = ({ DATA_DIR }: Pick<Settings, 'DATA_DIR'>): string => join(DATA_DIR, 'media');

/** Unfinished files lie beside the media folder: on the same disk for the rename, but out of any backup. */
export const incomingDir = ({ DATA_DIR }: Pick<Settings, 'DATA_DIR'>): string => join(DATA_DIR, 'incoming');

export const thumbnailKey = (id: string): string => `${id}.thumb.jpg`;

async function syncToDisk(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Gives `work` a folder of its own, and erases what it leaves there. */
export async function withWorkDir<T>(settings: Settings, work: (dir: string) => Promise<T>): Promise<T> {
  const dir = join(incomingDir(settings), randomId());
  await mkdir(dir, { recursive: true, mode: 0o700 });
  try {
    return await work(dir);
  } finally {
    await rm(dir, { recursive: true, force: true });
  }
}

/** Moves finished files, given by storage key, into the media folder. Once it returns they survive a power cut. */
export async function keepFiles(settings: Settings, paths: Record<string, string>): Promise<void> {
  const dir = mediaDir(settings);
  const isNew = (await mkdir(dir, { recursive: true })) !== undefined;
  for (const [key, path] of Object.entries(paths)) {
    await syncToDisk(path, 'r+');
    await rename(path, join(dir, key));
  }
  // Windows cannot open a folder.
  if (process.platform === 'win32') return;
  await syncToDisk(dir, 'r');
  if (isNew) await syncToDisk(settings.DATA_DIR, 'r');
}
