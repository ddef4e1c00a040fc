import type { Context } from '../context';
import { writeSpots } from '../spots/writeSpots';
import type { AppleTokens } from './appleTokens';
import { orphanSessions } from './endSessions';
import { rememberDeparture } from './returning';
import { oweRevocation, revokeOwed } from './revocations';

const ERASED = {
  deleted: 1,
  subject: null,
  nickname: null,
  nicknameKey: null,
  nicknameLook: null,
  birthYear: null,
  pushToken: null,
  appleRefreshToken: null,
  role: 'member',
  notifyComments: 0,
  notifyChat: 0,
} as const;

/** All or nothing. The row stays, with nothing personal in it, as the author of what the member wrote. */
export async function eraseMember(context: Context, apple: AppleTokens | null, userId: string): Promise<void> {
  const { events, now } = context;
  const appleRefreshToken = await writeSpots(context, async (writer) => {
    const { trx } = writer;
    const { provider, subject, appleRefreshToken } = await trx
      .selectFrom('users')
      .select(['provider', 'subject', 'appleRefreshToken'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    // A simultaneous request got here first.
    if (subject === null) return null;
    await trx.updateTable('users').set(ERASED).where('id', '=', userId).execute();
    await events.require('memberLeaving', { writer, userId });
    await orphanSessions(trx, userId, now());
    await trx
      .deleteFrom('blocks')
      .where((eb) => eb('blockerId', '=', userId).or('blockedId', '=', userId))
      .execute();
    await rememberDeparture(trx, userId, { provider, subject }, now());
    if (appleRefreshToken !== null) await oweRevocation(trx, appleRefreshToken, now());
    return appleRefreshToken;
  });
  await events.tell('memberLeft', { userId });
  if (appleRefreshToken !== null) await revokeOwed(context.db, apple, appleRefreshToken);
}
