import { expect, test } from 'vitest';
import { starterSpots } from '../../core/test/support/starterSpots';
import { sensorsOf, tideStationOf } from '../src/weather/places';

const seaSpots = starterSpots.filter(({ type }) => type === 'sea');
const named = (name) => seaSpots.find((spot) => spot.name.startsWith(name));
const buoysOf = (name) => sensorsOf(named(name), 'waveM').map((buoy) => buoy.name);

test.each(['협재해수욕장', '금능', '곽지', '한담', '판포', '월령'])(
  '%s takes nothing from the south of Jeju',
  (name) => {
    const stations = [tideStationOf(named(name)), ...sensorsOf(named(name), 'waterTempC')];
    expect(buoysOf(name)).toEqual([]);
    expect(stations.filter(({ lat }) => lat < 33.4)).toEqual([]);
  },
);

test.each([
  ['학동', '통영항'],
  ['땅끝송호', '완도항'],
])('%s takes no waves from %s, behind its own land', (name, buoy) => {
  expect(buoysOf(name)).not.toContain(buoy);
});

test.each([
  ['화순금모래', '중문해수욕장'],
  ['함덕', '제주해협'],
  ['부산 송도', '감천항'],
  ['구산', '고래불해수욕장'],
])('%s keeps %s, along its shore', (name, buoy) => {
  expect(buoysOf(name)[0]).toBe(buoy);
});

test('no buoy is over 30 km away, and only a far islet has no tide table', () => {
  expect(seaSpots.flatMap((spot) => sensorsOf(spot, 'waveM')).filter(({ distanceM }) => distanceM > 30_000)).toEqual(
    [],
  );
  expect(seaSpots.filter((spot) => !tideStationOf(spot)).map(({ name }) => name)).toEqual(['격렬비열도 스쿠버 포인트']);
});
