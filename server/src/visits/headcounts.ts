import { seoulClock, seoulMoment } from '@waterspot/core/seoulTime';
import { MINUTE_MS, REPORT_LIFE_MIN } from '@waterspot/core/spots/crowd';
import { HEADCOUNT_LIMITS, type HeadcountReport } from '@waterspot/core/visits/headcount';
import { spendAllowance } from '../accounts/allowances';
import { accountsOf } from '../accounts/returning';
import { alreadyWritten, type WriteKey } from '../content/receipts';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';
import { randomId } from '../ids';
import { requireListedSpot } from '../spots/lookup';
import { writeVisits } from './writeVisits';

/** In whole minutes, since seconds would give away a report's exact time. */
function tooSoon(code: string, message: string, waitMs: number): Refusal {
  return new Refusal(429, code, message, { 'retry-after': String(Math.ceil(waitMs / MINUTE_MS) * 60) });
}

async function startWait(trx: Db, reporterId: string, spotId: string, time: number): Promise<void> {
  const { everyMin, spotsAtOnce } = HEADCOUNT_LIMITS;
  const running = await trx
    .selectFrom('headcountWaits')
    .select(['spotId', 'endsAt'])
    .where('reporterId', 'in', await accountsOf(trx, reporterId))
    .where('endsAt', '>', time)
    .orderBy('endsAt')
    .execute();
  const here = running.find((wait) => wait.spotId === spotId);
  if (here) {
    throw tooSoon(
      'headcount_too_soon',
      `A member can report a spot once every ${everyMin} minutes`,
      here.endsAt - time,
    );
  }
  if (running.length >= spotsAtOnce) {
    const message = `A member can report ${spotsAtOnce} spots in ${everyMin} minutes`;
    throw tooSoon('headcount_too_many', message, running[0]!.endsAt - time);
  }
  // Counted until Korea's midnight, so that the day's tally holds neither a spot nor a time.
  await spendAllowance(trx, reporterId, 'headcount', time, seoulMoment(seoulClock(time).date, 24));

  const endsAt = time + everyMin * MINUTE_MS;
  await trx
    .insertInto('headcountWaits')
    .values({ reporterId, spotId, endsAt })
    .onConflict((conflict) => conflict.columns(['reporterId', 'spotId']).doUpdateSet({ endsAt }))
    .execute();
}

/**
 * A report is its own receipt: its id is the write's key, a hash that cannot be traced without the phone's random part.
 * So a retry adds nothing while the report counts, and no trace outlives it.
 */
export async function reportHeadcount(
  context: Context,
  reporterId: string,
  { spotId, count }: Omit<HeadcountReport, 'id'>,
  key: WriteKey,
): Promise<HeadcountReport> {
  await requireListedSpot(context, spotId);
  const report = { id: key?.draftId ?? key?.tryId ?? randomId(), spotId, count };
  await writeVisits(context, spotId, async (trx) => {
    const time = context.now();
    const added = await trx
      .insertInto('headcountReports')
      .values({ ...report, minute: Math.floor(time / MINUTE_MS) })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (added) return startWait(trx, reporterId, spotId, time);
    const same = trx
      .selectFrom('headcountReports')
      .select('id')
      .where((eb) => eb.and(report));
    if ((await same.executeTakeFirst()) === undefined) throw alreadyWritten();
  });
  return report;
}

/** Erases each reporter's id once their wait is over, and each report once it no longer counts. */
export async function eraseSpentReports({ db, now }: Context): Promise<void> {
  await db.deleteFrom('headcountWaits').where('endsAt', '<=', now()).execute();
  await db
    .deleteFrom('headcountReports')
    .where('minute', '<=', Math.floor(now() / MINUTE_MS) - REPORT_LIFE_MIN)
    .execute();
}
