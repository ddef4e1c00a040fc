import { isInKorea, KOREA } from '@waterspot/core/geo/position';
import { visibleBox } from '@waterspot/core/map/camera';
import { centredFrame, overlap, pointAt, rectOf } from '@waterspot/core/map/rects';
import { PROVINCES } from '@waterspot/core/places/provinces';
import fc from 'fast-check';
import { arrangeNames } from '@/components/map/base/arrangeNames';
import { placeNames } from '@/components/map/base/placeNames';

const PHONE = { width: 390, height: 700 };
const namesAt = (camera, language = 'ko') =>
  arrangeNames(visibleBox(camera, PHONE), camera.zoom, language, []).map(({ text }) => text);

test('the whole country shows its provinces and far islands', () => {
  expect(arrangeNames(KOREA, 7, 'ko', []).map(({ text }) => text)).toEqual(
    expect.arrayContaining([...PROVINCES.map((province) => province.short), '울릉도', '독도']),
  );
});

test('a big city gives way to its districts, and they to its neighbourhoods', () => {
  const [far, closer, close] = [9, 11, 13].map((zoom) => namesAt({ lat: 37.51, lng: 127.04, zoom }));
  expect(['서울', '강남구', '역삼동'].map((name) => [far, closer, close].map((names) => names.includes(name)))).toEqual(
    [
      [true, false, false],
      [false, true, true],
      [false, false, true],
    ],
  );
});

test("a city's districts go by their own names, beside the city's", () => {
  expect(namesAt({ lat: 37.4, lng: 127.12, zoom: 11 }, 'en')).toEqual(
    expect.arrayContaining(['Seongnam-si', 'Bundang-gu']),
  );
});

test('가평 shows its townships and its river, in either language', () => {
  const camera = { lat: 37.78, lng: 127.47, zoom: 10 };
  expect(namesAt(camera)).toEqual(expect.arrayContaining(['가평군', '청평면', '설악면', '북한강']));
  expect(namesAt(camera, 'en')).toEqual(expect.arrayContaining(['Gapyeong-gun', 'Cheongpyeong-myeon']));
});

test('every name on land lies in Korea, and every name can be read without Korean', () => {
  expect(placeNames().filter((name) => name.kind !== 'water' && !isInKorea(name))).toEqual([]);
  expect(placeNames().filter((name) => /[가-힣]|undefined/.test(name.text('en')))).toEqual([]);
});

test('far out, a name that a marker crowds still touches its own place, or is left out', () => {
  const seoul = placeNames().find(({ text }) => text('ko') === '서울');
  const { x, y } = pointAt(seoul, 6.5);
  const shown = [-20, -10, 0, 10, 20].flatMap((across) =>
    arrangeNames(KOREA, 6.5, 'ko', [rectOf(centredFrame(20), { x: x + across, y })]).filter(
      ({ name }) => name === seoul,
    ),
  );
  expect(shown.length).toBeGreaterThan(0);
  for (const { room } of shown) expect(overlap(room, rectOf(centredFrame(6), { x, y }))).toBe(true);
});

test('no name overprints a marker or another name', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const camera = fc.record({ lat: between(35, 38), lng: between(126.6, 129), zoom: between(6, 13) });
  const offsets = fc.array(fc.tuple(fc.integer({ min: -200, max: 200 }), fc.integer({ min: -350, max: 350 })), {
    minLength: 30,
  });
  fc.assert(
    fc.property(camera, offsets, fc.constantFrom('ko', 'en'), (at, markers, language) => {
      const { x, y } = pointAt(at, at.zoom);
      const taken = markers.map(([right, down]) => rectOf(centredFrame(40), { x: x + right, y: y + down }));
      const rooms = arrangeNames(visibleBox(at, PHONE), at.zoom, language, taken).map(({ room }) => room);
      return rooms.every((room, i) => ![...taken, ...rooms.slice(0, i)].some((other) => overlap(room, other)));
    }),
    { seed: 20270106 },
  );
});
