import { boxAround, metresBetween, type Position } from '../geo/position';
import { cityOf, TOWNS, type Town } from '../places/towns';
import { typedPattern } from './patterns';
import { provinceWords, townWords } from './regions';
import { romanise } from './romanName';
import { isFiller } from './traits';

const TOWNS_MAX = 6;

interface Destination {
  town: Town;
  /** Its own names, each with a space either side. */
  own: string;
  /** The names of what it lies in. */
  around: string;
}

function lineOf(words: readonly string[]): string {
  const line = words.join(' ');
  return ` ${line} ${romanise(line).toLowerCase()} `;
}

/** The table holds only the districts of a large city, and people ask for the city. */
function wholeCities(): Town[] {
  const districts = new Map<string, Town[]>();
  for (const town of TOWNS) {
    if (!town.name.endsWith('구')) continue;
    const city = town.name.includes(' ') ? cityOf(town) : `${town.province.short.slice(-2)}시`;
    districts.set(city, [...(districts.get(city) ?? []), town]);
  }
  return [...districts].map(([name, towns]) => {
    const { west, south, east, north } = boxAround(towns)!;
    return { province: towns[0]!.province, name, lat: (south + north) / 2, lng: (west + east) / 2 };
  });
}

let destinations: Destination[] | undefined;

export function prepareTowns(): Destination[] {
  const aroundLines = new Map<string, string>();
  return (destinations ??= [...wholeCities(), ...TOWNS].map((town) => {
    const units = town.name.split(' ');
    const own = townWords(units.pop()!);
    if (town.province.name.startsWith(own[1] ?? town.name)) own.push(town.province.name, ...town.province.aliases);
    const around = [...provinceWords(town.province, cityOf(town)), ...units.flatMap(townWords)];
    const key = around.join();
    if (!aroundLines.has(key)) aroundLines.set(key, lineOf(around));
    return { town, own: lineOf(own), around: aroundLines.get(key)! };
  }));
}

/** Towns that the words name, alone or with their province. Whole names hide half-typed ones; the nearer comes first. */
export function townsNamed(words: readonly string[], near: Position | null): Town[] {
  const telling = words.filter((word) => !isFiller(word));
  const last = telling[telling.length - 1];
  if (last === undefined || telling.length > 3 || !/^(?:[가-힣].|[a-z]{3})/.test(telling[0]!)) return [];

  const starts = telling.map((word) => new RegExp(` ${typedPattern(word, word === last)}`));
  const lastStart = starts[starts.length - 1]!;
  const found = prepareTowns().filter(
    ({ own, around }) =>
      (lastStart.test(own) || (starts.length > 1 && starts[0]!.test(own))) &&
      starts.every((start) => start.test(own) || start.test(around)),
  );
  const whole = found.filter(({ own }) => own.includes(` ${last} `));
  const towns = (whole.length > 0 ? whole : found).map(({ town }) => town);
  if (near) towns.sort((a, b) => metresBetween(near, a) - metresBetween(near, b));
  return towns.slice(0, TOWNS_MAX);
}
