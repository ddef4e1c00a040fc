import { readAddress, townshipsIn, type City } from '../../places/address';
import { cityOf, townAt } from '../../places/towns';
import type { Spot } from '../../spots/spot';
import { removeFromGroups, type Groups } from './groups';

export interface Addresses {
  /** Spots without a usable address are under the city that their position is in. */
  cities: Groups<City>;
  /** By row, the address after its city. */
  streets: string[];
  /** So few are in Latin letters that English words need seldom be looked for. */
  hasLatin: boolean;
}

export interface AddressCollector {
  addresses: Addresses;
  add(row: number, spot: Spot): void;
  remove(row: number): void;
}

/** The first `count` rows may be added in any order. */
export function collectAddresses(count: number): AddressCollector {
  const addresses: Addresses = { cities: new Map(), streets: new Array<string>(count), hasLatin: false };
  const rowsByKey = new Map<string, number[]>();
  /** By the first two words of an address. Null where they name no city. */
  const openings = new Map<string, { rows: number[]; streetStart: number } | null>();

  function rowsOf(city: City): number[] {
    const key = city.province.code + city.city;
    if (!rowsByKey.has(key)) {
      rowsByKey.set(key, []);
      addresses.cities.set(city, rowsByKey.get(key)!);
    }
    return rowsByKey.get(key)!;
  }

  function readOpening(opening: string): { rows: number[]; streetStart: number } | null {
    const city = readAddress(opening);
    if (city === null) return null;
    // The second word may be a township, or a district that is newer than the table of towns.
    const endsWithCity = opening.endsWith(city.city) && townshipsIn(city).length > 0;
    return { rows: rowsOf(city), streetStart: (endsWithCity ? opening.length : opening.indexOf(' ')) + 1 };
  }

  function add(row: number, spot: Spot): void {
    const address = spot.address ?? '';
    const cut = address.indexOf(' ', address.indexOf(' ') + 1);
    const opening = cut === -1 ? address : address.slice(0, cut);
    let known = openings.get(opening);
    if (known === undefined) openings.set(opening, (known = readOpening(opening)));
    if (known) {
      known.rows.push(row);
      addresses.streets[row] = address.slice(known.streetStart);
      return;
    }
    const town = townAt(spot);
    rowsOf({ province: town.province, city: cityOf(town) }).push(row);
    addresses.streets[row] = address.toLowerCase();
    addresses.hasLatin ||= /[a-z]/i.test(address);
  }

  function remove(row: number): void {
    removeFromGroups(addresses.cities, row);
    addresses.streets[row] = '';
  }

  return { addresses, add, remove };
}
