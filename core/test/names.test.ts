import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { nicknameSchema } from '../src/accounts/nickname';
import { postFormSchema } from '../src/board/inputs';
import { spotFactsSchema } from '../src/spots/schemas';
import './support/seed';

const FLAG_OF_SCOTLAND = '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}';

describe.each([
  ['nickname', nicknameSchema],
  ['spot name', spotFactsSchema.shape.name],
  ['title', postFormSchema.shape.title],
])('a %s', (_name, schema) => {
  it.each(['❤️바다', '🏊‍♀️수영', '👨‍👩‍👧', '1️⃣번', '🇰🇷', FLAG_OF_SCOTLAND, '★️별', 'Việt', 'ㅋㅋ', 'น้ำตก'])(
    'may be %s',
    (name) => expect(schema.parse(name)).toBe(name),
  );

  it.each(['\u3164\u3164', '\u200b\u200b', '\u2800\u2800', '\ufe0f\ufe0f', '\u115f\u1160', `a${'\u0336'.repeat(9)}`])(
    'may not be %j',
    (name) => expect(schema.safeParse(name).error?.issues[0].message).toMatch(/only visible characters/),
  );

  it('holds no control, line break or hidden character anywhere', () => {
    const word = fc.stringMatching(/^[a-z가-힣]{1,5}$/);
    const unseen = fc.constantFrom(...'\u202e\u2066\x1b\n\r\t\x7f\u0085\u2028\u200b\u200d\u3164\u00ad\ufeff\u{e0041}');
    fc.assert(fc.property(word, unseen, word, (...parts) => !schema.safeParse(parts.join('')).success));
  });

  it('gets plain spaces for pasted ones', () => {
    expect(schema.parse('맑은\u00a0물\u3000계곡')).toBe('맑은 물 계곡');
  });
});
