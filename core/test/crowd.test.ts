import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, readCrowd } from '../src/spots/crowd';

const REPORTED = Date.parse('2027-07-17T04:10:00Z');
const crowd = (median, planned) => [
  's',
  median,
  median === null ? null : REPORTED / MINUTE_MS,
  planned,
  Math.floor(REPORTED / HOUR_MS),
];
const after = (minutes) => REPORTED + minutes * MINUTE_MS;

test('a saved headcount ages, loses its reservations with the hour, and lapses at 60 minutes', () => {
  expect(readCrowd(crowd(15, 4), after(8))).toEqual({ headcount: 19, headcountAgeMin: 8, planned: 4 });
  expect(readCrowd(crowd(15, 4), after(59))).toEqual({ headcount: 15, headcountAgeMin: 59, planned: 0 });
  expect(readCrowd(crowd(15, 4), after(60))).toEqual({ headcount: null, headcountAgeMin: null, planned: 0 });
});

test('0 is a count, and reservations alone are not', () => {
  expect(readCrowd(crowd(0, 0), after(1)).headcount).toBe(0);
  expect(readCrowd(crowd(null, 4), after(1))).toEqual({ headcount: null, headcountAgeMin: null, planned: 4 });
});

test('a phone whose clock is behind shows no negative age', () => {
  expect(readCrowd(crowd(3, 0), after(-2)).headcountAgeMin).toBe(0);
});
