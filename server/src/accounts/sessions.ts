import { createHash, randomBytes } from 'node:crypto';
import type { Role } from '@waterspot/core/accounts/member';
import { DAY_MS } from '@waterspot/core/seoulTime';
import { HOUR_MS } from '@waterspot/core/spots/crowd';
import type { Context } from '../context';
import type { Db } from '../db/tables';

export interface Viewer {
  id: string;
  role: Role;
  suspended: boolean;
  sessionId: string;
}

/** A session that goes unused for this long is over. */
export const IDLE_MS: Record<Role, number> = { member: 90 * DAY_MS, operator: 7 * DAY_MS };
const RENEW_AFTER_MS = HOUR_MS;

/** Only the hash is stored, so a copy of the database signs nobody in. */
const sessionIdOf = (token: string): string => createHash('sha256').update(token).digest('hex');

/** Gives the bearer token. */
export async function startSession(db: Db, userId: string, createdAt: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: sessionIdOf(token), userId, createdAt, usedAt: createdAt })
    .execute();
  return token;
}

/** Asking counts as using the session, and so renews it. Not for use inside a transaction. */
export async function viewerWithToken({ db, now, log }: Context, token: string): Promise<Viewer | undefined> {
  const sessionId = sessionIdOf(token);
  const found = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'users.suspensionId', 'sessions.usedAt'])
    .where('sessions.id', '=', sessionId)
    .where('users.deleted', '=', 0)
    .executeTakeFirst();
  if (found === undefined) return undefined;
  const { id, role, suspensionId, usedAt } = found;
  const time = now();
  if (usedAt !== null && time - usedAt >= IDLE_MS[role]) return undefined;
  if (usedAt === null || time - usedAt >= RENEW_AFTER_MS) {
    // Nobody waits for it, so that reading goes on while the database takes no writes.
    db.updateTable('sessions')
      .set({ usedAt: time })
      .where('id', '=', sessionId)
      .execute()
      .catch((err: unknown) => log.warn({ err }, 'Could not renew a session'));
  }
  return { id, role, suspended: suspensionId !== null, sessionId };
}

export async function wasOfDeletedAccount(db: Db, token: string): Promise<boolean> {
  const orphaned = db.selectFrom('orphanedSessions').select('id').where('id', '=', sessionIdOf(token));
  return (await orphaned.executeTakeFirst()) !== undefined;
}
