// Cuts the web map's land out of the world's coastline. Run it with `npx tsx scripts/cut-coast.ts`.
import { writeFileSync } from 'node:fs';
import { isInBox, type Box } from '@waterspot/core/geo/position';
import { DOKDO, movesOf, polygonsOf, readCountries, type Point } from './support/shapes';

/** What a wide screen shows when zoomed right out, so that the cut edges stay out of sight. */
const FARTHEST: Box = { west: 88, south: 10, east: 168, north: 56 };
/** Where the camera can zoom in. Beyond it a rough coast is enough. */
const CLOSE: Box = { west: 121, south: 30.5, east: 135, north: 41.5 };
const ROUGH_DEGREES = 0.08;

const snap = (value: number, step: number) => Math.round(value / step) * step;
const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

/** Snapping to a grid, unlike simplifying each ring, keeps the two sides of a border together. */
function coarsen([lng, lat]: Point): Point {
  if (isInBox(CLOSE, { lat, lng })) return [lng, lat];
  return [
    snap(clamp(lng, FARTHEST.west, FARTHEST.east), ROUGH_DEGREES),
    snap(clamp(lat, FARTHEST.south, FARTHEST.north), ROUGH_DEGREES),
  ];
}

function encode(rings: Point[][], step: number): { step: number; rings: number[][] } {
  return { step, rings: rings.map((ring) => movesOf(ring.map(coarsen), step)).filter((moves) => moves.length > 6) };
}

const features = readCountries();
type Country = (typeof features)[number];

function outlines(countries: Country[]): Point[][] {
  return countries
    .flatMap(polygonsOf)
    .map(([outline]) => outline!)
    .filter((outline) => outline.some(([lng, lat]) => isInBox(FARTHEST, { lat, lng })));
}

const isKorea = (country: Country) => country.properties.A3 === 'KOR';
const coast = {
  credit: '© OpenStreetMap contributors, under the Open Database License 1.0, by way of @geo-maps. Dokdo is added.',
  korea: encode([...outlines(features.filter(isKorea)), ...DOKDO], 0.0001),
  neighbours: encode(outlines(features.filter((country) => !isKorea(country))), 0.002),
};
writeFileSync(new URL('../app/components/map/base/coast.json', import.meta.url), `${JSON.stringify(coast)}\n`);
