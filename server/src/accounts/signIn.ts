import { isOldEnough, MINIMUM_AGE } from '@waterspot/core/accounts/age';
import { nicknameKey } from '@waterspot/core/accounts/nickname';
import type { LoginReply, Profile } from '@waterspot/core/accounts/signIn';
import { seoulClock } from '@waterspot/core/seoulTime';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { randomId } from '../ids';
import { isReservedNickname, nicknameLook } from './lookAlikes';
import { noteReturn } from './returning';
import { startSession } from './sessions';
import { sealApplicant, type Applicant } from './signUpToken';
import { isTrialOperator } from './trial';
import { userWith } from './users';

const nicknameTaken = (): Refusal => new Refusal(409, 'nickname_taken', 'That nickname is not available');

export async function signIn(context: Context, applicant: Applicant): Promise<LoginReply> {
  const { db, now } = context;
  const user = await userWith(db, applicant);
  if (user === undefined) return { token: await sealApplicant(context, applicant), needsProfile: true };
  const { appleRefreshToken } = applicant;
  if (appleRefreshToken !== undefined) {
    await db
      .updateTable('users')
      .set({ appleRefreshToken })
      .where('id', '=', user.id)
      .where('deleted', '=', 0)
      .execute();
  }
  return { token: await startSession(db, user.id, now()), needsProfile: false };
}

/** Gives a session token. Sent again, after a lost reply or from a second phone, it signs in to the first account. */
export async function signUp({ db, now, settings }: Context, applicant: Applicant, profile: Profile): Promise<string> {
  const { birthYear, birthdayPassed, nickname } = profile;
  if (birthYear > seoulClock(now()).year) throw new Refusal(400, 'invalid', 'birthYear: That year has not come yet');
  if (!isOldEnough(birthYear, birthdayPassed, now())) {
    throw new Refusal(
      403,
      'under_age',
      `Members must be ${MINIMUM_AGE} or older. In the year of that birthday, send birthdayPassed`,
    );
  }
  const role = settings.trial && isTrialOperator(applicant) ? 'operator' : 'member';
  if (isReservedNickname(nickname, role)) throw nicknameTaken();

  return db.transaction().execute(async (trx) => {
    // The unique indexes on identity and nickname settle simultaneous sign-ups.
    const added = await trx
      .insertInto('users')
      .values({
        ...applicant,
        id: randomId(),
        nickname,
        nicknameKey: nicknameKey(nickname),
        nicknameLook: nicknameLook(nickname),
        birthYear,
        role,
        notifyComments: 1,
        notifyChat: 1,
        createdAt: now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (added !== undefined) await noteReturn(trx, added.id, applicant, now());
    const user = added ?? (await userWith(trx, applicant));
    if (user === undefined) throw nicknameTaken();
    return startSession(trx, user.id, now());
  });
}
