import { seoulClock } from '../seoulTime';

export const MINIMUM_AGE = 14;

function yearsSince(birthYear: number, now: number): number {
  return seoulClock(now).year - birthYear;
}

/** Someone who turns 14 this year is 13 until their birthday. */
export function birthdayDecides(birthYear: number, now: number): boolean {
  return yearsSince(birthYear, now) === MINIMUM_AGE;
}

/** Age is counted in completed years, by the calendar in Korea. */
export function isOldEnough(birthYear: number, birthdayPassed: boolean | undefined, now: number): boolean {
  return birthdayDecides(birthYear, now) ? birthdayPassed === true : yearsSince(birthYear, now) > MINIMUM_AGE;
}
