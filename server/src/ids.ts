import { randomInt } from 'node:crypto';

// Without i, l, o and u, so that an id survives being read aloud or retyped.
const ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';

/** Each character holds five random bits. */
export function randomId(length = 16): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}
