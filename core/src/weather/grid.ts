import type { Position } from '../geo/position';

export interface GridCell {
  nx: number;
  ny: number;
}

// KMA's Lambert conformal conic projection: 5 km cells, standard parallels 30° and 60°, and 38°N 126°E in (43, 136).
const EARTH_RADIUS_CELLS = 6371.00877 / 5;
const ORIGIN = { lat: 38, lng: 126, nx: 43, ny: 136 };

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const stretch = (lat: number): number => Math.tan(radians(45 + lat / 2));
const CONE = Math.log(Math.cos(radians(30)) / Math.cos(radians(60))) / Math.log(stretch(60) / stretch(30));
const SCALE = (EARTH_RADIUS_CELLS * stretch(30) ** CONE * Math.cos(radians(30))) / CONE;
const radiusAt = (lat: number): number => SCALE / stretch(lat) ** CONE;

/** The cell of KMA's forecast grid that holds a position. */
export function gridCellOf({ lat, lng }: Position): GridCell {
  const radius = radiusAt(lat);
  const angle = CONE * radians(lng - ORIGIN.lng);
  return {
    nx: Math.round(ORIGIN.nx + radius * Math.sin(angle)),
    ny: Math.round(ORIGIN.ny + radiusAt(ORIGIN.lat) - radius * Math.cos(angle)),
  };
}
