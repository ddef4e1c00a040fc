import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween } from '../src/geo/position';
import { ZONE_KINDS, zonesNear } from '../src/zones/zones';

const around = (middle) => fc.integer({ min: -1500, max: 1500 }).map((steps) => middle + steps / 1e5);
const anyZone = fc.record({
  lat: around(35),
  lng: around(129),
  kind: fc.constantFrom(...ZONE_KINDS),
  radiusM: fc.option(fc.nat(1200)),
});
const place = { lat: 35, lng: 129 };

test('gives just the zones whose edge is within 500 m, gravest and then nearest first', () => {
  fc.assert(
    fc.property(fc.array(anyZone, { maxLength: 40, size: 'max' }), (zones) => {
      const plain = zones
        .map((zone) => ({ ...zone, distanceM: Math.max(0, Math.round(metresBetween(place, zone) - zone.radiusM)) }))
        .filter(({ distanceM }) => distanceM <= 500)
        .sort((a, b) => a.distanceM - b.distanceM);
      expect(zonesNear(place, zones)).toEqual(ZONE_KINDS.flatMap((kind) => plain.filter((zone) => zone.kind === kind)));
    }),
  );
});

test('a pool is near none', () => {
  const zones = [{ ...place, kind: 'fatal', radiusM: null }];
  expect(zonesNear({ ...place, type: 'sea' }, zones)).toHaveLength(1);
  expect(zonesNear({ ...place, type: 'pool' }, zones)).toEqual([]);
});
