import { ASIDE } from './words';

export const NO_MATCH = -1;

function skipGap(text: string, at: number): number {
  return text[at] === ' ' || text[at] === ASIDE ? at + 1 : at;
}

function exactEnd(text: string, start: number, keys: string): number {
  let at = start;
  for (let i = 0; i < keys.length; i++) {
    at = skipGap(text, at);
    if (text[at++] !== keys[i]) return NO_MATCH;
  }
  return at;
}

/** Where the keys end in a line of text, when at most one is wrong, missing, extra or swapped with the next. */
export function endWithOneSlip(text: string, start: number, keys: string): number {
  let at = start;
  for (let i = 0; i < keys.length; i++) {
    const next = skipGap(text, at);
    if (text[next] !== keys[i]) {
      const extra = exactEnd(text, at, keys.slice(i + 1));
      if (next >= text.length || text[next] === '\n') return extra;
      const wrong = exactEnd(text, next + 1, keys.slice(i + 1));
      const missing = exactEnd(text, next + 1, keys.slice(i));
      const swapped = text[next] === keys[i + 1] ? exactEnd(text, next + 1, keys[i] + keys.slice(i + 2)) : NO_MATCH;
      return Math.max(extra, wrong, missing, swapped);
    }
    at = next + 1;
  }
  return at;
}
