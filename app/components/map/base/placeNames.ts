import type { Position } from '@waterspot/core/geo/position';
import { provinceLabel, townLabel, type Language } from '@waterspot/core/places/locality';
import { PROVINCES } from '@waterspot/core/places/provinces';
import { cityOf, TOWNS, type Town } from '@waterspot/core/places/towns';

export interface PlaceName extends Position {
  text: string;
  major: boolean;
  /** Which side of its point the name stands on: a small island would vanish under it. */
  side?: 'above' | 'below';
  fromZoom: number;
  untilZoom: number;
}

const CITY_ZOOM = 7.75;
const DISTRICT_ZOOM = 10.25;

function middleOf(towns: readonly Town[]): Position {
  const mean = (axis: 'lat' | 'lng') => towns.reduce((sum, town) => sum + town[axis], 0) / towns.length;
  return { lat: mean('lat'), lng: mean('lng') };
}

/** Every name of the drawn map. Where two would overlap, the earlier one is shown. */
export function placeNames(language: Language): PlaceName[] {
  const names: PlaceName[] = [];
  const add = (text: string, { lat, lng }: Position, fromZoom: number, untilZoom: number, major = false) =>
    names.push({ text, lat, lng, fromZoom, untilZoom, major });
  const isDistrict = (town: Town) => town.name.endsWith('구');

  for (const province of PROVINCES) {
    const towns = TOWNS.filter((town) => town.province === province);
    const districts = towns.filter((town) => cityOf(town).endsWith('구'));
    const label = provinceLabel(province, language);
    if (districts.length === 0) add(label, middleOf(towns), 0, CITY_ZOOM, true);
    else if (province.short !== '전남광주') add(label, middleOf(districts), 0, DISTRICT_ZOOM, true);
    else {
      // The one division that is both a province and a big city.
      add(label, middleOf(towns), 0, CITY_ZOOM, true);
      add(language === 'ko' ? '광주' : 'Gwangju', middleOf(districts), CITY_ZOOM, DISTRICT_ZOOM, true);
    }
  }

  const dividedCities = new Set(TOWNS.filter((town) => town.name !== cityOf(town)).map(cityOf));
  for (const city of dividedCities) {
    const districts = TOWNS.filter((town) => cityOf(town) === city);
    add(townLabel({ ...districts[0]!, name: city }, language), middleOf(districts), CITY_ZOOM, DISTRICT_ZOOM);
  }
  for (const town of TOWNS) {
    add(townLabel(town, language), town, isDistrict(town) ? DISTRICT_ZOOM : CITY_ZOOM, Infinity);
  }

  const island = { major: false, fromZoom: 0 };
  const [ulleungdo, dokdo] = language === 'ko' ? ['울릉도', '독도'] : ['Ulleungdo', 'Dokdo'];
  return [
    ...names,
    { ...island, text: ulleungdo, lat: 37.55, lng: 130.87, untilZoom: CITY_ZOOM, side: 'above' },
    { ...island, text: dokdo, lat: 37.238, lng: 131.8675, untilZoom: Infinity, side: 'below' },
  ];
}
