import fc from 'fast-check';
import { expect, it } from 'vitest';
import { editFormSchema } from '../src/edits/schemas';
import { LONGITUDE_SCALE, METRES_PER_DEGREE, squaredToSegment } from '../src/geo/flat';
import { indexOutlines } from '../src/geo/outlines';
import { isInKorea } from '../src/geo/position';
import { readAddress } from '../src/places/address';
import { cityOf, townAt } from '../src/places/towns';
import { TOWNSHIPS } from '../src/places/townships';
import { newSpotFormSchema } from '../src/spots/newSpot';
import { starterSpots } from './support/starterSpots';

it('agrees with at least 97% of the starter addresses', () => {
  const agreeing = starterSpots.filter((spot) => {
    const [stated, town] = [readAddress(spot.address), townAt(spot)];
    return stated.province === town.province && stated.city === cityOf(town);
  });
  expect(agreeing.length / starterSpots.length).toBeGreaterThan(0.97);
});

it('counts every starter spot and township as in Korea', () => {
  expect([...starterSpots, ...TOWNSHIPS].filter((place) => !isInKorea(place))).toEqual([]);
});

it.each([
  ['왕돌초', 36.72, 129.73, '울진군'],
  ['독도', 37.2406, 131.8669, '울릉군'],
  ['마라도', 33.1172, 126.2673, '서귀포시'],
  ['백령도', 37.976, 124.617, '옹진군'],
  ['연평도', 37.665, 125.7, '옹진군'],
  ['격렬비열도', 36.625, 125.558, '태안군'],
  ['가거도', 34.052, 125.128, '신안군'],
  ['홍도 off 통영', 34.537, 128.733, '통영시'],
  ['명파해변', 38.543, 128.41, '고성군'],
])('puts %s in its county', (_, lat, lng, county) => {
  expect([isInKorea({ lat, lng }), townAt({ lat, lng }).name]).toEqual([true, county]);
});

it.each([
  ['Fukuoka', 33.59, 130.4],
  ['the north tip of Tsushima', 34.72, 129.45],
  ['the west shore of Tsushima', 34.62, 129.3],
  ['Kaesong', 37.97, 126.55],
  ['the north bank of the Han estuary', 37.85, 126.6],
  ['장산곶, across from 백령도', 38.125, 124.68],
  ['the sea off 해주', 37.85, 125.7],
  ['금강산', 38.66, 128.1],
  ['the middle of the East Sea', 36.3, 130.8],
  ['the middle of the Yellow Sea', 35.6, 124.8],
  ['nowhere', NaN, NaN],
])('refuses a pin at %s', (_, lat, lng) => {
  const form = { ...starterSpots[0], reason: 'It lies somewhere else' };
  expect(isInKorea({ lat, lng })).toBe(false);
  for (const schema of [newSpotFormSchema, editFormSchema]) {
    expect(schema.safeParse(form).success).toBe(true);
    expect(schema.safeParse({ ...form, lat, lng }).error.issues[0].path).toEqual(['lat']);
  }
});

it('finds the same holder and nearest edge as looking at every box', () => {
  const step = 0.001;
  const size = fc.integer({ min: 1, max: 60 });
  const box = fc.tuple(
    fc.integer({ min: 127_000, max: 127_100 }),
    fc.integer({ min: 37_000, max: 37_100 }),
    size,
    size,
  );
  const offset = fc.integer({ min: -50, max: 200 }).map((steps) => steps + 0.3);
  fc.assert(
    fc.property(fc.array(box, { minLength: 1, maxLength: 6 }), offset, offset, (boxes, east, north) => {
      const [x, y] = [127_000 + east, 37_000 + north];
      const rings = boxes.map(([left, low, w, h], i) => [i, [[left, low, w, 0, 0, h, -w, 0, 0, -h]]]);
      const outlines = indexOutlines({ step, areas: Object.fromEntries(rings) });
      const position = { lat: y * step, lng: x * step };

      const holder = boxes.findIndex(([left, low, w, h]) => x > left && x < left + w && y > low && y < low + h);
      expect(outlines.holding(position)).toBe(holder < 0 ? null : String(holder));

      const metres = boxes.map(([left, low, w, h]) => {
        const [x1, x2, y1, y2] = [(left - x) * LONGITUDE_SCALE, (left + w - x) * LONGITUDE_SCALE, low - y, low + h - y];
        const sides = [
          [x1, y1, x2, y1],
          [x1, y2, x2, y2],
          [x1, y1, x1, y2],
          [x2, y1, x2, y2],
        ];
        return Math.sqrt(Math.min(...sides.map((side) => squaredToSegment(...side)))) * step * METRES_PER_DEGREE;
      });
      const nearest = outlines.nearest(position, 5000);
      expect(nearest === null ? 5000 : metres[nearest]).toBeCloseTo(Math.min(5000, ...metres), 3);
    }),
    { numRuns: 500 },
  );
});
