import { metresBetween, type Position } from '../geo/position';

interface NamedPlace extends Position {
  name: string;
}

/** Hangul syllables are encoded in dictionary order, so comparing code units sorts Korean with no collator. */
export function compareNames(a: NamedPlace, b: NamedPlace): number {
  return a.name < b.name ? -1 : a.name > b.name ? 1 : 0;
}

/** Room for a place's index under its distance, in one exact double. */
const INDEX_SPAN = 2 ** 20;

/** Nearest first, to the metre, and ties by name. Without an origin, by name alone. */
export function orderPlaces<T extends NamedPlace>(places: readonly T[], origin: Position | null): T[] {
  if (origin === null) return [...places].sort(compareNames);

  // A typed array sorts natively. A comparator would be called 120,000 times for 10,000 spots, without a JIT.
  const keys = new Float64Array(places.length);
  for (let i = 0; i < places.length; i++) keys[i] = Math.round(metresBetween(origin, places[i]!)) * INDEX_SPAN + i;
  keys.sort();

  const ordered: T[] = [];
  for (let start = 0, end = 0; start < keys.length; start = end) {
    const nextMetre = (Math.floor(keys[start]! / INDEX_SPAN) + 1) * INDEX_SPAN;
    while (end < keys.length && keys[end]! < nextMetre) ordered.push(places[keys[end++]! % INDEX_SPAN]!);
    if (end - start > 1) ordered.splice(start, end - start, ...ordered.slice(start).sort(compareNames));
  }
  return ordered;
}
