import fc from 'fast-check';
import { expect, test } from 'vitest';
import { differingNames, FACT_NAMES, namesIn, pickFacts } from '../src/edits/changes';
import { editRequestInputSchema } from '../src/edits/schemas';
import './support/seed';
import { starterSpots } from './support/starterSpots';

const anySpot = fc.constantFrom(...starterSpots);

test('applying the differences makes one spot the other, and none of them is idle', () => {
  fc.assert(
    fc.property(anySpot, anySpot, (from, to) => {
      const names = differingNames(from, to);
      expect(pickFacts({ ...from, ...pickFacts(to, names) }, FACT_NAMES)).toEqual(pickFacts(to, FACT_NAMES));
      for (const name of names) expect(from[name]).not.toEqual(to[name]);
    }),
  );
});

test('a field that is left out of a request never gains a default', () => {
  fc.assert(
    fc.property(anySpot, fc.subarray([...FACT_NAMES]), (spot, names) => {
      const { changes } = editRequestInputSchema.parse({ changes: pickFacts(spot, names), reason: 'Seen on site' });
      expect(namesIn(changes)).toEqual(names);
    }),
  );
});
