import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@waterspot/core/seoulTime';
import type { Context } from '../context';
import { ifMissing } from '../files';
import type { Api } from '../http/api';
import { forgetPastTotals } from './allowance';
import { incomingDir, keysOf, mediaDir } from './folder';
import { bringBackKnown, changedBefore, eraseLongSetAside, setAside, setAsideUnknown } from './setAside';

const UNATTACHED_KEPT_MS = DAY_MS;
const BATCH = 500;

async function expireUnattached(context: Context, startedAt: number): Promise<void> {
  const { db, now } = context;
  const expiry = now() - UNATTACHED_KEPT_MS;
  // This database may be a restored one, and then an upload from before the start may be attached in a newer one.
  const inherited = await db
    .deleteFrom('media')
    .where('status', '=', 'waiting')
    .where('createdAt', '<', Math.min(expiry, startedAt))
    .returningAll()
    .execute();
  await setAside(context, inherited.flatMap(keysOf));
  await db
    .updateTable('media')
    .set({ status: 'released' })
    .where('status', '=', 'waiting')
    .where('createdAt', '<', expiry)
    .execute();
}

async function eraseReleased({ db, settings }: Context): Promise<void> {
  for (const file of await db.selectFrom('media').selectAll().where('status', '=', 'released').limit(BATCH).execute()) {
    for (const key of keysOf(file)) await rm(join(mediaDir(settings), key), { force: true });
    await db.deleteFrom('media').where('id', '=', file.id).execute();
  }
}

/** What a crash leaves behind. */
async function eraseHalfReceived({ settings, now }: Context): Promise<void> {
  const dir = incomingDir(settings);
  for (const name of await changedBefore(dir, await readdir(dir).catch(ifMissing([])), now() - DAY_MS)) {
    await rm(join(dir, name), { recursive: true, force: true });
  }
}

export function cleanUpMedia(api: Api, context: Context): void {
  const { events, chores, now, log } = context;
  const startedAt = now();
  events.on('memberLeaving', ({ writer, userId }) =>
    writer.trx
      .updateTable('media')
      .set({ status: 'released' })
      .where('ownerId', '=', userId)
      .where('status', '=', 'waiting')
      .execute(),
  );
  api.addHook('onReady', async () => {
    await bringBackKnown(context).catch((err: unknown) => log.error({ err }, 'Media files were not brought back'));
  });
  chores.add('upload totals', () => forgetPastTotals(context));
  chores.add('files set aside', () => bringBackKnown(context));
  chores.add('unattached uploads', () => expireUnattached(context, startedAt));
  chores.add('released files', () => eraseReleased(context));

  let sweptAt = -Infinity;
  chores.add('stray files', async () => {
    if (now() - sweptAt < DAY_MS) return;
    sweptAt = now();
    for (const sweep of [eraseHalfReceived, eraseLongSetAside, setAsideUnknown]) await sweep(context);
  });
}
