import fc from 'fast-check';
import { KOREA } from '../../src/geo/position';
import { ACTIVITIES, ANSWERS, SPOT_TYPES } from '../../src/spots/spot';
import { starterSpots } from './starterSpots';

export const spotLike = (facts, index = 0) => ({
  ...starterSpots[0],
  id: `t${index}`,
  name: `Spot ${index}`,
  ...facts,
});

const between = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const anywhere = fc.record({ lat: between(33, 38), lng: between(KOREA.west, KOREA.east) });
const huddled = fc
  .record({ lat: fc.integer({ min: 0, max: 99 }), lng: fc.integer({ min: 0, max: 99 }) })
  .map(({ lat, lng }) => ({ lat: 37 + lat / 5e4, lng: 127 + lng / 5e4 }));
export const anyPosition = fc.oneof(anywhere, huddled);
const anyDepth = fc.option(fc.constantFrom(0.5, 1.5, 2, 5, 20, 36));

export const anySpots = fc
  .array(
    fc.record({
      position: anyPosition,
      name: fc.constantFrom('가', '나', '다', 'K26'),
      type: fc.constantFrom(...SPOT_TYPES),
      activities: fc.subarray([...ACTIVITIES], { minLength: 1 }),
      depthM: anyDepth,
      usualDepthM: anyDepth,
      hasParking: fc.constantFrom(...ANSWERS),
      hasToilet: fc.constantFrom(...ANSWERS),
      managed: fc.constantFrom(...ANSWERS),
    }),
    { maxLength: 120, size: 'max' },
  )
  .map((list) => list.map(({ position, ...facts }, index) => spotLike({ ...facts, ...position }, index)));

export const anyFilter = fc.record({
  activities: fc.subarray([...ACTIVITIES]),
  types: fc.subarray([...SPOT_TYPES]),
  minDepth: fc.oneof(fc.constant(null), anyDepth),
  maxDepth: fc.oneof(fc.constant(null), anyDepth),
  parking: fc.boolean(),
  toilet: fc.boolean(),
  managed: fc.boolean(),
  only: fc.constant(null),
});

export const anyCamera = fc.tuple(anyPosition, between(5.5, 17)).map(([position, zoom]) => ({ ...position, zoom }));

/** The filter's rule in its plainest form, to hold the real code against. */
export const plainScan = (spots, filter, box = KOREA) =>
  spots.filter(
    (spot) =>
      (filter.activities.length === 0 || filter.activities.some((activity) => spot.activities.includes(activity))) &&
      (filter.types.length === 0 || filter.types.includes(spot.type)) &&
      (filter.minDepth === null || (spot.depthM !== null && spot.depthM >= filter.minDepth)) &&
      (filter.maxDepth === null || (spot.depthM !== null && spot.depthM <= filter.maxDepth)) &&
      (!filter.parking || spot.hasParking === 'yes') &&
      (!filter.toilet || spot.hasToilet === 'yes') &&
      (!filter.managed || spot.managed === 'yes') &&
      spot.lat >= box.south &&
      spot.lat <= box.north &&
      spot.lng >= box.west &&
      spot.lng <= box.east,
  );

export const idsOf = (spots) => spots.map((spot) => spot.id).sort();
