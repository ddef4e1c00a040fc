import type { Authored } from '@waterspot/core/content/authored';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Viewer } from '../accounts/sessions';
import type { Flag } from '../db/columns';

type Reader = Pick<Viewer, 'id' | 'role'> | null;

/** Whether the first member has blocked the second. Each is an id or a column. */
export function hasBlocked(
  blocker: string | RawBuilder<unknown>,
  blocked: string | RawBuilder<unknown>,
): RawBuilder<SqlBool> {
  return sql`exists (select 1 from "blocks" where "blocks"."blockerId" = ${blocker} and "blocks"."blockedId" = ${blocked})`;
}

/** Whether the member in this column is not suspended. Nothing of a suspended one counts, for as long as it lasts. */
export function unsuspended(column: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} not in (select "id" from "users" where "suspensionId" is not null)`;
}

function rule(table: string, reader: Reader, hiddenIsShown: RawBuilder<unknown>): RawBuilder<SqlBool> {
  const column = (name: string) => sql.ref(`${table}.${name}`);
  const unblocked = reader === null ? sql`true` : sql`not ${hasBlocked(reader.id, column('authorId'))}`;
  return sql`(${column('removed')} = 0 and (${column('hidden')} = 0 or ${hiddenIsShown}) and ${unblocked})`;
}

/**
 * The one visibility rule, as a condition on any table with `ContentColumns`. Nobody sees a removed item, only its
 * author and operators see a hidden one, and nobody sees an item by someone whom they have blocked.
 */
export function visibleTo(reader: Reader, table: string): RawBuilder<SqlBool> {
  if (reader === null) return countsFor(reader, table);
  return rule(
    table,
    reader,
    reader.role === 'operator' ? sql`true` : sql`${sql.ref(`${table}.authorId`)} = ${reader.id}`,
  );
}

/** The same rule for counts, ratings, BEST, tags and alerts, where a hidden item counts for nobody. */
export function countsFor(reader: Reader, table: string): RawBuilder<SqlBool> {
  return rule(table, reader, sql`false`);
}

/** The rule for a spot, as a row or as stored. A place is nobody's speech, so blocking does not hide it. */
export function spotVisibleTo(
  reader: Reader,
  spot: { hidden: boolean | Flag; removed: boolean | Flag; createdBy: string | null },
): boolean {
  if (spot.removed) return false;
  return !spot.hidden || (reader !== null && (reader.role === 'operator' || reader.id === spot.createdBy));
}

/** Takes a content row joined with its author's `nickname`, which is null once they have left. */
export function authored(row: {
  id: string;
  authorId: string;
  nickname: string | null;
  hidden: Flag;
  createdAt: number;
}): Authored {
  return {
    id: row.id,
    authorId: row.nickname === null ? null : row.authorId,
    nickname: row.nickname,
    hidden: row.hidden === 1,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}
