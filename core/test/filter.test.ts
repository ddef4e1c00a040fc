import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyFilter, NO_FILTER, spotTest, unknownFacts } from '../src/spots/filter';
import { ACTIVITIES } from '../src/spots/spot';
import { anyFilter, anySpots, idsOf, plainScan } from './support/finding';
import { starterSpots } from './support/starterSpots';

const filtered = (choices) => applyFilter(starterSpots, { ...NO_FILTER, ...choices });

test('no choice lets every starter spot through, with the published counts', () => {
  const { matches, activityCounts } = filtered({});
  expect(matches).toHaveLength(1186);
  expect(activityCounts).toEqual({ play: 1088, scuba: 88, snorkel: 84, freedive: 50 });
});

test('two activities give their union once each, and open water with freediving gives no pools', () => {
  const union = new Set([
    ...filtered({ activities: ['snorkel'] }).matches,
    ...filtered({ activities: ['scuba'] }).matches,
  ]);
  expect(idsOf(filtered({ activities: ['snorkel', 'scuba'] }).matches)).toEqual(idsOf([...union]));
  const inOpenWater = filtered({ activities: ['freedive'], types: ['sea', 'valley'] }).matches;
  expect(inOpenWater).toHaveLength(13);
  expect(inOpenWater.filter((spot) => spot.type === 'pool')).toEqual([]);
});

test('an unknown depth is never shallow, and is counted as left out', () => {
  const { matches, mayMatch } = filtered({ maxDepth: 1.5 });
  expect(matches.every((spot) => spot.depthM !== null && spot.depthM <= 1.5)).toBe(true);
  expect(mayMatch).toHaveLength(1186 - 521);
});

test('a set of ids narrows the other choices', () => {
  const pool = starterSpots.find((spot) => spot.type === 'pool');
  const valley = starterSpots.find((spot) => spot.type === 'valley');
  expect(filtered({ only: new Set([pool.id, valley.id]), types: ['pool'] }).matches).toEqual([pool]);
});

test('matches, chip counts and those that may match agree with a plain scan', () => {
  fc.assert(
    fc.property(anySpots, anyFilter, (spots, filter) => {
      const { matches, activityCounts, mayMatch } = applyFilter(spots, filter);
      expect(matches).toEqual(plainScan(spots, filter));
      expect(spots.filter(spotTest(filter))).toEqual(matches);
      for (const activity of ACTIVITIES) {
        expect(activityCounts[activity]).toBe(plainScan(spots, { ...filter, activities: [activity] }).length);
      }
      const couldMatch = spots.filter((spot) => {
        const depths = [0.5, 1.5, 2, 5, 20, 36].filter((depth) => depth >= (spot.usualDepthM ?? 0));
        const hopefully = (answer) => (answer === 'unknown' ? 'yes' : answer);
        const atBest = (spot.depthM === null ? depths : [spot.depthM]).map((depthM) => ({
          ...spot,
          depthM,
          hasParking: hopefully(spot.hasParking),
          hasToilet: hopefully(spot.hasToilet),
          managed: hopefully(spot.managed),
        }));
        return plainScan(atBest, filter).length > 0 && !matches.includes(spot);
      });
      if ((filter.minDepth ?? 0) <= (filter.maxDepth ?? Infinity)) expect(mayMatch).toEqual(couldMatch);
      for (const spot of mayMatch) expect(unknownFacts(spot, filter)).not.toEqual([]);
      for (const spot of matches) expect(unknownFacts(spot, filter)).toEqual([]);
    }),
  );
});

test('a spot whose only activity is one that a newer release added still shows', () => {
  const spots = [{ ...starterSpots[0], activities: [] }];
  expect(applyFilter(spots, NO_FILTER).matches).toEqual(spots);
  expect(spots.filter(spotTest(NO_FILTER))).toEqual(spots);
});
