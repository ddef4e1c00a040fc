import { nameText } from '../names';

export const NICKNAME_LENGTH = { min: 2, max: 16 } as const;

export const nicknameSchema = nameText(NICKNAME_LENGTH.min, NICKNAME_LENGTH.max);

/** Equal for nicknames that differ only in case, in Unicode form, in an emoji's style or in runs of spaces. */
export function nicknameKey(nickname: string): string {
  // Lower case alone would keep ß apart from ss.
  return nickname
    .replace(/[\ufe0e\ufe0f]/g, '')
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFKC')
    .replace(/ +/g, ' ')
    .trim();
}
