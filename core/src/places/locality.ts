import type { Position } from '../geo/position';
import { romanName } from '../search/romanName';
import { provinceNamed, type Province } from './provinces';
import { cityOf, nearestTown, TOWNS, type Town } from './towns';
import type { Township } from './townships';

export type Language = 'ko' | 'en';

export interface Locality {
  label: string;
  /** True when the label is only the nearest town office, which need not be the town that the place lies in. */
  near: boolean;
}

const UNIT_IN_ENGLISH: Record<string, string> = { 시: 'si', 군: 'gun', 구: 'gu', 읍: 'eup', 면: 'myeon', 동: 'dong' };

function unitLabel(name: string, language: Language): string {
  if (language === 'ko') return name;
  const unit = UNIT_IN_ENGLISH[name.slice(-1)];
  return unit ? `${romanName(name.slice(0, -1))}-${unit}` : romanName(name);
}

/** `가평군` or `Gapyeong-gun`. */
export function townLabel(town: Town, language: Language): string {
  return town.name
    .split(' ')
    .map((name) => unitLabel(name, language))
    .join(' ');
}

/** `청평면` or `Cheongpyeong-myeon`. */
export function townshipLabel(township: Township, language: Language): string {
  return unitLabel(township.name, language);
}

export function provinceLabel(province: Province, language: Language): string {
  return language === 'ko' ? province.short : province.english;
}

function labelOf(province: Province, city: string, language: Language): string {
  const parts = [provinceLabel(province, language), unitLabel(city, language)];
  return language === 'ko' ? parts.join(' ') : parts.reverse().join(', ');
}

/** The province and the city, county or district that an address starts with. Either may be left out or shortened. */
export function readAddress(address: string): { province: Province; city: string } | null {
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

/** `경기 가평군` or `Gapyeong-gun, Gyeonggi`. */
export function localityOf(place: Position & { address?: string | null }, language: Language): Locality {
  const stated = place.address ? readAddress(place.address) : null;
  if (stated) return { label: labelOf(stated.province, stated.city, language), near: false };
  const town = nearestTown(place);
  return { label: labelOf(town.province, cityOf(town), language), near: true };
}
