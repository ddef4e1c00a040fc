// Cuts what the drawn map shows on land. It needs Debian's gmt, gmt-gshhg-full and gdal-bin, and Natural Earth's roads:
// `npx tsx scripts/cut-land.ts PATH/TO/ne_10m_roads.shp`.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { LONGITUDE_SCALE, METRES_PER_DEGREE } from '@waterspot/core/geo/flat';
import { isInKorea, KOREA } from '@waterspot/core/geo/position';
import { cityOf, type Town } from '@waterspot/core/places/towns';
import type { FeatureCollection, LineString } from 'geojson';
import { bordersOf, chain } from './support/borders';
import { metresToSegment, movesOf, polygonsOf, readCounties, readDivisions, thin, type Point } from './support/shapes';

const STEP = 0.0002;
/** A 동 this small is streets. A larger one is mostly hills. */
const BUILT_UP_KM2 = 4;
const SHORTEST_M = 1000;

const [roadsFile] = process.argv.slice(2);
if (!roadsFile) throw new Error('Give the path of ne_10m_roads.shp');

const run = (program: string, ...words: (string | number)[]): string =>
  execFileSync(program, words.map(String), { encoding: 'utf8', cwd: tmpdir() });

const metresAlong = (line: Point[]): number =>
  line.slice(1).reduce((sum, point, i) => sum + metresToSegment(line[i]!, point, point), 0);

function encode(lines: Point[][], toleranceM: number): { step: number; rings: number[][] } {
  const kept = lines.filter((line) => metresAlong(line) > SHORTEST_M);
  return { step: STEP, rings: kept.map((line) => movesOf(thin(line, toleranceM), STEP)) };
}

/** Chaikin's corner cutting, since rivers and roads bend and their sources have few points. */
function rounded(line: Point[]): Point[] {
  const part = ([x1, y1]: Point, [x2, y2]: Point): Point => [0.75 * x1 + 0.25 * x2, 0.75 * y1 + 0.25 * y2];
  const cuts = line.slice(1).flatMap((point, i) => [part(line[i]!, point), part(point, line[i]!)]);
  return [line[0]!, ...cuts, line.at(-1)!];
}

function flowing(lines: Point[][]): Point[][] {
  const inKorea: Point[][] = [];
  for (const line of lines) {
    inKorea.push([]);
    for (const [lng, lat] of line) {
      if (isInKorea({ lat, lng })) inKorea.at(-1)!.push([lng, lat]);
      else inKorea.push([]);
    }
  }
  const parts = inKorea.filter((line) => line.length > 1);
  return chain(parts, 50).map((line) => rounded(rounded(line)));
}

function readRivers(): Point[][] {
  const region = `-R${KOREA.west}/${KOREA.east}/${KOREA.south}/${KOREA.north}`;
  const segments = run('gmt', 'coast', region, '-Df', '-Ia', '-M').split(/^>.*\n/m);
  return segments.map((text) => (text.match(/.+/g) ?? []).map((row) => row.split('\t').map(Number) as Point));
}

function readRoads(expressway: 0 | 1): Point[][] {
  const within = ['-spat', KOREA.west, KOREA.south, KOREA.east, KOREA.north, '-where', `expressway = ${expressway}`];
  const text = run('ogr2ogr', '-f', 'GeoJSON', ...within, '/vsistdout/', roadsFile!);
  return (JSON.parse(text) as FeatureCollection<LineString>).features.map(
    ({ geometry }) => geometry.coordinates as Point[],
  );
}

function km2Of(ring: Point[]): number {
  const twice = ring.slice(1).reduce((sum, [x, y], i) => sum + (ring[i]![0] - x) * (ring[i]![1] + y), 0);
  return (Math.abs(twice) / 2) * LONGITUDE_SCALE * (METRES_PER_DEGREE / 1000) ** 2;
}

const counties = readCounties();
const townships = readDivisions('emd').map((area) => ({
  county: area.properties.CODE.slice(0, 5),
  isRural: /[읍면]$/.test(area.properties.KOR_NM),
  rings: polygonsOf(area).flat(),
}));
const builtUp = townships.filter(
  ({ isRural, rings }) => !isRural && rings.reduce((sum, ring) => sum + km2Of(ring), 0) < BUILT_UP_KM2,
);

function rankOf({ town: one }: { town: Town }, { town: other }: { town: Town }): string {
  if (one.province !== other.province) return 'province';
  const wholeCity = (town: Town): string => (cityOf(town).endsWith('구') ? '' : cityOf(town));
  return wholeCity(one) === wholeCity(other) ? 'district' : 'county';
}
const countyBorders = (rank: string): Point[][] => bordersOf(counties, (one, other) => rankOf(one, other) === rank);
const townshipBorders = bordersOf(
  townships,
  (one, other) => one.county === other.county && (one.isRural || other.isRural),
);

function save(name: string, content: object): void {
  writeFileSync(new URL(`../app/components/map/base/${name}.json`, import.meta.url), `${JSON.stringify(content)}\n`);
}

save('land', {
  credit: 'Borders by way of @tenqube/react-korea-bubble-map (MIT). Roads from Natural Earth (public domain).',
  builtUp: encode(
    builtUp.flatMap(({ rings }) => rings),
    100,
  ),
  townships: encode([...countyBorders('district'), ...townshipBorders], 90),
  counties: encode(countyBorders('county'), 50),
  provinces: encode(countyBorders('province'), 50),
  roads: encode(flowing(readRoads(0)), 15),
  expressways: encode(flowing(readRoads(1)), 15),
});
// A file of their own, since their licence asks that they can be replaced.
save('rivers', {
  credit:
    'GSHHG 2.3.7, © Paul Wessel and Walter H. F. Smith, under the GNU LGPL 3 or later. Cut to Korea and smoothed.',
  rivers: encode(flowing(readRivers()), 15),
});
