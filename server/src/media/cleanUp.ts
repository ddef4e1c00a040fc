import { existsSync } from 'node:fs';
import { opendir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { mediaIdSchema } from '@waterspot/core/media/rules';
import { DAY_MS } from '@waterspot/core/seoulTime';
import type { Context } from '../context';
import { incomingDir, mediaDir, thumbnailKey } from './folder';

const UNATTACHED_KEPT_MS = DAY_MS;
const BATCH = 500;

async function eraseUnused({ db, settings, now }: Context): Promise<void> {
  await db
    .updateTable('media')
    .set({ status: 'released' })
    .where('status', '=', 'waiting')
    .where('createdAt', '<', now() - UNATTACHED_KEPT_MS)
    .execute();
  const released = await db
    .selectFrom('media')
    .select(['id', 'storageKey'])
    .where('status', '=', 'released')
    .limit(BATCH)
    .execute();
  for (const { id, storageKey } of released) {
    for (const key of [storageKey, thumbnailKey(id)]) await rm(join(mediaDir(settings), key), { force: true });
    await db.deleteFrom('media').where('id', '=', id).execute();
  }
}

/** Anything younger than a day may belong to an upload that is still under way. */
async function eraseStrays(dir: string, now: number, isStray: (name: string) => Promise<boolean>): Promise<void> {
  if (!existsSync(dir)) return;
  for await (const { name } of await opendir(dir)) {
    if (!(await isStray(name))) continue;
    const path = join(dir, name);
    const file = await stat(path).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    });
    if (file && file.mtimeMs < now - DAY_MS) await rm(path, { recursive: true, force: true });
  }
}

/** What a crash leaves behind: half-received uploads, and files whose row was never written. */
async function sweepFolders({ db, settings, now }: Context): Promise<void> {
  await eraseStrays(incomingDir(settings), now(), async () => true);
  // Files beside an empty table mean that the server was started on the wrong database, not that they are rubbish.
  if (!(await db.selectFrom('media').select('id').limit(1).executeTakeFirst())) return;
  await eraseStrays(mediaDir(settings), now(), async (name) => {
    const id = mediaIdSchema.safeParse(name.split('.')[0]).data;
    return id !== undefined && !(await db.selectFrom('media').select('id').where('id', '=', id).executeTakeFirst());
  });
}

export function cleanUpMedia(context: Context): void {
  context.events.on('memberLeaving', ({ writer, userId }) =>
    writer.trx
      .updateTable('media')
      .set({ status: 'released' })
      .where('ownerId', '=', userId)
      .where('status', '=', 'waiting')
      .execute(),
  );
  context.chores.add('unused uploads', () => eraseUnused(context));

  let sweptAt = -Infinity;
  context.chores.add('stray files', async () => {
    if (context.now() - sweptAt < DAY_MS) return;
    sweptAt = context.now();
    await sweepFolders(context);
  });
}
