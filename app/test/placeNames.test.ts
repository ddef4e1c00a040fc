import { isInKorea } from '@waterspot/core/geo/position';
import { PROVINCES } from '@waterspot/core/places/provinces';
import { placeNames } from '@/components/map/base/placeNames';

const namesAt = (zoom, language) =>
  placeNames(language)
    .filter((name) => zoom >= name.fromZoom && zoom < name.untilZoom)
    .map((name) => name.text);

test('the whole country shows its provinces and far islands', () => {
  expect(namesAt(6, 'ko')).toEqual([...PROVINCES.map((province) => province.short), '울릉도', '독도']);
});

test('a big city gives way to its districts on zooming in', () => {
  expect(namesAt(9, 'ko')).toEqual(expect.arrayContaining(['서울', '광주', '포항시', '가평군']));
  expect(namesAt(9, 'ko')).not.toContain('강남구');
  expect(namesAt(12, 'ko')).toEqual(expect.arrayContaining(['강남구', '포항시 남구', '가평군']));
  expect(namesAt(12, 'ko')).not.toContain('서울');
});

test('every name lies in Korea, and can be read without Korean', () => {
  expect(placeNames('en').filter((name) => !isInKorea(name) || /[가-힣]|undefined/.test(name.text))).toEqual([]);
});
