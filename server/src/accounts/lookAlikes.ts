import type { Role } from '@waterspot/core/accounts/member';
import { nicknameKey } from '@waterspot/core/accounts/nickname';
import unhomoglyph from 'unhomoglyph';
import type { Db } from '../db/tables';

/** Equal for nicknames that Unicode's table of confusables (UTS #39) says can be taken for each other. */
export function nicknameLook(nickname: string): string {
  // The table knows a capital I as an l, so it is applied both before and after case is dropped.
  return nicknameKey(unhomoglyph(nicknameKey(unhomoglyph(nickname.normalize('NFKC')))));
}

/** Looser than a look: only the letters are left, Hangul is taken apart, and accents, l and i make no difference. */
function lettersOf(nickname: string): string {
  const unaccented = nickname.normalize('NFKD').replace(/\p{M}/gu, '');
  return unhomoglyph(nicknameLook(unaccented).normalize('NFD')).replace(/\P{L}/gu, '').replaceAll('i', 'l');
}

/** What the app calls the author of a deleted account's content, in each language. */
const NOBODYS = ['deleted user', '탈퇴한 사용자'].map(lettersOf);
const OPERATORS_OWN = ['operator', 'moderator', 'administrator', '운영자', '운영진', '운영팀', '관리자'].map(lettersOf);
/** Only as a whole nickname, since "badminton" holds it. */
const ADMIN = lettersOf('admin');

/** Whether a nickname could pass for a deleted author's or, unless it is to be one's, an operator's. */
export function isReservedNickname(nickname: string, role: Role): boolean {
  const letters = lettersOf(nickname);
  const holds = (word: string): boolean => letters.includes(word);
  return NOBODYS.some(holds) || (role !== 'operator' && (letters === ADMIN || OPERATORS_OWN.some(holds)));
}

/** A migration. Members whose nicknames already look alike all keep them, and the oldest holds the look. */
export async function noteNicknameLooks(db: Db): Promise<void> {
  const taken = new Set<string>();
  for (const { id, nickname } of await db
    .selectFrom('users')
    .select(['id', 'nickname'])
    .orderBy('createdAt')
    .execute()) {
    const look = nickname === null ? null : nicknameLook(nickname);
    if (look === null || taken.has(look)) continue;
    taken.add(look);
    await db.updateTable('users').set({ nicknameLook: look }).where('id', '=', id).execute();
  }
}
