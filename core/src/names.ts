import emojiRegex from 'emoji-regex';
import type { z } from 'zod';
import { text } from './text';

/** The `format` of the issue for a name that breaks the rule. zod's own message puts "Invalid" before it. */
export const NAME_FORMAT = 'name: use only visible characters, on one line';

// Joiners, selectors and tags draw nothing by themselves, but are part of the emoji that Unicode lists.
const EMOJI = emojiRegex();
const STYLED_SYMBOL = /\p{S}[\ufe0e\ufe0f]/gu;
// Controls, line breaks, whatever draws nothing (such as the Hangul fillers and the blank Braille cell), and marks that
// sit on no letter or pile up over the next line.
const UNSEEN = /\p{C}|\p{Zl}|\p{Zp}|\p{Default_Ignorable_Code_Point}|\u2800|(^| )\p{M}|\p{M}{5}/u;

const isVisible = (name: string): boolean => !UNSEEN.test(name.replace(EMOJI, '*').replace(STYLED_SYMBOL, '*'));

/** The one rule for a nickname, a spot's name and a post's title. Every kind of space becomes a plain one. */
export function nameText(min: number, max: number): z.ZodString {
  return text(min, max)
    .overwrite((name) => name.replace(/\p{Zs}/gu, ' '))
    .check(({ value, issues }) => {
      if (!isVisible(value)) issues.push({ code: 'invalid_format', format: NAME_FORMAT, input: value });
    });
}
