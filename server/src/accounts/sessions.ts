import { createHash, randomBytes } from 'node:crypto';
import type { Role } from '@waterspot/core/accounts/member';
import type { Db } from '../db/tables';

/** Who is asking. */
export interface Viewer {
  id: string;
  role: Role;
  sessionId: string;
}

/** Only the hash is stored, so a copy of the database signs nobody in. */
const sessionIdOf = (token: string): string => createHash('sha256').update(token).digest('hex');

/** Gives the bearer token. */
export async function startSession(db: Db, userId: string, createdAt: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: sessionIdOf(token), userId, createdAt })
    .execute();
  return token;
}

/** The device token goes too, so that a phone that was signed out of is sent nothing of the member's. */
export function closeSession(db: Db, { id, sessionId }: Viewer): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ pushToken: null }).where('id', '=', id).execute();
    await trx.deleteFrom('sessions').where('id', '=', sessionId).execute();
  });
}

export function viewerWithToken(db: Db, token: string): Promise<Viewer | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'sessions.id as sessionId'])
    .where('sessions.id', '=', sessionIdOf(token))
    .where('users.deleted', '=', 0)
    .executeTakeFirst();
}
