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
  role: Role;
  /** Kept only to revoke it when the account is deleted. */
  appleRefreshToken: string | null;
  pushToken: string | null;
  notifyComments: Flag;
  notifyChat: Flag;
  /** May not send chat messages. */
  muted: Generated<Flag>;
  deleted: Generated<Flag>;
  createdAt: number;
}

export interface AccountTables {
  users: UsersTable;
  /** `id` is the hash of the bearer token. */
  sessions: { id: string; userId: string; createdAt: number };
  /** A deleted account, for 30 days: the keyed hash of its `sub`, and the account that the person has made since. */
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
