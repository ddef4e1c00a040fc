import type { MapInks } from './inks';
import type { LandCuts } from './landCuts';

export interface Stroke {
  cut: Exclude<keyof LandCuts, 'credit'>;
  ink: keyof MapInks;
  fromZoom: number;
  /** In points, at zoom 10. */
  width: number;
  /** Roads and rivers swell as the map comes closer. Borders do not. */
  swells?: boolean;
  /** The ink of a hairline along both sides. */
  casing?: keyof MapInks;
  dashes?: number[];
}

/** The lines on land, lowest first. */
export const STROKES: readonly Stroke[] = [
  { cut: 'townships', ink: 'township', fromZoom: 10, width: 1, dashes: [2, 3] },
  { cut: 'counties', ink: 'county', fromZoom: 8, width: 1 },
  { cut: 'provinces', ink: 'province', fromZoom: 0, width: 1.2 },
  { cut: 'rivers', ink: 'river', fromZoom: 0, width: 3.6, swells: true },
  { cut: 'roads', ink: 'road', fromZoom: 9, width: 1.8, swells: true, casing: 'roadEdge' },
  { cut: 'expressways', ink: 'expressway', fromZoom: 7, width: 2.6, swells: true, casing: 'expresswayEdge' },
];

export function widthAt({ width, swells }: Stroke, zoom: number): number {
  return swells ? width * 1.36 ** (zoom - 10) : width;
}

const TRUE_TO_ZOOM = 12;
const GONE_AT_ZOOM = 15;

/** From 1 to 0. The lines are up to a kilometre off, so close in they would put a pin on the wrong bank. */
export function strengthAt(zoom: number): number {
  return Math.min(1, Math.max(0, (GONE_AT_ZOOM - zoom) / (GONE_AT_ZOOM - TRUE_TO_ZOOM)));
}
