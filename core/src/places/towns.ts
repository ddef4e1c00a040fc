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

/** A degree of longitude over one of latitude, in the middle of Korea. */
const LONGITUDE_SCALE = 0.81;

/** On a flat map, which is close enough to choose between offices and ten times quicker than a great circle. */
export function nearestTown({ lat, lng }: Position): Town {
  let nearest = TOWNS[0]!;
  let least = Infinity;
  for (let i = 0; i < TOWNS.length; i++) {
    const town = TOWNS[i]!;
    const northward = town.lat - lat;
    const eastward = (town.lng - lng) * LONGITUDE_SCALE;
    const squared = northward * northward + eastward * eastward;
    if (squared < least) {
      least = squared;
      nearest = town;
    }
  }
  return nearest;
}
