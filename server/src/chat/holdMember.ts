import type { Db } from '../db/tables';
import { Refusal } from '../errors';

/** Locks the member's row until the commit, so that their other sends, a mute or their deletion wait their turn. */
export async function holdMember(trx: Db, userId: string): Promise<{ muted: boolean }> {
  const member = await trx
    .updateTable('users')
    .set((eb) => ({ muted: eb.ref('muted') }))
    .where('id', '=', userId)
    .where('deleted', '=', 0)
    .returning('muted')
    .executeTakeFirst();
  if (!member) throw new Refusal(401, 'unauthorized', 'Sign in first');
  return { muted: member.muted === 1 };
}
