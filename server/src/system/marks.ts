import type { Db } from '../db/tables';
import { OperatorError } from '../errors';
import type { DatabaseKind } from '../settings';

export async function readMark(db: Db, name: string): Promise<string | undefined> {
  const row = await db.selectFrom('marks').select('value').where('name', '=', name).executeTakeFirst();
  return row?.value;
}

/** The first value written stays, and is what comes back. */
export async function markOnce(db: Db, name: string, value: string): Promise<string> {
  await db
    .insertInto('marks')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doNothing())
    .execute();
  return (await readMark(db, name)) ?? value;
}

const WRONG_KIND: Record<DatabaseKind, string> = {
  trial: 'This is a real database, and `try` would let anyone sign in to it. Use `serve`',
  real: 'This is a trial database, which anyone could sign in to. Use `try`',
};

export async function claimAs(db: Db, kind: DatabaseKind): Promise<void> {
  if ((await markOnce(db, 'kind', kind)) !== kind) {
    throw new OperatorError(`${WRONG_KIND[kind]}, or choose another DATA_DIR or DATABASE_URL.`);
  }
}
