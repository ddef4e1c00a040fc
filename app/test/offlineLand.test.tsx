import { onlineManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { MAP_INKS } from '@/components/map/base/inks';
import { MOST_NAMES } from '@/components/map/base/OfflineLand';
import { MOST_SHAPES, offlineShapes, snapCamera } from '@/components/map/base/offlineShapes';
import { linesWithin } from '@/components/map/base/shapes';
import { MapCanvas } from '@/components/map/MapCanvas';
import '@/locales';

jest.mock('@/catalogue/zones', () => ({ useZones: () => [] }));

const size = { width: 390, height: 700 };
const GAPYEONG = { lat: 37.78, lng: 127.47, zoom: 10 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const shapesAt = (camera) => offlineShapes(snapCamera(camera), size, MAP_INKS.light);
const drawn = (kind) => screen.queryAllByTestId(kind, { includeHiddenElements: true });
const named = (text) => screen.queryByText(text, { includeHiddenElements: true });

function holds(ring, { lat, lng }) {
  const crossings = ring.filter((a, i) => {
    const b = ring.at(i - 1);
    return a.lat > lat !== b.lat > lat && a.lng + ((lat - a.lat) / (b.lat - a.lat)) * (b.lng - a.lng) > lng;
  });
  return crossings.length % 2 === 1;
}

afterEach(() => act(() => onlineManager.setOnline(true)));

it('draws land, lines and names only while offline', async () => {
  render(<MapCanvas size={size} firstCamera={GAPYEONG} />);
  expect([...drawn('polygon'), ...drawn('polyline'), ...drawn('marker')]).toHaveLength(0);

  await act(async () => onlineManager.setOnline(false));
  expect(drawn('polygon').length).toBeGreaterThan(0);
  expect(drawn('polyline').map(({ props }) => props.strokeColor)).toContain(`${MAP_INKS.light.river}ff`);
  expect(named('Cheongpyeong-myeon')).not.toBeNull();
  expect(drawn('marker').length).toBeLessThanOrEqual(MOST_NAMES);

  await act(async () => onlineManager.setOnline(true));
  expect([...drawn('polygon'), ...drawn('polyline'), ...drawn('marker')]).toHaveLength(0);
});

it('keeps within its number of shapes and points, from any camera', () => {
  const camera = fc.record({ lat: between(33, 38.6), lng: between(125, 131), zoom: between(5.5, 19) });
  fc.assert(
    fc.property(camera, (at) => {
      const shapes = shapesAt(at);
      expect(shapes.length).toBeLessThanOrEqual(MOST_SHAPES);
      expect(shapes.flatMap(({ coordinates }) => coordinates).length).toBeLessThan(12_000);
    }),
    { seed: 20270106, numRuns: 200 },
  );
});

it('washes the land of Jeju and not its sea, and drops the lines close in', () => {
  const isWashed = (camera, place) =>
    shapesAt(camera).some(
      ({ fillColor, coordinates }) =>
        fillColor &&
        holds(
          coordinates.map(({ latitude, longitude }) => ({ lat: latitude, lng: longitude })),
          place,
        ),
    );
  const hyeopjae = { lat: 33.394, lng: 126.24, zoom: 15 };
  expect([33.39, 33.399].map((lat) => isWashed(hyeopjae, { lat, lng: 126.24 }))).toEqual([true, false]);
  expect(shapesAt({ ...GAPYEONG, zoom: 15 }).map(({ key }) => key)).toEqual(['coast-0']);
});

it('cuts a ring to a box without changing what it holds there', () => {
  const corners = fc.array(fc.tuple(fc.integer({ min: 0, max: 60 }), fc.integer({ min: 0, max: 60 })), {
    minLength: 3,
    maxLength: 30,
    size: 'max',
  });
  const inBox = fc.integer({ min: 25, max: 34 });
  fc.assert(
    fc.property(corners, inBox, inBox, (points, x, y) => {
      const ring = [...points, points[0]].map(([lng, lat]) => ({ lat, lng }));
      const moves = ring.flatMap(({ lat, lng }, i) => [lng - (ring[i - 1]?.lng ?? 0), lat - (ring[i - 1]?.lat ?? 0)]);
      const [cut = []] = linesWithin({ step: 1, rings: [moves] }, { west: 25, south: 25, east: 35, north: 35 }, 0);
      const place = { lng: x + 0.3137, lat: y + 0.571 };
      return holds(cut, place) === holds(ring, place);
    }),
    { seed: 20270106, numRuns: 2000 },
  );
});

it('keeps the lines on land under 400 KB gzipped', () => {
  const files = ['land', 'rivers'].map((name) => readFileSync(require.resolve(`@/components/map/base/${name}.json`)));
  expect(gzipSync(Buffer.concat(files)).length).toBeLessThan(400_000);
});
