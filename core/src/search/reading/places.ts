import type { Position } from '../../geo/position';
import type { Landmark } from '../../places/landmarks';
import { PROVINCES, provinceNamed, type Province } from '../../places/provinces';
import { cityOf, TOWNS, type Town } from '../../places/towns';
import type { Township } from '../../places/townships';
import { soundOf } from '../english/sounds';

/** Widest first. A city is one that has districts, and a town is a city without them, a county or a district. */
export const PLACE_KINDS = ['region', 'city', 'town', 'township', 'landmark', 'spot'] as const;

/** Somewhere that a query can name. */
export interface Place extends Position {
  kind: (typeof PLACE_KINDS)[number];
  name: string;
  /** Only where it is not the Korean name's sound. */
  english?: string;
  /** The towns that it covers or lies in. */
  towns: readonly Town[];
  /** The provinces that it covers whole, which may have districts that are newer than the table of towns. */
  provinces: readonly Province[];
}

const NO_PROVINCES: readonly Province[] = [];

/** `가평` for `가평군`. What is left of 중구 or 남면 would be no name. */
export function stemOf(name: string): string {
  return name.length > 2 ? name.slice(0, -1) : name;
}

export const isDistrict = ({ name }: Town | Place): boolean => name.endsWith('구');

/** Cities of old that are now two districts each, such as 일산동구 and 일산서구, and that people still call by one name. */
export const SPLIT_TOWNS = ['일산', '마산'];

/** A city's middle is among its districts, however far its counties and islands reach. */
function gathered(kind: Place['kind'], name: string, towns: readonly Town[], more: Partial<Place> = {}): Place {
  const central = kind === 'city' && towns.some(isDistrict) ? towns.filter(isDistrict) : towns;
  const mean = (axis: keyof Position): number =>
    Number((central.reduce((sum, town) => sum + town[axis], 0) / central.length).toFixed(4));
  return { kind, name, lat: mean('lat'), lng: mean('lng'), towns, provinces: NO_PROVINCES, ...more };
}

function covering(kind: Place['kind'], name: string, english: string, provinces: readonly Province[]): Place {
  const towns = TOWNS.filter((town) => provinces.includes(town.province));
  return gathered(kind, name, towns, { english, provinces });
}

const REGIONS = [
  ['수도권', 'Seoul Capital Area', '서울 인천 경기', 'capitalarea capitalregion greaterseoul seoulcapitalarea'],
  ['경상도', 'Gyeongsang', '경북 경남 부산 대구 울산', '경상 영남 영남권'],
  ['충청도', 'Chungcheong', '충북 충남 대전 세종', '충청'],
  ['전라도', 'Jeolla', '전북 전남', '전라 호남 호남권'],
] as const;

/** Counties that people call islands. */
const ISLANDS = ['울릉군', '강화군', '거제시', '남해군'];
const SPLIT_PROVINCE = /^(경상|충청|전라)([남북])도$/;

type Named = (place: Place, names: readonly string[]) => void;

function nameProvince(province: Province, named: Named): void {
  // 경상남도 is also South Gyeongsang and Gyeongsangnam-do.
  const withEnglish = (name: string): string[] => {
    const [, whole, half] = SPLIT_PROVINCE.exec(name) ?? [];
    return whole ? [name, whole + half, (half === '남' ? 'south' : 'north') + soundOf(whole)] : [name];
  };
  const { name, short, english, aliases } = province;
  const isCity = name.endsWith('시') && short !== '전남광주';
  const place = covering(isCity ? 'city' : 'region', isCity ? `${short}시` : name, english, [province]);
  if (short !== '전남광주') return named(place, [name, short, ...aliases].flatMap(withEnglish));

  // In the merged province, 광주 still means the city's districts and 전남 the rest.
  named(place, [name, short]);
  const rest = place.towns.filter((town) => !isDistrict(town));
  named(gathered('region', '전라남도', rest, { english: 'Jeonnam' }), ['전남', ...withEnglish('전라남도')]);
  named(gathered('city', '광주시', place.towns.filter(isDistrict), { english: 'Gwangju' }), [
    '광주',
    '광주시',
    '광주광역시',
  ]);
}

/** Tells `named` of every region, province, city and town, with the names that people use for it. */
export function nameAreas(named: Named): void {
  for (const [name, english, provinces, aliases] of REGIONS) {
    const covered = provinces.split(' ').map((short) => provinceNamed(short)!);
    named(covering('region', name, english, covered), [name, ...aliases.split(' ')]);
  }
  for (const province of PROVINCES) nameProvince(province, named);
  for (const city of new Set(TOWNS.filter((town) => town.name.includes(' ')).map(cityOf))) {
    const districts = TOWNS.filter((town) => town.name.startsWith(`${city} `));
    named(gathered('city', city, districts), [city, stemOf(city)]);
  }
  for (const name of SPLIT_TOWNS) {
    const halves = TOWNS.filter((town) => town.name.includes(` ${name}`));
    named(gathered('city', name, halves), [name]);
  }
  for (const town of TOWNS) {
    if (town.province.short === '세종') continue;
    const own = town.name.slice(town.name.indexOf(' ') + 1);
    const island = ISLANDS.includes(own) ? [`${stemOf(own)}도`] : [];
    const { name, lat, lng } = town;
    named({ kind: 'town', name, lat, lng, towns: [town], provinces: NO_PROVINCES }, [own, stemOf(own)].concat(island));
  }
}

export function placeOfLandmark(landmark: Landmark): Place {
  return { ...landmark, kind: 'landmark', towns: [], provinces: NO_PROVINCES };
}

const townshipPlaces = new Map<Township, Place>();

/** Always the same object for one township. */
export function placeOfTownship(township: Township): Place {
  const { name, lat, lng, town } = township;
  if (!townshipPlaces.has(township)) {
    townshipPlaces.set(township, { kind: 'township', name, lat, lng, towns: [town], provinces: NO_PROVINCES });
  }
  return townshipPlaces.get(township)!;
}

export function liesIn(inner: Place, outer: Place): boolean {
  if (outer.kind === 'township') return inner === outer;
  return inner.towns.every((town) => outer.towns.includes(town));
}

export function areRelated(some: readonly Place[], others: readonly Place[]): boolean {
  return some.some((one) => others.some((other) => liesIn(one, other) || liesIn(other, one)));
}

/** What several words name together. `부산 중구` is one of many 중구, and `가평 양평` is either county. */
export function narrowed(named: readonly (readonly Place[])[]): Place[] {
  const kept = named.flatMap((places) => {
    const related = named.filter((others) => others !== places && areRelated(places, others));
    return places.filter((place) => related.every((others) => others.some((other) => liesIn(place, other))));
  });
  return [...new Set(kept)];
}
