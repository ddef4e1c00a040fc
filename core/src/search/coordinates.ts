import { isInKorea, type Position } from '../geo/position';

const NUMBER = /\d+(?:\.\d+)?/g;
/** What may stand between the numbers of a position written on its own. */
const MARKS = /lat(?:itude)?|lng|lon(?:g(?:itude)?)?|geo|deg|북위|동경|위도|경도|[ne도분초°˚'"′’”“‘\s,;:/=+()[\]]/g;
/** Two decimal numbers side by side in a longer text, such as a message or a map's link. */
const DECIMAL_PAIR = /(?:^|[^\d.-])(\d{2,3}\.\d+)(?=[^\d.-]{1,16}(\d{2,3}\.\d+))/g;

/** Korea's latitudes and longitudes do not overlap, so either may come first. */
function positionOf(first: number, second: number): Position | null {
  const position = { lat: Math.min(first, second), lng: Math.max(first, second) };
  return isInKorea(position) ? position : null;
}

/** Degrees, then any minutes and seconds. Only the last may have a fraction. */
function degreesOf(parts: readonly number[]): number {
  const isSound = parts.every((part, at) => (at === 0 || part < 60) && (at === parts.length - 1 || part % 1 === 0));
  return isSound ? parts.reduce((sum, part, at) => sum + part / 60 ** at, 0) : NaN;
}

/** The position in Korea that a text gives in decimal degrees, or in degrees, minutes and seconds. */
export function readCoordinates(query: string): Position | null {
  if (!/[\d０-９]/.test(query)) return null;
  const text = query
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/%2c|%20/g, ' ')
    // A decimal comma, as in 37,5 127,25.
    .replace(/^(\d+),(\d+)[,;]? (\d+),(\d+)$/, '$1.$2 $3.$4');
  if (/[\d°'"′]\s?[sw](?![a-z])|(?:^|[^a-z])[sw]\s?\d/.test(text)) return null;

  if (text.replace(NUMBER, '').replace(MARKS, '') === '') {
    const numbers = (text.match(NUMBER) ?? []).map(Number);
    for (let cut = Math.max(1, numbers.length - 3); cut <= 3 && cut < numbers.length; cut++) {
      const position = positionOf(degreesOf(numbers.slice(0, cut)), degreesOf(numbers.slice(cut)));
      if (position) return position;
    }
  }
  for (const [, first, second] of text.matchAll(DECIMAL_PAIR)) {
    const position = positionOf(Number(first), Number(second));
    if (position) return position;
  }
  return null;
}
