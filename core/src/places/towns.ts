import { countyAt } from '../geo/counties';
import { nearestOf } from '../geo/flat';
import type { Position } from '../geo/position';
import { PROVINCES, type Province } from './provinces';
import { TOWN_OFFICES } from './townOffices';

/** A city, county or district, at its office. A city's district has both names: `포항시 남구`. */
export interface Town extends Position {
  province: Province;
  name: string;
}

export const TOWNS: readonly Town[] = PROVINCES.flatMap((province) =>
  (TOWN_OFFICES[province.name] ?? []).map(([name, lat, lng]) => ({ province, name, lat, lng })),
);

/** `포항시` for `포항시 남구`; any other town's own name. */
export function cityOf(town: Town): string {
  const space = town.name.indexOf(' ');
  return space === -1 ? town.name : town.name.slice(0, space);
}

/** `경기도 가평군`, by which the other tables know a town. */
export function fullNameOf(town: Town): string {
  return `${town.province.name} ${town.name}`;
}

const BY_FULL_NAME = new Map(TOWNS.map((town) => [fullNameOf(town), town]));

/** The town that holds the position or, at sea, the one with the nearest shore. Abroad, the nearest office. */
export function townAt(position: Position): Town {
  return BY_FULL_NAME.get(countyAt(position) ?? '') ?? nearestOf(position, TOWNS);
}
