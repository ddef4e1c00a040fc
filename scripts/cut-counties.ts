// Cuts the table that says which county a position is in. Run it with `npx tsx scripts/cut-counties.ts`.
import { writeFileSync } from 'node:fs';
import { ABROAD } from '@waterspot/core/geo/counties';
import { indexOutlines, type OutlineTable } from '@waterspot/core/geo/outlines';
import { isInBox, type Box } from '@waterspot/core/geo/position';
import { fullNameOf } from '@waterspot/core/places/towns';
import { DOKDO, movesOf, polygonsOf, readCounties, readCountries, thin, type Point } from './support/shapes';

const STEP = 0.0005;
const TOLERANCE_M = 150;
const ISLET_GAP_M = 3000;
const ALONG_THE_BORDER: Box = { west: 124, south: 37.5, east: 129, north: 39.2 };

const ringOf = (ring: Point[], metres: number): number[] => movesOf(thin(ring, metres), STEP);
const isArea = (moves: number[]): boolean => moves.length >= 8;

function tableOf(counties: ReturnType<typeof readCounties>): OutlineTable {
  const areas = counties.map(({ town, rings }): [string, number[][]] => [
    fullNameOf(town),
    rings.map((ring) => ringOf(ring, TOLERANCE_M)).filter(isArea),
  ]);
  return { step: STEP, areas: Object.fromEntries(areas) };
}

const table = tableOf(readCounties());
const countries = readCountries();
const coastOf = (code: string): Point[][] =>
  polygonsOf(countries.find(({ properties }) => properties.A3 === code)!).map(([outline]) => outline!);

// The counties' outlines have no small islands. One that lies far out, or nearer to another county than to its own,
// becomes a speck of the county whose townships are nearest: their outlines have more of the islands.
const counties = indexOutlines(table);
const townships = indexOutlines(tableOf(readCounties('emd')));
const mainland = coastOf('KOR').reduce((longest, ring) => (ring.length > longest.length ? ring : longest));
const islands = [...coastOf('KOR'), ...DOKDO].filter((ring) => ring.length < mainland.length);
for (const [lng, lat] of islands.flatMap((ring) => thin(ring, ISLET_GAP_M / 3).slice(1))) {
  const county = townships.holding({ lat, lng }) ?? townships.nearest({ lat, lng }, 100_000)!;
  if (counties.holding({ lat, lng }) || counties.nearest({ lat, lng }, ISLET_GAP_M) === county) continue;
  table.areas[county]!.push([...movesOf([[lng, lat]], STEP), 0, 0]);
}

table.areas[ABROAD] = coastOf('PRK')
  .filter((ring) => ring.some(([lng, lat]) => isInBox(ALONG_THE_BORDER, { lat, lng })))
  .map((ring) => ring.map(([lng, lat]): Point => [lng, Math.min(lat, ALONG_THE_BORDER.north)]))
  .map((ring) => ringOf(ring, 2 * TOLERANCE_M))
  .filter(isArea);

writeFileSync(new URL('../core/src/geo/countyOutlines.json', import.meta.url), `${JSON.stringify(table)}\n`);
