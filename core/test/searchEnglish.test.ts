import { expect, it } from 'vitest';
import { romanName, romanSound } from '../src/search/romanName';
import { starterSpots } from './support/starterSpots';

it.each([
  ['뉴서울다이빙풀', 'New Seoul Diving Pool'],
  ['올림픽수영장 잠수풀', 'Olympic Diving Pool'],
  ['시흥 파라다이브35', 'Siheung Paradive 35'],
  ['대각교 인근 하천', 'Daegakgyo Bridge Riverside'],
  ['이안천5 인근 하천', 'Iancheon Stream 5'],
  ['바람아래해수욕장', 'Baramarae Beach'],
  ['나정고운모래해변', 'Najeong Gounmorae Beach'],
  ['칠선계곡(하)', 'Chilseon Valley (Lower)'],
  ['홍천 용오름계곡', 'Hongcheon Yongoreum Valley'],
  ['판포포구', 'Panpo Port'],
  ['앞', 'Ap'],
])('gives %s as %s', (name, english) => {
  expect(romanName(name)).toBe(english);
});

it('gives a town by its sound alone', () => {
  expect(['해안', '동두천'].map(romanSound)).toEqual(['Haean', 'Dongducheon']);
});

it('leaves no starter name with a doubled word, a stray mark, a position spelt by sound or an unreadable run', () => {
  const fault = /\b(\w+) \1\b|\( | [),]|\(\)| {2}|\b(?:Ingeun|Hacheon|Ap|Mit|Yeop|Irwon)\b|[a-z]{21}/;
  expect(starterSpots.map(({ name }) => romanName(name)).filter((name) => fault.test(name))).toEqual([]);
});
