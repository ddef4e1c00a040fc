import { statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context';
import { withWorkDir } from '../media/folder';

/** Less than this holds no photo. */
const LEAST_FREE_BYTES = 4 * 1024 * 1024;
const FRESH_FOR_MS = 1000;

async function requireRoom(dir: string): Promise<void> {
  const { bavail, bsize, blocks, ffree, files } = await statfs(dir);
  // Some network file systems count neither blocks nor files, and report none of either.
  const full = (blocks > 0 && bavail * bsize < LEAST_FREE_BYTES) || (files > 0 && ffree === 0);
  if (full) throw new Error(`The disk of ${dir} is full`);
}

/** Gives a check that the server can still store things. Every phone asks, so the disk is tried once a second at most. */
export function storageCheck({ settings, now, log }: Context): () => Promise<boolean> {
  async function tryDisks(): Promise<boolean> {
    try {
      await withWorkDir(settings, async (dir) => {
        await writeFile(join(dir, 'health'), 'ok');
        await requireRoom(dir);
      });
      if (!settings.DATABASE_URL) await requireRoom(settings.DATA_DIR);
      return true;
    } catch (error) {
      log.error({ err: error }, 'Storage check failed');
      return false;
    }
  }

  let last: { at: number; works: Promise<boolean> } | undefined;
  return () => {
    if (last === undefined || Math.abs(now() - last.at) >= FRESH_FOR_MS) last = { at: now(), works: tryDisks() };
    return last.works;
  };
}
