import { createHash, randomInt } from 'node:crypto';

// Without i, l, o and u, so that an id survives being read aloud or retyped.
const ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';

/** Each character holds five random bits. */
export function randomId(length = 16): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

const TIME_LENGTH = 11;
let lastTick = 0;

/** Sorts by when it was made, so that a list pages on its primary key alone. */
export function orderedId(): string {
  // 512 ticks a millisecond keep the ids of one process in order, also when the clock steps back.
  lastTick = Math.max(lastTick + 1, Date.now() * 512);
  const time = [...lastTick.toString(32).padStart(TIME_LENGTH, '0')].map((digit) => ALPHABET[parseInt(digit, 32)]);
  return time.join('') + randomId(7);
}

/** Depends on the content alone, so that several servers agree on it. */
export function contentTag(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 12);
}
