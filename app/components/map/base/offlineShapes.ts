import type { Box, Position } from '@waterspot/core/geo/position';
import { visibleBox, worldWidth, type Camera, type Size } from '@waterspot/core/map/camera';
import coast from './coast.json';
import type { MapInks } from './inks';
import { LAND_CUTS } from './landCuts';
import { linesWithin, type Cut } from './shapes';
import { strengthAt, STROKES, widthAt, type Stroke } from './strokes';

export interface OfflineShape {
  key: string;
  coordinates: { latitude: number; longitude: number }[];
  strokeColor: string;
  strokeWidth: number;
  /** Land has one, and a line none. */
  fillColor?: string;
}

/** Each shape is a native view. These many of each kind are drawn, the most detailed first. */
const MOST: Record<Stroke['cut'] | 'coast', number> = {
  coast: 30,
  builtUp: 0,
  townships: 27,
  counties: 50,
  provinces: 30,
  rivers: 8,
  roads: 10,
  expressways: 15,
};
export const MOST_SHAPES = Object.values(MOST).reduce((sum, most) => sum + most);

/** Further out than this, so many are in view that those drawn would look like scraps. */
const LATER: Partial<Record<Stroke['cut'], number>> = { counties: 9, townships: 11 };

const FINEST_POINTS = 3;
/** Shapes are made for a camera on a grid this many points wide, so that most pans change none. */
const GRID = 256;

/** The nearest camera on the grid, at a whole zoom. */
export function snapCamera({ lat, lng, zoom }: Camera): Camera {
  const whole = Math.round(zoom);
  const degrees = (GRID * 360) / worldWidth(whole);
  return { lat: Math.round(lat / degrees) * degrees, lng: Math.round(lng / degrees) * degrees, zoom: whole };
}

/** All that a screen can show from any camera that snaps to this one. */
function reachOf(snapped: Camera, { width, height }: Size): Box {
  return visibleBox(snapped, { width: width * Math.SQRT2 + 1.5 * GRID, height: height * Math.SQRT2 + 1.5 * GRID });
}

const toLatLng = ({ lat, lng }: Position): OfflineShape['coordinates'][number] => ({ latitude: lat, longitude: lng });

/**
 * The coast and lines around a snapped camera. Neither phone's map lets polygons be stacked in a chosen order, so no
 * shape may hide another: land is a see-through wash, and the sea is left bare.
 */
export function offlineShapes(snapped: Camera, size: Size, inks: MapInks): OfflineShape[] {
  const { zoom } = snapped;
  const box = reachOf(snapped, size);
  const shapesOf = (kind: keyof typeof MOST, cut: Cut, look: Omit<OfflineShape, 'key' | 'coordinates'>) =>
    linesWithin(cut, box, (FINEST_POINTS * 360) / worldWidth(zoom))
      .filter((line) => line.length >= (look.fillColor ? 3 : 2))
      .sort((a, b) => b.length - a.length)
      .slice(0, MOST[kind])
      .map((line, i): OfflineShape => ({ key: `${kind}-${i}`, coordinates: line.map(toLatLng), ...look }));

  const alpha = Math.round(strengthAt(zoom) * 255);
  const lines = STROKES.filter(({ cut, fromZoom }) => alpha > 0 && zoom >= (LATER[cut] ?? fromZoom)).flatMap((stroke) =>
    shapesOf(stroke.cut, LAND_CUTS[stroke.cut], {
      strokeColor: inks[stroke.ink] + alpha.toString(16).padStart(2, '0'),
      strokeWidth: widthAt(stroke, zoom),
    }),
  );
  const land = { strokeColor: inks.waterName, strokeWidth: 1, fillColor: inks.landWash };
  return [...shapesOf('coast', coast.korea, land), ...lines];
}
