import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween } from '../src/geo/position';
import { orderPlaces } from '../src/spots/order';
import { anyPosition, anySpots } from './support/finding';

const ORIGIN = { lat: 37, lng: 127 };
const north = (name, km) => ({ name, lat: 37 + km / 111.195, lng: 127 });

test('Seoul to Busan is 325 km', () => {
  expect(metresBetween({ lat: 37.5665, lng: 126.978 }, { lat: 35.1796, lng: 129.0756 }) / 1000).toBeCloseTo(325, 0);
});

test('spots a few hundred metres apart ascend, and ties go by name', () => {
  const places = [north('라', 4.5), north('마', 4.8), north('나', 4.0), north('다', 4.2), north('가', 4.0)];
  expect(orderPlaces(places, ORIGIN).map(({ name }) => name)).toEqual(['가', '나', '다', '라', '마']);
});

test('without a position the order is by name', () => {
  expect(orderPlaces([north('해운대', 1), north('가평', 9), north('명지', 5)], null).map(({ name }) => name)).toEqual([
    '가평',
    '명지',
    '해운대',
  ]);
});

test('the order agrees with a plain sort, from anywhere on Earth', () => {
  fc.assert(
    fc.property(anySpots, fc.oneof(anyPosition, fc.constant({ lat: -35, lng: -56 })), (spots, origin) => {
      const metres = (spot) => Math.round(metresBetween(origin, spot));
      const plain = [...spots].sort(
        (a, b) => metres(a) - metres(b) || (a.name < b.name ? -1 : Number(a.name > b.name)),
      );
      expect(orderPlaces(spots, origin)).toEqual(plain);
    }),
  );
});
