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
  return town.name.split(' ')[0]!;
}
