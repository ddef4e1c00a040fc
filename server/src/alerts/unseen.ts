import { MOST_UNSEEN, type Alert, type NamedAlert } from '@waterspot/core/alerts/alert';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { chatAlert } from './chatAlerts';
import { commentAlert } from './commentAlerts';
import { decisionAlert } from './editAlerts';
import { reservationAlert } from './reservationAlerts';

/** Talk moves on, so an older chat alert is no longer news. */
const CHAT_FRESH_MS = 30 * 60_000;

type Wording = (db: Db, userId: string, id: string) => Promise<Alert | undefined>;

const WORDINGS: Record<Alert['kind'], Wording> = {
  comment: commentAlert,
  chat: chatAlert,
  edit: async (db, _, id) => (await decisionAlert(db, id))?.alert,
  reservation: (db, _, id) => reservationAlert(db, id),
};

/**
 * The newest for each subject, oldest first. Each is made again from its cause, so that one which has since been
 * deleted, hidden or blocked is left out.
 */
export async function unseenAlerts({ db, now }: Context, userId: string): Promise<NamedAlert[]> {
  const rows = await db
    .selectFrom('alerts')
    .select(['kind', 'subjectId', 'unseenId'])
    .where('userId', '=', userId)
    .where('unseenId', 'is not', null)
    .where((eb) => eb('kind', '!=', 'chat').or('createdAt', '>', now() - CHAT_FRESH_MS))
    .orderBy('id', 'desc')
    .$narrowType<{ unseenId: string }>()
    .execute();
  const bySubject = new Map<string, NamedAlert>();
  for (const { kind, subjectId, unseenId: id } of rows) {
    if (bySubject.size === MOST_UNSEEN) break;
    const alert = bySubject.has(subjectId) ? undefined : await WORDINGS[kind](db, userId, id);
    if (alert) bySubject.set(subjectId, { id, alert });
  }
  return [...bySubject.values()].reverse();
}

/** An alert stands for the earlier ones of its subject. */
export async function markSeen(db: Db, userId: string, ids: readonly string[]): Promise<void> {
  const seen = await db
    .selectFrom('alerts')
    .select(['id', 'subjectId'])
    .where('userId', '=', userId)
    .where('unseenId', 'in', ids)
    .execute();
  if (seen.length === 0) return;
  await db
    .updateTable('alerts')
    .set({ unseenId: null })
    .where('userId', '=', userId)
    .where((eb) => eb.or(seen.map(({ id, subjectId }) => eb('subjectId', '=', subjectId).and('id', '<=', id))))
    .execute();
}
