import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatPosition, isInKorea, KOREA, metresBetween } from '../src/geo/position';
import { readCoordinates } from '../src/search/coordinates';

it.each([
  '37.5,127.25',
  '(37.5; 127.25)',
  'N37.5 E127.25',
  '37,5 127,25',
  '127.25, 37.5',
  `37°30'00.0"N 127°15'00.0"E`,
  '37° 30′ 0″ N, 127° 15′ 0″ E',
  'N 37° 30.000 E 127° 15.000',
  '북위 37도 30분 동경 127도 15분',
  '위도: 37.5 경도: 127.25',
  '３７．５，１２７．２５',
  'geo:37.5,127.25?z=15',
  'https://www.google.com/maps/@37.5,127.25,15z',
  'https://maps.apple.com/?ll=37.5%2C127.25',
  'SOS – lat 37.50000, lng 127.25000 – via the app',
])('reads %s', (text) => {
  expect(readCoordinates(text)).toEqual({ lat: 37.5, lng: 127.25 });
});

it.each([
  '37.5',
  '35.68, 139.69',
  '-37.5, 127.25',
  '37.5 S, 127.25 E',
  '37.5, -127.25',
  '37 75 00 N 127 15 00 E',
  '고재길 37-127',
  '137.5, 127.25',
])('finds no point in Korea in %s', (text) => {
  expect(readCoordinates(text)).toBeNull();
});

it('reads back any position, in decimals or in minutes and seconds', () => {
  const between = (min: number, max: number) => fc.integer({ min: min * 3600, max: max * 3600 });
  const sexagesimal = (seconds: number) =>
    `${Math.floor(seconds / 3600)}°${Math.floor(seconds / 60) % 60}'${seconds % 60}"`;
  fc.assert(
    fc.property(between(KOREA.south, 38.5), between(KOREA.west, KOREA.east), (north, east) => {
      const position = { lat: north / 3600, lng: east / 3600 };
      fc.pre(isInKorea(position));
      for (const text of [formatPosition(position), `${sexagesimal(north)}N ${sexagesimal(east)}E`]) {
        expect(metresBetween(readCoordinates(text)!, position)).toBeLessThan(1);
      }
    }),
  );
});

it('gives a point in Korea or nothing, whatever the text', () => {
  const unit = fc.constantFrom('37', '127', '.', '5', '60', ' ', ',', '°', "'", 'N', 'E', 'S', '-', 'lat');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 12, size: 'max' }), (text) => {
      const point = readCoordinates(text);
      return point === null || isInKorea(point);
    }),
    { numRuns: 3000 },
  );
});
