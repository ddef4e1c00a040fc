import { setTimeout as sleep } from 'node:timers/promises';
import { seoulClock } from '@waterspot/core/seoulTime';
import { sql } from 'kysely';
import type { Context } from '../context';
import { FeedFailure } from './envelope';

/** 20 calls a second, where the gateway allows 30. */
export const CALL_SPACING_MS = 50;
const LONGEST_QUEUE_MS = 10_000;

/** Waits for a turn in the queue that all servers share. The gateway's limit runs on real time, whatever `now` says. */
export async function awaitTurn({ db }: Context, signal: AbortSignal): Promise<void> {
  const time = Date.now();
  const next = sql<number>`"bookedAt" + ${CALL_SPACING_MS}`;
  const turn = await db
    .updateTable('weatherPace')
    .set({ bookedAt: sql`case when ${next} > ${time} then ${next} else ${time} end` })
    .where('bookedAt', '<', time + LONGEST_QUEUE_MS)
    .returning('bookedAt')
    .executeTakeFirst();
  if (turn === undefined) throw new FeedFailure('too many calls waiting');
  await sleep(Math.max(0, turn.bookedAt - Date.now()), undefined, { signal });
}

/** Counts one call. False when the day's quota is spent or the operation is paused. */
export async function spendCall({ db, settings, now, log }: Context, operation: string): Promise<boolean> {
  const counted = await db
    .insertInto('weatherCalls')
    .values({ operation, date: seoulClock(now()).date, calls: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['operation', 'date'])
        .doUpdateSet((eb) => ({ calls: eb('weatherCalls.calls', '+', 1) }))
        .where('weatherCalls.calls', '<', settings.DATA_GO_KR_DAILY_QUOTA)
        .where('weatherCalls.pausedUntil', '<=', now()),
    )
    .returning('calls')
    .executeTakeFirst();
  if (counted?.calls === settings.DATA_GO_KR_DAILY_QUOTA) log.warn({ operation }, "Today's weather quota is spent");
  return counted !== undefined;
}

/** Every pause ends at midnight at the latest, since a new day has a new row. */
export async function pauseCalls({ db }: Context, operation: string, calledAt: number, ms: number): Promise<void> {
  await db
    .updateTable('weatherCalls')
    .set({ pausedUntil: calledAt + ms })
    .where('operation', '=', operation)
    .where('date', '=', seoulClock(calledAt).date)
    .where('pausedUntil', '<', calledAt + ms)
    .execute();
}

export async function forgetPastCalls({ db, now }: Context): Promise<void> {
  await db.deleteFrom('weatherCalls').where('date', '<', seoulClock(now()).date).execute();
}
