import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isInBox, KOREA } from '../src/geo/position';
import { cameraFitting, cameraOf, MAX_ZOOM, regionOf, visibleBox, worldWidth, worldX, worldY } from '../src/map/camera';
import { clusterLevel, clustersInBox, clusterSpots, isInStack, markerSpacing, openCluster } from '../src/map/clusters';
import { applyFilter } from '../src/spots/filter';
import { anyCamera, anyFilter, anySpots, idsOf, plainScan, spotLike } from './support/finding';
import { starterSpots } from './support/starterSpots';

const PHONE = { width: 390, height: 728 };
const INSETS = { top: 190, right: 90, bottom: 104, left: 44 };
const HOME = cameraFitting(KOREA, PHONE, { top: 190, right: 8, bottom: 95, left: 8 });

const drawn = (spots, camera, size = PHONE) =>
  clustersInBox(clusterSpots(spots, clusterLevel(camera.zoom), markerSpacing(size)), visibleBox(camera, size));

/** Taps the marker that holds the spot until it is a pin or in a list. */
function tapsToReach(spots, spot) {
  let camera = HOME;
  for (let taps = 1; taps < 12; taps++) {
    const cluster = drawn(spots, camera).find(({ members }) => members.includes(spot));
    if (cluster.members.length === 1 && cluster.anchor === spot) return taps;
    const opened = openCluster(cluster, camera.zoom, PHONE, INSETS);
    if ('stack' in opened) return isInStack(opened.stack, spot) ? taps + 1 : Infinity;
    camera = opened.camera;
  }
  return Infinity;
}

describe('markers', () => {
  test('no spots give no markers', () => expect(drawn([], HOME)).toEqual([]));

  test('for any filter and camera, they hold exactly the spots that a plain scan finds, once each', () => {
    fc.assert(
      fc.property(fc.oneof(anySpots, fc.constant(starterSpots)), anyFilter, anyCamera, (spots, filter, camera) => {
        const held = drawn(applyFilter(spots, filter).matches, camera).flatMap(({ members }) => members);
        expect(idsOf(held)).toEqual(idsOf(plainScan(spots, filter, visibleBox(camera, PHONE))));
      }),
      { numRuns: 300 },
    );
  });

  test('no two are closer than a thumb, and each spot is within one of its marker', () => {
    fc.assert(
      fc.property(anySpots, anyCamera, (spots, { zoom }) => {
        const level = clusterLevel(zoom);
        const apart = (a, b) =>
          Math.hypot(worldX(a.lng) - worldX(b.lng), worldY(a.lat) - worldY(b.lat)) * worldWidth(level);
        const clusters = clusterSpots(spots, level, 48);
        expect(clusters.some((a) => clusters.some((b) => a !== b && apart(a.anchor, b.anchor) < 47.99))).toBe(false);
        expect(clusters.every(({ anchor, members }) => members.every((spot) => apart(anchor, spot) < 48.01))).toBe(
          true,
        );
      }),
    );
  });

  test('panning keeps the place and key of every marker that stays in view', () => {
    const before = { lat: 37.6, lng: 127.5, zoom: 8.7 };
    const after = { ...before, lat: 37.4, lng: 127.8 };
    const staying = drawn(starterSpots, before).filter(
      ({ anchor }) => isInBox(visibleBox(after, PHONE), anchor) && isInBox(visibleBox(before, PHONE), anchor),
    );
    expect(staying.length).toBeGreaterThan(10);
    expect(drawn(starterSpots, after).map(({ anchor }) => anchor)).toEqual(
      expect.arrayContaining(staying.map(({ anchor }) => anchor)),
    );
  });

  test.each([PHONE, { width: 320, height: 450 }, { width: 1520, height: 1020 }])(
    'a crowded %o view has at most 150',
    (size) => {
      const positions = fc.sample(fc.tuple(fc.nat(1e6), fc.nat(1e6)), { numRuns: 20_000, unbiased: true });
      const crowd = positions.map(([x, y]) => ({ lat: 35 + y / 5e5, lng: 126.5 + x / 4e5 }));
      for (const zoom of [9, 10, 10.4, 11])
        expect(drawn(crowd, { lat: 36, lng: 127.7, zoom }, size).length).toBeLessThanOrEqual(150);
    },
  );
});

describe('a tap on a cluster', () => {
  test('reaches every starter spot within six taps', () => {
    expect(Math.max(...starterSpots.map((spot) => tapsToReach(starterSpots, spot)))).toBeLessThanOrEqual(6);
  });

  test('reaches any spot among any others', () => {
    fc.assert(
      fc.property(anySpots, (spots) => spots.every((spot) => tapsToReach(spots, spot) < Infinity)),
      { numRuns: 30 },
    );
  });

  test.each([
    ['32 spots at one point', Array.from({ length: 32 }, (_, index) => spotLike({ lat: 37, lng: 127 }, index))],
    ['two spots 3 m apart', [spotLike({ lat: 37, lng: 127 }, 0), spotLike({ lat: 37.000027, lng: 127 }, 1)]],
  ])('lists %s', (_, spots) => {
    const { stack } = openCluster(drawn(spots, HOME)[0], HOME.zoom, PHONE, INSETS);
    expect(spots.filter((spot) => isInStack(stack, spot))).toEqual(spots);
  });
});

describe('the camera', () => {
  test('survives the trip through a native region, at the same cluster level', () => {
    fc.assert(
      fc.property(anyCamera, (camera) => {
        const back = cameraOf(regionOf(camera, PHONE), PHONE);
        for (const key of ['lat', 'lng', 'zoom']) expect(back[key]).toBeCloseTo(camera[key], 6);
      }),
    );
    expect(clusterLevel(MAX_ZOOM - 0.001)).toBe(MAX_ZOOM);
  });

  test.each([-1, 0, NaN, Infinity])('ignores a region with a span of %d', (span) => {
    expect(cameraOf({ latitude: 37, longitude: 127, latitudeDelta: 1, longitudeDelta: span }, PHONE)).toBeNull();
    expect(cameraOf({ latitude: 37, longitude: 127, latitudeDelta: span, longitudeDelta: 1 }, PHONE)).toBeNull();
  });
});
