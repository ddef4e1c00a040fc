import { isOnLand } from '@waterspot/core/geo/counties';
import { LONGITUDE_SCALE, METRES_PER_DEGREE } from '@waterspot/core/geo/flat';
import { metresBetween, type Position } from '@waterspot/core/geo/position';
import { coastOf } from '@waterspot/core/places/coasts';

const STRIDE_M = 500;
/** A straight line along a shore cuts its headlands. Land that is further than this from any sea parts two of them. */
const HEADLAND_M = 2000;

function isInland({ lat, lng }: Position): boolean {
  const north = HEADLAND_M / METRES_PER_DEGREE;
  const east = north / LONGITUDE_SCALE;
  return [0, 1, 2, 3, 4, 5, 6, 7].every((eighth) => {
    const angle = (eighth * Math.PI) / 4;
    return isOnLand({ lat: lat + north * Math.sin(angle), lng: lng + east * Math.cos(angle) });
  });
}

/** Whether the straight way between two places keeps to the sea or the shore. */
export function sharesWater(a: Position, b: Position): boolean {
  const strides = Math.ceil(metresBetween(a, b) / STRIDE_M);
  for (let i = 1; i < strides; i++) {
    const share = i / strides;
    const onTheWay = { lat: a.lat + (b.lat - a.lat) * share, lng: a.lng + (b.lng - a.lng) * share };
    if (isInland(onTheWay)) return false;
  }
  return true;
}

/** Jeju's ridge runs from 고산 in the west to 성산 in the east. */
const northOfJejusRidge = ({ lat, lng }: Position): boolean => lat > 33.29 + (lng - 126.16) * 0.218;

export function sharesCoast(a: Position, b: Position): boolean {
  return coastOf(a) === coastOf(b) && (coastOf(a) !== 'jeju' || northOfJejusRidge(a) === northOfJejusRidge(b));
}
