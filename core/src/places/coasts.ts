import type { Position } from '../geo/position';

export type Coast = 'east' | 'west' | 'south' | 'jeju';

/** The east coast begins at 달맞이 in Busan, and the west at 땅끝 in Haenam. Jeju's includes 추자도. */
export function coastOf({ lat, lng }: Position): Coast {
  if (lat < 33.7 || (lat < 34.05 && lng > 126 && lng < 126.45)) return 'jeju';
  if (lng > 129.18 || (lat > 35.5 && lng > 127.8)) return 'east';
  return lat < 35.5 && lng > (lat < 34.6 ? 126.5 : 126.7) ? 'south' : 'west';
}
