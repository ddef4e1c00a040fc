import type { Province } from '../places/provinces';
import { cityOf, TOWNS } from '../places/towns';
import { romanise } from './romanName';

const ISLAND_TOWNS = ['울릉', '강화', '거제', '남해'];
const HALVES: Readonly<Record<string, string>> = { 남: 'south', 북: 'north' };
const SPLIT_PROVINCE = /^(경상|충청|전라)([남북])도$/;

/** `가평군` and `가평`. */
export function townWords(name: string): string[] {
  const stem = name.slice(0, -1);
  if (stem.length < 2) return [name];
  return ISLAND_TOWNS.includes(stem) ? [name, stem, `${stem}도`] : [name, stem];
}

/** Every name by which people look for the part of a province that a town lies in. */
export function provinceWords(province: Province, city: string): string[] {
  // In the merged province, 광주 still means the city's districts and 전남 the rest.
  const aliases = province.aliases.filter(
    (alias) => province.short !== '전남광주' || alias.startsWith('광주') === city.endsWith('구'),
  );
  return [province.name, province.short, ...aliases].flatMap((name) => {
    const [, whole, half] = SPLIT_PROVINCE.exec(name) ?? [];
    return whole && half ? [name, whole, `${whole}도`, HALVES[half]!] : [name];
  });
}

let regionWords: Set<string> | undefined;

/** Whether a word is the whole name of a province or town, in Korean or romanised. */
export function isRegion(word: string): boolean {
  if (regionWords === undefined) {
    const korean = new Set(
      TOWNS.flatMap((town) => [
        ...provinceWords(town.province, cityOf(town)),
        ...town.name.split(' ').flatMap(townWords),
      ]),
    );
    regionWords = new Set([...korean].flatMap((name) => [name, romanise(name).toLowerCase()]));
  }
  return regionWords.has(word);
}
