import { open } from 'node:fs/promises';

/** For `catch`, where another process may have moved or erased a file first. */
export const ifMissing =
  <T>(fallback: T) =>
  (error: NodeJS.ErrnoException): T => {
    if (error.code !== 'ENOENT') throw error;
    return fallback;
  };

async function sync(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** Makes a file's bytes survive a power cut. */
export const syncFile = (path: string): Promise<void> => sync(path, 'r+');

/** Does the same for the names in a folder. Windows cannot open one. */
export async function syncFolder(path: string): Promise<void> {
  if (process.platform !== 'win32') await sync(path, 'r');
}
