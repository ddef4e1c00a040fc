import type { z } from 'zod';
import { text } from '../text';

export const NICKNAME_LENGTH = { min: 2, max: 16 } as const;

// Controls, every space but the plain one, and what draws nothing, such as the Hangul fillers and the blank Braille cell.
const UNSEEN = /\p{C}|(?! )\p{Z}|\p{Default_Ignorable_Code_Point}|\u2800|^\p{M}/u;

/** What the app calls the author of a deleted account's content, in each language. */
const RESERVED = ['deleteduser', '탈퇴한사용자'];

/** `unseenMessage` lets a form word that rule in its own language. */
export function nicknameSchema(unseenMessage = 'Use only visible characters'): z.ZodString {
  return text(NICKNAME_LENGTH.min, NICKNAME_LENGTH.max).refine((nickname) => !UNSEEN.test(nickname), unseenMessage);
}

/** Equal for nicknames that differ only in case, in Unicode form or in runs of spaces. */
export function nicknameKey(nickname: string): string {
  // Lower case alone would keep ß apart from ss.
  return nickname
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFKC')
    .replace(/ +/g, ' ')
    .trim();
}

export function isReservedNickname(nickname: string): boolean {
  return RESERVED.includes(nicknameKey(nickname).replace(/[\p{P} ]/gu, ''));
}
