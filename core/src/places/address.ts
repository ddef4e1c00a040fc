import { provinceNamed, type Province } from './provinces';
import { cityOf, TOWNS } from './towns';
import { townshipsOf, type Township } from './townships';

/** A city, county or metropolitan district, taken whole: 포항시, not 포항시 남구. */
export interface City {
  province: Province;
  city: string;
}

/** The province and the city, county or district that an address starts with. Either may be left out or shortened. */
export function readAddress(address: string): City | null {
  const [first = '', second = ''] = address.split(/\s+/, 2);
  const province = provinceNamed(first);
  // Districts newer than the town table are taken at the address's word.
  if (province && /^[가-힣]{1,4}[시군구]$/.test(second)) return { province, city: second };

  const word = province ? second : first;
  const towns = TOWNS.filter(
    (town) =>
      (!province || town.province === province) &&
      (province?.short === '세종' || cityOf(town) === word || cityOf(town).slice(0, -1) === word),
  );
  const town = towns[0];
  if (!town || towns.some((other) => other.province !== town.province)) return null;
  return { province: town.province, city: cityOf(town) };
}

const townshipsByCity = new Map<string, readonly Township[]>();
for (const town of TOWNS) {
  const key = town.province.code + cityOf(town);
  townshipsByCity.set(key, townshipsByCity.get(key)?.concat(townshipsOf(town)) ?? townshipsOf(town));
}

/** Empty for a district that is newer than the town table. */
export function townshipsIn({ province, city }: City): readonly Township[] {
  return townshipsByCity.get(province.code + city) ?? [];
}

const TOWNSHIP = /^[가-힣]{1,6}(?:\d?동|[읍면])$/;
/** A road address in a city ends with its 동 in brackets: `창해로 514 (안현동)`. */
const IN_BRACKETS = /\(([가-힣]{1,6}동)[,)]/;

/** The 읍, 면 or 동 that an address in this city names, in full or without its ending. */
export function readTownship(address: string, within: City): string | null {
  const wider = (word: string): boolean =>
    provinceNamed(word) !== undefined || word === within.city || /^[가-힣]{1,4}구$/.test(word);
  const words = address.split(/\s+/, 5);
  // `횡성 횡성 궁천리` names the county, then its 읍.
  const county = words.includes(within.city) ? -1 : words.indexOf(within.city.slice(0, -1));
  const next = words.find((word, i) => i !== county && !wider(word)) ?? '';
  const listed = townshipsIn(within).find(({ name }) => name === next || name.slice(0, -1) === next);
  // Addresses use a city's legal 동, which are more than the table's administrative ones.
  return listed?.name ?? TOWNSHIP.exec(next)?.[0] ?? IN_BRACKETS.exec(address)?.[1] ?? null;
}
