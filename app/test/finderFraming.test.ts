import { describe, expect, it } from '@jest/globals';
import { isInBox, KOREA } from '@waterspot/core/geo/position';
import { MAX_ZOOM, MIN_ZOOM, visibleBox, worldWidth, worldX, worldY } from '@waterspot/core/map/camera';
import fc from 'fast-check';
import { allOf, cameraShowing, onePlace, withNearest } from '@/utils/finder/framing';
import { finderLayout, mapWindow, SHEET_STOPS } from '@/utils/finder/layout';
import { listRows, orderSpots } from '@/utils/finder/listRows';

const check = (property) => fc.assert(property, { seed: 12, numRuns: 200 });
const between = (min, max) => fc.double({ min, max, noNaN: true });
const anywhere = fc.record({ lat: between(KOREA.south, KOREA.north), lng: between(KOREA.west, KOREA.east) });
const inOneProvince = fc.record({ lat: between(37, 37.8), lng: between(126.8, 127.8) });
const scenes = fc
  .record({
    screen: fc.constantFrom({ width: 320, height: 512 }, { width: 390, height: 754 }, { width: 1280, height: 744 }),
    safeTop: fc.constantFrom(0, 20),
    hasOrigin: fc.boolean(),
    language: fc.constantFrom('ko', 'en'),
    stop: fc.constantFrom(...SHEET_STOPS),
  })
  .map(({ screen, stop, ...rest }) => {
    const layout = finderLayout(screen, { ...rest, hasMap: true });
    return { size: layout.mapSize, window: mapWindow(layout, stop, 0) };
  });

function onScreen({ lat, lng }, camera, { width, height }) {
  const scale = worldWidth(camera.zoom);
  return {
    x: width / 2 + (worldX(lng) - worldX(camera.lng)) * scale,
    y: height / 2 + (worldY(lat) - worldY(camera.lat)) * scale,
  };
}

describe('framing', () => {
  it('puts one place in the middle of what the bar and the sheet leave visible', () => {
    check(
      fc.property(scenes, anywhere, between(MIN_ZOOM, MAX_ZOOM), ({ size, window }, place, zoom) => {
        const { x, y } = onScreen(place, cameraShowing(onePlace(place, zoom), size, window), size);
        expect(x).toBeCloseTo(size.width / 2, 1);
        expect(y).toBeCloseTo((window.covered.top + size.height - window.covered.bottom) / 2, 1);
      }),
    );
  });

  it('keeps every place of a set between the bar and the sheet', () => {
    check(
      fc.property(scenes, fc.array(inOneProvince, { minLength: 1 }), ({ size, window }, places) => {
        const camera = cameraShowing(allOf(places), size, window);
        for (const place of places) {
          expect(isInBox(visibleBox(camera, size, window.covered.bottom), place)).toBe(true);
          expect(onScreen(place, camera, size).y).toBeGreaterThan(window.covered.top);
        }
      }),
    );
  });

  it('frames a place with its nearest matches, and does not back off for one far away', () => {
    const hotel = { lat: 33.46, lng: 126.33 };
    const { box } = withNearest(
      hotel,
      [
        { lat: 38, lng: 128 },
        { lat: 33.4, lng: 126.24 },
        { lat: 33.45, lng: 126.3 },
      ],
      12,
    );
    expect(box).toEqual({ west: 126.24, east: 126.33, south: 33.4, north: 33.46 });
  });
});

describe('the list', () => {
  const origin = { lat: 37, lng: 127 };
  const spots = [null, 5, 35, null, 5, 0.6].map((depthM, n) => ({
    id: n,
    name: `${9 - n}`,
    lat: 37 + n / 100,
    lng: 127,
    depthM,
  }));
  const ids = (rows) => rows.map((row) => row.id ?? row);

  it('sorts by depth either way, with the nearer among equals and unknown depths last', () => {
    expect(ids(orderSpots([...spots].reverse(), origin, 'deepest'))).toEqual([2, 1, 4, 5, 0, 3]);
    expect(ids(orderSpots(spots, origin, 'shallowest'))).toEqual([5, 1, 4, 2, 0, 3]);
    expect(ids(orderSpots(spots, null, 'deepest'))).toEqual([2, 4, 1, 5, 3, 0]);
  });

  it('goes by the name that the cards lead with when there is no origin', () => {
    const named = ['가평계곡', '부연동계곡', '아침가리'].map((name, id) => ({ ...origin, id, name }));
    expect(ids(orderSpots(named, null, 'nearest', 'ko'))).toEqual([0, 1, 2]);
    expect(ids(orderSpots(named, null, 'nearest', 'en'))).toEqual([2, 1, 0]);
  });

  it('holds back a long run of certain matches only to keep "May match" within reach', () => {
    const matches = Array.from({ length: 30 }, (_, id) => ({ id }));
    const groups = { matches, allMatchesOpen: false, mayMatchTotal: 1, mayMatchShown: [{ id: 99 }] };
    expect(ids(listRows(groups)).slice(4)).toEqual([4, 'moreMatches', 'mayMatchHeading', 99]);
    expect(ids(listRows({ ...groups, allMatchesOpen: true })).slice(29)).toEqual([29, 'mayMatchHeading', 99]);
    expect(listRows({ ...groups, mayMatchTotal: 0, mayMatchShown: [] })).toEqual(matches);
  });
});
