import type { Db } from '../db/tables';
import { signInNeeded, suspended } from './access';

interface Restrictions {
  muted: boolean;
  suspended: boolean;
}

/** Locks the member's row until the commit, so that their other writes, a mute, a suspension or their deletion wait. */
export async function holdMember(trx: Db, userId: string): Promise<Restrictions> {
  const member = await trx
    .updateTable('users')
    .set((eb) => ({ muted: eb.ref('muted') }))
    .where('id', '=', userId)
    .where('deleted', '=', 0)
    .returning(['muted', 'suspensionId'])
    .executeTakeFirst();
  if (!member) throw signInNeeded();
  return { muted: member.muted === 1, suspended: member.suspensionId !== null };
}

/** For a write that adds an item: a suspension then either finds the item or has refused it. */
export async function holdAuthor(trx: Db, userId: string): Promise<Restrictions> {
  const restrictions = await holdMember(trx, userId);
  if (restrictions.suspended) throw suspended();
  return restrictions;
}
