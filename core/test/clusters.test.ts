import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isInBox, KOREA } from '../src/geo/position';
import { cameraFitting, cameraOf, MAX_ZOOM, regionOf, visibleBox, worldWidth } from '../src/map/camera';
import { clusterLevel, clustersInBox, isInStack, markerSpacing, openCluster } from '../src/map/clusters';
import { groupSpots, markerWidth } from '../src/map/grouping';
import { pointAt, pointsApart } from '../src/map/rects';
import { applyFilter } from '../src/spots/filter';
import { anyCamera, anyFilter, anySpots, idsOf, plainScan, spotLike } from './support/finding';
import { starterSpots } from './support/starterSpots';

const PHONE = { width: 390, height: 728 };
const INSETS = { top: 190, right: 90, bottom: 104, left: 44 };
const HOME = cameraFitting(KOREA, PHONE, { top: 190, right: 8, bottom: 95, left: 8 });

const someStarterSpots = fc.nat(5).map((step) => starterSpots.filter((_, index) => index % 6 === step));

const drawn = (spots, camera, size = PHONE) =>
  clustersInBox(groupSpots(spots, clusterLevel(camera.zoom), markerSpacing(size)), visibleBox(camera, size));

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

  test('no two overlap, each spot is near its marker, and a spot with room for a pin is one', () => {
    fc.assert(
      fc.property(fc.oneof(anySpots, someStarterSpots), anyCamera, (spots, { zoom }) => {
        const level = clusterLevel(zoom);
        const apart = (a, b) => pointsApart(pointAt(a, level), pointAt(b, level));
        const clusters = clustersInBox(groupSpots(spots, level, 48), KOREA);
        const radius = ({ members }) => markerWidth(members.length) / 2;
        const overlapping = (a, b) => a !== b && apart(a.anchor, b.anchor) < radius(a) + radius(b);
        expect(clusters.filter((a) => clusters.some((b) => overlapping(a, b)))).toEqual([]);

        for (const { anchor, members } of clusters.filter((cluster) => cluster.members.length > 1)) {
          expect(members.filter((spot) => apart(anchor, spot) > 48 + markerWidth(1))).toEqual([]);
          const hasRoom = (spot) => members.every((other) => other === spot || apart(spot, other) >= 37);
          expect(members.filter(hasRoom)).toEqual([]);
        }
      }),
    );
  });

  test('a row of spots that only just fit side by side is all pins', () => {
    const row = Array.from({ length: 10 }, (_, index) => ({ lat: 36, lng: 127 + (index * 32 * 360) / worldWidth(12) }));
    expect(drawn(row, { ...row[5], zoom: 12 }).map(({ members }) => members.length)).toEqual(Array(10).fill(1));
  });

  test('panning keeps the place and key of every marker that stays in view', () => {
    fc.assert(
      fc.property(anyCamera, fc.integer({ min: -200, max: 200 }), ({ zoom }, points) => {
        const before = { lat: 37.8, lng: 127.5, zoom: Math.min(zoom, 12) };
        const after = { ...before, lng: before.lng + (points * 360) / worldWidth(before.zoom) };
        const inBoth = (place) => [before, after].every((camera) => isInBox(visibleBox(camera, PHONE), place));
        const [was, is] = [before, after].map((camera) => drawn(starterSpots, camera).map(({ anchor }) => anchor));
        expect(is.filter(inBoth)).toEqual(was.filter(inBoth));
      }),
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
