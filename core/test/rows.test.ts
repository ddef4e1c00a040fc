import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FIELD_NAMES } from '../src/spots/fields';
import { fromRow, rowSchema, toRow } from '../src/spots/rows';
import { CAUTIONS, PIN_KINDS } from '../src/spots/spot';
import { anySpots } from './support/finding';

const ROW_OF_0_1_0 = ['id', '이름', 35, 127, '', 1, 9, '', 2.5, 1, '', '', '', -1, 0, 0, 0, []];
const withCell = (name, cell) => ROW_OF_0_1_0.map((old, i) => (FIELD_NAMES[i] === name ? cell : old));

test('a spot comes back whole from its row, which fits the published schema', () => {
  const extras = fc.record({ pin: fc.option(fc.constantFrom(...PIN_KINDS)), cautions: fc.subarray([...CAUTIONS]) });
  fc.assert(
    fc.property(anySpots, extras, (spots, extra) => {
      for (const spot of spots.slice(0, 5).map((each) => ({ ...each, ...extra }))) {
        expect(fromRow(rowSchema.parse(JSON.parse(JSON.stringify(toRow(spot)))))).toEqual(spot);
      }
    }),
  );
});

test('released columns keep their places', () => {
  expect(FIELD_NAMES.slice(0, 24).join(' ')).toBe(
    'id name lat lng address type activities source depthM hasParking hazards description parking waterQuality ' +
      'verified ratingAvg ratingCount mediaIds usualDepthM hasToilet managed pin cautions corrected',
  );
});

test('columns that an older row lacks are unknown', () => {
  expect(fromRow(ROW_OF_0_1_0)).toMatchObject({
    hasParking: 'yes',
    usualDepthM: null,
    hasToilet: 'unknown',
    managed: 'unknown',
    pin: null,
    cautions: [],
    corrected: [],
  });
});

test("a newer release's codes cost only themselves", () => {
  expect(fromRow(withCell('activities', 16 | 1)).activities).toEqual(['snorkel']);
  expect(fromRow(withCell('hasParking', 7)).hasParking).toBe('unknown');
  expect(fromRow(withCell('type', 7))).toBeNull();
});

test.each(['id', 'lat', 'address', 'activities', 'depthM', 'mediaIds'])('a row with a bad %s is refused', (name) => {
  expect(() => fromRow(withCell(name, {}))).toThrow('Not a catalogue row');
});
