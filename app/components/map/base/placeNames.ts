import type { Position } from '@waterspot/core/geo/position';
import { provinceLabel, townLabel, townshipLabel, type Language } from '@waterspot/core/places/locality';
import { PROVINCES } from '@waterspot/core/places/provinces';
import { cityOf, TOWNS } from '@waterspot/core/places/towns';
import { TOWNSHIPS, townshipsOf } from '@waterspot/core/places/townships';
import { LANDMARKS } from './landmarks';

export type NameKind = 'province' | 'town' | 'township' | 'water';

export interface PlaceName extends Position {
  /** Spelt only when it comes into view: there are over three thousand. */
  text: (language: Language) => string;
  kind: NameKind;
  /** Which side of its point the name stands on: a small island would vanish under it. */
  side?: 'above' | 'below';
  fromZoom: number;
  untilZoom: number;
}

const CITY_ZOOM = 7.75;
const DISTRICT_ZOOM = 10.25;
const TOWNSHIP_ZOOM = 9.5;
const NEIGHBOURHOOD_ZOOM = 11.75;

function middleOf(places: readonly Position[]): Position {
  const mean = (axis: 'lat' | 'lng') => places.reduce((sum, place) => sum + place[axis], 0) / places.length;
  return { lat: mean('lat'), lng: mean('lng') };
}

function listNames(): PlaceName[] {
  const names: PlaceName[] = [];
  const add = (kind: NameKind, at: Position, fromZoom: number, untilZoom: number, text: PlaceName['text']) =>
    names.push({ kind, lat: at.lat, lng: at.lng, fromZoom, untilZoom, text });

  for (const province of PROVINCES) {
    const towns = TOWNS.filter((town) => town.province === province);
    const districts = towns.filter((town) => cityOf(town).endsWith('구'));
    const countryside = towns.flatMap(townshipsOf).filter(({ name }) => !name.endsWith('동'));
    const label = (language: Language) => provinceLabel(province, language);
    if (districts.length === 0) add('province', middleOf(countryside), 0, CITY_ZOOM, label);
    else if (province.short !== '전남광주') add('province', middleOf(districts), 0, DISTRICT_ZOOM, label);
    else {
      // The one division that is both a province and a big city.
      add('province', middleOf(countryside), 0, CITY_ZOOM, label);
      add('province', middleOf(districts), CITY_ZOOM, DISTRICT_ZOOM, (language) =>
        language === 'ko' ? '광주' : 'Gwangju',
      );
    }
  }

  const dividedCities = new Set(TOWNS.filter((town) => town.name !== cityOf(town)).map(cityOf));
  for (const city of dividedCities) {
    const districts = TOWNS.filter((town) => cityOf(town) === city);
    const whole = { ...districts[0]!, name: city };
    add('town', middleOf(districts), CITY_ZOOM, NEIGHBOURHOOD_ZOOM, (language) => townLabel(whole, language));
  }
  for (const town of TOWNS) {
    const fromZoom = town.name.endsWith('구') ? DISTRICT_ZOOM : CITY_ZOOM;
    const own = { ...town, name: town.name.slice(town.name.indexOf(' ') + 1) };
    add('town', town, fromZoom, Infinity, (language) => townLabel(own, language));
  }

  for (const { ko, en, ...landmark } of LANDMARKS) {
    names.push({ untilZoom: Infinity, ...landmark, text: (language) => (language === 'ko' ? ko : en) });
  }
  for (const township of TOWNSHIPS) {
    // 독도 is a landmark.
    if (township.name === '독도') continue;
    const fromZoom = township.name.endsWith('동') ? NEIGHBOURHOOD_ZOOM : TOWNSHIP_ZOOM;
    add('township', township, fromZoom, Infinity, (language) => townshipLabel(township, language));
  }
  return names;
}

let names: PlaceName[] | undefined;

/** Every name of the drawn map. Where two would overlap, the earlier one is shown. */
export function placeNames(): readonly PlaceName[] {
  return (names ??= listNames());
}
