import { provinceLabel, townLabel, townshipLabel, type Language } from '@waterspot/core/places/locality';
import { hasNamesakes } from '@waterspot/core/search/reading/lexicon';
import type { Place } from '@waterspot/core/search/reading/places';
import type { PickedPlace } from '@/utils/finder/pickedPlace';
import { shownName } from '@/utils/words/spotWords';

/** `애월읍` or `Aewol-eup`. */
export function placeName(place: Place, language: Language): string {
  const [town] = place.towns;
  if (language === 'ko') return place.name;
  if (town === undefined) return place.english ?? shownName(place, language);
  if (place.kind === 'township') return townshipLabel({ ...place, town }, language);
  return place.english ?? townLabel({ ...town, name: place.name }, language);
}

const widestFirst = (names: string[], language: Language): string =>
  language === 'ko' ? names.join(' ') : [...names].reverse().join(', ');

/** What it lies in: `제주 제주시` or `Jeju-si, Jeju`. Empty for a province or anything wider. */
export function placeSetting({ kind, towns: [town], provinces }: Place, language: Language): string {
  if (town === undefined || kind === 'region' || provinces.length > 0) return '';
  const province = provinceLabel(town.province, language);
  return kind === 'township' ? widestFirst([province, townLabel(town, language)], language) : province;
}

/** Its name, and where it is if others share that name: `강원 고성군`. Typed into search, it finds this place alone. */
export function distinctName(place: Place, language: Language): string {
  const setting = hasNamesakes(place) ? placeSetting(place, language) : '';
  return widestFirst([setting, placeName(place, language)].filter(Boolean), language);
}

export function pickedPlaceOf(place: Place, language: Language): PickedPlace {
  const { lat, lng } = place;
  const kind = place.kind === 'township' || place.kind === 'spot' ? 'township' : 'town';
  return { lat, lng, kind, label: distinctName(place, language) };
}
