import { addDays, seoulClock, seoulMoment } from '@waterspot/core/seoulTime';
import { accountsOf } from '../accounts/returning';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';

const MEGABYTE = 1024 * 1024;

export const UPLOAD_LIMITS = {
  openPerMember: 16,
  /** From here on, only a member's first upload is let in, so that a few members cannot take every place. */
  openWhenBusy: 100,
  openInAll: 200,
  /** Of one member's uploads that are not attached to anything. */
  waitingFiles: 200,
  waitingBytes: 1024 * MEGABYTE,
  /** What one person stores in a Korean day, whether or not they delete it again. */
  dailyBytes: 1024 * MEGABYTE,
  /** A smaller file counts as this much. */
  leastCountedBytes: MEGABYTE / 2,
} as const;

async function requireRoomToday(db: Db, ownerId: string, time: number, added: number): Promise<void> {
  const { date } = seoulClock(time);
  const totals = await db
    .selectFrom('uploadTotals')
    .select('bytes')
    .where('ownerId', 'in', await accountsOf(db, ownerId))
    .where('date', '=', date)
    .execute();
  if (totals.reduce((sum, { bytes }) => sum + bytes, added) <= UPLOAD_LIMITS.dailyBytes) return;
  const waitS = Math.ceil((seoulMoment(addDays(date, 1)) - time) / 1000);
  const message = `A person can upload ${UPLOAD_LIMITS.dailyBytes / MEGABYTE} MB a day`;
  throw new Refusal(429, 'upload_limit', message, { 'retry-after': String(waitS) });
}

/** Refuses before the file is read. */
export async function checkAllowance({ db, now }: Context, ownerId: string): Promise<void> {
  await requireRoomToday(db, ownerId, now(), UPLOAD_LIMITS.leastCountedBytes);
  const waiting = await db
    .selectFrom('media')
    .select('bytes')
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'waiting')
    .execute();
  const bytes = waiting.reduce((sum, file) => sum + file.bytes, 0);
  if (waiting.length >= UPLOAD_LIMITS.waitingFiles || bytes >= UPLOAD_LIMITS.waitingBytes) {
    throw new Refusal(429, 'too_many_uploads', 'Too many of your uploads are unused. They expire after a day.');
  }
}

/** The total is written before it is checked, so that simultaneous uploads take turns on its row. */
export function countUpload({ db, now }: Context, ownerId: string, size: number): Promise<void> {
  const [time, bytes] = [now(), Math.max(size, UPLOAD_LIMITS.leastCountedBytes)];
  return db.transaction().execute(async (trx) => {
    await trx
      .insertInto('uploadTotals')
      .values({ ownerId, date: seoulClock(time).date, bytes })
      .onConflict((conflict) =>
        conflict.columns(['ownerId', 'date']).doUpdateSet((eb) => ({ bytes: eb('uploadTotals.bytes', '+', bytes) })),
      )
      .execute();
    await requireRoomToday(trx, ownerId, time, 0);
  });
}

export function forgetPastTotals({ db, now }: Context): Promise<unknown> {
  return db.deleteFrom('uploadTotals').where('date', '<', seoulClock(now()).date).execute();
}

/** Gives a function that runs an upload if there is a place for it on this server. */
export function uploadPlaces(): <T>(ownerId: string, upload: () => Promise<T>) => Promise<T> {
  const open: string[] = [];
  return async (ownerId, upload) => {
    const most = open.length < UPLOAD_LIMITS.openWhenBusy ? UPLOAD_LIMITS.openPerMember : 1;
    if (open.filter((id) => id === ownerId).length >= most || open.length >= UPLOAD_LIMITS.openInAll) {
      throw new Refusal(429, 'too_many_requests', 'Too many uploads at once', { 'retry-after': '5' });
    }
    open.push(ownerId);
    return upload().finally(() => open.splice(open.indexOf(ownerId), 1));
  };
}
