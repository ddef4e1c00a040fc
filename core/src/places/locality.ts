import { nearestOf } from '../geo/flat';
import { isInKorea, metresBetween, type Position } from '../geo/position';
import { romanSound } from '../search/romanName';
import { readAddress, readTownship, townshipsIn, type City } from './address';
import type { Province } from './provinces';
import { cityOf, townAt, type Town } from './towns';
import type { Township } from './townships';

export type Language = 'ko' | 'en';

export interface Locality {
  label: string;
  /** True when the label comes from the position. Only the township's office is known to be near, not its bounds. */
  near: boolean;
}

const UNIT_IN_ENGLISH: Record<string, string> = { 시: 'si', 군: 'gun', 구: 'gu', 읍: 'eup', 면: 'myeon', 동: 'dong' };
/** English calls these by their names alone. */
const BIG_CITY = /^(?:서울|부산|대구|인천|대전|울산|세종)시$/;
/** Two counties are called 고성, and 광주 alone means the big city. */
const NAMESAKES = ['고성군', '광주시'];
const NEAR_TOWNSHIP_M = 10_000;
const ABROAD: Record<Language, string> = { ko: '한국 밖', en: 'Outside Korea' };

function unitLabel(name: string, language: Language): string {
  if (language === 'ko') return name;
  const unit = UNIT_IN_ENGLISH[name.slice(-1)];
  if (!unit) return romanSound(name);
  const stem = romanSound(name.slice(0, -1));
  return BIG_CITY.test(name) ? stem : `${stem}-${unit}`;
}

/** `가평군` or `Gapyeong-gun`. */
export function townLabel(town: Town, language: Language): string {
  // The towns table has no row for the city of Gwangju, only for its districts.
  if (language === 'en' && town.name === '광주시' && town.province.short !== '경기') return 'Gwangju';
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

const shortLabel = (name: string, language: Language): string => (language === 'ko' ? name : romanSound(name));

/** From wide to narrow in Korean, and the other way in English. */
const joined = (parts: string[], language: Language): string =>
  language === 'ko' ? parts.join(' ') : parts.reverse().join(', ');

function cityLabel({ province, city }: City, language: Language): string {
  const inGwangju = province.short === '전남광주' && city.endsWith('구');
  const wider = inGwangju ? shortLabel('광주', language) : provinceLabel(province, language);
  return province.short === '세종' ? wider : joined([wider, unitLabel(city, language)], language);
}

function townshipInCity({ province, city }: City, township: string, language: Language): string {
  const wider = NAMESAKES.includes(city) ? [provinceLabel(province, language)] : [];
  return joined([...wider, shortLabel(city.slice(0, -1), language), unitLabel(township, language)], language);
}

function cityAt(position: Position): City {
  const town = townAt(position);
  return { province: town.province, city: cityOf(town) };
}

function townshipNear(position: Position, within: City): string | null {
  const townships = townshipsIn(within);
  const nearest = townships.length > 0 && nearestOf(position, townships);
  return nearest && metresBetween(position, nearest) <= NEAR_TOWNSHIP_M ? nearest.name : null;
}

/**
 * Where a place is, as people say it: `가평 청평면` or `Cheongpyeong-myeon, Gapyeong`, and in a big city `부산 해운대구`.
 * The address's word comes first. What it leaves out is worked out from the position.
 */
export function localityOf(place: Position & { address?: string | null }, language: Language): Locality {
  const stated = place.address ? readAddress(place.address) : null;
  if (!stated && !isInKorea(place)) return { label: ABROAD[language], near: false };
  const within = stated ?? cityAt(place);
  if (!within.city.endsWith('구')) {
    const named = stated && readTownship(place.address!, stated);
    const township = named ?? townshipNear(place, within);
    if (township) return { label: townshipInCity(within, township, language), near: !named };
  }
  return { label: cityLabel(within, language), near: !stated };
}
