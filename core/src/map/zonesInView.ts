import { metresBetween } from '../geo/position';
import { ZONE_KINDS, type DangerZone } from '../zones/zones';
import { visibleBox, type Camera, type Size } from './camera';

/** A little short of the zoom at which the map shows a town, which a phone reports only roughly. */
export const ZONES_FROM_ZOOM = 10.4;
/** Each is up to two native shapes: its circle and its sign. */
export const MOST_ZONES = 40;

/** A little less than a degree of longitude anywhere in Korea. */
const METRES_PER_DEGREE = 86_000;

/** The gravest and then most central of the zones that reach into the view: gravest first, in an order that a pan keeps. */
export function zonesInView(zones: readonly DangerZone[], camera: Camera, size: Size): DangerZone[] {
  if (camera.zoom < ZONES_FROM_ZOOM) return [];
  const { west, south, east, north } = visibleBox(camera, size);
  return zones
    .filter(({ lat, lng, radiusM }) => {
      const reach = (radiusM ?? 0) / METRES_PER_DEGREE;
      return lat + reach >= south && lat - reach <= north && lng + reach >= west && lng - reach <= east;
    })
    .map((zone, index) => ({ zone, index, rank: ZONE_KINDS.indexOf(zone.kind), metres: metresBetween(camera, zone) }))
    .sort((a, b) => a.rank - b.rank || a.metres - b.metres)
    .slice(0, MOST_ZONES)
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .map(({ zone }) => zone);
}
