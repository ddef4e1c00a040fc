import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isOldEnough } from '../src/accounts/age';
import { nicknameKey, nicknameSchema } from '../src/accounts/nickname';
import './support/seed';

describe('the age rule', () => {
  const moments = fc.date({ min: new Date('2026-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  const births = fc.date({ min: new Date('2005-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
  const inSeoul = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Seoul' });

  it('admits a truthful person exactly when they have completed 14 years', () => {
    fc.assert(
      fc.property(births, moments, (birth, now) => {
        const [born, today] = [inSeoul.format(birth), inSeoul.format(now)];
        const birthYear = Number(born.slice(0, 4));
        const fourteenthBirthday = `${birthYear + 14}${born.slice(4)}`;
        expect(isOldEnough(birthYear, born.slice(4) <= today.slice(4), now.getTime())).toBe(
          fourteenthBirthday <= today,
        );
      }),
      { numRuns: 1000 },
    );
  });

  it('takes no answer about the birthday as "not yet"', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2005, max: 2030 }), moments, (year, now) => {
        expect(isOldEnough(year, undefined, now.getTime())).toBe(isOldEnough(year, false, now.getTime()));
      }),
    );
  });

  it("turns the year at Seoul's midnight", () => {
    expect(isOldEnough(2013, undefined, Date.parse('2027-12-31T14:59:59Z'))).toBe(false);
    expect(isOldEnough(2013, undefined, Date.parse('2027-12-31T15:00:00Z'))).toBe(true);
  });
});

describe('nicknames', () => {
  it.each(['물개', 'Sea Otter', 'ㅋㅋ', 'Zoë_9', '수달🦦', '<b>x</b>'])('allows %s', (nickname) => {
    expect(nicknameSchema.parse(` ${nickname} `)).toBe(nickname);
  });

  it.each([
    'a',
    'a'.repeat(17),
    '\u3164\u3164',
    '물\u200b개',
    'ab\u202e',
    'a\nb',
    'a\0b',
    '\u2800\u2800',
    '\u0301\u0301',
  ])('refuses %j', (nickname) => expect(nicknameSchema.safeParse(nickname).success).toBe(false));

  it.each([
    ['Otter', 'oTTER'],
    ['Ｏｔｔｅｒ', 'otter'],
    ['물개'.normalize('NFD'), '물개'],
    ['Straße', 'STRASSE'],
    ['❤️바다', '❤바다'],
    ['sea  otter', 'sea otter'],
  ])('takes %s and %s as the same', (one, other) => expect(nicknameKey(one)).toBe(nicknameKey(other)));

  it('gives every Unicode form of a nickname one key', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), fc.constantFrom('NFC', 'NFD', 'NFKC', 'NFKD'), (nickname, form) => {
        expect(nicknameKey(nickname.normalize(form))).toBe(nicknameKey(nickname));
      }),
    );
  });
});
