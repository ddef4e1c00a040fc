import fc from 'fast-check';
import { expect, test } from 'vitest';
import { visibleBox } from '../src/map/camera';
import { placeCaptions } from '../src/map/captions';
import { centredFrame, overlap, rectOf } from '../src/map/rects';
import { MOST_ZONES, zonesInView } from '../src/map/zonesInView';

const pinAt = (x, y) => rectOf(centredFrame(30), { x, y });
const anyWish = fc
  .tuple(fc.nat(300), fc.nat(300), fc.integer({ min: 10, max: 55 }), fc.constantFrom(18, 32))
  .map(([x, y, half, height]) => ({ beside: pinAt(x, y), size: { width: 2 * half, height }, insists: false }));

test('a caption overlaps no marker and no other caption', () => {
  fc.assert(
    fc.property(fc.array(anyWish, { maxLength: 40, size: 'max' }), (wishes) => {
      const pins = wishes.map(({ beside }) => beside);
      const captions = placeCaptions(wishes, pins).flatMap((room) => room?.rect ?? []);
      const clashes = (rect) => [...pins, ...captions].some((other) => other !== rect && overlap(rect, other));
      expect(captions.filter(clashes)).toEqual([]);
    }),
  );
});

test('a caption takes another side before it gives up, and one that insists never does', () => {
  const wish = { beside: pinAt(0, 0), size: { width: 60, height: 16 }, insists: false };
  const sideAmong = (taken, asked = wish) => placeCaptions([asked], [wish.beside, ...taken])[0]?.side;
  const ring = [pinAt(0, 32), pinAt(32, 0), pinAt(-32, 0), pinAt(0, -32)];
  expect([0, 1, 2, 3, 4].map((count) => sideAmong(ring.slice(0, count)))).toEqual([
    'below',
    'right',
    'left',
    'above',
    undefined,
  ]);
  expect(sideAmong(ring, { ...wish, insists: true })).toBe('below');
});

test('zones show from town zoom, the gravest first where there are too many, also when only a circle reaches in', () => {
  const [size, camera] = [
    { width: 390, height: 700 },
    { lat: 35, lng: 129, zoom: 12 },
  ];
  const beyond = visibleBox(camera, size).east + 0.01;
  const zone = (kind, lng, radiusM = null) => ({ kind, lat: 35, lng, radiusM });
  const [wide, outside] = [zone('fatal', beyond, 2000), zone('noEntry', beyond, 100)];
  const zones = [...Array.from({ length: 99 }, (_, index) => zone('risk', 129 + index / 1e4)), wide, outside];

  expect(zonesInView(zones, camera, size)).toEqual([wide, ...zones.slice(0, MOST_ZONES - 1)]);
  expect(zonesInView(zones, { ...camera, zoom: 10 }, size)).toEqual([]);
});
