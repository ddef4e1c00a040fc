import { LONGITUDE_SCALE, METRES_PER_DEGREE } from '../../geo/flat';
import type { City } from '../../places/address';
import { coastOf, type Coast } from '../../places/coasts';
import { cityOf } from '../../places/towns';
import { stemOf, type Place } from '../reading/places';
import { rowsMeeting } from './factRows';
import { rowsWhere } from './groups';
import { rowsOnStreet } from './nameRows';
import { add, both, either, has, listOf, noRows, type RowSet } from './rowSet';
import type { SpotIndex } from './spotIndex';

/** Many addresses stop at the county. A spot this close to a township's office is taken to be in it. */
const REACH_M = { rural: 3000, urban: 1200 };

function citiesOf(index: SpotIndex, { provinces, towns }: Place): RowSet {
  const names = towns.map(cityOf);
  const holds = ({ province, city }: City): boolean =>
    provinces.length > 0 ? provinces.includes(province) : province === towns[0]!.province && names.includes(city);
  return rowsWhere(index.cities, index.size, holds);
}

function rowsInPlace(index: SpotIndex, place: Place): RowSet {
  const cities = citiesOf(index, place);
  const isTownship = place.kind === 'township';
  // The index knows 성남시, and only the address says 분당구.
  if (!isTownship && !place.name.includes(' ')) return cities;
  const word = isTownship ? stemOf(place.name) : place.name.split(' ')[1]!;
  const addressed = index.remember(`street ${word}`, () => rowsOnStreet(index, word) ?? noRows(index.size));
  const rows = both(cities, addressed);
  if (!isTownship) return rows;

  const { spots } = index;
  const reach = REACH_M[place.name.endsWith('동') ? 'urban' : 'rural'] / METRES_PER_DEGREE;
  for (const row of listOf(cities)) {
    const northward = spots[row]!.lat - place.lat;
    const eastward = (spots[row]!.lng - place.lng) * LONGITUDE_SCALE;
    if (northward * northward + eastward * eastward < reach * reach) add(rows, row);
  }
  return rows;
}

/** The spots in any of these places, of which there must be one. */
export function rowsInPlaces(index: SpotIndex, places: readonly Place[]): RowSet {
  return places.map((place) => index.remember(place.name + place.lat, () => rowsInPlace(index, place))).reduce(either);
}

const coastsByIndex = new WeakMap<SpotIndex, Record<Coast, RowSet>>();

function rowsByCoast(index: SpotIndex): Record<Coast, RowSet> {
  let coasts = coastsByIndex.get(index);
  if (coasts === undefined) {
    const { size, spots } = index;
    coastsByIndex.set(
      index,
      (coasts = { east: noRows(size), west: noRows(size), south: noRows(size), jeju: noRows(size) }),
    );
    for (const row of listOf(rowsMeeting(index, { types: ['sea'] }))) add(coasts[coastOf(spots[row]!)], row);
  }
  return coasts;
}

/** A coast's sea spots or, with `hinterland`, every spot in the counties along it. */
export function rowsOnCoast(index: SpotIndex, coast: Coast, hinterland: boolean): RowSet {
  const atSea = rowsByCoast(index)[coast];
  if (!hinterland) return atSea;
  const { cities } = index;
  const isCoastal = (city: City): boolean => cities.get(city)!.some((row) => has(atSea, row));
  return index.remember(`behind ${coast}`, () => rowsWhere(cities, index.size, isCoastal));
}
