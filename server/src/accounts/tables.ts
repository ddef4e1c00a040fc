import type { Provider, Role } from '@waterspot/core/accounts/member';
import type { Generated } from 'kysely';
import { primaryKey, required, userColumn, zeroAtFirst, type Flag } from '../db/columns';
import type { Db } from '../db/tables';

/** Deleting an account keeps the row for its content's sake, and sets everything personal to null. */
export interface UsersTable {
  id: string;
  provider: Provider;
  /** The provider's `sub`. */
  subject: string | null;
  nickname: string | null;
  /** The nickname without case or Unicode form. */
  nicknameKey: string | null;
  birthYear: number | null;
  /** The nickname with look-alike characters made one. Null also where it matched an older member's at the upgrade. */
  nicknameLook: string | null;
  role: Role;
  /** Kept only to revoke it when the account is deleted. */
  appleRefreshToken: string | null;
  pushToken: string | null;
  notifyComments: Flag;
  notifyChat: Flag;
  /** May not send chat messages. */
  muted: Generated<Flag>;
  /** Set on every account of a suspended person. */
  suspensionId: string | null;
  deleted: Generated<Flag>;
  createdAt: number;
}

export interface AccountTables {
  users: UsersTable;
  /** `id` is the hash of the bearer token. `usedAt` is null until a server has seen a session of release 0.1.0. */
  sessions: { id: string; userId: string; createdAt: number; usedAt: number | null };
  /** The sessions of deleted accounts, tied to nobody, so that their phones can be told why they ended. */
  orphanedSessions: { id: string; endedAt: number };
  /** Deleted accounts' refresh tokens, tied to nobody, until Apple has revoked them. */
  appleRevocations: { token: string; owedSince: number; dueAt: number };
  /** What a member has spent of a daily limit. `endings` is a JSON array of when each use stops counting. */
  allowances: { userId: string; kind: string; endings: string; endsAt: number };
  /**
   * A deleted account, for 30 days or while it is suspended: the keyed hash of its `sub`, and the account that the
   * person has made since.
   */
  departures: { userId: string; identityHash: string; leftAt: number; returnedAs: string | null };
}

export async function createAccountTables(db: Db): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text')
    .addColumn('nickname', 'text')
    .addColumn('nicknameKey', 'text', (column) => column.unique())
    .addColumn('birthYear', 'integer')
    .addColumn('role', 'text', required)
    .addColumn('appleRefreshToken', 'text')
    .addColumn('pushToken', 'text')
    .addColumn('notifyComments', 'integer', required)
    .addColumn('notifyChat', 'integer', required)
    .addColumn('muted', 'integer', zeroAtFirst)
    .addColumn('deleted', 'integer', zeroAtFirst)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('usersByIdentity', ['provider', 'subject'])
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', userColumn)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await db.schema
    .createTable('departures')
    .addColumn('userId', 'text', (column) => userColumn(column).primaryKey())
    .addColumn('identityHash', 'text', required)
    .addColumn('leftAt', 'bigint', required)
    .addColumn('returnedAs', 'text')
    .execute();
  await db.schema.createIndex('departuresByIdentity').on('departures').column('identityHash').execute();
  await db.schema.createIndex('departuresByReturn').on('departures').column('returnedAs').execute();
}

export async function addAccountLimits(db: Db): Promise<void> {
  await db.schema.alterTable('sessions').addColumn('usedAt', 'bigint').execute();
  await db.schema.createIndex('sessionsByUse').on('sessions').column('usedAt').execute();
  await db.schema.createIndex('usersByRole').on('users').column('role').execute();

  await db.schema.alterTable('users').addColumn('suspensionId', 'text').execute();
  await db.schema.createIndex('usersBySuspension').on('users').column('suspensionId').execute();
  await db.schema.alterTable('users').addColumn('nicknameLook', 'text').execute();
  await db.schema.createIndex('usersByLook').on('users').unique().column('nicknameLook').execute();

  await db.schema
    .createTable('orphanedSessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('endedAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('orphanedSessionsByAge').on('orphanedSessions').column('endedAt').execute();

  await db.schema
    .createTable('appleRevocations')
    .addColumn('token', 'text', primaryKey)
    .addColumn('owedSince', 'bigint', required)
    .addColumn('dueAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('allowances')
    .addColumn('userId', 'text', userColumn)
    .addColumn('kind', 'text', required)
    .addColumn('endings', 'text', required)
    .addColumn('endsAt', 'bigint', required)
    .addPrimaryKeyConstraint('allowancesKey', ['userId', 'kind'])
    .execute();
}
